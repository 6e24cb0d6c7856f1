import { compareText } from '../compareText';
import { addDays, type LocalDate } from '../time/localDate';
import type { ScheduleVersion } from './scheduleVersion';

/** `id` breaks ties, so that every device picks the same version after a sync. */
function compareVersions(left: ScheduleVersion, right: ScheduleVersion): number {
  return (
    compareText(left.effectiveDate, right.effectiveDate) ||
    compareText(left.validFrom, right.validFrom) ||
    compareText(left.id, right.id)
  );
}

/** One compound's versions in date order, keeping the last one saved for each `effectiveDate`. */
export function buildTimeline(versions: readonly ScheduleVersion[]): ScheduleVersion[] {
  return [...versions]
    .sort(compareVersions)
    .filter((version, index, sorted) => version.effectiveDate !== sorted[index + 1]?.effectiveDate);
}

/** The result can be paused or past its end date. `validTo` has no part in the choice. */
export function getVersionInForce(
  versions: readonly ScheduleVersion[],
  date: LocalDate,
): ScheduleVersion | undefined {
  return buildTimeline(versions).findLast((version) => version.effectiveDate <= date);
}

/** The version in force on `date`, or the first one when all of them begin later. */
export function getCurrentVersion(
  versions: readonly ScheduleVersion[],
  date: LocalDate,
): ScheduleVersion | undefined {
  return getVersionInForce(versions, date) ?? buildTimeline(versions)[0];
}

/** The versions that take effect after `date`, in date order. */
export function listPlannedSteps(
  versions: readonly ScheduleVersion[],
  date: LocalDate,
): ScheduleVersion[] {
  return buildTimeline(versions).filter((version) => version.effectiveDate > date);
}

export interface Pause {
  /** Holds the definition that resuming restores. */
  version: ScheduleVersion;
  /** Steps that were planned when the pause began. Their dates may have passed since. */
  suspendedSteps: ScheduleVersion[];
}

/** Pausing saves a paused copy of the current version and of each step, all with one `validFrom`. */
export function findPause(
  versions: readonly ScheduleVersion[],
  date: LocalDate,
): Pause | undefined {
  const current = getCurrentVersion(versions, date);
  if (!current?.isPaused) return undefined;
  const version =
    buildTimeline(versions).find(
      ({ isPaused, validFrom }) => isPaused && validFrom === current.validFrom,
    ) ?? current;
  return { version, suspendedSteps: listPlannedSteps(versions, version.effectiveDate) };
}

export interface SchedulePeriod {
  version: ScheduleVersion;
  /** Null for the version that is still in force. */
  lastDate: LocalDate | null;
}

/** The versions that have been in force up to `date`, oldest first. A pause is one period. */
export function listPeriods(
  versions: readonly ScheduleVersion[],
  date: LocalDate,
): SchedulePeriod[] {
  return buildTimeline(versions)
    .filter(
      ({ effectiveDate, isPaused }, index, timeline) =>
        effectiveDate <= date && !(isPaused && timeline[index - 1]?.isPaused),
    )
    .map((version, index, started) => {
      const nextVersion = started[index + 1];
      return { version, lastDate: nextVersion ? addDays(nextVersion.effectiveDate, -1) : null };
    });
}
