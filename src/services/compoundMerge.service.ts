import { bulkInsert } from '@/db/bulkInsert';
import { selectCompounds } from '@/db/queries/compound.queries';
import { foldCompound, selectCompoundMerges } from '@/db/queries/record.queries';
import { insertRecord, updateRecord } from '@/db/records';
import type { RecordTableEntry } from '@/db/recordTables';
import { compoundMerges } from '@/db/schema/compoundMerges';
import { compounds } from '@/db/schema/compounds';
import type { Compound } from '@/domain/compound/compound';
import {
  createCompoundGroups,
  createDistinctName,
  type CompoundGroups,
} from '@/domain/sync/compoundGroups';
import type { StoredRecord } from '@/domain/sync/recordChange';

import type { ServiceContext } from './context';
import { getPreferences, updatePreferences } from './preferences.service';
import { recomputeStock } from './stock.service';

export type CompoundRecord = typeof compounds.$inferSelect;

export function loadCompoundGroups({ db }: ServiceContext): CompoundGroups {
  return createCompoundGroups(selectCompoundMerges(db), selectCompounds(db));
}

/** Points a record from a backup or another device at the survivor of its compound's group. */
export function redirectToSurvivor(
  groups: CompoundGroups,
  { parents }: RecordTableEntry,
  record: StoredRecord,
): StoredRecord {
  const key = parents.find(({ parentTableName }) => parentTableName === 'compounds')?.key;
  if (!key) return record;
  const survivorId = groups.getSurvivorId(record[key] as string);
  return survivorId === record[key] ? record : { ...record, [key]: survivorId };
}

/** Moves the records of each superseded compound to its survivor. Call inside a transaction. */
export function foldMergedCompounds(context: ServiceContext): void {
  const groups = loadCompoundGroups(context);
  for (const { id } of selectCompounds(context.db).filter(({ id }) => groups.isSuperseded(id))) {
    const survivorId = groups.getSurvivorId(id);
    foldCompound(context.db, id, survivorId);
    recomputeStock(context, [id, survivorId]);
    if (getPreferences(context).chartCompoundId === id) {
      updatePreferences(context, { chartCompoundId: survivorId });
    }
  }
}

interface MergeDecision {
  existing: Compound;
  incoming: CompoundRecord;
  isMerged: boolean;
}

/**
 * A merged compound keeps the details of `existing`. One that is kept apart is renamed, because
 * spreadsheets identify a compound by its name. Call inside a transaction.
 */
export function applyMergeDecision(
  context: ServiceContext,
  { existing, incoming, isMerged }: MergeDecision,
): void {
  insertRecord(context, compoundMerges, {
    id: context.createId(),
    firstCompoundId: existing.id,
    secondCompoundId: incoming.id,
    isMerged,
  });
  bulkInsert(context.db, compounds, [incoming]);
  if (!isMerged) {
    const name = createDistinctName(incoming.name, selectCompounds(context.db));
    updateRecord(context, compounds, incoming.id, { name });
    return;
  }

  foldMergedCompounds(context);
  updateRecord(context, compounds, loadCompoundGroups(context).getSurvivorId(existing.id), {
    ...existing,
    id: undefined,
    createdAt: incoming.createdAt < existing.createdAt ? incoming.createdAt : existing.createdAt,
  });
}
