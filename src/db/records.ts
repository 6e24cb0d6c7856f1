import { and, eq, getTableName } from 'drizzle-orm';
import type { AnySQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { UserError } from '@/domain/UserError';
import type { Clock } from '@/platform/clock';

import type { Database } from './database';
import { runInTransaction } from './runInTransaction';
import { tombstones } from './schema/tombstones';

/** A table built on `recordColumns`. */
export type RecordTable = SQLiteTable & {
  id: AnySQLiteColumn<{ data: string; notNull: true }>;
  updatedAt: AnySQLiteColumn<{ data: number; notNull: true }>;
};

export type RecordValues<Table extends RecordTable> = Omit<Table['$inferInsert'], 'updatedAt'>;

interface WriteContext {
  db: Database;
  clock: Clock;
}

/** An edit must outrank the version that it was made on, even when the clock is behind it. */
function getNextUpdatedAt(clock: Clock, previousUpdatedAt = 0): number {
  return Math.max(clock.getNow().getTime(), previousUpdatedAt + 1);
}

function findUpdatedAt(db: Database, table: RecordTable, id: string): number | undefined {
  return db.select({ updatedAt: table.updatedAt }).from(table).where(eq(table.id, id)).get()
    ?.updatedAt;
}

export function createRecordNotFoundError(table: RecordTable, id: string): UserError {
  return new UserError(`${getTableName(table)} has no record with id ${id}`, {
    code: 'recordNotFound',
    userMessage: 'This entry no longer exists. It may have been deleted on another device.',
  });
}

/** Inserting the id of a deleted record, as Undo does, replaces its tombstone. */
export function insertRecord<Table extends RecordTable>(
  { db, clock }: WriteContext,
  table: Table,
  values: RecordValues<Table> & { id: string },
): void {
  runInTransaction(db, () => {
    const tombstone = db
      .delete(tombstones)
      .where(and(eq(tombstones.tableName, getTableName(table)), eq(tombstones.recordId, values.id)))
      .returning({ updatedAt: tombstones.updatedAt })
      .get();
    const updatedAt = getNextUpdatedAt(clock, tombstone?.updatedAt);
    db.insert<RecordTable>(table)
      .values({ ...values, updatedAt })
      .run();
  });
}

/** For edits by the user. Derived columns are written directly and leave `updatedAt` unchanged. */
export function updateRecord<Table extends RecordTable>(
  { db, clock }: WriteContext,
  table: Table,
  id: string,
  changes: Partial<RecordValues<Table>>,
): void {
  const previousUpdatedAt = findUpdatedAt(db, table, id);
  if (previousUpdatedAt === undefined) throw createRecordNotFoundError(table, id);
  db.update<RecordTable>(table)
    .set({ ...changes, updatedAt: getNextUpdatedAt(clock, previousUpdatedAt) })
    .where(eq(table.id, id))
    .run();
}

/** Deletes the row and leaves a tombstone. Delete child records first. An unknown id is a no-op. */
export function deleteRecord({ db, clock }: WriteContext, table: RecordTable, id: string): void {
  const previousUpdatedAt = findUpdatedAt(db, table, id);
  if (previousUpdatedAt === undefined) return;
  runInTransaction(db, () => {
    db.delete(table).where(eq(table.id, id)).run();
    const updatedAt = getNextUpdatedAt(clock, previousUpdatedAt);
    db.insert(tombstones)
      .values({ tableName: getTableName(table), recordId: id, updatedAt })
      .run();
  });
}
