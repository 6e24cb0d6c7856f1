import type { DecimalSeparator } from '../amount/parseDecimal';

/**
 * Text that a spreadsheet would evaluate, by its decimal separator: a formula, a short range such
 * as `4-10` and, with decimal commas, a lab value such as `5.3`. It turns the last two into dates.
 * Apostrophes that the user typed before any of them match too, so escaping is reversible.
 */
export const EVALUATED_TEXT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^'*(?:[=+\-@]|\d\d? ?- ?\d\d?$)|^'+\d+\.\d+$/,
  ',': /^'*(?:[=+\-@]|\d\d? ?- ?\d\d?$|\d+\.\d+$)/,
};

/** Removes the apostrophe that export puts before such text. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && EVALUATED_TEXT_PATTERNS[','].test(cell) ? cell.slice(1) : cell;
}
