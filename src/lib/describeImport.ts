import type { Spreadsheet } from '@/domain/import/file/readSpreadsheet';
import type { ImportRecord, RecordKind } from '@/domain/import/importRecord';
import type { PlannedEntry } from '@/domain/import/plan/importPlan';
import type { LocalDate } from '@/domain/time/localDate';
import { toRecordedTime } from '@/domain/time/toRecordedTime';

import type { Formatter } from './createFormatter';
import { describePattern } from './describeSchedule';
import { BIOMETRIC_LABELS, formatEnteredMeasurement } from './formatBiometric';
import { formatFullDate } from './formatFullDate';
import { formatLabResult } from './formatLab';
import { joinDetails, pluralize } from './formatText';

export const RECORD_KIND_LABELS: Record<RecordKind, string> = {
  protocol: 'Protocol',
  dose: 'Doses',
  biometric: 'Biometrics',
  lab: 'Labs',
};

const MAX_EXCERPT_LENGTH = 60;

function truncateText(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  return line.length > MAX_EXCERPT_LENGTH ? `${line.slice(0, MAX_EXCERPT_LENGTH)}…` : line;
}

/** "1 entry", "1,204 entries" */
export function formatEntryCount(count: number, { formatNumber }: Formatter): string {
  return `${formatNumber(count)} ${pluralize(count, 'entry', 'entries')}`;
}

/** A column's header and its first values. */
export function describeColumn({ headers, rows }: Spreadsheet, columnIndex: number) {
  const values = new Set(rows.slice(0, 100).map(({ cells }) => cells[columnIndex]));
  return {
    name: truncateText(headers[columnIndex] || `Column ${columnIndex + 1}`),
    examples: truncateText(joinDetails(...[...values].filter(Boolean).slice(0, 2))) || 'Empty',
  };
}

function getRecordDate(record: ImportRecord): LocalDate | undefined {
  if (record.kind === 'protocol') return record.schedule?.effectiveDate;
  return record.kind === 'lab' ? record.report.date : record.localDate;
}

/** "4 Jan 2026 to 8 Jan 2027", or null when no record has a date. */
export function describeDateSpan(records: readonly ImportRecord[]): string | null {
  const dates = [...new Set(records.flatMap((record) => getRecordDate(record) ?? []))].sort();
  const endDates = new Set([...dates.slice(0, 1), ...dates.slice(-1)]);
  return [...endDates].map(formatFullDate).join(' to ') || null;
}

export function describeRecord(
  record: ImportRecord,
  formatter: Formatter,
): { title: string; detail: string } {
  const formatWhen = (
    instant: string,
    { localDate, utcOffsetMinutes }: { localDate: LocalDate; utcOffsetMinutes: number },
  ) =>
    `${formatFullDate(localDate)}, ${formatter.formatTime(toRecordedTime(instant, utcOffsetMinutes))}`;

  switch (record.kind) {
    case 'protocol': {
      const { compound, unit, schedule, defaultDoseMicros } = record;
      const doseMicros = schedule?.definition.doseMicros ?? defaultDoseMicros;
      return {
        title: joinDetails(compound, formatter.formatAmount(doseMicros, unit)),
        detail: schedule
          ? joinDetails(
              `From ${formatFullDate(schedule.effectiveDate)}`,
              schedule.isPaused
                ? 'Paused'
                : describePattern(schedule.definition, schedule.effectiveDate),
            )
          : 'No schedule',
      };
    }
    case 'dose':
      return {
        title: joinDetails(
          record.compound,
          formatter.formatAmount(record.amountMicros, record.unit),
        ),
        detail: joinDetails(
          formatWhen(record.takenAt, record),
          record.status === 'skipped' && 'Skipped',
          record.site,
        ),
      };
    case 'biometric': {
      const { content } = record;
      return {
        title: joinDetails(
          BIOMETRIC_LABELS[content.type],
          content.type === 'note'
            ? truncateText(content.text)
            : formatEnteredMeasurement(content, formatter),
        ),
        detail: formatWhen(record.recordedAt, record),
      };
    }
    case 'lab':
      return {
        title: joinDetails(record.result.name, formatLabResult(record.result)),
        detail: joinDetails(
          formatFullDate(record.report.date),
          record.result.rangeText && `Range ${record.result.rangeText}`,
        ),
      };
  }
}

/** Why a duplicate is left out. */
export function describeSkippedEntry({ status, repeatedLineNumber }: PlannedEntry): string {
  if (repeatedLineNumber === null) {
    return status === 'conflict'
      ? 'The entry in Vialnote differs, and is kept.'
      : 'Already in Vialnote.';
  }
  return status === 'conflict'
    ? `Duplicate of line ${repeatedLineNumber}, with different details. The first is kept.`
    : `Duplicate of line ${repeatedLineNumber}.`;
}
