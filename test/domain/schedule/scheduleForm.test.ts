import {
  createScheduleFormSchema,
  toScheduleFormValues,
  type ScheduleFormValues,
} from '@/domain/schedule/scheduleForm';

import { buildDefinition, type DefinitionOverrides } from '../../support/scheduleBuilders';

function parseForm(changes: Partial<ScheduleFormValues>, overrides?: DefinitionOverrides) {
  const values = toScheduleFormValues(buildDefinition(overrides), {
    dose: '1',
    effectiveDate: null,
  });
  return createScheduleFormSchema('.').safeParse({ ...values, ...changes });
}

it.each<DefinitionOverrides>([
  { endDate: '2027-03-01', slotTimes: { morning: '07:15' } },
  {
    type: 'weekdays',
    weekdays: [1, 4],
    slots: ['morning', 'night'],
    slotsByWeekday: { 1: ['morning'], 4: ['night'] },
  },
  { type: 'everyN', everyN: 84 },
  { type: 'onOff', onDays: 21, offDays: 7 },
  { type: 'window', endDate: '2027-03-01' },
  { type: 'singleRun', runDays: 20 },
])('returns %j unchanged when no field is edited', (overrides) => {
  expect(parseForm({}, overrides).data?.definition).toEqual(buildDefinition(overrides));
});

it.each<[Partial<ScheduleFormValues>, string, RegExp]>([
  [{ type: 'everyN', everyN: '999999' }, 'everyN', /from 1 to 365/],
  [{ type: 'everyN', everyN: '0' }, 'everyN', /from 1 to 365/],
  [{ type: 'everyN', everyN: '' }, 'everyN', /from 1 to 365/],
  [{ type: 'everyN', everyN: '3.5' }, 'everyN', /choose Weekly/],
  [{ type: 'everyN', everyN: '3,5' }, 'everyN', /choose Weekly/],
  [{ type: 'onOff', offDays: '366' }, 'offDays', /from 1 to 365/],
  [{ type: 'singleRun', runDays: '3651' }, 'runDays', /from 1 to 3650/],
  [{ type: 'window' }, 'endDate', /Choose a date/],
  [{ endDate: '2027-01-03' }, 'endDate', /on or after the start/],
  [{ type: 'weekdays', weekdays: [] }, 'weekdays', /at least one day/],
  [
    { type: 'weekdays', weekdays: [1, 4], slotsByWeekday: { 4: [] } },
    'slotsByWeekday',
    /at least one time/,
  ],
  [{ slots: [] }, 'slots', /at least one time/],
  [{ dose: '0' }, 'dose', /above 0/],
  [{ dose: '1,000' }, 'dose', /two ways/],
])('rejects %j with an error on %s', (changes, field, expectedMessage) => {
  expect(parseForm(changes).error?.issues).toMatchObject([
    { path: [field], message: expect.stringMatching(expectedMessage) },
  ]);
});

it('ignores an invalid field of another type', () => {
  expect(parseForm({ everyN: '3.5' }).success).toBe(true);
});

it('drops the exact time of a slot that is off', () => {
  expect(parseForm({ slotTimes: { night: '21:30' } }).data?.definition.slotTimes).toEqual({});
});
