import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { z } from 'zod/v3';

import { getRecordTable } from '@/db/recordTables';
import { RECORD_TABLE_NAMES } from '@/domain/backup/recordFormat';
import type { RecordChange } from '@/domain/sync/recordChange';

/** The receiver applies one file in one synchronous transaction, so files stay small. */
const TARGET_PAYLOAD_LENGTH = 500_000;

const envelopeSchema = z.object({
  tableName: z.enum(RECORD_TABLE_NAMES),
  recordId: z.string(),
  updatedAt: z.number().int().safe(),
  deviceId: z.string(),
  record: z.unknown(),
});

/** Yields one payload of JSON lines per file. The only payload of no changes is empty. */
export function* encodeChanges(changes: Iterable<RecordChange>): Generator<Uint8Array> {
  let text = '';
  for (const change of changes) {
    if (text.length >= TARGET_PAYLOAD_LENGTH) {
      yield utf8fromString(text);
      text = '';
    }
    text += `${JSON.stringify(change)}\n`;
  }
  yield utf8fromString(text);
}

function parseChange(line: string): RecordChange | undefined {
  try {
    const change = envelopeSchema.parse(JSON.parse(line));
    const record =
      change.record === null ? null : getRecordTable(change.tableName).schema.parse(change.record);
    const isConsistent =
      !record || (record.id === change.recordId && record.updatedAt === change.updatedAt);
    return isConsistent ? { ...change, record } : undefined;
  } catch {
    return undefined;
  }
}

/** An invalid line is skipped and sets `isComplete` to false, so it cannot block the other lines. */
export function decodeChanges(payload: Uint8Array) {
  const lines = utf8toStringLoose(payload).split('\n').filter(Boolean);
  const changes = lines.flatMap((line) => parseChange(line) ?? []);
  return { changes, isComplete: changes.length === lines.length };
}
