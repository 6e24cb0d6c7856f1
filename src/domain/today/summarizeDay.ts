import { computeAdherence } from '../dose/computeAdherence';
import { isOpenDose, type ScheduledDose } from '../dose/scheduledDose';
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

interface CountdownOptions {
  today: LocalDate;
  nextDose: CompoundDose;
  /** The recent doses of `nextDose`'s compound. */
  recentDoses: readonly ScheduledDose[];
  lastTakenDate: LocalDate | null;
}

export function summarizeCountdown({
  today,
  nextDose,
  recentDoses,
  lastTakenDate,
}: CountdownOptions): CountdownSummary {
  const remainingDays = countDaysBetween(today, nextDose.date);
  const elapsedDays = Math.max(0, countDaysBetween(lastTakenDate ?? today, today));
  return {
    type: 'countdown',
    nextDose,
    remainingDays,
    progress: elapsedDays / (elapsedDays + remainingDays),
    lastTakenDate,
    adherence: computeAdherence(recentDoses),
  };
}
