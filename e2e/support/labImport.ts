import type { Page } from 'playwright-core';

import { navigateTo, pressButton } from './openApp';

export async function photographPages(page: Page, pageCount: number): Promise<void> {
  await page.evaluate(() => vialnoteDev.connectDemoProvider());
  await navigateTo(page, 'LabImport', { source: 'camera' });
  for (let count = 1; count <= pageCount; count += 1) {
    await pressButton(page, 'Take photo');
    await page.getByText(new RegExp(`^${count} pages? taken`)).waitFor();
  }
}

async function printPdf(page: Page, pageCount: number): Promise<Buffer> {
  const printPage = await page.context().browser()?.newPage();
  if (!printPage) throw new Error('page belongs to no browser');
  const pages = Array.from(
    { length: pageCount },
    (_, index) => `<h1>Results ${index + 1}</h1><p>Hematocrit 51.8 %</p>`,
  );
  await printPage.setContent(pages.join('<hr style="break-after: page">'));
  const pdf = await printPage.pdf({ format: 'A4', margin: { top: 60, left: 60, right: 60 } });
  await printPage.close();
  return pdf;
}

/** Picks a real PDF, which pdf.js then renders. */
export async function importPdf(page: Page, pageCount: number): Promise<void> {
  const buffer = await printPdf(page, pageCount);
  await page.evaluate(() => vialnoteDev.connectDemoProvider());
  const fileChooser = page.waitForEvent('filechooser');
  await navigateTo(page, 'LabImport', { source: 'pdf' });
  await (await fileChooser).setFiles({ name: 'labs.pdf', mimeType: 'application/pdf', buffer });
  await page
    .getByRole('checkbox', { name: 'Page 1', exact: true })
    .locator('img')
    .waitFor({ state: 'attached' });
}

export async function readPages(page: Page): Promise<void> {
  await pressButton(page, /^Read \d+ page/);
  await pressButton(page, 'Allow');
}
