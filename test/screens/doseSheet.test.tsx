import { act, fireEvent, screen } from '@testing-library/react-native';

import { doseLogs } from '@/db/schema/doseLogs';
import type { Compound } from '@/domain/compound/compound';
import { toLocalDate } from '@/domain/time/localDate';
import { logDose } from '@/services/dose.service';
import { findNextOpenDose } from '@/services/scheduledDose.service';

import type { TestContext } from '../support/createTestContext';
import { flushUpdates, pickValue, press, renderApp, typeText } from '../support/renderApp';
import { seedCompound, seedVersion, type VersionOverrides } from '../support/scheduleBuilders';
import { getBalance, seedVial } from '../support/stockBuilders';

const MONDAY = { date: '2027-01-04', slot: 'morning' } as const;
const COMPOUND_ID = 'compound-1';

interface SetupOptions {
  now?: string;
  compound?: Partial<Compound>;
  version?: VersionOverrides;
  seed?: (context: TestContext) => unknown;
}

async function renderToday({ now = '2027-01-04T08:10:00', ...options }: SetupOptions = {}) {
  const { context } = await renderApp({
    now,
    isPaid: true,
    seed: (seedContext) => {
      seedCompound(seedContext, { id: COMPOUND_ID, ...options.compound });
      seedVersion(seedContext, COMPOUND_ID, options.version);
      options.seed?.(seedContext);
    },
  });
  return { context, listLogs: () => context.db.select().from(doseLogs).all() };
}

const openRow = () => press(/^Semaglutide, /);
const logMonday = (context: TestContext) =>
  logDose(context, { compoundId: COMPOUND_ID, expectedDose: MONDAY });

describe('an expected dose', () => {
  it('is named beside its Undo', async () => {
    await renderToday();
    await press('Log Semaglutide');
    expect(await screen.findByText('Logged Semaglutide, 1 mg')).toBeOnTheScreen();
  });

  it('saves the amount, time, site and note', async () => {
    const { listLogs } = await renderToday();
    await openRow();
    await typeText('Amount', '0,25');
    await press(/^Time/);
    await pickValue('07:45');
    await press(/^Left thigh/, 'radio');
    await typeText('Note', 'No sting');
    await press('Log dose');
    expect(listLogs()).toMatchObject([
      {
        slot: 'morning',
        amountMicros: 250_000,
        takenAt: new Date('2027-01-04T07:45:00').toISOString(),
        site: 'Left thigh',
        note: 'No sting',
      },
    ]);
  });

  it('records no site unless one is tapped', async () => {
    const { listLogs } = await renderToday();
    await openRow();
    await press('Log dose');
    expect(listLogs()).toMatchObject([{ site: null }]);
  });

  it('skips it, whatever the amount field holds', async () => {
    const { listLogs } = await renderToday();
    await openRow();
    await typeText('Amount', '');
    await press('Skipped', 'radio');
    await press('Skip dose');
    expect(listLogs()).toMatchObject([{ status: 'skipped', slot: 'morning' }]);
  });

  it.each([
    ['0', 'Enter a number above 0.'],
    ['-1', 'Enter a number above 0.'],
    ['1,000', 'That can be read two ways. Type 1000 or 1.'],
  ])('refuses the amount %s', async (amount, expectedMessage) => {
    const { listLogs } = await renderToday();
    await openRow();
    await typeText('Amount', amount);
    await press('Log dose');
    expect(screen.getByText(expectedMessage)).toBeTruthy();
    expect(listLogs()).toEqual([]);
  });

  it('refuses a time that is still to come', async () => {
    const { listLogs } = await renderToday();
    await openRow();
    await press(/^Time/);
    await pickValue('21:00');
    await press('Log dose');
    expect(screen.getByText(/still to come/)).toBeTruthy();
    expect(listLogs()).toEqual([]);
  });

  it('warns above 100 times the default, and logs only once confirmed', async () => {
    const { listLogs } = await renderToday();
    await openRow();
    await typeText('Amount', '250');
    await press('Log dose');
    await press('Change amount');
    expect(listLogs()).toEqual([]);
    await press('Log dose');
    await press('Log 250 mg');
    expect(listLogs()).toMatchObject([{ amountMicros: 250_000_000 }]);
  });

  it('asks first when the slot was logged while the sheet was open', async () => {
    const { context, listLogs } = await renderToday();
    await openRow();
    logMonday(context);
    await press('Log dose');
    await press('Log extra dose');
    expect(listLogs().map(({ isExtra }) => isExtra)).toEqual([false, true]);
  });

  it('adds no skip when the slot was logged while the sheet was open', async () => {
    const { context, listLogs } = await renderToday();
    await openRow();
    logMonday(context);
    await press('Skipped', 'radio');
    await press('Skip dose');
    expect(screen.getByText('This dose was already taken')).toBeTruthy();
    expect(listLogs()).toHaveLength(1);
  });

  it('logs once on a double tap', async () => {
    const { listLogs } = await renderToday();
    await openRow();
    const button = screen.getByRole('button', { name: 'Log dose' });
    act(() => [button, button].forEach((element) => fireEvent.press(element)));
    await flushUpdates();
    expect(listLogs()).toHaveLength(1);
    expect(screen.queryByText('This dose is already logged')).toBeNull();
  });

  it('keeps the form and says why when the write fails', async () => {
    const { context } = await renderToday();
    await openRow();
    await typeText('Note', 'Keep me');
    context.db.executeSql(
      "CREATE TRIGGER fail BEFORE INSERT ON dose_logs BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
    );
    await press('Log dose');
    expect(screen.getByText(/out of storage/)).toBeTruthy();
    expect(screen.getByDisplayValue('Keep me')).toBeTruthy();
  });

  it('shows no body map for an oral compound', async () => {
    await renderToday({ compound: { route: 'Oral' } });
    await openRow();
    expect(screen.getByLabelText('Amount')).toBeTruthy();
    expect(screen.queryByRole('radio', { name: /^Left thigh/ })).toBeNull();
  });
});

