import { SIDE_EFFECTS } from '../biometrics/sideEffects';
import type { RecordKind } from './importRecord';

interface FieldDefinition {
  /** Text for the screen. */
  label: string;
  /** Accepted header names without their unit, separated by commas. An earlier one is preferred. */
  headers: string;
}

const defineField = (label: string, headers: string): FieldDefinition => ({ label, headers });

export const IMPORT_FIELDS = {
  date: defineField(
    'Date',
    'taken at iso, recorded at iso, taken iso 8601, taken at, recorded at, collected, collected at, collected on, collection date, date collected, date drawn, draw date, sample date, specimen date, date and time, date time, timestamp, device timestamp, time of measurement, measurement date, measurement time, measured at, date of measurement, injection date, dose date, shot date, date taken, test date, date, datum und zeit, datum und uhrzeit, date et heure, fecha y hora, datum, fecha, result date, when, day, taken',
  ),
  time: defineField(
    'Time',
    'time, time taken, time of day, collection time, injection time, uhrzeit, zeit, heure, hora, tid',
  ),
  timeZone: defineField('Time zone', 'time zone, utc offset, zone, offset, tz'),
  person: defineField(
    'Person',
    'family members, family member, member, user, user name, person, profile, patient, patient name',
  ),
  remindedAt: defineField('Reminder time', 'reminded iso 8601'),
  compound: defineField(
    'Compound',
    'compound, compound name, medication, medication name, medicine, drug, peptide, substance, shot, product, medikament, präparat, médicament, medicamento, med, name, injection',
  ),
  amount: defineField('Amount', 'amount, dose, dosage, dose amount, dosis, menge, quantity'),
  unit: defineField('Unit', 'unit, units, dose unit, uom, einheit, unité, unidad'),
  status: defineField('Taken or skipped', 'status, taken, done, completed, injected'),
  isSkipped: defineField('Skipped', 'skipped, missed'),
  site: defineField(
    'Injection site',
    'site, injection site, shot site, body site, location, einstichstelle',
  ),
  note: defineField(
    'Note',
    'shot notes, note, notes, text, comment, comments, remarks, memo, notiz, notizen, kommentar, bemerkung, commentaire, notas',
  ),
  dayNote: defineField('Note for the day', 'day notes, day note, side effects, symptoms'),
  symptom: defineField(
    'Symptom score',
    `${SIDE_EFFECTS.join()}, vomiting, diarrhoea, migraine, food noise, suppressed appetite, belching, injection site reaction, mood swings, indigestion, metallic taste, stomach pain, hair loss`,
  ),
  scheduledDate: defineField('Scheduled date', 'scheduled date'),
  slot: defineField('Morning, noon or night', 'slot'),
  isExtra: defineField('Extra dose', 'extra, is extra'),
  weight: defineField(
    'Weight',
    'weight, recorded weight, body weight, body mass, weight body mass, gewicht, poids, peso, vikt',
  ),
  glucose: defineField(
    'Glucose',
    'glucose, blood glucose, bg value, bg, blood sugar, glucose value, glucose level, blood sugar measurement, historic glucose, bz wert, blutzucker, glukose, glycémie, glucosa, glucemia',
  ),
  systolic: defineField(
    'Systolic',
    'systolic, sys, systolic pressure, systolic bp, bp systolic, systolic blood pressure, blood pressure systolic, sbp, systolisch, systolique, sistólica',
  ),
  diastolic: defineField(
    'Diastolic',
    'diastolic, dia, diastolic pressure, diastolic bp, bp diastolic, diastolic blood pressure, blood pressure diastolic, dbp, diastolisch, diastolique, diastólica, value2',
  ),
  bloodPressure: defineField('Pressure, as 120/80', 'blood pressure, bp, blutdruck'),
  biometricType: defineField(
    'Type of reading',
    'type, metric, measurement, measurement type, item type',
  ),
  value: defineField('Value', 'value, result, value1, result value, reading, ergebnis, wert'),
  marker: defineField(
    'Marker',
    'marker, marker name, biomarker, analyte, test name, test, component, parameter, name',
  ),
  range: defineField(
    'Reference range',
    'reference range, reference interval, reference, ref range, normal range, standard range, range, referenzbereich',
  ),
  refLow: defineField('Range: low', 'ref low, reference low, range low, lower limit, low, min'),
  refHigh: defineField(
    'Range: high',
    'ref high, reference high, range high, upper limit, high, max',
  ),
  rangeNumber: defineField('Chosen range', 'range number'),
  printedFlag: defineField('Printed flag', 'printed flag, flag'),
  labName: defineField('Laboratory', 'lab name, lab, laboratory, labor'),
  decimalSeparator: defineField('Decimal mark', 'decimal separator'),
  defaultDose: defineField('Default dose', 'default dose'),
  route: defineField('Route', 'route'),
  color: defineField('Colour', 'color, colour'),
  isArchived: defineField('Archived', 'archived, is archived'),
  effectiveDate: defineField('Effective date', 'effective date, effective from, valid from'),
  scheduleType: defineField('Schedule type', 'schedule type, schedule, type, frequency'),
  slots: defineField('Times of day', 'slots, slot, times of day, time of day'),
  morningTime: defineField('Morning time', 'morning time'),
  noonTime: defineField('Noon time', 'noon time'),
  nightTime: defineField('Night time', 'night time'),
  weekdays: defineField('Weekdays', 'weekdays, weekday, days of week'),
  everyN: defineField('Interval in days', 'every n, every n days, interval days'),
  onDays: defineField('Days on', 'on days, days on'),
  offDays: defineField('Days off', 'off days, days off'),
  runDays: defineField('Length in days', 'run days'),
  startDate: defineField('Start date', 'start date, start'),
  endDate: defineField('End date', 'end date, end'),
  isPaused: defineField('Paused', 'paused, is paused'),
};

