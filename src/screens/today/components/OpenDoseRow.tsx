import ClockAlert from 'lucide-react-native/icons/clock-alert';

import { Button } from '@/components/Button';
import { CompoundBadge } from '@/components/CompoundBadge';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/list/ListRow';
import { toLocalDate } from '@/domain/time/localDate';
import type { ListedDose } from '@/domain/today/todayOverview';
import { describeDueTime } from '@/lib/describeToday';
import { joinDetails } from '@/lib/formatText';
import { useDoseSheet } from '@/screens/doses/useDoseSheet';
import { useFormatter } from '@/store/hooks';

import { useLogOpenDose } from '../hooks/useLogOpenDose';

/** A dose that is still to be taken. One on a later day is logged through the dose sheet. */
export function OpenDoseRow({ dose, now }: { dose: ListedDose; now: Date }) {
  const formatter = useFormatter();
  const openDoseSheet = useDoseSheet();
  const logOpenDose = useLogOpenDose();
  const { compound, date, slot, doseMicros, lastAmountMicros } = dose;
  const isOverdue = dose.state === 'overdue';
  const today = toLocalDate(now);
  const details = [
    formatter.formatAmount(doseMicros, compound.unit),
    describeDueTime(dose, now, formatter),
  ];
  // "Overdue since Monday" does not fit beside the amount.
  const lines = date < today ? details : [joinDetails(...details)];
  // One tap logs the scheduled amount, so a planned step must not take effect unnoticed.
  const amountChange =
    lastAmountMicros !== null &&
    lastAmountMicros !== doseMicros &&
    `Last dose was ${formatter.formatAmount(lastAmountMicros, compound.unit)}`;
  const openSheet = () => openDoseSheet({ type: 'expected', compoundId: compound.id, date, slot });

  return (
    <ListRow
      title={compound.name}
      description={(amountChange ? [...lines, amountChange] : lines).join('\n')}
      descriptionTone={isOverdue ? 'danger' : undefined}
      leading={
        isOverdue ? (
          <IconBadge icon={ClockAlert} color="danger" />
        ) : (
          <CompoundBadge compound={compound} />
        )
      }
      accessibilityLabel={`${compound.name}, ${joinDetails(...details, amountChange)}`}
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
