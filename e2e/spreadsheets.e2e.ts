import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import { buildDosesCsv } from '../test/support/importFile';
import { chooseImportFile } from './support/chooseImportFile';
import { navigateTo, pressButton } from './support/openApp';
import { testInBrowser } from './support/testInBrowser';

testInBrowser('an export imports back as duplicates', { data: 'weekly' }, async (page) => {
  await navigateTo(page, 'Data');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^Export doses/),
  ]);
  assert.equal(download.suggestedFilename(), 'vialnote-doses-2027-01-11.csv');

  await chooseImportFile(page, 'doses.csv', await readFile(await download.path(), 'utf8'));
  await page.getByText('Everything in this file is already in Vialnote.').waitFor();
});

testInBrowser('a file of several batches imports completely', { isPaid: true }, async (page) => {
  await chooseImportFile(page, 'doses.csv', buildDosesCsv(11_000));
  await pressButton(page, 'Import 11,000 entries');
  await page.getByRole('heading', { name: '11,000 entries imported' }).waitFor();
  await pressButton(page, 'Done');
  await navigateTo(page, 'Data');
  await page.getByRole('button', { name: 'Export doses, 11,000 doses' }).waitFor();
});