describe('logging by hand', () => {
  it.each([
    ['Yes, that dose', { slot: 'morning', isExtra: false }],
    ['No, an extra dose', { slot: null, isExtra: true }],
  ])('near an open dose follows the answer %s', async (answer, expectedLog) => {
    const { listLogs } = await renderToday();
    await press('Log a dose');
    await press('Log dose');
    await press(answer);
    expect(listLogs()).toMatchObject([expectedLog]);
  });

  it('logs nothing when a second log of the slot is cancelled', async () => {
    const { listLogs } = await renderToday({ seed: logMonday });
    await press('Log a dose');
    await press('Log dose');
    expect(screen.getByText('This dose is already logged')).toBeTruthy();
    await press('Cancel');
    expect(listLogs()).toHaveLength(1);
  });

  it('logs another compound in its own amount and unit', async () => {
    const otherCompound = { name: 'Vitamin B12', unit: 'mcg', defaultDoseMicros: 5e8 } as const;
    const { listLogs } = await renderToday({ seed: (c) => seedCompound(c, otherCompound) });
    await press('Log a dose');
    await typeText('Amount', '3');
    await press('Vitamin B12', 'radio');
    await press('Log dose');
    expect(listLogs()).toMatchObject([{ amountMicros: 5e8, unit: 'mcg' }]);
  });

  it('draws a back-dated dose from the vial that the user picks', async () => {
    let vialId = '';
    const { context } = await renderToday({
      seed: (c) => (vialId = seedVial(c, COMPOUND_ID, 10, { openedDate: '2027-01-04' })),
    });
    await press('Log a dose');
    await press(/^Date/);
    await pickValue('2026-10-04');
    expect(screen.getByText(/before your vial was opened/)).toBeTruthy();
    await press(/^Vial/);
    await press(/In use/, 'radio');
    await press('Log dose');
    expect(getBalance(context, vialId).remaining).toBe(9);
  });
});

describe('a late dose on an interval', () => {
  it.each([
    ['Keep schedule', '2027-01-14'],
    ['Count from this dose', '2027-01-16'],
  ])('after %s the next dose is on %s', async (answer, expectedDate) => {
    const { context } = await renderToday({
      now: '2027-01-11T09:00:00',
      version: { type: 'everyN', everyN: 5 },
    });
    await press(/^Semaglutide, .*Overdue/);
    await press('Log dose');
    await press(answer);
    const fromDate = toLocalDate(context.clock.getNow());
    expect(findNextOpenDose(context, { compoundId: COMPOUND_ID, fromDate })?.date).toBe(
      expectedDate,
    );
  });
});

describe('a logged dose', () => {
  it('keeps its exact time when only the amount is edited', async () => {
    const { listLogs } = await renderToday({ now: '2027-01-04T08:10:42', seed: logMonday });
    const [{ takenAt } = { takenAt: '' }] = listLogs();
    await openRow();
    await typeText('Amount', '.5');
    await press('Save changes');
    expect(listLogs()).toMatchObject([{ amountMicros: 500_000, takenAt }]);
  });

  it.each([
    ['Yesterday · Morning dose', '2027-01-04'],
    ['Today · Morning dose', '2027-01-05'],
  ])('moved to an unlogged day follows the answer %s', async (answer, expectedDate) => {
    const { listLogs } = await renderToday({ now: '2027-01-05T08:10:00' });
    await press('Log Semaglutide');
    await openRow();
    await press(/^Date/);
    await pickValue('2027-01-04');
    await press('Save changes');
    await press(answer);
    expect(listLogs()).toMatchObject([{ localDate: '2027-01-04', scheduledDate: expectedDate }]);
  });

  it('is deleted, and comes back with Undo', async () => {
    const { listLogs } = await renderToday({ seed: logMonday });
    await openRow();
    await press('Delete log');
    expect(listLogs()).toEqual([]);
    await press('Undo');
    expect(listLogs()).toHaveLength(1);
  });

  it('takes the offered site with one more tap', async () => {
    const { listLogs } = await renderToday();
    await press('Log Semaglutide');
    await press(/^Record Abdomen, upper left/);
    expect(listLogs()).toMatchObject([{ site: 'Abdomen, upper left' }]);
  });

  it('is open again after Undo, with its stock returned', async () => {
    let vialId = '';
    const { context } = await renderToday({ seed: (c) => (vialId = seedVial(c, COMPOUND_ID, 2)) });
    await press('Log Semaglutide');
    await press('Undo');
    expect(await screen.findByRole('button', { name: 'Log Semaglutide' })).toBeTruthy();
    expect(getBalance(context, vialId)).toEqual({ state: 'unopened', remaining: 2 });
  });

  it('tells the user when stock was short', async () => {
    await renderToday({ seed: (context) => seedVial(context, COMPOUND_ID, 0.75) });
    await press('Log Semaglutide');
    expect(await screen.findByText(/Your stock was 0.25 mg short/)).toBeTruthy();
  });
});
