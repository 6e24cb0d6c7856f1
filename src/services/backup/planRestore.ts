import { selectCompounds } from '@/db/queries/compound.queries';
import {
  selectCompoundMerges,
  selectDeletedIds,
  selectUpdatedAt,
} from '@/db/queries/record.queries';
import { RECORD_TABLES, type RecordTableEntry } from '@/db/recordTables';
import type { RecordTableName } from '@/domain/backup/recordFormat';
import type { RecordsByTable } from '@/domain/backup/backup';
import type { Compound } from '@/domain/compound/compound';
import { createCompoundGroups, type CompoundMerge } from '@/domain/sync/compoundGroups';
import type { StoredRecord } from '@/domain/sync/recordChange';

import {
  loadCompoundGroups,
  redirectToSurvivor,
  type CompoundRecord,
} from '../compoundMerge.service';
import type { ServiceContext } from '../context';

interface DeletedEntry {
  record: StoredRecord;
  /** The key of the topmost deleted record above this one, or this record's own key. */
  rootKey: string;
}

export interface TablePlan {
  entry: RecordTableEntry;
  newRecords: StoredRecord[];
  deletedEntries: DeletedEntry[];
  existingCount: number;
}

interface CompoundPair {
  existing: Compound;
  incoming: CompoundRecord;
}

export function getRecordKey(tableName: RecordTableName, recordId: unknown): string {
  return `${tableName}/${recordId}`;
}

function listOwnerKeys({ name, parents }: RecordTableEntry, record: StoredRecord): string[] {
  // An event belongs to its vial, although it has no foreign key.
  if (name === 'vial_events') return [getRecordKey('vials', record.vialId)];
  return parents.map(({ key, parentTableName }) => getRecordKey(parentTableName, record[key]));
}

/** Sorts the backup's records into new, deleted and existing ones. Reads only. */
export function planRestore(context: ServiceContext, records: RecordsByTable): TablePlan[] {
  const { db } = context;
  const groups = loadCompoundGroups(context);
  const rootKeysByKey = new Map<string, string>();

  return RECORD_TABLES.map((entry) => {
    const { name } = entry;
    const getStoredId = ({ id }: StoredRecord) =>
      name === 'compounds' ? groups.getSurvivorId(id) : id;
    const storedIds = selectUpdatedAt(db, entry, records[name].map(getStoredId));
    const deletedIds = new Set(selectDeletedIds(db, name));
    const plan: TablePlan = { entry, newRecords: [], deletedEntries: [], existingCount: 0 };

    for (const backupRecord of records[name]) {
      if (storedIds.has(getStoredId(backupRecord))) {
        plan.existingCount += 1;
        continue;
      }
      const record = redirectToSurvivor(groups, entry, backupRecord);
      const key = getRecordKey(name, record.id);
      const rootKey =
        listOwnerKeys(entry, record)
          .map((ownerKey) => rootKeysByKey.get(ownerKey))
          .find(Boolean) ?? (deletedIds.has(record.id) ? key : undefined);
      if (rootKey === undefined) {
        plan.newRecords.push(record);
      } else {
        rootKeysByKey.set(key, rootKey);
        plan.deletedEntries.push({ record, rootKey });
      }
    }
    return plan;
  });
}

/** The backup's compounds that have the name and unit of another compound on this phone. */
export function listCompoundPairs({ db }: ServiceContext, records: RecordsByTable): CompoundPair[] {
  const merges = [
    ...selectCompoundMerges(db),
    ...(records.compound_merges as unknown as CompoundMerge[]),
  ];
  const backupIds = new Set(records.compounds.map(({ id }) => id));
  const groups = createCompoundGroups(merges, selectCompounds(db));
  return (records.compounds as unknown as CompoundRecord[]).flatMap((incoming) => {
    // Two compounds that are both in the backup were already separate when it was made.
    const existing = groups.listMergeCandidates(incoming).find(({ id }) => !backupIds.has(id));
    return existing ? [{ existing, incoming }] : [];
  });
}
