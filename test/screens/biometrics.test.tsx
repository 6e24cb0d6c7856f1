import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { createBiometric, listLatestBiometrics } from '@/services/biometrics.service';

import type { TestContext } from '../support/createTestContext';
import { buildWeightInput } from '../support/healthBuilders';
import { navigateTo, pickValue, press, renderApp, typeText } from '../support/renderApp';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';

async function openEditor() {
  const app = await renderApp();
  await press('Biometrics', 'tab');
  await press('Add your first entry');
  return app;
}

async function openWeightDetail(seed?: (context: TestContext) => void) {
  const app = await renderApp({
    seed(context) {
      createBiometric(context, buildWeightInput('2026-03-01', 99));
      createBiometric(context, buildWeightInput('2026-10-06', 94.2));
      createBiometric(context, buildWeightInput('2027-01-04', 88.4));
      seed?.(context);
    },
  });
  await navigateTo('BiometricDetail', { type: 'weight' });
  return app;
}

it('saves a back-dated weight in pounds and shows it in the display unit', async () => {
  const { context } = await openEditor();
  await typeText('Weight', '200,5');
  await press('lb', 'radio');
  await press(/^Date/);
  await pickValue('2026-12-24');
  await press('Save');

  expect(await screen.findByRole('button', { name: /90\.9 kg/ })).toBeTruthy();
  expect(listLatestBiometrics(context, { type: 'weight', limit: 5 })).toMatchObject([
    { value: 200.5, unit: 'lb', localDate: '2026-12-24' },
  ]);
});

it('asks before saving 720 kg, and keeps the form when the user declines', async () => {
  const { context } = await openEditor();
  await typeText('Weight', '720');
  await press('Save');
  expect(screen.getByText('Save 720 kg?')).toBeTruthy();
  await press('Change it');

  expect(screen.getByDisplayValue('720')).toBeTruthy();
  expect(listLatestBiometrics(context, { type: 'weight', limit: 5 })).toEqual([]);
});

it('saves a diastolic pressure above the systolic once it is confirmed', async () => {
  await openEditor();
  await press('Pressure', 'radio');
  await typeText('Systolic', '78');
  await typeText('Diastolic', '121');
  await press('Save');
  await press('Save anyway');

  expect(await screen.findByRole('button', { name: /78\/121 mmHg/ })).toBeTruthy();
});

it('rejects an ambiguous number beside its field', async () => {
  await openEditor();
  await typeText('Weight', '1,000');
  await press('Save');

  expect(screen.getByText(/can be read two ways/)).toBeTruthy();
});

it('builds a note from the quick choices', async () => {
  await openEditor();
  await press('Note', 'radio');
  for (const name of ['Nausea', 'Headache', 'Fatigue', 'Headache']) await press(name, 'checkbox');
  await press('Save');

  expect(await screen.findByText('Nausea, fatigue')).toBeTruthy();
});

it('shows the change over the chosen period', async () => {
  await openWeightDetail();
  expect(await screen.findByText('−5.8 kg in 3 months')).toBeTruthy();

  await press('All', 'radio');
  expect(await screen.findByText('−10.6 kg since 1 Mar 2026')).toBeTruthy();
});

it('turns off the full-screen back swipe, which would compete with a drag on the chart', async () => {
  await openWeightDetail();
  await screen.findByRole('img', { name: /^Weight chart/ });

  expect(navigationRef.getCurrentOptions()).toMatchObject({ fullScreenGestureEnabled: false });
});

it('speaks the trend and the dose changes', async () => {
  await openWeightDetail((context) => {
    seedVersion(context, seedCompound(context).id, {
      startDate: '2026-11-02',
      doseMicros: 500_000,
    });
  });

  const name = /^Weight chart\. Latest: 88\.4 kg.*Semaglutide: 0\.5 mg from 2 Nov 2026/;
  expect(await screen.findByRole('img', { name })).toBeTruthy();
});

it('stops marking dose changes when None is chosen', async () => {
  await openWeightDetail((context) => seedVersion(context, seedCompound(context).id));
  expect(await screen.findByText('Semaglutide dose')).toBeTruthy();
  await press(/Dose changes/);
  await press('None', 'radio');

  expect(await screen.findByText('Not marked')).toBeTruthy();
  expect(screen.queryByText('Semaglutide dose')).toBeNull();
});

it('lists the day’s entries beside its doses in History', async () => {
  await renderApp({
    seed(context) {
      seedVersion(context, seedCompound(context).id);
      createBiometric(context, buildWeightInput('2027-01-04', 88.4));
    },
  });
  await press('History', 'tab');

  expect(await screen.findByRole('button', { name: /88\.4 kg/ })).toBeTruthy();
});

it('updates the list and the chart after an edit', async () => {
  await openWeightDetail();
  await press(/88\.4 kg/);
  await typeText('Weight', '88');
  await press('Save');

  expect(await screen.findByText('−6.2 kg in 3 months')).toBeTruthy();
  expect(screen.getByText('88 kg')).toBeTruthy();
});

it('deletes an entry, and restores it on Undo', async () => {
  await openWeightDetail();
  await press(/94\.2 kg/);
  await press('Delete entry');
  expect(screen.queryByText('94.2 kg')).toBeNull();

  await press('Undo');
  expect(await screen.findByText('94.2 kg')).toBeTruthy();
});
