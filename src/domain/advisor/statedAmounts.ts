import { parseAmount } from '../amount/parseAmount';
import type { DecimalSeparator } from '../amount/parseDecimal';
import type { DoseUnit } from '../compound/compound';

// "Units" is not IU: on an insulin syringe it is a volume.
const UNIT_SPELLINGS: Record<DoseUnit, string> = {
  mg: 'mgs?|milligrams?',
  mcg: 'mcgs?|[uµμ]g|micrograms?',
  IU: 'IUs?|international units?',
  mL: 'mLs?|cc|millilit(?:er|re)s?',
};

// Takes in a whole fraction or space-grouped number, so that its tail is not read as an amount.
const NUMBER_SOURCE = String.raw`[\d.,/]*\d(?:\s\d{3}(?!\d))*`;
const CONCENTRATION_SOURCE = String.raw`\s*(?:/|per\s)\s*[\d.,]*\s*(?:m?L|dL|cc|kg|lb)`;

export function isSpellingOfUnit(text: string, unit: DoseUnit): boolean {
  return new RegExp(`^(?:${UNIT_SPELLINGS[unit]})$`, 'i').test(text.trim());
}

/** The amounts, in micros, that `text` gives in `unit`. Concentrations such as 5 mg/mL are not. */
export function listStatedAmounts(
  text: string,
  unit: DoseUnit,
  decimalSeparator: DecimalSeparator,
): number[] {
  const pattern = new RegExp(
    String.raw`(${NUMBER_SOURCE})\s*(?:${UNIT_SPELLINGS[unit]})\b(?!${CONCENTRATION_SOURCE})`,
    'gi',
  );
  return [...text.matchAll(pattern)].flatMap(
    ([, numberText = '']) => parseAmount(numberText, decimalSeparator) ?? [],
  );
}
