import { DEFAULT_SLOT_TIMES } from '@/domain/schedule/slot';
import { describePattern, describeSchedule } from '@/lib/describeSchedule';

import { buildDefinition, type DefinitionOverrides } from '../support/scheduleBuilders';

const OPTIONS = {
  today: '2027-01-04',
  formatter: { formatTime: (time: string) => time },
  defaultSlotTimes: DEFAULT_SLOT_TIMES,
};

it.each<[DefinitionOverrides, string]>([
  [{ endDate: '2028-02-01' }, 'Every day, until 1 Feb 2028'],
  [{ type: 'weekdays', weekdays: [0, 4] }, 'Thursdays and Sundays'],
  [{ type: 'weekdays', weekdays: [1, 3, 5] }, 'Mon, Wed and Fri'],
  [{ type: 'everyN', everyN: 3 }, 'Every 3 days'],
  [{ type: 'everyN', everyN: 84 }, 'Every 12 weeks'],
  [{ type: 'onOff', onDays: 5, offDays: 1 }, '5 days on, 1 day off'],
  [{ type: 'window', endDate: '2027-02-01' }, 'Every day from 4 Jan to 1 Feb'],
  [{ type: 'singleRun', runDays: 20 }, '20 days from 4 Jan'],
])('describes %j as "%s"', (overrides, expectedText) => {
  expect(describePattern(buildDefinition(overrides), OPTIONS.today)).toBe(expectedText);
});

it('prefers an exact time to the default of its slot', () => {
  const definition = buildDefinition({
    slots: ['morning', 'night'],
    slotTimes: { night: '21:30' },
  });
  expect(describeSchedule(definition, OPTIONS)).toBe('Every day · Morning 08:00 and Night 21:30');
});

it('lists the times by day when the days differ', () => {
  const definition = buildDefinition({
    type: 'weekdays',
    weekdays: [1, 4],
    slotsByWeekday: { 4: ['night'] },
  });
  expect(describeSchedule(definition, OPTIONS)).toBe(
    'Mondays and Thursdays · Mon 08:00, Thu 20:00',
  );
});
