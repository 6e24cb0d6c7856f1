import type { Page } from 'playwright-core';

import { navigateTo, pressButton } from '../support/openApp';
import { FIXTURE_BACKUP, pickBackupFile } from '../support/restoreFile';
import type { Scene } from '../support/scene';

/** Marks some of the fixture's records as deleted on this phone. */
function addTombstones(page: Page) {
  const { records } = JSON.parse(FIXTURE_BACKUP.toString());
  const keys = ['dose_logs', 'biometrics', 'lab_reports', 'conversations'].map((tableName) => [
    tableName,
    records[tableName][0].id as string,
  ]);
  return page.evaluate((rows) => {
    for (const row of rows) {
      vialnoteDev.store.context.db.executeSql('INSERT INTO tombstones VALUES (?, ?, 1)', row);
    }
  }, keys);
}

async function openPreview(page: Page) {
  await pickBackupFile(page, FIXTURE_BACKUP);
  await page.getByText('Already here').waitFor();
}

export default [
  { name: 'backup-restore', prepare: (page) => navigateTo(page, 'Restore') },
  {
    name: 'backup-restore-truncated',
    async prepare(page) {
      await pickBackupFile(page, FIXTURE_BACKUP.subarray(0, 500));
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'backup-restore-preview', prepare: openPreview },
  {
    name: 'backup-restore-choices',
    data: 'weekly',
    isMain: true,
    height: 1300,
    async prepare(page) {
      await addTombstones(page);
      await openPreview(page);
    },
  },
  {
    name: 'backup-restore-done',
    async prepare(page) {
      await openPreview(page);
      await pressButton(page, 'Restore');
      await page.getByText('Backup restored').waitFor();
    },
  },
  { name: 'backup-erase', data: 'weekly', prepare: (page) => navigateTo(page, 'EraseData') },
] satisfies Scene[];
