import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { ListSection } from '@/components/list/ListSection';
import type { Compound } from '@/domain/compound/compound';
import type { LogEntry } from '@/domain/history/historyEntry';
import type { LocalDate } from '@/domain/time/localDate';
import { formatLongDate } from '@/lib/formatDate';
import { useTodayDate } from '@/store/hooks';

import { DuplicateNotice } from './DuplicateNotice';
import { EntryRow } from './EntryRow';

interface LogDayProps {
  date: LocalDate;
  entries: LogEntry[];
  compounds: Compound[];
}

/** Loading a page regroups every log into new arrays, so `entries` is compared by element. */
function arePropsEqual(previous: LogDayProps, next: LogDayProps): boolean {
  return previous.compounds === next.compounds && shallowEqual(previous.entries, next.entries);
}

export const LogDay = memo(function LogDay({ date, entries, compounds }: LogDayProps) {
  const today = useTodayDate();
  return (
    <View className="gap-3 pb-3">
      <ListSection title={date === today ? 'Today' : formatLongDate(date, today)}>
        {entries.map((entry) => (
          <EntryRow key={entry.key} entry={entry} compounds={compounds} />
        ))}
      </ListSection>
      <DuplicateNotice entries={entries} />
    </View>
  );
}, arePropsEqual);
