import type { DoseLog } from '../../dose/doseLog';
import { groupBy } from '../../groupBy';
import { DAY_MS, HOUR_MS } from '../../time/durations';
import type { DoseRecord } from '../importRecord';
import { classifyEntries, createStoredRecordFilter, haveEqualFields } from './classifyEntries';
import { createTimedIdDeriver } from './deriveId';
import type { PlannedEntry, StoredData } from './importPlan';
import type { ResolvedCompound } from './resolveCompounds';

const getKey = (log: DoseLog) => `${log.compoundId} ${log.takenAt} ${log.amountMicros}`;

const isSameContent = (left: DoseLog, right: DoseLog) =>
  haveEqualFields(left, right, ['status', 'site', 'note']);

function getHourKey({ compoundId, amountMicros, status, takenAt }: DoseLog, hourOffset = 0) {
  const hourNumber = Math.floor(Date.parse(takenAt) / HOUR_MS) + hourOffset;
  return `${compoundId} ${amountMicros} ${status} ${hourNumber}`;
}

function getDayKey({ compoundId, amountMicros, status, localDate }: DoseLog) {
  return `${compoundId} ${amountMicros} ${status} ${localDate}`;
}

function shiftInstant(instant: string, durationMs: number): string {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

/**
 * A stored log that the file itself contains is not evidence against another row. Otherwise
 * repeating an interrupted import would leave out the second of two close doses.
 */
function markProbableDuplicates(entries: PlannedEntry<DoseLog>[], storedLogs: DoseLog[]) {
  const matchedKeys = new Set(
    entries.filter(({ status }) => status !== 'new').map(({ row }) => getKey(row)),
  );
  const otherLogs = storedLogs.filter((log) => !matchedKeys.has(getKey(log)));
  if (otherLogs.length === 0) return entries;

  const logsByHour = groupBy(otherLogs, (log) => getHourKey(log));
  const hasCloseLog = (row: DoseLog) =>
    [-1, 0, 1]
      .flatMap((hourOffset) => logsByHour.get(getHourKey(row, hourOffset)) ?? [])
      .some((log) => Math.abs(Date.parse(log.takenAt) - Date.parse(row.takenAt)) <= HOUR_MS);
  const dayKeys = new Set(otherLogs.map(getDayKey));
  const isProbable = ({ record, row }: PlannedEntry<DoseLog>) =>
    record.kind === 'dose' && !record.hasTime ? dayKeys.has(getDayKey(row)) : hasCloseLog(row);
  return entries.map((entry) =>
    entry.status === 'new' && isProbable(entry) ? { ...entry, status: 'probable' as const } : entry,
  );
}

export function planDoses(
  records: readonly DoseRecord[],
  stored: StoredData,
  resolveCompound: (record: DoseRecord) => ResolvedCompound,
  resolveSite: (record: DoseRecord) => string | null,
): PlannedEntry<DoseLog>[] {
  if (records.length === 0) return [];
  const deriveTimedId = createTimedIdDeriver();
  const candidates = records.map((record) => {
    const { nameKey, compound } = resolveCompound(record);
    const row: DoseLog = {
      // The name is hashed because a compound's id can differ between devices.
      id: deriveTimedId(record.takenAt, 'dose', nameKey, record.unit, record.amountMicros),
      compoundId: compound.id,
      scheduleVersionId: null,
      scheduledDate: record.scheduledDate,
      slot: record.slot,
      isExtra: record.isExtra,
      takenAt: record.takenAt,
      localDate: record.localDate,
      utcOffsetMinutes: record.utcOffsetMinutes,
      amountMicros: record.amountMicros,
      unit: record.unit,
      status: record.status,
      site: resolveSite(record),
      note: record.note,
      isImported: true,
      deductions: [],
    };
    return { record, row };
  });
  const { start, end, idRange } = createStoredRecordFilter(candidates, ({ takenAt }) => takenAt);
  const storedLogs = stored.listDoseLogs({
    start: shiftInstant(start, -DAY_MS),
    end: shiftInstant(end, DAY_MS),
    idRange,
  });
  const entries = classifyEntries(candidates, storedLogs, { getKey, isSameContent });
  return markProbableDuplicates(entries, storedLogs);
}
