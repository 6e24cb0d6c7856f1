import { eq } from 'drizzle-orm';

import type { LocalDate } from '@/domain/time/localDate';

import type { Database } from '../database';
import { labReports } from '../schema/labs';

export function selectReportIdsByDate(db: Database, date: LocalDate): string[] {
  return db
    .select({ id: labReports.id })
    .from(labReports)
    .where(eq(labReports.date, date))
    .all()
    .map(({ id }) => id);
}
