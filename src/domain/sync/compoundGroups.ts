import type { Compound } from '../compound/compound';
import { getCompoundNameKey } from '../compound/compoundRules';
import { MAX_NAME_LENGTH } from '../limits';

export interface CompoundMerge {
  firstCompoundId: string;
  secondCompoundId: string;
  isMerged: boolean;
}

type NamedCompound = Pick<Compound, 'id' | 'name' | 'unit'>;

export type CompoundGroups = ReturnType<typeof createCompoundGroups>;

/**
 * Merged compounds form a group, of which the stored compound with the least id survives. The
 * result depends only on the set of merges, so devices agree whatever order they learn them in.
 */
export function createCompoundGroups<Stored extends NamedCompound>(
  merges: readonly CompoundMerge[],
  storedCompounds: readonly Stored[],
) {
  const groupsById = new Map<string, string[]>();
  const getGroup = (compoundId: string) => groupsById.get(compoundId) ?? [compoundId];
  for (const { firstCompoundId, secondCompoundId } of merges.filter(({ isMerged }) => isMerged)) {
    const group = [
      ...new Set([...getGroup(firstCompoundId), ...getGroup(secondCompoundId)]),
    ].sort();
    for (const compoundId of group) groupsById.set(compoundId, group);
  }
  const storedIds = new Set(storedCompounds.map(({ id }) => id));

  /** Returns `compoundId` itself when no compound of its group is stored. */
  function getSurvivorId(compoundId: string): string {
    return getGroup(compoundId).find((id) => storedIds.has(id)) ?? compoundId;
  }

  function hasDecision(leftId: string, rightId: string): boolean {
    const [left, right] = [getGroup(leftId), getGroup(rightId)];
    return merges.some(
      ({ firstCompoundId: first, secondCompoundId: second }) =>
        (left.includes(first) && right.includes(second)) ||
        (left.includes(second) && right.includes(first)),
    );
  }

  /** The stored compounds that the user has yet to merge with `incoming` or keep apart from it. */
  function listMergeCandidates(incoming: NamedCompound): Stored[] {
    if (storedIds.has(getSurvivorId(incoming.id))) return [];
    const nameKey = getCompoundNameKey(incoming.name);
    return storedCompounds.filter(
      ({ id, name, unit }) =>
        unit === incoming.unit &&
        getCompoundNameKey(name) === nameKey &&
        !hasDecision(id, incoming.id),
    );
  }

  /** True when a stored compound takes the place of `compoundId`. */
  const isSuperseded = (compoundId: string) => getSurvivorId(compoundId) < compoundId;

  return { getSurvivorId, isSuperseded, listMergeCandidates };
}

/** The details of `existing`, with the notes of both and the earlier creation time. */
export function mergeCompoundDetails({ id: _id, ...existing }: Compound, incoming: Compound) {
  const notes = [...new Set([existing.notes, incoming.notes])].filter(Boolean).join('\n\n');
  return {
    ...existing,
    route: existing.route ?? incoming.route,
    notes: notes || null,
    createdAt: incoming.createdAt < existing.createdAt ? incoming.createdAt : existing.createdAt,
  };
}

/** `name` with the first suffix, from " (2)" on, that none of `compounds` has. */
export function createDistinctName(name: string, compounds: readonly NamedCompound[]): string {
  const usedKeys = new Set(compounds.map((compound) => getCompoundNameKey(compound.name)));
  for (let number = 2; ; number += 1) {
    const suffix = ` (${number})`;
    const candidate = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!usedKeys.has(getCompoundNameKey(candidate))) return candidate;
  }
}
