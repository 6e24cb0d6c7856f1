import type { RecordKind } from '../import/importRecord';
import type { ExportRow } from './exportTables';

// The names are made up so that no row reads as a dose or a reference range to follow, and every
// schedule has ended so that importing the pack sets no reminder.
const COMPOUND_A = { compound: 'Example A', unit: 'mg' };
const COMPOUND_B = { compound: 'Example B', unit: 'mcg' };
const SCHEDULE_A = {
  ...COMPOUND_A,
  default_dose: 1.5,
  route: 'Subcutaneous',
  type: 'weekdays',
  weekdays: 'Mon Thu',
  slots: 'night',
  night_time: '21:00',
  start_date: '2026-01-05',
  end_date: '2026-03-01',
};
const LAB_REPORT = { date: '2026-01-19', lab_name: 'Example Lab' };

// prettier-ignore
export const SAMPLE_PACK: { [Kind in RecordKind]: ExportRow<Kind>[] } = {
  protocol: [
    { ...SCHEDULE_A, effective_date: '2026-01-05', dose: 1 },
    { ...SCHEDULE_A, effective_date: '2026-02-02', dose: 1.5 },
    {
      ...COMPOUND_B, default_dose: 100, notes: 'Five days on, two off', effective_date: '2026-01-05',
      type: 'onOff', dose: 100, slots: 'morning night', on_days: 5, off_days: 2,
      start_date: '2026-01-05', end_date: '2026-02-01',
    },
  ],
  dose: [
    { ...COMPOUND_A, taken_at_iso: '2026-01-05 21:00', amount: 1, status: 'taken', site: 'Left thigh' },
    { ...COMPOUND_A, taken_at_iso: '2026-01-08 21:00', amount: 1, status: 'skipped', note: 'Away' },
    {
      ...COMPOUND_B, taken_at_iso: '2026-01-13T00:20:00+01:00', amount: 100, status: 'taken',
      note: 'Late, after midnight', scheduled_date: '2026-01-12', slot: 'night',
    },
  ],
  biometric: [
    { type: 'weight', recorded_at_iso: '2026-01-05 07:30', value: 82.4, unit: 'kg' },
    { type: 'glucose', recorded_at_iso: '2026-01-05 07:35', value: 94, unit: 'mg/dL', note: 'Fasting' },
    { type: 'bp', recorded_at_iso: '2026-01-05 07:40', unit: 'mmHg', systolic: 121, diastolic: 78 },
    { type: 'note', recorded_at_iso: '2026-01-06 19:00', note: 'Slept well' },
  ],
  lab: [
    { ...LAB_REPORT, marker: 'Example marker A', value: 42.5, unit: 'ng/mL', reference_range: '30-100' },
    { ...LAB_REPORT, marker: 'Example marker B', value: '<5', unit: 'mg/L', reference_range: '<10' },
    { ...LAB_REPORT, marker: 'Example marker C', value: 'negative' },
  ],
};
