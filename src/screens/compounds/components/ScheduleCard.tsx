import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CompoundBadge } from '@/components/CompoundBadge';
import { FigureRow } from '@/components/FigureRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { getCycleProgress, type CycleProgress } from '@/domain/schedule/cycleProgress';
import type { LocalDate } from '@/domain/time/localDate';
import { listAdherenceFigures } from '@/lib/describeHistory';
import { describeCycleProgress, describePattern } from '@/lib/describeSchedule';
import { formatShortDate } from '@/lib/formatDate';
import { useScheduleText } from '@/screens/schedule/hooks/useScheduleText';
import type { CompoundDetail } from '@/services/compoundOverview.service';
import { useGetRecentAdherenceQuery } from '@/store/history.api';
import { useFormatter } from '@/store/hooks';

import { STATUS_BADGES, getScheduleStatus } from '../scheduleStatus';

function CycleProgressBar({ progress }: { progress: CycleProgress }) {
  const label = describeCycleProgress(progress);
  return (
    <View className="gap-1.5">
      <Text variant="label" tone={progress.phase === 'off' ? 'muted' : 'accent'}>
        {label}
      </Text>
      <ProgressBar label={label} progress={progress.day / progress.dayCount} />
    </View>
  );
}

export function ScheduleCard({ detail }: { detail: CompoundDetail }) {
  const { compound, currentVersion, nextDose, lastTakenLog, today } = detail;
  const { formatAmount } = useFormatter();
  const { describeTimes } = useScheduleText();
  const { data: adherence } = useGetRecentAdherenceQuery({ compoundId: compound.id });
  const status = getScheduleStatus(detail);
  const progress = currentVersion && !status && getCycleProgress(currentVersion, today);
  const formatDate = (date: LocalDate | undefined) =>
    date === today ? 'Today' : date ? formatShortDate(date, today) : 'None';

  const figures = [
    { label: 'Last dose', value: formatDate(lastTakenLog?.localDate) },
    { label: 'Next dose', value: formatDate(nextDose?.date) },
    ...(adherence ? listAdherenceFigures(adherence) : []),
  ];

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3">
        <CompoundBadge compound={compound} size={48} />
        <Text variant="figure" className="shrink grow">
          {formatAmount(currentVersion?.doseMicros ?? compound.defaultDoseMicros, compound.unit)}
        </Text>
        {status && <Badge {...STATUS_BADGES[status]} />}
      </View>
      <View>
        <Text variant="strong">
          {currentVersion ? describePattern(currentVersion, today) : 'As needed'}
        </Text>
        <Text variant="secondary">
          {currentVersion ? describeTimes(currentVersion) : 'No schedule and no reminders'}
        </Text>
      </View>
      {progress && <CycleProgressBar progress={progress} />}
      <View className="border-t border-separator pt-3">
        <FigureRow figures={figures} />
      </View>
    </Card>
  );
}
