import {
  deleteOutboxEntries,
  selectKnownFiles,
  selectLastOutboxPosition,
  type KnownFile,
} from '@/db/queries/syncState.queries';
import type { RecordChange } from '@/domain/sync/recordChange';
import { DAY_MS } from '@/domain/time/durations';

import { encodeChanges } from './changeLines';
import { iterateAllChanges, iterateUnsentChanges } from './localChanges';
import {
  deleteSyncFile,
  markSnapshotStale,
  updateSession,
  writeSyncFile,
  type SyncSession,
} from './syncSession';

/** Listing a directory costs one provider query per file on Android. */
const MAX_CHANGE_FILES = 50;
/** Bounds how long edited or deleted content stays in this device's files. */
const MAX_SNAPSHOT_AGE_MS = 14 * DAY_MS;

function listOwnFiles({ context, state }: SyncSession, kind: 'changes' | 'snapshot'): KnownFile[] {
  return selectKnownFiles(context.db, kind).filter(({ deviceId }) => deviceId === state.deviceId);
}

function isSnapshotDue(session: SyncSession): boolean {
  const { context, state } = session;
  if (state.needsSnapshot || listOwnFiles(session, 'changes').length >= MAX_CHANGE_FILES)
    return true;
  if (state.snapshotStaleSince === null) return false;
  // The absolute value covers a clock that was far ahead when the time was stored.
  const ageMs = Math.abs(context.clock.getNow().getTime() - Date.parse(state.snapshotStaleSince));
  return ageMs >= MAX_SNAPSHOT_AGE_MS;
}

async function writeChangeFiles(
  session: SyncSession,
  kind: 'changes' | 'snapshot',
  changes: Iterable<RecordChange>,
): Promise<void> {
  for (const payload of encodeChanges(changes)) {
    await writeSyncFile(session, { kind, attachmentName: null }, payload);
  }
}

/** Sends the outbox, or compacts: writes a full snapshot, then deletes the files that it replaces. */
export async function sendChanges(session: SyncSession): Promise<void> {
  const { context, handle } = session;
  const { db } = context;
  const replica = { db, deviceId: session.state.deviceId };
  const lastPosition = selectLastOutboxPosition(db);

  if (isSnapshotDue(session)) {
    const replacedFiles = [
      ...listOwnFiles(session, 'snapshot'),
      ...listOwnFiles(session, 'changes'),
    ];
    await writeChangeFiles(session, 'snapshot', iterateAllChanges(replica));
    for (const { fileKey } of replacedFiles) await deleteSyncFile(context, handle, fileKey);
    updateSession(session, { needsSnapshot: false, snapshotStaleSince: null });
  } else if (lastPosition !== null) {
    markSnapshotStale(session);
    await writeChangeFiles(session, 'changes', iterateUnsentChanges(replica, lastPosition));
  }
  if (lastPosition !== null) deleteOutboxEntries(db, lastPosition);
}
