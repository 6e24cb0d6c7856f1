import { getConsent, grantConsent } from '@/services/advisor/consent.service';
import { saveProvider } from '@/services/advisor/provider.service';
import { deleteDoseLog } from '@/services/dose.service';
import { getEntitlement } from '@/services/entitlement.service';
import { eraseAllData } from '@/services/erase.service';
import { getPreferences, updatePreferences } from '@/services/preferences.service';
import { getSyncStatus } from '@/services/sync/syncStatus.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { readRecords, seedAllTables } from '../support/recordFixtures';
import { createSyncPair, syncAll } from '../support/syncDevices';

function listNonEmptyTables({ db }: TestContext) {
  return db
    .executeSql("SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'")
    .rows.filter(([name]) => db.executeSql(`SELECT 1 FROM ${name} LIMIT 1`).rows.length > 0);
}

async function createSyncedPair() {
  const pair = await createSyncPair();
  await seedAllTables(pair.phone);
  await syncAll(pair.phone, pair.tablet);
  return pair;
}

it('removes records, tombstones, files, keys, consent, reminders and preferences', async () => {
  const context = await createTestContext();
  deleteDoseLog(context, (await seedAllTables(context)).logId);
  updatePreferences(context, { hasCompletedOnboarding: true });
  const values = { address: '', apiKey: 'sk-test-secret', model: 'test-model' };
  const destination = await saveProvider(context, { providerId: 'mistral', values });
  grantConsent(context, { destination, categories: ['messages'] });
  await context.notifications.schedule({
    id: 'reminder',
    kind: 'test',
    fireAt: '2027-02-01T08:00:00.000Z',
    trigger: 'instant',
    title: 'Reminder',
    body: 'Test',
    showsNames: false,
    doses: [],
  });
  await eraseAllData(context, { erasesCloudCopy: false });

  expect(listNonEmptyTables(context)).toEqual([]);
  expect([context.fileStore.files.size, context.secureStorage.values.size]).toEqual([0, 0]);
  expect(getConsent(context)).toBeNull();
  expect(await context.notifications.listPending()).toEqual([]);
  expect(getPreferences(context).hasCompletedOnboarding).toBe(false);
});

it('keeps the purchase', async () => {
  const context = await createTestContext();
  await seedAllTables(context);
  await eraseAllData(context, { erasesCloudCopy: false });

  expect(getEntitlement(context).tier).toBe('pro');
});

it('disconnects sync, and leaves the cloud copy and other devices as they are', async () => {
  const { files, phone, tablet } = await createSyncedPair();
  const [expectedFiles, expectedRecords] = [new Map(files), readRecords(tablet)];
  await eraseAllData(phone, { erasesCloudCopy: false });
  await syncAll(phone, tablet);

  expect(getSyncStatus(phone)).toBeNull();
  expect(listNonEmptyTables(phone)).toEqual([]);
  expect(files).toEqual(expectedFiles);
  expect(readRecords(tablet)).toEqual(expectedRecords);
});

it("removes the cloud copy when asked, and none of the user's other files", async () => {
  const { files, phone } = await createSyncedPair();
  files.set('notes.txt', Buffer.from('Shopping list')).set('empty.txt', new Uint8Array());
  await eraseAllData(phone, { erasesCloudCopy: true });

  expect([...files.keys()]).toEqual(['notes.txt', 'empty.txt']);
});

it('erases nothing when the cloud copy cannot be removed', async () => {
  const { phone, tablet } = await createSyncedPair();
  phone.syncDirectory.isAvailable = false;

  await expect(eraseAllData(phone, { erasesCloudCopy: true })).rejects.toMatchObject({
    code: 'syncFailed',
  });
  expect(readRecords(phone)).toEqual(readRecords(tablet));
});
