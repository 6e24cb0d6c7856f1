import type { Biometric } from '../../biometrics/biometric';
import type { Compound, DoseUnit } from '../../compound/compound';
import type { DoseLog } from '../../dose/doseLog';
import type { LabMarker, LabReport } from '../../labs/labReport';
import type { ScheduleVersion } from '../../schedule/scheduleVersion';
import type { LocalDate } from '../../time/localDate';
import type { Ambiguity } from '../ambiguity';
import type { ImportRecord, RejectedRow } from '../importRecord';

/**
 * `conflict` is a duplicate whose content differs. `probable` is a dose within an hour of an equal
 * stored one, or on its day if the row has no time; it is imported only when the user includes it.
 */
export type EntryStatus = 'new' | 'duplicate' | 'conflict' | 'probable';

/** A record of the file, compared with the stored data and with the lines above it. */
export interface PlannedEntry<Row = unknown> {
  record: ImportRecord;
  /** What importing the record would store. */
  row: Row;
  status: EntryStatus;
  /** The earlier line that this entry repeats, when it repeats no stored record. */
  repeatedLineNumber: number | null;
}

export interface LabRow extends LabMarker {
  report: LabReport;
}

/** A row that only names a compound has no version. */
export interface ProtocolRow {
  id: string;
  compoundId: string;
  version: ScheduleVersion | null;
}

/** The user's replacements for unknown names, by name key. */
export interface ImportMappings {
  compoundIds: ReadonlyMap<string, string>;
  siteNames: ReadonlyMap<string, string>;
}

/** A name in the file that matches nothing stored. */
export interface UnknownCompound {
  nameKey: string;
  name: string;
  unit: DoseUnit;
}

export interface UnknownSite {
  nameKey: string;
  name: string;
  /** A stored site whose name has the same meaning. */
  suggestedName: string | null;
}

export interface ImportPlan {
  protocol: PlannedEntry<ProtocolRow>[];
  doses: PlannedEntry<DoseLog>[];
  biometrics: PlannedEntry<Biometric>[];
  labs: PlannedEntry<LabRow>[];
  /** The new entries whose value or date looks like a mistake. */
  unusualEntries: PlannedEntry[];
  newCompounds: Compound[];
  unknownCompounds: UnknownCompound[];
  unknownSites: UnknownSite[];
  rejectedRows: RejectedRow[];
  ambiguities: Ambiguity[];
}

/** Both ends are inclusive. */
export interface TextRange {
  start: string;
  end: string;
}

/** Selects stored records whose date or instant lies in the range, or whose id lies in `idRange`. */
export interface StoredRecordFilter extends TextRange {
  idRange?: TextRange;
}

export interface StoredData {
  compounds: readonly Compound[];
  siteNames: readonly string[];
  listVersions(compoundId: string): ScheduleVersion[];
  listDoseLogs(filter: StoredRecordFilter): DoseLog[];
  listBiometrics(filter: StoredRecordFilter): Biometric[];
  listLabMarkers(filter: StoredRecordFilter): (LabMarker & { report: { date: LocalDate } })[];
}

/** Every entry, in file order. */
export function listEntries({ protocol, doses, biometrics, labs }: ImportPlan): PlannedEntry[] {
  return [...protocol, ...doses, ...biometrics, ...labs].sort(
    (left, right) => left.record.lineNumber - right.record.lineNumber,
  );
}
