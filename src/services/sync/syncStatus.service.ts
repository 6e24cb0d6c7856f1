import { selectCompound } from '@/db/queries/compound.queries';
import { selectPendingChanges } from '@/db/queries/syncChange.queries';
import { selectKnownFiles, selectSyncState } from '@/db/queries/syncState.queries';
import { runInTransaction } from '@/db/runInTransaction';
import type { MergeOffer, SyncDevice, SyncStatus } from '@/domain/sync/syncStatus';

import { applyCompoundLocks } from '../compoundLock.service';
import {
  applyMergeDecision,
  renameDuplicateCompounds,
  type CompoundRecord,
} from '../compoundMerge.service';
import type { ServiceContext } from '../context';
import { isFeatureAllowed } from '../entitlement.service';
import { listMergeOffers } from './mergeOffers';
import { retryPendingChanges } from './pendingChanges';
import { getSyncQueue } from './syncQueue';

/** This device first, then the most recently active. */
function listDevices({ db }: ServiceContext, ownDeviceId: string): SyncDevice[] {
  const devices = new Map<string, SyncDevice>();
  for (const { deviceId, deviceName: name, writtenAt } of selectKnownFiles(db)) {
    if (deviceId === null || name === null || writtenAt === null) continue;
    if (writtenAt < (devices.get(deviceId)?.lastWrittenAt ?? '')) continue;
    const isThisDevice = deviceId === ownDeviceId;
    devices.set(deviceId, { deviceId, name, lastWrittenAt: writtenAt, isThisDevice });
  }
  return [...devices.values()].sort(
    (left, right) =>
      Number(right.isThisDevice) - Number(left.isThisDevice) ||
      Date.parse(right.lastWrittenAt) - Date.parse(left.lastWrittenAt),
  );
}

/** Returns null while sync is off. */
export function getSyncStatus(context: ServiceContext): SyncStatus | null {
  const { db, clock } = context;
  const state = selectSyncState(db);
  if (!state?.directoryHandle) return null;
  const { deviceId, directoryName, lastSyncAt, problem } = state;
  return {
    directoryName: directoryName ?? '',
    lastSyncAgeMs: lastSyncAt === null ? null : clock.getNow().getTime() - Date.parse(lastSyncAt),
    isPaused: !isFeatureAllowed(context, 'sync'),
    progress: getSyncQueue(context).progress,
    problem,
    devices: listDevices(context, deviceId),
    mergeOffers: listMergeOffers(context, { db, deviceId }),
  };
}

/** An offer that another device has answered meanwhile is a no-op. */
export function answerMergeOffer(
  context: ServiceContext,
  { offer, isMerged }: { offer: MergeOffer; isMerged: boolean },
): void {
  const { db } = context;
  const state = selectSyncState(db);
  const [change] = selectPendingChanges(db, 'compounds', [offer.incomingCompoundId]);
  if (!state || !change) return;

  runInTransaction(db, () => {
    const incoming = change.record as CompoundRecord;
    const existing = selectCompound(db, offer.existingCompoundId);
    // A compound that either phone uses must stay visible.
    const isArchived = existing.isArchived && incoming.isArchived;
    applyMergeDecision(context, { existing: { ...existing, isArchived }, incoming, isMerged });
    retryPendingChanges(context, state.deviceId);
    renameDuplicateCompounds(context);
    applyCompoundLocks(context);
  });
}
