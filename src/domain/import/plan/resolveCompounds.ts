import type { Compound } from '../../compound/compound';
import { getCompoundNameKey, suggestCompoundColor } from '../../compound/compoundRules';
import { groupBy } from '../../groupBy';
import type { IsoInstant } from '../../time/wallClock';
import type { DoseRecord, ProtocolRecord } from '../importRecord';
import { deriveId } from './deriveId';
import type { UnknownCompound } from './importPlan';

export type CompoundRecord = ProtocolRecord | DoseRecord;

export interface ResolvedCompound {
  nameKey: string;
  compound: Compound;
}

function getDate(record: CompoundRecord): string {
  return record.kind === 'dose' ? record.takenAt : (record.schedule?.effectiveDate ?? '');
}

/** The first record gives the name and the unit, and the latest one the default dose. */
function buildCompound(
  first: CompoundRecord,
  records: readonly CompoundRecord[],
  defaults: Pick<Compound, 'id' | 'color' | 'createdAt'>,
): Compound {
  const latest = records
    .filter(({ unit }) => unit === first.unit)
    .reduce((best, record) => (getDate(record) > getDate(best) ? record : best));
  const common = { ...defaults, name: first.compound, unit: first.unit };
  if (latest.kind === 'dose') {
    const defaultDoseMicros = latest.amountMicros;
    return { ...common, defaultDoseMicros, route: null, notes: null, isArchived: false };
  }
  const details = first.kind === 'protocol' ? first : latest;
  return {
    ...common,
    defaultDoseMicros: latest.defaultDoseMicros,
    route: details.route,
    color: details.color ?? defaults.color,
    notes: details.notes,
    // An archived compound has no running schedule.
    isArchived: details.isArchived && (latest.schedule?.isPaused ?? true),
  };
}

/** Finds the stored, mapped or new compound for each spelling of a name in `records`. */
export function resolveCompounds(
  records: readonly CompoundRecord[],
  storedCompounds: readonly Compound[],
  mappedIds: ReadonlyMap<string, string>,
  now: IsoInstant,
) {
  const spellings = [...new Set(records.map(({ compound }) => compound))];
  const nameKeys = new Map(spellings.map((name) => [name, getCompoundNameKey(name)]));
  const compoundsByKey = new Map(
    storedCompounds.map((compound) => [getCompoundNameKey(compound.name), compound]),
  );
  const storedById = new Map(storedCompounds.map((compound) => [compound.id, compound]));
  const newCompounds: Compound[] = [];
  const unknownCompounds: UnknownCompound[] = [];

  for (const [nameKey = '', group] of groupBy(records, ({ compound }) => nameKeys.get(compound))) {
    const [first] = group;
    if (!first || compoundsByKey.has(nameKey)) continue;
    const id = deriveId('compound', nameKey, first.unit);
    // A compound that an earlier import created keeps this id when the user renames it.
    let compound = storedById.get(id);
    if (!compound) {
      unknownCompounds.push({ nameKey, name: first.compound, unit: first.unit });
      compound = storedById.get(mappedIds.get(nameKey) ?? '');
    }
    if (!compound) {
      const color = suggestCompoundColor([...storedCompounds, ...newCompounds]);
      compound = buildCompound(first, group, { id, color, createdAt: now });
      newCompounds.push(compound);
    }
    compoundsByKey.set(nameKey, compound);
  }

  function resolveCompound({ compound: name }: CompoundRecord): ResolvedCompound {
    const nameKey = nameKeys.get(name) ?? '';
    const compound = compoundsByKey.get(nameKey);
    if (!compound) throw new Error('record must be one of the records given to resolveCompounds');
    return { nameKey, compound };
  }
  return { resolveCompound, newCompounds, unknownCompounds };
}
