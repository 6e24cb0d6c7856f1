import Papa from 'papaparse';

export interface SpreadsheetRow {
  /** The 1-based line of the file on which the row starts. */
  lineNumber: number;
  /** Trimmed. */
  cells: string[];
}

export interface Table {
  /** Empty strings when the file has no header row. */
  headers: string[];
  /** The data rows below the header. */
  rows: SpreadsheetRow[];
}

/**
 * Papa Parse reads a quote after a space as text, and lets an unmatched quote consume the rest of
 * the file. This removes such spaces and makes an unmatched quote part of its cell's text.
 */
function repairQuotes(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\\n]`;
  const quotedCell = `("[^"]*(?:""[^"]*)*") *(?=${boundary}|$)`;
  const unmatchedCell = `("[^${delimiter}\\n]*)`;
  return text.replace(
    new RegExp(`(^|${boundary}) *(?:${quotedCell}|${unmatchedCell})`, 'g'),
    (_match, prefix: string, quoted: string | undefined, unmatched: string) =>
      prefix + (quoted ?? `"${unmatched.replaceAll('"', '""')}"`),
  );
}

function countLineBreaks(cell: string): number {
  return cell.includes('\n') ? cell.split('\n').length - 1 : 0;
}

/** `text` must use LF line ends. Rows without any content are omitted. */
export function splitRows(text: string, delimiter: string): SpreadsheetRow[] {
  const repairedText = text.includes('"') ? repairQuotes(text, delimiter) : text;
  const rows: SpreadsheetRow[] = [];
  let lineNumber = 1;
  for (const rawCells of Papa.parse<string[]>(repairedText, { delimiter, newline: '\n' }).data) {
    const cells = rawCells.map((cell) => cell.trim());
    if (cells.some(Boolean)) rows.push({ lineNumber, cells });
    lineNumber += rawCells.reduce((sum, cell) => sum + countLineBreaks(cell), 1);
  }
  return rows;
}
