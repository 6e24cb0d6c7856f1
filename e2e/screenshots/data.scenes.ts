import type { Page } from 'playwright-core';

import { buildDosesCsv } from '../../test/support/importFile';
import { chooseImportFile } from '../support/chooseImportFile';
import { navigateTo, pressButton } from '../support/openApp';
import type { Scene } from '../support/scene';

const SHOT_LOG = `Date,Shot,Time,Site,Shot Notes,Pain Level,Recorded Weight (lbs),Calories,Day Notes
2026-09-07,Tirzepatide 2.5 mg,19:00,Stomach - Upper Left,,1,201.4,,
2026-09-08,,,,,,200.8,1650,Tired
2026-09-14,Tirzepatide 2.5 mg,19:10,Thigh - Left,,0,1994,,
2026-09-31,Tirzepatide 2.5 mg,19:00,Thigh - Right,,0,,,
2026-09-28,Tirzepatide 5.0 mg,18:45,Stomach - Upper Left,,2,197.0,,
2026-09-28,Tirzepatide 5.0 mg,18:45,Stomach - Upper Left,,2,197.2,,
`;

async function openPreview(page: Page) {
  await chooseImportFile(page, 'shot-log.csv', SHOT_LOG);
  await page.getByText('How the file was read').waitFor();
}

function chooseAndWait(name: string, text: string, expectedText: string | RegExp) {
  return async (page: Page) => {
    await chooseImportFile(page, name, text);
    await page.getByText(expectedText).waitFor();
  };
}

/** Holds a large import before its second batch, until `resumeImport`. */
async function startLargeImport(page: Page) {
  await chooseImportFile(page, 'doses.csv', buildDosesCsv(12_000));
  await page.getByText('How the file was read').waitFor();
  await page.evaluate(() => {
    const { db } = vialnoteDev.store.context;
    const { setTimeout: scheduleTimer } = window;
    window.setTimeout = ((callback: () => void, delayMs?: number) => {
      const hasLogs = db.executeSql('SELECT 1 FROM dose_logs LIMIT 1').rows.length > 0;
      if (delayMs !== 0 || !hasLogs) return scheduleTimer(callback, delayMs);
      window.setTimeout = scheduleTimer;
      window.addEventListener('resumeImport', callback, { once: true });
      return 0;
    }) as typeof setTimeout;
  });
  await pressButton(page, /^Import \d/);
  await page.getByText('5,000 of 12,000 entries').waitFor();
}

function resumeImport(page: Page) {
  return page.evaluate(() => window.dispatchEvent(new Event('resumeImport')));
}

export default [
  { name: 'data', data: 'stack', isMain: true, prepare: (page) => navigateTo(page, 'Data') },
  { name: 'data-empty', height: 1050, prepare: (page) => navigateTo(page, 'Data') },
  {
    name: 'data-sample-pack',
    async prepare(page) {
      await navigateTo(page, 'Data');
      await pressButton(page, /Save sample pack/);
    },
  },
  { name: 'data-import', prepare: (page) => navigateTo(page, 'Import') },
  { name: 'data-import-workbook', prepare: chooseAndWait('log.xlsx', 'PK\x03\x04', /a workbook/) },
  {
    name: 'data-import-columns',
    prepare: chooseAndWait(
      'paino.csv',
      'Date;Paino;Huomautus\n14.12.2026;82,1;\n21.12.2026;81,7;Aamulla',
      'What is in this file?',
    ),
  },
  {
    name: 'data-import-question',
    prepare: chooseAndWait('scale.csv', 'Date,Weight (kg)\n01/02/2026,82.1', /month come first/),
  },
  {
    name: 'data-import-person',
    prepare: chooseAndWait(
      'scale.csv',
      'Time,Family Members,WEIGHT (kg)\n2026-12-14 07:12,Me,82.4\n2026-12-14 07:15,Guest,61.1',
      /these people/,
    ),
  },
  { name: 'data-import-preview', data: 'weekly', isMain: true, prepare: openPreview },
  { name: 'data-import-preview-full', data: 'weekly', height: 1950, prepare: openPreview },
  { name: 'data-import-progress', prepare: startLargeImport },
  {
    name: 'data-import-stopped',
    async prepare(page) {
      await startLargeImport(page);
      await pressButton(page, 'Cancel');
      await resumeImport(page);
      await page.getByText('Import stopped').waitFor();
    },
  },
  {
    name: 'data-import-disk-full',
    async prepare(page) {
      await startLargeImport(page);
      await page.evaluate(() =>
        vialnoteDev.store.context.db
          .executeSql(`CREATE TRIGGER fail_insert BEFORE INSERT ON dose_logs
          BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`),
      );
      await resumeImport(page);
      await page.getByText('The import did not finish').waitFor();
    },
  },
  {
    name: 'data-import-result',
    async prepare(page) {
      await openPreview(page);
      await pressButton(page, /^Import \d/);
      await page.getByText(/entries imported/).waitFor();
    },
  },
  {
    name: 'data-report',
    data: 'stack',
    isMain: true,
    prepare: (page) => navigateTo(page, 'Report'),
  },
  { name: 'data-report-empty', prepare: (page) => navigateTo(page, 'Report') },
] satisfies Scene[];
