import { useMemo, useState } from 'react';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ChartHeadline } from '@/components/charts/ChartHeadline';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { PeriodControl } from '@/components/charts/PeriodControl';
import { TimeChart } from '@/components/charts/TimeChart';
import { useDoseMarkers } from '@/components/charts/useDoseMarkers';
import { FigureRow } from '@/components/FigureRow';
import { QueryContent } from '@/components/QueryContent';
import type { MeasurementType } from '@/domain/biometrics/biometric';
import {
  chooseInitialPeriod,
  getPeriodStartDate,
  getTimeAxis,
  type ChartPeriod,
} from '@/domain/charts/chartPeriod';
import type { ChartPoint } from '@/domain/charts/chartPoint';
import type { DateRange } from '@/domain/time/localDate';
import { describeBiometricChart } from '@/lib/describeBiometricChart';
import { BIOMETRIC_LABELS, formatBiometricValues, formatRecentDate } from '@/lib/formatBiometric';
import { joinDetails, pluralize } from '@/lib/formatText';
import type { BiometricChart } from '@/services/biometricChart.service';
import { useGetBiometricChartQuery } from '@/store/charts.api';
import { useFormatter, useTodayDate } from '@/store/hooks';

interface ChartContentProps {
  type: MeasurementType;
  chart: BiometricChart;
  period: ChartPeriod;
  showsFigures: boolean;
}

function ChartContent({ type, chart, period, showsFigures }: ChartContentProps) {
  const { points, unit, entryCount } = chart;
  const today = useTodayDate();
  const formatter = useFormatter();
  const startDate = getPeriodStartDate(period, today);
  const doseMarkers = useDoseMarkers(startDate ?? points[0]?.date);
  const [touchedPoint, setTouchedPoint] = useState<ChartPoint | null>(null);
  const selectedPoint = touchedPoint && points.includes(touchedPoint) ? touchedPoint : null;
  const shownPoint = selectedPoint ?? points.at(-1);
  const description = describeBiometricChart({ type, unit, points, period, today, formatter });
  const isPressure = type === 'bp';

  const spec = useMemo(
    () => ({
      points,
      markers: doseMarkers.markers,
      formatValue: (value: number) => formatter.formatNumber(value, 2),
      ...getTimeAxis(startDate, today, points[0]?.date),
    }),
    [points, doseMarkers, formatter, startDate, today],
  );

  return (
    <>
      <ChartHeadline
        caption={joinDetails(
          BIOMETRIC_LABELS[type],
          shownPoint && formatRecentDate(shownPoint.date, today),
        )}
        value={shownPoint ? formatBiometricValues(shownPoint.values, unit, formatter) : '–'}
        unit={unit}
        badge={description?.change && <Badge label={description.change} />}
      />
      <TimeChart
        spec={spec}
        seriesColors={isPressure ? ['accent', 'muted'] : ['accent']}
        markerColor={doseMarkers.color}
        summary={`${description?.summary}${doseMarkers.summary}`}
        emptyMessage="No entries in this period. Choose a longer one, or add an entry."
        selectedPoint={selectedPoint}
        onSelectPoint={setTouchedPoint}
      />
      {description && (
        <ChartLegend
          items={[
            isPressure && { label: 'Systolic', symbol: 'line', color: 'accent' },
            isPressure && { label: 'Diastolic', symbol: 'line', color: 'muted' },
            doseMarkers.legendItem,
          ]}
        />
      )}
      {description && showsFigures && (
        <FigureRow
          figures={[
            { label: 'Lowest', value: description.lowest },
            { label: 'Highest', value: description.highest },
            {
              label: pluralize(entryCount, 'Entry', 'Entries'),
              value: formatter.formatNumber(entryCount),
            },
          ]}
        />
      )}
    </>
  );
}

interface BiometricChartCardProps {
  type: MeasurementType;
  /** From the type's first entry to its latest. */
  dateRange: DateRange;
  showsFigures?: boolean;
}

export function BiometricChartCard({
  type,
  dateRange,
  showsFigures = false,
}: BiometricChartCardProps) {
  const today = useTodayDate();
  const [chosenPeriod, setChosenPeriod] = useState<ChartPeriod | null>(null);
  const period = chosenPeriod ?? chooseInitialPeriod(dateRange, today);
  const query = useGetBiometricChartQuery({ type, startDate: getPeriodStartDate(period, today) });

  return (
    <Card>
      <QueryContent query={query}>
        {(chart) => (
          <ChartContent type={type} chart={chart} period={period} showsFigures={showsFigures} />
        )}
      </QueryContent>
      <PeriodControl value={period} onChange={setChosenPeriod} />
    </Card>
  );
}
