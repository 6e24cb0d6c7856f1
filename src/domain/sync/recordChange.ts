import type { RecordTableName } from '../backup/recordFormat';

/** A row of a record table, keyed by the schema's property names. */
export interface StoredRecord extends Record<string, unknown> {
  id: string;
  updatedAt: number;
}

export interface RecordVersion {
  updatedAt: number;
  /** The device on which this version was written. */
  deviceId: string;
}

export interface RecordChange extends RecordVersion {
  tableName: RecordTableName;
  recordId: string;
  /** Null for a deletion. */
  record: StoredRecord | null;
}

/** Last writer wins, and the greater device id breaks a tie. */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion | undefined) {
  if (!current) return true;
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.deviceId > current.deviceId;
}
