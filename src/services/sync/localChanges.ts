import type { Database } from '@/db/database';
import {
  RECORDS_PER_STATEMENT,
  selectDeletedAt,
  selectDeletedIds,
  selectRecordPage,
  selectRecords,
  selectUpdatedAt,
} from '@/db/queries/record.queries';
import {
  selectAuthors,
  selectPendingChanges,
  selectPendingChangesOfTable,
} from '@/db/queries/syncChange.queries';
import { selectOutboxRecords } from '@/db/queries/syncState.queries';
import { RECORD_TABLES, type RecordTableEntry } from '@/db/recordTables';
import { groupBy } from '@/domain/groupBy';
import { splitIntoChunks } from '@/domain/splitIntoChunks';
import {
  isNewerVersion,
  type RecordChange,
  type RecordVersion,
  type StoredRecord,
} from '@/domain/sync/recordChange';

/** This device's copy of the records. */
export interface Replica {
  db: Database;
  deviceId: string;
}

export function toChanges(
  { db, deviceId }: Replica,
  { name }: RecordTableEntry,
  records: readonly StoredRecord[],
): RecordChange[] {
  const getAuthor = selectAuthors(
    db,
    name,
    records.map(({ id }) => id),
    deviceId,
  );
  return records.map((record) => ({
    tableName: name,
    recordId: record.id,
    updatedAt: record.updatedAt,
    deviceId: getAuthor(record.id, record.updatedAt),
    record,
  }));
}

function listDeletions({ db, deviceId }: Replica, { name }: RecordTableEntry, ids: string[]) {
  const deletedAtById = selectDeletedAt(db, name, ids);
  const getAuthor = selectAuthors(db, name, [...deletedAtById.keys()], deviceId);
  return [...deletedAtById].map(([recordId, updatedAt]): RecordChange => {
    const authorId = getAuthor(recordId, updatedAt);
    return { tableName: name, recordId, updatedAt, deviceId: authorId, record: null };
  });
}

/** The newest version of each record among `ids`, whether it is stored, deleted or pending. */
export function getLocalVersions(replica: Replica, entry: RecordTableEntry, ids: string[]) {
  const { db, deviceId } = replica;
  const updatedAtById = selectUpdatedAt(db, entry, ids);
  const getAuthor = selectAuthors(db, entry.name, [...updatedAtById.keys()], deviceId);
  const versions = new Map<string, RecordVersion>();
  for (const [id, updatedAt] of updatedAtById) {
    versions.set(id, { updatedAt, deviceId: getAuthor(id, updatedAt) });
  }
  const otherChanges = [
    ...listDeletions(replica, entry, ids),
    ...selectPendingChanges(db, entry.name, ids),
  ];
  for (const change of otherChanges) {
    if (isNewerVersion(change, versions.get(change.recordId)))
      versions.set(change.recordId, change);
  }
  return versions;
}

/** The current version of each record that the outbox names up to `lastPosition`. */
export function* iterateUnsentChanges(replica: Replica, lastPosition: number) {
  const { db } = replica;
  const keysByTable = groupBy(selectOutboxRecords(db, lastPosition), ({ tableName }) => tableName);
  for (const entry of RECORD_TABLES) {
    const ids = keysByTable.get(entry.name)?.map(({ recordId }) => recordId) ?? [];
    for (const chunk of splitIntoChunks(ids, RECORDS_PER_STATEMENT)) {
      yield* toChanges(replica, entry, selectRecords(db, entry, chunk));
      yield* listDeletions(replica, entry, chunk);
      yield* selectPendingChanges(db, entry.name, chunk);
    }
  }
}

/**
 * Every version that this device holds, its own or not. Pages are read as they are consumed; an
 * edit made meanwhile stays in the outbox.
 */
export function* iterateAllChanges(replica: Replica) {
  const { db } = replica;
  for (const entry of RECORD_TABLES) {
    let afterId: string | undefined = '';
    while (afterId !== undefined) {
      const records = selectRecordPage(db, entry, afterId);
      yield* toChanges(replica, entry, records);
      afterId = records.at(-1)?.id;
    }
    yield* listDeletions(replica, entry, selectDeletedIds(db, entry.name));
    yield* selectPendingChangesOfTable(db, entry.name);
  }
}
