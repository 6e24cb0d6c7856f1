import { getCompoundNameKey as getNameKey } from '../../compound/compoundRules';
import { normalizeKeyword } from '../cells/keywords';
import type { DoseRecord } from '../importRecord';
import type { UnknownSite } from './importPlan';

/** Equal for `Stomach - Upper Left` and `Abdomen, upper left`. */
function getMeaningKey(name: string): string {
  return normalizeKeyword(name)
    .replace(/\b(stomach|belly)\b/, 'abdomen')
    .replace(/\bbuttock\b/, 'glute')
    .replace(/\b(upper )?arm\b/, 'upper arm')
    .split(' ')
    .sort()
    .join(' ');
}

/** Finds the name to store for each spelling of a site in `records`. */
export function resolveSites(
  records: readonly DoseRecord[],
  storedNames: readonly string[],
  mappedNames: ReadonlyMap<string, string>,
) {
  const namesByKey = new Map(storedNames.map((name) => [getNameKey(name), name]));
  const namesByMeaning = new Map(storedNames.map((name) => [getMeaningKey(name), name]));
  const namesBySpelling = new Map<string, string>();
  const unknownSites: UnknownSite[] = [];

  for (const name of new Set(records.map(({ site }) => site))) {
    if (name === null) continue;
    const nameKey = getNameKey(name);
    if (!namesByKey.has(nameKey)) {
      const suggestedName = namesByMeaning.get(getMeaningKey(name)) ?? null;
      unknownSites.push({ nameKey, name, suggestedName });
      namesByKey.set(nameKey, mappedNames.get(nameKey) ?? name);
    }
    namesBySpelling.set(name, namesByKey.get(nameKey) ?? name);
  }

  const resolveSite = ({ site }: DoseRecord) => namesBySpelling.get(site ?? '') ?? null;
  return { resolveSite, unknownSites };
}
