import fc from 'fast-check';

import { expandSchedule } from '@/domain/schedule/expandSchedule';
import { WEEKDAYS } from '@/domain/schedule/scheduleRules';
import type { SchedulePattern } from '@/domain/schedule/scheduleVersion';
import { addDays } from '@/domain/time/localDate';

import { createRrules } from '../../support/createRrules';
import { buildVersion } from '../../support/scheduleBuilders';

const createDayCount = (max: number) => fc.integer({ min: 1, max });

// The start dates cover a leap day and the daylight-saving changes of two years.
const versionArbitrary = fc.integer({ min: 0, max: 730 }).chain((dayOffset) => {
  const startDate = addDays('2026-06-01', dayOffset);
  const endDate = fc.integer({ min: 0, max: 400 }).map((dayCount) => addDays(startDate, dayCount));
  const pattern = fc.oneof<fc.Arbitrary<SchedulePattern>[]>(
    fc.constant({ type: 'daily' }),
    fc
      .subarray([...WEEKDAYS], { minLength: 1 })
      .map((weekdays) => ({ type: 'weekdays', weekdays })),
    createDayCount(365).map((everyN) => ({ type: 'everyN', everyN })),
    fc
      .tuple(createDayCount(14), createDayCount(60))
      .map(([onDays, offDays]) => ({ type: 'onOff', onDays, offDays })),
    endDate.map((date) => ({ type: 'window', endDate: date })),
    createDayCount(400).map((runDays) => ({ type: 'singleRun', runDays })),
  );
  return fc
    .tuple(pattern, fc.option(endDate, { freq: 2 }))
    .map(([fields, optionalEndDate]) =>
      buildVersion({ startDate, endDate: optionalEndDate, ...fields }),
    );
});

it('expands the same dates as rrule', () => {
  fc.assert(
    fc.property(
      versionArbitrary,
      fc.integer({ min: -30, max: 300 }),
      fc.integer({ min: 0, max: 400 }),
      (version, dayOffset, dayCount) => {
        const startDate = addDays(version.startDate, dayOffset);
        const endDate = addDays(startDate, dayCount);
        const expectedDates = createRrules(version)
          .flatMap((rule) => rule.between(new Date(startDate), new Date(endDate), true))
          .map((instant) => instant.toISOString().slice(0, 10))
          .sort();
        const doses = expandSchedule([version], { startDate, endDate });
        expect(doses.map(({ date }) => date)).toEqual(expectedDates);
      },
    ),
    { seed: 20270104, numRuns: 300 },
  );
});
