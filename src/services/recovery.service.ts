import { UserError } from '@/domain/UserError';

import type { ServiceContext } from './context';

/** Opens and migrates the database, or throws the reason why it cannot be used. */
export function checkDatabase(context: ServiceContext): true {
  context.db.executeSql('SELECT 1 FROM compounds LIMIT 1');
  return true;
}

/** Shares the database file, then its write-ahead log if it has one. */
export async function saveDatabaseCopy({
  databaseDriver,
  shareSheet,
}: ServiceContext): Promise<void> {
  const files = await databaseDriver.readFiles();
  if (files.length === 0) {
    throw new UserError('readFiles returned no database file', {
      code: 'databaseFileMissing',
      userMessage: 'There is no saved log on this phone to copy.',
    });
  }
  for (const { name, bytes } of files) {
    await shareSheet.shareFile({ name, mimeType: 'application/octet-stream', content: bytes });
  }
}
