import type { SchedulePattern, ScheduleVersion } from '@/domain/schedule/scheduleVersion';

import type { scheduleVersions } from './schema/scheduleVersions';

type ScheduleVersionRow = Omit<typeof scheduleVersions.$inferSelect, 'updatedAt'>;

function requireColumn<Column extends keyof ScheduleVersionRow>(
  row: ScheduleVersionRow,
  column: Column,
): NonNullable<ScheduleVersionRow[Column]> {
  const value = row[column];
  if (value === null) throw new Error(`${column} must be set for type ${row.type}, received null`);
  return value;
}

function toPattern(row: ScheduleVersionRow): SchedulePattern {
  const { type, slotsByWeekday } = row;
  switch (type) {
    case 'daily':
      return { type };
    case 'weekdays':
      return {
        type,
        weekdays: requireColumn(row, 'weekdays'),
        ...(slotsByWeekday && { slotsByWeekday }),
      };
    case 'everyN':
      return { type, everyN: requireColumn(row, 'everyN') };
    case 'onOff':
      return { type, onDays: requireColumn(row, 'onDays'), offDays: requireColumn(row, 'offDays') };
    case 'window':
      return { type, endDate: requireColumn(row, 'endDate') };
    case 'singleRun':
      return { type, runDays: requireColumn(row, 'runDays') };
  }
}

/** Throws when a column that the row's type needs is null. */
export function toScheduleVersion(row: ScheduleVersionRow): ScheduleVersion {
  return {
    id: row.id,
    compoundId: row.compoundId,
    doseMicros: row.doseMicros,
    isPaused: row.isPaused,
    effectiveDate: row.effectiveDate,
    validFrom: row.validFrom,
    validTo: row.validTo,
    startDate: row.startDate,
    endDate: row.endDate,
    slots: row.slots,
    slotTimes: row.slotTimes,
    ...toPattern(row),
  };
}

export function toScheduleVersionRow(version: ScheduleVersion): ScheduleVersionRow {
  return {
    weekdays: null,
    slotsByWeekday: null,
    everyN: null,
    onDays: null,
    offDays: null,
    runDays: null,
    ...version,
  };
}
