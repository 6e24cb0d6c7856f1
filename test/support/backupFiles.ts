import type { RestoreChoices, RestorePreview } from '@/domain/backup/backup';
import { buildBackup } from '@/services/backup/backup.service';
import { openBackup, restoreBackup } from '@/services/backup/restore.service';
import type { ServiceContext } from '@/services/context';

import type { TestContext } from './createTestContext';

export async function createBackupText(
  context: ServiceContext,
  options = { includesOriginals: true },
) {
  return Buffer.from(await buildBackup(context, options)).toString();
}

export async function openBackupText(context: TestContext, content: string | Uint8Array) {
  context.documentPicker.queueDocument('backup.json', content);
  return (await openBackup(context)) as RestorePreview;
}

/** By default applies the settings, revives nothing and merges nothing. */
export async function restoreBackupText(
  context: TestContext,
  content: string | Uint8Array,
  choices: Partial<RestoreChoices> = {},
): Promise<number> {
  await openBackupText(context, content);
  return restoreBackup(context, {
    revivedKeys: [],
    mergedCompoundIds: [],
    includesPreferences: true,
    ...choices,
  });
}
