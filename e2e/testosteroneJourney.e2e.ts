import assert from 'node:assert/strict';

import type { Page } from 'playwright-core';

import {
  addBiometric,
  completeOnboarding,
  fillField,
  fillLabRow,
  pressControl,
  setNow,
  waitForButton,
  waitForNextReminder,
  waitForText,
} from './support/journey';
import { openTab, pickValue, pressButton } from './support/openApp';
import { testInBrowser } from './support/testInBrowser';

async function scheduleTwiceWeekly(page: Page) {
  await pressButton(page, 'Add your first compound');
  await fillField(page, 'Name', 'Testosterone');
  await fillField(page, 'Default dose', '50');
  await pressControl(page, 'radio', 'Intramuscular');
  await pressButton(page, 'Save and set schedule');
  await pressControl(page, 'radio', 'Weekly');
  await pressControl(page, 'checkbox', 'Thursday');
  await pressControl(page, 'switch', 'Different times by day');
  await pressControl(page, 'checkbox', 'Thursday night');
  await pressControl(page, 'checkbox', 'Thursday morning');
  await pressButton(page, 'Save schedule');
  await waitForNextReminder(page, '2027-01-11T08:00');
}

async function enterReport(page: Page, labName: string, rows: string[][]) {
  await pressButton(page, 'Add lab report');
  await pressButton(page, /^Enter by hand/);
  await pressButton(page, /^Draw time/);
  await pickValue(page, '07:00');
  await fillField(page, 'Lab name', labName);
  for (const [index, cells] of rows.entries()) await fillLabRow(page, index + 1, cells);
  await pressButton(page, 'Save report');
  await waitForButton(page, 'Edit report');
  await pressButton(page, 'Back');
  await waitForButton(page, 'Add lab report');
}

async function openDueDose(page: Page, now: string) {
  await setNow(page, now);
  await pressButton(page, /^Testosterone, 50 mg · 8:00/);
}

/** Takes six doses, one of them at 40 mg, skips 21 January and misses 28 January. */
async function logFourWeeks(page: Page) {
  for (const now of ['2027-01-11T08:00', '2027-01-14T20:00', '2027-01-18T08:00']) {
    await setNow(page, now);
    await pressButton(page, 'Log Testosterone');
    await waitForText(page, 'All logged');
  }
  await waitForNextReminder(page, '2027-01-21T20:00');

  await openDueDose(page, '2027-01-21T20:00');
  await pressControl(page, 'radio', 'Skipped');
  await pressButton(page, /^(Skip|Mark)/);
  await waitForText(page, 'All logged');

  await openDueDose(page, '2027-01-25T08:00');
  await fillField(page, 'Amount', '40');
  await pressButton(page, 'Log dose');
  await waitForText(page, 'All logged');

  for (const now of ['2027-02-01T08:00', '2027-02-04T20:00']) {
    await setNow(page, now);
    await pressButton(page, 'Log Testosterone');
    await waitForText(page, 'All logged');
  }
}

async function createReportText(page: Page): Promise<string> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Data/);
  await pressButton(page, /report/i);
  await Promise.all([page.waitForEvent('download'), pressButton(page, 'Create PDF')]);
  const html = await page.evaluate(() => vialnoteDev.adapters.pdfPrinter.printedDocuments[0]?.html);
  return (html ?? '').replace(/(<[^>]+>|\s)+/g, ' ');
}

testInBrowser(
  'a twice-weekly user starts the trial, compares two labs and makes a report',
  { data: 'fresh', now: '2027-01-11T07:30:00' },
  async (page) => {
    await completeOnboarding(page);
    await scheduleTwiceWeekly(page);
    await addBiometric(page, 'Pressure', { Systolic: '122', Diastolic: '78' });
    await pressButton(page, 'Labs');
    await pressButton(page, 'Unlock with Pro');
    await pressButton(page, 'Start free trial');
    await enterReport(page, 'Northside', [
      ['Testosterone, Total, MS', '238', 'ng/dL', '250-1100'],
      ['Hemoglobin', '14.9', 'g/dL', '13.2-17.1'],
    ]);
    await pressButton(page, 'Back');

    await logFourWeeks(page);
    await setNow(page, '2027-02-07T12:00');
    await waitForText(page, '6 of 8');
    await addBiometric(page, 'Pressure', { Systolic: '131', Diastolic: '86' });

    await pressButton(page, 'Labs');
    await enterReport(page, 'Riverside', [
      ['Testosterone', '24,6', 'nmol/L', '8,64 - 29'],
      ['Haemoglobin', '172', 'g/L', '130 - 170'],
    ]);
    await pressButton(page, /^Testosterone, total/);
    await waitForText(page, 'About 8.25 nmol/L');
    await waitForText(page, /^2 days 1[01] h after Testosterone 50 mg/);
    await pressButton(page, 'Back');
    await waitForButton(page, 'Add lab report');
    await pressButton(page, 'Back');

    const reportText = await createReportText(page);
    for (const expectedText of ['75% 6 1 1', 'Change +9/+8', '238 ng/dL', '172 g/L']) {
      assert.ok(reportText.includes(expectedText), `the report must contain "${expectedText}"`);
    }
  },
);
