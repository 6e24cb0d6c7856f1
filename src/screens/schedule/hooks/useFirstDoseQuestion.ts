import { useDialogs } from '@/components/overlays/DialogProvider';
import type { ScheduleStep } from '@/domain/schedule/carryEdit';
import { findEarlyFirstDose } from '@/domain/schedule/findEarlyFirstDose';
import { formatMediumDate } from '@/lib/formatDate';
import type { CompoundDetail } from '@/services/compoundOverview.service';

/**
 * Moving the weekday can put a dose just after the last one. The result asks about that dose, and
 * resolves to `edit` with the chosen start date, or to null when the user cancels.
 */
export function useFirstDoseQuestion({ timeline, lastTakenLog, today }: CompoundDetail) {
  const { choose } = useDialogs();

  return async (edit: ScheduleStep): Promise<ScheduleStep | null> => {
    const dates = findEarlyFirstDose(timeline, edit, lastTakenLog);
    if (!dates || !lastTakenLog) return edit;
    const { firstDate, secondDate } = dates;
    const formatDate = (date: string) => formatMediumDate(date, today);
    const startDate = await choose({
      title: 'When is your next dose?',
      message: `Your last dose was on ${formatDate(lastTakenLog.localDate)}, and this change adds another on ${firstDate === lastTakenLog.localDate ? 'the same day' : formatDate(firstDate)}.`,
      options: [secondDate, firstDate].map((date) => ({ value: date, label: formatDate(date) })),
    });
    if (!startDate) return null;
    return startDate === firstDate
      ? edit
      : { ...edit, definition: { ...edit.definition, startDate } };
  };
}
