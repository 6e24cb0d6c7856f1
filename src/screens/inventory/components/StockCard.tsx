import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { FigureRow, type Figure } from '@/components/FigureRow';
import { Text } from '@/components/Text';
import type { StockSummary } from '@/domain/stock/stockSummary';
import { isExpired } from '@/domain/stock/vial';
import { describeExpiry, describeForecast, describeVialDates } from '@/lib/describeStock';
import { pluralize } from '@/lib/formatText';
import { useFormatter, useTodayDate } from '@/store/hooks';

import { RemainingAmount } from './RemainingAmount';
import { VialGauge } from './VialGauge';

function buildFigures(summary: StockSummary, formatNumber: (value: number) => string): Figure[] {
  const { forecast, inStockVials } = summary;
  const isBeyondHorizon = forecast.type === 'beyondHorizon';
  const unopenedCount = inStockVials.filter(({ firstUsedDate }) => firstUsedDate === null).length;
  return [
    {
      value: `${formatNumber(forecast.doseCount)}${isBeyondHorizon ? '+' : ''}`,
      label: `${pluralize(forecast.doseCount, 'Dose')} left`,
    },
    forecast.type === 'runsOut'
      ? { value: String(forecast.daysLeft), label: `${pluralize(forecast.daysLeft, 'Day')} left` }
      : {
          value: isBeyondHorizon ? '2+' : '–',
          label: isBeyondHorizon ? 'Years left' : 'Days left',
        },
    { value: String(unopenedCount), label: 'Unopened' },
  ];
}

/** One compound: the vial that the next dose draws from, and the forecast over all of its vials. */
export function StockCard({ summary, title }: { summary: StockSummary; title: string }) {
  const { formatNumber } = useFormatter();
  const today = useTodayDate();
  const { compound, currentVial, isLow, remainingMicros, expiryWarningVial } = summary;
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <VialGauge vial={currentVial} color={compound.color} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="strong" className="shrink">
              {title}
            </Text>
            {isLow && (
              <Badge
                label={remainingMicros === 0 ? 'Out of stock' : 'Low stock'}
                tone={remainingMicros === 0 ? 'danger' : 'warning'}
              />
            )}
            {expiryWarningVial && (
              <Badge
                label={describeExpiry(expiryWarningVial, today) ?? ''}
                tone={isExpired(expiryWarningVial, today) ? 'danger' : 'warning'}
              />
            )}
          </View>
          <RemainingAmount vial={currentVial} unit={compound.unit} />
          {currentVial && <Text variant="secondary">{describeVialDates(currentVial, today)}</Text>}
        </View>
      </View>
      <FigureRow figures={buildFigures(summary, formatNumber)} />
      <Text variant="secondary" className="text-center">
        {describeForecast(summary, today)}
      </Text>
    </Card>
  );
}
