import {
  GLUCOSE_UNITS,
  WEIGHT_UNITS,
  type BiometricContent,
  type BiometricType,
  type Measurement,
  type MeasurementType,
} from '../../biometrics/biometric';
import { MAX_NOTE_LENGTH } from '../../limits';
import { createKeywordMatcher } from '../cells/keywords';
import type { Quantity } from '../cells/parseQuantity';
import { matchUnit } from '../cells/units';
import { MEASUREMENT_FIELDS, type ImportField } from '../importFields';
import type { BiometricRecord } from '../importRecord';
import { hasDose } from './readDose';
import { rejectRow, type RowReader } from './RowReader';

const POUNDS_PER_STONE = 14;
const STONE_PATTERN = /^st(?:ones?)?\.?,? ?(?:(\d\d?(?:[.,]\d\d?)?) ?(?:lbs?|pounds?)?)?$/i;

const matchBiometricType = createKeywordMatcher<BiometricType>({
  weight: 'body weight, body mass',
  glucose: 'blood glucose, blood sugar, blood sugar reading, bg',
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

/** Reads `15 st 4 lb`. Null for `15.4 st`, which people write for 15 st 4 lb and as a decimal. */
function parseStoneWeight({ value, unitText }: Quantity): number | null {
  const match = STONE_PATTERN.exec(unitText);
  const poundCount = Number(match?.[1]?.replace(',', '.') ?? 0);
  return match && Number.isInteger(value) && poundCount < POUNDS_PER_STONE
    ? Number((value * POUNDS_PER_STONE + poundCount).toFixed(2))
    : null;
}

function readMeasurement(
  row: RowReader,
  type: MeasurementType,
  field: ImportField,
  unitCell?: string,
): Measurement {
  if (type === 'bp') return readPressure(row, field);
  const { value, unitText } = row.getQuantity(field);
  const poundCount = type === 'weight' && parseStoneWeight({ value, unitText });
  if (poundCount) return { type: 'weight', value: poundCount, unit: 'lb' };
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

function toNoteRecord(row: RowReader, text: string | null): BiometricRecord | null {
  return text ? toRecord(row, { type: 'note', text }) : null;
}

/** `Nausea: 4, Fatigue: 2`, without the symptoms that the row leaves empty or scores as absent. */
function describeSymptoms(row: RowReader): string {
  const { symptomColumns, spreadsheet } = row.file;
  return symptomColumns
    .filter((columnIndex) => !/^(0|-|n|no|none|false)?$/i.test(row.getRawCell(columnIndex)))
    .map((columnIndex) => `${spreadsheet.headers[columnIndex]}: ${row.getRawCell(columnIndex)}`)
    .join(', ');
}

/** A day has one note, since type and time are the key. It takes the text that no other record does. */
function readDayNote(row: RowReader): BiometricRecord | null {
  const hasNoteOwner = isDoseSheet(row)
    ? hasDose(row)
    : MEASUREMENT_FIELDS.some((field) => isFilled(row, field));
  const text = [!hasNoteOwner && row.getText('note'), row.getText('dayNote'), describeSymptoms(row)]
    .filter(Boolean)
    .join('\n');
  if (text.length > MAX_NOTE_LENGTH) {
    rejectRow(`The notes for the day are longer than ${MAX_NOTE_LENGTH} characters.`);
  }
  return toNoteRecord(row, text);
}

/** For a file with a column for each type. Each reader returns null when its cell is empty. */
export const BIOMETRIC_COLUMN_READERS = [
  (row: RowReader) => readMeasurementColumn(row, 'weight', 'weight'),
  (row: RowReader) => readMeasurementColumn(row, 'glucose', 'glucose'),
  (row: RowReader) =>
    readMeasurementColumn(row, 'bp', row.hasColumn('systolic') ? 'systolic' : 'bloodPressure'),
  readDayNote,
];

/** For a file with a type column and a value column. */
export function readTypedBiometric(row: RowReader): BiometricRecord | null {
  const type =
    matchBiometricType(row.requireCell('biometricType')) ??
    row.rejectCell('biometricType', 'is not weight, glucose, bp or note');
  if (type === 'note') return toNoteRecord(row, row.getText('note') ?? row.getText('value'));
  const field = type === 'bp' && isFilled(row, 'systolic') ? 'systolic' : 'value';
  const unitCell = row.hasColumn('unit') ? row.getCell('unit') : undefined;
  return toRecord(row, {
    ...readMeasurement(row, type, field, unitCell),
    text: row.getText('note'),
  });
}
