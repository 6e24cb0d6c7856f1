import { useDialogs } from '@/components/overlays/DialogProvider';
import { toStep, type ScheduleStep } from '@/domain/schedule/carryEdit';
import { getVersionInForce } from '@/domain/schedule/timeline';
import type { LocalDate } from '@/domain/time/localDate';
import { formatList } from '@/lib/formatText';
import type { CompoundDetail } from '@/services/compoundOverview.service';

import { useScheduleText } from './useScheduleText';

/**
 * The result resolves to whether the user accepts what saving `edit` does to the planned steps.
 * `stepDate` is the date of the step being edited, if any.
 */
export function useStepConfirmation(
  { compound, timeline, today }: CompoundDetail,
  stepDate: LocalDate | undefined,
) {
  const { confirm } = useDialogs();
  const { describeStep } = useScheduleText();

  function confirmReplacement({ effectiveDate }: ScheduleStep) {
    const replaced = timeline.find((version) => version.effectiveDate === effectiveDate);
    if (!replaced || effectiveDate === today || effectiveDate === stepDate) return true;
    return confirm({
      title: `Replace ${describeStep(toStep(replaced), compound.unit)}?`,
      message: 'A step is already planned for this date.',
      confirmLabel: 'Replace step',
      cancelLabel: 'Keep editing',
    });
  }

  function confirmLaterSteps(edit: ScheduleStep, laterSteps: readonly ScheduleStep[]) {
    const previousDoseMicros = getVersionInForce(timeline, edit.effectiveDate)?.doseMicros;
    if (laterSteps.length === 0 || previousDoseMicros === edit.definition.doseMicros) return true;
    const stepTexts = laterSteps.map((step) => describeStep(step, compound.unit));
    return confirm({
      title: 'Keep the planned steps?',
      message: `After this change, the schedule moves to ${formatList(stepTexts)}.`,
      confirmLabel: 'Save and keep them',
      cancelLabel: 'Keep editing',
    });
  }

  return async (edit: ScheduleStep, laterSteps: readonly ScheduleStep[]) =>
    (await confirmReplacement(edit)) && confirmLaterSteps(edit, laterSteps);
}
