import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { usePickers } from '@/components/overlays/usePickers';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Compound } from '@/domain/compound/compound';
import { countEntriesByStatus, type HistoryEntry } from '@/domain/history/historyEntry';
import {
  addMonths,
  getMonthRange,
  listWeekdays,
  listWeeks,
  toCalendarMonth,
} from '@/domain/time/calendarMonth';
import type { LocalDate } from '@/domain/time/localDate';
import { describeStatusCount } from '@/lib/describeHistory';
import { WEEKDAY_NAMES } from '@/lib/describeSchedule';
import { formatDatePattern } from '@/lib/formatDate';
import { useLocaleSettings, useTodayDate } from '@/store/hooks';

import { CalendarDay } from './CalendarDay';
import { StatusMark } from './StatusMark';

/** Explains the marks, and sums up the month. */
function MonthLegend({ entries }: { entries: HistoryEntry[] }) {
  const counts = countEntriesByStatus(entries).filter(({ status }) => status !== 'takenOtherDay');
  if (counts.length === 0) return null;
  return (
    <View className="mx-2 mt-1 flex-row flex-wrap justify-center gap-x-4 gap-y-1 border-t border-separator pb-1 pt-3">
      {counts.map((statusCount) => (
        <View key={statusCount.status} className="flex-row items-center gap-1.5">
          <StatusMark status={statusCount.status} color="muted" />
          <Text variant="caption">{describeStatusCount(statusCount)}</Text>
        </View>
      ))}
    </View>
  );
}

interface MonthCalendarProps {
  compounds: Compound[];
  entriesByDate: Record<LocalDate, HistoryEntry[]>;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function MonthCalendar({
  compounds,
  entriesByDate,
  selectedDate,
  onSelectDate,
}: MonthCalendarProps) {
  const today = useTodayDate();
  const { firstWeekday } = useLocaleSettings();
  const { pickDate } = usePickers();
  const month = toCalendarMonth(selectedDate);
  const monthTitle = formatDatePattern(selectedDate, 'MMMM yyyy');

  function moveMonth(monthCount: number) {
    const nextMonth = addMonths(month, monthCount);
    onSelectDate(nextMonth === toCalendarMonth(today) ? today : getMonthRange(nextMonth).startDate);
  }

  async function goToDate() {
    const date = await pickDate({ title: 'Go to date', value: selectedDate });
    if (date) onSelectDate(date);
  }

  return (
    <Card className="gap-0 p-2">
      <View className="flex-row items-center">
        <Touchable
          aria-label={`${monthTitle}, go to date`}
          onPress={goToDate}
          className="min-h-11 flex-1 flex-row items-center gap-1 pl-2"
        >
          <Text variant="strong" maxFontSizeMultiplier={1.4} className="shrink">
            {monthTitle}
          </Text>
          <Icon icon={ChevronDown} color="muted" size={16} />
        </Touchable>
        {month !== toCalendarMonth(today) && (
          <Touchable
            aria-label="Go to today"
            onPress={() => onSelectDate(today)}
            className="min-h-11 justify-center px-2"
          >
            <Text variant="label" tone="accent" maxFontSizeMultiplier={1.4}>
              Today
            </Text>
          </Touchable>
        )}
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          onPress={() => moveMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          onPress={() => moveMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text key={weekday} variant="overline" className="flex-1 text-center">
            {WEEKDAY_NAMES[weekday][0]}
          </Text>
        ))}
      </View>
      {listWeeks(getMonthRange(month), firstWeekday).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) => (
            <View key={date} className="flex-1">
              {toCalendarMonth(date) === month && (
                <CalendarDay
                  date={date}
                  today={today}
                  entries={entriesByDate[date] ?? []}
                  compounds={compounds}
                  isSelected={date === selectedDate}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <MonthLegend entries={Object.values(entriesByDate).flat()} />
    </Card>
  );
}
