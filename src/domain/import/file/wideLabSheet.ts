import { findKnownMarker } from '../../labs/markerNames';
import { parseDateTime } from '../cells/parseDateTime';
import { findField } from '../importFields';
import { recognizeLayout, suggestLayout } from '../recognizeLayout';
import type { Table } from './splitRows';

// People keep labs in a grid of markers by dates. These functions give it one result per row.

const NAME_AND_UNIT_PATTERN = /^(.+?)\s*[(（[]([^(（[]*[/%][^(（[]*)[)）\]]$/;

/** Splits `Estradiol (pg/mL)`. Other brackets, as in `Lp(a)`, are part of the name. */
function splitMarkerLabel(label: string): [name: string, unit: string] {
  const [, name = label, unit = ''] = NAME_AND_UNIT_PATTERN.exec(label) ?? [];
  return [name, unit];
}

// Either order will do here. The file's own is decided when its rows are read.
const isDate = (text: string) =>
  Boolean(parseDateTime(text, () => 'dayFirst') ?? parseDateTime(text, () => 'monthFirst'));

export function isDateGridHeader(headers: readonly string[]): boolean {
  const { marker, date } = suggestLayout('lab', headers).columns;
  // With a "Date" cell, the row is a title such as "Name, Ann, Date, 2027-01-04".
  return marker !== undefined && date === undefined && headers.some(isDate);
}

/** Glucose alone is a meter's column, and a dose log stays one even with a lab value beside it. */
export function isMarkerGridHeader(headers: readonly string[]): boolean {
  const isLabMarker = (header: string) =>
    (findKnownMarker(splitMarkerLabel(header)[0])?.name ?? 'Glucose') !== 'Glucose';
  if (!headers.some(isLabMarker)) return false;
  const layout = recognizeLayout(headers);
  if (!layout) return suggestLayout('lab', headers).columns.date !== undefined;
  // A diary or a meter with an HbA1c column has at most that one lab marker.
  return layout.kind === 'biometric' && headers.filter(isLabMarker).length > 1;
}

/** Moves each filled cell of `valueIndexes` to a row of its own, labelled from its header. */
function unpivotColumns(
  { headers, rows }: Table,
  valueIndexes: number[],
  labelHeaders: string[],
  getLabels: (header: string) => string[],
): Table {
  const getOtherCells = (cells: readonly string[]) =>
    headers.flatMap((_, index) => (valueIndexes.includes(index) ? [] : [cells[index] ?? '']));
  return {
    headers: [...labelHeaders, 'Value', ...getOtherCells(headers)],
    rows: rows.flatMap(({ lineNumber, cells }) =>
      valueIndexes
        .filter((index) => /[^-–]/.test(cells[index] ?? ''))
        .map((index) => ({
          lineNumber,
          // Surplus cells stay, so that a row shifted by an unquoted comma is still rejected.
          cells: [
            ...getLabels(headers[index] ?? ''),
            cells[index] ?? '',
            ...getOtherCells(cells),
            ...cells.slice(headers.length),
          ],
        })),
    ),
  };
}

export function unpivotDateGrid(table: Table): Table {
  const dateIndexes = table.headers.flatMap((header, index) => (isDate(header) ? [index] : []));
  return unpivotColumns(table, dateIndexes, ['Date'], (header) => [header]);
}

export function unpivotMarkerGrid(table: Table): Table {
  const layout = suggestLayout('lab', table.headers);
  const noteIndex = suggestLayout('biometric', table.headers).columns.note;
  const markerIndexes = table.headers.flatMap((header, index) =>
    header && index !== noteIndex && !findField(layout, index) ? [index] : [],
  );
  return unpivotColumns(table, markerIndexes, ['Marker', 'Unit'], splitMarkerLabel);
}
