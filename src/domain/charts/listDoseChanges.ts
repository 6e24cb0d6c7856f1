import type { ScheduleVersion } from '../schedule/scheduleVersion';
import { buildTimeline } from '../schedule/timeline';
import type { DateRange, LocalDate } from '../time/localDate';

/** The value of the `chartCompoundId` preference that turns dose markers off. */
export const NO_CHART_COMPOUND_ID = 'none';

export interface DatedDose {
  date: LocalDate;
  doseMicros: number;
}

/**
 * The first dose and each change of amount within `range`. `unscheduledDoses` are the doses logged
 * before the first version, as imported history is, in time order. Both inputs must begin with the
 * last dose before `range`, if there is one.
 */
export function listDoseChanges(
  unscheduledDoses: readonly DatedDose[],
  versions: readonly ScheduleVersion[],
  { startDate, endDate }: DateRange,
): DatedDose[] {
  const scheduledDoses = buildTimeline(versions)
    .filter(({ isPaused, effectiveDate }) => !isPaused || effectiveDate < startDate)
    .map(({ effectiveDate, doseMicros }) => ({ date: effectiveDate, doseMicros }));
  return [...unscheduledDoses, ...scheduledDoses]
    .filter((dose, index, doses) => dose.doseMicros !== doses[index - 1]?.doseMicros)
    .filter(({ date }) => date >= startDate && date <= endDate);
}
