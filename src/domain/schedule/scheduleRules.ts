import { z } from 'zod/v3';

import { doseMicrosSchema } from '../compound/compoundRules';
import { MAX_INTERVAL_DAYS, MAX_RUN_DAYS } from '../limits';
import { isLocalDate, type Weekday } from '../time/localDate';
import { isWallClockTime } from '../time/wallClock';
import type { ScheduleDefinition } from './scheduleVersion';
import { SLOTS } from './slot';

export const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];

function createDayCountSchema(maxDays: number, fractionMessage?: string) {
  const message = `Enter a number of days from 1 to ${maxDays}.`;
  return z
    .number({ message })
    .min(1, message)
    .max(maxDays, message)
    .int(fractionMessage ?? `Enter a whole number of days from 1 to ${maxDays}.`);
}

export const localDateSchema = z
  .string({ message: 'Choose a date.' })
  .refine(isLocalDate, 'Choose a valid date.');

const timeSchema = z.string().refine(isWallClockTime, 'Choose a valid time.').optional();

const slotsSchema = z
  .array(z.enum(SLOTS))
  .min(1, 'Choose at least one time of day.')
  .transform((slots) => SLOTS.filter((slot) => slots.includes(slot)));

const baseSchema = z.object({
  doseMicros: doseMicrosSchema,
  startDate: localDateSchema,
  endDate: localDateSchema.nullable(),
  slots: slotsSchema,
  slotTimes: z.object({ morning: timeSchema, noon: timeSchema, night: timeSchema }),
});

/** Drops unknown keys and orders lists, so equal definitions have equal JSON. */
export const scheduleDefinitionSchema: z.ZodType<ScheduleDefinition, z.ZodTypeDef, unknown> = z
  .discriminatedUnion('type', [
    baseSchema.extend({ type: z.literal('daily') }),
    baseSchema.extend({
      type: z.literal('weekdays'),
      weekdays: z
        .array(z.number().int().min(0).max(6))
        .min(1, 'Choose at least one day.')
        .transform((weekdays) => WEEKDAYS.filter((weekday) => weekdays.includes(weekday))),
      slotsByWeekday: z.record(z.string().regex(/^[0-6]$/), slotsSchema).optional(),
    }),
    baseSchema.extend({
      type: z.literal('everyN'),
      everyN: createDayCountSchema(
        MAX_INTERVAL_DAYS,
        'Enter whole days. For twice a week, choose Weekly and give each day its own time.',
      ),
    }),
    baseSchema.extend({
      type: z.literal('onOff'),
      onDays: createDayCountSchema(MAX_INTERVAL_DAYS),
      offDays: createDayCountSchema(MAX_INTERVAL_DAYS),
    }),
    baseSchema.extend({ type: z.literal('window'), endDate: localDateSchema }),
    baseSchema.extend({
      type: z.literal('singleRun'),
      runDays: createDayCountSchema(MAX_RUN_DAYS),
    }),
  ])
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    message: 'Choose an end date on or after the start.',
  });
