import type { DoseUnit } from '../compound/compound';
import type { IsoInstant } from '../time/wallClock';

export type SyncProblem =
  | { code: 'directoryUnavailable' | 'writeFailed' | 'diskFull' | 'unexpected' }
  | { code: 'unreadableFiles' | 'newerFiles'; fileCount: number };

export interface SyncProgress {
  phase: 'receiving' | 'sending';
  completedFileCount: number;
  /** Null before the directory is listed, and while sending. */
  totalFileCount: number | null;
}

export interface SyncDevice {
  deviceId: string;
  name: string;
  lastWrittenAt: IsoInstant;
  isThisDevice: boolean;
}

/** A compound from a backup or another phone that has the name and unit of one on this phone. */
export interface MergeOffer {
  incomingCompoundId: string;
  existingCompoundId: string;
  name: string;
  unit: DoseUnit;
}

export interface SyncStatus {
  directoryName: string;
  /** Null until the first sync has finished. */
  lastSyncAgeMs: number | null;
  /** True when the paid plan has lapsed. */
  isPaused: boolean;
  progress: SyncProgress | null;
  problem: SyncProblem | null;
  devices: SyncDevice[];
  mergeOffers: MergeOffer[];
}
