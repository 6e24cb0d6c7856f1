import type { SpreadsheetRow, Table } from './splitRows';

const ENGLISH_HEADERS = [
  'Reminded',
  'Name',
  'Dosage',
  'Taken',
  'Tags',
  'Interval',
  'Notes',
  'Reminded (ISO 8601)',
  'Taken (ISO 8601)',
];
const NOTE_INDEX = ENGLISH_HEADERS.indexOf('Notes');
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;

/** MedTimer translates its headers, except for the "ISO 8601" in the last two. */
export function isMedTimerHeader(headers: readonly string[]): boolean {
  return (
    headers.length === ENGLISH_HEADERS.length &&
    headers.slice(-2).every((header) => header.includes('ISO 8601'))
  );
}

const isComplete = ({ cells }: SpreadsheetRow) => INSTANT_PATTERN.test(cells.at(-2) ?? '');

function appendLine(row: SpreadsheetRow, { cells }: SpreadsheetRow): SpreadsheetRow {
  const joinedCell = `${row.cells.at(-1)}\n${cells[0]}`;
  return { ...row, cells: [...row.cells.slice(0, -1), joinedCell, ...cells.slice(1)] };
}

function joinNoteCells(row: SpreadsheetRow): SpreadsheetRow {
  const { cells } = row;
  if (!isComplete(row) || cells.length <= ENGLISH_HEADERS.length) return row;
  const note = cells.slice(NOTE_INDEX, -2).join('; ');
  return { ...row, cells: [...cells.slice(0, NOTE_INDEX), note, ...cells.slice(-2)] };
}

/** MedTimer quotes nothing, so a semicolon or line break in a note splits its row. */
export function repairMedTimerTable(rows: readonly SpreadsheetRow[]): Table {
  const joinedRows: SpreadsheetRow[] = [];
  for (const row of rows) {
    const previousRow = joinedRows.at(-1);
    const isContinuation =
      previousRow && !isComplete(previousRow) && row.cells.length < ENGLISH_HEADERS.length;
    if (isContinuation) joinedRows[joinedRows.length - 1] = appendLine(previousRow, row);
    else joinedRows.push(row);
  }
  return { headers: ENGLISH_HEADERS, rows: joinedRows.map(joinNoteCells) };
}
