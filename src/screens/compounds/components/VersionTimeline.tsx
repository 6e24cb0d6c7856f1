import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { useColor } from '@/components/useColor';
import { listPeriods, type SchedulePeriod } from '@/domain/schedule/timeline';
import type { LocalDate } from '@/domain/time/localDate';
import { formatShortDate } from '@/lib/formatDate';
import { useScheduleText } from '@/screens/schedule/hooks/useScheduleText';
import type { CompoundDetail } from '@/services/compoundOverview.service';
import { useFormatter } from '@/store/hooks';

const COLLAPSED_COUNT = 4;

function formatPeriodDates({ version, lastDate }: SchedulePeriod, today: LocalDate): string {
  const firstDateText = formatShortDate(version.effectiveDate, today);
  if (lastDate === null) return `Since ${firstDateText}`;
  if (lastDate === version.effectiveDate) return firstDateText;
  return `${firstDateText} – ${formatShortDate(lastDate, today)}`;
}

export function VersionTimeline({ detail }: { detail: CompoundDetail }) {
  const { compound, timeline, today } = detail;
  const { formatAmount } = useFormatter();
  const { describeSchedule } = useScheduleText();
  const compoundColor = useColor(`compound-${compound.color}`);
  const [isExpanded, setIsExpanded] = useState(false);
  const periods = listPeriods(timeline, today).reverse();
  const shownPeriods = isExpanded ? periods : periods.slice(0, COLLAPSED_COUNT);
  if (periods.length === 0) return null;

  return (
    <View className="gap-1.5">
      <SectionTitle title="Schedule history" />
      <Card className="gap-0">
        {shownPeriods.map((period, index) => {
          const { version } = period;
          const isLast = index === shownPeriods.length - 1;
          return (
            <View key={version.id} accessible className="flex-row gap-3">
              <View className="items-center gap-1 pt-1">
                <View
                  className="size-3 rounded-full border-2 border-muted"
                  style={
                    index === 0 && { backgroundColor: compoundColor, borderColor: compoundColor }
                  }
                />
                {!isLast && <View className="w-0.5 grow rounded-full bg-separator" />}
              </View>
              <View className={isLast ? 'flex-1' : 'flex-1 pb-4'}>
                <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                  <Text variant="strong">
                    {version.isPaused ? 'Paused' : formatAmount(version.doseMicros, compound.unit)}
                  </Text>
                  <Text variant="secondary">{formatPeriodDates(period, today)}</Text>
                </View>
                {!version.isPaused && <Text variant="secondary">{describeSchedule(version)}</Text>}
              </View>
            </View>
          );
        })}
        {shownPeriods.length < periods.length && (
          <Button
            label={`Show all ${periods.length}`}
            variant="text"
            size="small"
            className="-mb-2 mt-2"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </View>
  );
}
