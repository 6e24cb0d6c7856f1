import type { Page } from 'playwright-core';

import { navigateTo, openTab, pressButton } from '../support/openApp';
import type { Scene } from '../support/scene';

async function openDisclaimerStep(page: Page) {
  await pressButton(page, 'Get started');
  await page.getByRole('checkbox').click();
}

export default [
  { name: 'onboarding-welcome', data: 'fresh', isMain: true },
  {
    name: 'onboarding-import',
    data: 'fresh',
    prepare: (page) => pressButton(page, 'Import or restore'),
  },
  { name: 'onboarding-disclaimer', data: 'fresh', isMain: true, prepare: openDisclaimerStep },
  {
    name: 'onboarding-notifications',
    data: 'fresh',
    async prepare(page) {
      await openDisclaimerStep(page);
      await pressButton(page, 'Continue');
    },
  },
  { name: 'settings', isMain: true, height: 1340, prepare: (page) => openTab(page, 'Settings') },
  {
    name: 'settings-theme',
    async prepare(page) {
      await openTab(page, 'Settings');
      await pressButton(page, /^Theme/);
    },
  },
  {
    name: 'sheet-keyboard',
    data: 'stack',
    async prepare(page) {
      await pressButton(page, /^Semaglutide, /);
      await page.getByLabel('Note', { exact: true }).click();
      // Imitates the space that a keyboard leaves.
      await page.setViewportSize({ width: 390, height: 500 });
    },
  },
  { name: 'settings-disclaimer', prepare: (page) => navigateTo(page, 'Disclaimer') },
  {
    name: 'app-lock',
    async prepare(page) {
      await openTab(page, 'Settings');
      await page.getByRole('switch', { name: 'App lock' }).click();
      await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
      await page.evaluate(() => vialnoteDev.adapters.appLifecycle.setState('background'));
    },
  },
  {
    name: 'recovery-database',
    async prepare(page) {
      await page.evaluate(() => vialnoteDev.store.context.db.executeSql('DROP TABLE compounds'));
      await page.waitForTimeout(500);
      await page.reload();
      await page.getByText('Your log could not be opened').waitFor();
    },
  },
  {
    name: 'dev-panel',
    data: 'weekly',
    height: 1400,
    prepare: (page) => pressButton(page, 'Open the dev panel'),
  },
] satisfies Scene[];
