import { parseTimeCell } from '../cells/parseDateTime';
import type { SpreadsheetRow } from './splitRows';

const DATE_HEADING_PATTERN = /\b(19|20)\d\d\b/;

/** Garmin writes each date on a row of its own, and starts the readings below it with a time. */
export function mergeDateHeadings(rows: SpreadsheetRow[]): SpreadsheetRow[] {
  const isHeading = ({ cells: [firstCell = '', ...otherCells] }: SpreadsheetRow) =>
    DATE_HEADING_PATTERN.test(firstCell) && !otherCells.some(Boolean);
  const [firstRow, secondRow] = rows;
  if (!firstRow || !isHeading(firstRow) || !parseTimeCell(secondRow?.cells[0] ?? '')) return rows;

  let dateText = '';
  return rows.flatMap((row) => {
    const [firstCell = '', ...otherCells] = row.cells;
    if (!isHeading(row)) return { ...row, cells: [`${dateText} ${firstCell}`, ...otherCells] };
    dateText = firstCell;
    return [];
  });
}
