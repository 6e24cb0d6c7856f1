import type { CycleProgress } from '@/domain/schedule/cycleProgress';
import { getSlotTime } from '@/domain/schedule/doseTime';
import type { ScheduleDefinition, ScheduleType } from '@/domain/schedule/scheduleVersion';
import type { Slot, SlotTimes } from '@/domain/schedule/slot';
import type { LocalDate, Weekday } from '@/domain/time/localDate';

import type { Formatter } from './createFormatter';
import { formatShortDate } from './formatDate';
import { SLOT_LABELS, formatCount, formatList, joinDetails } from './formatText';

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  0: 'Sunday',
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
};

export const SCHEDULE_TYPE_LABELS: Record<ScheduleType, string> = {
  daily: 'Daily',
  weekdays: 'Weekly',
  everyN: 'Every N days',
  onOff: 'On / off',
  window: 'Date window',
  singleRun: 'Single run',
};

function sortFromMonday(weekdays: readonly Weekday[]): Weekday[] {
  return [...weekdays].sort((left, right) => ((left + 6) % 7) - ((right + 6) % 7));
}

function abbreviateWeekday(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday].slice(0, 3);
}

function describeWeekdays(weekdays: readonly Weekday[]): string {
  if (weekdays.length === 7) return 'Every day';
  const sortedWeekdays = sortFromMonday(weekdays);
  return formatList(
    weekdays.length <= 2
      ? sortedWeekdays.map((weekday) => `${WEEKDAY_NAMES[weekday]}s`)
      : sortedWeekdays.map(abbreviateWeekday),
  );
}

function describeInterval(everyN: number): string {
  if (everyN === 1) return 'Every day';
  if (everyN === 7) return 'Every week';
  return everyN % 7 === 0 ? `Every ${everyN / 7} weeks` : `Every ${everyN} days`;
}

/** "Mondays and Thursdays", "Every 3 days", "5 days on, 2 days off, until 28 Feb" */
export function describePattern(definition: ScheduleDefinition, today: LocalDate): string {
  const formatDate = (date: LocalDate) => formatShortDate(date, today);
  const ending = definition.endDate === null ? '' : `, until ${formatDate(definition.endDate)}`;
  switch (definition.type) {
    case 'daily':
      return `Every day${ending}`;
    case 'weekdays':
      return `${describeWeekdays(definition.weekdays)}${ending}`;
    case 'everyN':
      return `${describeInterval(definition.everyN)}${ending}`;
    case 'onOff':
      return `${formatCount(definition.onDays, 'day')} on, ${formatCount(definition.offDays, 'day')} off${ending}`;
    case 'window':
      return `Every day from ${formatDate(definition.startDate)} to ${formatDate(definition.endDate)}`;
    case 'singleRun':
      return `${formatCount(definition.runDays, 'day')} from ${formatDate(definition.startDate)}${ending}`;
  }
}

export interface ScheduleTextOptions {
  today: LocalDate;
  formatter: Pick<Formatter, 'formatTime'>;
  /** The slot times from the preferences. */
  defaultSlotTimes: SlotTimes;
}

/** "Morning 8:00 AM and Night 9:30 PM", or by day: "Mon 8:00 AM, Thu 8:00 PM" */
export function describeTimes(
  definition: ScheduleDefinition,
  { formatter, defaultSlotTimes }: Omit<ScheduleTextOptions, 'today'>,
): string {
  const formatSlotTime = (slot: Slot) =>
    formatter.formatTime(getSlotTime(definition, slot, defaultSlotTimes));

  if (definition.type === 'weekdays' && definition.slotsByWeekday) {
    const { weekdays, slotsByWeekday, slots } = definition;
    return sortFromMonday(weekdays)
      .map((weekday) => {
        const times = (slotsByWeekday[weekday] ?? slots).map(formatSlotTime);
        return `${abbreviateWeekday(weekday)} ${formatList(times)}`;
      })
      .join(', ');
  }
  return formatList(definition.slots.map((slot) => `${SLOT_LABELS[slot]} ${formatSlotTime(slot)}`));
}

/** "Mondays · Night 8:00 PM" */
export function describeSchedule(
  definition: ScheduleDefinition,
  options: ScheduleTextOptions,
): string {
  return joinDetails(
    describePattern(definition, options.today),
    describeTimes(definition, options),
  );
}

/** "Day 3 of 5 on", "Day 12 of 20" */
export function describeCycleProgress({ phase, day, dayCount }: CycleProgress): string {
  return phase === 'run' ? `Day ${day} of ${dayCount}` : `Day ${day} of ${dayCount} ${phase}`;
}
