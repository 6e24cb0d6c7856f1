import type { Compound } from '@/domain/compound/compound';
import { computeAdherence } from '@/domain/dose/computeAdherence';
import type { DoseLog } from '@/domain/dose/doseLog';
import type { ScheduledDose } from '@/domain/dose/scheduledDose';
import { groupBy } from '@/domain/groupBy';
import { getWeekday, type DateRange } from '@/domain/time/localDate';
import { toRecordedTime } from '@/domain/time/toRecordedTime';

import { WEEKDAY_NAMES } from '../describeSchedule';
import { contextFormatter, formatSection, joinFacts, quoteNote, quoteText } from './formatSection';

const MAX_SUMMARY_LENGTH = 3_000;
const MAX_LATEST_LOGS_LENGTH = 1_200;
const MAX_LISTED_LOGS = 12;
const MAX_LISTED_DATES = 5;
const MAX_LISTED_AMOUNTS = 4;

function formatLogAmount({ amountMicros, unit }: DoseLog): string {
  return contextFormatter.formatAmount(amountMicros, unit);
}

function formatTakenCount(doses: readonly ScheduledDose[]): string {
  const { takenCount, totalCount } = computeAdherence(doses);
  return `${takenCount} of ${totalCount}`;
}

function formatAdherence(doses: readonly ScheduledDose[]): string | null {
  const { percent } = computeAdherence(doses);
  if (percent === null) return null;
  const dosesBySlot = [...groupBy(doses, ({ slot }) => slot)];
  const missedDates = doses.filter(({ state }) => state === 'missed').map(({ date }) => date);
  const missedByWeekday = [...groupBy(missedDates, getWeekday)].map(
    ([weekday, dates]) => `${WEEKDAY_NAMES[weekday].slice(0, 3)} ${dates.length}`,
  );
  const overdueDose = doses.find(({ state }) => state === 'overdue');
  return joinFacts(
    `adherence ${formatTakenCount(doses)} (${percent}%)`,
    dosesBySlot.length > 1 &&
      dosesBySlot.map(([slot, slotDoses]) => `${slot} ${formatTakenCount(slotDoses)}`).join(', '),
    missedDates.length > 0 &&
      `missed ${missedDates.length} (${missedByWeekday.join(', ')}), most recently ${[...new Set(missedDates)].slice(-MAX_LISTED_DATES).join(', ')}`,
    overdueDose && `overdue since ${overdueDose.date}`,
  );
}

/** `logs` is oldest first. */
function formatLogTotals(logs: readonly DoseLog[]): string {
  const takenLogs = logs.filter(({ status }) => status === 'taken');
  const amountChanges = takenLogs
    .filter((log, index) => log.amountMicros !== takenLogs[index - 1]?.amountMicros)
    .slice(-MAX_LISTED_AMOUNTS)
    .map((log) => `${formatLogAmount(log)} from ${log.localDate}`);
  const lastLog = takenLogs.at(-1);
  return joinFacts(
    `${takenLogs.length} taken, ${logs.length - takenLogs.length} skipped`,
    amountChanges.join(', '),
    lastLog && `last taken ${lastLog.localDate}`,
  );
}

function formatLog(log: DoseLog, compoundName: string): string {
  const time = toRecordedTime(log.takenAt, log.utcOffsetMinutes);
  const amount = log.status === 'taken' ? formatLogAmount(log) : 'skipped';
  return joinFacts(
    `${log.localDate} ${time} ${quoteText(compoundName)} ${amount}`,
    log.site && `site ${quoteText(log.site)}`,
    log.note && `note ${quoteNote(log.note)}`,
  );
}

interface DoseRecords {
  range: DateRange;
  compounds: readonly Compound[];
  logs: readonly DoseLog[];
  /** Empty when the protocol is not shared, because adherence reveals the schedule. */
  scheduledDoses: readonly ScheduledDose[];
}

export function formatDosesSection({ range, compounds, logs, scheduledDoses }: DoseRecords) {
  const sortedLogs = [...logs].sort(
    (left, right) => Date.parse(left.takenAt) - Date.parse(right.takenAt),
  );
  const logsByCompound = groupBy(sortedLogs, ({ compoundId }) => compoundId);
  const dosesByCompound = groupBy(scheduledDoses, ({ compoundId }) => compoundId);
  const namesById = new Map(compounds.map(({ id, name }) => [id, name]));

  const summaries = compounds
    .filter(({ id }) => logsByCompound.has(id) || dosesByCompound.has(id))
    .map(({ id, name }) => {
      const totals = formatLogTotals(logsByCompound.get(id) ?? []);
      const adherence = formatAdherence(dosesByCompound.get(id) ?? []);
      return `${quoteText(name)}: ${joinFacts(totals, adherence)}`;
    });
  const latestLogs = sortedLogs
    .slice(-MAX_LISTED_LOGS)
    .reverse()
    .map((log) => formatLog(log, namesById.get(log.compoundId) ?? ''));

  return [
    formatSection(`Doses, ${range.startDate} to ${range.endDate}`, summaries, MAX_SUMMARY_LENGTH),
    formatSection('Latest dose logs', latestLogs, MAX_LATEST_LOGS_LENGTH),
  ].join('\n\n');
}
