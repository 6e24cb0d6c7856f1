import { normalizeKeyword } from './cells/keywords';
import { splitHeaderUnit } from './cells/units';
import { FIELDS_BY_KIND, IMPORT_FIELDS, type ImportField, type Layout } from './importFields';
import { RECORD_KINDS, type RecordKind } from './importRecord';

const toKey = (name: string) => normalizeKeyword(name).replaceAll(' ', '');

const HEADER_KEYS_BY_FIELD = new Map(
  Object.entries(IMPORT_FIELDS).map(([field, { headers }]) => [
    field,
    headers.split(',').map(toKey),
  ]),
);
const MEAL_HEADER_KEYS = ['beforemeal', 'aftermeal', 'mealmarker'];
const KNOWN_HEADER_KEYS = new Set([...HEADER_KEYS_BY_FIELD.values()].flat());

/** The header without its unit and, unless that is a known name, without any remark or `UTC`. */
function getHeaderKey(header: string): string {
  const fullKey = toKey(splitHeaderUnit(header).name);
  if (KNOWN_HEADER_KEYS.has(fullKey)) return fullKey;
  const bareHeader = header.normalize('NFKC').replace(/[([].*|[ _](utc|local)$/i, '');
  return toKey(splitHeaderUnit(bareHeader).name);
}

export function countKnownHeaders(headers: readonly string[]): number {
  return headers.filter((header) => KNOWN_HEADER_KEYS.has(getHeaderKey(header))).length;
}

function assignColumns(kind: RecordKind, headerKeys: readonly string[]): Layout {
  const columns: Layout['columns'] = {};
  const symptomColumns: number[] = [];
  const freeKeys = [...headerKeys];
  for (const field of FIELDS_BY_KIND[kind]) {
    const fieldKeys = HEADER_KEYS_BY_FIELD.get(field) ?? [];
    if (field === 'symptom') {
      freeKeys.forEach((key, index) => fieldKeys.includes(key) && symptomColumns.push(index));
      continue;
    }
    const key = fieldKeys.find((candidate) => freeKeys.includes(candidate));
    if (key === undefined) continue;
    const columnIndex = freeKeys.indexOf(key);
    columns[field] = columnIndex;
    freeKeys[columnIndex] = '';
  }
  // Beside a reminder time, MedTimer's "Taken" column repeats the time in the phone's language.
  if (columns.remindedAt !== undefined) delete columns.status;
  if (columns.date === undefined && columns.time !== undefined) {
    columns.date = columns.time;
    delete columns.time;
  }
  // Some meters name the reading "Result", and only their meal columns show that it is glucose.
  const isMeter = kind === 'biometric' && headerKeys.some((key) => MEAL_HEADER_KEYS.includes(key));
  if (isMeter && columns.glucose === undefined && columns.value !== undefined) {
    columns.glucose = columns.value;
    delete columns.value;
  }
  return { kind, columns, symptomColumns };
}

/** The columns that `headers` suggest for `kind`, whether or not they are enough to import. */
export function suggestLayout(kind: RecordKind, headers: readonly string[]): Layout {
  return assignColumns(kind, headers.map(getHeaderKey));
}

function hasAny({ columns }: Layout, ...fields: ImportField[]): boolean {
  return fields.some((field) => columns[field] !== undefined);
}

/** Text for the screen that names what `layout` still needs, or null when it is complete. */
export function findMissingColumns(layout: Layout): string | null {
  const has = (...fields: ImportField[]) => hasAny(layout, ...fields);
  if (layout.kind !== 'protocol' && !has('date')) return 'Choose the column with the date.';
  switch (layout.kind) {
    case 'protocol':
      return has('compound') && has('amount', 'defaultDose')
        ? null
        : 'Choose the columns with the compound and the amount.';
    case 'dose':
      return has('compound', 'amount') ? null : 'Choose the compound or the amount column.';
    case 'biometric':
      return has('weight', 'glucose', 'systolic', 'bloodPressure', 'dayNote') ||
        layout.symptomColumns.length > 0 ||
        (has('biometricType') && has('value'))
        ? null
        : 'Choose a column with weight, glucose, pressure or notes for the day.';
    case 'lab':
      return has('marker') && has('value')
        ? null
        : 'Choose the columns with the marker and its value.';
  }
}

/** A dose log can have a start date or a default dose too, but not a dated schedule type. */
function isProtocolLayout(layout: Layout, hasDoseDate: boolean): boolean {
  const hasScheduleDate = hasAny(layout, 'effectiveDate', 'startDate');
  return hasDoseDate
    ? hasScheduleDate && hasAny(layout, 'scheduleType')
    : hasScheduleDate || hasAny(layout, 'defaultDose');
}

/** Returns null when the user must assign the columns. */
export function recognizeLayout(headers: readonly string[]): Layout | null {
  const headerKeys = headers.map(getHeaderKey);
  const [protocol, dose, biometric, lab] = RECORD_KINDS.map((kind) =>
    assignColumns(kind, headerKeys),
  ).map((layout) => (findMissingColumns(layout) ? null : layout));

  // MedTimer's medicine list. Its time is that of a reminder, not of a dose.
  if (protocol && headerKeys.join() === 'medicine,dosage,time') return protocol;
  if (protocol && isProtocolLayout(protocol, Boolean(dose))) return protocol;
  // A compound column alone proves little: glucose meters export one named "Medication".
  if (dose && (hasAny(dose, 'amount') || headerKeys.includes('shot'))) return dose;
  return lab ?? biometric ?? dose ?? null;
}
