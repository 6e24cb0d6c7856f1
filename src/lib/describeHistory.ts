import type { DoseUnit } from '@/domain/compound/compound';
import type { RecentAdherence } from '@/domain/dose/computeAdherence';
import type { DoseState, ScheduledDose } from '@/domain/dose/scheduledDose';
import {
  countEntriesByStatus,
  type EntryStatus,
  type HistoryEntry,
  type LogEntry,
  type StatusCount,
} from '@/domain/history/historyEntry';
import type { LocalDate } from '@/domain/time/localDate';
import { toRecordedTime } from '@/domain/time/toRecordedTime';

import type { Formatter } from './createFormatter';
import { formatLongDate, formatMediumDate } from './formatDate';
import { joinDetails } from './formatText';

const STATUS_LABELS: Record<EntryStatus, string> = {
  taken: 'taken',
  takenOtherDay: 'taken on another day',
  skipped: 'skipped',
  missed: 'missed',
  planned: 'planned',
};

const STATE_LABELS: Record<DoseState, string> = {
  taken: 'Taken',
  skipped: 'Skipped',
  upcoming: 'Planned',
  due: 'Due',
  overdue: 'Overdue',
  missed: 'Missed',
};

const NOTE_PREVIEW_LENGTH = 80;

/** "12 taken" */
export function describeStatusCount({ status, count }: StatusCount): string {
  return `${count} ${STATUS_LABELS[status]}`;
}

/** For screen readers: "Monday 11 January, 1 taken, 2 planned" */
export function describeDay(
  date: LocalDate,
  entries: readonly HistoryEntry[],
  today: LocalDate,
): string {
  const counts = countEntriesByStatus(entries).map(describeStatusCount);
  return `${formatLongDate(date, today)}, ${counts.join(', ') || 'no doses'}`;
}

/** Undefined while no dose has come due. */
export function describeAdherence(adherence: RecentAdherence): string | undefined {
  const { percent, dayCount } = adherence;
  return percent === null ? undefined : `${percent}% taken in the last ${dayCount} days`;
}

/** "3 of 4" over "Last 30 days". Empty while no dose has come due. */
export function listAdherenceFigures({ takenCount, totalCount, dayCount }: RecentAdherence) {
  if (totalCount === 0) return [];
  return [{ value: `${takenCount} of ${totalCount}`, label: `Last ${dayCount} days` }];
}

interface EntryTextOptions {
  /** The compound's unit, for an expected dose. A log has its own. */
  unit: DoseUnit;
  formatter: Formatter;
  today: LocalDate;
}

function shortenNote(note: string): string {
  const characters = [...note.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > NOTE_PREVIEW_LENGTH ? '…' : '';
  return `“${characters.slice(0, NOTE_PREVIEW_LENGTH).join('')}${ellipsis}”`;
}

function describeLog(
  { log, isDuplicate }: LogEntry,
  { formatter, today }: EntryTextOptions,
): string {
  const { scheduledDate, localDate } = log;
  const isSkipped = log.status === 'skipped';
  const details = joinDetails(
    isDuplicate && 'Logged twice',
    isSkipped ? 'Skipped' : formatter.formatAmount(log.amountMicros, log.unit),
    !isSkipped && formatter.formatTime(toRecordedTime(log.takenAt, log.utcOffsetMinutes)),
    log.isExtra && 'Extra dose',
    !log.isExtra &&
      scheduledDate !== null &&
      scheduledDate !== localDate &&
      `For ${formatMediumDate(scheduledDate, today)}`,
  );
  const remarks = joinDetails(log.site, log.note && shortenNote(log.note));
  return remarks ? `${details}\n${remarks}` : details;
}

function describeDose(dose: ScheduledDose, { unit, formatter, today }: EntryTextOptions): string {
  if (dose.log) return `Taken on ${formatMediumDate(dose.log.localDate, today)}`;
  return joinDetails(
    formatter.formatAmount(dose.doseMicros, unit),
    formatter.formatTime(dose.time),
    STATE_LABELS[dose.state],
  );
}

/** "0.5 mg · 8:00 PM · Missed". A log has its site and note on a second line. */
export function describeEntry(entry: HistoryEntry, options: EntryTextOptions): string {
  return entry.kind === 'log' ? describeLog(entry, options) : describeDose(entry.dose, options);
}
