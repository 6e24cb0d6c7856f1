import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import { allowEverything, sendFirstMessage } from './support/chat';
import {
  completeOnboarding,
  fillField,
  pressControl,
  setNow,
  waitForButton,
  waitForText,
} from './support/journey';
import { openTab, pickValue, pressButton } from './support/openApp';
import { testInBrowser } from './support/testInBrowser';

interface StackEntry {
  name: string;
  dose: string;
  unit: string;
  type: string;
  fields: Record<string, string>;
}

const STACK: StackEntry[] = [
  {
    name: 'BPC-157',
    dose: '250',
    unit: 'mcg',
    type: 'On / off',
    fields: { 'Days on': '2', 'Days off': '2' },
  },
  { name: 'TB-500', dose: '2.5', unit: 'mg', type: 'Every N days', fields: { 'Days apart': '3' } },
  {
    name: 'Epitalon',
    dose: '5',
    unit: 'mg',
    type: 'Single run',
    fields: { 'Length in days': '2' },
  },
  { name: 'HCG', dose: '250', unit: 'IU', type: 'Every N days', fields: { 'Days apart': '4' } },
  {
    name: 'Tirzepatide',
    dose: '5',
    unit: 'mg',
    type: 'Every N days',
    fields: { 'Days apart': '7' },
  },
  { name: 'GHK-Cu', dose: '2', unit: 'mg', type: 'Daily', fields: {} },
];

const waitForSheetToClose = (page: Page) => page.getByRole('dialog').waitFor({ state: 'detached' });

async function buyPlan(page: Page) {
  await pressControl(page, 'radio', /^Monthly/);
  await pressButton(page, /^Subscribe/);
  await waitForText(page, 'Vialnote Pro is unlocked');
}

async function setUpStack(page: Page) {
  await pressButton(page, /^Inventory/);
  await pressButton(page, 'Unlock with Pro');
  await buyPlan(page);
  await pressButton(page, 'Back');
  await pressButton(page, /^Compounds/);
  for (const { name, dose, unit, type, fields } of STACK) {
    await pressButton(page, 'Add compound');
    await fillField(page, 'Name', name);
    await fillField(page, 'Default dose', dose);
    await pressControl(page, 'radio', unit);
    await pressButton(page, 'Save and set schedule');
    await pressControl(page, 'radio', type);
    for (const [label, text] of Object.entries(fields)) await fillField(page, label, text);
    await pressButton(page, 'Save schedule');
  }
  await pressButton(page, 'Back');
}

async function addVial(page: Page, name: string, amount: string, expiryDate?: string) {
  await pressButton(page, 'Add vials');
  await pressControl(page, 'radio', name);
  await fillField(page, 'Amount per vial', amount);
  if (expiryDate) {
    await pressButton(page, /^Expires/);
    await pickValue(page, expiryDate);
  }
  await pressButton(page, 'Add to inventory');
  await waitForSheetToClose(page);
}

async function logDoses(page: Page, date: string, names: string[]) {
  await setNow(page, `${date}T08:05:00`);
  for (const name of names) {
    await pressButton(page, `Log ${name}`);
    await waitForText(page, `Logged ${name}, `);
  }
}

/** Starts and ends on Today. */
async function checkStock(page: Page, expectedCards: RegExp[]) {
  await pressButton(page, 'Inventory, 2 warnings');
  for (const card of expectedCards) await waitForButton(page, card);
  await pressButton(page, 'Back');
}

async function downloadFile(page: Page, buttonName: RegExp): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

