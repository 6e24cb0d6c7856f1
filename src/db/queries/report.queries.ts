import { min } from 'drizzle-orm';

import type { LocalDate } from '@/domain/time/localDate';

import type { Database } from '../database';
import { biometrics } from '../schema/biometrics';
import { doseLogs } from '../schema/doseLogs';
import { labReports } from '../schema/labs';
import { scheduleVersions } from '../schema/scheduleVersions';

const DATE_COLUMNS = [
  doseLogs.localDate,
  biometrics.localDate,
  labReports.date,
  scheduleVersions.effectiveDate,
];

/** The date of the oldest dose, biometric, lab report or schedule; null when there is none. */
export function selectEarliestDate(db: Database): LocalDate | null {
  const dates = DATE_COLUMNS.flatMap(
    (column) =>
      db
        .select({ date: min(column) })
        .from(column.table)
        .get()?.date ?? [],
  );
  return dates.sort()[0] ?? null;
}
