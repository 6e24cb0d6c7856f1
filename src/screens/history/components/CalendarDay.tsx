import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Compound } from '@/domain/compound/compound';
import { getEntryStatus, type HistoryEntry } from '@/domain/history/historyEntry';
import type { LocalDate } from '@/domain/time/localDate';
import { describeDay } from '@/lib/describeHistory';

import { StatusMark } from './StatusMark';

/** Two rows of four. */
const MAX_MARK_COUNT = 8;

/** One mark for each compound and status. Missed doses come first, so a crowded day shows them. */
function listMarks(entries: HistoryEntry[], compounds: Compound[]) {
  return compounds
    .flatMap(({ id, color }) => {
      const statuses = entries.filter(({ compoundId }) => compoundId === id).map(getEntryStatus);
      return [...new Set(statuses)].map((status) => ({ key: `${id}/${status}`, color, status }));
    })
    .sort((left, right) => Number(right.status === 'missed') - Number(left.status === 'missed'))
    .slice(0, MAX_MARK_COUNT);
}

interface CalendarDayProps {
  date: LocalDate;
  today: LocalDate;
  entries: HistoryEntry[];
  compounds: Compound[];
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  today,
  entries,
  compounds,
  isSelected,
  onPress,
}: CalendarDayProps) {
  const isToday = date === today;
  const description = describeDay(date, entries, today);
  return (
    <Touchable
      role="radio"
      aria-label={description}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-11 grow items-center gap-0.5 rounded-2xl border-[1.5px] py-1 ${isSelected ? 'border-accent' : 'border-transparent'}`}
    >
      <Text
        variant={isToday ? 'strong' : 'body'}
        tone={isToday ? 'accent' : 'foreground'}
        maxFontSizeMultiplier={1.4}
        className="tabular-nums"
      >
        {Number(date.slice(8))}
      </Text>
      <View className="w-[34px] flex-row flex-wrap justify-center gap-0.5">
        {listMarks(entries, compounds).map(({ key, color, status }) => (
          <StatusMark key={key} status={status} color={`compound-${color}`} />
        ))}
      </View>
    </Touchable>
  );
}
