import type { DecimalSeparator } from '../amount/parseDecimal';
import type { LocalDate } from '../time/localDate';
import type { IsoInstant } from '../time/wallClock';

export const LAB_SOURCES = ['photo', 'pdf', 'manual', 'import'] as const;
export type LabSource = (typeof LAB_SOURCES)[number];

export const LAB_FLAGS = ['low', 'normal', 'high', 'unknown'] as const;
export type LabFlag = (typeof LAB_FLAGS)[number];

/** Tells apart two tests that a report prints under one name, such as blood and urine glucose. */
export const RESULT_KINDS = ['quantity', 'percentage', 'qualitative'] as const;
export type ResultKind = (typeof RESULT_KINDS)[number];

export const COMPARATORS = ['<', '<=', '>', '>='] as const;
export type Comparator = (typeof COMPARATORS)[number];

export interface LabReport {
  id: string;
  /** The collection date. */
  date: LocalDate;
  /** Null when the draw time is unknown. */
  collectedAt: IsoInstant | null;
  /** Minutes east of UTC at the draw. Null exactly when `collectedAt` is null. */
  utcOffsetMinutes: number | null;
  source: LabSource;
  labName: string | null;
  /** The separator with which the printed text of this report's rows is parsed. */
  decimalSeparator: DecimalSeparator;
  /** The original files in page order, relative to the document directory. */
  filePaths: string[];
}

/** A row as the report prints it. `unit` and `rangeText` are empty when it prints none. */
export interface PrintedLabRow {
  name: string;
  valueText: string;
  unit: string;
  rangeText: string;
  /** The range that the user chose, when `rangeText` holds several. */
  rangeIndex: number | null;
  /** Stored for reference only; it never affects `flag`. */
  printedFlag: string | null;
}

export interface ParsedLabRow extends PrintedLabRow {
  /** Null for a text result. With a `comparator`, the bound: 5 for `<5`. */
  value: number | null;
  comparator: Comparator | null;
  refLow: number | null;
  refHigh: number | null;
  flag: LabFlag;
  kind: ResultKind;
}

/** One result in one report. */
export interface LabMarker extends ParsedLabRow {
  id: string;
  reportId: string;
  rowIndex: number;
}

/** Shows a marker under `displayName`. Equal display names merge. */
export interface LabMarkerAlias {
  id: string;
  /** As returned by `getQualifiedName`. */
  printedName: string;
  displayName: string;
}

/** A result with the fields of its report that are needed to show it. */
export type LabResult = LabMarker &
  Pick<LabReport, 'date' | 'collectedAt' | 'labName' | 'decimalSeparator'>;
