import { selectAttachmentNames } from '@/db/queries/record.queries';
import {
  deleteKnownFile,
  insertKnownFile,
  selectKnownFileKeys,
  selectKnownFiles,
} from '@/db/queries/syncState.queries';
import { runInTransaction } from '@/db/runInTransaction';
import { groupBy } from '@/domain/groupBy';
import { parseFileSequence, type SyncFileHeader } from '@/domain/sync/syncFile';

import { foldMergedCompounds, renameDuplicateCompounds } from '../compoundMerge.service';
import { applyChanges } from './applyChanges';
import { deleteUnreferencedFiles, storeAttachment } from './attachments';
import { decodeChanges } from './changeLines';
import { retryPendingChanges } from './pendingChanges';
import {
  deleteSyncFile,
  markSnapshotStale,
  readSyncFile,
  updateSession,
  type SyncSession,
} from './syncSession';

/**
 * A file that has disappeared deletes nothing here. A snapshot replaces it if it was this device's,
 * or the last of a device whose changes this device's snapshot may lack.
 */
function forgetMissingFiles(session: SyncSession, missingKeys: ReadonlySet<string>): void {
  const { db } = session.context;
  const { deviceId: ownDeviceId, snapshotStaleSince } = session.state;
  const filesByIsMissing = groupBy(selectKnownFiles(db), ({ fileKey }) => missingKeys.has(fileKey));
  const presentDeviceIds = new Set(filesByIsMissing.get(false)?.map(({ deviceId }) => deviceId));
  const needsSnapshot = filesByIsMissing
    .get(true)
    ?.some(
      ({ deviceId }) =>
        deviceId === ownDeviceId ||
        (deviceId !== null && !presentDeviceIds.has(deviceId) && snapshotStaleSince !== null),
    );
  if (needsSnapshot) updateSession(session, { needsSnapshot });
  for (const fileKey of missingKeys) deleteKnownFile(db, fileKey);
}

export function issueDeviceId(session: SyncSession): void {
  const deviceId = session.context.createId();
  updateSession(session, { deviceId, nextSequence: 1, needsSnapshot: true });
}

function applyChangeFile(
  session: SyncSession,
  fileKey: string,
  header: SyncFileHeader,
  payload: Uint8Array,
): void {
  const { context } = session;
  const { changes, isComplete } = decodeChanges(payload);
  const hasReports = changes.some(({ tableName }) => tableName === 'lab_reports');
  const previousNames = hasReports ? selectAttachmentNames(context.db) : undefined;
  runInTransaction(context.db, () => {
    if (applyChanges(context, session.state.deviceId, changes)) {
      session.hasChangedRecords = true;
      markSnapshotStale(session);
    }
    if (isComplete) insertKnownFile(context.db, { fileKey, ...header });
  });
  if (previousNames) deleteUnreferencedFiles(context, previousNames);
  if (!isComplete) session.unreadableFileCount += 1;
}

async function receiveFile(session: SyncSession, fileKey: string): Promise<void> {
  const { context, handle, state } = session;
  const file = await readSyncFile(context, handle, fileKey);
  const ownSequence =
    file.status === 'valid' && file.header.deviceId === state.deviceId
      ? file.header.sequence
      : parseFileSequence(fileKey, state.deviceId);
  // A rolled-back database lacks this file's records, so it must read the file and never delete it.
  const isRolledBack = ownSequence !== null && ownSequence >= state.nextSequence;
  if (isRolledBack) issueDeviceId(session);

  if (file.status === 'valid') {
    const { header, payload } = file;
    if (header.attachmentName === null) return applyChangeFile(session, fileKey, header, payload);
    await storeAttachment(session, header.attachmentName, payload);
    insertKnownFile(context.db, { fileKey, ...header });
  } else if (file.status === 'unrelated') {
    insertKnownFile(context.db, { fileKey, kind: 'unrelated' });
  } else if (file.status === 'newer') {
    session.newerFileCount += 1;
  } else if (file.status === 'corrupt' && ownSequence !== null && !isRolledBack) {
    // The remains of an interrupted write by this device.
    updateSession(session, { needsSnapshot: true });
    await deleteSyncFile(context, handle, fileKey);
  } else {
    session.unreadableFileCount += 1;
  }
}

/** Reads every file that is not yet known. A file that cannot be read is tried again next time. */
export async function receiveFiles(session: SyncSession, fileKeys: string[]): Promise<void> {
  const { context } = session;
  const knownKeys = new Set(selectKnownFileKeys(context.db));
  const newKeys = fileKeys.filter((fileKey) => !knownKeys.has(fileKey)).sort();
  for (const [index, fileKey] of newKeys.entries()) {
    session.reportProgress({
      phase: 'receiving',
      completedFileCount: index,
      totalFileCount: newKeys.length,
    });
    await receiveFile(session, fileKey);
  }
  const listedKeys = new Set(fileKeys);
  const missingKeys = new Set([...knownKeys].filter((fileKey) => !listedKeys.has(fileKey)));
  if (missingKeys.size > 0) forgetMissingFiles(session, missingKeys);
  const results = runInTransaction(context.db, () => [
    retryPendingChanges(context, session.state.deviceId),
    // An import can recreate a merged compound under its derived id.
    foldMergedCompounds(context),
    renameDuplicateCompounds(context),
  ]);
  if (results.includes(true)) session.hasChangedRecords = true;
}
