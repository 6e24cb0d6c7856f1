import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { TodayOverview } from '@/domain/today/todayOverview';
import { useDoseSheet } from '@/screens/doses/useDoseSheet';

import { CountdownCard } from './CountdownCard';
import { ProgressCard } from './ProgressCard';

function UnscheduledCard({ hasActiveCompounds }: { hasActiveCompounds: boolean }) {
  const navigation = useNavigation();
  const openDoseSheet = useDoseSheet();
  return (
    <EmptyState
      icon={CalendarOff}
      title="No doses scheduled"
      message={
        hasActiveCompounds
          ? 'Log a dose whenever you take one, or open Compounds to start or resume a schedule.'
          : 'All your compounds are archived. Add a new one, or restore one in Compounds.'
      }
    >
      {hasActiveCompounds ? (
        <Button label="Log a dose now" onPress={() => openDoseSheet({ type: 'manual' })} />
      ) : (
        <Button label="Add a compound" onPress={() => navigation.navigate('CompoundEditor')} />
      )}
    </EmptyState>
  );
}

export function DaySummary({ overview, now }: { overview: TodayOverview; now: Date }) {
  const { summary } = overview;
  switch (summary.type) {
    case 'progress':
      return <ProgressCard summary={summary} now={now} />;
    case 'countdown':
      return <CountdownCard summary={summary} today={overview.date} />;
    case 'unscheduled':
      return <UnscheduledCard hasActiveCompounds={overview.activeCompoundCount > 0} />;
  }
}
