import { z } from 'zod/v3';

import { MAX_AMOUNT, fromMicros } from '../amount/micros';
import { createAmountField } from '../amount/numberFields';
import type { DecimalSeparator } from '../amount/parseDecimal';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { createOptionalTextSchema, nameSchema } from '../textFields';
import { COMPOUND_COLORS, DOSE_UNITS, type Compound, type CompoundColor } from './compound';

export const doseMicrosSchema = z
  .number()
  .int('Use at most 6 decimal places.')
  .positive('Enter a number above 0.')
  .refine((micros) => fromMicros(micros) <= MAX_AMOUNT, 'That number is too large.');

/** The fields of a compound that the user edits. */
export const compoundFieldsSchema = z.object({
  name: nameSchema,
  unit: z.enum(DOSE_UNITS),
  defaultDoseMicros: doseMicrosSchema,
  route: createOptionalTextSchema(MAX_NAME_LENGTH),
  color: z.enum(COMPOUND_COLORS),
  notes: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export type CompoundFields = z.input<typeof compoundFieldsSchema>;

/** The same rules for the editor, where the default dose is typed text. */
export function createCompoundFormSchema(decimalSeparator: DecimalSeparator) {
  return compoundFieldsSchema.extend({ defaultDoseMicros: createAmountField(decimalSeparator) });
}

/** Two names with the same key mean the same compound. */
export function getCompoundNameKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** The first of the colours that the fewest of `compounds` use. */
export function suggestCompoundColor(compounds: readonly Pick<Compound, 'color'>[]): CompoundColor {
  const countUses = (color: CompoundColor) =>
    compounds.filter((compound) => compound.color === color).length;
  return COMPOUND_COLORS.reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best,
  );
}
