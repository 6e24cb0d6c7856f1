import { preferencesSchema } from '../preferences/preferences';
import type { StoredRecord } from '../sync/recordChange';
import type { MergeOffer } from '../sync/syncStatus';
import type { IsoInstant } from '../time/wallClock';
import type { RecordTableName } from './recordFormat';

export const BACKUP_FORMAT = 'vialnote-backup';

/** Omits the preferences that belong to one device. */
export const backupPreferencesSchema = preferencesSchema.omit({
  disclaimerAcknowledgedAt: true,
  hasCompletedOnboarding: true,
  areRemindersEnabled: true,
  isAppLockEnabled: true,
});

export type RecordsByTable = Record<RecordTableName, StoredRecord[]>;

/** A record of the backup that the user has since deleted on this phone. */
export interface DeletedRecord {
  /** Identifies the record and its dependents in `RestoreChoices.revivedKeys`. */
  key: string;
  tableName: RecordTableName;
  record: StoredRecord;
  compoundName: string | null;
  /** The records that return with it, such as the results of a lab report. */
  dependentCount: number;
}

export interface RestorePreview {
  createdAt: IsoInstant;
  newCounts: Record<RecordTableName, number>;
  newFileCount: number;
  existingCount: number;
  deletedRecords: DeletedRecord[];
  mergeOffers: MergeOffer[];
  /** Originals of the new reports that neither the backup nor this phone holds. */
  omittedFileCount: number;
  /** True when this phone has no record yet, so the backup's settings replace nothing of value. */
  isPhoneEmpty: boolean;
}

export interface RestoreChoices {
  revivedKeys: readonly string[];
  /** The `incomingCompoundId` of each offer to merge. The other offers are kept apart. */
  mergedCompoundIds: readonly string[];
  includesPreferences: boolean;
}
