import { getCycleLength } from '../schedule/cycleProgress';
import type { ScheduleDefinition } from '../schedule/scheduleVersion';

function getDosesPerDay(definition: ScheduleDefinition): number {
  const slotCount = definition.slots.length;
  switch (definition.type) {
    case 'daily':
    case 'window':
    case 'singleRun':
      return slotCount;
    case 'weekdays': {
      const { weekdays, slotsByWeekday, slots } = definition;
      return weekdays.flatMap((weekday) => slotsByWeekday?.[weekday] ?? slots).length / 7;
    }
    case 'everyN':
      return slotCount / definition.everyN;
    case 'onOff':
      return (slotCount * definition.onDays) / getCycleLength(definition);
  }
}

/** Positive when `left` has doses more often than `right`, and 0 when equally often. */
export function compareDoseFrequency(left: ScheduleDefinition, right: ScheduleDefinition): number {
  return getDosesPerDay(left) - getDosesPerDay(right);
}
