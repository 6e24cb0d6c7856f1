import type { Page } from 'playwright-core';

import { navigateTo, openTab, pressButton } from '../support/openApp';
import type { Scene } from '../support/scene';
import { seedGlucoseReadings } from '../support/seedReadings';

const LONG_NAME = 'Compounded tirzepatide with glycine and cyanocobalamin 10/5';

const choose = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name }).last().click();

async function openCompound(page: Page, name: string) {
  await navigateTo(page, 'Compounds');
  await pressButton(page, new RegExp(`^${name}.*Next`, 's'));
}

async function openEditor(page: Page, name: string) {
  await openCompound(page, name);
  await pressButton(page, 'Edit schedule');
}

async function addCompound(page: Page) {
  await navigateTo(page, 'CompoundEditor');
  await page.getByLabel('Name').fill(LONG_NAME);
  await page.getByLabel('Default dose').fill('2.5');
  await pressButton(page, 'Save and set schedule');
}

async function pauseSchedule(page: Page) {
  await openCompound(page, 'Semaglutide');
  await pressButton(page, 'Pause');
  await pressButton(page, 'Pause schedule');
}

export default [
  { name: 'compounds-empty', prepare: (page) => navigateTo(page, 'Compounds') },
  {
    name: 'compounds-list',
    data: 'stack',
    isMain: true,
    async prepare(page) {
      await openCompound(page, 'Vitamin B12');
      await pressButton(page, 'Delete compound');
      await pressButton(page, 'Delete and keep logs');
      await pauseSchedule(page);
      await pressButton(page, 'Back');
      await addCompound(page);
      await pressButton(page, /as needed/);
    },
  },
  {
    name: 'compounds-detail',
    data: 'weekly',
    isMain: true,
    height: 1100,
    prepare: (page) => openCompound(page, 'Semaglutide'),
  },
  { name: 'compounds-cycle', data: 'stack', prepare: (page) => openCompound(page, 'BPC-157') },
  {
    name: 'compounds-archived',
    data: 'weekly',
    async prepare(page) {
      await openCompound(page, 'Semaglutide');
      await pressButton(page, 'Delete compound');
      await pressButton(page, 'Delete and keep logs');
      await pressButton(page, /^Semaglutide/);
    },
  },
  {
    name: 'schedule-step',
    data: 'weekly',
    height: 1100,
    async prepare(page) {
      await openCompound(page, 'Semaglutide');
      await pressButton(page, /^Plan a step/);
    },
  },
  {
    name: 'compounds-locked',
    data: 'stack',
    async prepare(page) {
      await openCompound(page, 'BPC-157');
      await page.evaluate(() => {
        vialnoteDev.adapters.billing.setOwnedPlan(null);
        vialnoteDev.adapters.billing.notifyListeners();
      });
      await page.getByText('Locked', { exact: true }).waitFor();
    },
  },
  { name: 'compounds-paused', data: 'weekly', prepare: pauseSchedule },
  { name: 'compounds-editor', isMain: true, prepare: (page) => navigateTo(page, 'CompoundEditor') },
  {
    name: 'compounds-default-dose',
    data: 'weekly',
    async prepare(page) {
      await openCompound(page, 'Semaglutide');
      await pressButton(page, 'Edit compound');
      await page.getByLabel('Default dose').fill('0.75');
      await pressButton(page, 'Save compound');
    },
  },
  { name: 'schedule-new-free', height: 1000, prepare: addCompound },
  {
    name: 'schedule-cycle',
    data: 'stack',
    isMain: true,
    height: 1200,
    prepare: (page) => openEditor(page, 'BPC-157'),
  },
  {
    name: 'schedule-by-weekday',
    data: 'stack',
    isMain: true,
    height: 1400,
    async prepare(page) {
      await openEditor(page, 'Semaglutide');
      await page.getByRole('checkbox', { name: 'Thursday' }).click();
      await page.getByRole('switch', { name: 'Different times by day' }).click();
      await page.getByRole('checkbox', { name: 'Monday morning' }).click();
    },
  },
  {
    name: 'schedule-error',
    data: 'stack',
    async prepare(page) {
      await openEditor(page, 'Vitamin B12');
      await page.getByLabel('Days apart', { exact: true }).fill('3.5');
      await pressButton(page, 'Save schedule');
    },
  },
  {
    name: 'schedule-resume',
    data: 'weekly',
    async prepare(page) {
      await pauseSchedule(page);
      await page.evaluate(() => vialnoteDev.setNow('2027-02-01T09:00:00'));
      await page.getByText('Schedule paused').waitFor({ state: 'hidden' });
      await pressButton(page, 'Resume schedule');
    },
  },
  { name: 'history-empty', prepare: (page) => openTab(page, 'History') },
  {
    name: 'history-biometrics-only',
    async prepare(page) {
      await seedGlucoseReadings(page, 3, 240);
      await openTab(page, 'History');
    },
  },
  {
    name: 'history-calendar',
    data: 'stack',
    isMain: true,
    prepare: (page) => openTab(page, 'History'),
  },
  {
    name: 'history-past-day',
    data: 'stack',
    height: 1100,
    async prepare(page) {
      await openTab(page, 'History');
      await pressButton(page, 'Previous month');
      await choose(page, /missed/);
    },
  },
  {
    name: 'history-logged-twice',
    data: 'weekly',
    height: 1000,
    async prepare(page) {
      await page.evaluate(() => {
        vialnoteDev.adapters.databaseDriver.executeSql(
          `UPDATE dose_logs SET scheduled_date = '2026-12-31' WHERE scheduled_date = '2027-01-07'`,
        );
        vialnoteDev.refreshQueries();
      });
      await openTab(page, 'History');
      await choose(page, /^Thursday 7 January/);
    },
  },
  {
    name: 'history-filtered',
    data: 'stack',
    async prepare(page) {
      await openCompound(page, 'BPC-157');
      await pressButton(page, 'Show in History');
    },
  },
  {
    name: 'history-list',
    data: 'stack',
    isMain: true,
    async prepare(page) {
      await openTab(page, 'History');
      await choose(page, 'List');
    },
  },
] satisfies Scene[];
