import type { TodayOverview } from '@/domain/today/todayOverview';

import { CountdownCard } from './CountdownCard';
import { ProgressCard } from './ProgressCard';
import { UnscheduledCard } from './UnscheduledCard';

export function DaySummary({ overview, now }: { overview: TodayOverview; now: Date }) {
  const { summary } = overview;
  switch (summary.type) {
    case 'progress':
      return <ProgressCard summary={summary} now={now} />;
    case 'countdown':
      return <CountdownCard summary={summary} today={overview.date} />;
    case 'unscheduled':
      return <UnscheduledCard />;
  }
}
