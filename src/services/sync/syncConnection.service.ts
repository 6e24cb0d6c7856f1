import {
  clearSyncConnection,
  insertSyncState,
  selectKnownFiles,
  selectSyncState,
  startTrackingChanges,
  updateSyncState,
} from '@/db/queries/syncState.queries';
import { runInTransaction } from '@/db/runInTransaction';
import { SYNC_FILE_EXTENSION } from '@/domain/sync/syncFileLimits';
import { UserError } from '@/domain/UserError';
import type { PickedDirectory } from '@/platform/syncDirectory';

import type { ServiceContext } from '../context';
import { assertFeatureAllowed } from '../entitlement.service';
import { updatePreferences } from '../preferences.service';
import { runSyncPass } from './runSync.service';
import { runExclusively } from './syncQueue';
import { deleteSyncFile, listDirectory, readSyncFile } from './syncSession';

interface DirectoryChoice {
  directory: PickedDirectory;
  /** True when another device already syncs through the directory. */
  isJoining: boolean;
}

type FileRemoval = 'none' | 'thisDevice' | 'allDevices';

function createDirectoryError(userMessage: string, cause?: unknown): UserError {
  return new UserError('sync directory is unavailable', { code: 'syncFailed', userMessage, cause });
}

async function isSyncFile(context: ServiceContext, handle: string, fileKey: string) {
  if (fileKey.endsWith(SYNC_FILE_EXTENSION)) return true;
  const { status } = await readSyncFile(context, handle, fileKey);
  // An empty or unreadable file without the extension could be the user's own.
  return status === 'valid' || status === 'newer';
}

/** Opens the system's picker. Resolves to null when the user cancels. */
export async function pickSyncDirectory(context: ServiceContext): Promise<DirectoryChoice | null> {
  assertFeatureAllowed(context, 'sync');
  const directory = await context.syncDirectory.pickDirectory();
  if (!directory) return null;

  const ownDeviceId = selectSyncState(context.db)?.deviceId;
  const { fileKeys } = await listDirectory(context, directory.handle).catch((error: unknown) => {
    throw createDirectoryError('Vialnote cannot open that folder. Choose another one.', error);
  });
  for (const fileKey of fileKeys) {
    if (ownDeviceId && fileKey.includes(ownDeviceId)) continue;
    if (await isSyncFile(context, directory.handle, fileKey)) return { directory, isJoining: true };
  }
  return { directory, isJoining: false };
}

interface ConnectOptions {
  directory: PickedDirectory;
  /** The answer of a phone that joins others. Omit it to leave reminders as they are. */
  areRemindersEnabled?: boolean;
}

/** Turns sync on, or moves it to another directory. The next pass writes a full snapshot. */
export function connectSync(
  context: ServiceContext,
  { directory, areRemindersEnabled }: ConnectOptions,
): Promise<void> {
  assertFeatureAllowed(context, 'sync');
  return runExclusively(context, async () => {
    const { db } = context;
    const { installationId } = await context.syncDirectory.getDeviceIdentity();
    runInTransaction(db, () => {
      if (!selectSyncState(db)) {
        const deviceId = context.createId();
        insertSyncState(db, { deviceId, installationId, nextSequence: 1, needsSnapshot: true });
      }
      clearSyncConnection(db);
      const { handle: directoryHandle, name: directoryName } = directory;
      updateSyncState(db, { directoryHandle, directoryName, needsSnapshot: true });
      startTrackingChanges(db);
    });
    if (areRemindersEnabled !== undefined) updatePreferences(context, { areRemindersEnabled });
  });
}

/** Deletes the files of `deviceId`, or of every device when it is null. Other files are kept. */
async function deleteDeviceFiles(context: ServiceContext, handle: string, deviceId: string | null) {
  const knownFiles = new Map(selectKnownFiles(context.db).map((file) => [file.fileKey, file]));
  async function isTarget(fileKey: string): Promise<boolean> {
    const knownFile = knownFiles.get(fileKey);
    if (deviceId !== null) return knownFile?.deviceId === deviceId || fileKey.includes(deviceId);
    return knownFile ? knownFile.kind !== 'unrelated' : isSyncFile(context, handle, fileKey);
  }
  try {
    for (const fileKey of (await listDirectory(context, handle)).fileKeys) {
      if (await isTarget(fileKey)) await deleteSyncFile(context, handle, fileKey);
    }
  } catch (error) {
    updateSyncState(context.db, { needsSnapshot: true });
    throw createDirectoryError(
      'The files in your sync folder could not be removed. Check that the folder opens in your Files app, then try again.',
      error,
    );
  }
}

/** Keeps all data on the phone. When the files cannot be removed, sync stays on. */
export function disconnectSync(context: ServiceContext, removal: FileRemoval): Promise<void> {
  return runExclusively(context, async () => {
    const state = selectSyncState(context.db);
    if (!state?.directoryHandle) return;
    if (removal !== 'none') {
      const deviceId = removal === 'thisDevice' ? state.deviceId : null;
      await deleteDeviceFiles(context, state.directoryHandle, deviceId);
    }
    clearSyncConnection(context.db);
  });
}

/** Makes the next pass write all of this device's files again, in place of damaged ones. */
export function requestFullUpload(context: ServiceContext): Promise<void> {
  return runExclusively(context, async () => {
    const state = selectSyncState(context.db);
    if (!state?.directoryHandle) return;
    updateSyncState(context.db, { needsSnapshot: true });
    // A snapshot replaces the other files. An original is uploaded when the directory lacks it.
    for (const { fileKey, deviceId, attachmentName } of selectKnownFiles(context.db)) {
      const isOnPhone = attachmentName && context.fileStore.getFileSize(attachmentName) !== null;
      if (deviceId === state.deviceId && isOnPhone) {
        await deleteSyncFile(context, state.directoryHandle, fileKey);
      }
    }
  });
}

/** Removes the files of a phone that is no longer used, once this device's files hold its records. */
export function removeSyncDevice(context: ServiceContext, deviceId: string): Promise<void> {
  assertFeatureAllowed(context, 'sync');
  return runExclusively(context, async () => {
    updateSyncState(context.db, { needsSnapshot: true });
    const { problem } = await runSyncPass(context);
    const handle = selectSyncState(context.db)?.directoryHandle;
    if (problem || !handle) {
      throw createDirectoryError(
        'Sync has to finish first, so that nothing from that device is lost. Fix the problem shown on this page, then try again.',
      );
    }
    await deleteDeviceFiles(context, handle, deviceId);
    // Uploads the lab originals that only the removed device had provided.
    await runSyncPass(context);
  });
}
