import { useMemo, useState } from 'react';

import { Card } from '@/components/Card';
import { ChartHeadline } from '@/components/charts/ChartHeadline';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { PeriodControl } from '@/components/charts/PeriodControl';
import { TimeChart } from '@/components/charts/TimeChart';
import { useDoseMarkers } from '@/components/charts/useDoseMarkers';
import { Chip, ChipGroup } from '@/components/Chip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getPeriodStartDate, getTimeAxis, type ChartPeriod } from '@/domain/charts/chartPeriod';
import type { MarkerPoint, MarkerTrend } from '@/domain/labs/buildMarkerTrends';
import { getUnitKey } from '@/domain/labs/labUnits';
import { formatShortDate } from '@/lib/formatDate';
import { describeMarkerTrend, formatLabValue, formatTrendValue } from '@/lib/formatLab';
import { joinDetails } from '@/lib/formatText';
import type { MarkerDetail } from '@/services/labMarkers.service';
import { useFormatter, useTodayDate } from '@/store/hooks';

import { FlagBadge } from './FlagBadge';

/** Results that differ only by rounding after a unit conversion must look flat. */
const MIN_SPAN_RATIO = 0.2;

interface TrendChartProps {
  displayName: string;
  trend: MarkerTrend;
  period: ChartPeriod;
  showsDoses: boolean;
  selectedPoint: MarkerPoint | null;
  onSelectPoint: (point: MarkerPoint | null) => void;
}

function TrendChart({
  displayName,
  trend,
  period,
  showsDoses,
  ...selectionProps
}: TrendChartProps) {
  const today = useTodayDate();
  const formatter = useFormatter();
  const startDate = getPeriodStartDate(period, today);
  const doseMarkers = useDoseMarkers(showsDoses ? (startDate ?? trend.points[0]?.date) : undefined);
  const spec = useMemo(() => {
    const points = trend.points.filter(({ date }) => date >= (startDate ?? ''));
    return {
      points,
      markers: doseMarkers.markers,
      minSpanRatio: MIN_SPAN_RATIO,
      formatValue: (value: number) => formatTrendValue(value, formatter),
      ...getTimeAxis(startDate, today, points[0]?.date),
    };
  }, [trend, doseMarkers, formatter, startDate, today]);
  const { points } = spec;
  const hasConvertedPoint = points.some(
    ({ result }) => getUnitKey(result.unit) !== getUnitKey(trend.unit),
  );

  return (
    <>
      <TimeChart
        spec={spec}
        seriesColors={['foreground']}
        markerColor={doseMarkers.color}
        summary={`${describeMarkerTrend(displayName, points, today)}${doseMarkers.summary}`}
        emptyMessage="No results in this period. Choose a longer one."
        {...selectionProps}
      />
      {showsDoses && points.length > 0 && (
        <ChartLegend
          items={[
            points.some(({ bounds }) => bounds) && {
              label: 'Report’s range',
              symbol: 'band',
              color: 'accent',
            },
            hasConvertedPoint && {
              label: `Converted to ${trend.unit}`,
              symbol: 'line',
              color: 'foreground',
            },
            points.some(({ comparator }) => comparator) && {
              label: 'Reported as < or >',
              symbol: 'limit',
              color: 'foreground',
            },
            doseMarkers.legendItem,
          ]}
        />
      )}
    </>
  );
}

interface MarkerChartCardProps {
  marker: MarkerDetail;
  /** Makes the card a preview, without controls, whose headline opens the marker. */
  onOpen?: () => void;
}

export function MarkerChartCard({ marker, onOpen }: MarkerChartCardProps) {
  const { displayName, trends, results } = marker;
  const today = useTodayDate();
  const [period, setPeriod] = useState<ChartPeriod>('All');
  const [chosenUnit, setChosenUnit] = useState<string | null>(null);
  const [touchedPoint, setTouchedPoint] = useState<MarkerPoint | null>(null);
  const chosenTrend = trends.find(({ unit }) => unit === chosenUnit);
  const trend = chosenTrend ?? trends[0];
  const selectedPoint = touchedPoint && trend?.points.includes(touchedPoint) ? touchedPoint : null;
  const result = (selectedPoint ?? chosenTrend?.points.at(-1))?.result ?? results[0];
  if (!result) return null;

  const headline = (
    <ChartHeadline
      caption={joinDetails(
        onOpen && displayName,
        formatShortDate(result.date, today),
        !onOpen && result.labName,
      )}
      value={formatLabValue(result)}
      unit={result.unit}
      badge={<FlagBadge flag={result.flag} />}
    />
  );
  return (
    <Card>
      {onOpen ? <Touchable onPress={onOpen}>{headline}</Touchable> : headline}
      {trend && (
        <TrendChart
          displayName={displayName}
          trend={trend}
          period={period}
          showsDoses={!onOpen}
          selectedPoint={selectedPoint}
          onSelectPoint={setTouchedPoint}
        />
      )}
      {trend && !onOpen && <PeriodControl value={period} onChange={setPeriod} />}
      {trends.length > 1 && !onOpen && (
        <>
          <Text variant="secondary">
            Vialnote cannot convert between these units, so each has its own chart.
          </Text>
          <ChipGroup>
            {trends.map(({ unit }) => (
              <Chip
                key={unit}
                label={unit || 'No unit'}
                isSelected={unit === trend?.unit}
                onPress={() => setChosenUnit(unit)}
              />
            ))}
          </ChipGroup>
        </>
      )}
    </Card>
  );
}
