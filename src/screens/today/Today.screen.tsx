import Plus from 'lucide-react-native/icons/plus';

import { LapseNotice } from '@/components/billing/LapseNotice';
import { QueryContent } from '@/components/QueryContent';
import { getDoseKey } from '@/domain/dose/matchDoseLogs';
import type { TodayOverview } from '@/domain/today/todayOverview';
import { Page } from '@/layouts/Page.layout';
import { formatLongDate } from '@/lib/formatDate';
import { useDoseSheet } from '@/screens/doses/useDoseSheet';
import { ReminderNotice } from '@/screens/reminders/components/ReminderNotice';
import { SyncLine } from '@/screens/sync/components/SyncLine';
import { useTodayDate } from '@/store/hooks';
import { useGetTodayOverviewQuery } from '@/store/today.api';

import { AreaTiles } from './components/AreaTiles';
import { DaySummary } from './components/DaySummary';
import { DaySections, DoseSection } from './components/DoseSections';
import { DuplicateLogNotice } from './components/DuplicateLogNotice';
import { FirstCompoundPrompt } from './components/FirstCompoundPrompt';

function TodayContent({ overview }: { overview: TodayOverview }) {
  const now = new Date(overview.now);
  if (overview.activeCompoundCount + overview.archivedCompoundCount === 0) {
    return (
      <>
        <SyncLine />
        <FirstCompoundPrompt />
        <AreaTiles />
      </>
    );
  }
  return (
    <>
      {overview.duplicatedDoses.map((dose) => (
        <DuplicateLogNotice key={getDoseKey(dose)} dose={dose} today={overview.date} />
      ))}
      <DaySummary overview={overview} now={now} />
      <SyncLine />
      <DaySections overview={overview} now={now} />
      <AreaTiles />
      <DoseSection title="Upcoming" doses={overview.upcomingDoses} now={now} />
    </>
  );
}

export function TodayScreen() {
  const today = useTodayDate();
  const overviewQuery = useGetTodayOverviewQuery();
  const openDoseSheet = useDoseSheet();
  const logAction = {
    icon: Plus,
    label: 'Log a dose',
    onPress: () => openDoseSheet({ type: 'manual' }),
  };

  return (
    <Page
      title="Today"
      subtitle={formatLongDate(today, today)}
      action={overviewQuery.data?.activeCompoundCount ? logAction : undefined}
    >
      <ReminderNotice />
      <LapseNotice />
      <QueryContent query={overviewQuery}>
        {(overview) => <TodayContent overview={overview} />}
      </QueryContent>
    </Page>
  );
}
