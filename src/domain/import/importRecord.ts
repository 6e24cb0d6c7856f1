import type { Biometric, BiometricContent } from '../biometrics/biometric';
import type { CompoundColor, DoseUnit } from '../compound/compound';
import type { DoseLog } from '../dose/doseLog';
import type { LabReport, ParsedLabRow } from '../labs/labReport';
import type { ScheduleDefinition } from '../schedule/scheduleVersion';
import type { LocalDate } from '../time/localDate';

export const RECORD_KINDS = ['protocol', 'dose', 'biometric', 'lab'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface ProtocolRecord {
  kind: 'protocol';
  lineNumber: number;
  compound: string;
  unit: DoseUnit;
  defaultDoseMicros: number;
  route: string | null;
  color: CompoundColor | null;
  notes: string | null;
  isArchived: boolean;
  /** Null for a row that only names a compound. */
  schedule: { effectiveDate: LocalDate; isPaused: boolean; definition: ScheduleDefinition } | null;
}

export interface DoseRecord extends Omit<
  DoseLog,
  'id' | 'compoundId' | 'scheduleVersionId' | 'isImported' | 'deductions'
> {
  kind: 'dose';
  lineNumber: number;
  compound: string;
  /** False when the row gives only a date, and `takenAt` is its noon. */
  hasTime: boolean;
}

export interface BiometricRecord extends Pick<
  Biometric,
  'recordedAt' | 'localDate' | 'utcOffsetMinutes'
> {
  kind: 'biometric';
  lineNumber: number;
  content: BiometricContent;
}

export interface LabRecord {
  kind: 'lab';
  lineNumber: number;
  report: Omit<LabReport, 'id' | 'source' | 'filePaths'>;
  result: ParsedLabRow;
}

/** What a row says, before it is compared with the stored data. One row can give several. */
export type ImportRecord = ProtocolRecord | DoseRecord | BiometricRecord | LabRecord;

export interface RejectedRow {
  lineNumber: number;
  /** Text for the screen. */
  reason: string;
}
