import type { Compound } from '../compound/compound';
import type { RecentAdherence } from '../dose/computeAdherence';
import type { DoseLog } from '../dose/doseLog';
import type { ScheduledDose } from '../dose/scheduledDose';
import type { LocalDate } from '../time/localDate';
import type { IsoInstant } from '../time/wallClock';

export type CompoundDose = ScheduledDose & { compound: Compound };
export type CompoundLog = DoseLog & { compound: Compound };

export interface ListedDose extends CompoundDose {
  /** The amount of the compound's latest taken log. Null without one, and unless the dose is open. */
  lastAmountMicros: number | null;
}

export interface ProgressSummary {
  type: 'progress';
  loggedCount: number;
  totalCount: number;
  /** The listed dose to take next. Once all are logged, the next one on a later day, if any. */
  nextDose: CompoundDose | null;
  /** The other listed doses that are open and due at the instant of `nextDose`. */
  simultaneousCount: number;
}

export interface CountdownSummary {
  type: 'countdown';
  nextDose: CompoundDose;
  remainingDays: number;
  /** The elapsed part of the wait since the last dose, from 0 to 1. */
  progress: number;
  lastTakenDate: LocalDate | null;
  adherence: RecentAdherence;
}

export type TodaySummary = ProgressSummary | CountdownSummary | { type: 'unscheduled' };

export interface TodayOverview {
  date: LocalDate;
  now: IsoInstant;
  activeCompoundCount: number;
  archivedCompoundCount: number;
  summary: TodaySummary;
  /** Doses from earlier days that are still offered, or were logged today. */
  earlierDoses: ListedDose[];
  todayDoses: ListedDose[];
  /** Today's logs that fill none of the above: extra, as-needed and early ones. */
  otherLogs: CompoundLog[];
  /** The next dose of each compound that has none today. */
  upcomingDoses: ListedDose[];
  /** Recent doses that have more than one log. */
  duplicatedDoses: CompoundDose[];
}
