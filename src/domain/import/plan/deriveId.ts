import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

const textEncoder = new TextEncoder();

/**
 * A name-based UUID (version 8), so that one file gives the same ids on every import and every
 * device. The hash only spreads keys; it protects nothing. Changing it would create duplicates.
 */
export function deriveId(...keyParts: (string | number | null)[]): string {
  const hex = bytesToHex(sha1(textEncoder.encode(JSON.stringify(keyParts))));
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}
