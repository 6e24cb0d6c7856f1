import type { Page } from 'playwright-core';

import { navigateTo, pressButton } from '../support/openApp';
import type { Scene } from '../support/scene';

async function pressSwitch(page: Page) {
  await navigateTo(page, 'Sync');
  await page.getByRole('switch', { name: 'Sync this phone' }).click();
}

/** Turns sync on, then runs the dev panel's actions. */
async function turnOn(page: Page, ...actionLabels: string[]) {
  await pressSwitch(page);
  await page.getByText('Sync is on').waitFor();
  await pressButton(page, 'Open the dev panel');
  for (const label of actionLabels) {
    await pressButton(page, label);
    await page.getByText(`Done: ${label}`).waitFor();
  }
  await pressButton(page, 'Back');
}

export default [
  { name: 'sync-locked', prepare: (page) => navigateTo(page, 'Sync') },
  { name: 'sync-off', isPaid: true, prepare: (page) => navigateTo(page, 'Sync') },
  {
    name: 'sync-joining',
    isPaid: true,
    async prepare(page) {
      await page.evaluate(() => {
        vialnoteDev.adapters.syncDirectory.files.set('other.vialnote', new Uint8Array());
      });
      await pressSwitch(page);
      await page.getByText('Remind you on this phone too?').waitFor();
    },
  },
  {
    name: 'sync-on',
    data: 'stack',
    isMain: true,
    prepare: (page) => turnOn(page, 'iPad logs the first dose'),
  },
  {
    name: 'sync-attention',
    data: 'stack',
    height: 1150,
    prepare: (page) => turnOn(page, 'iPad adds the same compound', 'Folder goes missing'),
  },
  {
    name: 'sync-today',
    data: 'stack',
    async prepare(page) {
      await turnOn(page, 'iPad logs the first dose', 'iPad adds the same compound');
      await pressButton(page, 'Back');
    },
  },
  {
    name: 'sync-erase-question',
    data: 'stack',
    async prepare(page) {
      await turnOn(page);
      await navigateTo(page, 'EraseData');
      await pressButton(page, 'Erase this phone’s data');
    },
  },
] satisfies Scene[];
