import { DAY_MS } from './durations';

/** A calendar date as `YYYY-MM-DD`. Dates compare correctly as strings. */
export type LocalDate = string;

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

const EPOCH_WEEKDAY = 4;

/** Days since 1970-01-01. Counted in UTC, so daylight saving cannot shift the result. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  const instant = new Date(dayNumber * DAY_MS);
  return buildLocalDate(instant.getUTCFullYear(), instant.getUTCMonth() + 1, instant.getUTCDate());
}

/** `month` is 1-based. The result is not validated; see `isLocalDate`. */
export function buildLocalDate(year: number, month: number, day: number): LocalDate {
  return `${String(year).padStart(4, '0')}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && fromDayNumber(toDayNumber(text)) === text;
}

/** The date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return buildLocalDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function getWeekdayOfDayNumber(dayNumber: number): Weekday {
  return ((((dayNumber + EPOCH_WEEKDAY) % 7) + 7) % 7) as Weekday;
}

export function getWeekday(date: LocalDate): Weekday {
  return getWeekdayOfDayNumber(toDayNumber(date));
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dateCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length: dateCount }, (_, index) => addDays(startDate, index));
}
