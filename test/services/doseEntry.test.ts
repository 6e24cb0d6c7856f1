import { logDose } from '@/services/dose.service';
import { getDoseEntry, getNearbyDose } from '@/services/doseEntry.service';
import { pauseSchedule } from '@/services/schedule.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';

const MONDAY = { date: '2027-01-04', slot: 'morning' } as const;

let context: TestContext;
let compoundId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-04T08:00:00' });
  compoundId = seedCompound(context).id;
  seedVersion(context, compoundId, { type: 'weekdays', weekdays: [1], doseMicros: 2_500_000 });
});

function getNearbyDoseAt(localTime: string) {
  context.clock.setNow(localTime);
  return getNearbyDose(context, { compoundId, takenAt: context.clock.getNow().toISOString() });
}

it.each([
  ['2027-01-06T09:00:00', '2027-01-04'],
  ['2027-01-10T09:00:00', '2027-01-11'],
])('pairs an entry at %s with the open dose of %s', (localTime, date) => {
  expect(getNearbyDoseAt(localTime)).toMatchObject({ date, log: null });
});

it('reports the logged dose of the same date', () => {
  const { log } = logDose(context, { compoundId, expectedDose: MONDAY });
  expect(getNearbyDoseAt('2027-01-04T19:00:00')?.log).toEqual(log);
});

it('finds nothing on the days after a logged dose', () => {
  logDose(context, { compoundId, expectedDose: MONDAY });
  expect(getNearbyDoseAt('2027-01-06T09:00:00')).toBeNull();
});

it('opens the log of an expected dose that is already logged', () => {
  const { log } = logDose(context, { compoundId, expectedDose: MONDAY });
  expect(getDoseEntry(context, { type: 'expected', compoundId, ...MONDAY }).log).toEqual(log);
});

it('does not offer the amount of a step that a pause suspended', () => {
  seedVersion(context, compoundId, { effectiveDate: '2027-02-01', doseMicros: 5_000_000 });
  pauseSchedule(context, compoundId);
  context.clock.setNow('2027-02-10T09:00:00');
  expect(getDoseEntry(context, { type: 'manual' }).options[0]?.amountMicros).toBe(2_500_000);
});

it('offers an archived compound when it is the one requested', () => {
  const { id } = seedCompound(context, { name: 'Testosterone', isArchived: true });
  const { options } = getDoseEntry(context, { type: 'manual', compoundId: id });
  expect(options.map(({ compound }) => compound.id)).toContain(id);
});

it('offers each active compound by hand, at its scheduled amount', () => {
  seedCompound(context, { name: 'Testosterone', isArchived: true });
  expect(getDoseEntry(context, { type: 'manual' }).options).toMatchObject([
    { compound: { id: compoundId }, amountMicros: 2_500_000 },
  ]);
});
