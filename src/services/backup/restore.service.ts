import type { RestoreChoices, RestorePreview } from '@/domain/backup/backup';
import { UserError } from '@/domain/UserError';

import type { ServiceContext } from '../context';
import { applyRestore } from './applyRestore';
import { assertReadableSize, parseBackup, type Backup } from './parseBackup';
import { previewRestore } from './previewRestore';

// Held here between the preview and the restore, because it is too large for the store.
const openBackups = new WeakMap<ServiceContext, Backup>();

/** Opens the system's picker and validates the file. Resolves to null when the user cancels. */
export async function openBackup(context: ServiceContext): Promise<RestorePreview | null> {
  const document = await context.documentPicker.pickDocument();
  if (!document) return null;
  try {
    assertReadableSize(document.byteCount);
    const backup = parseBackup(await document.readBytes());
    openBackups.set(context, backup);
    return previewRestore(context, backup);
  } finally {
    document.discard();
  }
}

export function closeBackup(context: ServiceContext): void {
  openBackups.delete(context);
}

/** Restores the open backup, and returns the number of records and lab originals added. */
export async function restoreBackup(
  context: ServiceContext,
  choices: RestoreChoices,
): Promise<number> {
  const backup = openBackups.get(context);
  if (!backup) {
    throw new UserError('restoreBackup requires an open backup', {
      code: 'backupNotOpen',
      userMessage: 'Choose the backup file again.',
    });
  }
  const addedCount = await applyRestore(context, backup, choices);
  closeBackup(context);
  return addedCount;
}
