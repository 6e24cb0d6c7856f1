import type { Page } from 'playwright-core';

import type { DemoOutcome } from '../../dev/advisor/createDemoHttp';
import { formatCompleteReply } from '../../dev/advisor/scriptedResponses';
import { SAMPLE_LAB_REPORT } from '../../dev/labImport/sampleExtraction';
import { importPdf, photographPages, readPages } from '../support/labImport';
import { navigateTo, pressButton } from '../support/openApp';
import type { Scene } from '../support/scene';

async function selectPages(page: Page) {
  await photographPages(page, 3);
  await pressButton(page, 'Done');
  await page.getByRole('checkbox', { name: 'Page 2' }).click();
}

async function readWithOutcome(page: Page, outcome: DemoOutcome) {
  await selectPages(page);
  await page.evaluate((value) => vialnoteDev.demoProvider.setOutcome(value), outcome);
  await readPages(page);
}

async function reviewPages(page: Page) {
  await readWithOutcome(page, 'reply');
  await page.getByRole('heading', { name: 'Check the results' }).waitFor();
}

/** Answers each page with a collection date of its own. */
async function readTwoDraws(page: Page) {
  await selectPages(page);
  const streams = ['2026-12-29', '2026-10-01'].map((collectionDate) =>
    formatCompleteReply(JSON.stringify({ ...SAMPLE_LAB_REPORT, collectionDate })).join(''),
  );
  await page.evaluate((bodies) => {
    vialnoteDev.adapters.http.fetch = async () => new Response(bodies.shift());
  }, streams);
  await readPages(page);
  await page.getByRole('heading', { name: 'Choose a date' }).waitFor();
}

async function saveReport(page: Page) {
  await reviewPages(page);
  await pressButton(page, 'Save report');
  await page.getByRole('button', { name: /View original/ }).waitFor();
}

const scenes: Scene[] = [
  { name: 'lab-import-camera', isMain: true, prepare: (page) => photographPages(page, 2) },
  { name: 'lab-import-pages', isMain: true, prepare: selectPages },
  { name: 'lab-import-pdf', prepare: (page) => importPdf(page, 24) },
  {
    name: 'lab-import-consent',
    async prepare(page) {
      await selectPages(page);
      await pressButton(page, 'Read 2 pages');
    },
  },
  { name: 'lab-import-progress', prepare: (page) => readWithOutcome(page, 'timedOut') },
  { name: 'lab-import-no-vision', prepare: (page) => readWithOutcome(page, 'noVision') },
  { name: 'lab-import-dates', isMain: true, prepare: readTwoDraws },
  { name: 'lab-import-review', isMain: true, prepare: reviewPages },
  {
    name: 'lab-import-duplicate',
    async prepare(page) {
      await saveReport(page);
      await reviewPages(page);
    },
  },
  {
    name: 'lab-import-original',
    async prepare(page) {
      await saveReport(page);
      await pressButton(page, /View original/);
    },
  },
  {
    name: 'lab-import-camera-denied',
    async prepare(page) {
      await page.evaluate(() => void (vialnoteDev.adapters.camera.isPermissionGranted = false));
      await navigateTo(page, 'LabImport', { source: 'camera' });
    },
  },
];

export default scenes.map((scene) => ({ ...scene, isPaid: true }));
