import type { DecimalSeparator } from '../../amount/parseDecimal';
import { detectDecimalSeparator, listAmbiguousNumbers, parseLabNumber } from '../../labs/labNumber';

export interface Quantity {
  value: number;
  /** What followed the number, such as `mg`. */
  unitText: string;
}

const PLAIN_NUMBER_PATTERN = /^\d+(\.\d\d?)?$/;
const QUANTITY_PATTERN =
  /^([+-]?(?:\d{1,3}(?:[ '’]\d{3})+)?[\d.,]*)(?:e([+-]?\d+))? ?([^\d\s.,].*)?$/i;

/** Returns null for invalid text. `getSeparator` is called only when the separator matters. */
export function parseQuantity(text: string, getSeparator: () => DecimalSeparator): Quantity | null {
  if (PLAIN_NUMBER_PATTERN.test(text)) return { value: Number(text), unitText: '' };
  const [, digits, exponent, unitText = ''] =
    QUANTITY_PATTERN.exec(text.normalize('NFKC').replace('−', '-')) ?? [];
  if (!digits) return null;

  // A mantissa is never grouped, so its only mark is its decimal separator.
  const value = exponent
    ? Number(`${digits.replace(',', '.')}e${exponent}`)
    : parseLabNumber(digits, listAmbiguousNumbers([digits]).length > 0 ? getSeparator() : '.');
  return value !== null && Number.isFinite(value) ? { value, unitText } : null;
}

/**
 * The decimal separator of the numbers in `texts`, or null when they cannot tell. Spreadsheets
 * pair commas with decimal points and semicolons with decimal commas, and write no trailing zero,
 * so `1.125` in a comma-delimited file is a decimal while `1.250` stays open.
 */
export function inferDecimalSeparator(
  texts: readonly string[],
  delimiter: string,
): DecimalSeparator | null {
  const detectedSeparator = detectDecimalSeparator(texts);
  if (detectedSeparator) return detectedSeparator;
  const usualSeparator = delimiter === ';' ? ',' : '.';
  const isUsual = (number: string) =>
    delimiter !== '\t' && number.includes(usualSeparator) && !number.endsWith('0');
  return listAmbiguousNumbers(texts).every(isUsual) ? usualSeparator : null;
}
