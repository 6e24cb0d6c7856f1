import { useDialogs } from '@/components/overlays/DialogProvider';
import type { CompoundFields } from '@/domain/compound/compoundRules';
import { toStep } from '@/domain/schedule/carryEdit';
import { listPlannedSteps } from '@/domain/schedule/timeline';
import { formatList } from '@/lib/formatText';
import { useScheduleText } from '@/screens/schedule/hooks/useScheduleText';
import type { CompoundDetail } from '@/services/compoundOverview.service';
import { useFormatter } from '@/store/hooks';

/** The result resolves to whether the schedule takes the new default dose, or null on Cancel. */
export function useScheduledDoseQuestion() {
  const { choose } = useDialogs();
  const { formatAmount } = useFormatter();
  const { describeStep } = useScheduleText();

  return async (
    { compound, currentVersion, timeline, today }: CompoundDetail,
    { unit, defaultDoseMicros }: CompoundFields,
  ): Promise<boolean | null> => {
    if (!currentVersion) return false;
    const changesUnit = unit !== compound.unit;
    const canChangeSchedule =
      !currentVersion.isPaused &&
      currentVersion.effectiveDate <= today &&
      defaultDoseMicros !== compound.defaultDoseMicros &&
      defaultDoseMicros !== currentVersion.doseMicros;
    if (!canChangeSchedule && !changesUnit) return false;

    const scheduledDose = formatAmount(currentVersion.doseMicros, unit);
    const stepTexts = listPlannedSteps(timeline, today).map((version) =>
      describeStep(toStep(version), unit),
    );
    const message = [
      changesUnit
        ? `Amounts are not converted: the scheduled ${formatAmount(currentVersion.doseMicros, compound.unit)} would read ${scheduledDose}.`
        : `The scheduled dose is ${scheduledDose}. Your logs stay as they are.`,
      ...(stepTexts.length > 0 ? [`Still planned: ${formatList(stepTexts)}.`] : []),
    ].join(' ');

    if (!canChangeSchedule) {
      const options = [{ value: false, label: `Change to ${unit}` }];
      return choose({ title: 'Change the unit?', message, options });
    }
    return choose({
      title: 'Change the schedule too?',
      message,
      options: [
        { value: true, label: `Schedule ${formatAmount(defaultDoseMicros, unit)} from today` },
        { value: false, label: `Keep the schedule at ${scheduledDose}` },
      ],
    });
  };
}
