import { screen } from '@testing-library/react-native';

import { getCompoundDetail } from '@/services/compoundOverview.service';
import { logDose } from '@/services/dose.service';

import type { TestContext } from '../support/createTestContext';
import { navigateTo, pickValue, press, renderApp, reopenApp, typeText } from '../support/renderApp';
import { seedCompound, seedVersion, type VersionOverrides } from '../support/scheduleBuilders';

const compoundId = 'compound-1';
const MONDAYS: VersionOverrides = { type: 'weekdays', weekdays: [1], doseMicros: 2_500_000 };
const STEP: VersionOverrides = { ...MONDAYS, doseMicros: 5_000_000, effectiveDate: '2027-02-01' };

interface DetailOptions {
  isPaid?: boolean;
  seedMore?: (context: TestContext) => void;
}

/** Opens the compound's page on Wednesday 6 January. */
async function openDetail(
  versions: VersionOverrides[],
  { isPaid = true, seedMore }: DetailOptions = {},
) {
  const { context } = await renderApp({
    isPaid,
    now: '2027-01-06T07:00:00',
    seed(seedContext) {
      seedCompound(seedContext, { id: compoundId });
      for (const overrides of versions) seedVersion(seedContext, compoundId, overrides);
      seedMore?.(seedContext);
    },
  });
  await navigateTo('CompoundDetail', { compoundId });
  return { context, getTimeline: () => getCompoundDetail(context, compoundId).timeline };
}

it('saves Monday morning and Thursday night as two doses a week', async () => {
  const { getTimeline } = await openDetail([MONDAYS]);
  await press('Edit schedule');
  await press('Thursday', 'checkbox');
  await press('Different times by day', 'switch');
  await press('Thursday night', 'checkbox');
  await press('Thursday morning', 'checkbox');
  expect(screen.getByText('Next two weeks · 4 doses')).toBeOnTheScreen();
  await press('Save schedule');
  expect(getTimeline().at(-1)).toMatchObject({ slotsByWeekday: { 1: ['morning'], 4: ['night'] } });
});

it('refuses every 3.5 days and points to weekdays', async () => {
  const { getTimeline } = await openDetail([]);
  await press('Add a schedule');
  await press('Every N days', 'radio');
  await typeText('Days apart', '3.5');
  await press('Save schedule');
  expect(screen.getByText(/choose Weekly and give each day its own time/)).toBeOnTheScreen();
  expect(getTimeline()).toEqual([]);
});

it('saves an exact time without restarting the cycle', async () => {
  const { getTimeline } = await openDetail([{ type: 'onOff', onDays: 5, offDays: 2 }]);
  await press('Edit schedule');
  await press(/^Morning time/);
  await pickValue('09:15');
  await press('Save schedule');
  expect(getTimeline().at(-1)).toMatchObject({
    startDate: '2027-01-04',
    slotTimes: { morning: '09:15' },
  });
});

it('saves a date window', async () => {
  await openDetail([]);
  await press('Add a schedule');
  await press('Date window', 'radio');
  await press(/^Ends/);
  await pickValue('2027-01-15');
  await press('Save schedule');
  expect(await screen.findByText('Day 1 of 10')).toBeOnTheScreen();
});

it('previews the days between the last dose and the next', async () => {
  const takenAt = new Date('2027-01-04T08:00:00').toISOString();
  await openDetail([MONDAYS], { seedMore: (context) => logDose(context, { compoundId, takenAt }) });
  await press('Edit schedule');
  expect(await screen.findByText('7 days')).toBeOnTheScreen();
  await press('Thursday', 'checkbox');
  expect(screen.getByText('3 days')).toBeOnTheScreen();
});

