import { and, asc, eq, gt, inArray } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { RecordTableName } from '@/domain/backup/recordFormat';
import { splitIntoChunks } from '@/domain/splitIntoChunks';
import type { StoredRecord } from '@/domain/sync/recordChange';

import type { Database } from '../database';
import { listChildReferences, type RecordTableEntry } from '../recordTables';
import { runInTransaction } from '../runInTransaction';
import { compoundMerges } from '../schema/compoundMerges';
import { compounds } from '../schema/compounds';
import { labReports } from '../schema/labs';
import { tombstones } from '../schema/tombstones';

/** Stays under SQLite's limit on bound parameters, and bounds the memory of one page. */
export const RECORDS_PER_STATEMENT = 500;

export function flatMapChunks<Result>(
  ids: readonly string[],
  query: (chunk: string[]) => Result[],
): Result[] {
  return splitIntoChunks(ids, RECORDS_PER_STATEMENT).flatMap(query);
}

/** The next page in id order. An empty `afterId` gives the first page. */
export function selectRecordPage(db: Database, { table }: RecordTableEntry, afterId: string) {
  return db
    .select()
    .from(table)
    .where(gt(table.id, afterId))
    .orderBy(asc(table.id))
    .limit(RECORDS_PER_STATEMENT)
    .all() as StoredRecord[];
}

export function selectAllRecords(db: Database, { table }: RecordTableEntry) {
  return db.select().from(table).all() as StoredRecord[];
}

export function selectRecords(
  db: Database,
  { table }: RecordTableEntry,
  values: readonly string[],
  column: SQLiteColumn = table.id,
) {
  return flatMapChunks(
    values,
    (chunk) => db.select().from(table).where(inArray(column, chunk)).all() as StoredRecord[],
  );
}

/** The `updatedAt` of each stored record among `ids`. */
export function selectUpdatedAt(db: Database, { table }: RecordTableEntry, ids: readonly string[]) {
  const columns = { id: table.id, updatedAt: table.updatedAt };
  const rows = flatMapChunks(ids, (chunk) =>
    db.select(columns).from(table).where(inArray(table.id, chunk)).all(),
  );
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}

/** The `updatedAt` of each tombstone among `ids`. */
export function selectDeletedAt(db: Database, tableName: RecordTableName, ids: readonly string[]) {
  const rows = flatMapChunks(ids, (chunk) =>
    db
      .select()
      .from(tombstones)
      .where(and(eq(tombstones.tableName, tableName), inArray(tombstones.recordId, chunk)))
      .all(),
  );
  return new Map(rows.map(({ recordId, updatedAt }) => [recordId, updatedAt]));
}

export function selectDeletedIds(db: Database, tableName: RecordTableName): string[] {
  return db
    .select({ recordId: tombstones.recordId })
    .from(tombstones)
    .where(eq(tombstones.tableName, tableName))
    .all()
    .map(({ recordId }) => recordId);
}

/** Writes `record` as given, `updatedAt` included. */
export function replaceRecord(db: Database, { table }: RecordTableEntry, record: StoredRecord) {
  const { id, ...values } = record;
  db.update(table).set(values).where(eq(table.id, id)).run();
}

/** Leaves no tombstone. */
export function removeRecords(db: Database, { table }: RecordTableEntry, ids: readonly string[]) {
  for (const chunk of splitIntoChunks(ids, RECORDS_PER_STATEMENT)) {
    db.delete(table).where(inArray(table.id, chunk)).run();
  }
}

export function selectCompoundMerges(db: Database) {
  return db.select().from(compoundMerges).all();
}

/** Leaves `updatedAt` unchanged, because every device makes the same change for itself. */
export function foldCompound(db: Database, duplicateId: string, survivorId: string): void {
  for (const { child, key, column } of listChildReferences('compounds')) {
    db.update(child.table)
      .set({ [key]: survivorId })
      .where(eq(column, duplicateId))
      .run();
  }
  db.delete(compounds).where(eq(compounds.id, duplicateId)).run();
}

/** The names of the stored files that records refer to. */
export function selectAttachmentNames(db: Database): Set<string> {
  const reports = db.select({ filePaths: labReports.filePaths }).from(labReports).all();
  return new Set(reports.flatMap(({ filePaths }) => filePaths));
}

/** Empties every table, device-local ones included, and leaves no tombstone. */
export function deleteAllRows(db: Database): void {
  const { rows } = db.executeSql(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  runInTransaction(db, () => {
    db.executeSql('PRAGMA defer_foreign_keys = ON');
    for (const [tableName] of rows) db.executeSql(`DELETE FROM "${tableName}"`);
  });
  // The write-ahead log still holds the pages that secure_delete has overwritten.
  db.executeSql('PRAGMA wal_checkpoint(TRUNCATE)');
}
