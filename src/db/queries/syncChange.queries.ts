import { and, eq, inArray, lt } from 'drizzle-orm';

import type { RecordTableName } from '@/domain/backup/recordFormat';
import { splitIntoChunks } from '@/domain/splitIntoChunks';
import type { RecordChange } from '@/domain/sync/recordChange';

import { bulkInsert } from '../bulkInsert';
import type { Database } from '../database';
import { syncAuthors, syncPendingChanges } from '../schema/sync';
import { tombstones } from '../schema/tombstones';
import { flatMapChunks, RECORDS_PER_STATEMENT } from './record.queries';

type PendingChange = typeof syncPendingChanges.$inferSelect;
export type AwaitedRecord = Pick<PendingChange, 'awaitedTableName' | 'awaitedRecordId'>;

type KeyedTable = typeof syncAuthors | typeof syncPendingChanges | typeof tombstones;

function matchRecords(table: KeyedTable, tableName: RecordTableName, ids: string[]) {
  return and(eq(table.tableName, tableName), inArray(table.recordId, ids));
}

/** Returns a function that gives the author of a stored version of a record among `ids`. */
export function selectAuthors(
  db: Database,
  tableName: RecordTableName,
  ids: readonly string[],
  ownDeviceId: string,
) {
  const rows = flatMapChunks(ids, (chunk) =>
    db
      .select()
      .from(syncAuthors)
      .where(matchRecords(syncAuthors, tableName, chunk))
      .all(),
  );
  const authorsById = new Map(rows.map((row) => [row.recordId, row]));
  return (recordId: string, updatedAt: number): string => {
    const author = authorsById.get(recordId);
    return author?.updatedAt === updatedAt ? author.deviceId : ownDeviceId;
  };
}

/** Records the authors and tombstones of `changes`, in place of all earlier ones. */
export function replaceVersions(db: Database, tableName: RecordTableName, changes: RecordChange[]) {
  const ids = changes.map(({ recordId }) => recordId);
  for (const chunk of splitIntoChunks(ids, RECORDS_PER_STATEMENT)) {
    for (const table of [syncAuthors, tombstones]) {
      db.delete(table)
        .where(matchRecords(table, tableName, chunk))
        .run();
    }
  }
  if (changes.length === 0) return;
  bulkInsert(db, syncAuthors, changes);
  bulkInsert(
    db,
    tombstones,
    changes.filter(({ record }) => record === null),
  );
}

export function insertTombstone(db: Database, tombstone: typeof tombstones.$inferInsert): void {
  const target = [tombstones.tableName, tombstones.recordId];
  db.insert(tombstones).values(tombstone).onConflictDoUpdate({ target, set: tombstone }).run();
}

export function selectPendingChanges(
  db: Database,
  tableName: RecordTableName,
  ids: readonly string[],
): RecordChange[] {
  const matchIds = (chunk: string[]) => matchRecords(syncPendingChanges, tableName, chunk);
  return flatMapChunks(ids, (chunk) =>
    db.select().from(syncPendingChanges).where(matchIds(chunk)).all(),
  ).map(({ change }) => change);
}

export function selectPendingChangesOfTable(db: Database, tableName: RecordTableName) {
  return db
    .select()
    .from(syncPendingChanges)
    .where(eq(syncPendingChanges.tableName, tableName))
    .all()
    .map(({ change }) => change);
}

export function insertPendingChanges(db: Database, pendingChanges: PendingChange[]): void {
  if (pendingChanges.length > 0) bulkInsert(db, syncPendingChanges, pendingChanges);
}

export function deletePendingChanges(db: Database, tableName: RecordTableName, ids: string[]) {
  for (const chunk of splitIntoChunks(ids, RECORDS_PER_STATEMENT)) {
    db.delete(syncPendingChanges)
      .where(matchRecords(syncPendingChanges, tableName, chunk))
      .run();
  }
}

export function selectAwaitedRecords(db: Database): AwaitedRecord[] {
  const { awaitedTableName, awaitedRecordId } = syncPendingChanges;
  return db.selectDistinct({ awaitedTableName, awaitedRecordId }).from(syncPendingChanges).all();
}

/** Deletes and returns the changes that wait for `awaited`, optionally only the older ones. */
export function takePendingChanges(db: Database, awaited: AwaitedRecord, waitingBefore?: string) {
  return db
    .delete(syncPendingChanges)
    .where(
      and(
        eq(syncPendingChanges.awaitedTableName, awaited.awaitedTableName),
        eq(syncPendingChanges.awaitedRecordId, awaited.awaitedRecordId),
        waitingBefore ? lt(syncPendingChanges.waitingSince, waitingBefore) : undefined,
      ),
    )
    .returning()
    .all()
    .map(({ change }) => change);
}
