import { z } from 'zod/v3';

import { createAmountField } from '@/domain/amount/numberFields';
import type { DecimalSeparator } from '@/domain/amount/parseDecimal';
import { doseFieldsSchema, FUTURE_TIME_MESSAGE, isFutureTime } from '@/domain/dose/doseRules';
import { toLocalDate } from '@/domain/time/localDate';
import { toRecordedTime } from '@/domain/time/toRecordedTime';
import { toInstant, toWallClockTime } from '@/domain/time/wallClock';
import type { Formatter } from '@/lib/createFormatter';
import type { Clock } from '@/platform/clock';
import type { DoseEntry, DoseOption, DoseTarget } from '@/services/doseEntry.service';

/** The values of `vialChoice` besides a vial's id. */
export const AUTOMATIC_VIAL = 'automatic';
export const NO_VIAL = 'none';

export function createDoseFormSchema(decimalSeparator: DecimalSeparator, clock: Clock) {
  const commonFields = {
    date: z.string(),
    time: z.string(),
    /** False until the user picks a date or time, so that "now" and a log's instant stay exact. */
    hasChosenTime: z.boolean(),
    site: z.string().nullable(),
    note: doseFieldsSchema.shape.note,
    vialChoice: z.string(),
    isExtra: z.boolean(),
  };
  return z
    .discriminatedUnion('status', [
      z.object({
        ...commonFields,
        status: z.literal('taken'),
        amount: createAmountField(decimalSeparator),
      }),
      z.object({
        ...commonFields,
        status: z.literal('skipped'),
        amount: z.string().transform(() => undefined),
      }),
    ])
    .refine(
      ({ hasChosenTime, date, time }) =>
        !hasChosenTime || !isFutureTime(toInstant(date, time), clock.getNow()),
      { path: ['time'], message: FUTURE_TIME_MESSAGE },
    )
    .transform(({ amount, date, time, hasChosenTime, vialChoice, ...fields }) => ({
      ...fields,
      amountMicros: amount,
      takenAt: hasChosenTime ? toInstant(date, time).toISOString() : undefined,
      vialId:
        vialChoice === AUTOMATIC_VIAL ? undefined : vialChoice === NO_VIAL ? null : vialChoice,
    }));
}

type DoseFormSchema = ReturnType<typeof createDoseFormSchema>;
export type DoseFormValues = z.input<DoseFormSchema>;
export type DoseFormOutput = z.output<DoseFormSchema>;

function getInitialTime(target: DoseTarget, { dose, log }: DoseEntry, now: Date) {
  if (log) {
    const time = toRecordedTime(log.takenAt, log.utcOffsetMinutes);
    return { date: log.localDate, time, hasChosenTime: false };
  }
  if (dose?.state === 'missed') return { date: dose.date, time: dose.time, hasChosenTime: true };
  const today = toLocalDate(now);
  const date = target.type === 'manual' && target.date && target.date < today ? target.date : today;
  return { date, time: toWallClockTime(now), hasChosenTime: date !== today };
}

export function buildDoseFormValues(
  { target, entry, option }: { target: DoseTarget; entry: DoseEntry; option: DoseOption },
  formatter: Formatter,
  now: Date,
): DoseFormValues {
  const { log } = entry;
  const requestedStatus = target.type === 'expected' ? target.status : undefined;
  return {
    status: log?.status ?? requestedStatus ?? 'taken',
    amount: formatter.formatAmountInput(option.amountMicros),
    ...getInitialTime(target, entry, now),
    site: log?.site ?? null,
    note: log?.note ?? '',
    vialChoice: AUTOMATIC_VIAL,
    isExtra: log?.isExtra ?? false,
  };
}