async function runFirstWeek(page: Page) {
  await pressButton(page, /^Inventory/);
  await addVial(page, 'BPC-157', '5000');
  await addVial(page, 'TB-500', '7.5');
  await addVial(page, 'Epitalon', '10');
  await addVial(page, 'HCG', '5000', '2027-01-14');
  await pressButton(page, 'Back');

  await logDoses(
    page,
    '2027-01-11',
    STACK.map(({ name }) => name),
  );
  await logDoses(page, '2027-01-12', ['BPC-157', 'Epitalon', 'GHK-Cu']);
  // GHK-Cu is missed on the 13th and 14th, and TB-500 is a day late.
  await logDoses(page, '2027-01-15', ['BPC-157', 'HCG']);
  await waitForText(page, /past its expiry date/);
  await pressButton(page, 'Log TB-500');
  await pressButton(page, 'Taken now');
  await pressButton(page, 'Count from this dose');
  await waitForText(page, /Next dose on Mon 18 Jan/);
  await pressButton(page, /^GHK-Cu, 2 mg/);
  await pressControl(page, 'radio', 'Skipped');
  await pressButton(page, 'Skip dose');
  await waitForSheetToClose(page);

  await pressButton(page, /^Inventory/);
  await pressButton(page, /BPC-157 4,250 of 5,000 mcg/);
  await pressButton(page, /^In use/);
  await pressButton(page, 'Correct amount');
  await fillField(page, 'Left in the vial now', '4000');
  await pressButton(page, 'Save correction');
  await waitForSheetToClose(page);
  for (let depth = 3; depth > 0; depth -= 1) await pressButton(page, 'Back');
}

async function consultAdvisor(page: Page) {
  await openTab(page, 'Advisor');
  await pressButton(page, 'Set up a provider');
  await pressControl(page, 'radio', 'Custom server');
  await fillField(page, 'Server address', 'http://demo.local/v1');
  await fillField(page, 'Model', 'demo-large');
  await pressButton(page, 'Save');
  await sendFirstMessage(page, 'Can my shots be at one time of day?');
  await allowEverything(page);
  await waitForText(page, /^Remembered/);
  await waitForText(page, '2 of 5');
  await pressButton(page, 'Dismiss: Change time of day, BPC-157');
  await fillField(page, 'New dose', '1.25');
  await pressButton(page, 'Apply: Change dose, TB-500');
  await waitForText(page, 'Applied');
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
}

async function lapseAndPayAgain(page: Page) {
  await page.evaluate(() => vialnoteDev.adapters.billing.setOwnedPlan(null));
  await setNow(page, '2027-01-16T07:00:00');
  await waitForText(page, 'Reminders have stopped for 5 compounds');
  await pressButton(page, 'Choose or unlock');
  await pressButton(page, 'Unlock all with Pro');
  await buyPlan(page);
  await waitForButton(page, 'Log BPC-157');
}

async function eraseAndRestore(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Data/);
  const expectedCsv = await downloadFile(page, /^Export doses, 13 doses/);
  const buffer = await downloadFile(page, /^Save a backup/);
  await pressButton(page, 'Erase all data');
  await pressButton(page, 'Erase this phone’s data');
  await pressButton(page, 'Erase everything');
  await waitForText(page, 'All data was erased');
  await setNow(page, '2027-01-16T07:30:00');

  await completeOnboarding(page);
  await pressButton(page, /^Restore a backup/);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a backup file'),
  ]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await pressButton(page, 'Restore');
  await pressButton(page, 'Done');

  await openTab(page, 'Settings');
  await pressButton(page, /^Data/);
  assert.deepEqual(await downloadFile(page, /^Export doses/), expectedCsv);
  await pressButton(page, 'Back');
  await openTab(page, 'Advisor');
  await waitForButton(page, /^Memory 1 item/);
  await waitForButton(page, /^What you share Nothing until you allow it/);
  await openTab(page, 'Today');
}

testInBrowser(
  'a six-compound stack keeps its stock through the advisor, a lapse and a restore',
  { data: 'fresh', now: '2027-01-11T07:30:00' },
  async (page) => {
    // The fake store and the demo address answer in the page; nothing else may need the network.
    await page.context().setOffline(true);
    await completeOnboarding(page);
    await setUpStack(page);
    await runFirstWeek(page);
    await checkStock(page, [/TB-500 Low stock 2.5 of 7.5 mg.* 1 Dose left/]);

    await consultAdvisor(page);
    const expectedCards = [
      /TB-500 Low stock 2.5 of 7.5 mg.* 2 Doses left/,
      /HCG Expired 14 Jan 4,500 of 5,000 IU/,
      /BPC-157 4,000 of 5,000 mcg.* 16 Doses left/,
      /Epitalon 0 mg.*No doses are coming up/,
    ];
    await checkStock(page, expectedCards);

    await lapseAndPayAgain(page);
    await eraseAndRestore(page);
    await checkStock(page, expectedCards);
  },
);
