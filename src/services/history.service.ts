import { selectCompounds } from '@/db/queries/compound.queries';
import {
  hasBiometrics,
  selectDuplicateDoseKeys,
  selectLogPage,
  type LogCursor,
} from '@/db/queries/history.queries';
import { selectLogsForRange } from '@/db/queries/scheduledDose.queries';
import { computeAdherence, type RecentAdherence } from '@/domain/dose/computeAdherence';
import type { DoseLog } from '@/domain/dose/doseLog';
import {
  groupEntriesByDate,
  toLogEntry,
  type HistoryEntry,
  type LogEntry,
} from '@/domain/history/historyEntry';
import { getMonthRange, type CalendarMonth } from '@/domain/time/calendarMonth';
import { addDays, toLocalDate, type LocalDate } from '@/domain/time/localDate';

import type { ServiceContext } from './context';
import { listScheduledDoses } from './scheduledDose.service';

const ADHERENCE_DAY_COUNT = 30;
const LOG_PAGE_SIZE = 50;

export interface HistoryFilter {
  /** All compounds when omitted. */
  compoundId?: string;
}

export interface LogPage {
  entries: LogEntry[];
  /** Null on the last page. */
  nextCursor: LogCursor | null;
}

function toLogEntries({ db }: ServiceContext, logs: readonly DoseLog[]): LogEntry[] {
  const scheduledDates = new Set(logs.flatMap(({ scheduledDate }) => scheduledDate ?? []));
  const duplicateKeys = selectDuplicateDoseKeys(db, [...scheduledDates]);
  return logs.map((log) => toLogEntry(log, duplicateKeys));
}

/** The compounds that History can filter by, and whether it has nothing at all to show. */
export function getHistoryOverview({ db }: ServiceContext) {
  const compounds = selectCompounds(db);
  return { compounds, isEmpty: compounds.length === 0 && !hasBiometrics(db) };
}

/** The month's logs and expected doses, by date. */
export function getHistoryMonth(
  context: ServiceContext,
  { month, compoundId }: HistoryFilter & { month: CalendarMonth },
): Record<LocalDate, HistoryEntry[]> {
  const range = getMonthRange(month);
  const logEntries = toLogEntries(context, selectLogsForRange(context.db, range, compoundId));
  return groupEntriesByDate(logEntries, listScheduledDoses(context, { range, compoundId }), range);
}

export function getLogPage(
  context: ServiceContext,
  { compoundId, cursor }: HistoryFilter & { cursor: LogCursor | null },
): LogPage {
  const logs = selectLogPage(context.db, { compoundId, cursor, limit: LOG_PAGE_SIZE + 1 });
  const lastLog = logs.length > LOG_PAGE_SIZE ? logs[LOG_PAGE_SIZE - 1] : undefined;
  return {
    entries: toLogEntries(context, logs.slice(0, LOG_PAGE_SIZE)),
    nextCursor: lastLog
      ? { localDate: lastLog.localDate, takenAt: lastLog.takenAt, id: lastLog.id }
      : null,
  };
}

export function getRecentAdherence(
  context: ServiceContext,
  { compoundId }: HistoryFilter,
): RecentAdherence {
  const today = toLocalDate(context.clock.getNow());
  const range = { startDate: addDays(today, 1 - ADHERENCE_DAY_COUNT), endDate: today };
  const adherence = computeAdherence(listScheduledDoses(context, { range, compoundId }));
  return { ...adherence, dayCount: ADHERENCE_DAY_COUNT };
}
