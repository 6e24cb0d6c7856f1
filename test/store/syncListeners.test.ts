import { runSync } from '@/services/sync/runSync.service';
import { connectSync } from '@/services/sync/syncConnection.service';
import { createAppStore } from '@/store/createAppStore';
import { doseApi } from '@/store/dose.api';
import { registerBackgroundTasks } from '@/store/registerBackgroundTasks';

import { createTestAdapters, type TestContext } from '../support/createTestContext';
import { readRecords } from '../support/recordFixtures';
import { seedCompound } from '../support/scheduleBuilders';
import { grantPaidTier } from '../support/setTier';
import { createSyncDevice, TEST_DIRECTORY } from '../support/syncDevices';

async function createSyncingStore() {
  const store = createAppStore(await createTestAdapters());
  const context = store.context as TestContext;
  grantPaidTier(context);
  const compoundId = seedCompound(context).id;
  await connectSync(context, { directory: TEST_DIRECTORY });
  await runSync(context);
  jest.useFakeTimers();
  return {
    store,
    context,
    countChangeFiles: () => context.syncDirectory.files.size - 1,
    logDose: () => store.dispatch(doseApi.endpoints.logDose.initiate({ compoundId })).unwrap(),
  };
}

afterEach(() => jest.useRealTimers());

it('sends a burst of changes as one file, shortly after the last', async () => {
  const { logDose, countChangeFiles } = await createSyncingStore();
  await logDose();
  await jest.advanceTimersByTimeAsync(2_000);
  await logDose();
  await jest.advanceTimersByTimeAsync(2_000);
  expect(countChangeFiles()).toBe(0);

  await jest.advanceTimersByTimeAsync(60_000);
  expect(countChangeFiles()).toBe(1);
});

it('sends at once when the user leaves the app', async () => {
  const { context, logDose, countChangeFiles } = await createSyncingStore();
  await logDose();
  context.appLifecycle.setState('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(countChangeFiles()).toBe(1);
});

it('logs a dose while the directory hangs', async () => {
  const { context, logDose } = await createSyncingStore();
  jest.spyOn(context.syncDirectory, 'listFiles').mockReturnValue(new Promise(() => undefined));
  void runSync(context);
  await logDose();

  expect(readRecords(context).dose_logs).toHaveLength(1);
});

it('does not retry in a loop while the directory is read-only', async () => {
  const { context, logDose } = await createSyncingStore();
  context.syncDirectory.isWritable = false;
  const createFile = jest.spyOn(context.syncDirectory, 'createFile');
  await logDose();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(createFile).toHaveBeenCalledTimes(1);
});

it('receives in the background task', async () => {
  const { store, context } = await createSyncingStore();
  const tablet = await createSyncDevice(context.syncDirectory.files);
  seedCompound(tablet, { name: 'Testosterone' });
  await runSync(tablet);
  registerBackgroundTasks(store);
  await context.backgroundScheduler.runTask();

  expect(readRecords(context).compounds).toHaveLength(2);
});
