import { and, between, getTableColumns, or, sql } from 'drizzle-orm';

import type { DoseLog } from '@/domain/dose/doseLog';
import type { DateRange } from '@/domain/time/localDate';

import type { Database } from '../database';
import { doseLogs } from '../schema/doseLogs';

const { updatedAt: _updatedAt, ...doseLogColumns } = getTableColumns(doseLogs);

/** The logs that were taken in `range` or belong to a dose expected in it. */
export function selectLogsForRange(
  db: Database,
  { startDate, endDate }: DateRange,
  compoundId?: string,
): DoseLog[] {
  return db
    .select(doseLogColumns)
    .from(doseLogs)
    .where(
      and(
        or(
          between(doseLogs.scheduledDate, startDate, endDate),
          between(doseLogs.localDate, startDate, endDate),
        ),
        // The unary plus keeps SQLite off the compound index, which spans the whole history.
        compoundId === undefined ? undefined : sql`+${doseLogs.compoundId} = ${compoundId}`,
      ),
    )
    .all();
}
