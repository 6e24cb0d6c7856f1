import { MAX_SPREADSHEET_ROWS } from '../../limits';
import { UserError } from '../../UserError';
import { findUnitInHeader } from '../cells/units';
import { countKnownHeaders, recognizeLayout } from '../recognizeLayout';
import { mergeDateHeadings } from './dateHeadings';
import { decodeSpreadsheet } from './decodeSpreadsheet';
import { isMedTimerHeader, repairMedTimerTable } from './medTimer';
import { splitRows, type SpreadsheetRow, type Table } from './splitRows';
import {
  isDateGridHeader,
  isMarkerGridHeader,
  unpivotDateGrid,
  unpivotMarkerGrid,
} from './wideLabSheet';

export interface Spreadsheet extends Table {
  delimiter: string;
}

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 16_000;
const HEADER_SEARCH_ROW_COUNT = 40;
// Terminal colour codes, and control characters other than tab and line feed.
const CONTROL_PATTERN = /\x1b\[[\d;]*m|[\0-\x08\x0b-\x1f\x7f]/g;
const DATE_CELL_PATTERN = /^\d+[-./]\d+[-./]\d+/;
const SUMMARY_LABEL_PATTERN = /^(totals?|sum|summe|average):?$/i;

/** A header has known names; failing that, it is the first of the widest rows. */
function scoreHeader({ cells }: SpreadsheetRow): number {
  const filledCellCount = cells.filter(Boolean).length;
  const isRecognized = isMedTimerHeader(cells) || recognizeLayout(cells) !== null;
  if (isRecognized) return 1_000_000 + countKnownHeaders(cells) * 1_000 + filledCellCount;
  if (isDateGridHeader(cells) || isMarkerGridHeader(cells)) return 1_000 + filledCellCount;
  return cells.some((cell) => DATE_CELL_PATTERN.test(cell)) ? 0 : filledCellCount;
}

function findHeader(text: string) {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = splitRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter);
    const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
    const scores = leadingRows.map(scoreHeader);
    const score = Math.max(0, ...scores);
    // A row of one cell is a title, so the file has no header.
    const header = score > 1 ? leadingRows[scores.indexOf(score)] : undefined;
    const columnCount = Math.max(0, ...leadingRows.map(({ cells }) => cells.length));
    return { delimiter, header, columnCount, score };
  });
  // On a tie the later delimiter wins, since commas also occur as decimal separators.
  return candidates.reduce((best, candidate) =>
    (candidate.score - best.score || candidate.columnCount - best.columnCount) >= 0
      ? candidate
      : best,
  );
}

function isUnitRow({ cells }: SpreadsheetRow): boolean {
  return !cells.some((cell) => /\d/.test(cell)) && cells.some((cell) => findUnitInHeader(cell));
}

function isDataRow({ cells }: SpreadsheetRow, headers: readonly string[]): boolean {
  const isRepeatedHeader = cells.every((cell, index) => cell === headers[index]);
  const isSummary =
    SUMMARY_LABEL_PATTERN.test(cells[0] ?? '') &&
    !cells.some((cell) => DATE_CELL_PATTERN.test(cell));
  return !isRepeatedHeader && !isSummary && cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));
}

function assertRowCount(rowCount: number): void {
  if (rowCount > 0 && rowCount <= MAX_SPREADSHEET_ROWS) return;
  throw new UserError(`rowCount must be from 1 to ${MAX_SPREADSHEET_ROWS}, received ${rowCount}`, {
    code: rowCount === 0 ? 'spreadsheetEmpty' : 'spreadsheetTooLarge',
    userMessage:
      rowCount === 0
        ? 'This file is empty: it has no rows to import. Export or save it again.'
        : `This file has over ${MAX_SPREADSHEET_ROWS.toLocaleString('en-US')} rows. Split it into smaller files and import them one by one.`,
  });
}

function mergeUnitRow({ headers, rows }: Table): Table {
  const [firstRow] = rows;
  if (!firstRow || !isUnitRow(firstRow)) return { headers, rows };
  const headersWithUnits = headers.map((name, index) =>
    firstRow.cells[index] && !findUnitInHeader(name) ? `${name} (${firstRow.cells[index]})` : name,
  );
  return { headers: headersWithUnits, rows: rows.slice(1) };
}

/** Gives the table one header row, and rows that can each be read on their own. */
function normalizeTable({ headers, rows }: Table): Table {
  if (isMedTimerHeader(headers)) return repairMedTimerTable(rows);
  if (isDateGridHeader(headers)) return unpivotDateGrid({ headers, rows });
  const table = mergeUnitRow({ headers, rows: mergeDateHeadings(rows) });
  return isMarkerGridHeader(table.headers) ? unpivotMarkerGrid(table) : table;
}

function splitTable(text: string): Spreadsheet {
  const { delimiter, header, columnCount } = findHeader(text);
  const headers = header?.cells ?? Array<string>(columnCount).fill('');
  const rows = splitRows(text, delimiter).filter(
    (row) => row.lineNumber > (header?.lineNumber ?? 0) && isDataRow(row, headers),
  );
  return { delimiter, ...normalizeTable({ headers, rows }) };
}

/** Finds the table in a file. Throws a `UserError` when the file as a whole cannot be read. */
export function readSpreadsheet(bytes: Uint8Array): Spreadsheet {
  const text = decodeSpreadsheet(bytes).replace(/\r\n?/g, '\n').replace(CONTROL_PATTERN, '');
  const spreadsheet = splitTable(text);
  assertRowCount(spreadsheet.rows.length);
  return spreadsheet;
}
