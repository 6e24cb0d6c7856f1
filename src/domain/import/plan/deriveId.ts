import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { IsoInstant } from '../../time/wallClock';

type KeyPart = string | number;

const textEncoder = new TextEncoder();

/** The hash only spreads keys; it protects nothing. Changing it would create duplicates. */
function hashKey(keyParts: KeyPart[]): string {
  return bytesToHex(sha1(textEncoder.encode(keyParts.join('\n'))));
}

/** Formats the first 32 digits of `hex` as a version 8 UUID. */
function formatUuid(hex: string): string {
  const groups = [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
  ];
  return [...groups, hex.slice(20, 32)].join('-');
}

/** One key gives the same id on every import and every device. */
export function deriveId(...keyParts: KeyPart[]): string {
  return formatUuid(hashKey(keyParts));
}

/**
 * Like `deriveId`, but starts with the year and month of `instant`. A batch then writes to a few
 * pages of the primary key's index instead of all of them.
 */
export function deriveDatedId(instant: IsoInstant, ...keyParts: KeyPart[]): string {
  return formatUuid(instant.slice(0, 4) + instant.slice(5, 7) + hashKey([instant, ...keyParts]));
}
