import { scheduleDefinitionSchema } from './scheduleRules';
import type { ScheduleDefinition } from './scheduleVersion';

/** Copies the definition out of a version, in canonical form. */
export function toDefinition(schedule: ScheduleDefinition): ScheduleDefinition {
  return scheduleDefinitionSchema.parse(schedule);
}

export function isSameDefinition(left: ScheduleDefinition, right: ScheduleDefinition): boolean {
  return JSON.stringify(toDefinition(left)) === JSON.stringify(toDefinition(right));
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
export function carryEdit(
  previous: ScheduleDefinition,
  edited: ScheduleDefinition,
  steps: readonly ScheduleDefinition[],
): ScheduleDefinition[] {
  return [copyDose, copyTimes, copyPattern].reduce((currentSteps, copyPart) => {
    const ownValueIndex = steps.findIndex(
      (step) => !isSameDefinition(step, copyPart(step, previous)),
    );
    return currentSteps.map((step, index) =>
      ownValueIndex === -1 || index < ownValueIndex ? toDefinition(copyPart(step, edited)) : step,
    );
  }, steps.map(toDefinition));
}
