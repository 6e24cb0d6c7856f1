import { bulkInsert } from '@/db/bulkInsert';
import { selectCompounds } from '@/db/queries/compound.queries';
import { foldCompound, selectCompoundMerges } from '@/db/queries/record.queries';
import { insertRecord, updateRecord } from '@/db/records';
import type { RecordTableEntry } from '@/db/recordTables';
import { compoundMerges } from '@/db/schema/compoundMerges';
import { compounds } from '@/db/schema/compounds';
import { compareText } from '@/domain/compareText';
import type { Compound } from '@/domain/compound/compound';
import { getCompoundNameKey } from '@/domain/compound/compoundRules';
import {
  createCompoundGroups,
  createDistinctName,
  mergeCompoundDetails,
  type CompoundGroups,
} from '@/domain/sync/compoundGroups';
import type { StoredRecord } from '@/domain/sync/recordChange';

import { storedUnlockedId } from './compoundLock.service';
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

/**
 * Moves the records of each superseded compound to its survivor, and returns true if there was one.
 * Call inside a transaction.
 */
export function foldMergedCompounds(context: ServiceContext): boolean {
  const groups = loadCompoundGroups(context);
  const superseded = selectCompounds(context.db).filter(({ id }) => groups.isSuperseded(id));
  for (const { id } of superseded) {
    const survivorId = groups.getSurvivorId(id);
    foldCompound(context.db, id, survivorId);
    recomputeStock(context, [id, survivorId]);
    if (storedUnlockedId.read(context) === id) storedUnlockedId.write(context, survivorId);
    if (getPreferences(context).chartCompoundId === id) {
      updatePreferences(context, { chartCompoundId: survivorId });
    }
  }
  return superseded.length > 0;
}

/**
 * Makes names distinct, because spreadsheets identify a compound by its name. A compound in
 * `fixedIds` keeps its name, otherwise the oldest does, so that all devices rename the same one.
 * Returns true if any was renamed.
 */
export function renameDuplicateCompounds(
  context: ServiceContext,
  fixedIds: readonly string[] = [],
): boolean {
  const orderedCompounds = selectCompounds(context.db).sort(
    (left, right) =>
      Number(fixedIds.includes(right.id)) - Number(fixedIds.includes(left.id)) ||
      compareText(left.createdAt, right.createdAt) ||
      compareText(left.id, right.id),
  );
  const nameKeys = orderedCompounds.map(({ name }) => getCompoundNameKey(name));
  const duplicates = orderedCompounds.filter(
    ({ name }, index) => nameKeys.indexOf(getCompoundNameKey(name)) < index,
  );
  for (const { id, name } of duplicates) {
    const distinctName = createDistinctName(name, selectCompounds(context.db));
    updateRecord(context, compounds, id, { name: distinctName });
  }
  return duplicates.length > 0;
}

interface MergeDecision {
  existing: Compound;
  incoming: CompoundRecord;
  isMerged: boolean;
}

/** Call inside a transaction, and follow it with `renameDuplicateCompounds`. */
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
  if (!isMerged) return;

  foldMergedCompounds(context);
  const survivorId = loadCompoundGroups(context).getSurvivorId(existing.id);
  updateRecord(context, compounds, survivorId, mergeCompoundDetails(existing, incoming));
}
