import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { IsoInstant } from '../../time/wallClock';

type KeyPart = string | number;

const textEncoder = new TextEncoder();

/** The hash only spreads keys; it protects nothing. Changing it would create duplicates. */
function hashKey(key: string): string {
  return bytesToHex(sha1(textEncoder.encode(key)));
}

/** Formats the first 30 of `digits` as a version 8 UUID. */
function formatUuid(digits: string): string {
  return `${digits.slice(0, 8)}-${digits.slice(8, 12)}-8${digits.slice(12, 15)}-8${digits.slice(15, 18)}-${digits.slice(18, 30)}`;
}

/** One key gives the same id on every import and every device. */
export function deriveId(...keyParts: KeyPart[]): string {
  return formatUuid(hashKey(keyParts.join('\n')));
}

/**
 * Returns a `deriveId` for keys that include an instant. The id starts with the instant's 17
 * digits, so a batch writes to few pages of the primary key's index, and the rest of the key,
 * which many rows share, is hashed once.
 */
export function createTimedIdDeriver(): (instant: IsoInstant, ...keyParts: KeyPart[]) => string {
  const hashesByKey = new Map<string, string>();
  return (instant, ...keyParts) => {
    const key = keyParts.join('\n');
    const hash = hashesByKey.get(key) ?? hashKey(key);
    hashesByKey.set(key, hash);
    return formatUuid(instant.replace(/\D/g, '') + hash);
  };
}
