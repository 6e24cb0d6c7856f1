/**
 * Text that a spreadsheet would evaluate: a formula, or a short range such as `4-10`, which it
 * turns into a date. Apostrophes that the user typed before it match too, so escaping is reversible.
 */
export const EVALUATED_TEXT_PATTERN = /^'*(?:[=+\-@]|\d\d? ?- ?\d\d?$)/;

/** Removes the apostrophe that export puts before text matching `EVALUATED_TEXT_PATTERN`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && EVALUATED_TEXT_PATTERN.test(cell) ? cell.slice(1) : cell;
}
