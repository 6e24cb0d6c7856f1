import { MAX_AMOUNT } from '../../amount/micros';
import type { DecimalSeparator } from '../../amount/parseDecimal';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../limits';
import { HOUR_MS } from '../../time/durations';
import type { LocalDate } from '../../time/localDate';
import { createAmbiguity, type Ambiguity, type AmbiguityTopic } from '../ambiguity';
import { createKeywordMatcher } from '../cells/keywords';
import { parseDateTime, parseTimeCell, type ParsedTime } from '../cells/parseDateTime';
import { parseQuantity, type Quantity } from '../cells/parseQuantity';
import { resolveInstant, type ZonedInstant } from '../cells/resolveInstant';
import { matchUnit, type Unit } from '../cells/units';
import type { SpreadsheetRow } from '../file/splitRows';
import { unescapeFormula } from '../formulaEscape';
import { IMPORT_FIELDS, type ImportField } from '../importFields';
import type { FileContext } from './createFileContext';

/** Stops the reading of a row. `problem` is a reason for the screen, or a question for the user. */
export class RowError extends Error {
  constructor(readonly problem: string | Ambiguity) {
    super('the row cannot be read; see problem');
  }
}

export function rejectRow(reason: string): never {
  throw new RowError(reason);
}

const MAX_QUOTED_LENGTH = 40;
const NOON: ParsedTime = { timeOfDayMs: 12 * HOUR_MS, zoneText: '' };

const matchBoolean = createKeywordMatcher({ true: 'yes, y, 1, x, ✓, ✔, ✅', false: 'no, n, 0' });

function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

const getLabel = (field: ImportField) => IMPORT_FIELDS[field].label.toLowerCase();

/** Reads typed values from one row. A method that cannot do so throws a `RowError`. */
export class RowReader {
  readonly lineNumber: number;

  constructor(
    readonly file: FileContext,
    private readonly row: SpreadsheetRow,
  ) {
    this.lineNumber = row.lineNumber;
  }

  hasColumn(field: ImportField): boolean {
    return this.file.columns[field] !== undefined;
  }

  getRawCell(columnIndex: number | undefined): string {
    return columnIndex === undefined ? '' : (this.row.cells[columnIndex] ?? '');
  }

  /** Empty when the cell is, or when the file has no such column. */
  getCell(field: ImportField): string {
    return unescapeFormula(this.getRawCell(this.file.columns[field]));
  }

  requireCell(field: ImportField): string {
    return this.getCell(field) || rejectRow(`The ${getLabel(field)} is missing.`);
  }

  rejectCell(field: ImportField, complaint: string): never {
    rejectRow(`The ${getLabel(field)} ${quoteCell(this.getCell(field))} ${complaint}.`);
  }

  askUser(topic: AmbiguityTopic, cell: string): never {
    throw new RowError(createAmbiguity(topic, this.lineNumber, cell));
  }

  getText(field: ImportField, maxLength = MAX_NOTE_LENGTH): string | null {
    const text = this.getCell(field);
    if (text === '') return null;
    const normalizedText = text.normalize('NFC');
    if (normalizedText.length <= maxLength) return normalizedText;
    this.rejectCell(field, `is longer than ${maxLength} characters`);
  }

  /** Text that is shown on one line. */
  getName(field: ImportField, maxLength = MAX_NAME_LENGTH): string | null {
    return this.getText(field, maxLength)?.replace(/\s*[^\S ]\s*/g, ' ') ?? null;
  }

  getKeyword<Value>(
    field: ImportField,
    match: (text: string) => Value | undefined,
    expectedText: string,
  ): Value | null {
    const text = this.getCell(field);
    return text === '' ? null : (match(text) ?? this.rejectCell(field, `is not ${expectedText}`));
  }

  getBoolean(field: ImportField): boolean {
    return this.getKeyword(field, matchBoolean, 'yes or no') === 'true';
  }

  getDecimalSeparator(cell: string): DecimalSeparator {
    return this.file.getDecimalSeparator() ?? this.askUser('decimalSeparator', cell);
  }

  /** A positive number. `text` replaces the cell when the number is only part of it. */
  getQuantity(field: ImportField, text = this.requireCell(field)): Quantity {
    const quantity = parseQuantity(text, () => this.getDecimalSeparator(text));
    if (!quantity) this.rejectCell(field, 'is not a number');
    if (quantity.value <= 0) this.rejectCell(field, 'must be above 0');
    if (quantity.value > MAX_AMOUNT) this.rejectCell(field, 'is too large');
    return quantity;
  }

  /**
   * The unit of the number in `field`, which its cell, the unit column or its header can state.
   * `unitCell` is undefined when no unit column applies to `field`.
   */
  getUnit<AllowedUnit extends Unit>(
    field: ImportField,
    allowedUnits: readonly AllowedUnit[],
    topic: 'doseUnit' | 'weightUnit' | 'glucoseUnit',
    { unitText, unitCell }: { unitText: string; unitCell?: string },
  ): AllowedUnit {
    if (unitText && unitCell && matchUnit(unitText) !== matchUnit(unitCell)) {
      this.rejectCell(field, `does not agree with the unit ${quoteCell(unitCell)}`);
    }
    const text =
      unitText ||
      unitCell ||
      (this.file.headerUnits[this.file.columns[field] ?? -1] ??
        this.file.answers[topic] ??
        (unitCell === '' ? this.requireCell('unit') : this.askUser(topic, this.getCell(field))));
    const unit = matchUnit(text) as AllowedUnit;
    if (allowedUnits.includes(unit)) return unit;
    rejectRow(`The unit ${quoteCell(text)} is not one of ${allowedUnits.join(', ')}.`);
  }

  private getDateTime(field: ImportField) {
    const text = this.requireCell(field);
    return (
      parseDateTime(text, () => this.file.getDateOrder() ?? this.askUser('dateOrder', text)) ??
      this.rejectCell(field, 'is not a valid date. Write it like 2027-01-31 or 2027-01-31 08:00')
    );
  }

  getDate(field: ImportField): LocalDate | null {
    return this.getCell(field) === '' ? null : this.getDateTime(field).date;
  }

  getTime(field: ImportField): ParsedTime | null {
    const text = this.getCell(field);
    if (text === '') return null;
    return (
      parseTimeCell(text) ?? this.rejectCell(field, 'is not a valid time. Write it like 20:00')
    );
  }

  /** A date without a time becomes local noon, which stays on that date in nearby zones. */
  getInstant(dateField: ImportField = 'date', ignoresTimeColumn = false) {
    const { date, time: timeInDate } = this.getDateTime(dateField);
    const isComplete = ignoresTimeColumn || Boolean(timeInDate?.zoneText);
    const time = (isComplete ? null : this.getTime('time')) ?? timeInDate;
    const zoneText = time
      ? time.zoneText || this.getCell('timeZone') || this.file.defaultZoneText
      : '';
    const zonedInstant: ZonedInstant =
      resolveInstant(date, (time ?? NOON).timeOfDayMs, zoneText) ??
      rejectRow(`The time zone ${quoteCell(zoneText)} is unknown. Write an offset like +01:00.`);
    return { zonedInstant, hasTime: time !== null };
  }
}
