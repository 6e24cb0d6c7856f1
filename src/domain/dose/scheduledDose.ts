import type { ExpectedDose } from '../schedule/scheduleVersion';
import type { IsoInstant, WallClockTime } from '../time/wallClock';
import type { MatchedLogs } from './matchDoseLogs';

/**
 * `upcoming` lasts until the dose's time, `due` for the next hour, and `overdue` until the dose
 * leaves Today and becomes `missed`.
 */
export type DoseState = 'taken' | 'skipped' | 'upcoming' | 'due' | 'overdue' | 'missed';

/** An expected dose with its time, its logs and its state. */
export interface ScheduledDose extends ExpectedDose, MatchedLogs {
  compoundId: string;
  time: WallClockTime;
  dueAt: IsoInstant;
  /**
   * The slot had passed when its schedule was saved, or the compound was locked on its date.
   * Such a dose can be logged on its own day, and is never overdue or missed.
   */
  isExempt: boolean;
  state: DoseState;
}

/** Whether the dose is still to be taken. */
export function isOpenDose({ state }: ScheduledDose): boolean {
  return state === 'upcoming' || state === 'due' || state === 'overdue';
}

export function compareByDueAt(left: ScheduledDose, right: ScheduledDose): number {
  return Date.parse(left.dueAt) - Date.parse(right.dueAt);
}
