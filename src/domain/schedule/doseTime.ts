import { toInstant, type WallClockTime } from '../time/wallClock';
import type { ExpectedDose, ScheduleDefinition } from './scheduleVersion';
import type { Slot, SlotTimes } from './slot';

type TimedSchedule = Pick<ScheduleDefinition, 'slotTimes'>;

/** The schedule's exact time for `slot`, or else the time from the preferences. */
export function getSlotTime(
  schedule: TimedSchedule,
  slot: Slot,
  defaultSlotTimes: SlotTimes,
): WallClockTime {
  return schedule.slotTimes[slot] ?? defaultSlotTimes[slot];
}

/** When a dose is due, in the device's current time zone. */
export function getDoseInstant(
  schedule: TimedSchedule,
  { date, slot }: Pick<ExpectedDose, 'date' | 'slot'>,
  defaultSlotTimes: SlotTimes,
): Date {
  return toInstant(date, getSlotTime(schedule, slot, defaultSlotTimes));
}
