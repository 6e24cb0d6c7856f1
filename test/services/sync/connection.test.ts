import { selectSyncState } from '@/db/queries/syncState.queries';
import { getPreferences } from '@/services/preferences.service';
import { hasUnsentChanges, runSync } from '@/services/sync/runSync.service';
import {
  connectSync,
  disconnectSync,
  pickSyncDirectory,
  removeSyncDevice,
} from '@/services/sync/syncConnection.service';
import { getSyncStatus } from '@/services/sync/syncStatus.service';

import { createTestContext } from '../../support/createTestContext';
import { readRecords, seedAllTables } from '../../support/recordFixtures';
import { seedCompound } from '../../support/scheduleBuilders';
import { grantPaidTier, lapsePaidTier } from '../../support/setTier';
import {
  createSyncDevice,
  createSyncPair,
  syncAll,
  TEST_DIRECTORY,
} from '../../support/syncDevices';

it('is off by default, and tracks no changes', async () => {
  const context = await createTestContext();
  seedCompound(context);

  expect(getSyncStatus(context)).toBeNull();
  expect(hasUnsentChanges(context)).toBe(false);
});

it('needs the paid tier', async () => {
  await expect(pickSyncDirectory(await createTestContext())).rejects.toMatchObject({
    code: 'upgradeRequired',
  });
});

it('pauses after a lapse, and catches up on renewal', async () => {
  const { phone, tablet } = await createSyncPair();
  lapsePaidTier(phone);
  seedCompound(phone);
  await syncAll(phone, tablet);
  expect(getSyncStatus(phone)?.isPaused).toBe(true);
  expect(readRecords(tablet).compounds).toEqual([]);

  grantPaidTier(phone);
  await syncAll(phone, tablet);
  expect(readRecords(tablet).compounds).toHaveLength(1);
});

it('tells joining from starting', async () => {
  const context = await createTestContext();
  grantPaidTier(context);
  context.syncDirectory.files.set('notes.txt', Buffer.from('Shopping list'));
  expect(await pickSyncDirectory(context)).toMatchObject({ isJoining: false });

  context.syncDirectory.files = (await createSyncPair()).files;
  expect(await pickSyncDirectory(context)).toMatchObject({ isJoining: true });
});

it('turns reminders off on a device that joins without them', async () => {
  const { phone } = await createSyncPair();
  await connectSync(phone, { directory: TEST_DIRECTORY, areRemindersEnabled: false });

  expect(getPreferences(phone).areRemindersEnabled).toBe(false);
});

it('keeps all data when turned off, and sends the changes made meanwhile when turned on', async () => {
  const { phone, tablet } = await createSyncPair();
  await seedAllTables(tablet);
  await syncAll(tablet, phone);
  await disconnectSync(phone, 'none');
  expect(readRecords(phone)).toEqual(readRecords(tablet));

  seedCompound(phone, { name: 'Testosterone' });
  await connectSync(phone, { directory: TEST_DIRECTORY });
  await syncAll(phone, tablet);
  expect(readRecords(tablet).compounds).toHaveLength(2);
  expect(getSyncStatus(tablet)?.devices).toHaveLength(2);
});

it("removes only this device's files, whose records another device then passes on", async () => {
  const { files, phone, tablet } = await createSyncPair();
  await seedAllTables(phone);
  await syncAll(phone, tablet);
  await disconnectSync(phone, 'thisDevice');
  expect([...files.keys()]).toEqual([
    expect.stringContaining(selectSyncState(tablet.db)?.deviceId as string),
  ]);

  const newPhone = await createSyncDevice(files);
  await syncAll(tablet, newPhone);
  expect(readRecords(newPhone)).toEqual(readRecords(phone));
});

it('stays on when its files cannot be removed', async () => {
  const { phone } = await createSyncPair();
  phone.syncDirectory.isAvailable = false;

  await expect(disconnectSync(phone, 'thisDevice')).rejects.toMatchObject({ code: 'syncFailed' });
  expect(getSyncStatus(phone)).not.toBeNull();
});

describe('removing another device', () => {
  async function createPairWithUnreadData() {
    const pair = await createSyncPair();
    await seedAllTables(pair.tablet);
    await runSync(pair.tablet);
    return { ...pair, tabletId: selectSyncState(pair.tablet.db)?.deviceId as string };
  }

  it('keeps its records and originals in the directory', async () => {
    const { files, phone, tablet, tabletId } = await createPairWithUnreadData();
    await removeSyncDevice(phone, tabletId);
    const newPhone = await createSyncDevice(files);
    await runSync(newPhone);

    expect([...files.keys()].filter((fileKey) => fileKey.includes(tabletId))).toEqual([]);
    expect(readRecords(newPhone)).toEqual(readRecords(tablet));
    expect(newPhone.fileStore.files).toEqual(tablet.fileStore.files);
  });

  it('refuses while a file is unread', async () => {
    const { files, phone, tabletId } = await createPairWithUnreadData();
    for (const fileKey of files.keys()) phone.syncDirectory.undownloadedFileKeys.add(fileKey);

    await expect(removeSyncDevice(phone, tabletId)).rejects.toMatchObject({ code: 'syncFailed' });
  });
});
