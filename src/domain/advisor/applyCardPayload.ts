import { findNextDose, getLastDate } from '../schedule/expandSchedule';
import { scheduleDefinitionSchema } from '../schedule/scheduleRules';
import type { ScheduleDefinition, ScheduleVersion } from '../schedule/scheduleVersion';
import { SLOTS } from '../schedule/slot';
import { addDays, type LocalDate } from '../time/localDate';
import type { CardPayload } from './suggestionCard';

type PatternChange = Extract<CardPayload, { action: 'changeSchedule' }>;

export interface ReferenceDates {
  today: LocalDate;
  lastTakenDate: LocalDate | null;
}

/** An interval counted from today would make a dose due however recent the last one was. */
function getStartDate({ pattern, startDate }: PatternChange, dates: ReferenceDates): LocalDate {
  return startDate ?? (pattern.type === 'everyN' ? dates.lastTakenDate : null) ?? dates.today;
}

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

function mergePayload(base: ScheduleDefinition, payload: CardPayload, dates: ReferenceDates) {
  switch (payload.action) {
    case 'changeDose':
      return { ...base, doseMicros: payload.doseMicros ?? base.doseMicros };
    case 'changeSlots': {
      const slotTimes = { ...base.slotTimes, ...payload.slotTimes };
      return { ...base, slots: payload.slots, slotsByWeekday: undefined, slotTimes };
    }
    case 'changeSchedule': {
      const { pattern } = payload;
      const { doseMicros, slotTimes } = base;
      const startDate = getStartDate(payload, dates);
      const lastDate = getLastDate(base);
      const keepsLastDate = pattern.type !== 'singleRun' && (lastDate ?? '') >= startDate;
      const endDate = keepsLastDate ? lastDate : null;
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
  dates: ReferenceDates,
): ScheduleDefinition | null {
  return scheduleDefinitionSchema.safeParse(mergePayload(base, payload, dates)).data ?? null;
}

/** The date of the next dose once `definition` replaces `base`, or null when none is left. */
export function findNextDoseDate(
  base: ScheduleVersion,
  definition: ScheduleDefinition,
  { today, lastTakenDate }: ReferenceDates,
): LocalDate | null {
  const isTodayDone = lastTakenDate === today && definition.slots.length === 1;
  const { id, compoundId, effectiveDate, validFrom, validTo } = base;
  const version = {
    ...definition,
    id,
    compoundId,
    effectiveDate,
    validFrom,
    validTo,
    isPaused: false,
  };
  return findNextDose([version], isTodayDone ? addDays(today, 1) : today)?.date ?? null;
}
