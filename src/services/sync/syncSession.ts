import {
  deleteKnownFile,
  insertKnownFile,
  updateSyncState,
  type SyncState,
} from '@/db/queries/syncState.queries';
import {
  buildSyncFileName,
  decodeSyncFile,
  encodeSyncFile,
  type DecodedSyncFile,
  type SyncFileHeader,
} from '@/domain/sync/syncFile';
import { SYNC_FILE_EXTENSION } from '@/domain/sync/syncFileLimits';
import type { SyncProgress } from '@/domain/sync/syncStatus';

import type { ServiceContext } from '../context';

/** The state of one pass over the sync directory. */
export interface SyncSession {
  context: ServiceContext;
  handle: string;
  deviceName: string;
  /** Mirrors the stored state. Change it with `updateSession`. */
  state: SyncState;
  reportProgress: (progress: SyncProgress) => void;
  writtenFileCount: number;
  unreadableFileCount: number;
  newerFileCount: number;
  hasChangedRecords: boolean;
}

export class DirectoryError extends Error {
  constructor(
    readonly code: 'directoryUnavailable' | 'writeFailed',
    cause: unknown,
  ) {
    super(`sync directory operation failed with ${code}`, { cause });
  }
}

export function updateSession(session: SyncSession, changes: Partial<SyncState>): void {
  updateSyncState(session.context.db, changes);
  session.state = { ...session.state, ...changes };
}

export function markSnapshotStale(session: SyncSession): void {
  if (session.state.snapshotStaleSince !== null) return;
  updateSession(session, { snapshotStaleSince: session.context.clock.getNow().toISOString() });
}

export async function listDirectory({ syncDirectory }: ServiceContext, handle: string) {
  try {
    return await syncDirectory.listFiles(handle);
  } catch (error) {
    throw new DirectoryError('directoryUnavailable', error);
  }
}

export async function readSyncFile(
  { syncDirectory }: ServiceContext,
  handle: string,
  fileKey: string,
): Promise<DecodedSyncFile | { status: 'unavailable' }> {
  let bytes: Uint8Array | null;
  try {
    bytes = await syncDirectory.readFile(handle, fileKey);
  } catch {
    return { status: 'unavailable' };
  }
  const file: DecodedSyncFile = bytes ? decodeSyncFile(bytes) : { status: 'unrelated' };
  const hasSyncFileName = fileKey.endsWith(SYNC_FILE_EXTENSION);
  return file.status === 'unrelated' && hasSyncFileName ? { status: 'corrupt' } : file;
}

export async function writeSyncFile(
  session: SyncSession,
  { kind, attachmentName }: Pick<SyncFileHeader, 'kind' | 'attachmentName'>,
  payload: Uint8Array,
): Promise<void> {
  const { context, handle, deviceName, writtenFileCount } = session;
  const { deviceId, nextSequence: sequence } = session.state;
  session.reportProgress({
    phase: 'sending',
    completedFileCount: writtenFileCount,
    totalFileCount: null,
  });
  // Reserved before the write, so that a file at or past nextSequence proves a rolled-back state.
  updateSession(session, { nextSequence: sequence + 1 });

  const writtenAt = context.clock.getNow().toISOString();
  const header = { kind, deviceId, deviceName, sequence, writtenAt, attachmentName };
  const fileName = buildSyncFileName(header, context.createId().slice(-8));
  const fileKey = await context.syncDirectory
    .createFile(handle, fileName, encodeSyncFile(header, payload))
    .catch((error: unknown) => Promise.reject(new DirectoryError('writeFailed', error)));
  insertKnownFile(context.db, { fileKey, ...header });
  session.writtenFileCount += 1;
}

export async function deleteSyncFile(context: ServiceContext, handle: string, fileKey: string) {
  try {
    await context.syncDirectory.deleteFile(handle, fileKey);
  } catch (error) {
    throw new DirectoryError('writeFailed', error);
  }
  deleteKnownFile(context.db, fileKey);
}
