import { insertRecord } from '@/db/records';
import { doseLogs } from '@/db/schema/doseLogs';
import type { BiometricInput } from '@/domain/biometrics/biometricRules';
import type { DoseLog } from '@/domain/dose/doseLog';
import { EMPTY_LAB_ROW, type LabRowValues } from '@/domain/labs/labReportRules';
import { toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { getUtcOffsetMinutes } from '@/domain/time/wallClock';
import type { ServiceContext } from '@/services/context';
import type { NewLabReport } from '@/services/labs.service';

export function buildWeightInput(
  date: LocalDate,
  value: number,
  unit: 'kg' | 'lb' = 'kg',
): BiometricInput {
  return { type: 'weight', value, unit, text: null, date, time: '06:30' };
}

export function buildLabRow(
  name: string,
  valueText: string,
  unit = '',
  rangeText = '',
): LabRowValues {
  return { ...EMPTY_LAB_ROW, name, valueText, unit, rangeText };
}

export function buildLabReport(
  date: LocalDate,
  rows: LabRowValues[],
  overrides: Partial<NewLabReport> = {},
): NewLabReport {
  return { date, time: null, labName: null, decimalSeparator: '.', rows, ...overrides };
}

/** Inserts an imported dose of 1 mg directly. `localTime` is an ISO string without an offset. */
export function seedImportedDose(
  context: ServiceContext,
  compoundId: string,
  localTime: string,
  overrides: Partial<Pick<DoseLog, 'amountMicros' | 'status'>> = {},
): void {
  const instant = new Date(localTime);
  insertRecord(context, doseLogs, {
    id: context.createId(),
    compoundId,
    takenAt: instant.toISOString(),
    localDate: toLocalDate(instant),
    utcOffsetMinutes: getUtcOffsetMinutes(instant),
    amountMicros: 1_000_000,
    unit: 'mg',
    status: 'taken',
    isExtra: false,
    isImported: true,
    deductions: [],
    ...overrides,
  });
}
