import { z } from 'zod/v3';

import { createDecimalField } from '../amount/numberFields';
import type { DecimalSeparator } from '../amount/parseDecimal';
import { MAX_NOTE_LENGTH } from '../limits';
import { localDateSchema } from '../schedule/scheduleRules';
import type { LocalDate } from '../time/localDate';
import { isWallClockTime, type WallClockTime } from '../time/wallClock';
import {
  GLUCOSE_UNITS,
  WEIGHT_UNITS,
  type BiometricContent,
  type BiometricType,
  type BiometricUnit,
} from './biometric';

export type BiometricInput = BiometricContent & { date: LocalDate; time: WallClockTime };

/** Holds the fields of every type, so that switching the type keeps what was typed. */
export interface BiometricFormValues {
  type: BiometricType;
  value: string;
  unit: BiometricUnit;
  systolic: string;
  diastolic: string;
  text: string;
  date: LocalDate;
  time: WallClockTime;
}

export function createBiometricFormSchema(decimalSeparator: DecimalSeparator) {
  const textField = z.string().trim().max(MAX_NOTE_LENGTH, 'Use at most 2,000 characters.');
  const valueField = createDecimalField(decimalSeparator);
  const pressureField = z
    .string()
    .trim()
    .regex(/^0*[1-9]\d{0,3}$/, 'Enter a whole number above 0.')
    .transform(Number);
  const timing = z.object({
    date: localDateSchema,
    time: z.string().refine(isWallClockTime, 'Choose a valid time.'),
  });
  const measurement = timing.extend({ text: textField.transform((text) => text || null) });

  const schema: z.ZodType<BiometricInput, z.ZodTypeDef, unknown> = z.discriminatedUnion('type', [
    measurement.extend({
      type: z.literal('weight'),
      value: valueField,
      unit: z.enum(WEIGHT_UNITS),
    }),
    measurement.extend({
      type: z.literal('glucose'),
      value: valueField,
      unit: z.enum(GLUCOSE_UNITS),
    }),
    measurement.extend({
      type: z.literal('bp'),
      systolic: pressureField,
      diastolic: pressureField,
    }),
    timing.extend({
      type: z.literal('note'),
      text: textField.min(1, 'Write a note or pick one of the choices.'),
    }),
  ]);
  return z.custom<BiometricFormValues>().pipe(schema);
}
