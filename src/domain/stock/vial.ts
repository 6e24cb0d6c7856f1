import type { VialDeduction } from '../dose/doseLog';
import type { LocalDate } from '../time/localDate';
import type { IsoInstant } from '../time/wallClock';

/** `standby` is a vial that was opened and has stock, while another one is active. */
export const VIAL_STATES = ['unopened', 'active', 'standby', 'empty', 'discarded'] as const;
export type VialState = (typeof VIAL_STATES)[number];

export const IN_STOCK_STATES = ['active', 'standby', 'unopened'] as const satisfies VialState[];

export const VIAL_EVENT_TYPES = ['activated', 'corrected', 'discarded'] as const;
type VialEventType = (typeof VIAL_EVENT_TYPES)[number];

/** What the user entered. Amounts are in the compound's unit. */
export interface VialRecord {
  id: string;
  compoundId: string;
  totalMicros: number;
  lowThresholdMicros: number;
  lotNumber: string | null;
  /** Overrides the date of the first use. */
  openedDate: LocalDate | null;
  /** The last date on which the vial is unexpired. */
  expiryDate: LocalDate | null;
  createdAt: IsoInstant;
}

/** Events are append-only, so that two devices never conflict over one. */
export interface VialEvent {
  id: string;
  vialId: string;
  type: VialEventType;
  occurredAt: IsoInstant;
  localDate: LocalDate;
  /** The balance from `occurredAt` on: 0 for `discarded`, null for `activated`. */
  balanceMicros: number | null;
}

export interface LoggedDeduction extends VialDeduction {
  doseLogId: string;
  localDate: LocalDate;
}

/** Derived from a vial's record, events and deductions, without reading the clock. */
export interface VialBalance {
  state: VialState;
  remainingMicros: number;
  /** The record's `openedDate`, otherwise the date of the first deduction or activation. */
  firstUsedDate: LocalDate | null;
  /** The last deduction or activation. */
  lastUsedAt: IsoInstant | null;
  /** The last deduction or event of any type. */
  lastMovedAt: IsoInstant | null;
  lastMovedDate: LocalDate | null;
}

export type Vial = VialRecord & VialBalance;

export function isInStock({ state }: Pick<Vial, 'state'>): boolean {
  return state !== 'empty' && state !== 'discarded';
}

export function isExpired({ expiryDate }: Pick<Vial, 'expiryDate'>, date: LocalDate): boolean {
  return expiryDate !== null && expiryDate < date;
}
