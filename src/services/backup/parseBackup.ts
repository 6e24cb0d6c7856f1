import { fromBase64 } from '@exodus/bytes/base64.js';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod/v3';

import { RECORD_TABLES, type RecordTableEntry } from '@/db/recordTables';
import {
  BACKUP_FORMAT,
  backupPreferencesSchema,
  type RecordsByTable,
} from '@/domain/backup/backup';
import { RECORD_FORMAT_VERSION, RECORD_TABLE_NAMES } from '@/domain/backup/recordFormat';
import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { isStoredFileName } from '@/domain/storedFileName';
import type { StoredRecord } from '@/domain/sync/recordChange';
import { UserError } from '@/domain/UserError';
import { RECORD_LABELS } from '@/lib/recordLabels';

import { backupProviderSchema } from './backupProvider';

export type Backup = ReturnType<typeof parseBackup>;

const identitySchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int().min(1),
});

const contentSchema = z.object({
  createdAt: z.string().datetime(),
  preferences: backupPreferencesSchema,
  provider: backupProviderSchema.nullable(),
  records: z.record(z.enum(RECORD_TABLE_NAMES), z.array(z.unknown())),
  files: z.record(z.string().refine(isStoredFileName), z.string()),
});

const NOT_A_BACKUP_MESSAGE =
  'This file is not a Vialnote backup. Choose a file whose name starts with “vialnote-backup”. For a spreadsheet, use Import instead.';

function createBackupError(code: string, userMessage: string): UserError {
  return new UserError(`backup was rejected with code ${code}`, { code, userMessage });
}

function createDamageError(description: string): UserError {
  return createBackupError(
    'invalidBackup',
    `This backup is damaged: ${description}. Nothing was changed. Try another copy of it, or an earlier backup.`,
  );
}

export function assertReadableSize(byteCount: number): void {
  if (byteCount <= MAX_BACKUP_BYTES) return;
  throw createBackupError(
    'backupTooLarge',
    `This file is larger than ${MAX_BACKUP_BYTES / 1_000_000} MB, so it cannot be a Vialnote backup.`,
  );
}

function parseBackupJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const isTruncated = text === '' || text.slice(0, 100).includes(`"${BACKUP_FORMAT}"`);
    throw isTruncated
      ? createBackupError(
          'truncatedBackup',
          'This backup is incomplete. It may not have finished downloading or copying. Get the file again, then retry.',
        )
      : createBackupError('notABackup', NOT_A_BACKUP_MESSAGE);
  }
}

function parseRecords(
  { name, schema, parents }: RecordTableEntry,
  rows: unknown[] | undefined,
  idsByTable: Map<string, Set<unknown>>,
): StoredRecord[] {
  if (!rows) throw createDamageError(`its list of ${RECORD_LABELS[name]}s is missing`);
  const ids = new Set<string>();
  idsByTable.set(name, ids);
  return rows.map((row, index) => {
    const createError = (fault: string) =>
      createDamageError(`${RECORD_LABELS[name]} ${index + 1} of ${rows.length} ${fault}`);
    const { data: record, error } = schema.safeParse(row);
    if (error) throw createError(`has an invalid “${error.issues[0]?.path[0] ?? 'content'}”`);
    if (ids.has(record.id)) throw createError('appears twice');
    for (const { key, parentTableName } of parents) {
      if (idsByTable.get(parentTableName)?.has(record[key])) continue;
      throw createError(`belongs to a ${RECORD_LABELS[parentTableName]} that is missing`);
    }
    ids.add(record.id);
    return record;
  });
}

function decodeFile([name, base64]: [string, string]): [string, Uint8Array] {
  try {
    return [name, fromBase64(base64)];
  } catch {
    throw createDamageError(`the lab original “${name}” cannot be read`);
  }
}

/** Validates the whole file. Throws a `UserError` that names the first fault. */
export function parseBackup(bytes: Uint8Array) {
  const json = parseBackupJson(legacyHookDecode(bytes, 'utf-8'));
  const identity = identitySchema.safeParse(json);
  if (!identity.success) throw createBackupError('notABackup', NOT_A_BACKUP_MESSAGE);
  if (identity.data.version > RECORD_FORMAT_VERSION) {
    throw createBackupError(
      'backupTooNew',
      'This backup was made by a newer version of Vialnote. Update the app, then restore it.',
    );
  }

  const { data: content, error } = contentSchema.safeParse(json);
  if (error) throw createDamageError(`“${error.issues[0]?.path.join('.')}” is invalid`);
  const idsByTable = new Map<string, Set<unknown>>();
  const records = Object.fromEntries(
    RECORD_TABLES.map((entry) => [
      entry.name,
      parseRecords(entry, content.records[entry.name], idsByTable),
    ]),
  ) as RecordsByTable;
  return { ...content, records, files: new Map(Object.entries(content.files).map(decodeFile)) };
}
