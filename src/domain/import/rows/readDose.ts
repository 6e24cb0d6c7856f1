import { toMicros } from '../../amount/micros';
import { DOSE_UNITS } from '../../compound/compound';
import type { DoseLogStatus } from '../../dose/doseLog';
import type { Slot } from '../../schedule/slot';
import { createKeywordMatcher } from '../cells/keywords';
import type { ImportField } from '../importFields';
import type { DoseRecord } from '../importRecord';
import type { RowReader } from './RowReader';

const NAME_AND_AMOUNT_PATTERN = /^(.*?[^\s\d.,]\d*)[\s,]+\(?([\d.,]+(?: \d{3})?\s?\p{L}+)\)?$/u;

const matchStatus = createKeywordMatcher<DoseLogStatus>({
  taken: 'yes, y, true, 1, x, done, completed, injected, logged',
  skipped: 'no, n, false, 0, skip, missed, not taken',
});

export const matchSlot = createKeywordMatcher<Slot>({
  morning: 'am',
  noon: 'midday',
  night: 'evening, bedtime, pm',
});

/** `text` replaces the cell when the amount is only part of it. */
export function readAmount(row: RowReader, field: ImportField, text?: string) {
  const { value, unitText } = row.getQuantity(field, text);
  const unitCell = row.hasColumn('unit') ? row.getCell('unit') : undefined;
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

/** Returns null for a row without a dose, such as a day on which only weight was recorded. */
export function readDose(row: RowReader): DoseRecord | null {
  if (row.getCell('compound') === '' && row.getCell('amount') === '') return null;
  // MedTimer leaves the time empty for a reminder that was not taken.
  const isUnanswered = row.getCell('date') === '' && row.getCell('remindedAt') !== '';
  const { zonedInstant } = row.getInstant(isUnanswered ? 'remindedAt' : 'date');
  const { compound, amount } = readCompoundAndAmount(row);
  const status = row.getKeyword('status', matchStatus, 'taken or skipped');
  const slot = row.getKeyword('slot', matchSlot, 'morning, noon or night');
  return {
    kind: 'dose',
    lineNumber: row.lineNumber,
    compound,
    takenAt: zonedInstant.instant,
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
