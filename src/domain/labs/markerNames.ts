import { KNOWN_MARKERS, type KnownMarker } from './knownMarkers';
import type { LabMarkerAlias } from './labReport';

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

export interface MarkerIdentity {
  /** Equal for all results of one marker, after the user's merges. */
  key: string;
  displayName: string;
}

/** `aliases` must be ordered oldest first: the last one for a marker applies. */
export function createMarkerResolver(aliases: readonly LabMarkerAlias[]) {
  const displayNamesByKey = new Map(
    aliases.map(({ printedName, displayName }) => [getMarkerKey(printedName), displayName]),
  );
  return function resolveMarker(printedName: string): MarkerIdentity {
    const displayName =
      displayNamesByKey.get(getMarkerKey(printedName)) ??
      findKnownMarker(printedName)?.name ??
      printedName;
    return { key: getMarkerKey(displayName), displayName };
  };
}

/** For search and suggestions only; results are never joined this way. */
export function includesMarkerName(name: string, searchText: string): boolean {
  return normalizeMarkerName(name).includes(normalizeMarkerName(searchText));
}
