import { createInvalidInputError } from '../parseInput';
import { addDays, countDaysBetween, isLocalDate, type LocalDate } from '../time/localDate';
import type { ScheduleStep } from './carryEdit';
import type { ScheduleDefinition } from './scheduleVersion';

export interface StepDate {
  /** The `effectiveDate` that the step had when the schedule was paused. */
  suspendedDate: LocalDate;
  effectiveDate: LocalDate;
}

/** A step that begins a pattern of its own begins it on the new date. */
function moveStep(
  { definition, effectiveDate: suspendedDate }: ScheduleStep,
  effectiveDate: LocalDate,
  resumed: ScheduleDefinition,
): ScheduleStep {
  const beginsPattern =
    definition.startDate === suspendedDate && definition.startDate !== resumed.startDate;
  const isBeforeEnd = definition.endDate === null || effectiveDate <= definition.endDate;
  const startDate = beginsPattern && isBeforeEnd ? effectiveDate : definition.startDate;
  return { effectiveDate, definition: { ...definition, startDate } };
}

/** The steps that resuming saves, in date order: `resumed` from today, then the kept steps. */
export function planResume(
  resumed: ScheduleDefinition,
  suspendedSteps: readonly ScheduleStep[],
  stepDates: readonly StepDate[],
  today: LocalDate,
): ScheduleStep[] {
  const dates = stepDates.map(({ effectiveDate }) => effectiveDate);
  if (dates.some((date) => !isLocalDate(date) || date < today)) {
    throw createInvalidInputError('stepDates', 'Give each step today or a later date.');
  }
  if (new Set(dates).size < dates.length) {
    throw createInvalidInputError('stepDates', 'Two steps have the same date. Change one.');
  }

  const steps = suspendedSteps
    .flatMap((step) => {
      const stepDate = stepDates.find(({ suspendedDate }) => suspendedDate === step.effectiveDate);
      return stepDate ? [moveStep(step, stepDate.effectiveDate, resumed)] : [];
    })
    .sort((left, right) => left.effectiveDate.localeCompare(right.effectiveDate));
  return steps[0]?.effectiveDate === today
    ? steps
    : [{ effectiveDate: today, definition: resumed }, ...steps];
}

/** Delays a step by the length of the pause, so that no dose level is cut short. */
export function suggestStepDate(
  suspendedDate: LocalDate,
  pauseDate: LocalDate,
  today: LocalDate,
): LocalDate {
  return addDays(today, countDaysBetween(pauseDate, suspendedDate));
}
