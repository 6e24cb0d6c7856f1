import { parseDecimal, type DecimalSeparator } from '../amount/parseDecimal';
import type { Comparator } from './labReport';

const UNSIGNED_NUMBER_SOURCE = String.raw`(?:[1-9]\d{0,2}(?:[ '’]\d{3})+(?!\d)(?:[.,]\d+)?|\d+(?:[.,]\d+)*\.?|[.,]\d+)`;

/** Regular expression source for a printed number, without capture groups. */
export const NUMBER_SOURCE = `[-+]?${UNSIGNED_NUMBER_SOURCE}`;

/** Regular expression source for a comparator in text from `normalizeLabText`. */
export const COMPARATOR_SOURCE = '[<>]=?';

const LAKH_GROUPING_PATTERN = /^\d{1,2}(,\d{2})+,\d{3}$/;

const COMPARATOR_SPELLINGS: [RegExp, Comparator][] = [
  [/≤|⩽|=<|(?:<|\bless than) ?(?:or ?|\/)?(?:=|equal to)|\bup ?to\b|\bjusqu['’]à/gi, '<='],
  [/≥|⩾|=>|(?:>|\b(?:greater|more) than) ?(?:or ?|\/)?(?:=|equal to)|\bat least\b/gi, '>='],
  [/＜|\b(?:less than|below|under|unter)\b/gi, '<'],
  [/＞|\b(?:greater than|more than|above|over)\b|über\b/gi, '>'],
];

/** Reduces the spellings of spaces, dashes and comparators to ASCII. */
export function normalizeLabText(text: string): string {
  return COMPARATOR_SPELLINGS.reduce(
    (result, [pattern, comparator]) => result.replace(pattern, comparator),
    text
      .replace(/[^\S\n]+/g, ' ')
      .replace(/[‐‑‒–—−]/g, '-')
      .trim(),
  );
}

/** `decimalSeparator` is the document's, so `5,700` is either 5700 or 5.7 and never ambiguous. */
export function parseLabNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  const sign = text.startsWith('-') ? -1 : 1;
  const digits = text.replace(/^[-+]|[ '’]|\.$/g, '');
  if (LAKH_GROUPING_PATTERN.test(digits)) return sign * Number(digits.replace(/,/g, ''));

  const result = parseDecimal(digits, decimalSeparator);
  if (result.status === 'valid') return sign * result.value;
  if (result.status === 'ambiguous') return sign * result.groupedValue;
  // `1.234,5` has one reading, whatever the rest of the document uses.
  const alternateResult = parseDecimal(digits, decimalSeparator === '.' ? ',' : '.');
  return alternateResult.status === 'valid' ? sign * alternateResult.value : null;
}

function listNumberTokens(texts: readonly string[]): string[] {
  // The lookbehind skips numbers inside a unit, such as the 1.73 of mL/min/1.73m2.
  const pattern = new RegExp(String.raw`(?<![/\d.,])${UNSIGNED_NUMBER_SOURCE}`, 'g');
  return texts.flatMap((text) => normalizeLabText(text).match(pattern) ?? []);
}

function isAmbiguousToken(token: string): boolean {
  return parseLabNumber(token, '.') !== parseLabNumber(token, ',');
}

/** The numbers in `texts`, such as `5,700`, whose value depends on the decimal separator. */
export function listAmbiguousNumbers(texts: readonly string[]): string[] {
  return listNumberTokens(texts).filter(isAmbiguousToken);
}

function inferDecimalSeparator(token: string): DecimalSeparator | null {
  const marks = token.match(/[.,](?=\d)/g);
  if (!marks || isAmbiguousToken(token)) return null;
  const isGroupingOnly = marks.length > 1 && marks[0] === marks.at(-1);
  return (marks.at(-1) === '.') !== isGroupingOnly ? '.' : ',';
}

/** Decides by majority over a document's value and range texts. Null when they do not tell. */
export function detectDecimalSeparator(texts: readonly string[]): DecimalSeparator | null {
  const separators = listNumberTokens(texts).map(inferDecimalSeparator);
  const pointCount = separators.filter((separator) => separator === '.').length;
  const commaCount = separators.filter((separator) => separator === ',').length;
  if (pointCount === commaCount) return null;
  return pointCount > commaCount ? '.' : ',';
}
