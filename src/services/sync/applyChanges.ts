import { bulkInsert } from '@/db/bulkInsert';
import {
  removeRecords,
  replaceRecord,
  selectRecords,
  selectUpdatedAt,
} from '@/db/queries/record.queries';
import {
  deletePendingChanges,
  insertPendingChanges,
  replaceVersions,
  type AwaitedRecord,
} from '@/db/queries/syncChange.queries';
import { runUntracked } from '@/db/queries/syncState.queries';
import {
  getRecordTable,
  listChildReferences,
  RECORD_TABLES,
  type RecordTableEntry,
} from '@/db/recordTables';
import { runInTransaction } from '@/db/runInTransaction';
import type { RecordTableName } from '@/domain/backup/recordFormat';
import { groupBy } from '@/domain/groupBy';
import { isNewerVersion, type RecordChange, type StoredRecord } from '@/domain/sync/recordChange';

import { applyCompoundLocks } from '../compoundLock.service';
import {
  foldMergedCompounds,
  loadCompoundGroups,
  redirectToSurvivor,
} from '../compoundMerge.service';
import type { ServiceContext } from '../context';
import { refreshStock } from '../stock.service';
import { getLocalVersions, toChanges, type Replica } from './localChanges';
import { findMergeCandidateId } from './mergeOffers';

type Upsert = RecordChange & { record: StoredRecord };

interface Merge extends Replica {
  context: ServiceContext;
}

const getIds = (changes: readonly RecordChange[]) => changes.map(({ recordId }) => recordId);
const isUpsert = (change: RecordChange): change is Upsert => change.record !== null;

function listWinners(merge: Merge, entry: RecordTableEntry, changes: RecordChange[]) {
  const versions = getLocalVersions(merge, entry, getIds(changes));
  const winners = new Map<string, RecordChange>();
  for (const change of changes) {
    if (!isNewerVersion(change, versions.get(change.recordId))) continue;
    versions.set(change.recordId, change);
    winners.set(change.recordId, change);
  }
  return [...winners.values()];
}

/** Moves `changes` to the pending table, unless a newer version already waits there. */
function deferChanges(
  { db, context }: Merge,
  changes: RecordChange[],
  getAwaited: (change: RecordChange) => AwaitedRecord,
) {
  const waitingSince = context.clock.getNow().toISOString();
  insertPendingChanges(
    db,
    changes.map((change) => ({ ...change, ...getAwaited(change), waitingSince, change })),
  );
}

function awaitParent(awaitedTableName: RecordTableName, key: string) {
  return ({ record }: RecordChange) => ({
    awaitedTableName,
    awaitedRecordId: String(record?.[key]),
  });
}

/** Children that outlive their parent wait for it, since a later edit or an Undo can revive it. */
function removeWithChildren(merge: Merge, entry: RecordTableEntry, ids: string[]): void {
  if (ids.length === 0) return;
  for (const { child, key, column } of listChildReferences(entry.name)) {
    const orphans = toChanges(merge, child, selectRecords(merge.db, child, ids, column));
    deferChanges(merge, orphans, awaitParent(entry.name, key));
    removeWithChildren(merge, child, getIds(orphans));
  }
  removeRecords(merge.db, entry, ids);
}

function writeRecords({ db }: Merge, entry: RecordTableEntry, changes: Upsert[]): void {
  const storedIds = selectUpdatedAt(db, entry, getIds(changes));
  const recordsByIsStored = groupBy(
    changes.map(({ record }) => record),
    ({ id }) => storedIds.has(id),
  );
  bulkInsert(db, entry.table, recordsByIsStored.get(false) ?? []);
  for (const record of recordsByIsStored.get(true) ?? []) replaceRecord(db, entry, record);
  replaceVersions(db, entry.name, changes);
}

