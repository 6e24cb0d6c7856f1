import type { DecimalSeparator } from '../../amount/parseDecimal';
import { detectDecimalSeparator, listAmbiguousNumbers } from '../../labs/labNumber';
import {
  MAX_LAB_RANGE_LENGTH,
  MAX_LAB_UNIT_LENGTH,
  MAX_LAB_VALUE_LENGTH,
  parseLabRow,
} from '../../labs/parseLabRow';
import { createKeywordMatcher } from '../cells/keywords';
import type { LabRecord } from '../importRecord';
import type { RowReader } from './RowReader';

const SPREADSHEET_ERROR_PATTERN = /^#[A-Z/\d]+[!?]?$/;
const EXPONENT_PATTERN = /^\d([.,]\d+)?e[+-]\d+$/i;
const FULL_WIDTH_PATTERN = /[！-～]/g;

const matchSeparatorName = createKeywordMatcher({ point: '', comma: '' });

function readValueText(row: RowReader): string {
  const text = (row.getText('value', MAX_LAB_VALUE_LENGTH) ?? row.requireCell('value')).replace(
    FULL_WIDTH_PATTERN,
    (character) => character.normalize('NFKC'),
  );
  if (SPREADSHEET_ERROR_PATTERN.test(text)) row.rejectCell('value', 'is a spreadsheet error');
  if (!EXPONENT_PATTERN.test(text)) return text;
  const plainText = String(Number(text.replace(',', '.')));
  return detectDecimalSeparator([text]) === ',' ? plainText.replace('.', ',') : plainText;
}

function readRangeText(row: RowReader): string {
  const rangeText = row.getText('range', MAX_LAB_RANGE_LENGTH);
  if (rangeText) return rangeText;
  const low = row.getName('refLow');
  const high = row.getName('refHigh');
  if (low && high) return `${low} - ${high}`;
  if (low) return `>= ${low}`;
  return high ? `<= ${high}` : '';
}

/** Vialnote's own export states the separator on each row, since reports differ in it. */
function readDecimalSeparator(row: RowReader, texts: string[]): DecimalSeparator {
  const separatorName = row.getKeyword('decimalSeparator', matchSeparatorName, 'point or comma');
  if (separatorName) return separatorName === 'point' ? '.' : ',';
  const [ambiguousNumber] = listAmbiguousNumbers(texts);
  if (ambiguousNumber) return row.getDecimalSeparator(ambiguousNumber);
  return row.file.getDecimalSeparator() ?? '.';
}

export function readLab(row: RowReader): LabRecord {
  const { zonedInstant, hasTime } = row.getInstant();
  const name = row.getName('marker') ?? row.requireCell('marker');
  const valueText = readValueText(row);
  const rangeText = readRangeText(row);
  const decimalSeparator = readDecimalSeparator(row, [valueText, rangeText]);
  const printedRow = {
    name,
    valueText,
    unit: row.getName('unit', MAX_LAB_UNIT_LENGTH) ?? '',
    rangeText,
    rangeIndex: row.getCell('rangeNumber')
      ? Math.ceil(row.getQuantity('rangeNumber').value) - 1
      : null,
    printedFlag: row.getName('printedFlag'),
  };
  return {
    kind: 'lab',
    lineNumber: row.lineNumber,
    report: {
      date: zonedInstant.localDate,
      collectedAt: hasTime ? zonedInstant.instant : null,
      utcOffsetMinutes: hasTime ? zonedInstant.utcOffsetMinutes : null,
      labName: row.getName('labName'),
      decimalSeparator,
    },
    result: parseLabRow(printedRow, decimalSeparator),
  };
}
