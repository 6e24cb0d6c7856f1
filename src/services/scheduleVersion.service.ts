import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import { deleteRecord, insertRecord, updateRecord } from '@/db/records';
import { toScheduleVersionRow } from '@/db/scheduleVersionRow';
import { scheduleVersions } from '@/db/schema/scheduleVersions';
import { isSameDefinition, type ScheduleStep } from '@/domain/schedule/carryEdit';
import type { ScheduleVersion } from '@/domain/schedule/scheduleVersion';
import { getCurrentVersion, getVersionInForce, OPEN_PAUSE_END } from '@/domain/schedule/timeline';
import { toLocalDate, type LocalDate } from '@/domain/time/localDate';

import type { ServiceContext } from './context';

// The writes that the schedule and compound services share. Callers check the rules and open the
// transaction.

/** The present instant, or one just after all of `versions` when the clock is behind them. */
function getNextValidFrom({ clock }: ServiceContext, versions: readonly ScheduleVersion[]) {
  const savedTimesMs = versions.map(({ validFrom }) => Date.parse(validFrom) + 1);
  return new Date(Math.max(clock.getNow().getTime(), ...savedTimesMs)).toISOString();
}

/** Inserts `version`, and sets `validTo` on the one in force on its date. */
function insertVersion(context: ServiceContext, version: ScheduleVersion): void {
  const versions = selectCompoundVersions(context.db, version.compoundId);
  const inForce = getVersionInForce(versions, version.effectiveDate);
  // The timeline can represent a pause by a version that it suspends, which has another id.
  const replaced = versions.findLast(({ id, isPaused, validFrom }) =>
    inForce?.isPaused ? isPaused && validFrom === inForce.validFrom : id === inForce?.id,
  );
  if (replaced && (replaced.validTo === null || replaced.validTo === OPEN_PAUSE_END)) {
    updateRecord(context, scheduleVersions, replaced.id, { validTo: version.validFrom });
  }
  insertRecord(context, scheduleVersions, toScheduleVersionRow(version));
}

/**
 * Adds a running version for each step, all with one `validFrom`, which ends a pause in force.
 * `steps` are in date order. A step whose date already has an equal version adds nothing.
 */
export function writeVersions(
  context: ServiceContext,
  compoundId: string,
  steps: readonly ScheduleStep[],
): void {
  const versions = selectCompoundVersions(context.db, compoundId);
  const dates = steps.map(({ effectiveDate }) => effectiveDate);
  const outrankedVersions = versions.filter(
    ({ effectiveDate, validTo }) => dates.includes(effectiveDate) || validTo === OPEN_PAUSE_END,
  );
  const validFrom = getNextValidFrom(context, outrankedVersions);
  for (const { effectiveDate, definition } of steps) {
    const inForce = getVersionInForce(versions, effectiveDate);
    const isUnchanged =
      inForce?.effectiveDate === effectiveDate &&
      !inForce.isPaused &&
      isSameDefinition(inForce, definition);
    if (isUnchanged) continue;
    const state = { isPaused: false, effectiveDate, validFrom, validTo: null };
    insertVersion(context, { ...definition, ...state, id: context.createId(), compoundId });
  }
}

/** Deletes every version of `effectiveDates`, and reopens the running version that is then the last. */
export function deleteVersions(
  context: ServiceContext,
  compoundId: string,
  effectiveDates: readonly LocalDate[],
): void {
  let lastKeptVersion: ScheduleVersion | undefined;
  for (const version of selectCompoundVersions(context.db, compoundId)) {
    if (effectiveDates.includes(version.effectiveDate)) {
      deleteRecord(context, scheduleVersions, version.id);
    } else {
      lastKeptVersion = version;
    }
  }
  if (lastKeptVersion?.validTo && !lastKeptVersion.isPaused) {
    updateRecord(context, scheduleVersions, lastKeptVersion.id, { validTo: null });
  }
}

/** Pauses from today, planned steps included. Without a running schedule it does nothing. */
export function writePause(context: ServiceContext, compoundId: string): void {
  const today = toLocalDate(context.clock.getNow());
  const versions = selectCompoundVersions(context.db, compoundId);
  const current = getCurrentVersion(versions, today);
  if (!current || current.isPaused) return;
  insertVersion(context, {
    ...current,
    id: context.createId(),
    isPaused: true,
    effectiveDate: today,
    validFrom: getNextValidFrom(context, versions),
    validTo: OPEN_PAUSE_END,
  });
}
