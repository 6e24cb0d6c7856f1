import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import { deleteRecord, insertRecord, updateRecord } from '@/db/records';
import { toScheduleVersionRow } from '@/db/scheduleVersionRow';
import { scheduleVersions } from '@/db/schema/scheduleVersions';
import { isSameDefinition, toStep, type ScheduleStep } from '@/domain/schedule/carryEdit';
import type { ScheduleVersion } from '@/domain/schedule/scheduleVersion';
import { getCurrentVersion, getVersionInForce, listPlannedSteps } from '@/domain/schedule/timeline';
import { toLocalDate, type LocalDate } from '@/domain/time/localDate';

import type { ServiceContext } from './context';

// The writes that the schedule and compound services share. Callers check the rules and open the
// transaction.

/** A new version must outrank the saved ones of its date, even when the clock is behind them. */
function getNextValidFrom({ clock }: ServiceContext, versions: readonly ScheduleVersion[]) {
  const savedTimesMs = versions.map(({ validFrom }) => Date.parse(validFrom) + 1);
  return new Date(Math.max(clock.getNow().getTime(), ...savedTimesMs)).toISOString();
}

/**
 * Adds a version for each step, all with one `validFrom`, and closes the versions that they replace.
 * `steps` are in date order. A step whose date already has an equal version adds nothing.
 */
export function writeVersions(
  context: ServiceContext,
  compoundId: string,
  steps: readonly ScheduleStep[],
  { isPaused = false } = {},
): void {
  const versions = selectCompoundVersions(context.db, compoundId);
  const dates = steps.map(({ effectiveDate }) => effectiveDate);
  const sameDateVersions = versions.filter(({ effectiveDate }) => dates.includes(effectiveDate));
  const validFrom = getNextValidFrom(context, sameDateVersions);
  for (const { effectiveDate, definition } of steps) {
    const replaced = getVersionInForce(versions, effectiveDate);
    const isUnchanged =
      replaced?.effectiveDate === effectiveDate &&
      replaced.isPaused === isPaused &&
      isSameDefinition(replaced, definition);
    if (isUnchanged) continue;
    if (replaced?.validTo === null) {
      updateRecord(context, scheduleVersions, replaced.id, { validTo: validFrom });
    }
    const id = context.createId();
    const version = {
      ...definition,
      id,
      compoundId,
      isPaused,
      effectiveDate,
      validFrom,
      validTo: null,
    };
    versions.push(version);
    insertRecord(context, scheduleVersions, toScheduleVersionRow(version));
  }
}

/** Deletes every version of `effectiveDates`, and reopens the version that is then the last. */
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
  if (lastKeptVersion?.validTo) {
    updateRecord(context, scheduleVersions, lastKeptVersion.id, { validTo: null });
  }
}

/** Pauses from today, planned steps included. Without a running schedule it does nothing. */
export function writePause(context: ServiceContext, compoundId: string): void {
  const today = toLocalDate(context.clock.getNow());
  const versions = selectCompoundVersions(context.db, compoundId);
  const current = getCurrentVersion(versions, today);
  if (!current || current.isPaused) return;
  const steps = [{ ...current, effectiveDate: today }, ...listPlannedSteps(versions, today)];
  writeVersions(context, compoundId, steps.map(toStep), { isPaused: true });
}
