import { isOpenDose } from '../dose/scheduledDose';
import { countDaysBetween, type LocalDate } from '../time/localDate';
import type { CompoundDose, CountdownSummary, ProgressSummary } from './todayOverview';

/** Overdue doses stand out in the list, so the summary prefers one that is still on time. */
export function summarizeProgress(
  listedDoses: readonly CompoundDose[],
  laterDose: CompoundDose | undefined,
): ProgressSummary {
  const openDoses = listedDoses.filter(isOpenDose);
  const onTimeDose = openDoses.find(({ state }) => state !== 'overdue');
  return {
    type: 'progress',
    loggedCount: listedDoses.length - openDoses.length,
    totalCount: listedDoses.length,
    nextDose: onTimeDose ?? openDoses[0] ?? laterDose ?? null,
  };
}

export function summarizeCountdown(
  today: LocalDate,
  details: Pick<CountdownSummary, 'nextDose' | 'lastTakenDate' | 'adherence'>,
): CountdownSummary {
  const remainingDays = countDaysBetween(today, details.nextDose.date);
  const elapsedDays = Math.max(0, countDaysBetween(details.lastTakenDate ?? today, today));
  const progress = elapsedDays / (elapsedDays + remainingDays);
  return { type: 'countdown', ...details, remainingDays, progress };
}
