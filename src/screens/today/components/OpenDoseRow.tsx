import ClockAlert from 'lucide-react-native/icons/clock-alert';

import { Button } from '@/components/Button';
import { CompoundBadge } from '@/components/CompoundBadge';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/list/ListRow';
import { toLocalDate } from '@/domain/time/localDate';
import type { CompoundDose } from '@/domain/today/todayOverview';
import { describeDueTime } from '@/lib/describeToday';
import { joinDetails } from '@/lib/formatText';
import { useDoseSheet } from '@/screens/doses/useDoseSheet';
import { useFormatter } from '@/store/hooks';

import { useLogOpenDose } from '../hooks/useLogOpenDose';

/** A dose that is still to be taken. One on a later day is logged through the dose sheet. */
export function OpenDoseRow({ dose, now }: { dose: CompoundDose; now: Date }) {
  const formatter = useFormatter();
  const openDoseSheet = useDoseSheet();
  const logOpenDose = useLogOpenDose();
  const { compound, date, slot } = dose;
  const isOverdue = dose.state === 'overdue';
  const today = toLocalDate(now);
  const details = [
    formatter.formatAmount(dose.doseMicros, compound.unit),
    describeDueTime(dose, now, formatter),
  ];
  // "Overdue since Monday" does not fit beside the amount.
  const description = date < today ? details.join('\n') : joinDetails(...details);
  const openSheet = () => openDoseSheet({ type: 'expected', compoundId: compound.id, date, slot });

  return (
    <ListRow
      title={compound.name}
      description={description}
      descriptionTone={isOverdue ? 'danger' : undefined}
      leading={
        isOverdue ? (
          <IconBadge icon={ClockAlert} color="danger" />
        ) : (
          <CompoundBadge compound={compound} />
        )
      }
      accessibilityLabel={`${compound.name}, ${joinDetails(...details)}`}
      onPress={openSheet}
      onLongPress={openSheet}
      control={
        date > today ? (
          <Button
            label="Log early"
            accessibilityLabel={`Log early, ${compound.name}`}
            variant="secondary"
            size="small"
            onPress={openSheet}
          />
        ) : (
          <Button
            label="Log"
            accessibilityLabel={`Log ${compound.name}`}
            size="small"
            onPress={() => logOpenDose(dose)}
            onLongPress={openSheet}
          />
        )
      }
    />
  );
}
