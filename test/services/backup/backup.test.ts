import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { grantConsent, getConsent } from '@/services/advisor/consent.service';
import { saveProvider } from '@/services/advisor/provider.service';
import { getProviderConfig } from '@/services/advisor/providerSettings';
import { getLastBackupDate, shareBackup } from '@/services/backup/backup.service';
import { getEntitlement } from '@/services/entitlement.service';
import { getPreferences, updatePreferences } from '@/services/preferences.service';

import { createBackupText, openBackupText, restoreBackupText } from '../../support/backupFiles';
import { createTestContext } from '../../support/createTestContext';
import { readRecords, readVialBalances, seedAllTables } from '../../support/recordFixtures';

/** Each table that a backup leaves out on purpose. */
const DEVICE_LOCAL_TABLES = [
  // Derived from the records.
  'vial_balances',
  'vial_deductions',
  // A restore never deletes.
  'tombstones',
  'sync_authors',
  'sync_files',
  'sync_outbox',
  'sync_pending_changes',
  'sync_state',
];

const readFixture = (name: string) => readFileSync(join(__dirname, '../../fixtures', name));

async function createFullPhone() {
  const context = await createTestContext();
  return { context, ...(await seedAllTables(context)) };
}

it('holds every column of every table that is not device-local', async () => {
  const { context } = await createFullPhone();
  const { records } = JSON.parse(await createBackupText(context));
  const toSnakeCase = (key: string) =>
    key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  const backupColumns = Object.entries<object[]>(records).flatMap(([tableName, [record]]) =>
    Object.keys(record ?? {}).map((key) => `${tableName}.${toSnakeCase(key)}`),
  );

  const storedColumns = context.db
    .executeSql(
      `SELECT tables.name, columns.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.type = 'table' AND tables.name NOT LIKE 'sqlite_%'`,
    )
    .rows.filter(([tableName]) => !DEVICE_LOCAL_TABLES.includes(tableName as string))
    .map((row) => row.join('.'));
  expect(backupColumns.sort()).toEqual(storedColumns.sort());
});

it('restores everything on a fresh install, field by field', async () => {
  const { context } = await createFullPhone();
  updatePreferences(context, { weightUnit: 'lb', snoozeMinutes: 30 });
  const freshInstall = await createTestContext({ now: '2027-06-01T12:00:00' });
  await restoreBackupText(freshInstall, await createBackupText(context));

  expect(readRecords(freshInstall)).toEqual(readRecords(context));
  expect(readVialBalances(freshInstall)).toEqual(readVialBalances(context));
  expect(freshInstall.fileStore.files).toEqual(context.fileStore.files);
  expect(getPreferences(freshInstall)).toEqual(getPreferences(context));
});

it('carries the provider, and no key, consent, plan or app lock', async () => {
  const { context } = await createFullPhone();
  const values = { address: '', apiKey: 'sk-test-secret', model: 'test-model' };
  const config = await saveProvider(context, { providerId: 'mistral', values });
  grantConsent(context, { destination: config, categories: ['messages'] });
  updatePreferences(context, { isAppLockEnabled: true });
  const text = await createBackupText(context);
  const freshInstall = await createTestContext();
  await restoreBackupText(freshInstall, text);

  expect(text).not.toContain('sk-test-secret');
  expect(getProviderConfig(freshInstall)).toEqual({ ...config, hasApiKey: false });
  expect(getConsent(freshInstall)).toBeNull();
  expect(getEntitlement(freshInstall).tier).toBe('free');
  expect(getPreferences(freshInstall).isAppLockEnabled).toBe(false);
});

it('is shared on the free tier, under a dated name, and records its date', async () => {
  const context = await createTestContext();
  expect(getLastBackupDate(context)).toBeNull();
  await shareBackup(context, { includesOriginals: true });

  expect(context.shareSheet.sharedFiles).toMatchObject([
    { name: 'vialnote-backup-2027-01-04.json' },
  ]);
  expect(getLastBackupDate(context)).toBe('2027-01-04');
});

it('refuses originals past the size limit, and succeeds without them', async () => {
  const { context, fileName } = await createFullPhone();
  context.fileStore.files.set(fileName, new Uint8Array(0.8 * MAX_BACKUP_BYTES));
  await expect(shareBackup(context, { includesOriginals: true })).rejects.toMatchObject({
    code: 'originalsTooLarge',
  });
  expect(getLastBackupDate(context)).toBeNull();

  const text = await createBackupText(context, { includesOriginals: false });
  expect(await openBackupText(await createTestContext(), text)).toMatchObject({
    omittedFileCount: 1,
    newCounts: { lab_reports: 1, lab_markers: 1 },
  });
});

it('restores the version 1 backup to the records of the version 1 database', async () => {
  const upgradedPhone = await createTestContext({ databaseBytes: readFixture('database-v1.db') });
  const freshInstall = await createTestContext();
  const text = readFixture('backup-v1.json').toString();
  await restoreBackupText(freshInstall, text);

  expect(readRecords(freshInstall)).toEqual(readRecords(upgradedPhone));
  expect(readRecords(freshInstall)).toMatchObject(JSON.parse(text).records);
  expect(readVialBalances(freshInstall)).toEqual(readVialBalances(upgradedPhone));
});
