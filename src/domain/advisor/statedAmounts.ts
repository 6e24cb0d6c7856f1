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

// The digits that end a name such as BPC-157 or B12 are not the first group of a number.
const NAME_SUFFIX_SOURCE = String.raw`[a-z]-?\d+\s(?=\d)`;
// Matches a whole fraction, or a number with any separators, so that its tail is not an amount.
const NUMBER_SOURCE = String.raw`[\d.,/·'’]*\d(?:\s\d{3}(?!\d))*`;
const CONCENTRATION_SOURCE = String.raw`\s*(?:/|per\s|in\s)\s*[\d.,]*\s*(?:[md]?L\b|millil|cc|kg|kilo|lb|pound)`;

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
    String.raw`${NAME_SUFFIX_SOURCE}|(${NUMBER_SOURCE})\s*(?:${UNIT_SPELLINGS[unit]})\b(?!${CONCENTRATION_SOURCE})`,
    'gi',
  );
  return [...text.matchAll(pattern)].flatMap(
    ([, numberText = '']) => parseAmount(numberText, decimalSeparator) ?? [],
  );
}
