import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FigureRow, type Figure } from '@/components/FigureRow';
import { Text } from '@/components/Text';
import type { DoseLog } from '@/domain/dose/doseLog';
import type { ScheduleStep } from '@/domain/schedule/carryEdit';
import { previewSchedule, type SchedulePreview } from '@/domain/schedule/previewSchedule';
import { countDaysBetween } from '@/domain/time/localDate';
import { describePattern } from '@/lib/describeSchedule';
import { formatDatePattern, formatMediumDate, formatShortDate } from '@/lib/formatDate';
import { formatCount, formatList, joinDetails } from '@/lib/formatText';
import { useTodayDate } from '@/store/hooks';

function PreviewGrid({ days }: Pick<SchedulePreview, 'days'>) {
  const doseDates = days.flatMap(({ date, doseCount }) =>
    doseCount > 0 ? formatDatePattern(date, 'EEEE d MMMM') : [],
  );
  const weeks = [days.slice(0, 7), days.slice(7)];
  return (
    <View
      accessible
      role="img"
      aria-label={`Dose days: ${formatList(doseDates) || 'none'}`}
      className="gap-1"
    >
      <View className="flex-row gap-1">
        {days.slice(0, 7).map(({ date }) => (
          <Text key={date} variant="overline" className="flex-1 text-center">
            {formatDatePattern(date, 'EEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-1">
          {week.map(({ date, doseCount }) => (
            <View
              key={date}
              className={`min-h-10 flex-1 items-center justify-center rounded-xl ${doseCount > 0 ? 'bg-accent-tint' : ''}`}
            >
              <Text
                variant={doseCount > 0 ? 'label' : 'secondary'}
                tone={doseCount > 0 ? 'accent' : 'muted'}
                maxFontSizeMultiplier={1.4}
              >
                {formatDatePattern(date, 'd')}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface PreviewCardProps {
  edit: ScheduleStep;
  laterSteps: readonly ScheduleStep[];
  lastTakenLog: DoseLog | null;
}

export function PreviewCard({ edit, laterSteps, lastTakenLog }: PreviewCardProps) {
  const today = useTodayDate();
  const { days, nextDates } = previewSchedule(edit, laterSteps, lastTakenLog);
  const doseCount = days.reduce((total, day) => total + day.doseCount, 0);
  const firstDate = days[0]?.date ?? today;
  const period =
    firstDate === today ? 'Next two weeks' : `Two weeks from ${formatShortDate(firstDate, today)}`;
  const [nextDate] = nextDates;

  const figures: Figure[] = [];
  if (lastTakenLog) {
    figures.push({ label: 'Last dose', value: formatShortDate(lastTakenLog.localDate, today) });
  }
  // The doses between now and a later step are not part of this preview.
  if (lastTakenLog && nextDate && edit.effectiveDate === today) {
    const gapDays = countDaysBetween(lastTakenLog.localDate, nextDate);
    figures.push(
      { label: 'Next dose', value: formatShortDate(nextDate, today) },
      { label: 'Between them', value: gapDays > 0 ? formatCount(gapDays, 'day') : 'Same day' },
    );
  } else if (lastTakenLog && nextDate) {
    figures.push({ label: 'First changed dose', value: formatShortDate(nextDate, today) });
  }

  return (
    <Card>
      <View>
        <Text variant="strong" role="heading">
          {describePattern(edit.definition, today)}
        </Text>
        <Text variant="secondary">{joinDetails(period, formatCount(doseCount, 'dose'))}</Text>
      </View>
      <PreviewGrid days={days} />
      {nextDates.some((date) => !days.some((day) => day.date === date)) && (
        <Text variant="secondary">
          {`Coming up: ${formatList(nextDates.map((date) => formatMediumDate(date, today)))}`}
        </Text>
      )}
      {!nextDate && (
        <Text variant="secondary" tone="warning">
          These dates are over, so no dose is coming up. Check when the schedule starts and ends.
        </Text>
      )}
      {figures.length > 0 && (
        <View className="border-t border-separator pt-3">
          <FigureRow figures={figures} />
        </View>
      )}
    </Card>
  );
}
