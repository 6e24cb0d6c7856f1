import {
  isTrackingChanges,
  selectLastOutboxPosition,
  selectSyncState,
  startTrackingChanges,
} from '@/db/queries/syncState.queries';
import type { SyncProblem, SyncProgress } from '@/domain/sync/syncStatus';

import type { ServiceContext } from '../context';
import { describeError } from '../describeError';
import { isFeatureAllowed } from '../entitlement.service';
import { syncAttachments } from './attachments';
import { deleteExpiredOrphans } from './pendingChanges';
import { issueDeviceId, receiveFiles } from './receiveFiles';
import { sendChanges } from './sendChanges';
import { getSyncQueue, runExclusively } from './syncQueue';
import { DirectoryError, listDirectory, updateSession, type SyncSession } from './syncSession';

interface SyncResult {
  hasChangedRecords: boolean;
  problem: SyncProblem | null;
}

export function isSyncConnected({ db }: ServiceContext): boolean {
  return Boolean(selectSyncState(db)?.directoryHandle);
}

export function hasUnsentChanges({ db }: ServiceContext): boolean {
  return selectLastOutboxPosition(db) !== null;
}

async function exchangeFiles(session: SyncSession): Promise<void> {
  const { context } = session;
  const { installationId, name } = await context.syncDirectory.getDeviceIdentity();
  session.deviceName = name;
  if (installationId !== session.state.installationId) {
    issueDeviceId(session);
    updateSession(session, { installationId });
  }
  if (!isTrackingChanges(context.db)) {
    updateSession(session, { needsSnapshot: true });
    startTrackingChanges(context.db);
  }

  const { fileKeys, handle } = await listDirectory(context, session.handle);
  if (handle !== session.handle) updateSession(session, { directoryHandle: handle });
  session.handle = handle;

  await receiveFiles(session, fileKeys);
  deleteExpiredOrphans(context);
  await sendChanges(session);
  await syncAttachments(session);
}

function findFileProblem({ newerFileCount, unreadableFileCount }: SyncSession): SyncProblem | null {
  if (newerFileCount > 0) return { code: 'newerFiles', fileCount: newerFileCount };
  if (unreadableFileCount > 0) return { code: 'unreadableFiles', fileCount: unreadableFileCount };
  return null;
}

function toProblem(error: unknown): SyncProblem {
  if (describeError(error).code === 'diskFull') return { code: 'diskFull' };
  return { code: error instanceof DirectoryError ? error.code : 'unexpected' };
}

/** The caller must hold the queue. */
export async function runSyncPass(
  context: ServiceContext,
  onProgress?: () => void,
): Promise<SyncResult> {
  const state = selectSyncState(context.db);
  if (!state?.directoryHandle || !isFeatureAllowed(context, 'sync')) {
    return { hasChangedRecords: false, problem: null };
  }

  const queue = getSyncQueue(context);
  function reportProgress(progress: SyncProgress) {
    queue.progress = progress;
    onProgress?.();
  }
  const session: SyncSession = {
    context,
    state,
    handle: state.directoryHandle,
    deviceName: '',
    reportProgress,
    writtenFileCount: 0,
    unreadableFileCount: 0,
    newerFileCount: 0,
    hasChangedRecords: false,
  };
  try {
    reportProgress({ phase: 'receiving', completedFileCount: 0, totalFileCount: null });
    await exchangeFiles(session);
    const lastSyncAt = context.clock.getNow().toISOString();
    updateSession(session, { lastSyncAt, problem: findFileProblem(session) });
  } catch (error) {
    updateSession(session, { problem: toProblem(error) });
  } finally {
    queue.progress = null;
  }
  return { hasChangedRecords: session.hasChangedRecords, problem: session.state.problem };
}

/**
 * Receives, then sends. Does nothing while sync is off or the plan has lapsed. A failure is stored
 * as the status's `problem`, since most passes run with no screen to show it.
 */
export function runSync(context: ServiceContext, onProgress?: () => void): Promise<SyncResult> {
  return runExclusively(context, () => runSyncPass(context, onProgress));
}
