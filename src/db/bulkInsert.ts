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

function listColumnValues(table: SQLiteTable, rows: readonly Record<string, unknown>[]) {
  return Object.entries(getTableColumns(table)).map(([key, column]) => {
    const values = rows.map((row) => {
      const value = row[key] ?? null;
      return value === null ? null : (column.mapToDriverValue(value) as SqlValue);
    });
    const isConstant = rows.length > 1 && values.every((value) => value === values[0]);
    return { name: `"${column.name}"`, values, isConstant };
  });
}

/** Binding takes most of the time, so a column with one value throughout is bound only once. */
function insertChunk(db: Database, table: SQLiteTable, rows: readonly Record<string, unknown>[]) {
  const columns = listColumnValues(table, rows);
  // The first column is always bound per row, since VALUES needs at least one.
  const constantColumns = columns.slice(1).filter(({ isConstant }) => isConstant);
  const varyingColumns = columns.filter((column) => !constantColumns.includes(column));
  const params = constantColumns.map(({ values }) => values[0] ?? null);
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
    for (const { values } of varyingColumns) params.push(values[rowIndex] ?? null);
  }
  const columnNames = [...constantColumns, ...varyingColumns].map(({ name }) => name);
  const rowPlaceholder = `(${varyingColumns.map(() => '?').join(',')})`;
  // Without a WHERE clause, SQLite reads ON CONFLICT as a join condition.
  const source = `INSERT INTO "${getTableName(table)}" (${columnNames.join(',')})
    SELECT ${'?,'.repeat(constantColumns.length)} * FROM (VALUES ${rows.map(() => rowPlaceholder).join(',')})
    WHERE true ON CONFLICT DO NOTHING`;
  return db.executeSql(source, params).changeCount;
}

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
  return runInTransaction(db, () =>
    splitIntoChunks(rows, ROWS_PER_STATEMENT).reduce(
      (sum, chunk) => sum + insertChunk(db, table, chunk),
      0,
    ),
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

/**
 * Inserts imported records, and replaces the tombstones of their ids. Another device can hold the
 * same ids from the same file, so a record without a tombstone gets its `updatedAt` in seconds:
 * above an earlier import, and below every edit or deletion.
 */
export function bulkInsertRecords<Table extends RecordTable>(
  { db, clock }: { db: Database; clock: Clock },
  table: Table,
  records: readonly (RecordValues<Table> & { id: string })[],
): number {
  const nowMs = clock.getNow().getTime();
  const recordIds = records.map(({ id }) => id);
  return runInTransaction(db, () => {
    const deletedAtById = removeTombstones(db, table, recordIds);
    const rows = records.map((record) => {
      const deletedAt = deletedAtById.get(record.id);
      const updatedAt =
        deletedAt === undefined ? Math.floor(nowMs / 1_000) : Math.max(nowMs, deletedAt + 1);
      return { ...record, updatedAt };
    });
    return bulkInsert<RecordTable>(db, table, rows);
  });
}
