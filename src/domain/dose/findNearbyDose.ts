import { toLocalDate } from '../time/localDate';
import type { ScheduledDose } from './scheduledDose';

/**
 * The expected dose that a by-hand entry at `takenAt` may be. In order of preference: the nearest
 * dose if it is unlogged, the nearest unlogged dose of that date, and a logged dose of that date.
 */
export function findNearbyDose(
  doses: readonly ScheduledDose[],
  takenAt: Date,
): ScheduledDose | null {
  const getDistanceMs = ({ dueAt }: ScheduledDose) =>
    Math.abs(Date.parse(dueAt) - takenAt.getTime());
  const sortedDoses = [...doses].sort((left, right) => getDistanceMs(left) - getDistanceMs(right));
  const [nearestDose] = sortedDoses;
  if (nearestDose && !nearestDose.log) return nearestDose;

  const date = toLocalDate(takenAt);
  // A dose that was logged early or late belongs to the date on which it was taken too.
  const sameDateDoses = sortedDoses.filter((d) => d.date === date || d.log?.localDate === date);
  return sameDateDoses.find(({ log }) => !log) ?? sameDateDoses[0] ?? null;
}
