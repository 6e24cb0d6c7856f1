import type { Biometric, MeasurementType } from '../biometrics/biometric';
import type { ChartPoint } from '../charts/chartPoint';
import type { DatedDose } from '../charts/listDoseChanges';
import type { Compound } from '../compound/compound';
import type { Adherence } from '../dose/computeAdherence';
import type { DoseLog } from '../dose/doseLog';
import type { MarkerTrend } from '../labs/buildMarkerTrends';
import type { LabResult } from '../labs/labReport';
import type { ScheduleVersion } from '../schedule/scheduleVersion';
import type { DateRange } from '../time/localDate';

export const REPORT_SECTIONS = ['protocol', 'adherence', 'charts', 'labs', 'notes'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export interface ReportRequest {
  range: DateRange;
  sections: readonly ReportSection[];
  /** Printed under the title, and never stored. */
  personName: string;
}

export interface CompoundReport {
  compound: Compound;
  /** The version in force when the period starts, then each later one within it. */
  versions: ScheduleVersion[];
  /** The logs of the period, oldest first. */
  logs: DoseLog[];
  adherence: Adherence;
  /** Taken doses that fill no scheduled dose. */
  unscheduledCount: number;
}

export interface MeasurementReport {
  type: MeasurementType;
  unit: string;
  points: ChartPoint[];
  entryCount: number;
}

export interface MarkerReport {
  displayName: string;
  /** Newest first. */
  results: LabResult[];
  trends: MarkerTrend[];
}

export interface LabDraw extends Pick<LabResult, 'date' | 'labName'> {
  /** Each compound's last dose. Empty for a report without a draw time. */
  precedingDoses: (Pick<DoseLog, 'amountMicros' | 'unit'> & {
    compoundName: string;
    elapsedMs: number;
  })[];
}

export interface ReportData {
  compounds: CompoundReport[];
  measurements: MeasurementReport[];
  doseChanges: { compound: Compound | null; changes: DatedDose[] };
  markers: MarkerReport[];
  /** One for each lab report, newest first. */
  labDraws: LabDraw[];
  /** The entries that have text. */
  annotatedBiometrics: Biometric[];
}

interface DoseRun extends DateRange {
  amountMicros: number;
  doseCount: number;
}

/** Groups consecutive taken doses of one amount. `logs` must be in time order. */
export function listDoseRuns(logs: readonly DoseLog[]): DoseRun[] {
  const runs: DoseRun[] = [];
  for (const { status, amountMicros, localDate } of logs) {
    if (status !== 'taken') continue;
    const run = runs.at(-1);
    if (run?.amountMicros === amountMicros) {
      run.endDate = localDate;
      run.doseCount += 1;
    } else {
      runs.push({ amountMicros, startDate: localDate, endDate: localDate, doseCount: 1 });
    }
  }
  return runs;
}
