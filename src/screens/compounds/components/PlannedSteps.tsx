import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { toStep } from '@/domain/schedule/carryEdit';
import type { EditorTarget } from '@/domain/schedule/editorDefaults';
import { findPause, listPlannedSteps } from '@/domain/schedule/timeline';
import { PlannedStepRow } from '@/screens/schedule/components/PlannedStepRow';
import type { CompoundDetail } from '@/services/compoundOverview.service';

interface PlannedStepsProps {
  detail: CompoundDetail;
  isEditable: boolean;
}

export function PlannedSteps({ detail, isEditable }: PlannedStepsProps) {
  const { compound, timeline, today } = detail;
  const navigation = useNavigation();
  const pause = findPause(timeline, today);
  const steps = (pause?.suspendedSteps ?? listPlannedSteps(timeline, today)).map(toStep);
  const canPlan = isEditable && !pause && timeline.length > 0;
  if (steps.length === 0 && !canPlan) return null;

  const openEditor = (target: EditorTarget) =>
    navigation.navigate('ScheduleEditor', { compoundId: compound.id, ...target });

  return (
    <ListSection
      title="Planned steps"
      footer={pause && 'These steps are on hold. You choose their dates when you resume.'}
    >
      {steps.map((step) => (
        <PlannedStepRow
          key={step.effectiveDate}
          compound={compound}
          step={step}
          isRemovable={canPlan}
          onPress={canPlan ? () => openEditor({ stepDate: step.effectiveDate }) : undefined}
        />
      ))}
      {canPlan && (
        <ListRow
          icon={Plus}
          title="Plan a step"
          description="A change from a later date"
          onPress={() => openEditor({ isNewStep: true })}
        />
      )}
    </ListSection>
  );
}
