import type { LocalDate } from '../time/localDate';
import type { IsoInstant } from '../time/wallClock';

export const MEASUREMENT_TYPES = ['weight', 'glucose', 'bp'] as const;
export type MeasurementType = (typeof MEASUREMENT_TYPES)[number];

export const BIOMETRIC_TYPES = [...MEASUREMENT_TYPES, 'note'] as const;
export type BiometricType = (typeof BIOMETRIC_TYPES)[number];

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const GLUCOSE_UNITS = ['mg/dL', 'mmol/L'] as const;
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];

export const BIOMETRIC_UNITS = [...WEIGHT_UNITS, ...GLUCOSE_UNITS] as const;
export type BiometricUnit = (typeof BIOMETRIC_UNITS)[number];

/** `value` is in the unit that the user entered. Blood pressure is in mmHg. */
export type Measurement =
  | { type: 'weight'; value: number; unit: WeightUnit }
  | { type: 'glucose'; value: number; unit: GlucoseUnit }
  | { type: 'bp'; systolic: number; diastolic: number };

/** On a measurement, `text` is an optional comment. */
export type BiometricContent =
  (Measurement & { text: string | null }) | { type: 'note'; text: string };

export type Biometric = BiometricContent & {
  id: string;
  recordedAt: IsoInstant;
  /** The date of `recordedAt` where it was recorded, so that travel moves nothing in History. */
  localDate: LocalDate;
  /** Minutes east of UTC where it was recorded. */
  utcOffsetMinutes: number;
};
