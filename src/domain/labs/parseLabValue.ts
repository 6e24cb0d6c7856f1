import type { DecimalSeparator } from '../amount/parseDecimal';
import { COMPARATOR_SOURCE, normalizeLabText, NUMBER_SOURCE, parseLabNumber } from './labNumber';
import { COMPARATORS, type Comparator } from './labReport';

interface LabValue {
  value: number;
  comparator: Comparator | null;
  /** A unit printed after the number; otherwise empty. */
  trailingUnit: string;
}

const UNIT_SOURCE = String.raw`(?:[%‰µμ×a-z]|/ ?[µμa-z]|(?<= )10[\^*e⁰-⁹³])[^<>]*`;
const VALUE_PATTERN = new RegExp(
  `^(${COMPARATOR_SOURCE})? ?(${NUMBER_SOURCE}) ?(${UNIT_SOURCE})?$`,
  'i',
);
/** Printed flags and remarks. The sign of a grade (`2+`) and the hours of `mg/24 h` are neither. */
const ANNOTATION_PATTERN =
  /\((?:calc|[HL+-])\)|(?<=[\d ])(?<!\/ ?\d+ ?)(?:HH?|LL?|High|Low)(?![\w/])|[*↑↓!]+$|(?<=\d[.,]?\d ?)[+-]+$/gi;
/** Text after a number that makes it an interval or an exponent, as in `3 to 5` and `1e3`. */
const SECOND_NUMBER_PATTERN = /^(?:to|bis|or|e) ?[-+]?\d/i;

/** Returns null for a text result, such as `negative`, `2+`, `1:40` or `3-5`. */
export function parseLabValue(text: string, decimalSeparator: DecimalSeparator): LabValue | null {
  const match = VALUE_PATTERN.exec(
    normalizeLabText(text).replace(ANNOTATION_PATTERN, '').replace(/ +/g, ' ').trim(),
  );
  if (!match) return null;
  const [, comparatorText, numberText = '', trailingUnit = ''] = match;
  const value = parseLabNumber(numberText, decimalSeparator);
  if (value === null || SECOND_NUMBER_PATTERN.test(trailingUnit)) return null;
  const comparator = COMPARATORS.find((candidate) => candidate === comparatorText) ?? null;
  return { value, comparator, trailingUnit };
}
