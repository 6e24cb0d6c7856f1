import type { DecimalSeparator } from '../amount/parseDecimal';
import { COMPARATOR_SOURCE, normalizeLabText, NUMBER_SOURCE, parseLabNumber } from './labNumber';

export interface ReferenceRange {
  low: number | null;
  high: number | null;
  /** True for a strict comparator: 200 is outside `<200`. */
  isExclusive: boolean;
}

interface PrintedRange extends ReferenceRange {
  /** The range with the label that precedes it, such as `Luteal 56-214`. */
  label: string;
}

const RANGE_PATTERN = new RegExp(
  [
    String.raw`(?<![\d^*]|\d[.,:])(${NUMBER_SOURCE})(?: ?%| [a-zµμ]+/[a-z]+)? ?(?:-{1,2}?|~|to|bis|à|a) ?(${NUMBER_SOURCE})`,
    String.raw`(${COMPARATOR_SOURCE}|\bbis|\bab) ?(${NUMBER_SOURCE})`,
    String.raw`(${NUMBER_SOURCE}) or (less|lower|more|higher|greater)`,
  ].join('|'),
  'gi',
);
const UPPER_BOUND_PATTERN = /^(<|bis|less|lower)/i;

const CONDITION_PREFIX_PATTERN = /\b(ages?|aged|alter|days?|weeks?) ?:? ?$/i;
const CONDITION_SUFFIX_PATTERN = /^(:|-\d| ?(y|yrs?|years?|jahren?|ans)(?![\w/]))/i;
const TIME_SUFFIX_PATTERN = /^ ?(months?|weeks?|days?|[ap]\.?m|uhr)(?![\w/])/i;

/**
 * Ages, times of day, dates and titres have the shape of a range but are not the result's bounds.
 * After a label, a time word starts the next label instead, as in `AM 6-19 PM 2-12`.
 */
function isCondition(precedingText: string, followingText: string): boolean {
  const hasLabel = /[a-z][^;|,\n]*$/i.test(precedingText);
  return (
    CONDITION_PREFIX_PATTERN.test(precedingText) ||
    CONDITION_SUFFIX_PATTERN.test(followingText) ||
    (!hasLabel && TIME_SUFFIX_PATTERN.test(followingText))
  );
}

function toReferenceRange(
  match: RegExpMatchArray,
  decimalSeparator: DecimalSeparator,
): ReferenceRange | null {
  const [, lowText, highText, prefix, prefixedText, suffixedText, suffix] = match;
  if (lowText !== undefined && highText !== undefined) {
    const low = parseLabNumber(lowText, decimalSeparator);
    const high = parseLabNumber(highText, decimalSeparator);
    return low === null || high === null || low > high ? null : { low, high, isExclusive: false };
  }
  const operator = prefix ?? suffix ?? '';
  const bound = parseLabNumber(prefixedText ?? suffixedText ?? '', decimalSeparator);
  if (bound === null) return null;
  const isExclusive = operator === '<' || operator === '>';
  return UPPER_BOUND_PATTERN.test(operator)
    ? { low: null, high: bound, isExclusive }
    : { low: bound, high: null, isExclusive };
}

/** Every range in `text`. A report prints several for cycle phases, sexes or risk classes. */
export function listPrintedRanges(
  text: string,
  decimalSeparator: DecimalSeparator,
): PrintedRange[] {
  const normalizedText = normalizeLabText(text);
  const ranges: PrintedRange[] = [];
  let labelStartIndex = 0;
  for (const match of normalizedText.matchAll(RANGE_PATTERN)) {
    const endIndex = match.index + match[0].length;
    const range = toReferenceRange(match, decimalSeparator);
    const precedingText = normalizedText.slice(labelStartIndex, match.index);
    if (!range || isCondition(precedingText, normalizedText.slice(endIndex))) continue;
    const segment = normalizedText.slice(labelStartIndex, endIndex);
    ranges.push({ ...range, label: segment.replace(/^[^]*([;|\n]|, )/, '').trim() });
    labelStartIndex = endIndex;
  }
  return ranges;
}

/** Returns null when `text` has no range, or has several and `rangeIndex` selects none. */
export function parseReferenceRange(
  text: string,
  decimalSeparator: DecimalSeparator,
  rangeIndex: number | null = null,
): ReferenceRange | null {
  const ranges = listPrintedRanges(text, decimalSeparator);
  const selectedIndex = ranges.length === 1 ? 0 : rangeIndex;
  return selectedIndex === null ? null : (ranges[selectedIndex] ?? null);
}
