import Plus from 'lucide-react-native/icons/plus';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { QueryContent } from '@/components/QueryContent';
import type { Compound } from '@/domain/compound/compound';
import { toCalendarMonth } from '@/domain/time/calendarMonth';
import type { LocalDate } from '@/domain/time/localDate';
import { formatLongDate } from '@/lib/formatDate';
import { BiometricRow } from '@/screens/biometrics/components/BiometricRow';
import { useListBiometricsByDateQuery } from '@/store/biometrics.api';
import { useGetHistoryMonthQuery } from '@/store/history.api';
import { useTodayDate } from '@/store/hooks';

import { DuplicateNotice } from './DuplicateNotice';
import { EntryRow } from './EntryRow';
import { MonthCalendar } from './MonthCalendar';

interface CalendarViewProps {
  compounds: Compound[];
  compoundId: string | undefined;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onLogDose: () => void;
}

/** The month of `selectedDate`, then that day's doses and biometrics. */
export function CalendarView({ compoundId, onLogDose, ...calendarProps }: CalendarViewProps) {
  const { compounds, selectedDate } = calendarProps;
  const today = useTodayDate();
  const query = useGetHistoryMonthQuery({ month: toCalendarMonth(selectedDate), compoundId });
  const { currentData: biometrics = [] } = useListBiometricsByDateQuery({
    startDate: selectedDate,
    endDate: selectedDate,
  });
  const entries = query.currentData?.[selectedDate] ?? [];

  return (
    <>
      <MonthCalendar {...calendarProps} entriesByDate={query.currentData ?? {}} />
      <QueryContent query={{ ...query, data: query.currentData }}>
        {() => (
          <ListSection title={formatLongDate(selectedDate, today)}>
            {entries.map((entry) => (
              <EntryRow key={entry.key} entry={entry} compounds={compounds} />
            ))}
            {entries.length === 0 && <ListRow title="No doses on this day" titleTone="muted" />}
            {selectedDate < today && (
              <ListRow icon={Plus} title="Log a dose on this day" onPress={onLogDose} />
            )}
          </ListSection>
        )}
      </QueryContent>
      <DuplicateNotice entries={entries} />
      {biometrics.length > 0 && (
        <ListSection title="Biometrics">
          {biometrics.map((biometric) => (
            <BiometricRow key={biometric.id} biometric={biometric} />
          ))}
        </ListSection>
      )}
    </>
  );
}
