import { useNavigation } from '@react-navigation/native';

import { CompoundBadge } from '@/components/CompoundBadge';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/list/ListRow';
import { describePattern } from '@/lib/describeSchedule';
import { formatRelativeDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { CompoundOverview } from '@/services/compoundOverview.service';
import { useFormatter } from '@/store/hooks';

import { STATUS_BADGES, getScheduleStatus } from '../scheduleStatus';

export function CompoundRow({ overview }: { overview: CompoundOverview }) {
  const { compound, currentVersion, nextDose, today } = overview;
  const navigation = useNavigation();
  const { formatAmount, formatTime } = useFormatter();
  const status = compound.isArchived ? null : getScheduleStatus(overview);
  const badge = status && STATUS_BADGES[status];

  const scheduleText = joinDetails(
    formatAmount(currentVersion?.doseMicros ?? compound.defaultDoseMicros, compound.unit),
    !compound.isArchived && (currentVersion ? describePattern(currentVersion, today) : 'As needed'),
  );
  const statusText = nextDose
    ? `Next: ${formatRelativeDate(nextDose.date, today)}, ${formatTime(nextDose.time)}`
    : badge?.label;

  return (
    <ListRow
      leading={<CompoundBadge compound={compound} />}
      title={compound.name}
      description={statusText ? `${scheduleText}\n${statusText}` : scheduleText}
      trailing={badge && <IconBadge icon={badge.icon} color={badge.tone} size={32} />}
      onPress={() => navigation.navigate('CompoundDetail', { compoundId: compound.id })}
    />
  );
}
