import { scheduleDefinitionSchema } from '../schedule/scheduleRules';
import type { ScheduleDefinition } from '../schedule/scheduleVersion';
import { SLOTS } from '../schedule/slot';
import type { CardPayload } from './suggestionCard';

type PatternChange = Extract<CardPayload, { action: 'changeSchedule' }>;

/** With slots by weekday, `slots` can span several days; giving all to one day would add doses. */
function carrySlots(base: ScheduleDefinition, { pattern }: PatternChange) {
  if (base.type !== 'weekdays' || !base.slotsByWeekday) return { slots: base.slots };
  const { slotsByWeekday } = base;
  const [firstDaySlots] = base.weekdays.map((weekday) => slotsByWeekday[weekday] ?? base.slots);
  if (pattern.type !== 'weekdays') return { slots: firstDaySlots };
  const entries = pattern.weekdays.map(
    (weekday) => [weekday, slotsByWeekday[weekday] ?? firstDaySlots] as const,
  );
  return {
    slots: SLOTS.filter((slot) => entries.some(([, slots]) => slots?.includes(slot))),
    slotsByWeekday: Object.fromEntries(entries),
  };
}

function mergePayload(base: ScheduleDefinition, payload: CardPayload) {
  switch (payload.action) {
    case 'changeDose':
      return { ...base, doseMicros: payload.doseMicros ?? base.doseMicros };
    case 'changeSlots': {
      const slotTimes = { ...base.slotTimes, ...payload.slotTimes };
      return { ...base, slots: payload.slots, slotsByWeekday: undefined, slotTimes };
    }
    case 'changeSchedule': {
      const { pattern, startDate } = payload;
      const { doseMicros, slotTimes } = base;
      const keepsEndDate = pattern.type !== 'singleRun' && (base.endDate ?? '') >= startDate;
      const endDate = keepsEndDate ? base.endDate : null;
      return {
        doseMicros,
        slotTimes,
        startDate,
        endDate,
        ...carrySlots(base, payload),
        ...pattern,
      };
    }
    case 'pause':
      return base;
  }
}

/** The schedule after the change, or null when the schedule editor's rules reject it. */
export function applyCardPayload(
  base: ScheduleDefinition,
  payload: CardPayload,
): ScheduleDefinition | null {
  return scheduleDefinitionSchema.safeParse(mergePayload(base, payload)).data ?? null;
}
