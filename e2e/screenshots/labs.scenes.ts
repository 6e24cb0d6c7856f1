import type { Page } from 'playwright-core';

import { fillLabRow } from '../support/journey';
import { navigateTo, pressButton } from '../support/openApp';
import type { Scene } from '../support/scene';

const openLabs = (page: Page) => navigateTo(page, 'Labs');
const openMarker = (qualifiedName: string) => (page: Page) =>
  navigateTo(page, 'LabMarker', { qualifiedName });

async function openReports(page: Page) {
  await openLabs(page);
  await page.getByRole('radio', { name: 'Reports' }).click();
}

export default [
  { name: 'labs-markers', data: 'stack', isMain: true, prepare: openLabs },
  { name: 'labs-empty', isPaid: true, prepare: openLabs },
  { name: 'labs-locked', prepare: openLabs },
  {
    name: 'labs-add',
    data: 'stack',
    async prepare(page) {
      await openLabs(page);
      await pressButton(page, 'Add lab report');
    },
  },
  { name: 'labs-reports', data: 'stack', prepare: openReports },
  {
    name: 'labs-report',
    data: 'stack',
    isMain: true,
    async prepare(page) {
      await openReports(page);
      await pressButton(page, /^3 January 2027/);
    },
  },
  {
    name: 'labs-marker',
    data: 'stack',
    isMain: true,
    height: 1300,
    prepare: openMarker('TESTOSTERONE, TOTAL, MS'),
  },
  { name: 'labs-marker-limit', data: 'stack', prepare: openMarker('ESTRADIOL') },
  { name: 'labs-marker-two-units', data: 'stack', prepare: openMarker('Vitamin D') },
  { name: 'labs-marker-text', data: 'stack', prepare: openMarker('Protein, urine (qualitative)') },
  {
    name: 'labs-marker-name',
    data: 'stack',
    async prepare(page) {
      await openMarker('HEMATOCRIT')(page);
      await pressButton(page, 'Rename or merge');
    },
  },
  {
    name: 'labs-editor',
    isPaid: true,
    isMain: true,
    async prepare(page) {
      await navigateTo(page, 'LabReportEditor');
      await fillLabRow(page, 1, ['Hematocrit', '51.8', '%', '38.5-50.0']);
      await pressButton(page, 'Add result');
      await page.getByLabel('Marker, row 2').fill('Testo');
    },
  },
  {
    name: 'labs-editor-questions',
    isPaid: true,
    height: 1480,
    async prepare(page) {
      await navigateTo(page, 'LabReportEditor');
      await fillLabRow(page, 1, ['Estradiol', '48', 'pg/mL', 'Follicular 19-144; Luteal 56-214']);
      await fillLabRow(page, 2, ['Leukocytes', '5,700', '/µL', '4,000 - 11,000']);
      await fillLabRow(page, 3, ['', '5..3', '', '50-10']);
      await pressButton(page, 'Save report');
    },
  },
] satisfies Scene[];
