/** Converts a value to the marker's base unit: `value * factor + offset`. */
export type UnitConversions = Record<string, { factor: number; offset?: number }>;

/** Spellings of one unit, after normalization. The first of each group is its key. */
const EQUIVALENT_UNITS = [
  ['%', '%oftotalhgb'],
  ['pg/ml', 'ng/l'],
  ['ng/ml', 'ug/l'],
  ['miu/l', 'uiu/ml', 'mu/l', 'uu/ml'],
  ['u/l', 'iu/l', 'ui/l', 'miu/ml'],
  ['10^9/l', '10^3/ul', 'k/ul', 'thousand/ul', '/nl'],
  ['10^12/l', '10^6/ul', 'm/ul', 'million/ul', '/pl'],
  ['ml/min/1.73m2', 'ml/min/1.73', 'ml/min/1.73m^2'],
];

const UNIT_KEYS = new Map(
  EQUIVALENT_UNITS.flatMap((group) => group.map((unit) => [unit, group[0]])),
);

/** Equal for two spellings of the same unit, such as `µmol/l` and `umol/L`. */
export function getUnitKey(unit: string): string {
  const normalizedUnit = unit
    .replace(/\(calc\)|\s/gi, '')
    // Case matters here only: G/l and T/l are cell counts, and g/l is a mass concentration.
    .replace(/^G\/[lL]$/, '10^9/l')
    .replace(/^T\/[lL]$/, '10^12/l')
    .toLowerCase()
    .replace(/[µμ]|mc(?=[gl]|mol)/g, 'u')
    .replace(/^[x×]?10[e*^](?=\d)/, '10^')
    .replace('²', '2');
  return UNIT_KEYS.get(normalizedUnit) ?? normalizedUnit;
}

/** Returns null when `conversions`, which is keyed by `getUnitKey`, does not join the two units. */
export function createUnitConverter(
  sourceUnit: string,
  targetUnit: string,
  conversions: UnitConversions,
): ((value: number) => number) | null {
  const sourceKey = getUnitKey(sourceUnit);
  const targetKey = getUnitKey(targetUnit);
  if (sourceKey === targetKey) return (value) => value;

  const conversionsByKey = new Map(Object.entries(conversions));
  const source = conversionsByKey.get(sourceKey);
  const target = conversionsByKey.get(targetKey);
  if (!source || !target) return null;
  return (value) =>
    (value * source.factor + (source.offset ?? 0) - (target.offset ?? 0)) / target.factor;
}
