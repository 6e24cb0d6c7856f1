import type { LocalDate } from '../time/localDate';
import { getCycleStart } from './cycleProgress';
import { scheduleDefinitionSchema } from './scheduleRules';
import type { ScheduleDefinition, ScheduleVersion } from './scheduleVersion';
import { getVersionInForce, listPlannedSteps } from './timeline';

export interface ScheduleStep {
  effectiveDate: LocalDate;
  definition: ScheduleDefinition;
}

/** Copies the definition out of a version, in canonical form. */
export function toDefinition(schedule: ScheduleDefinition): ScheduleDefinition {
  return scheduleDefinitionSchema.parse(schedule);
}

export function isSameDefinition(left: ScheduleDefinition, right: ScheduleDefinition): boolean {
  return JSON.stringify(toDefinition(left)) === JSON.stringify(toDefinition(right));
}

/** Start dates that are whole cycles apart give the same doses from `date` on. */
function isEquivalentFrom(date: LocalDate, left: ScheduleDefinition, right: ScheduleDefinition) {
  return (
    getCycleStart(left, date) === getCycleStart(right, date) &&
    left.endDate === right.endDate &&
    isSameDefinition(left, { ...right, startDate: left.startDate })
  );
}

/** Returns `target` with one part taken from `source`. */
type CopyPart = (target: ScheduleDefinition, source: ScheduleDefinition) => ScheduleDefinition;

const copyDose: CopyPart = (target, { doseMicros }) => ({ ...target, doseMicros });
const copyTimes: CopyPart = (target, { slotTimes }) => ({ ...target, slotTimes });
const copyPattern: CopyPart = ({ doseMicros, slotTimes }, source) => ({
  ...source,
  doseMicros,
  slotTimes,
});

/**
 * Applies an edit to the steps that follow it, which are in date order. The dose, the times and
 * the pattern each carry forward until a step sets its own value for that part.
 */
function carryEdit(
  previous: ScheduleDefinition,
  edited: ScheduleDefinition,
  steps: readonly ScheduleStep[],
): readonly ScheduleStep[] {
  return [copyDose, copyTimes, copyPattern].reduce((currentSteps, copyPart) => {
    const ownValueIndex = steps.findIndex(
      ({ definition, effectiveDate }) =>
        !isEquivalentFrom(effectiveDate, definition, copyPart(definition, previous)),
    );
    return currentSteps.map((step, index) =>
      ownValueIndex === -1 || index < ownValueIndex
        ? { ...step, definition: toDefinition(copyPart(step.definition, edited)) }
        : step,
    );
  }, steps);
}

export function toStep(version: ScheduleVersion): ScheduleStep {
  return { effectiveDate: version.effectiveDate, definition: toDefinition(version) };
}

/** The running steps after `edit.effectiveDate`, as they stand once `edit` is saved. */
export function listStepsAfterEdit(
  versions: readonly ScheduleVersion[],
  edit: ScheduleStep,
): readonly ScheduleStep[] {
  const previous = getVersionInForce(versions, edit.effectiveDate);
  const steps = listPlannedSteps(versions, edit.effectiveDate)
    .filter(({ isPaused }) => !isPaused)
    .map(toStep);
  return previous ? carryEdit(previous, edit.definition, steps) : steps;
}
