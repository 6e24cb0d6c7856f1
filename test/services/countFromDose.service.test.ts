import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import { expandSchedule } from '@/domain/schedule/expandSchedule';
import { countFromDose, getCountFromDoseOffer } from '@/services/countFromDose.service';

import { createTestContext } from '../support/createTestContext';
import { seedCompound, seedVersion, type VersionOverrides } from '../support/scheduleBuilders';

/** The 9 January dose is taken on `takenDate`, which is also today unless `today` is given. */
async function setUpDose(
  takenDate: string,
  {
    today = takenDate,
    overrides = { type: 'everyN', everyN: 5 },
  }: { today?: string; overrides?: VersionOverrides } = {},
) {
  const context = await createTestContext({ now: `${today}T09:00:00` });
  const compoundId = seedCompound(context).id;
  seedVersion(context, compoundId, overrides);
  const listDates = () =>
    expandSchedule(selectCompoundVersions(context.db, compoundId), {
      startDate: '2027-01-01',
      endDate: '2027-01-21',
    }).map(({ date }) => date.slice(5));
  return { context, listDates, dose: { compoundId, scheduledDate: '2027-01-09', takenDate } };
}

it('offers 14 or 16 January after the 9 January dose is taken on the 11th', async () => {
  const { context, dose } = await setUpDose('2027-01-11');
  expect(getCountFromDoseOffer(context, dose)).toEqual({
    keepDate: '2027-01-14',
    countDate: '2027-01-16',
  });
});

it('counts from a late dose and leaves earlier days unchanged', async () => {
  const { context, dose, listDates } = await setUpDose('2027-01-11');
  countFromDose(context, dose);
  expect(listDates()).toEqual(['01-04', '01-09', '01-16', '01-21']);
});

it('counts from an early dose', async () => {
  const { context, dose, listDates } = await setUpDose('2027-01-07');
  countFromDose(context, dose);
  expect(listDates()).toEqual(['01-04', '01-12', '01-17']);
});

it.each<[string, Parameters<typeof setUpDose>]>([
  ['a dose taken on its day', ['2027-01-09']],
  ['a back-dated dose that later doses have followed', ['2027-01-11', { today: '2027-01-15' }]],
  ['a weekday schedule', ['2027-01-11', { overrides: { type: 'weekdays', weekdays: [6] } }]],
])('offers nothing for %s', async (_description, parameters) => {
  const { context, dose } = await setUpDose(...parameters);
  expect(getCountFromDoseOffer(context, dose)).toBeNull();
});
