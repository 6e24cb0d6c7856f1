import type { DecimalSeparator } from '../amount/parseDecimal';
import { computeLabFlag } from './computeLabFlag';
import type { ParsedLabRow, PrintedLabRow, ResultKind } from './labReport';
import { parseLabValue } from './parseLabValue';
import { parseReferenceRange } from './parseReferenceRange';

export const MAX_LAB_UNIT_LENGTH = 30;
export const MAX_LAB_VALUE_LENGTH = 200;
export const MAX_LAB_RANGE_LENGTH = 500;
export const MAX_LAB_ROW_COUNT = 300;

/** A urine strip prints a number for a positive result, but its range still reads "negative". */
const QUALITATIVE_RANGE_PATTERN = /^n[eé]g/i;

function getResultKind({
  value,
  unit,
  rangeText,
  refLow,
  refHigh,
}: Omit<ParsedLabRow, 'kind'>): ResultKind {
  const hasBounds = refLow !== null || refHigh !== null;
  if (!hasBounds && (value === null || QUALITATIVE_RANGE_PATTERN.test(rangeText)))
    return 'qualitative';
  return unit.startsWith('%') ? 'percentage' : 'quantity';
}

/** Adds the parsed value, the bounds and the flag to a row, and keeps its printed text. */
export function parseLabRow(row: PrintedLabRow, decimalSeparator: DecimalSeparator): ParsedLabRow {
  const labValue = parseLabValue(row.valueText, decimalSeparator);
  const range = parseReferenceRange(row.rangeText, decimalSeparator, row.rangeIndex);
  const parsedRow = {
    name: row.name.trim(),
    valueText: row.valueText.trim(),
    value: labValue?.value ?? null,
    comparator: labValue?.comparator ?? null,
    unit: row.unit.trim() || (labValue?.trailingUnit ?? ''),
    rangeText: row.rangeText.trim(),
    rangeIndex: row.rangeIndex,
    refLow: range?.low ?? null,
    refHigh: range?.high ?? null,
    printedFlag: row.printedFlag,
    flag: labValue && range ? computeLabFlag(labValue, range) : 'unknown',
  };
  return { ...parsedRow, kind: getResultKind(parsedRow) };
}
