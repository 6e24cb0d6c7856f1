import { screen } from '@testing-library/react-native';

import { listCompounds } from '@/services/compound.service';
import { chooseUnlockedCompound } from '@/services/compoundLock.service';
import { logDose } from '@/services/dose.service';

import type { TestContext } from '../support/createTestContext';
import { navigateTo, press, renderApp, typeText } from '../support/renderApp';
import { seedCompound, seedVersion, type VersionOverrides } from '../support/scheduleBuilders';

const COMPOUND_ID = 'compound-1';

async function openDetail(overrides?: VersionOverrides, seedMore?: (context: TestContext) => void) {
  const app = await renderApp({
    now: '2027-01-06T07:00:00',
    seed(context) {
      seedCompound(context, { id: COMPOUND_ID });
      seedVersion(context, COMPOUND_ID, overrides);
      seedMore?.(context);
    },
  });
  await navigateTo('Compounds');
  await press(/Semaglutide/);
  return app;
}

describe('adding a compound', () => {
  it('lists a compound that was saved without a schedule as taken as needed', async () => {
    await renderApp();
    await navigateTo('Compounds');
    await press('Add compound');
    await typeText('Name', 'Vitamin B12');
    await typeText('Default dose', ',5');
    await press('mL', 'radio');
    await press('Save and set schedule');
    await press(/as needed/);
    expect(await screen.findByText('0.5 mL · As needed')).toBeOnTheScreen();
  });

  it('shows an error beside each invalid field and saves nothing', async () => {
    const { context } = await renderApp();
    await navigateTo('CompoundEditor');
    await typeText('Default dose', '1,000');
    await press('Save and set schedule');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText(/Type 1000 or 1\./)).toBeOnTheScreen();
    expect(listCompounds(context)).toEqual([]);
  });

  it('points to the archived compound that has the same name', async () => {
    await renderApp({ seed: (context) => seedCompound(context, { isArchived: true }) });
    await navigateTo('CompoundEditor');
    await typeText('Name', 'semaglutide');
    await typeText('Default dose', '1');
    await press('Save and set schedule');
    expect(await screen.findByText(/An archived compound has this name/)).toBeOnTheScreen();
  });

  it('asks before discarding what was typed', async () => {
    await renderApp();
    await navigateTo('CompoundEditor');
    await typeText('Name', 'Tirzepatide');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tirzepatide');
  });
});

describe('editing a compound', () => {
  it.each([
    ['Schedule 2 mg from today', 'Since 6 Jan'],
    ['Keep the schedule at 1 mg', 'Since 4 Jan'],
  ])('after a new default dose, follows the answer "%s"', async (answer, expectedPeriod) => {
    await openDetail();
    await press('Edit compound');
    await typeText('Default dose', '2');
    await press('Save compound');
    await press(answer);
    expect(await screen.findByText(expectedPeriod)).toBeOnTheScreen();
  });

  it('warns that a new unit does not convert the scheduled dose', async () => {
    await openDetail();
    await press('Edit compound');
    await press('mcg', 'radio');
    await press('Save compound');
    expect(await screen.findByText(/the scheduled 1 mg would read 1 mcg/)).toBeOnTheScreen();
  });

  it('offers no other unit once a dose is logged', async () => {
    await openDetail({}, (context) => logDose(context, { compoundId: COMPOUND_ID }));
    await press('Edit compound');
    expect(await screen.findByText(/The unit stays mg/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'mcg' })).toBeNull();
  });
});

it('shows the progress of a cycle', async () => {
  await openDetail({ type: 'onOff', onDays: 5, offDays: 2 });
  expect(await screen.findByText('Day 3 of 5 on')).toBeOnTheScreen();
});

it('restores a deleted compound with its schedule paused', async () => {
  await openDetail();
  await press('Delete compound');
  await press('Delete and keep logs');
  expect(await screen.findByText('No active compounds')).toBeOnTheScreen();
  await press(/Semaglutide/);
  await press('Restore compound');
  expect(await screen.findByRole('button', { name: 'Resume schedule' })).toBeOnTheScreen();
});

describe('on the free tier', () => {
  it('opens the paywall instead of restoring a second compound', async () => {
    await renderApp({
      seed(context) {
        seedCompound(context, { id: COMPOUND_ID, isArchived: true });
        seedCompound(context, { name: 'Testosterone' });
      },
    });
    await navigateTo('CompoundDetail', { compoundId: COMPOUND_ID });
    await press('Restore compound');
    expect(await screen.findByText('Lifetime')).toBeOnTheScreen();
  });

  it('saves a second compound as typed after a purchase from its editor', async () => {
    const { context } = await renderApp({ seed: seedCompound });
    await navigateTo('CompoundEditor');
    await typeText('Name', 'Testosterone');
    await typeText('Default dose', '50');
    await press('Save and set schedule');
    await press('Start free trial');
    await press('Save and set schedule');
    expect(listCompounds(context).map(({ name }) => name)).toContain('Testosterone');
  });

  it('keeps a locked compound readable and offers no edit', async () => {
    await openDetail({}, (context) =>
      chooseUnlockedCompound(context, seedCompound(context, { name: 'Testosterone' }).id),
    );
    expect(await screen.findByText('Every day')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Edit|Pause|Plan a step/ })).toBeNull();
  });
});
