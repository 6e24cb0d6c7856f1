import type { DoseState } from './scheduledDose';

export interface Adherence {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  /** Taken, skipped and missed doses. A dose that can still be logged on Today does not count. */
  totalCount: number;
  /** `takenCount / totalCount`, or null when `totalCount` is 0. */
  ratio: number | null;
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
  const ratio = totalCount === 0 ? null : takenCount / totalCount;
  return { takenCount, skippedCount, missedCount, totalCount, ratio };
}