export type ImportField = keyof typeof IMPORT_FIELDS;

const COMMON_FIELDS = ['date', 'time', 'timeZone', 'person'] as const;
export const MEASUREMENT_FIELDS = [
  'weight',
  'glucose',
  'systolic',
  'diastolic',
  'bloodPressure',
] as const;

/** A column that several fields accept goes to the one listed first. */
// prettier-ignore
export const FIELDS_BY_KIND: Record<RecordKind, readonly ImportField[]> = {
  protocol: [
    'compound', 'amount', 'unit', 'scheduleType', 'startDate', 'slots', 'weekdays', 'everyN',
    'onDays', 'offDays', 'runDays', 'endDate', 'effectiveDate', 'morningTime', 'noonTime',
    'nightTime', 'isPaused', 'defaultDose', 'route', 'color', 'note', 'isArchived',
  ],
  dose: [
    ...COMMON_FIELDS, 'compound', 'amount', 'unit', 'status', 'isSkipped', 'site', 'note',
    'scheduledDate', 'slot', 'isExtra', 'remindedAt', ...MEASUREMENT_FIELDS, 'dayNote', 'symptom',
  ],
  biometric: [
    ...COMMON_FIELDS, ...MEASUREMENT_FIELDS, 'biometricType', 'value', 'unit', 'note', 'dayNote',
    'symptom',
  ],
  lab: [
    ...COMMON_FIELDS, 'marker', 'value', 'unit', 'range', 'refLow', 'refHigh', 'printedFlag',
    'labName', 'rangeNumber', 'decimalSeparator',
  ],
};

/** Says what a file holds, and the index of each field's column. */
export interface Layout {
  kind: RecordKind;
  columns: Partial<Record<ImportField, number>>;
  /** `symptom` is the only field that can have several columns, so it is not in `columns`. */
  symptomColumns: readonly number[];
}

export function findField(layout: Layout, columnIndex: number): ImportField | null {
  if (layout.symptomColumns.includes(columnIndex)) return 'symptom';
  return FIELDS_BY_KIND[layout.kind].find((field) => layout.columns[field] === columnIndex) ?? null;
}

/** A null `field` leaves the column unused. A field that had another column moves to this one. */
export function setColumnField(
  layout: Layout,
  columnIndex: number,
  field: ImportField | null,
): Layout {
  const columns: Layout['columns'] = Object.fromEntries(
    Object.entries(layout.columns).filter(([, index]) => index !== columnIndex),
  );
  const symptomColumns = layout.symptomColumns.filter((index) => index !== columnIndex);
  if (field === 'symptom') symptomColumns.push(columnIndex);
  else if (field) columns[field] = columnIndex;
  return { kind: layout.kind, columns, symptomColumns };
}
