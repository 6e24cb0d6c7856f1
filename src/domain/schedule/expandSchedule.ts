import { MAX_RUN_DAYS } from '../limits';
import {
  addDays,
  fromDayNumber,
  getWeekdayOfDayNumber,
  toDayNumber,
  type DateRange,
  type LocalDate,
} from '../time/localDate';
import type { ExpectedDose, ScheduleDefinition, ScheduleVersion } from './scheduleVersion';
import { SLOTS, type Slot } from './slot';
import { buildTimeline } from './timeline';

export type { ExpectedDose, ScheduleVersion };

/** The last date that can have a dose, or null for a schedule without an end. */
export function getLastDate(definition: ScheduleDefinition): LocalDate | null {
  if (definition.type !== 'singleRun') return definition.endDate;
  const runEndDate = addDays(definition.startDate, definition.runDays - 1);
  return definition.endDate !== null && definition.endDate < runEndDate
    ? definition.endDate
    : runEndDate;
}

/** `dayIndex` counts from `startDate`, and must lie inside the schedule's dates. */
function getSlotsOfDay(version: ScheduleVersion, dayNumber: number, dayIndex: number): Slot[] {
  switch (version.type) {
    case 'daily':
    case 'window':
    case 'singleRun':
      return version.slots;
    case 'weekdays': {
      const weekday = getWeekdayOfDayNumber(dayNumber);
      if (!version.weekdays.includes(weekday)) return [];
      return version.slotsByWeekday?.[weekday] ?? version.slots;
    }
    case 'everyN':
      return dayIndex % version.everyN === 0 ? version.slots : [];
    case 'onOff':
      return dayIndex % (version.onDays + version.offDays) < version.onDays ? version.slots : [];
  }
}

/** Visits only the days of the range, so the cost is independent of a schedule's age. */
function* generateDoses(
  versions: readonly ScheduleVersion[],
  firstDayNumber: number,
  lastDayNumber: number,
): Generator<ExpectedDose> {
  const timeline = buildTimeline(versions);
  for (const [index, version] of timeline.entries()) {
    if (version.isPaused) continue;
    const nextVersion = timeline[index + 1];
    const lastDate = getLastDate(version);
    const startDay = toDayNumber(version.startDate);
    const firstDay = Math.max(firstDayNumber, startDay, toDayNumber(version.effectiveDate));
    const lastDay = Math.min(
      lastDayNumber,
      lastDate === null ? Infinity : toDayNumber(lastDate),
      nextVersion ? toDayNumber(nextVersion.effectiveDate) - 1 : Infinity,
      // Bounds an open-ended search. Every valid pattern repeats well within this many days.
      lastDayNumber === Infinity ? firstDay + MAX_RUN_DAYS : Infinity,
    );

    for (let dayNumber = firstDay; dayNumber <= lastDay; dayNumber += 1) {
      const slots = getSlotsOfDay(version, dayNumber, dayNumber - startDay);
      if (slots.length === 0) continue;
      const date = fromDayNumber(dayNumber);
      for (const slot of SLOTS) {
        if (slots.includes(slot)) {
          yield { date, slot, doseMicros: version.doseMicros, scheduleVersionId: version.id };
        }
      }
    }
  }
}

/** One compound's expected doses over an inclusive range, ordered by date and then slot. */
export function expandSchedule(
  versions: readonly ScheduleVersion[],
  { startDate, endDate }: DateRange,
): ExpectedDose[] {
  return [...generateDoses(versions, toDayNumber(startDate), toDayNumber(endDate))];
}

/** The first dose on or after `startDate` that satisfies `predicate`, however far off it is. */
export function findNextDose(
  versions: readonly ScheduleVersion[],
  startDate: LocalDate,
  predicate: (dose: ExpectedDose) => boolean = () => true,
): ExpectedDose | undefined {
  for (const dose of generateDoses(versions, toDayNumber(startDate), Infinity)) {
    if (predicate(dose)) return dose;
  }
  return undefined;
}
