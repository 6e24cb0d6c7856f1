import { subMonths } from 'date-fns/subMonths';

import { toLocalDate, type LocalDate } from '../time/localDate';

export const CHART_PERIODS = ['1M', '3M', '1Y', 'All'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

const MONTH_COUNTS = { '1M': 1, '3M': 3, '1Y': 12 };

/** Returns null for `All`, which has no lower bound. */
export function getPeriodStartDate(period: ChartPeriod, now: Date): LocalDate | null {
  return period === 'All' ? null : toLocalDate(subMonths(now, MONTH_COUNTS[period]));
}
