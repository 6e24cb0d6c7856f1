export type DecimalSeparator = '.' | ',';

type DecimalParseResult =
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; groupedValue: number; decimalValue: number }
  | { status: 'invalid' };

const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[1-9]\d{0,2}([,\s]\d{3})+(\.\d*)?$/,
  ',': /^[1-9]\d{0,2}([.\s]\d{3})+(,\d*)?$/,
};

/**
 * Reads a non-negative number typed on either keypad. Text such as `1,000`, whose only mark is
 * the locale's grouping mark, could mean 1000 or 1 and is reported as ambiguous.
 */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): DecimalParseResult {
  const trimmedText = text.trim();
  const decimalValue = Number(trimmedText.replace(',', '.'));

  if (SINGLE_GROUP_PATTERN.test(trimmedText) && !trimmedText.includes(decimalSeparator)) {
    const groupedValue = Number(trimmedText.replace(/[.,]/, ''));
    return { status: 'ambiguous', groupedValue, decimalValue };
  }
  if (UNGROUPED_PATTERN.test(trimmedText)) return { status: 'valid', value: decimalValue };
  if (GROUPED_PATTERNS[decimalSeparator].test(trimmedText)) {
    const digitGroups = trimmedText.split(decimalSeparator).map((part) => part.replace(/\D/g, ''));
    return { status: 'valid', value: Number(digitGroups.join('.')) };
  }
  return { status: 'invalid' };
}
