import { z } from 'zod/v3';

import { doseMicrosSchema } from '../compound/compoundRules';
import { MAX_NAME_LENGTH } from '../limits';
import { localDateSchema } from '../schedule/scheduleRules';
import { createOptionalTextSchema } from '../textFields';

const MAX_VIALS_PER_ENTRY = 50;

const COUNT_MESSAGE = `Enter a number of vials from 1 to ${MAX_VIALS_PER_ENTRY}.`;

export const vialCountSchema = z
  .number()
  .int(COUNT_MESSAGE)
  .min(1, COUNT_MESSAGE)
  .max(MAX_VIALS_PER_ENTRY, COUNT_MESSAGE);

export const balanceMicrosSchema = z.number().int().nonnegative('Enter 0 or more.');

/** The fields of a vial that the user edits. */
export const vialFieldsSchema = z.object({
  totalMicros: doseMicrosSchema,
  lowThresholdMicros: balanceMicrosSchema.default(0),
  lotNumber: createOptionalTextSchema(MAX_NAME_LENGTH),
  openedDate: localDateSchema.nullable().default(null),
  expiryDate: localDateSchema.nullable().default(null),
});

export type VialFields = z.input<typeof vialFieldsSchema>;
