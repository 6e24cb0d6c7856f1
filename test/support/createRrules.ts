import { RRule, type Options } from 'rrule';

import type { ScheduleDefinition } from '@/domain/schedule/scheduleVersion';
import { DAY_MS } from '@/domain/time/durations';

/**
 * The schedule's dates as rrule expresses them: UTC midnights, with no cache and no `tzid`. An
 * on/off cycle needs one rule for each day that is on.
 */
export function createRrules(definition: ScheduleDefinition): RRule[] {
  const dtstart = new Date(definition.startDate);
  const until = definition.endDate === null ? null : new Date(definition.endDate);
  const createRule = (options: Partial<Options>) =>
    new RRule({ freq: RRule.DAILY, dtstart, until, ...options }, true);

  switch (definition.type) {
    case 'daily':
    case 'window':
      return [createRule({})];
    case 'weekdays': {
      // rrule numbers the weekdays from Monday.
      const byweekday = definition.weekdays.map((weekday) => (weekday + 6) % 7);
      return [createRule({ freq: RRule.WEEKLY, byweekday })];
    }
    case 'everyN':
      return [createRule({ interval: definition.everyN })];
    case 'onOff':
      return Array.from({ length: definition.onDays }, (_, dayIndex) =>
        createRule({
          dtstart: new Date(dtstart.getTime() + dayIndex * DAY_MS),
          interval: definition.onDays + definition.offDays,
        }),
      );
    case 'singleRun':
      return [createRule({ count: definition.runDays })];
  }
}
