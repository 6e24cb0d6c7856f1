import { useDialogs } from '@/components/overlays/DialogProvider';
import type { ToastOptions } from '@/components/overlays/ToastCard';
import { useToasts } from '@/components/overlays/ToastProvider';
import type { DoseLog } from '@/domain/dose/doseLog';
import { describeStockNotice } from '@/lib/describeStock';
import { formatMediumDate } from '@/lib/formatDate';
import type { LogDoseResult, SavedDose } from '@/services/dose.service';
import { useDeleteDoseLogMutation, useLazyGetCountFromDoseOfferQuery } from '@/store/dose.api';
import { useAdapters, useFormatter, useTodayDate } from '@/store/hooks';
import { useCountFromDoseMutation } from '@/store/schedule.api';

/** What follows a saved log: the haptic, the question about an off-schedule dose, and the toast. */
export function useDoseFeedback() {
  const { haptics } = useAdapters();
  const { choose } = useDialogs();
  const { showToast, showError } = useToasts();
  const formatter = useFormatter();
  const today = useTodayDate();
  const [deleteDoseLog] = useDeleteDoseLogMutation();
  const [getCountFromDoseOffer] = useLazyGetCountFromDoseOfferQuery();
  const [countFromDose] = useCountFromDoseMutation();

  /** Resolves to the next dose's date, as text, if the user restarted the interval. */
  async function offerCountFromDose(log: DoseLog): Promise<string | null> {
    const { compoundId, scheduledDate, localDate: takenDate } = log;
    if (log.status !== 'taken' || log.isExtra || !scheduledDate || scheduledDate === takenDate) {
      return null;
    }
    const dose = { compoundId, scheduledDate, takenDate };
    const offer = await getCountFromDoseOffer(dose).unwrap();
    if (!offer) return null;
    const [keepDate, countDate] = [offer.keepDate, offer.countDate].map((date) =>
      formatMediumDate(date, today),
    );
    const choice = await choose({
      title: `This dose was ${takenDate < scheduledDate ? 'early' : 'late'}`,
      message: `Keep your schedule and the next dose is on ${keepDate}. Count from this dose and it is on ${countDate}.`,
      options: [
        { value: 'keep', label: 'Keep schedule', variant: 'secondary' },
        { value: 'count', label: 'Count from this dose', variant: 'secondary' },
      ],
      cancelLabel: null,
    });
    if (choice !== 'count') return null;
    await countFromDose(dose).unwrap();
    return countDate ?? null;
  }

  async function report({ log, stockNotice }: SavedDose, toast: ToastOptions, hasNewDate: boolean) {
    haptics.playSuccess();
    const isWarning = stockNotice?.type === 'shortfall' || stockNotice?.type === 'vialExpired';
    const details = {
      description: stockNotice ? describeStockNotice(stockNotice, log.unit, formatter) : undefined,
      tone: isWarning ? ('warning' as const) : undefined,
    };
    try {
      const nextDate = hasNewDate ? await offerCountFromDose(log) : null;
      // Undo is left out once the schedule has moved, since it would only remove the log.
      const message = `${toast.message}. Next dose on ${nextDate}`;
      showToast({ ...(nextDate ? { message } : toast), ...details });
    } catch (error) {
      showError(error);
    }
  }

  async function undoLog({ id }: DoseLog) {
    const { error } = await deleteDoseLog(id);
    if (error) showError(error);
  }

  return {
    reportLogged(saved: LogDoseResult) {
      const { log, compoundName } = saved;
      const amount = formatter.formatAmount(log.amountMicros, log.unit);
      const message =
        log.status === 'taken' ? `Logged ${compoundName}, ${amount}` : `Skipped ${compoundName}`;
      return report(
        saved,
        { message, action: { label: 'Undo', onPress: () => undoLog(log) } },
        true,
      );
    },
    reportAlreadyLogged: ({ status }: DoseLog) =>
      showToast({ message: `This dose was already ${status}`, tone: 'warning' }),
    reportEdited: (saved: SavedDose, previousLog: DoseLog) =>
      report(saved, { message: 'Changes saved' }, saved.log.localDate !== previousLog.localDate),
  };
}
