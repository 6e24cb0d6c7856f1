import type { Page } from 'playwright-core';

import { navigateTo, openTab, pressButton } from '../support/openApp';
import type { Scene } from '../support/scene';
import { seedGlucoseReadings } from '../support/seedReadings';

const openOverview = (page: Page) => openTab(page, 'Biometrics');
const selectSegment = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

async function openEditor(page: Page) {
  await openOverview(page);
  await pressButton(page, 'Add entry');
}

async function openGlucoseChart(
  page: Page,
  readingCount: number,
  intervalMinutes: number,
  period: string,
) {
  await seedGlucoseReadings(page, readingCount, intervalMinutes);
  await navigateTo(page, 'BiometricDetail', { type: 'glucose' });
  await selectSegment(page, period);
}

export default [
  { name: 'biometrics-overview', data: 'weekly', isMain: true, prepare: openOverview },
  { name: 'biometrics-empty', prepare: openOverview },
  {
    name: 'biometrics-pressure',
    data: 'stack',
    isMain: true,
    async prepare(page) {
      await navigateTo(page, 'BiometricDetail', { type: 'bp' });
      await selectSegment(page, '1Y');
      await page.getByRole('img', { name: /chart/ }).click();
    },
  },
  {
    name: 'biometrics-notes',
    data: 'weekly',
    prepare: (page) => navigateTo(page, 'BiometricDetail', { type: 'note' }),
  },
  { name: 'biometrics-one-point', prepare: (page) => openGlucoseChart(page, 1, 0, 'All') },
  { name: 'biometrics-two-points', prepare: (page) => openGlucoseChart(page, 2, 9_000, '1M') },
  { name: 'biometrics-ten-years', prepare: (page) => openGlucoseChart(page, 50_000, 105, 'All') },
  {
    name: 'biometrics-no-points',
    async prepare(page) {
      await seedGlucoseReadings(page, 2, 9_000);
      await page.evaluate(() => vialnoteDev.setNow('2027-04-01T09:00:00'));
      await navigateTo(page, 'BiometricDetail', { type: 'glucose' });
      await selectSegment(page, '1M');
    },
  },
  { name: 'biometrics-editor', data: 'weekly', isMain: true, prepare: openEditor },
  {
    name: 'biometrics-editor-note',
    async prepare(page) {
      await openEditor(page);
      await selectSegment(page, 'Note');
      await page.getByRole('checkbox', { name: 'Nausea' }).click();
      await page.getByRole('checkbox', { name: 'Fatigue' }).click();
    },
  },
  {
    name: 'biometrics-implausible',
    async prepare(page) {
      await openEditor(page);
      await selectSegment(page, 'Pressure');
      await page.getByLabel('Systolic').fill('78');
      await page.getByLabel('Diastolic').fill('121');
      await pressButton(page, 'Save');
    },
  },
] satisfies Scene[];
