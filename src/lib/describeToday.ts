import type { DoseLog } from '@/domain/dose/doseLog';
import type { ScheduledDose } from '@/domain/dose/scheduledDose';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { countDaysBetween, toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { toRecordedTime } from '@/domain/time/toRecordedTime';

import type { Formatter } from './createFormatter';
import { formatDatePattern, formatMediumDate } from './formatDate';
import { formatDuration, joinDetails } from './formatText';

/** A longer site name would wrap in the middle, so it gets a line of its own. */
const MAX_INLINE_SITE_LENGTH = 12;

/** "tomorrow", "yesterday", "Monday" within six days of today, otherwise "Mon 11 Jan". */
function formatNearbyDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 1) return 'tomorrow';
  if (dayOffset === -1) return 'yesterday';
  return Math.abs(dayOffset) < 7 ? formatDatePattern(date, 'EEEE') : formatMediumDate(date, today);
}

/** When an open dose is or was due: "8:00 PM", "Tomorrow", "Overdue 2 h", "Overdue since Monday". */
export function describeDueTime(dose: ScheduledDose, now: Date, formatter: Formatter): string {
  const today = toLocalDate(now);
  const dueAt = new Date(dose.dueAt);
  if (dose.date === today) {
    return dose.state === 'overdue'
      ? `Overdue ${formatDuration(now.getTime() - dueAt.getTime())}`
      : formatter.formatTimeOfInstant(dueAt);
  }
  const day = formatNearbyDate(dose.date, today);
  if (dose.state === 'overdue') return `Overdue since ${day}`;
  return day.charAt(0).toUpperCase() + day.slice(1);
}

function formatWait(waitMs: number): string {
  // Only an exempt dose is this late without being overdue.
  if (waitMs <= -HOUR_MS) return 'earlier today';
  if (waitMs <= 0) return 'due now';
  const unitMs = waitMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
  return `in ${formatDuration(Math.max(1, Math.round(waitMs / unitMs)) * unitMs)}`;
}

/** For the summary: "8:00 PM · in 6 h", "8:00 AM · due now", "Tomorrow · 8:00 AM". */
export function describeWait(dose: ScheduledDose, now: Date, formatter: Formatter): string {
  const dueTime = describeDueTime(dose, now, formatter);
  const dueAt = new Date(dose.dueAt);
  if (dose.state === 'overdue') return dueTime;
  if (dose.date !== toLocalDate(now)) {
    return joinDetails(dueTime, formatter.formatTimeOfInstant(dueAt));
  }
  const wait = formatWait(dueAt.getTime() - now.getTime());
  // No-break spaces keep each phrase on one line.
  return joinDetails(...[dueTime, wait].map((phrase) => phrase.replaceAll(' ', '\u00a0')));
}

/** "50 mg · 8:04 AM · Left thigh", or "Skipped". */
export function describeLog(log: DoseLog, today: LocalDate, formatter: Formatter): string {
  const { scheduledDate, localDate, site } = log;
  const otherDose =
    scheduledDate !== null &&
    scheduledDate !== today &&
    `For ${formatNearbyDate(scheduledDate, today)}`;
  if (log.status === 'skipped') return joinDetails('Skipped', otherDose);

  const details = joinDetails(
    formatter.formatAmount(log.amountMicros, log.unit),
    localDate === today
      ? formatter.formatTime(toRecordedTime(log.takenAt, log.utcOffsetMinutes))
      : `Taken ${formatNearbyDate(localDate, today)}`,
  );
  const remark = log.isExtra ? 'Extra dose' : otherDose;
  if (!remark && (site ?? '').length <= MAX_INLINE_SITE_LENGTH) return joinDetails(details, site);
  return [details, remark, site].filter(Boolean).join('\n');
}
