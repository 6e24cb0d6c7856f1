import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Pause from 'lucide-react-native/icons/pause';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { ScheduleActions } from '@/screens/compounds/components/ScheduleActions';
import { getScheduleStatus } from '@/screens/compounds/scheduleStatus';
import { useDoseSheet } from '@/screens/doses/useDoseSheet';
import type { CompoundOverview } from '@/services/compoundOverview.service';
import { useGetCompoundDetailQuery, useListCompoundOverviewsQuery } from '@/store/compound.api';

function PausedCard({ compound }: Pick<CompoundOverview, 'compound'>) {
  const { currentData: detail } = useGetCompoundDetailQuery(compound.id);
  return (
    <EmptyState
      icon={Pause}
      title={`${compound.name} is paused`}
      message="No doses are due and no reminders are sent until you resume."
    >
      {detail && getScheduleStatus(detail) === 'paused' && <ScheduleActions detail={detail} />}
    </EmptyState>
  );
}

function NoDosesCard({ hasActiveCompounds }: { hasActiveCompounds: boolean }) {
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

/** The summary while no compound has a next dose. */
export function UnscheduledCard() {
  const query = useListCompoundOverviewsQuery();
  return (
    <QueryContent query={query}>
      {(overviews) => {
        const [paused, otherPaused] = overviews.filter(
          (overview) => getScheduleStatus(overview) === 'paused',
        );
        if (paused && !otherPaused) return <PausedCard compound={paused.compound} />;
        const hasActiveCompounds = overviews.some(({ compound }) => !compound.isArchived);
        return <NoDosesCard hasActiveCompounds={hasActiveCompounds} />;
      }}
    </QueryContent>
  );
}
