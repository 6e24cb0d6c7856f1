import { isOpenDose } from '../dose/scheduledDose';
import { countDaysBetween, type LocalDate } from '../time/localDate';
import type { CompoundDose, CountdownSummary, ProgressSummary } from './todayOverview';

/** An exempt dose never becomes overdue; it stays `due` for the rest of its day. */
export function isPastDue({ state, isExempt }: CompoundDose): boolean {
  return state === 'overdue' || (state === 'due' && isExempt);
}

/** Overdue doses stand out in the list, so the summary prefers one that is still on time. */
export function summarizeProgress(
  listedDoses: readonly CompoundDose[],
  laterDose: CompoundDose | undefined,
): ProgressSummary {
  const openDoses = listedDoses.filter(isOpenDose);
  const nextDose =
    openDoses.find((dose) => !isPastDue(dose)) ??
    openDoses.find(({ state }) => state === 'overdue') ??
    openDoses[0];
  return {
    type: 'progress',
    loggedCount: listedDoses.length - openDoses.length,
    totalCount: listedDoses.length,
    nextDose: nextDose ?? laterDose ?? null,
    simultaneousCount: openDoses.filter(
      (dose) => dose !== nextDose && dose.dueAt === nextDose?.dueAt,
    ).length,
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
