import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import chardet from 'chardet';

import { MAX_SPREADSHEET_BYTES } from '../../limits';
import { UserError } from '../../UserError';

const SAVE_AS_CSV =
  '\n\nExcel: File, Save As, CSV UTF-8.\nNumbers: Export To, CSV.\nGoogle Sheets: Download, CSV.';

const UNSUPPORTED_FORMATS = [
  {
    name: 'zip',
    signature: [0x50, 0x4b, 0x03, 0x04],
    userMessage: `This is a workbook or a zip file, and Vialnote reads CSV. Unpack a zip file and choose a CSV file from it, or save the workbook as CSV.${SAVE_AS_CSV}`,
  },
  {
    name: 'xls',
    signature: [0xd0, 0xcf, 0x11, 0xe0],
    userMessage: `This is an Excel workbook, and Vialnote reads CSV.${SAVE_AS_CSV}`,
  },
  {
    name: 'pdf',
    signature: [0x25, 0x50, 0x44, 0x46],
    userMessage: 'This is a PDF, and Vialnote reads CSV here. Add a lab report under Labs.',
  },
  {
    name: 'json',
    signature: [0x7b],
    userMessage: 'This is not a CSV file. If it is a Vialnote backup, use Restore instead.',
  },
];

export function assertSpreadsheetSize(byteCount: number): void {
  if (byteCount <= MAX_SPREADSHEET_BYTES) return;
  throw new UserError(`byteCount must be at most ${MAX_SPREADSHEET_BYTES}, received ${byteCount}`, {
    code: 'spreadsheetTooLarge',
    userMessage: `This file is over ${MAX_SPREADSHEET_BYTES / 1_000_000} MB. Split it into smaller files and import them one by one.`,
  });
}

export function decodeSpreadsheet(bytes: Uint8Array): string {
  assertSpreadsheetSize(bytes.length);
  const format = UNSUPPORTED_FORMATS.find(({ signature }) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (format) {
    throw new UserError(`bytes must hold delimited text, received ${format.name}`, {
      code: 'notCsv',
      userMessage: format.userMessage,
    });
  }
  try {
    return legacyHookDecode(bytes, chardet.detect(bytes) ?? undefined);
  } catch (cause) {
    throw new UserError('the detected encoding has no decoder', {
      code: 'notCsv',
      userMessage: `Vialnote cannot read the text in this file. Save it again as CSV.${SAVE_AS_CSV}`,
      cause,
    });
  }
}
