import type { LocalDate } from '../time/localDate';

/** Dates on which the free tier kept a compound locked. Both ends are inclusive. */
export interface LockPeriod {
  compoundId: string;
  startDate: LocalDate;
  /** Null while the compound is still locked. */
  endDate: LocalDate | null;
}

/** A locked compound is read-only, offers no doses and has no reminders. It is not paused. */
export function isLocked(periods: readonly LockPeriod[], compoundId: string): boolean {
  return periods.some((period) => period.compoundId === compoundId && period.endDate === null);
}

/**
 * Whether the compound was locked for any part of `date`. A dose on such a date is never missed.
 * It is also true on the date of unlocking, when doses are due again; see `isLocked`.
 */
export function isLockedOnDate(
  periods: readonly LockPeriod[],
  compoundId: string,
  date: LocalDate,
): boolean {
  return periods.some(
    (period) =>
      period.compoundId === compoundId &&
      period.startDate <= date &&
      (period.endDate === null || date <= period.endDate),
  );
}
