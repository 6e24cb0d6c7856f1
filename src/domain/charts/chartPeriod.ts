import { subMonths } from 'date-fns/subMonths';

import { toLocalDate, type DateRange, type LocalDate } from '../time/localDate';
import { toInstant } from '../time/wallClock';

export const CHART_PERIODS = ['1M', '3M', '1Y', 'All'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

const MONTH_COUNTS = { '1M': 1, '3M': 3, '1Y': 12 };

/** Returns null for `All`, which has no lower bound. */
export function getPeriodStartDate(period: ChartPeriod, today: LocalDate): LocalDate | null {
  if (period === 'All') return null;
  return toLocalDate(subMonths(toInstant(today, '12:00'), MONTH_COUNTS[period]));
}

/** The time axis from `startDate` through today. Without `startDate`, it fits the points' days. */
export function getTimeAxis(
  startDate: LocalDate | null,
  today: LocalDate,
  firstPointDate?: LocalDate,
) {
  const axisStartDate = startDate ?? firstPointDate;
  return {
    startMs: axisStartDate ? toInstant(axisStartDate, '00:00').getTime() : undefined,
    endMs: startDate ? toInstant(today, '23:59').getTime() : undefined,
  };
}

/** Three months, unless the entries would fill only its last third, or none of it. */
export function chooseInitialPeriod(
  { startDate, endDate }: DateRange,
  today: LocalDate,
): ChartPeriod {
  const isWithin = (date: LocalDate, period: ChartPeriod) =>
    date >= (getPeriodStartDate(period, today) ?? '');
  if (!isWithin(endDate, '3M')) return 'All';
  return isWithin(startDate, '1M') ? '1M' : '3M';
}
