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
  const scheduledDoses = buildTimeline(versions).flatMap((version, index, timeline) => {
    const { effectiveDate, isPaused, doseMicros } = version;
    if (isPaused) return effectiveDate < startDate ? { date: effectiveDate, doseMicros } : [];
    // A version can take effect before its schedule starts, and be replaced before its first dose.
    const date = version.startDate > effectiveDate ? version.startDate : effectiveDate;
    const nextVersion = timeline[index + 1];
    return nextVersion && nextVersion.effectiveDate <= date ? [] : { date, doseMicros };
  });
  return [...unscheduledDoses, ...scheduledDoses]
    .filter((dose, index, doses) => dose.doseMicros !== doses[index - 1]?.doseMicros)
    .filter(({ date }) => date >= startDate && date <= endDate);
}
