import type { DecimalSeparator } from '../../amount/parseDecimal';
import type { ImportAnswers } from '../ambiguity';
import { findDateOrderHint, type DateOrder } from '../cells/parseDateTime';
import { inferDecimalSeparator } from '../cells/parseQuantity';
import { findUnitInHeader, type Unit } from '../cells/units';
import type { Spreadsheet } from '../file/readSpreadsheet';
import type { ImportField, Layout } from '../importFields';

/** What holds for every row of a file. */
export interface FileContext {
  spreadsheet: Spreadsheet;
  columns: Layout['columns'];
  symptomColumns: Layout['symptomColumns'];
  answers: ImportAnswers;
  /** The distinct values of the person column, which a shared scale or cuff writes. */
  personNames: string[];
  /** Whether an empty cell in the status column is a box that was left unticked. */
  hasTickColumn: boolean;
  headerUnits: (Unit | undefined)[];
  /** The zone of a time that states none: `UTC` when a header says so, otherwise empty. */
  defaultZoneText: string;
  /** Null when neither the file nor `answers` settles it. */
  getDateOrder(): DateOrder | null;
  getDecimalSeparator(): DecimalSeparator | null;
}

const DATE_FIELDS = ['date', 'scheduledDate', 'effectiveDate', 'startDate', 'endDate'] as const;
const DOSE_NUMBER_FIELDS = ['amount', 'defaultDose'] as const;
const RESULT_NUMBER_FIELDS = ['weight', 'glucose', 'value', 'range', 'refLow', 'refHigh'] as const;

function computeOnce<Value>(compute: () => Value): () => Value {
  let result: { value: Value } | undefined;
  return () => (result ??= { value: compute() }).value;
}

/** Points alone prove no order. With semicolons they show a European locale, which is day-first. */
function inferDateOrder(
  texts: readonly string[],
  header: string,
  delimiter: string,
): DateOrder | null {
  const hints = new Set(texts.map(findDateOrderHint));
  if (hints.has('dayFirst')) return hints.has('monthFirst') ? null : 'dayFirst';
  if (hints.has('monthFirst') || /\bmm?\W?dd?\W?yy/i.test(header)) return 'monthFirst';
  const isEuropean = hints.has('dotted') && delimiter === ';';
  return isEuropean || /\bdd?\W?mm?\W?yy/i.test(header) ? 'dayFirst' : null;
}

export function createFileContext(
  spreadsheet: Spreadsheet,
  { columns, symptomColumns }: Layout,
  answers: ImportAnswers,
): FileContext {
  const { headers, rows, delimiter } = spreadsheet;
  const getHeader = (field: ImportField) => headers[columns[field] ?? -1] ?? '';
  const listCells = (fields: readonly ImportField[]) =>
    fields.flatMap((field) => {
      const columnIndex = columns[field];
      return columnIndex === undefined ? [] : rows.map(({ cells }) => cells[columnIndex] ?? '');
    });
  // Without an amount column, the amount follows the compound's name.
  const amountFields = columns.amount === undefined ? (['compound'] as const) : DOSE_NUMBER_FIELDS;

  return {
    spreadsheet,
    columns,
    symptomColumns,
    answers,
    personNames: [...new Set(listCells(['person']))].filter(Boolean),
    hasTickColumn: !/status/i.test(getHeader('status')) && listCells(['status']).some(Boolean),
    headerUnits: headers.map(findUnitInHeader),
    defaultZoneText: /(^|[\W_])utc\b/i.test(`${getHeader('date')} ${getHeader('time')}`)
      ? 'UTC'
      : '',
    getDateOrder: computeOnce(
      () =>
        answers.dateOrder ?? inferDateOrder(listCells(DATE_FIELDS), getHeader('date'), delimiter),
    ),
    getDecimalSeparator: computeOnce(
      () =>
        answers.decimalSeparator ??
        inferDecimalSeparator(listCells([...amountFields, ...RESULT_NUMBER_FIELDS]), delimiter),
    ),
  };
}
