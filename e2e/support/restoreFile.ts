import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from 'playwright-core';

import { navigateTo, pressButton } from './openApp';

export const FIXTURE_BACKUP = readFileSync(join(__dirname, '../../test/fixtures/backup-v1.json'));

/** Opens the Restore screen and picks a file with the content `buffer`. */
export async function pickBackupFile(page: Page, buffer: Buffer): Promise<void> {
  await navigateTo(page, 'Restore');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a backup file');
  await (
    await chooserPromise
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}
