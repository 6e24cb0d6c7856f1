import { eq, getTableColumns } from 'drizzle-orm';

import type { DoseLog } from '@/domain/dose/doseLog';

import type { Database } from '../database';
import { createRecordNotFoundError } from '../records';
import { doseLogs } from '../schema/doseLogs';

const { updatedAt: _updatedAt, ...doseLogColumns } = getTableColumns(doseLogs);

export function findDoseLog(db: Database, id: string): DoseLog | undefined {
  return db.select(doseLogColumns).from(doseLogs).where(eq(doseLogs.id, id)).get();
}

/** Throws `recordNotFound` for an unknown id. */
export function selectDoseLog(db: Database, id: string): DoseLog {
  const log = findDoseLog(db, id);
  if (!log) throw createRecordNotFoundError(doseLogs, id);
  return log;
}
