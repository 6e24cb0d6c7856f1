import { screen } from '@testing-library/react-native';

import { navigateTo, press, renderApp, typeText } from '../support/renderApp';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';

async function pressAddCompound() {
  await renderApp({ seed: seedScheduledCompound });
  await navigateTo('Compounds');
  await press('Add compound');
}

it('acceptance check 2: adding a second compound on the free tier opens the paywall', async () => {
  await pressAddCompound();
  expect(
    await screen.findByRole('heading', { name: 'Track your whole protocol' }),
  ).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
});

it('allows a second compound after a purchase', async () => {
  await pressAddCompound();
  await press('Start free trial');
  await press('Add compound');
  await typeText('Name', 'Testosterone');
  await typeText('Default dose', '50');
  await press('Save and set schedule');
  expect(await screen.findByRole('button', { name: 'Save schedule' })).toBeOnTheScreen();
});

it('returns from a purchase to the schedule form as it was typed', async () => {
  const { context } = await renderApp();
  await navigateTo('ScheduleEditor', { compoundId: seedScheduledCompound(context) });
  await typeText('Dose', '2.5');
  await press(/^Every.*needs Vialnote Pro/, 'radio');
  expect(await screen.findByRole('heading', { name: 'Schedule any cycle' })).toBeOnTheScreen();
  await press('Start free trial');
  expect(await screen.findByDisplayValue('2.5')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /needs Vialnote Pro/ })).toBeNull();
});
