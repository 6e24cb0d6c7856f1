import { format } from 'date-fns/format';

import { countDaysBetween, type LocalDate } from '@/domain/time/localDate';
import { toInstant } from '@/domain/time/wallClock';

/** `pattern` is a date-fns format pattern. */
export function formatDatePattern(date: LocalDate, pattern: string): string {
  return format(toInstant(date, '12:00'), pattern);
}

function formatWithYearIfNeeded(date: LocalDate, today: LocalDate, pattern: string): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDatePattern(date, isCurrentYear ? pattern : `${pattern} yyyy`);
}

/** "11 Jan" */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatWithYearIfNeeded(date, today, 'd MMM');
}

/** "Mon 11 Jan" */
export function formatMediumDate(date: LocalDate, today: LocalDate): string {
  return formatWithYearIfNeeded(date, today, 'EEE d MMM');
}

/** "Monday 11 January" */
export function formatLongDate(date: LocalDate, today: LocalDate): string {
  return formatWithYearIfNeeded(date, today, 'EEEE d MMMM');
}

/** "Today", "Tomorrow", "Yesterday", otherwise "Mon 11 Jan". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';
  if (dayOffset === -1) return 'Yesterday';
  return formatMediumDate(date, today);
}
