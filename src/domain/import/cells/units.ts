import type { BiometricUnit } from '../../biometrics/biometric';
import type { DoseUnit } from '../../compound/compound';
import { createKeywordMatcher, normalizeKeyword } from './keywords';

export type Unit = DoseUnit | BiometricUnit | 'mmHg';

// "Units" and "U" are absent: on a syringe they mark a volume, and are not international units.
export const matchUnit = createKeywordMatcher<Unit>({
  mg: 'milligram, milligrams',
  mcg: 'µg, ug, microgram, micrograms',
  IU: 'IE, UI, international units',
  mL: 'cc, milliliter, milliliters, millilitre, millilitres',
  kg: 'kgs, kilogram, kilograms',
  lb: 'lbs, pound, pounds',
  'mg/dL': '',
  'mmol/L': 'mmol',
  mmHg: '',
});

/** Splits `Weight (kg)`, `weight_kg` or `BGValue [mg/dL]` into a normalized name and a unit. */
export function splitHeaderUnit(header: string): { name: string; unit?: Unit } {
  const words = normalizeKeyword(header).split(' ');
  for (const wordCount of [3, 2, 1]) {
    const unit = matchUnit(words.slice(-wordCount).join(' '));
    // In a ratio such as mg/mL, neither part is the unit.
    if (unit && matchUnit(words.at(-wordCount - 1) ?? '')) break;
    if (unit) return { name: words.slice(0, -wordCount).join(' ').replace(/ in$/, ''), unit };
  }
  return { name: words.join(' ') };
}

export function findUnitInHeader(header: string): Unit | undefined {
  return splitHeaderUnit(header).unit;
}