describe('planned steps', () => {
  it('plans a step and lists it', async () => {
    await openDetail([MONDAYS]);
    await press(/Plan a step/);
    await typeText('Dose', '5');
    await press(/^Change applies from/);
    await pickValue('2027-02-01');
    await press('Save step');
    expect(await screen.findByText('5 mg from 1 Feb')).toBeOnTheScreen();
  });

  it.each<[string, VersionOverrides, string]>([
    ['continues the pattern', { ...STEP, startDate: '2027-02-01' }, '2027-01-04'],
    ['begins a cycle', { type: 'everyN', everyN: 5, startDate: '2027-02-01' }, '2027-01-18'],
  ])('leaves no gap when a step that %s moves earlier', async (_description, step, startDate) => {
    const { getTimeline } = await openDetail([MONDAYS, step]);
    await press(/^\d mg from 1 Feb/);
    await press(/^Change applies from/);
    await pickValue('2027-01-18');
    await press('Save step');
    expect(getTimeline().slice(1)).toMatchObject([{ effectiveDate: '2027-01-18', startDate }]);
  });

  it('asks before a new step replaces the one planned for its date', async () => {
    const { getTimeline } = await openDetail([MONDAYS, STEP]);
    await press(/Plan a step/);
    await typeText('Dose', '7.5');
    await press(/^Change applies from/);
    await pickValue('2027-02-01');
    await press('Save step');
    expect(await screen.findByText('Replace 5 mg from 1 Feb?')).toBeOnTheScreen();
    await press('Replace step');
    expect(getTimeline().map(({ doseMicros }) => doseMicros / 1_000_000)).toEqual([2.5, 7.5]);
  });

  it('removes a step after asking', async () => {
    const { getTimeline } = await openDetail([MONDAYS, STEP]);
    await press('Remove 5 mg from 1 Feb');
    await press('Remove step');
    expect(getTimeline()).toHaveLength(1);
  });

  it('shows the steps for review before saving a dose edit', async () => {
    const { getTimeline } = await openDetail([MONDAYS, STEP]);
    await press('Edit schedule');
    await typeText('Dose', '3');
    await press('Save schedule');
    expect(await screen.findByText(/After this change.* 5 mg from 1 Feb/)).toBeOnTheScreen();
    await press('Save and keep them');
    expect(getTimeline().map(({ doseMicros }) => doseMicros / 1_000_000)).toEqual([2.5, 3, 5]);
  });

  it('asks about a step on resuming, and delays it by the length of the pause', async () => {
    const { context } = await openDetail([MONDAYS, STEP]);
    await press('Pause');
    await press('Pause schedule');
    await reopenApp(context, '2027-02-03T07:00:00');
    await press('Resume schedule');
    expect(await screen.findByText('Was 1 Feb')).toBeOnTheScreen();
    await press('Resume today');
    expect(await screen.findByText('5 mg from 1 Mar')).toBeOnTheScreen();
  });
});

it('shows no start date in a planned step of a weekly schedule', async () => {
  await openDetail([MONDAYS]);
  await press(/^Plan a step/);
  expect(await screen.findByRole('button', { name: /^Change applies from/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Starts/ })).toBeNull();
});

describe('moving the weekday to the day of a late dose', () => {
  async function saveWednesdays() {
    const { context } = await openDetail([MONDAYS, STEP], {
      seedMore: (seedContext) =>
        logDose(seedContext, { compoundId, expectedDose: { date: '2027-01-04', slot: 'morning' } }),
    });
    await press('Edit schedule');
    await press('Wednesday', 'checkbox');
    await press('Monday', 'checkbox');
    await press('Save schedule');
    return context;
  }

  it.each([
    ['Wed 13 Jan', '2027-01-13'],
    ['Wed 6 Jan', '2027-01-06'],
  ])('asks for the next dose, and accepts %s', async (answer, expectedDate) => {
    const context = await saveWednesdays();
    await press(answer);
    expect(getCompoundDetail(context, compoundId)).toMatchObject({
      nextDose: { date: expectedDate },
      timeline: [{}, { weekdays: [3] }, { weekdays: [3], doseMicros: 5_000_000 }],
    });
  });

  it('saves nothing when the question is cancelled', async () => {
    const context = await saveWednesdays();
    await press('Cancel');
    expect(getCompoundDetail(context, compoundId).nextDose?.date).toBe('2027-01-11');
  });
});

describe('on the free tier', () => {
  it('opens the paywall for a paid type, and keeps the form', async () => {
    await openDetail([MONDAYS], { isPaid: false });
    await press('Edit schedule');
    await typeText('Dose', '3');
    await press('On / off, needs Vialnote Pro', 'radio');
    await press('Close');
    expect(await screen.findByLabelText('Dose')).toHaveDisplayValue('3');
    expect(screen.getByRole('radio', { name: 'Weekly' })).toBeChecked();
  });

  it('selects the paid type after the purchase', async () => {
    await openDetail([MONDAYS], { isPaid: false });
    await press('Edit schedule');
    await press('On / off, needs Vialnote Pro', 'radio');
    await press('Start free trial');
    expect(await screen.findByRole('radio', { name: 'On / off', checked: true })).toBeOnTheScreen();
  });

  it('edits the dose of a paid schedule that was kept after a lapse', async () => {
    const { getTimeline } = await openDetail([{ type: 'everyN', everyN: 5 }], { isPaid: false });
    await press('Edit schedule');
    await typeText('Dose', '3');
    await press('Save schedule');
    expect(getTimeline().at(-1)).toMatchObject({ type: 'everyN', doseMicros: 3_000_000 });
  });
});
