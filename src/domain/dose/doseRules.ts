import { z } from 'zod/v3';

import type { Compound } from '../compound/compound';
import { doseMicrosSchema } from '../compound/compoundRules';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { createOptionalTextSchema } from '../textFields';
import { MINUTE_MS } from '../time/durations';
import { DOSE_LOG_STATUSES } from './doseLog';

export const UNUSUAL_DOSE_FACTOR = 100;

/** The fields of a log that the user edits. */
export const doseFieldsSchema = z.object({
  status: z.enum(DOSE_LOG_STATUSES),
  amountMicros: doseMicrosSchema,
  takenAt: z.string().datetime(),
  site: createOptionalTextSchema(MAX_NAME_LENGTH),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export type DoseFields = z.output<typeof doseFieldsSchema>;

export const FUTURE_TIME_MESSAGE = 'That time is still to come. Choose now or earlier.';

export function isFutureTime(instant: Date, now: Date): boolean {
  return instant.getTime() - now.getTime() >= MINUTE_MS;
}

/** Such an amount is most likely a wrong unit or a misplaced decimal mark. */
export function isUnusualAmount(amountMicros: number, { defaultDoseMicros }: Compound): boolean {
  return amountMicros > UNUSUAL_DOSE_FACTOR * defaultDoseMicros;
}
