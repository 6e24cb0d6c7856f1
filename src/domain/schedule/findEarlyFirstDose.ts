import type { DoseLog } from '../dose/doseLog';
import { countDaysBetween, type LocalDate } from '../time/localDate';
import type { ScheduleStep } from './carryEdit';
import { findNextDose } from './expandSchedule';
import { previewSchedule } from './previewSchedule';
import type { ScheduleVersion } from './scheduleVersion';

/**
 * The first two dose dates of a weekly `edit`, when the first is not in `timeline` and follows
 * `lastTakenLog` by less than half the time to the second. Otherwise null.
 */
export function findEarlyFirstDose(
  timeline: readonly ScheduleVersion[],
  edit: ScheduleStep,
  lastTakenLog: DoseLog | null,
): { firstDate: LocalDate; secondDate: LocalDate } | null {
  if (!lastTakenLog || edit.definition.type !== 'weekdays') return null;
  const [firstDate, secondDate] = previewSchedule(edit, [], lastTakenLog).nextDates;
  if (!firstDate || !secondDate) return null;
  const isAdded = findNextDose(timeline, firstDate)?.date !== firstDate;
  const gapDays = countDaysBetween(lastTakenLog.localDate, firstDate);
  const isEarly = 2 * gapDays < countDaysBetween(firstDate, secondDate);
  return isAdded && isEarly ? { firstDate, secondDate } : null;
}
