import Papa from 'papaparse';

import type { DecimalSeparator } from '../amount/parseDecimal';
import { EVALUATED_TEXT_PATTERNS } from '../import/formulaEscape';
import type { RecordKind } from '../import/importRecord';
import { MAX_SPREADSHEET_BYTES, MAX_SPREADSHEET_ROWS } from '../limits';
import { splitIntoChunks } from '../splitIntoChunks';
import { EXPORT_COLUMNS, OPTIONAL_COLUMNS, type ExportCell } from './exportTables';

type Row = Partial<Record<string, ExportCell>>;

// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

/** Excel splits columns on semicolons wherever the decimal separator is a comma. */
function serializeRows(kind: RecordKind, rows: readonly Row[], separator: DecimalSeparator) {
  const fields = EXPORT_COLUMNS[kind].filter(
    (column) => !OPTIONAL_COLUMNS.includes(column) || rows.some((row) => row[column]),
  );
  const toText = (cell: ExportCell) =>
    typeof cell === 'number' ? String(cell).replace('.', separator) : (cell ?? '');
  const text = Papa.unparse(
    { fields, data: rows.map((row) => fields.map((field) => toText(row[field]))) },
    {
      delimiter: separator === ',' ? ';' : ',',
      escapeFormulae: EVALUATED_TEXT_PATTERNS[separator],
    },
  );
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}

/** Returns one file, or several when a single one would be too large to import. */
export function writeCsvFiles(
  kind: RecordKind,
  rows: readonly Row[],
  decimalSeparator: DecimalSeparator,
): Uint8Array[] {
  return splitIntoChunks(rows, MAX_SPREADSHEET_ROWS).flatMap((chunk) => {
    const bytes = serializeRows(kind, chunk, decimalSeparator);
    if (bytes.length <= MAX_SPREADSHEET_BYTES) return [bytes];
    return splitIntoChunks(chunk, Math.ceil(chunk.length / 2)).flatMap((half) =>
      writeCsvFiles(kind, half, decimalSeparator),
    );
  });
}
