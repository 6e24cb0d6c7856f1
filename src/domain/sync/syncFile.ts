import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { z } from 'zod/v3';

import { RECORD_FORMAT_VERSION } from '../backup/recordFormat';
import { isStoredFileName } from '../storedFileName';
import { SYNC_FILE_EXTENSION } from './syncFileLimits';

const SIGNATURE = 'vialnote-sync';
const PREAMBLE_PATTERN = new RegExp(`^${SIGNATURE} (\\d+) (\\d+)\n`);
const MAX_PREAMBLE_BYTES = 40;
const LINE_FEED = 0x0a;

const headerSchema = z.object({
  kind: z.enum(['changes', 'snapshot', 'attachment']),
  deviceId: z.string(),
  deviceName: z.string(),
  sequence: z.number().int(),
  writtenAt: z.string().datetime(),
  attachmentName: z.string().refine(isStoredFileName).nullable(),
});
export type SyncFileHeader = z.infer<typeof headerSchema>;

export type DecodedSyncFile =
  | { status: 'valid'; header: SyncFileHeader; payload: Uint8Array }
  | { status: 'corrupt' }
  | { status: 'newer' }
  | { status: 'unrelated' };

function concatBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/** `nonce` keeps the name unique even when a phone's state was rolled back. */
export function buildSyncFileName({ deviceId, sequence }: SyncFileHeader, nonce: string): string {
  return `${deviceId}_${String(sequence).padStart(8, '0')}_${nonce}${SYNC_FILE_EXTENSION}`;
}

/** Returns null when `fileKey` is opaque or does not name a file of `deviceId`. */
export function parseFileSequence(fileKey: string, deviceId: string): number | null {
  const [, suffix] = fileKey.split(`${deviceId}_`);
  return suffix ? parseInt(suffix, 10) : null;
}

/** False when `fileKey` is opaque. The key can be a URI whose path separators are escaped. */
export function isRenamedSyncFile(fileKey: string, deviceId: string): boolean {
  const fileName = fileKey.split(/\/|%2F|%3A/).at(-1) ?? '';
  return fileName.includes(deviceId) && !/^[\w-]+_\d+_\w{8}\.\w+$/.test(fileName);
}

/** Layout: signature, version and CRC-32 of the rest; a line of JSON; the payload. */
export function encodeSyncFile(header: SyncFileHeader, payload: Uint8Array): Uint8Array {
  const body = concatBytes(utf8fromString(`${JSON.stringify(header)}\n`), payload);
  const preamble = `${SIGNATURE} ${RECORD_FORMAT_VERSION} ${crc32(body)}\n`;
  return concatBytes(utf8fromString(preamble), body);
}

/** A file in transfer can be empty, cut inside the signature, or filled with zeros. */
function isIncompleteStart(start: string): boolean {
  return SIGNATURE.startsWith(start.slice(0, SIGNATURE.length)) || /^\0+$/.test(start);
}

export function decodeSyncFile(bytes: Uint8Array): DecodedSyncFile {
  const start = utf8toStringLoose(bytes.subarray(0, MAX_PREAMBLE_BYTES));
  const preamble = PREAMBLE_PATTERN.exec(start);
  if (!preamble) return { status: isIncompleteStart(start) ? 'corrupt' : 'unrelated' };
  if (Number(preamble[1]) > RECORD_FORMAT_VERSION) return { status: 'newer' };

  const body = bytes.subarray(preamble[0].length);
  if (crc32(body) !== Number(preamble[2])) return { status: 'corrupt' };
  const headerEnd = body.indexOf(LINE_FEED);
  try {
    const header = headerSchema.parse(JSON.parse(utf8toStringLoose(body.subarray(0, headerEnd))));
    return { status: 'valid', header, payload: body.subarray(headerEnd + 1) };
  } catch {
    return { status: 'corrupt' };
  }
}
