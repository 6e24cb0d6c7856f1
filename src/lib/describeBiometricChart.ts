import type { MeasurementType } from '@/domain/biometrics/biometric';
import { getPeriodStartDate, type ChartPeriod } from '@/domain/charts/chartPeriod';
import type { ChartPoint } from '@/domain/charts/chartPoint';
import { countDaysBetween, type LocalDate } from '@/domain/time/localDate';

import type { Formatter } from './createFormatter';
import {
  BIOMETRIC_LABELS,
  formatBiometricChange,
  formatBiometricValues,
  formatRecentDate,
} from './formatBiometric';

const PERIOD_NAMES = { '1M': 'a month', '3M': '3 months', '1Y': 'a year' };
/** Entries that span less of the period are described by their first date instead of its name. */
const MIN_PERIOD_COVERAGE = 0.85;

interface ChartContent {
  type: MeasurementType;
  unit: string;
  points: readonly ChartPoint[];
  period: ChartPeriod;
  today: LocalDate;
  formatter: Formatter;
}

function describeSpan(
  { period, today }: ChartContent,
  first: ChartPoint,
  last: ChartPoint,
): string {
  const periodDays = countDaysBetween(getPeriodStartDate(period, today) ?? first.date, today);
  const isCovered = countDaysBetween(first.date, last.date) >= periodDays * MIN_PERIOD_COVERAGE;
  if (period !== 'All' && isCovered) return `in ${PERIOD_NAMES[period]}`;
  return first.date === today ? 'today' : `since ${formatRecentDate(first.date, today)}`;
}

/** The texts around a chart, or null without points. `change` is null for a single point. */
export function describeBiometricChart(content: ChartContent) {
  const { type, unit, points, today, formatter } = content;
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const formatValues = (values: number[]) => formatBiometricValues(values, unit, formatter);
  // Pressure is ranked by its systolic value, so that each figure is a reading that was taken.
  const sortedValues = points
    .map(({ values }) => values)
    .sort(([left = 0], [right = 0]) => left - right);
  const lowest = formatValues(sortedValues[0] ?? []);
  const highest = formatValues(sortedValues.at(-1) ?? []);
  const changes = last.values.map((value, index) => value - (first.values[index] ?? 0));
  const changeText = formatBiometricChange(changes, unit, formatter);
  const amountText = type === 'bp' ? changeText : `${changeText} ${unit}`;
  const change =
    first === last
      ? null
      : `${/[1-9]/.test(changeText) ? amountText : 'No change'} ${describeSpan(content, first, last)}`;

  const latestText = `${BIOMETRIC_LABELS[type]} chart. Latest: ${formatValues(last.values)} ${unit}, ${formatRecentDate(last.date, today)}.`;
  const summary = change
    ? `${latestText} ${change}. Lowest ${lowest}, highest ${highest}.`
    : latestText;
  return { change, lowest, highest, summary };
}
