import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time/durations';
import { logDose } from '@/services/dose.service';
import { getPreferences } from '@/services/preferences.service';
import { runSync } from '@/services/sync/runSync.service';
import { connectSync } from '@/services/sync/syncConnection.service';
import { api } from '@/store/api';

import type { TestContext } from '../support/createTestContext';
import { readRecords } from '../support/recordFixtures';
import { navigateTo, press, renderApp, reopenApp } from '../support/renderApp';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';
import { createSyncDevice, TEST_DIRECTORY } from '../support/syncDevices';

/** Another device that has sent a daily compound, and the app on the same directory. */
async function renderWithTablet(seed?: (context: TestContext) => unknown) {
  const tablet = await createSyncDevice(new Map());
  tablet.syncDirectory.identity.name = 'iPad';
  const compoundId = seedCompound(tablet).id;
  seedVersion(tablet, compoundId);
  await runSync(tablet);
  const app = await renderApp({
    isPaid: true,
    async seed(context) {
      context.syncDirectory.files = tablet.syncDirectory.files;
      await seed?.(context);
    },
  });
  return { ...app, tablet, compoundId };
}

const connect = (context: TestContext) => connectSync(context, { directory: TEST_DIRECTORY });

it('offers the paid plan on the free tier', async () => {
  await renderApp();
  await navigateTo('Sync');

  expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
});

it('stays off when the picker is cancelled', async () => {
  const { context } = await renderApp({ isPaid: true });
  context.syncDirectory.pickedDirectory = null;
  await navigateTo('Sync');
  await press('Sync this phone', 'switch');

  expect(screen.getByRole('switch', { name: 'Sync this phone' })).not.toBeChecked();
});

it('asks about reminders when joining, then shows the folder and both devices', async () => {
  const { context } = await renderWithTablet();
  await navigateTo('Sync');
  await press('Sync this phone', 'switch');
  await press('Only on my other device');

  for (const text of ['Sync is on', 'Vialnote Sync', 'iPhone (this device)', 'iPad']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(getPreferences(context).areRemindersEnabled).toBe(false);
  expect(await context.notifications.listPending()).toEqual([]);
});

it('cancels the reminder of a dose that another device logged', async () => {
  const { context, tablet, compoundId } = await renderWithTablet(connect);
  const listRemindedDates = async () =>
    (await context.notifications.listPending()).flatMap(({ doses }) =>
      doses.map(({ date }) => date),
    );
  await screen.findByRole('button', { name: 'Log Semaglutide' });
  expect(await listRemindedDates()).toContain('2027-01-04');

  logDose(tablet, { compoundId, expectedDose: { date: '2027-01-04', slot: 'morning' } });
  await runSync(tablet);
  await reopenApp(context);
  expect(await listRemindedDates()).not.toContain('2027-01-04');
});

it('shows on Today how old the last sync is', async () => {
  const { context, store } = await renderWithTablet(connect);
  await screen.findByText('Synced just now');
  context.clock.advance(3 * HOUR_MS);
  act(() => void store.dispatch(api.util.invalidateTags(['Clock'])));

  expect(await screen.findByText('Synced 3 h ago')).toBeOnTheScreen();
});

it('shows a missing folder with its remedy', async () => {
  const { context } = await renderWithTablet(connect);
  await navigateTo('Sync');
  context.syncDirectory.isAvailable = false;
  await press('Sync now');
  await screen.findByText('The folder cannot be opened');

  context.syncDirectory.isAvailable = true;
  await press('Choose the folder');
  await press('Remind me here too');
  expect(await screen.findByText('Sync is on')).toBeOnTheScreen();
});

it('leads from Today to a merge offer, and sends the answer', async () => {
  const { context, tablet } = await renderWithTablet(async (seededContext) => {
    seedVersion(seededContext, seedCompound(seededContext).id);
    await connect(seededContext);
  });
  await press('Review');
  await press('Merge');
  await reopenApp(context);
  await runSync(tablet);

  expect(readRecords(tablet)).toMatchObject({ compounds: [{}], schedule_versions: [{}, {}] });
});

it('removes a device from the list after a confirmation', async () => {
  await renderWithTablet(connect);
  await navigateTo('Sync');
  await press('Remove iPad');
  await press('Remove device');

  expect(screen.queryByText('iPad')).toBeNull();
});

it("keeps the data when turned off, and removes this phone's files on request", async () => {
  const { context } = await renderWithTablet(connect);
  await navigateTo('Sync');
  await press('Sync this phone', 'switch');
  await press('Turn off and remove files');

  expect(await screen.findByText('How it works')).toBeOnTheScreen();
  expect(context.syncDirectory.files.size).toBe(1);
  expect(readRecords(context).compounds).toHaveLength(1);
});
