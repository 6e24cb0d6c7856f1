import { useDialogs } from '@/components/overlays/DialogProvider';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import { useToasts } from '@/components/overlays/ToastProvider';
import { findPause } from '@/domain/schedule/timeline';
import { ResumeScheduleSheet } from '@/screens/schedule/ResumeSchedule.sheet';
import type { CompoundDetail } from '@/services/compoundOverview.service';
import { useRestoreCompoundMutation } from '@/store/compound.api';
import { usePauseScheduleMutation, useResumeScheduleMutation } from '@/store/schedule.api';

import { useCompoundLimitPaywall } from './useCompoundLimitPaywall';

export function useScheduleActions({ compound, timeline, today }: CompoundDetail) {
  const { confirm } = useDialogs();
  const { showToast, showError } = useToasts();
  const openPaywallIfNeeded = useCompoundLimitPaywall();
  const openSheet = useOpenSheet();
  const [pauseSchedule] = usePauseScheduleMutation();
  const [resumeSchedule] = useResumeScheduleMutation();
  const [restoreCompound] = useRestoreCompoundMutation();

  function reportOutcome(mutation: { unwrap(): Promise<unknown> }, message: string) {
    return mutation.unwrap().then(
      () => showToast({ message }),
      (error) => openPaywallIfNeeded(error) || showError(error),
    );
  }

  return {
    async pause() {
      const isConfirmed = await confirm({
        title: `Pause ${compound.name}?`,
        message: 'Doses, reminders and planned steps stop from today, until you resume.',
        confirmLabel: 'Pause schedule',
      });
      if (isConfirmed) await reportOutcome(pauseSchedule(compound.id), 'Schedule paused');
    },

    resume() {
      const pause = findPause(timeline, today);
      if (pause && pause.suspendedSteps.length > 0) {
        return openSheet(<ResumeScheduleSheet compound={compound} pause={pause} />);
      }
      const mutation = resumeSchedule({ compoundId: compound.id, stepDates: [] });
      return reportOutcome(mutation, 'Schedule resumed');
    },

    async restore() {
      const message =
        timeline.length > 0 ? 'Restored. Resume the schedule to get reminders.' : 'Restored';
      await reportOutcome(restoreCompound(compound.id), message);
    },
  };
}
