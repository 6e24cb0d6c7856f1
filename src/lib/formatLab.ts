import { normalizeLabText, NUMBER_SOURCE } from '@/domain/labs/labNumber';
import type { Comparator, LabFlag, ParsedLabRow } from '@/domain/labs/labReport';

export const LAB_FLAG_LABELS: Record<LabFlag, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
  unknown: 'Not flagged',
};

const COMPARATOR_SYMBOLS: Record<Comparator, string> = { '<': '<', '<=': '≤', '>': '>', '>=': '≥' };

type PrintedValue = Pick<ParsedLabRow, 'valueText' | 'value' | 'comparator' | 'unit'>;

/** The printed digits with their comparator ("<0.50"), or a text result as printed. */
export function formatLabValue({ valueText, value, comparator }: PrintedValue): string {
  if (value === null) return valueText;
  const numberText = normalizeLabText(valueText).match(NUMBER_SOURCE)?.[0] ?? valueText;
  return `${comparator ? COMPARATOR_SYMBOLS[comparator] : ''}${numberText.replace('-', '−')}`;
}

/** "642 ng/dL" */
export function formatLabResult(result: PrintedValue): string {
  return `${formatLabValue(result)} ${result.unit}`.trim();
}
