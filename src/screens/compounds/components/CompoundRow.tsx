import { useNavigation } from '@react-navigation/native';

import { CompoundBadge } from '@/components/CompoundBadge';
import { ListRow } from '@/components/list/ListRow';
import { describePattern } from '@/lib/describeSchedule';
import { formatRelativeDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { CompoundOverview } from '@/services/compoundOverview.service';
import { useFormatter } from '@/store/hooks';

import { ScheduleStatusBadge, getScheduleStatus } from './ScheduleStatusBadge';

export function CompoundRow({ overview }: { overview: CompoundOverview }) {
  const { compound, currentVersion, nextDose, today } = overview;
  const navigation = useNavigation();
  const { formatAmount, formatTime } = useFormatter();
  const status = compound.isArchived ? null : getScheduleStatus(overview);

  const scheduleText = joinDetails(
    formatAmount(currentVersion?.doseMicros ?? compound.defaultDoseMicros, compound.unit),
    !compound.isArchived && (currentVersion ? describePattern(currentVersion, today) : 'As needed'),
  );
  const nextDoseText =
    nextDose && `Next: ${formatRelativeDate(nextDose.date, today)}, ${formatTime(nextDose.time)}`;

  return (
    <ListRow
      leading={<CompoundBadge compound={compound} />}
      title={compound.name}
      description={nextDoseText ? `${scheduleText}\n${nextDoseText}` : scheduleText}
      trailing={status && <ScheduleStatusBadge status={status} />}
      onPress={() => navigation.navigate('CompoundDetail', { compoundId: compound.id })}
    />
  );
}
