import { selectCompound } from '@/db/queries/compound.queries';
import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import { runInTransaction } from '@/db/runInTransaction';
import { createInvalidInputError, parseInput } from '@/domain/parseInput';
import {
  isSameDefinition,
  listStepsAfterEdit,
  toDefinition,
  toStep,
} from '@/domain/schedule/carryEdit';
import { planResume, type StepDate } from '@/domain/schedule/planResume';
import { localDateSchema, scheduleDefinitionSchema } from '@/domain/schedule/scheduleRules';
import type { ScheduleDefinition, ScheduleVersion } from '@/domain/schedule/scheduleVersion';
import { findPause, getCurrentVersion, getVersionInForce } from '@/domain/schedule/timeline';
import { addDays, toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { UserError } from '@/domain/UserError';

import { assertCompoundUnlocked } from './compoundLock.service';
import type { ServiceContext } from './context';
import { assertFeatureAllowed } from './entitlement.service';
import { deleteVersions, writePause, writeVersions } from './scheduleVersion.service';

/**
 * The version whose dose the user is on at `date`. During a pause that is the one from before it,
 * since the version in force can be a suspended step whose dose never applied.
 */
export function resolveCurrentVersion(
  { db }: ServiceContext,
  versions: readonly ScheduleVersion[],
  date: LocalDate,
): ScheduleVersion | undefined {
  const current = getCurrentVersion(versions, date);
  if (!current?.isPaused) return current;
  return findPause(selectCompoundVersions(db, current.compoundId), date)?.version;
}

export function assertCompoundEditable(context: ServiceContext, compoundId: string): void {
  if (selectCompound(context.db, compoundId).isArchived) {
    throw new UserError(`compound ${compoundId} is archived`, {
      code: 'compoundArchived',
      userMessage: 'This compound is archived. Restore it to make changes.',
    });
  }
  assertCompoundUnlocked(context, compoundId);
}

function selectEditableVersions(context: ServiceContext, compoundId: string, today: LocalDate) {
  assertCompoundEditable(context, compoundId);
  const versions = selectCompoundVersions(context.db, compoundId);
  if (findPause(versions, today)) {
    throw new UserError(`schedule of compound ${compoundId} is paused`, {
      code: 'schedulePaused',
      userMessage: 'This schedule is paused. Resume it to make changes.',
    });
  }
  return versions;
}

interface SaveScheduleArgument {
  compoundId: string;
  definition: ScheduleDefinition;
  /** Today when omitted. A later date plans a step. */
  effectiveDate?: LocalDate;
  /** The date of a planned step that this save moves to `effectiveDate`. */
  replacedStepDate?: LocalDate;
}

/**
 * Adds a version and carries the edit into later steps. Returns the version then in force on
 * `effectiveDate`, which is the existing one when `definition` changes nothing.
 */
export function saveSchedule(
  context: ServiceContext,
  { compoundId, replacedStepDate, ...input }: SaveScheduleArgument,
): ScheduleVersion {
  const today = toLocalDate(context.clock.getNow());
  const definition = parseInput(scheduleDefinitionSchema, input.definition);
  const effectiveDate = parseInput(localDateSchema, input.effectiveDate ?? today);
  if (effectiveDate < today) {
    throw createInvalidInputError('effectiveDate', 'Choose today or a later date.');
  }

  return runInTransaction(context.db, () => {
    const edited = getVersionInForce(
      selectEditableVersions(context, compoundId, today),
      replacedStepDate ?? effectiveDate,
    );
    assertFeatureAllowed(context, {
      action: 'saveSchedule',
      type: definition.type,
      currentType: edited?.type ?? null,
    });
    if (replacedStepDate && replacedStepDate !== effectiveDate) {
      removePlannedStep(context, { compoundId, effectiveDate: replacedStepDate });
    }

    const versions = selectCompoundVersions(context.db, compoundId);
    const previous = getVersionInForce(versions, effectiveDate);
    if (previous && isSameDefinition(previous, definition)) return previous;
    const edit = { effectiveDate, definition };
    writeVersions(context, compoundId, [edit, ...listStepsAfterEdit(versions, edit)]);
    const saved = getVersionInForce(selectCompoundVersions(context.db, compoundId), effectiveDate);
    if (!saved) throw new Error(`no version is in force on ${effectiveDate} after saving`);
    return saved;
  });
}

/** Later steps lose whatever they had inherited from the removed one. */
export function removePlannedStep(
  context: ServiceContext,
  { compoundId, effectiveDate }: { compoundId: string; effectiveDate: LocalDate },
): void {
  const today = toLocalDate(context.clock.getNow());
  if (effectiveDate <= today) {
    throw createInvalidInputError(
      'effectiveDate',
      'This step has already started. Edit the schedule instead.',
    );
  }
  runInTransaction(context.db, () => {
    const versions = selectEditableVersions(context, compoundId, today);
    const preceding = getVersionInForce(versions, addDays(effectiveDate, -1));
    deleteVersions(context, compoundId, [effectiveDate]);
    if (!preceding) return;
    const reversal = { effectiveDate, definition: toDefinition(preceding) };
    writeVersions(context, compoundId, listStepsAfterEdit(versions, reversal));
  });
}

export function pauseSchedule(context: ServiceContext, compoundId: string): void {
  runInTransaction(context.db, () => {
    assertCompoundEditable(context, compoundId);
    writePause(context, compoundId);
  });
}

/** Resumes from today. A suspended step that `stepDates` omits is removed. */
export function resumeSchedule(
  context: ServiceContext,
  { compoundId, stepDates }: { compoundId: string; stepDates: readonly StepDate[] },
): void {
  const today = toLocalDate(context.clock.getNow());
  runInTransaction(context.db, () => {
    assertCompoundEditable(context, compoundId);
    const pause = findPause(selectCompoundVersions(context.db, compoundId), today);
    if (!pause) return;
    const suspendedSteps = pause.suspendedSteps.map(toStep);
    const steps = planResume(toDefinition(pause.version), suspendedSteps, stepDates, today);
    const suspendedDates = suspendedSteps.map(({ effectiveDate }) => effectiveDate);
    deleteVersions(context, compoundId, suspendedDates);
    writeVersions(context, compoundId, steps);
  });
}
