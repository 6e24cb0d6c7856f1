import { detectDecimalSeparator } from '../labs/labNumber';
import type { ParsedLabRow, PrintedLabRow } from '../labs/labReport';
import { getMarkerKey } from '../labs/markerNames';
import { parseLabRow } from '../labs/parseLabRow';

function getResultKey({ name, comparator, value, valueText }: ParsedLabRow): string {
  return JSON.stringify([getMarkerKey(name), comparator, value ?? valueText.toLowerCase()]);
}

/** Counts the `rows` whose marker and value are also among `savedRows`, however they are printed. */
export function countRepeatedRows(
  rows: readonly PrintedLabRow[],
  savedRows: readonly ParsedLabRow[],
): number {
  const texts = rows.flatMap(({ valueText, rangeText }) => [valueText, rangeText]);
  const separator = detectDecimalSeparator(texts) ?? '.';
  const savedKeys = new Set(savedRows.map(getResultKey));
  return rows.filter((row) => savedKeys.has(getResultKey(parseLabRow(row, separator)))).length;
}
