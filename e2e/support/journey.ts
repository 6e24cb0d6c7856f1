import type { Page } from 'playwright-core';

import { openTab, pressButton } from './openApp';

export async function completeOnboarding(page: Page): Promise<void> {
  await pressButton(page, 'Get started');
  await page.getByRole('checkbox', { name: /I understand/ }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow notifications');
}

/** Sets the clock to the local time `now` and returns to the app. */
export function setNow(page: Page, now: string): Promise<void> {
  return page.evaluate((value) => vialnoteDev.setNow(value), now);
}

export function pressControl(
  page: Page,
  role: 'radio' | 'checkbox' | 'switch',
  name: string | RegExp,
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

export function waitForButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).waitFor();
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Waits until the first pending notification fires at `fireAt`, or for null until none is pending. */
export async function waitForNextReminder(page: Page, fireAt: string | null): Promise<void> {
  await page.evaluate(
    async (expectedFireAt) => {
      const deadlineMs = performance.now() + 20_000;
      for (;;) {
        const [request] = await vialnoteDev.adapters.notifications.listPending();
        if ((request?.fireAt ?? null) === expectedFireAt) return;
        if (performance.now() > deadlineMs) {
          throw new Error(`fireAt must be ${expectedFireAt}, received ${request?.fireAt}`);
        }
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
    },
    fireAt && `${fireAt}:00.000Z`,
  );
}

/** Saves an entry on the Biometrics tab and returns to Today. `fields` is keyed by label. */
export async function addBiometric(page: Page, type: string, fields: Record<string, string>) {
  await openTab(page, 'Biometrics');
  await pressButton(page, 'Add entry');
  await pressControl(page, 'radio', type);
  for (const [label, text] of Object.entries(fields)) await fillField(page, label, text);
  await pressButton(page, 'Save');
  await openTab(page, 'Today');
}

/** Adds the row unless it is the first. `cells` holds the marker, result, unit and range. */
export async function fillLabRow(page: Page, rowNumber: number, cells: string[]): Promise<void> {
  if (rowNumber > 1) await pressButton(page, 'Add result');
  for (const [index, label] of ['Marker', 'Result', 'Unit', 'Range'].entries()) {
    await fillField(page, `${label}, row ${rowNumber}`, cells[index] ?? '');
  }
}
