import { and, count, desc, eq, gt, inArray, sql } from 'drizzle-orm';

import type { DoseLog } from '@/domain/dose/doseLog';
import { getDoseKey } from '@/domain/dose/matchDoseLogs';
import type { LocalDate } from '@/domain/time/localDate';

import type { Database } from '../database';
import { biometrics } from '../schema/biometrics';
import { doseLogs } from '../schema/doseLogs';

/** The sort key of the last log of the previous page. */
export type LogCursor = Pick<DoseLog, 'localDate' | 'takenAt' | 'id'>;

interface LogPageFilter {
  compoundId?: string;
  cursor: LogCursor | null;
  limit: number;
}

/** Newest first. Seeks to `cursor` in an index, so a late page costs the same as the first. */
export function selectLogPage(
  db: Database,
  { compoundId, cursor, limit }: LogPageFilter,
): DoseLog[] {
  // Each sort key follows the index that serves it.
  const sortKeys: (keyof LogCursor)[] =
    compoundId === undefined ? ['localDate', 'takenAt', 'id'] : ['takenAt', 'id'];
  const sortColumns = sortKeys.map((key) => doseLogs[key]);
  return db
    .select()
    .from(doseLogs)
    .where(
      and(
        compoundId === undefined ? undefined : eq(doseLogs.compoundId, compoundId),
        cursor ? sql`${sortColumns} < ${sortKeys.map((key) => cursor[key])}` : undefined,
      ),
    )
    .orderBy(...sortColumns.map((column) => desc(column)))
    .limit(limit)
    .all();
}

export function selectLastTakenLog(db: Database, compoundId: string): DoseLog | undefined {
  return db
    .select()
    .from(doseLogs)
    .where(and(eq(doseLogs.compoundId, compoundId), eq(doseLogs.status, 'taken')))
    .orderBy(desc(doseLogs.takenAt))
    .limit(1)
    .get();
}

/** The `getDoseKey` of each expected dose of `dates` that has several logs, extra ones aside. */
export function selectDuplicateDoseKeys(db: Database, dates: LocalDate[]): Set<string> {
  const { compoundId, scheduledDate, slot } = doseLogs;
  const rows = db
    .select({ compoundId, date: scheduledDate, slot })
    .from(doseLogs)
    .where(and(inArray(scheduledDate, dates), eq(doseLogs.isExtra, false)))
    .groupBy(scheduledDate, compoundId, slot)
    .having(gt(count(), 1))
    .all();
  return new Set(
    rows.flatMap((row) =>
      row.date && row.slot ? [getDoseKey({ ...row, date: row.date, slot: row.slot })] : [],
    ),
  );
}

export function hasBiometrics(db: Database): boolean {
  return db.select({ id: biometrics.id }).from(biometrics).limit(1).get() !== undefined;
}
