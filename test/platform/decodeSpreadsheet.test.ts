import { decodeSpreadsheet } from '@/domain/import/file/decodeSpreadsheet';

// The phone presets install Expo's TextDecoder, which reads only UTF-8.
const TEXT = 'Date;Note\n2027-01-04;Œdème léger, 250 µg\n';

it.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['Windows-1252', Buffer.from(TEXT.replace('Œ', '\x8c'), 'latin1')],
])('decodes %s without a native decoder', (_encoding, bytes) => {
  expect(decodeSpreadsheet(new Uint8Array(bytes))).toBe(TEXT);
});
