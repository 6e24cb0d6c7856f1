import { screen } from '@testing-library/react-native';

import { insertRecord } from '@/db/records';
import { doseLogs } from '@/db/schema/doseLogs';
import { createBiometric } from '@/services/biometrics.service';
import { logDose } from '@/services/dose.service';

import type { TestContext } from '../support/createTestContext';
import { press, renderApp, reopenApp, typeText } from '../support/renderApp';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';

const compoundId = 'compound-1';

function logMonday(context: TestContext, date: string) {
  const takenAt = new Date(`${date}T08:00:00`).toISOString();
  return logDose(context, { compoundId, expectedDose: { date, slot: 'morning' }, takenAt }).log;
}

/** Mondays from 4 January, opened on Sunday the 17th. */
async function openHistory(seedMore?: (context: TestContext) => unknown) {
  const app = await renderApp({
    isPaid: true,
    now: '2027-01-17T10:00:00',
    seed(context) {
      seedCompound(context, { id: compoundId });
      seedVersion(context, compoundId, { type: 'weekdays', weekdays: [1] });
      seedMore?.(context);
    },
  });
  await press('History', 'tab');
  return app;
}

const findDay = (name: string) => screen.findByRole('radio', { name });

it('leads to a first compound while there is none', async () => {
  await renderApp();
  await press('History', 'tab');
  await press('Add a compound');
  expect(await screen.findByLabelText('Default dose')).toBeOnTheScreen();
});

it('shows biometrics while there is no compound', async () => {
  await renderApp({
    seed: (context) =>
      createBiometric(context, { type: 'note', text: 'Nausea', date: '2027-01-04', time: '06:00' }),
  });
  await press('History', 'tab');
  expect(await screen.findByText(/Nausea/)).toBeOnTheScreen();
});

it('logs a missed dose on its own day and raises adherence', async () => {
  await openHistory((context) => logMonday(context, '2027-01-04'));
  expect(await screen.findByText('50% taken in the last 30 days')).toBeOnTheScreen();
  await press('Monday 11 January, 1 missed', 'radio');
  await press(/Missed/);
  await press('Log dose');
  expect(await findDay('Monday 11 January, 1 taken')).toBeOnTheScreen();
  expect(screen.getByText('100% taken in the last 30 days')).toBeOnTheScreen();
});

it('back-dates a dose to the selected day', async () => {
  await openHistory();
  await press('Previous month');
  await press('Thursday 10 December 2026, no doses', 'radio');
  await press(/Log a dose on this day/);
  await press('Log dose');
  expect(await findDay('Thursday 10 December 2026, 1 taken')).toBeOnTheScreen();
});

it('shows an edited amount in the list', async () => {
  await openHistory((context) => logMonday(context, '2027-01-04'));
  await press('List', 'radio');
  await press(/Semaglutide/);
  await typeText('Amount', '0,75');
  await press('Save changes');
  expect(await screen.findByText(/^0.75 mg · /)).toBeOnTheScreen();
});

it('deletes a log, and restores it on Undo', async () => {
  await openHistory((context) => logMonday(context, '2027-01-04'));
  await press('Monday 4 January, 1 taken', 'radio');
  await press(/Semaglutide/);
  await press('Delete log');
  expect(await findDay('Monday 4 January, 1 missed')).toBeOnTheScreen();
  await press('Undo');
  expect(await findDay('Monday 4 January, 1 taken')).toBeOnTheScreen();
});

it('filters by an archived compound', async () => {
  await openHistory((context) => {
    const log = logMonday(context, '2027-01-04');
    const archived = seedCompound(context, { name: 'Testosterone', isArchived: true });
    insertRecord(context, doseLogs, { ...log, id: 'archived-log', compoundId: archived.id });
  });
  expect(await findDay('Monday 4 January, 2 taken')).toBeOnTheScreen();
  await press('Testosterone, archived', 'radio');
  expect(await findDay('Monday 4 January, 1 taken')).toBeOnTheScreen();
  expect(await findDay('Monday 18 January, no doses')).toBeOnTheScreen();
});

it('points out two logs of one dose until one is marked as extra', async () => {
  await openHistory((context) => {
    const log = logMonday(context, '2027-01-04');
    insertRecord(context, doseLogs, { ...log, id: 'second', note: 'Other phone' });
  });
  await press('Monday 4 January, 2 taken', 'radio');
  expect(await screen.findAllByText(/^Logged twice/)).toHaveLength(2);
  await press(/Other phone/);
  await press('Extra dose', 'switch');
  await press('Save changes');
  expect(await screen.findByText(/ · Extra dose/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Logged twice/)).toBeNull();
});

it('shows the biometrics of the selected day', async () => {
  await openHistory((context) =>
    createBiometric(context, { type: 'note', text: 'Nausea', date: '2027-01-05', time: '09:00' }),
  );
  expect(screen.queryByText(/Nausea/)).toBeNull();
  await press('Tuesday 5 January, no doses', 'radio');
  expect(await screen.findByText(/Nausea/)).toBeOnTheScreen();
});

it('moves to the new day on returning to the app', async () => {
  const { context } = await openHistory();
  await reopenApp(context, '2027-02-01T07:00:00');
  expect(await findDay('Monday 1 February, 1 planned')).toBeChecked();
});
