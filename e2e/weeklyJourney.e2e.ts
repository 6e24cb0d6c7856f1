import type { Page } from 'playwright-core';

import {
  addBiometric,
  completeOnboarding,
  fillField,
  pressControl,
  setNow,
  waitForButton,
  waitForNextReminder,
  waitForText,
} from './support/journey';
import { openTab, pressButton } from './support/openApp';
import { testInBrowser } from './support/testInBrowser';

async function openCompound(page: Page) {
  await pressButton(page, 'Compounds');
  await pressButton(page, /^Semaglutide/);
}

async function returnToToday(page: Page) {
  await pressButton(page, 'Back');
  await page.getByRole('heading', { name: 'Compounds' }).waitFor();
  await pressButton(page, 'Back');
}

async function scheduleThursdayNights(page: Page) {
  await pressButton(page, 'Add your first compound');
  await fillField(page, 'Name', 'Semaglutide');
  await fillField(page, 'Default dose', '.25');
  await pressButton(page, 'Save and set schedule');
  await pressControl(page, 'radio', 'Weekly');
  await pressControl(page, 'checkbox', 'Night');
  await pressControl(page, 'checkbox', 'Morning');
  await pressButton(page, 'Save schedule');
  await waitForNextReminder(page, '2027-01-14T20:00');
}

async function planSteps(page: Page) {
  await openCompound(page);
  for (const [dose, date] of [
    ['0.5', '11 Feb'],
    ['1', '11 Mar'],
  ] as const) {
    await pressButton(page, /^Plan a step/);
    await fillField(page, 'Dose', dose);
    await pressButton(page, 'Save step');
    await waitForText(page, `${dose} mg from ${date}`);
  }
  await returnToToday(page);
}

async function logFromNotification(page: Page) {
  await setNow(page, '2027-01-14T20:02');
  await page.evaluate(async () => {
    const { notifications } = vialnoteDev.adapters;
    const [request] = await notifications.listPresented();
    if (!request) throw new Error('no notification was presented');
    notifications.sendResponse({ action: 'log', request });
  });
  await pressButton(page, /^Record Abdomen, upper left/);
  await waitForNextReminder(page, '2027-01-21T20:00');
}

async function logLateThenMissWeek(page: Page) {
  await setNow(page, '2027-01-23T10:00');
  await waitForButton(page, 'Semaglutide, 0.25 mg · Overdue since Thursday');
  await pressButton(page, 'Log Semaglutide');
  await pressButton(page, 'Taken now');
  await pressButton(page, /^Record Abdomen, upper right/);

  await setNow(page, '2027-02-01T09:00');
  await waitForText(page, '2 of 3');
  await openTab(page, 'History');
  await waitForText(page, '66% taken in the last 30 days');
  await openTab(page, 'Today');
}

async function logFirstStep(page: Page) {
  await setNow(page, '2027-02-11T20:00');
  await waitForButton(page, 'Semaglutide, 0.5 mg · 8:00 PM · Last dose was 0.25 mg');
  await pressButton(page, 'Log Semaglutide');
  await pressButton(page, /^Record Abdomen, lower left/);
}

async function pauseTwoWeeks(page: Page) {
  await setNow(page, '2027-02-15T09:00');
  await openCompound(page);
  await pressButton(page, 'Pause');
  await pressButton(page, 'Pause schedule');
  await returnToToday(page);
  await waitForNextReminder(page, null);

  await setNow(page, '2027-03-01T09:00');
  await waitForText(page, 'Monday 1 March');
  await pressButton(page, 'Resume schedule');
  await waitForButton(page, '1 mg, Thu 25 Mar');
  await pressButton(page, 'Resume today');
  await waitForNextReminder(page, '2027-03-04T20:00');
  // 4 February was missed and 11 February taken; the paused Thursdays do not count.
  await waitForText(page, '1 of 2');
}

testInBrowser(
  'a weekly user on the free plan steps up, misses doses, pauses and meets the paywall',
  { data: 'fresh', now: '2027-01-14T17:30:00' },
  async (page) => {
    await completeOnboarding(page);
    await scheduleThursdayNights(page);
    await planSteps(page);
    await addBiometric(page, 'Weight', { Weight: '104.2' });
    await logFromNotification(page);
    await addBiometric(page, 'Note', { Note: 'Nausea' });
    await logLateThenMissWeek(page);
    await logFirstStep(page);
    await pauseTwoWeeks(page);

    await addBiometric(page, 'Weight', { Weight: '100,1' });
    await openTab(page, 'Biometrics');
    await waitForText(page, '−4.1 kg');
    await waitForButton(page, /Nausea/);

    await openTab(page, 'Today');
    await pressButton(page, 'Compounds');
    await pressButton(page, 'Add compound');
    await waitForButton(page, 'Start free trial');
  },
);