/** One at a time, because each compound can be the duplicate of the next. */
function writeCompounds(merge: Merge, entry: RecordTableEntry, changes: Upsert[]): void {
  for (const change of changes) {
    const groups = loadCompoundGroups(merge.context);
    if (groups.isSuperseded(change.recordId)) continue;
    if (findMergeCandidateId(merge, groups, change)) {
      deferChanges(merge, [change], awaitParent('compounds', 'id'));
    } else {
      writeRecords(merge, entry, [change]);
    }
  }
}

function writeOrDeferRecords(merge: Merge, entry: RecordTableEntry, changes: Upsert[]): void {
  const groups = loadCompoundGroups(merge.context);
  let readyChanges = changes.map((change) => ({
    ...change,
    record: redirectToSurvivor(groups, entry, change.record),
  }));
  for (const { key, parentTableName } of entry.parents) {
    const getParentId = ({ record }: Upsert) => record[key] as string;
    const parentIds = [...new Set(readyChanges.map(getParentId))];
    const storedIds = selectUpdatedAt(merge.db, getRecordTable(parentTableName), parentIds);
    const changesByIsReady = groupBy(readyChanges, (change) => storedIds.has(getParentId(change)));
    deferChanges(merge, changesByIsReady.get(false) ?? [], awaitParent(parentTableName, key));
    readyChanges = changesByIsReady.get(true) ?? [];
  }
  writeRecords(merge, entry, readyChanges);
}

function applyWinners(merge: Merge, entry: RecordTableEntry, winners: RecordChange[]): void {
  deletePendingChanges(merge.db, entry.name, getIds(winners));
  const deletions = winners.filter((change) => !isUpsert(change));
  removeWithChildren(merge, entry, getIds(deletions));
  replaceVersions(merge.db, entry.name, deletions);

  const write = entry.name === 'compounds' ? writeCompounds : writeOrDeferRecords;
  write(merge, entry, winners.filter(isUpsert));
  if (entry.name === 'compounds' || entry.name === 'compound_merges') {
    foldMergedCompounds(merge.context);
  }
}

/** The vials of the stored events among `changes`. */
function listEventVialIds({ db }: Merge, changes: RecordChange[] = []): string[] {
  const events = selectRecords(db, getRecordTable('vial_events'), getIds(changes));
  return events.map(({ vialId }) => vialId as string);
}

function mergeChanges(context: ServiceContext, deviceId: string, changes: RecordChange[]): boolean {
  const merge = { context, db: context.db, deviceId };
  const changesByTable = groupBy(changes, ({ tableName }) => tableName);
  const eventChanges = changesByTable.get('vial_events');
  return runUntracked(context.db, () => {
    // Read before the merge too, because a deletion does not name the event's vial.
    const previousVialIds = listEventVialIds(merge, eventChanges);
    const winnersByTable = new Map<RecordTableName, RecordChange[]>();
    for (const entry of RECORD_TABLES) {
      const winners = listWinners(merge, entry, changesByTable.get(entry.name) ?? []);
      if (winners.length === 0) continue;
      applyWinners(merge, entry, winners);
      winnersByTable.set(entry.name, winners);
    }
    if (winnersByTable.size === 0) return false;

    refreshStock(context, {
      doseLogIds: getIds(winnersByTable.get('dose_logs') ?? []),
      vialIds: [
        ...getIds(winnersByTable.get('vials') ?? []),
        ...previousVialIds,
        ...listEventVialIds(merge, eventChanges),
      ],
    });
    return true;
  });
}

/** Merges `changes` atomically, in any order and any number of times. True if one was newer. */
export function applyChanges(
  context: ServiceContext,
  deviceId: string,
  changes: RecordChange[],
): boolean {
  return runInTransaction(context.db, () => {
    const hasNewerChange = mergeChanges(context, deviceId, changes);
    // Opening or closing a lock period is this device's own edit, and belongs in the outbox.
    if (hasNewerChange) applyCompoundLocks(context);
    return hasNewerChange;
  });
}
