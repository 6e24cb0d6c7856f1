import type { RecordTableName } from '@/domain/backup/recordFormat';

/** Each name is singular, and takes a plain "s" in the plural. */
export const RECORD_LABELS: Record<RecordTableName, string> = {
  compounds: 'compound',
  compound_merges: 'merge choice',
  lock_periods: 'locked period',
  schedule_versions: 'schedule',
  dose_logs: 'dose',
  sites: 'injection site',
  vials: 'vial',
  vial_events: 'stock change',
  biometrics: 'biometric',
  lab_reports: 'lab report',
  lab_markers: 'lab result',
  lab_marker_aliases: 'marker name',
  conversations: 'conversation',
  messages: 'message',
  suggestion_cards: 'suggestion',
  memory_items: 'memory item',
};
