import type { DoseState } from './scheduledDose';

export interface Adherence {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  /** Taken, skipped and missed doses. A dose that can still be logged on Today does not count. */
  totalCount: number;
  /** Rounded down, so that 100 means every dose. Null when `totalCount` is 0. */
  percent: number | null;
}

/** Over the last `dayCount` days, today included. */
export interface RecentAdherence extends Adherence {
  dayCount: number;
}

export function computeAdherence(doses: readonly { state: DoseState }[]): Adherence {
  const countDoses = (state: DoseState) => doses.filter((dose) => dose.state === state).length;
  const takenCount = countDoses('taken');
  const skippedCount = countDoses('skipped');
  const missedCount = countDoses('missed');
  const totalCount = takenCount + skippedCount + missedCount;
  const percent = totalCount === 0 ? null : Math.floor((100 * takenCount) / totalCount);
  return { takenCount, skippedCount, missedCount, totalCount, percent };
}
