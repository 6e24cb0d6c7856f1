import { addDays, countDaysBetween, type LocalDate } from '../time/localDate';
import { getLastDate } from './expandSchedule';
import type { ScheduleDefinition } from './scheduleVersion';

export interface CycleProgress {
  /** `run` is a date window or a single run. */
  phase: 'on' | 'off' | 'run';
  /** 1 on the first day of the phase. */
  day: number;
  dayCount: number;
}

/** Null for a schedule without phases, and for a date outside the schedule. */
export function getCycleProgress(
  definition: ScheduleDefinition,
  date: LocalDate,
): CycleProgress | null {
  const dayIndex = countDaysBetween(definition.startDate, date);
  const lastDate = getLastDate(definition);
  if (dayIndex < 0 || (lastDate !== null && date > lastDate)) return null;

  switch (definition.type) {
    case 'daily':
    case 'weekdays':
    case 'everyN':
      return null;
    case 'onOff': {
      const { onDays, offDays } = definition;
      const cycleIndex = dayIndex % (onDays + offDays);
      return cycleIndex < onDays
        ? { phase: 'on', day: cycleIndex + 1, dayCount: onDays }
        : { phase: 'off', day: cycleIndex - onDays + 1, dayCount: offDays };
    }
    case 'window':
    case 'singleRun': {
      const dayCount = countDaysBetween(definition.startDate, lastDate ?? date) + 1;
      return { phase: 'run', day: dayIndex + 1, dayCount };
    }
  }
}

/** The number of days after which the pattern repeats, counted from its start. */
export function getCycleLength(definition: ScheduleDefinition): number {
  switch (definition.type) {
    case 'daily':
    case 'weekdays':
    case 'window':
      return 1;
    case 'everyN':
      return definition.everyN;
    case 'onOff':
      return definition.onDays + definition.offDays;
    case 'singleRun':
      return Infinity;
  }
}

/** The first day of the cycle that contains `date`. Before the schedule starts, its start. */
export function getCycleStart(definition: ScheduleDefinition, date: LocalDate): LocalDate {
  const dayIndex = countDaysBetween(definition.startDate, date);
  return dayIndex < 0
    ? definition.startDate
    : addDays(date, -(dayIndex % getCycleLength(definition)));
}
