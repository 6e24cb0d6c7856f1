import { useState } from 'react';

import { useDialogs } from '@/components/overlays/DialogProvider';
import { useSheet } from '@/components/overlays/SheetHost';
import type { Compound } from '@/domain/compound/compound';
import type { DoseLog } from '@/domain/dose/doseLog';
import { isUnusualAmount, UNUSUAL_DOSE_FACTOR } from '@/domain/dose/doseRules';
import type { ScheduledDose } from '@/domain/dose/scheduledDose';
import { toLocalDate } from '@/domain/time/localDate';
import { toRecordedTime } from '@/domain/time/toRecordedTime';
import { formatRelativeDate } from '@/lib/formatDate';
import { joinDetails, SLOT_LABELS } from '@/lib/formatText';
import type { DoseSlot } from '@/services/dose.service';
import type { DoseEntry } from '@/services/doseEntry.service';
import {
  useLazyGetNearbyDoseQuery,
  useLogDoseMutation,
  useUpdateDoseLogMutation,
} from '@/store/dose.api';
import { useAdapters, useFormatter, useTodayDate } from '@/store/hooks';

import type { DoseFormOutput } from '../doseForm';
import { useDoseFeedback } from './useDoseFeedback';

type DoseLink = { expectedDose?: DoseSlot; isExtra?: boolean };

const linkTo = ({ date, slot }: ScheduledDose): DoseLink => ({ expectedDose: { date, slot } });

/** Asks the questions that a save needs, then saves and closes the sheet. A failure is thrown. */
export function useSaveDose(entry: DoseEntry, compound: Compound) {
  const { clock, createId } = useAdapters();
  const { choose, confirm } = useDialogs();
  const { close } = useSheet();
  const { formatAmount, formatTime } = useFormatter();
  const today = useTodayDate();
  const { reportLogged, reportAlreadyLogged, reportEdited } = useDoseFeedback();
  const [logDose] = useLogDoseMutation();
  const [updateDoseLog] = useUpdateDoseLogMutation();
  const [getNearbyDose] = useLazyGetNearbyDoseQuery();
  const [newLogId] = useState(createId);

  const describeMoment = (date: string, time: string) =>
    `${formatRelativeDate(date, today)} at ${formatTime(time)}`;

  async function confirmAmount(amountMicros: number | undefined): Promise<boolean> {
    const isUnchanged = amountMicros === undefined || amountMicros === entry.log?.amountMicros;
    if (isUnchanged || !isUnusualAmount(amountMicros, compound)) return true;
    const amount = formatAmount(amountMicros, compound.unit);
    const defaultAmount = formatAmount(compound.defaultDoseMicros, compound.unit);
    return confirm({
      title: 'Check this amount',
      message: `${amount} is more than ${UNUSUAL_DOSE_FACTOR} times your default dose of ${defaultAmount}.`,
      confirmLabel: `Log ${amount}`,
      cancelLabel: 'Change amount',
      isDestructive: true,
    });
  }

  async function confirmSecondLog(log: DoseLog): Promise<DoseLink | null> {
    const moment = describeMoment(log.localDate, toRecordedTime(log.takenAt, log.utcOffsetMinutes));
    const outcome =
      log.status === 'taken' ? `${formatAmount(log.amountMicros, log.unit)} taken` : 'skipped';
    const isConfirmed = await confirm({
      title: 'This dose is already logged',
      message: `${moment}: ${outcome}. Add this one as well, as an extra dose?`,
      confirmLabel: 'Log extra dose',
    });
    return isConfirmed ? { isExtra: true } : null;
  }

  /** Resolves to null when the user cancels. */
  async function resolveLink(takenAt = clock.getNow().toISOString()): Promise<DoseLink | null> {
    if (entry.dose) return linkTo(entry.dose);
    const dose = await getNearbyDose({ compoundId: compound.id, takenAt }).unwrap();
    if (!dose) return {};
    if (dose.log) return confirmSecondLog(dose.log);
    return choose<DoseLink>({
      title: 'Is this your scheduled dose?',
      message: `${describeMoment(dose.date, dose.time)}: ${formatAmount(dose.doseMicros, compound.unit)} of ${compound.name} is not logged yet.`,
      options: [
        { value: linkTo(dose), label: 'Yes, that dose' },
        { value: { isExtra: true }, label: 'No, an extra dose' },
      ],
    });
  }

  /** A log that moves to another date may be that date's dose. Resolves to null on cancel. */
  async function resolveMovedLink(
    log: DoseLog,
    { takenAt, isExtra }: DoseFormOutput,
  ): Promise<DoseLink | null> {
    const isMoved = takenAt !== undefined && toLocalDate(new Date(takenAt)) !== log.localDate;
    if (!isMoved || isExtra || !log.slot || !log.scheduledDate) return {};
    const dose = await getNearbyDose({ compoundId: compound.id, takenAt }).unwrap();
    if (!dose || dose.log) return {};
    const describeSlot = ({ slot, date }: DoseSlot) =>
      joinDetails(formatRelativeDate(date, today), `${SLOT_LABELS[slot]} dose`);
    return choose<DoseLink>({
      title: 'Which dose was this?',
      message: 'The other one will show as not logged.',
      options: [
        { value: linkTo(dose), label: describeSlot(dose), variant: 'secondary' },
        {
          value: {},
          label: describeSlot({ slot: log.slot, date: log.scheduledDate }),
          variant: 'secondary',
        },
      ],
    });
  }

  async function createLog(values: DoseFormOutput, link: DoseLink | null): Promise<void> {
    if (!link) return;
    const input = { ...values, ...link, compoundId: compound.id, id: newLogId };
    const result = await logDose(input).unwrap();
    // A notification action or a sync can fill the slot while the sheet is open.
    const isSlotFilled = result.log.id !== newLogId;
    if (isSlotFilled && values.status === 'taken') {
      return createLog(values, await confirmSecondLog(result.log));
    }
    close();
    if (isSlotFilled) reportAlreadyLogged(result.log);
    else if (result.outcome === 'logged') void reportLogged(result);
  }

  return async (values: DoseFormOutput): Promise<void> => {
    if (!(await confirmAmount(values.amountMicros))) return;
    if (!entry.log) return createLog(values, await resolveLink(values.takenAt));
    const link = await resolveMovedLink(entry.log, values);
    if (!link) return;
    const result = await updateDoseLog({ ...values, ...link, id: entry.log.id }).unwrap();
    close();
    void reportEdited(result, entry.log);
  };
}
