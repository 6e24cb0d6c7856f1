import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import { navigateTo, pressButton } from './support/openApp';
import { pickBackupFile } from './support/restoreFile';
import { testInBrowser } from './support/testInBrowser';

function readLogs(page: Page) {
  return page.evaluate(
    () => vialnoteDev.store.context.db.executeSql('SELECT * FROM dose_logs ORDER BY id').rows,
  );
}

testInBrowser(
  'a backup brings back a year of doses after erasing',
  { data: 'stack' },
  async (page) => {
    await navigateTo(page, 'EraseData');
    const downloadPromise = page.waitForEvent('download');
    await pressButton(page, /Save a backup first/);
    const backup = await readFile(await (await downloadPromise).path());
    const expectedLogs = await readLogs(page);

    await pressButton(page, 'Erase this phone’s data');
    await pressButton(page, 'Erase everything');
    await page.getByText('All data was erased').waitFor();
    assert.deepEqual(await readLogs(page), []);

    await page.evaluate(() => vialnoteDev.completeOnboarding());
    await page.getByRole('tab', { name: 'Today' }).waitFor();
    await pickBackupFile(page, backup);
    await pressButton(page, 'Restore');
    await page.getByText('Backup restored').waitFor();
    assert.ok(expectedLogs.length > 100);
    assert.deepEqual(await readLogs(page), expectedLogs);
  },
);
