import type { Page } from 'playwright-core';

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
  { name: 'data-import-preview', data: 'weekly', isMain: true, prepare: openPreview },
  { name: 'data-import-preview-full', data: 'weekly', height: 1950, prepare: openPreview },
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
