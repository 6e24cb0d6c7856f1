import { addDays, type LocalDate } from '../time/localDate';
import type { ScheduleStep } from './carryEdit';
import { getCycleLength, getCycleStart } from './cycleProgress';
import type { ScheduleFormValues } from './scheduleForm';
import type { ScheduleDefinition, ScheduleType, ScheduleVersion } from './scheduleVersion';
import { getCurrentVersion, listPlannedSteps } from './timeline';

/** The first value of a date that the user has yet to choose. */
const DEFAULT_SPAN_DAYS = 28;

/** With neither field, the editor opens the current schedule. */
export interface EditorTarget {
  /** Opens the planned step of this date. */
  stepDate?: LocalDate;
  /** Opens a copy of the last step. */
  isNewStep?: boolean;
}

/** What the editor shows first. A null `effectiveDate` means today. */
export function getEditorStart(
  versions: readonly ScheduleVersion[],
  { stepDate, isNewStep }: EditorTarget,
  { today, doseMicros }: { today: LocalDate; doseMicros: number },
): { definition: ScheduleDefinition; effectiveDate: LocalDate | null } {
  const lastDate = listPlannedSteps(versions, today).at(-1)?.effectiveDate ?? today;
  const effectiveDate = isNewStep ? addDays(lastDate, DEFAULT_SPAN_DAYS) : (stepDate ?? null);
  const date = effectiveDate ?? today;
  const current = getCurrentVersion(versions, today);
  const definition: ScheduleDefinition = getCurrentVersion(versions, date) ?? {
    type: 'daily',
    doseMicros,
    startDate: today,
    endDate: null,
    slots: ['morning'],
    slotTimes: {},
  };
  // A step that continues the current pattern takes its start, so moving it earlier leaves no gap.
  const continued = { ...definition, startDate: current?.startDate ?? definition.startDate };
  const continuesPattern =
    definition.type === current?.type &&
    definition.endDate === current.endDate &&
    getCycleStart(continued, date) === getCycleStart(definition, date);
  return { definition: continuesPattern ? continued : definition, effectiveDate };
}

/**
 * The form changes for selecting `type`. A new pattern counts from the day on which it applies,
 * and returning to the saved type restores the saved dates, so its cycle is not restarted.
 */
export function getTypeChanges(
  values: ScheduleFormValues,
  type: ScheduleType,
  { saved, today }: { saved: ScheduleDefinition | null; today: LocalDate },
): Pick<ScheduleFormValues, 'type' | 'startDate' | 'endDate'> {
  if (type === saved?.type) return { type, startDate: saved.startDate, endDate: saved.endDate };
  const effectiveDate = values.effectiveDate ?? today;
  const startDate = saved && values.startDate < effectiveDate ? effectiveDate : values.startDate;
  const hasOwnEndDate =
    values.type !== 'window' && values.endDate !== null && values.endDate >= startDate;
  const defaultEndDate = type === 'window' ? addDays(startDate, DEFAULT_SPAN_DAYS - 1) : null;
  return { type, startDate, endDate: hasOwnEndDate ? values.endDate : defaultEndDate };
}

/**
 * A new interval or cycle length counts from the cycle in progress, unless the user chose a start.
 * Counting from the original start would put the next dose on an arbitrary day.
 */
export function anchorChangedCycle(
  { definition, effectiveDate }: ScheduleStep,
  saved: ScheduleDefinition | null,
): ScheduleStep {
  const needsAnchor =
    definition.type === saved?.type &&
    definition.startDate === saved.startDate &&
    getCycleLength(definition) !== getCycleLength(saved) &&
    (definition.endDate === null || definition.endDate >= effectiveDate);
  const startDate = needsAnchor ? getCycleStart(saved, effectiveDate) : definition.startDate;
  return { effectiveDate, definition: { ...definition, startDate } };
}
