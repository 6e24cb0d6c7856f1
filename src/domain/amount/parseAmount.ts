import { toMicros } from './micros';
import { parseDecimal, type DecimalSeparator } from './parseDecimal';

/** Returns micros, or null for invalid or ambiguous text. */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator): number | null {
  const result = parseDecimal(text, decimalSeparator);
  return result.status === 'valid' ? toMicros(result.value) : null;
}
