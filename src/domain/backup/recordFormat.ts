/**
 * The version of backups and sync files. Increase it with any change to a record table, so that
 * an older app refuses the file and cannot drop the data that it does not know.
 */
export const RECORD_FORMAT_VERSION = 1;

export const RECORD_TABLE_NAMES = [
  'compounds',
  'compound_merges',
  'lock_periods',
  'schedule_versions',
  'dose_logs',
  'sites',
  'vials',
  'vial_events',
  'biometrics',
  'lab_reports',
  'lab_markers',
  'lab_marker_aliases',
  'conversations',
  'messages',
  'suggestion_cards',
  'memory_items',
] as const;
export type RecordTableName = (typeof RECORD_TABLE_NAMES)[number];
