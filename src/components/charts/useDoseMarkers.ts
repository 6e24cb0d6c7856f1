import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';

import type { LocalDate } from '@/domain/time/localDate';
import { toInstant } from '@/domain/time/wallClock';
import type { ChartMarker } from '@/lib/charts/buildChartGeometry';
import { formatShortDate } from '@/lib/formatDate';
import { formatList } from '@/lib/formatText';
import { useGetDoseChangesQuery } from '@/store/charts.api';
import { useFormatter, useTodayDate } from '@/store/hooks';

import type { ColorName } from '../useColor';
import type { LegendItem } from './ChartLegend';

const MAX_SPOKEN_CHANGE_COUNT = 5;

interface DoseMarkers {
  markers: ChartMarker[];
  color: ColorName;
  legendItem: LegendItem | false;
  /** A sentence to append to the chart's spoken summary. */
  summary: string;
}

const NO_DOSE_MARKERS: DoseMarkers = {
  markers: [],
  color: 'muted',
  legendItem: false,
  summary: '',
};

/** The chosen compound's dose changes from `startDate` to today, ready for `TimeChart`. */
export function useDoseMarkers(startDate: LocalDate | undefined): DoseMarkers {
  const today = useTodayDate();
  const { formatAmount } = useFormatter();
  const { data } = useGetDoseChangesQuery(startDate ? { startDate, endDate: today } : skipToken);

  return useMemo(() => {
    if (!data?.compound || data.changes.length === 0) return NO_DOSE_MARKERS;
    const { name, unit, color } = data.compound;
    const spokenChanges = data.changes
      .slice(-MAX_SPOKEN_CHANGE_COUNT)
      .map(
        ({ date, doseMicros }) =>
          `${formatAmount(doseMicros, unit)} from ${formatShortDate(date, today)}`,
      );
    return {
      markers: data.changes.map(({ date, doseMicros }) => ({
        timeMs: toInstant(date, '00:00').getTime(),
        label: formatAmount(doseMicros, unit),
      })),
      color: `compound-${color}`,
      legendItem: { label: `${name} dose`, symbol: 'marker', color: `compound-${color}` },
      summary: ` ${name}: ${formatList(spokenChanges)}.`,
    };
  }, [data, formatAmount, today]);
}
