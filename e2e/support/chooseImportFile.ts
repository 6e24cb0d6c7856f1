import type { Page } from 'playwright-core';

import { navigateTo, pressButton } from './openApp';

/** Opens the Import screen and picks a file through the browser's file chooser. */
export async function chooseImportFile(page: Page, name: string, text: string): Promise<void> {
  await navigateTo(page, 'Import');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a CSV file'),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
