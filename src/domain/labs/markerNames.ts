import { KNOWN_MARKERS, type KnownMarker } from './knownMarkers';
import type { LabMarkerAlias, ParsedLabRow } from './labReport';

/** Keeps `%`, `#`, `+` and `/`, which tell a percentage, a count and a ratio apart. */
function normalizeMarkerName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[%#]/g, ' $& ')
    .replace(/[\s,.;:()[\]_‐–—-]+/g, ' ')
    .trim();
}

let knownMarkersByName: Map<string, KnownMarker> | undefined;

/** Matches the whole name only: VLDL is not LDL. */
export function findKnownMarker(name: string): KnownMarker | undefined {
  knownMarkersByName ??= new Map(
    KNOWN_MARKERS.flatMap((marker) =>
      [marker.name, ...marker.aliases.split('|')].map((alias) => [
        normalizeMarkerName(alias),
        marker,
      ]),
    ),
  );
  return knownMarkersByName.get(normalizeMarkerName(name));
}

/** Equal for the built-in aliases of one marker. Ignores the user's merges. */
export function getMarkerKey(name: string): string {
  return normalizeMarkerName(findKnownMarker(name)?.name ?? name);
}

type NamedResult = Pick<ParsedLabRow, 'name' | 'kind'>;

/** The printed name, with a suffix for a result that cannot continue a trend of quantities. */
export function getQualifiedName({ name, kind }: NamedResult): string {
  if (kind === 'qualitative') return `${name} (qualitative)`;
  const needsSuffix =
    kind === 'percentage' && !name.includes('%') && !findKnownMarker(name)?.conversions?.['%'];
  return needsSuffix ? `${name} %` : name;
}

export interface MarkerIdentity {
  /** Equal for all results of one marker, after the user's merges. */
  key: string;
  displayName: string;
}

export type MarkerResolver = (qualifiedName: string) => MarkerIdentity;

/**
 * `aliases` must be ordered oldest first: the last one for a marker applies. `results` must hold
 * every stored pair of name and kind, since a suffix is shown only where two tests share a name.
 */
export function createMarkerResolver(
  aliases: readonly LabMarkerAlias[],
  results: readonly NamedResult[],
): MarkerResolver {
  const displayNamesByKey = new Map(
    aliases.map(({ printedName, displayName }) => [getMarkerKey(printedName), displayName]),
  );
  const namesByQualifiedName = new Map(
    results.map((result) => [getQualifiedName(result), result.name]),
  );
  const qualifiedKeys = new Set([...namesByQualifiedName.keys()].map(getMarkerKey));

  function getDefaultName(qualifiedName: string): string {
    const printedName = namesByQualifiedName.get(qualifiedName) ?? qualifiedName;
    const name = qualifiedKeys.has(getMarkerKey(printedName)) ? qualifiedName : printedName;
    return findKnownMarker(name)?.name ?? name;
  }

  return (qualifiedName) => {
    const displayName =
      displayNamesByKey.get(getMarkerKey(qualifiedName)) ?? getDefaultName(qualifiedName);
    return { key: getMarkerKey(displayName), displayName };
  };
}

/** For search and suggestions only; results are never joined this way. */
export function includesMarkerName(name: string, searchText: string): boolean {
  return normalizeMarkerName(name).includes(normalizeMarkerName(searchText));
}
