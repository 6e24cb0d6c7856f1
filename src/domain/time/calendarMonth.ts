import {
  addDays,
  buildLocalDate,
  getWeekday,
  listDates,
  type DateRange,
  type LocalDate,
  type Weekday,
} from './localDate';

/** A calendar month as `YYYY-MM`. */
export type CalendarMonth = string;

export function toCalendarMonth(date: LocalDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const monthIndex = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + monthCount;
  return toCalendarMonth(buildLocalDate(Math.floor(monthIndex / 12), (monthIndex % 12) + 1, 1));
}

export function getMonthRange(month: CalendarMonth): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

function getWeekStart(date: LocalDate, firstWeekday: Weekday): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from({ length: 7 }, (_, index) => ((firstWeekday + index) % 7) as Weekday);
}

/** The whole weeks that cover `range`, seven dates each. */
export function listWeeks({ startDate, endDate }: DateRange, firstWeekday: Weekday): LocalDate[][] {
  const weeks: LocalDate[][] = [];
  for (let date = getWeekStart(startDate, firstWeekday); date <= endDate; date = addDays(date, 7)) {
    weeks.push(listDates({ startDate: date, endDate: addDays(date, 6) }));
  }
  return weeks;
}
