import { selectDeletedAt, selectUpdatedAt } from '@/db/queries/record.queries';
import {
  insertTombstone,
  selectAwaitedRecords,
  selectPendingChangesOfTable,
  takePendingChanges,
  type AwaitedRecord,
} from '@/db/queries/syncChange.queries';
import { getRecordTable } from '@/db/recordTables';
import { runInTransaction } from '@/db/runInTransaction';
import { DAY_MS } from '@/domain/time/durations';

import { loadCompoundGroups } from '../compoundMerge.service';
import type { ServiceContext } from '../context';
import { applyChanges } from './applyChanges';
import { listMergeOffers } from './mergeOffers';

/** With `MAX_SNAPSHOT_AGE_MS`, stays within the 30 days after which deleted content is gone. */
const MAX_ORPHAN_AGE_MS = 14 * DAY_MS;

function listAvailableParents(context: ServiceContext, deviceId: string): AwaitedRecord[] {
  const { db } = context;
  const awaitedRecords = selectAwaitedRecords(db);
  if (awaitedRecords.length === 0) return [];

  const groups = loadCompoundGroups(context);
  const offeredIds = listMergeOffers(context, { db, deviceId }).map(
    (offer) => offer.incomingCompoundId,
  );
  const releasedIds = selectPendingChangesOfTable(db, 'compounds')
    .map(({ recordId }) => recordId)
    .filter((id) => !offeredIds.includes(id));
  return awaitedRecords.filter(({ awaitedTableName, awaitedRecordId }) => {
    const isCompound = awaitedTableName === 'compounds';
    if (isCompound && releasedIds.includes(awaitedRecordId)) return true;
    const id = isCompound ? groups.getSurvivorId(awaitedRecordId) : awaitedRecordId;
    return selectUpdatedAt(db, getRecordTable(awaitedTableName), [id]).has(id);
  });
}

/** Applies the changes whose parent or merge decision has arrived. True if there were any. */
export function retryPendingChanges(context: ServiceContext, deviceId: string): boolean {
  const parents = listAvailableParents(context, deviceId);
  if (parents.length === 0) return false;
  runInTransaction(context.db, () => {
    const changes = parents.flatMap((parent) => takePendingChanges(context.db, parent));
    applyChanges(context, deviceId, changes);
  });
  // The applied records can be the parents of others.
  retryPendingChanges(context, deviceId);
  return true;
}

/** Deletes the records that have waited too long for a parent that was deleted. */
export function deleteExpiredOrphans({ db, clock }: ServiceContext): void {
  const nowMs = clock.getNow().getTime();
  const waitingBefore = new Date(nowMs - MAX_ORPHAN_AGE_MS).toISOString();
  for (const awaited of selectAwaitedRecords(db)) {
    if (selectDeletedAt(db, awaited.awaitedTableName, [awaited.awaitedRecordId]).size === 0)
      continue;
    runInTransaction(db, () => {
      for (const { tableName, recordId, updatedAt } of takePendingChanges(
        db,
        awaited,
        waitingBefore,
      )) {
        if (selectUpdatedAt(db, getRecordTable(tableName), [recordId]).size > 0) continue;
        insertTombstone(db, { tableName, recordId, updatedAt: updatedAt + 1 });
      }
    });
  }
}
