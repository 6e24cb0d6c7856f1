import { fromMicros } from '../amount/micros';
import type { Biometric } from '../biometrics/biometric';
import type { Compound } from '../compound/compound';
import type { DoseLog } from '../dose/doseLog';
import type { RecordKind } from '../import/importRecord';
import type { LabMarker, LabReport } from '../labs/labReport';
import type { ScheduleVersion } from '../schedule/scheduleVersion';
import { MINUTE_MS } from '../time/durations';
import type { IsoInstant } from '../time/wallClock';

// prettier-ignore
export const EXPORT_COLUMNS = {
  protocol: [
    'compound', 'unit', 'default_dose', 'route', 'color', 'notes', 'archived', 'effective_date',
    'type', 'dose', 'slots', 'morning_time', 'noon_time', 'night_time', 'weekdays', 'every_n',
    'on_days', 'off_days', 'run_days', 'start_date', 'end_date', 'paused',
  ],
  dose: [
    'compound', 'taken_at_iso', 'amount', 'unit', 'status', 'site', 'note', 'scheduled_date',
    'slot', 'extra',
  ],
  biometric: ['type', 'recorded_at_iso', 'value', 'unit', 'systolic', 'diastolic', 'note'],
  lab: [
    'date', 'marker', 'value', 'unit', 'reference_range', 'printed_flag', 'lab_name', 'time',
    'range_number', 'decimal_separator',
  ],
} as const satisfies Record<RecordKind, readonly string[]>;

/** Written only when a row has a value for them. */
export const OPTIONAL_COLUMNS: readonly string[] = ['extra', 'range_number'];

export type ExportCell = string | number | null | undefined;

export type ExportRow<Kind extends RecordKind> = Partial<
  Record<(typeof EXPORT_COLUMNS)[Kind][number], ExportCell>
>;

const WEEKDAY_ABBREVIATIONS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const toFlagCell = (isSet: boolean) => (isSet ? 'yes' : null);

/** `2027-01-04T20:00:00+01:00`, with milliseconds only when there are any. */
function formatInstantWithOffset(instant: IsoInstant, utcOffsetMinutes: number): string {
  const wallClock = new Date(Date.parse(instant) + utcOffsetMinutes * MINUTE_MS).toISOString();
  const offset = new Date(Math.abs(utcOffsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return `${wallClock.replace(/(\.000)?Z$/, '')}${utcOffsetMinutes < 0 ? '-' : '+'}${offset}`;
}

function toPatternCells(version: ScheduleVersion): ExportRow<'protocol'> {
  switch (version.type) {
    case 'daily':
    case 'window':
      return {};
    case 'weekdays':
      return {
        weekdays: version.weekdays
          .map((weekday) => {
            const slots = version.slotsByWeekday?.[weekday];
            return WEEKDAY_ABBREVIATIONS[weekday] + (slots ? ` (${slots.join(' ')})` : '');
          })
          .join(' '),
      };
    case 'everyN':
      return { every_n: version.everyN };
    case 'onOff':
      return { on_days: version.onDays, off_days: version.offDays };
    case 'singleRun':
      return { run_days: version.runDays };
  }
}

/** One row for each version of `timeline`, or a single row for a compound without a schedule. */
export function toProtocolRows(
  compound: Compound,
  timeline: readonly ScheduleVersion[],
): ExportRow<'protocol'>[] {
  const compoundCells = {
    compound: compound.name,
    unit: compound.unit,
    default_dose: fromMicros(compound.defaultDoseMicros),
    route: compound.route,
    color: compound.color,
    notes: compound.notes,
    archived: toFlagCell(compound.isArchived),
  };
  if (timeline.length === 0) return [compoundCells];
  return timeline.map((version) => ({
    ...compoundCells,
    ...toPatternCells(version),
    effective_date: version.effectiveDate,
    type: version.type,
    dose: fromMicros(version.doseMicros),
    slots: version.slots.join(' '),
    morning_time: version.slotTimes.morning,
    noon_time: version.slotTimes.noon,
    night_time: version.slotTimes.night,
    start_date: version.startDate,
    end_date: version.endDate,
    paused: toFlagCell(version.isPaused),
  }));
}

export function toDoseRow(log: DoseLog, compoundName: string | undefined): ExportRow<'dose'> {
  return {
    compound: compoundName,
    taken_at_iso: formatInstantWithOffset(log.takenAt, log.utcOffsetMinutes),
    amount: fromMicros(log.amountMicros),
    unit: log.unit,
    status: log.status,
    site: log.site,
    note: log.note,
    scheduled_date: log.scheduledDate,
    slot: log.slot,
    extra: toFlagCell(log.isExtra),
  };
}

export function toBiometricRow(biometric: Biometric): ExportRow<'biometric'> {
  return {
    type: biometric.type,
    recorded_at_iso: formatInstantWithOffset(biometric.recordedAt, biometric.utcOffsetMinutes),
    ...('value' in biometric && { value: biometric.value, unit: biometric.unit }),
    ...(biometric.type === 'bp' && {
      unit: 'mmHg',
      systolic: biometric.systolic,
      diastolic: biometric.diastolic,
    }),
    note: biometric.text,
  };
}

/** The value and the range are exported as printed, with the separator that they are read with. */
export function toLabRow({
  report,
  ...marker
}: LabMarker & { report: LabReport }): ExportRow<'lab'> {
  const { collectedAt, utcOffsetMinutes } = report;
  return {
    date: report.date,
    marker: marker.name,
    value: marker.valueText,
    unit: marker.unit,
    reference_range: marker.rangeText,
    printed_flag: marker.printedFlag,
    lab_name: report.labName,
    time: collectedAt && formatInstantWithOffset(collectedAt, utcOffsetMinutes ?? 0).slice(11),
    range_number: marker.rangeIndex === null ? null : marker.rangeIndex + 1,
    decimal_separator: report.decimalSeparator === '.' ? 'point' : 'comma',
  };
}
