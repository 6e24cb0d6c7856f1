import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FigureRow, type Figure } from '@/components/FigureRow';
import { Text } from '@/components/Text';
import type { LocalDate } from '@/domain/time/localDate';
import type { CountdownSummary } from '@/domain/today/todayOverview';
import { listAdherenceFigures } from '@/lib/describeHistory';
import { formatLongDate, formatShortDate } from '@/lib/formatDate';
import { joinDetails, pluralize } from '@/lib/formatText';
import { useFormatter } from '@/store/hooks';
import { useGetStockSummaryQuery } from '@/store/inventory.api';

import { ProgressRing } from './ProgressRing';

interface CountdownCardProps {
  summary: CountdownSummary;
  today: LocalDate;
}

/** A figure is left out until there is something to report. */
function useFigures({ summary, today }: CountdownCardProps): Figure[] {
  const { nextDose, lastTakenDate, adherence } = summary;
  const { currentData: stock } = useGetStockSummaryQuery(nextDose.compoundId);
  const figures: Figure[] = [];
  if (lastTakenDate) {
    const value = lastTakenDate === today ? 'Today' : formatShortDate(lastTakenDate, today);
    figures.push({ value, label: 'Last dose' });
  }
  figures.push(...listAdherenceFigures(adherence));
  if (stock) {
    const { doseCount } = stock.forecast;
    figures.push({
      value: String(doseCount),
      label: `${pluralize(doseCount, 'Dose')} left`,
      tone: stock.isLow ? 'warning' : undefined,
    });
  }
  return figures;
}

/** The summary of a day without doses. */
export function CountdownCard({ summary, today }: CountdownCardProps) {
  const formatter = useFormatter();
  const figures = useFigures({ summary, today });
  const { nextDose, remainingDays, progress } = summary;
  const { compound, doseMicros, date, dueAt } = nextDose;
  const caption = `${pluralize(remainingDays, 'day')} to go`;

  return (
    <Card className="items-center gap-4 px-3 pt-5">
      <ProgressRing
        size={172}
        progress={progress}
        accessibilityLabel={`${remainingDays} ${caption}`}
      >
        <Text variant="figure" maxFontSizeMultiplier={1} className="text-[46px] leading-[52px]">
          {remainingDays}
        </Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      </ProgressRing>
      <View accessible className="gap-0.5">
        <Text variant="headline" className="text-center">
          {compound.name} {formatter.formatAmount(doseMicros, compound.unit)}
        </Text>
        <Text variant="secondary" className="text-center">
          {joinDetails(formatLongDate(date, today), formatter.formatTimeOfInstant(new Date(dueAt)))}
        </Text>
      </View>
      {figures.length > 0 && <FigureRow figures={figures} />}
    </Card>
  );
}
