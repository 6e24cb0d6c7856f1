import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { LocalDate } from '@/domain/time/localDate';
import { Page } from '@/layouts/Page.layout';
import { describeAdherence } from '@/lib/describeHistory';
import type { ScreenProps, TabRoutes } from '@/navigation/routes';
import { useDoseSheet } from '@/screens/doses/useDoseSheet';
import { useGetHistoryOverviewQuery, useGetRecentAdherenceQuery } from '@/store/history.api';
import { useTodayDate } from '@/store/hooks';

import { CalendarView } from './components/CalendarView';
import { CompoundFilter } from './components/CompoundFilter';
import { LogList } from './components/LogList';

const VIEW_OPTIONS = [
  { value: 'calendar', label: 'Calendar' },
  { value: 'list', label: 'List' },
] as const;

type HistoryScreenProps = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, 'History'>,
  ScreenProps<'Tabs'>
>;

export function HistoryScreen({ navigation, route }: HistoryScreenProps) {
  const today = useTodayDate();
  const openDoseSheet = useDoseSheet();
  const [view, setView] = useState<'calendar' | 'list'>('calendar');
  // Null follows today across midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const overviewQuery = useGetHistoryOverviewQuery();
  const { compounds, isEmpty } = overviewQuery.data ?? { compounds: [], isEmpty: true };
  // A restore or a sync can remove the compound that the filter names.
  const compoundId = compounds.find(({ id }) => id === route.params?.compoundId)?.id;
  const { data: adherence } = useGetRecentAdherenceQuery({ compoundId });
  const selectedDate = chosenDate ?? today;
  const addCompound = () => navigation.navigate('CompoundEditor');

  if (isEmpty) {
    return (
      <Page title="History">
        <QueryContent query={overviewQuery}>
          {() => (
            <EmptyState
              icon={CalendarDays}
              title="No history yet"
              message="Every dose that you log stays here, even after your schedule changes."
            >
              <Button label="Add a compound" onPress={addCompound} />
            </EmptyState>
          )}
        </QueryContent>
      </Page>
    );
  }

  const logDate = view === 'calendar' && selectedDate < today ? selectedDate : undefined;
  const logDose = () =>
    compounds.length === 0
      ? addCompound()
      : openDoseSheet({ type: 'manual', compoundId, date: logDate });
  const controls = (
    <>
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {compounds.length > 1 && (
        <CompoundFilter
          compounds={compounds}
          compoundId={compoundId}
          onChange={(id) => navigation.setParams({ compoundId: id })}
        />
      )}
    </>
  );

  return (
    <Page
      title="History"
      subtitle={adherence && describeAdherence(adherence)}
      action={{ icon: Plus, label: 'Log a dose', onPress: logDose }}
      isScrollable={view === 'calendar'}
    >
      {view === 'calendar' ? (
        <>
          {controls}
          <CalendarView
            compounds={compounds}
            compoundId={compoundId}
            selectedDate={selectedDate}
            onSelectDate={(date) => setChosenDate(date === today ? null : date)}
            onLogDose={logDose}
          />
        </>
      ) : (
        <LogList
          compounds={compounds}
          compoundId={compoundId}
          header={controls}
          onLogDose={logDose}
        />
      )}
    </Page>
  );
}
