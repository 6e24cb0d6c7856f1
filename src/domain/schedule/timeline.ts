import { compareText } from '../compareText';
import { HOUR_MS } from '../time/durations';
import { addDays, type LocalDate } from '../time/localDate';
import type { IsoInstant } from '../time/wallClock';
import type { ScheduleVersion } from './scheduleVersion';

/** The `validTo` of a pause until it is resumed, so that it also suspends versions saved later. */
export const OPEN_PAUSE_END: IsoInstant = '9999-12-31T23:59:59.999Z';

/** Stands in for the device's offset, so that travel cannot change what a pause suspends. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** `id` breaks ties, so that every device picks the same version after a sync. */
function compareVersions(left: ScheduleVersion, right: ScheduleVersion): number {
  return (
    compareText(left.effectiveDate, right.effectiveDate) ||
    compareText(left.validFrom, right.validFrom) ||
    compareText(left.id, right.id)
  );
}

/** Two devices can each save a pause. Resuming either one ends both. */
function resolvePauseEnd(pause: ScheduleVersion, versions: readonly ScheduleVersion[]) {
  if (pause.validTo !== OPEN_PAUSE_END) return pause.validTo;
  const pauseEnds = versions.flatMap(({ isPaused, validTo }) =>
    isPaused && validTo !== null && validTo > pause.validFrom ? validTo : [],
  );
  return pauseEnds.sort()[0] ?? OPEN_PAUSE_END;
}

/**
 * A version saved during `pause` comes from a device that had not received it. A step or an edit is
 * suspended. A schedule of its own, as from a merged compound, takes over.
 */
function isSuspendedBy(pause: ScheduleVersion, version: ScheduleVersion): boolean {
  const { validFrom, effectiveDate, startDate, isPaused } = version;
  if (validFrom < pause.validFrom || (isPaused && validFrom === pause.validFrom)) return true;
  if (pause.validTo === null || validFrom >= pause.validTo) return false;
  const isPlannedStep = Date.parse(validFrom) + MAX_UTC_OFFSET_MS < Date.parse(effectiveDate);
  return isPlannedStep || startDate === pause.startDate;
}

/** A suspended version takes the `validFrom` and `validTo` of its pause. */
function applyPauses(sortedVersions: readonly ScheduleVersion[]): ScheduleVersion[] {
  let pause: ScheduleVersion | undefined;
  return sortedVersions.map((version) => {
    if (pause && isSuspendedBy(pause, version)) {
      return { ...version, isPaused: true, validFrom: pause.validFrom, validTo: pause.validTo };
    }
    pause = version.isPaused
      ? { ...version, validTo: resolvePauseEnd(version, sortedVersions) }
      : undefined;
    return pause ?? version;
  });
}

/**
 * One compound's versions in date order, keeping the last one saved for each `effectiveDate`.
 * A version that a pause suspends is returned with `isPaused` set.
 */
export function buildTimeline(versions: readonly ScheduleVersion[]): ScheduleVersion[] {
  return applyPauses([...versions].sort(compareVersions)).filter(
    (version, index, sorted) => version.effectiveDate !== sorted[index + 1]?.effectiveDate,
  );
}

/** The result can be paused or past its end date. */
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

/** In a timeline, a pause and the steps that it suspends share one `validFrom`. */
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
