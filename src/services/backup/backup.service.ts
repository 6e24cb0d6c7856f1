import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { z } from 'zod/v3';

import { selectAllRecords, selectAttachmentNames } from '@/db/queries/record.queries';
import { RECORD_TABLES } from '@/db/recordTables';
import { BACKUP_FORMAT, backupPreferencesSchema } from '@/domain/backup/backup';
import { RECORD_FORMAT_VERSION } from '@/domain/backup/recordFormat';
import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { UserError } from '@/domain/UserError';

import type { ServiceContext } from '../context';
import { getPreferences } from '../preferences.service';
import { defineStoredValue } from '../storedValue';
import { getBackupProvider } from './backupProvider';

const BASE64_EXPANSION = 4 / 3;

const storedLastBackupDate = defineStoredValue(
  'lastBackupDate',
  z.string().nullable().default(null),
);

interface BackupOptions {
  includesOriginals: boolean;
}

export function getLastBackupDate(context: ServiceContext): LocalDate | null {
  return storedLastBackupDate.read(context);
}

function assertBackupSize(byteCount: number, hasOriginals: boolean): void {
  if (byteCount <= MAX_BACKUP_BYTES) return;
  const limit = `${MAX_BACKUP_BYTES / 1_000_000} MB`;
  throw new UserError(`backup must be at most ${MAX_BACKUP_BYTES} bytes, received ${byteCount}`, {
    code: hasOriginals ? 'originalsTooLarge' : 'backupTooLarge',
    userMessage: hasOriginals
      ? `With your lab photos and PDFs, the backup would be larger than ${limit}. You can leave them out and keep all lab results.`
      : `Your data is larger than the ${limit} that a backup can hold. Export spreadsheets instead, or delete old advisor conversations.`,
  });
}

/** Never returns a file that is too large for `parseBackup`. */
export async function buildBackup(
  context: ServiceContext,
  { includesOriginals }: BackupOptions,
): Promise<Uint8Array> {
  const { db, clock, fileStore } = context;
  // Read before the first await, so that all tables are from one moment.
  const records = Object.fromEntries(
    RECORD_TABLES.map((entry) => [entry.name, selectAllRecords(db, entry)]),
  );
  const fileNames = [...(includesOriginals ? selectAttachmentNames(db) : [])].filter(
    (name) => fileStore.getFileSize(name) !== null,
  );
  const fileByteCount = fileNames.reduce(
    (sum, name) => sum + (fileStore.getFileSize(name) ?? 0),
    0,
  );
  assertBackupSize(fileByteCount * BASE64_EXPANSION, true);

  const files: Record<string, string> = {};
  for (const name of fileNames) files[name] = toBase64(await fileStore.readFile(name));
  const bytes = utf8fromString(
    JSON.stringify({
      format: BACKUP_FORMAT,
      version: RECORD_FORMAT_VERSION,
      createdAt: clock.getNow().toISOString(),
      preferences: backupPreferencesSchema.parse(getPreferences(context)),
      provider: getBackupProvider(context),
      records,
      files,
    }),
  );
  assertBackupSize(bytes.length, fileNames.length > 0);
  return bytes;
}

export async function shareBackup(context: ServiceContext, options: BackupOptions): Promise<void> {
  const today = toLocalDate(context.clock.getNow());
  await context.shareSheet.shareFile({
    name: `vialnote-backup-${today}.json`,
    mimeType: 'application/json',
    content: await buildBackup(context, options),
  });
  storedLastBackupDate.write(context, today);
}
