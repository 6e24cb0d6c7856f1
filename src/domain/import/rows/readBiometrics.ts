import {
  GLUCOSE_UNITS,
  WEIGHT_UNITS,
  type BiometricContent,
  type BiometricType,
  type Measurement,
  type MeasurementType,
} from '../../biometrics/biometric';
import { createKeywordMatcher } from '../cells/keywords';
import { matchUnit } from '../cells/units';
import type { ImportField } from '../importFields';
import type { BiometricRecord } from '../importRecord';
import type { RowReader } from './RowReader';

const matchBiometricType = createKeywordMatcher<BiometricType>({
  weight: 'body weight, body mass',
  glucose: 'blood glucose, blood sugar, bg',
  bp: 'blood pressure, pressure',
  note: 'notes',
});

/** Devices write a dash for a measurement that they did not take. */
const isFilled = (row: RowReader, field: ImportField) => /[^-–]/.test(row.getCell(field));

function readPressureValue(row: RowReader, field: ImportField, text?: string): number {
  const { value, unitText } = row.getQuantity(field, text);
  if (unitText && matchUnit(unitText) !== 'mmHg') row.rejectCell(field, 'is not in mmHg');
  return value;
}

function readPressure(row: RowReader, field: ImportField): Measurement {
  const [systolicText, diastolicText] = row.requireCell(field).split(/\s*\/\s*(.*)/);
  const systolic = readPressureValue(row, field, systolicText);
  const diastolic = diastolicText
    ? readPressureValue(row, field, diastolicText)
    : readPressureValue(row, 'diastolic');
  return { type: 'bp', systolic, diastolic };
}

function readMeasurement(
  row: RowReader,
  type: MeasurementType,
  field: ImportField,
  unitCell?: string,
): Measurement {
  if (type === 'bp') return readPressure(row, field);
  const { value, unitText } = row.getQuantity(field);
  const statedUnit = { unitText, unitCell };
  return type === 'weight'
    ? { type, value, unit: row.getUnit(field, WEIGHT_UNITS, 'weightUnit', statedUnit) }
    : { type, value, unit: row.getUnit(field, GLUCOSE_UNITS, 'glucoseUnit', statedUnit) };
}

function toRecord(row: RowReader, content: BiometricContent): BiometricRecord {
  // In Shotsy's layout, which has no amount column, the time belongs to the shot alone.
  const ignoresTimeColumn = row.hasColumn('compound') && !row.hasColumn('amount');
  const { instant, localDate, utcOffsetMinutes } = row.getInstant(
    'date',
    ignoresTimeColumn,
  ).zonedInstant;
  const { lineNumber } = row;
  return {
    kind: 'biometric',
    lineNumber,
    recordedAt: instant,
    localDate,
    utcOffsetMinutes,
    content,
  };
}

const isDoseSheet = (row: RowReader) => row.hasColumn('compound') || row.hasColumn('amount');

function readMeasurementColumn(row: RowReader, type: MeasurementType, field: ImportField) {
  if (!isFilled(row, field)) return null;
  // Beside doses, the unit and note columns describe the dose.
  const unitCell = row.hasColumn('unit') && !isDoseSheet(row) ? row.getCell('unit') : undefined;
  const measurement = readMeasurement(row, type, field, unitCell);
  return toRecord(row, { ...measurement, text: isDoseSheet(row) ? null : row.getText('note') });
}

function readNoteColumn(row: RowReader, field: ImportField): BiometricRecord | null {
  const text = row.getText(field);
  return text === null ? null : toRecord(row, { type: 'note', text });
}

/** For a file with a column for each type. Each reader returns null when its cell is empty. */
export const BIOMETRIC_COLUMN_READERS = [
  (row: RowReader) => readMeasurementColumn(row, 'weight', 'weight'),
  (row: RowReader) => readMeasurementColumn(row, 'glucose', 'glucose'),
  (row: RowReader) =>
    readMeasurementColumn(row, 'bp', row.hasColumn('systolic') ? 'systolic' : 'bloodPressure'),
  (row: RowReader) => readNoteColumn(row, 'dayNote'),
];

/** For a file with a type column and a value column. */
export function readTypedBiometric(row: RowReader): BiometricRecord | null {
  const type =
    matchBiometricType(row.requireCell('biometricType')) ??
    row.rejectCell('biometricType', 'is not weight, glucose, bp or note');
  if (type === 'note') return readNoteColumn(row, row.getCell('note') ? 'note' : 'value');
  const field = type === 'bp' && isFilled(row, 'systolic') ? 'systolic' : 'value';
  const unitCell = row.hasColumn('unit') ? row.getCell('unit') : undefined;
  return toRecord(row, {
    ...readMeasurement(row, type, field, unitCell),
    text: row.getText('note'),
  });
}
