import type { IsoInstant } from '../time/wallClock';

export const DOSE_UNITS = ['mg', 'mcg', 'IU', 'mL'] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export const COMPOUND_COLORS = [
  'violet',
  'blue',
  'pink',
  'orange',
  'green',
  'yellow',
  'cyan',
  'slate',
] as const;
export type CompoundColor = (typeof COMPOUND_COLORS)[number];

export interface Compound {
  id: string;
  name: string;
  unit: DoseUnit;
  defaultDoseMicros: number;
  /** Free text, such as `Subcutaneous`. */
  route: string | null;
  color: CompoundColor;
  notes: string | null;
  isArchived: boolean;
  createdAt: IsoInstant;
}
