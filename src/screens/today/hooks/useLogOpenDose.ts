import { useRef } from 'react';

import { useDialogs } from '@/components/overlays/DialogProvider';
import { toLocalDate } from '@/domain/time/localDate';
import type { CompoundDose } from '@/domain/today/todayOverview';
import { formatLongDate } from '@/lib/formatDate';
import { useQuickLog } from '@/screens/doses/useQuickLog';
import { useAdapters, useFormatter } from '@/store/hooks';

/** Logs the scheduled amount. For a dose from an earlier day, first asks when it was taken. */
export function useLogOpenDose(): (dose: CompoundDose) => Promise<void> {
  const { clock } = useAdapters();
  const { choose } = useDialogs();
  const formatter = useFormatter();
  const quickLog = useQuickLog();
  const isAskingRef = useRef(false);

  return async ({ compound, date, slot, dueAt }) => {
    const input = { compoundId: compound.id, expectedDose: { date, slot } };
    const today = toLocalDate(clock.getNow());
    if (date === today) {
      await quickLog(input);
      return;
    }

    // Dialogs queue, so a double tap would otherwise ask twice.
    if (isAskingRef.current) return;
    isAskingRef.current = true;
    const answer = await choose({
      title: `When did you take ${compound.name}?`,
      message: `It was due on ${formatLongDate(date, today)} at ${formatter.formatTimeOfInstant(new Date(dueAt))}.`,
      options: [
        { value: 'now', label: 'Taken now' },
        { value: 'then', label: 'Taken then' },
      ],
    });
    isAskingRef.current = false;
    if (answer) await quickLog({ ...input, takenAt: answer === 'then' ? dueAt : undefined });
  };
}
