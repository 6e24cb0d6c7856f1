import Copy from 'lucide-react-native/icons/copy';

import { Notice } from '@/components/Notice';
import { useDialogs } from '@/components/overlays/DialogProvider';
import { useToasts } from '@/components/overlays/ToastProvider';
import type { DoseLog } from '@/domain/dose/doseLog';
import type { LocalDate } from '@/domain/time/localDate';
import { toRecordedTime } from '@/domain/time/toRecordedTime';
import type { CompoundDose } from '@/domain/today/todayOverview';
import { formatMediumDate } from '@/lib/formatDate';
import { joinDetails, SLOT_LABELS } from '@/lib/formatText';
import { useDeleteDose } from '@/screens/doses/useDeleteDose';
import { useUpdateDoseLogMutation } from '@/store/dose.api';
import { useFormatter } from '@/store/hooks';

/** Resolves one pair of logs at a time, and stays while the dose has more than one. */
export function DuplicateLogNotice({ dose, today }: { dose: CompoundDose; today: LocalDate }) {
  const { choose } = useDialogs();
  const { showError } = useToasts();
  const formatter = useFormatter();
  const deleteDose = useDeleteDose();
  const [updateDoseLog] = useUpdateDoseLogMutation();
  const { compound, date, slot, log: firstLog, duplicateLogs } = dose;
  const [secondLog] = duplicateLogs;
  if (!firstLog || !secondLog) return null;

  const describeEntry = (log: DoseLog) =>
    joinDetails(
      log.status === 'taken' ? formatter.formatAmount(log.amountMicros, log.unit) : 'Skipped',
      formatter.formatTime(toRecordedTime(log.takenAt, log.utcOffsetMinutes)),
      log.site,
    );

  const reviewLogs = async () => {
    const answer = await choose({
      title: 'Was this one dose or two?',
      message: `First entry: ${describeEntry(firstLog)}\nSecond entry: ${describeEntry(secondLog)}`,
      options: [
        { value: 'first', label: 'One: keep the first entry', variant: 'secondary' },
        { value: 'second', label: 'One: keep the second entry' },
        { value: 'both', label: 'Two: keep both' },
      ],
    });
    if (answer === 'both') {
      await updateDoseLog({ id: secondLog.id, isExtra: true }).unwrap().catch(showError);
    } else if (answer) {
      await deleteDose(answer === 'first' ? secondLog.id : firstLog.id);
    }
  };

  return (
    <Notice
      tone="warning"
      icon={Copy}
      title={`${compound.name} was logged twice`}
      message={`The ${SLOT_LABELS[slot].toLowerCase()} dose of ${formatMediumDate(date, today)} has more than one entry, perhaps from another phone.`}
      action={{ label: 'Review entries', onPress: reviewLogs }}
    />
  );
}
