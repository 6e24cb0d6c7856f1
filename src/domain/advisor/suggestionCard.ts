import { z } from 'zod/v3';

import { DOSE_UNITS } from '../compound/compound';
import { SLOTS } from '../schedule/slot';
import type { Weekday } from '../time/localDate';

export const CARD_STATES = ['pending', 'applied', 'dismissed'] as const;
type CardState = (typeof CARD_STATES)[number];

const weekdaySchema = z.custom<Weekday>((value) => [0, 1, 2, 3, 4, 5, 6].includes(value as number));

// Shapes only. The schedule editor's rules check the ranges, on the resulting schedule.
const patternSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('daily') }),
  z.object({ type: z.literal('weekdays'), weekdays: z.array(weekdaySchema) }),
  z.object({ type: z.literal('everyN'), everyN: z.number() }),
  z.object({ type: z.literal('onOff'), onDays: z.number(), offDays: z.number() }),
  z.object({ type: z.literal('window'), endDate: z.string() }),
  z.object({ type: z.literal('singleRun'), runDays: z.number() }),
]);

export const changeSlotsSchema = z.object({
  action: z.literal('changeSlots'),
  slots: z.array(z.enum(SLOTS)),
  slotTimes: z.record(z.enum(SLOTS), z.string()).optional(),
});

export const changeScheduleSchema = z.object({
  action: z.literal('changeSchedule'),
  pattern: patternSchema,
  /** Without one, the start depends on the day of Apply, which then records it here. */
  startDate: z.string().nullish(),
});

export const pauseSchema = z.object({ action: z.literal('pause') });

/** The change that a card proposes. A null `doseMicros` leaves the amount to the user. */
export const cardPayloadSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('changeDose'),
    doseMicros: z.number().int().positive().nullable(),
    /** The compound's unit can change without a new schedule version. */
    unit: z.enum(DOSE_UNITS),
  }),
  changeSlotsSchema,
  changeScheduleSchema,
  pauseSchema,
]);
export type CardPayload = z.infer<typeof cardPayloadSchema>;

export interface SuggestionCard {
  id: string;
  messageId: string;
  /** Position among the cards of its message. */
  sortIndex: number;
  compoundId: string;
  /** The schedule version that was in force when the card was proposed. */
  baseVersionId: string;
  payload: CardPayload;
  state: CardState;
}
