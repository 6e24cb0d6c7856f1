import type { DecimalSeparator } from '@/domain/amount/parseDecimal';
import type { MarkerPoint, MarkerTrend } from '@/domain/labs/buildMarkerTrends';
import { normalizeLabText, NUMBER_SOURCE } from '@/domain/labs/labNumber';
import type { Comparator, LabFlag, ParsedLabRow } from '@/domain/labs/labReport';
import { getUnitKey } from '@/domain/labs/labUnits';
import { listPrintedRanges } from '@/domain/labs/parseReferenceRange';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import type { LocalDate } from '@/domain/time/localDate';

import type { Formatter } from './createFormatter';
import { formatShortDate } from './formatDate';
import { formatCount, formatDuration } from './formatText';

export const LAB_FLAG_LABELS: Record<LabFlag, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
  unknown: 'Not flagged',
};

const COMPARATOR_SYMBOLS: Record<Comparator, string> = { '<': '<', '<=': '≤', '>': '>', '>=': '≥' };

type PrintedValue = Pick<ParsedLabRow, 'valueText' | 'value' | 'comparator' | 'unit'>;

/** The printed digits with their comparator ("<0.50"), or a text result as printed. */
export function formatLabValue({ valueText, value, comparator }: PrintedValue): string {
  if (value === null) return valueText;
  const numberText = normalizeLabText(valueText).match(NUMBER_SOURCE)?.[0] ?? valueText;
  return `${comparator ? COMPARATOR_SYMBOLS[comparator] : ''}${numberText.replace('-', '−')}`;
}

/** "642 ng/dL" */
export function formatLabResult(result: PrintedValue): string {
  return `${formatLabValue(result)} ${result.unit}`.trim();
}

/** An axis value, rounded to four significant digits to hide the digits that a conversion adds. */
export function formatTrendValue(value: number, formatter: Formatter): string {
  return formatter.formatNumber(
    Math.abs(value) >= 1_000 ? Math.round(value) : Number(value.toPrecision(4)),
  );
}

/** "About 8.25 nmol/L". Null unless one of `trends` plots the result in another unit. */
export function describeConvertedResult(
  resultId: string,
  trends: readonly MarkerTrend[],
  formatter: Formatter,
): string | null {
  for (const { unit, points } of trends) {
    const point = points.find(({ result }) => result.id === resultId);
    const value = point?.values[0];
    if (!point || value === undefined || getUnitKey(point.result.unit) === getUnitKey(unit))
      continue;
    const prefix = point.comparator ? COMPARATOR_SYMBOLS[point.comparator] : 'About ';
    return `${prefix}${formatter.formatNumber(Number(value.toPrecision(3)))} ${unit}`;
  }
  return null;
}

/** "Range 38.5-50.0" as printed, with the user's choice among several. */
export function describePrintedRange(
  { rangeText, rangeIndex }: ParsedLabRow,
  decimalSeparator: DecimalSeparator,
): string {
  if (!rangeText) return 'No range printed';
  const ranges = listPrintedRanges(rangeText, decimalSeparator);
  const chosenRange = ranges.length > 1 && rangeIndex !== null ? ranges[rangeIndex] : undefined;
  return `Range ${chosenRange?.label ?? rangeText}`;
}

const MAX_SPOKEN_RESULT_COUNT = 6;

/** The spoken summary of a marker's chart. */
export function describeMarkerTrend(
  displayName: string,
  points: readonly MarkerPoint[],
  today: LocalDate,
): string {
  const results = points
    .slice(-MAX_SPOKEN_RESULT_COUNT)
    .map(
      ({ result }) =>
        `${formatShortDate(result.date, today)}: ${formatLabResult(result)}, ${LAB_FLAG_LABELS[result.flag].toLowerCase()}.`,
    );
  return [`${displayName} chart, ${formatCount(points.length, 'result')}.`, ...results].join(' ');
}

/** "14 h", "3 days 12 h" or "23 days": hours matter for a draw within a week of a dose. */
export function formatElapsedTime(durationMs: number): string {
  const remainderMs = durationMs % DAY_MS;
  const showsHours = durationMs >= 2 * DAY_MS && durationMs < 7 * DAY_MS && remainderMs >= HOUR_MS;
  return showsHours
    ? `${formatDuration(durationMs)} ${formatDuration(remainderMs)}`
    : formatDuration(durationMs);
}

function describeBounds(
  { refLow, refHigh }: ParsedLabRow,
  { formatNumberInput }: Formatter,
): string {
  if (refLow !== null && refHigh !== null)
    return `range ${formatNumberInput(refLow)} to ${formatNumberInput(refHigh)}`;
  if (refHigh !== null) return `upper limit ${formatNumberInput(refHigh)}`;
  return refLow === null ? 'no range' : `lower limit ${formatNumberInput(refLow)}`;
}

/** "Read as 5700, range 4000 to 11000". Ungrouped, so that it has one reading in any locale. */
export function describeParsedRow(row: ParsedLabRow, formatter: Formatter): string {
  if (row.value === null) return 'Kept as text, and not charted';
  const symbol = row.comparator ? COMPARATOR_SYMBOLS[row.comparator] : '';
  return `Read as ${symbol}${formatter.formatNumberInput(row.value)}, ${describeBounds(row, formatter)}`;
}
