import type { DoseUnit } from '../compound/compound';
import type { Slot } from '../schedule/slot';
import type { LocalDate } from '../time/localDate';
import type { IsoInstant } from '../time/wallClock';

export const DOSE_LOG_STATUSES = ['taken', 'skipped'] as const;
export type DoseLogStatus = (typeof DOSE_LOG_STATUSES)[number];

export interface VialDeduction {
  vialId: string;
  amountMicros: number;
  /** Orders the deduction among the vial's events: `takenAt`, or later to follow the last event. */
  drawnAt: IsoInstant;
}

export interface DoseLog {
  id: string;
  compoundId: string;
  scheduleVersionId: string | null;
  /** With `slot`, identifies the expected dose that this log fills. */
  scheduledDate: LocalDate | null;
  slot: Slot | null;
  /** An extra dose never fills an expected dose. */
  isExtra: boolean;
  takenAt: IsoInstant;
  /** The date of `takenAt` where the dose was taken, so that travel moves nothing in History. */
  localDate: LocalDate;
  /** Minutes east of UTC where the dose was taken. */
  utcOffsetMinutes: number;
  amountMicros: number;
  unit: DoseUnit;
  status: DoseLogStatus;
  /** The injection site's display name. */
  site: string | null;
  note: string | null;
  /** An imported log draws no stock. */
  isImported: boolean;
  deductions: VialDeduction[];
}
