import { listStepsAfterEdit } from '@/domain/schedule/carryEdit';
import { anchorChangedCycle, getTypeChanges } from '@/domain/schedule/editorDefaults';
import { previewSchedule } from '@/domain/schedule/previewSchedule';
import { toScheduleFormValues } from '@/domain/schedule/scheduleForm';
import { listPeriods } from '@/domain/schedule/timeline';

import {
  buildDefinition,
  buildVersion,
  type DefinitionOverrides,
  type VersionOverrides,
} from '../../support/scheduleBuilders';

const WEEKLY = { type: 'everyN', everyN: 7 } as const;

const buildEdit = (overrides: DefinitionOverrides, effectiveDate = '2027-01-20') => ({
  effectiveDate,
  definition: buildDefinition(overrides),
});

describe('listStepsAfterEdit', () => {
  function editWeeklySchedule(edit: DefinitionOverrides, ...steps: VersionOverrides[]) {
    const versions = [WEEKLY, ...steps].map((overrides) => buildVersion(overrides));
    return listStepsAfterEdit(versions, buildEdit(edit)).map(({ definition }) => definition);
  }

  it('carries a pattern into a step whose own start date is in phase', () => {
    const step = { ...WEEKLY, startDate: '2027-02-01', doseMicros: 5_000_000 };
    expect(editWeeklySchedule({ type: 'everyN', everyN: 5 }, step)).toMatchObject([
      { everyN: 5, startDate: '2027-01-04', doseMicros: 5_000_000 },
    ]);
  });

  it('keeps the pattern of a step that moves the dose day, and still carries the time', () => {
    const edit = { type: 'everyN', everyN: 5, slotTimes: { morning: '06:00' } } as const;
    expect(editWeeklySchedule(edit, { ...WEEKLY, startDate: '2027-02-02' })).toMatchObject([
      { everyN: 7, startDate: '2027-02-02', slotTimes: { morning: '06:00' } },
    ]);
  });

  it('carries a dose only as far as the first step that sets its own', () => {
    const steps = editWeeklySchedule(
      { ...WEEKLY, doseMicros: 2_000_000 },
      { ...WEEKLY, effectiveDate: '2027-02-01', slots: ['night'] },
      { ...WEEKLY, effectiveDate: '2027-03-01', doseMicros: 5_000_000 },
      { ...WEEKLY, effectiveDate: '2027-04-01', doseMicros: 1_000_000 },
    );
    expect(steps.map(({ doseMicros }) => doseMicros / 1_000_000)).toEqual([2, 5, 1]);
  });
});

describe('anchorChangedCycle', () => {
  it.each<[string, DefinitionOverrides, string]>([
    ['counts a new interval from the latest dose day', { ...WEEKLY, everyN: 5 }, '2027-01-18'],
    ['keeps the start after a dose edit', { ...WEEKLY, doseMicros: 2_000_000 }, '2027-01-04'],
    ['keeps a chosen start', { ...WEEKLY, everyN: 5, startDate: '2027-01-22' }, '2027-01-22'],
  ])('%s', (_description, overrides, expectedStartDate) => {
    const { definition } = anchorChangedCycle(buildEdit(overrides), buildDefinition(WEEKLY));
    expect(definition.startDate).toBe(expectedStartDate);
  });
});

describe('getTypeChanges', () => {
  const saved = buildDefinition(WEEKLY);
  const values = toScheduleFormValues(saved, { dose: '1', effectiveDate: null });
  const options = { saved, today: '2027-01-20' };

  it('starts a new type today', () => {
    expect(getTypeChanges(values, 'onOff', options).startDate).toBe('2027-01-20');
  });

  it('restores the saved dates on returning to the saved type', () => {
    const windowValues = { ...values, ...getTypeChanges(values, 'window', options) };
    expect(getTypeChanges(windowValues, 'everyN', options)).toEqual({
      type: 'everyN',
      startDate: '2027-01-04',
      endDate: null,
    });
  });
});

describe('previewSchedule', () => {
  it('lists next dates that lie beyond the two weeks shown', () => {
    const { days, nextDates } = previewSchedule(buildEdit({ ...WEEKLY, everyN: 84 }), [], null);
    expect(days.filter(({ doseCount }) => doseCount > 0)).toEqual([]);
    expect(nextDates[0]).toBe('2027-03-29');
  });

  it('leaves out a day whose only dose was taken early', () => {
    const lastDose = { scheduledDate: '2027-01-25', localDate: '2027-01-20', isExtra: false };
    expect(previewSchedule(buildEdit(WEEKLY), [], lastDose).nextDates[0]).toBe('2027-02-01');
  });
});

it('lists a pause and its suspended step as one period', () => {
  const versions = [
    buildVersion(),
    buildVersion({ effectiveDate: '2027-01-20', isPaused: true }),
    buildVersion({ effectiveDate: '2027-02-01', isPaused: true }),
  ];
  expect(listPeriods(versions, '2027-02-10')).toMatchObject([
    { version: { effectiveDate: '2027-01-04' }, lastDate: '2027-01-19' },
    { version: { effectiveDate: '2027-01-20' }, lastDate: null },
  ]);
});
