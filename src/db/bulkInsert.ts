import { and, eq, getTableColumns, getTableName, inArray } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '@/domain/splitIntoChunks';
import type { Clock } from '@/platform/clock';
import type { SqlValue } from '@/platform/database';

import type { Database } from './database';
import type { RecordTable, RecordValues } from './records';
import { runInTransaction } from './runInTransaction';
import { tombstones } from './schema/tombstones';

// SQLite accepts 32,766 parameters per statement, and a table has far fewer than 64 columns.
const ROWS_PER_STATEMENT = 500;

/**
 * Inserts `rows` as given, atomically, and returns the number inserted. A row whose primary key
 * exists is skipped, never overwritten. An omitted column is stored as NULL.
 *
 * The SQL is built here because Drizzle's builder takes several times longer than the insert.
 */
export function bulkInsert<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): number {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([, column]) => `"${column.name}"`).join(',');
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;

  function insertChunk(chunk: readonly Record<string, unknown>[]): number {
    const params: SqlValue[] = [];
    for (const row of chunk) {
      for (const [key, column] of columns) {
        const value = row[key] ?? null;
        params.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
    }
    const placeholders = chunk.map(() => rowPlaceholder).join(',');
    return db.executeSql(
      `INSERT INTO "${getTableName(table)}" (${columnNames}) VALUES ${placeholders} ON CONFLICT DO NOTHING`,
      params,
    ).changeCount;
  }

  return runInTransaction(db, () =>
    splitIntoChunks(rows, ROWS_PER_STATEMENT).reduce((sum, chunk) => sum + insertChunk(chunk), 0),
  );
}

/** Deletes the tombstones of `recordIds` and returns their `updatedAt` by record id. */
function removeTombstones(db: Database, table: RecordTable, recordIds: string[]) {
  const isOfTable = eq(tombstones.tableName, getTableName(table));
  const hasTombstones = db.select().from(tombstones).where(isOfTable).limit(1).get() !== undefined;
  const removedTombstones = splitIntoChunks(hasTombstones ? recordIds : [], ROWS_PER_STATEMENT)
    .map((ids) => and(isOfTable, inArray(tombstones.recordId, ids)))
    .flatMap((condition) => db.delete(tombstones).where(condition).returning().all());
  return new Map(removedTombstones.map(({ recordId, updatedAt }) => [recordId, updatedAt]));
}

/** The bulk form of `insertRecord`: stamps `updatedAt` and replaces the tombstones of these ids. */
export function bulkInsertRecords<Table extends RecordTable>(
  { db, clock }: { db: Database; clock: Clock },
  table: Table,
  records: readonly (RecordValues<Table> & { id: string })[],
): number {
  const nowMs = clock.getNow().getTime();
  const recordIds = records.map(({ id }) => id);
  return runInTransaction(db, () => {
    const deletedAtById = removeTombstones(db, table, recordIds);
    const rows = records.map((record) => ({
      ...record,
      updatedAt: Math.max(nowMs, (deletedAtById.get(record.id) ?? 0) + 1),
    }));
    return bulkInsert<RecordTable>(db, table, rows);
  });
}
