import { toMicros } from '../../amount/micros';
import { DOSE_UNITS } from '../../compound/compound';
import type { DoseLogStatus } from '../../dose/doseLog';
import { createKeywordMatcher, matchSlot } from '../cells/keywords';
import type { ImportField } from '../importFields';
import type { DoseRecord } from '../importRecord';
import { rejectRow, type RowReader } from './RowReader';

const NAME_AND_AMOUNT_PATTERN = /^(.*?[^\s\d.,]\d*)[\s,]+\(?([\d.,]+(?: \d{3})?\s?\p{L}+)\)?$/u;

const matchStatus = createKeywordMatcher<DoseLogStatus>({
  taken: 'yes, y, true, 1, x, ✓, ✔, ✅, done, completed, injected, logged',
  skipped: 'no, n, false, 0, ✗, ✘, ❌, skip, missed, not taken',
});

/** `text` replaces the cell when the amount is only part of it. */
export function readAmount(row: RowReader, field: ImportField, text?: string) {
  const { value, unitText } = row.getQuantity(field, text);
  // A "Units" column of numbers holds the marks on the syringe, not the unit of the amount.
  const hasUnitCell = row.hasColumn('unit') && !/^[\d.,]+$/.test(row.getCell('unit'));
  const unitCell = hasUnitCell ? row.getCell('unit') : undefined;
  return {
    amountMicros: toMicros(value) ?? row.rejectCell(field, 'has more than 6 decimal places'),
    unit: row.getUnit(field, DOSE_UNITS, 'doseUnit', { unitText, unitCell }),
  };
}

function readCompoundAndAmount(row: RowReader) {
  const name = row.hasColumn('compound')
    ? (row.getName('compound') ?? row.requireCell('compound'))
    : (row.file.answers.compoundName ?? row.askUser('compoundName', row.getCell('amount')));
  if (row.hasColumn('amount')) return { compound: name, amount: readAmount(row, 'amount') };

  // Shotsy joins the two: "Tirzepatide 5.0 mg".
  const [, compound, amountText] = NAME_AND_AMOUNT_PATTERN.exec(name) ?? [];
  if (!compound) row.rejectCell('compound', 'has no amount, and the file has no amount column');
  return { compound, amount: readAmount(row, 'compound', amountText) };
}

/** A sheet can list planned doses in advance. Logging one, even as skipped, would end its reminder. */
function readStatus(row: RowReader): DoseLogStatus | null {
  if (row.getBoolean('isSkipped')) return 'skipped';
  if (row.file.hasTickColumn && /^(false)?$/i.test(row.getCell('status'))) {
    rejectRow('This dose is not ticked as taken. Write yes, or no if you skipped it.');
  }
  return row.getKeyword('status', matchStatus, 'taken or skipped');
}

export function hasDose(row: RowReader): boolean {
  return row.getCell('compound') !== '' || row.getCell('amount') !== '';
}

/** Returns null for a row without a dose, such as a day on which only weight was recorded. */
export function readDose(row: RowReader): DoseRecord | null {
  if (!hasDose(row)) return null;
  // MedTimer leaves the time empty for a reminder that was not taken.
  const isUnanswered = row.getCell('date') === '' && row.getCell('remindedAt') !== '';
  const { zonedInstant, hasTime } = row.getInstant(isUnanswered ? 'remindedAt' : 'date');
  const { compound, amount } = readCompoundAndAmount(row);
  const status = readStatus(row);
  const slot = row.getKeyword('slot', matchSlot, 'morning, noon or night');
  return {
    kind: 'dose',
    lineNumber: row.lineNumber,
    compound,
    takenAt: zonedInstant.instant,
    hasTime,
    localDate: zonedInstant.localDate,
    utcOffsetMinutes: zonedInstant.utcOffsetMinutes,
    amountMicros: amount.amountMicros,
    unit: amount.unit,
    status: status ?? (isUnanswered ? 'skipped' : 'taken'),
    site: row.getName('site'),
    note: row.getText('note'),
    scheduledDate: slot && (row.getDate('scheduledDate') ?? zonedInstant.localDate),
    slot,
    isExtra: row.getBoolean('isExtra'),
  };
}
