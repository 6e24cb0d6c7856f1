import type { DoseLog } from '../dose/doseLog';
import { groupBy } from '../groupBy';
import { addDays, listDates, type LocalDate } from '../time/localDate';
import type { ScheduleStep } from './carryEdit';
import { expandSchedule, findNextDose } from './expandSchedule';
import type { ScheduleVersion } from './scheduleVersion';

const PREVIEW_DAY_COUNT = 14;
const NEXT_DATE_COUNT = 4;

export interface SchedulePreview {
  /** Two weeks from the day on which the edit first applies. */
  days: { date: LocalDate; doseCount: number }[];
  /** The first dates with a dose to take, however far off. */
  nextDates: LocalDate[];
}

type LastDose = Pick<DoseLog, 'scheduledDate' | 'localDate' | 'isExtra'>;

function toUnsavedVersion({ definition, effectiveDate }: ScheduleStep): ScheduleVersion {
  const identity = { id: effectiveDate, compoundId: '', validFrom: '', validTo: null };
  return { ...definition, ...identity, effectiveDate, isPaused: false };
}

/** Whether `lastDose` was the only dose of `date`. */
function isDayTaken(versions: ScheduleVersion[], date: LocalDate, lastDose: LastDose | null) {
  if (!lastDose || lastDose.isExtra) return false;
  return (
    date === (lastDose.scheduledDate ?? lastDose.localDate) &&
    expandSchedule(versions, { startDate: date, endDate: date }).length === 1
  );
}

/** The coming doses of an unsaved edit, followed by `laterSteps`. */
export function previewSchedule(
  edit: ScheduleStep,
  laterSteps: readonly ScheduleStep[],
  lastDose: LastDose | null,
): SchedulePreview {
  const versions = [edit, ...laterSteps].map(toUnsavedVersion);
  const { effectiveDate, definition } = edit;
  const startDate = definition.startDate > effectiveDate ? definition.startDate : effectiveDate;
  const range = { startDate, endDate: addDays(startDate, PREVIEW_DAY_COUNT - 1) };
  const dosesByDate = groupBy(expandSchedule(versions, range), ({ date }) => date);

  const nextDates: LocalDate[] = [];
  let dose = findNextDose(versions, effectiveDate);
  while (dose && nextDates.length < NEXT_DATE_COUNT) {
    if (!isDayTaken(versions, dose.date, lastDose)) nextDates.push(dose.date);
    dose = findNextDose(versions, addDays(dose.date, 1));
  }
  return {
    days: listDates(range).map((date) => ({ date, doseCount: dosesByDate.get(date)?.length ?? 0 })),
    nextDates,
  };
}
