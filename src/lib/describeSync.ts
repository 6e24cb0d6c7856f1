import type { SyncProblem, SyncProgress, SyncStatus } from '@/domain/sync/syncStatus';
import { MINUTE_MS } from '@/domain/time/durations';

import { formatCount, formatDuration } from './formatText';

export const MERGE_EXPLANATION =
  'Merging keeps both histories under one compound, and the newest schedule applies. Keeping both adds “(2)” to one name.';

/** "just now", "25 min ago" */
export function formatAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}

export function describeLastSync({ lastSyncAgeMs }: Pick<SyncStatus, 'lastSyncAgeMs'>): string {
  return lastSyncAgeMs === null ? 'Not synced yet' : `Synced ${formatAge(lastSyncAgeMs)}`;
}

export function describeSyncProgress({ phase, completedFileCount, totalFileCount }: SyncProgress) {
  if (phase === 'sending') return `Sending file ${completedFileCount + 1}`;
  if (totalFileCount === null) return 'Looking for changes';
  return `Reading file ${completedFileCount + 1} of ${totalFileCount}`;
}

/** `message` ends with the remedy. */
export function describeSyncProblem(problem: SyncProblem): { title: string; message: string } {
  switch (problem.code) {
    case 'directoryUnavailable':
      return {
        title: 'The folder cannot be opened',
        message:
          'It may have been moved or deleted, or your cloud app may be signed out. Everything on this phone is safe. Choose the folder again to continue.',
      };
    case 'writeFailed':
      return {
        title: 'Changes could not be saved to the folder',
        message:
          'They are safe on this phone and will be sent later. Check that your cloud has free space and that you may edit the folder.',
      };
    case 'diskFull':
      return {
        title: 'This phone is out of storage',
        message: 'Free up some space, then tap Sync now.',
      };
    case 'unreadableFiles':
      return {
        title: `${formatCount(problem.fileCount, 'file')} could not be read yet`,
        message:
          'Your cloud may still be downloading, and Vialnote will try again. If this lasts, tap “Upload everything again” on your other device.',
      };
    case 'newerFiles':
      return {
        title: 'Another device has a newer Vialnote',
        message: 'Update the app on this phone to receive its changes.',
      };
    case 'unexpected':
      return {
        title: 'Sync did not finish',
        message: 'Everything on this phone is safe. Tap Sync now to try again.',
      };
  }
}
