import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash from 'lucide-react-native/icons/trash';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/list/ListRow';
import { useDialogs } from '@/components/overlays/DialogProvider';
import { useToasts } from '@/components/overlays/ToastProvider';
import type { Compound } from '@/domain/compound/compound';
import type { ScheduleStep } from '@/domain/schedule/carryEdit';
import { useRemovePlannedStepMutation } from '@/store/schedule.api';

import { useScheduleText } from '../hooks/useScheduleText';

interface PlannedStepRowProps {
  compound: Compound;
  step: ScheduleStep;
  isRemovable?: boolean;
  onPress?: () => void;
}

export function PlannedStepRow({
  compound,
  step,
  isRemovable = true,
  onPress,
}: PlannedStepRowProps) {
  const { describeSchedule, describeStep } = useScheduleText();
  const { confirm } = useDialogs();
  const { showError } = useToasts();
  const [removePlannedStep] = useRemovePlannedStepMutation();
  const title = describeStep(step, compound.unit);

  async function removeStep() {
    const isConfirmed = await confirm({
      title: `Remove ${title}?`,
      message: 'The schedule before this step continues instead.',
      confirmLabel: 'Remove step',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removePlannedStep({ compoundId: compound.id, effectiveDate: step.effectiveDate })
      .unwrap()
      .catch(showError);
  }

  return (
    <ListRow
      icon={CalendarClock}
      iconColor={`compound-${compound.color}`}
      title={title}
      description={describeSchedule(step.definition)}
      onPress={onPress}
      control={
        isRemovable && (
          <IconButton icon={Trash} label={`Remove ${title}`} variant="plain" onPress={removeStep} />
        )
      }
    />
  );
}
