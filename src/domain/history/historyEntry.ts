import type { DoseLog } from '../dose/doseLog';
import { getDoseKey } from '../dose/matchDoseLogs';
import type { ScheduledDose } from '../dose/scheduledDose';
import { groupBy } from '../groupBy';
import type { DateRange, LocalDate } from '../time/localDate';

export interface LogEntry {
  kind: 'log';
  key: string;
  compoundId: string;
  log: DoseLog;
  /** Another log that is not extra belongs to the same expected dose. */
  isDuplicate: boolean;
}

/** An expected dose that has no log, or that was taken on another day. */
export interface DoseEntry {
  kind: 'dose';
  key: string;
  compoundId: string;
  dose: ScheduledDose;
}

export type HistoryEntry = LogEntry | DoseEntry;

const ENTRY_STATUSES = ['taken', 'takenOtherDay', 'skipped', 'missed', 'planned'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export interface StatusCount {
  status: EntryStatus;
  count: number;
}

export function getEntryStatus(entry: HistoryEntry): EntryStatus {
  if (entry.kind === 'log') return entry.log.status;
  if (entry.dose.log) return 'takenOtherDay';
  return entry.dose.state === 'missed' ? 'missed' : 'planned';
}

/** Omits the statuses that no entry has. */
export function countEntriesByStatus(entries: readonly HistoryEntry[]): StatusCount[] {
  const entriesByStatus = groupBy(entries, getEntryStatus);
  return ENTRY_STATUSES.map((status) => ({
    status,
    count: entriesByStatus.get(status)?.length ?? 0,
  })).filter(({ count }) => count > 0);
}

/** `duplicateKeys` holds the `getDoseKey` of each expected dose that has several logs. */
export function toLogEntry(log: DoseLog, duplicateKeys: ReadonlySet<string>): LogEntry {
  const { id, compoundId, scheduledDate: date, slot, isExtra } = log;
  const isDuplicate =
    !isExtra &&
    date !== null &&
    slot !== null &&
    duplicateKeys.has(getDoseKey({ compoundId, date, slot }));
  return { kind: 'log', key: id, compoundId, log, isDuplicate };
}

/** A dose is shown on the day it was taken, and a skip on the day of the dose that it skips. */
function getCalendarDate(log: DoseLog): LocalDate {
  return log.status === 'skipped' ? (log.scheduledDate ?? log.localDate) : log.localDate;
}

function getEntryDate(entry: HistoryEntry): LocalDate {
  return entry.kind === 'log' ? getCalendarDate(entry.log) : entry.dose.date;
}

function getEntryTimeMs(entry: HistoryEntry): number {
  return Date.parse(entry.kind === 'log' ? entry.log.takenAt : entry.dose.dueAt);
}

/** The entries of each date in `range` that has any, in time order. */
export function groupEntriesByDate(
  logEntries: readonly LogEntry[],
  doses: readonly ScheduledDose[],
  { startDate, endDate }: DateRange,
): Record<LocalDate, HistoryEntry[]> {
  const doseEntries = doses
    .filter(({ log, date }) => !log || getCalendarDate(log) !== date)
    .map((dose): DoseEntry => ({
      kind: 'dose',
      key: getDoseKey(dose),
      compoundId: dose.compoundId,
      dose,
    }));
  const days = [...groupBy<HistoryEntry, LocalDate>([...logEntries, ...doseEntries], getEntryDate)];
  return Object.fromEntries(
    days
      .filter(([date]) => date >= startDate && date <= endDate)
      .map(([date, entries]) => [
        date,
        entries.sort((left, right) => getEntryTimeMs(left) - getEntryTimeMs(right)),
      ]),
  );
}
