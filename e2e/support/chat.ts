import type { Page } from 'playwright-core';

import { openTab, pressButton } from './openApp';

export async function openDemoAdvisor(page: Page): Promise<void> {
  await page.evaluate(() => vialnoteDev.connectDemoProvider());
  await openTab(page, 'Advisor');
}

/** Ends with the consent sheet open. */
export async function sendFirstMessage(page: Page, text: string): Promise<void> {
  await pressButton(page, 'New conversation');
  await page.getByLabel('Message', { exact: true }).fill(text);
  await pressButton(page, 'Send');
  await page.getByRole('dialog').waitFor();
}

export async function allowEverything(page: Page): Promise<void> {
  await pressButton(page, 'Select all');
  await pressButton(page, 'Allow');
}
