import { bulkInsert } from '@/db/bulkInsert';
import { selectCompounds } from '@/db/queries/compound.queries';
import { insertRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import type { RestoreChoices } from '@/domain/backup/backup';
import type { KeyValueStore } from '@/platform/keyValueStore';

import { applyCompoundLocks } from '../compoundLock.service';
import {
  applyMergeDecision,
  foldMergedCompounds,
  loadCompoundGroups,
  renameDuplicateCompounds,
} from '../compoundMerge.service';
import type { ServiceContext } from '../context';
import { updatePreferences } from '../preferences.service';
import { recomputeStock } from '../stock.service';
import { deleteUnreferencedFiles } from '../sync/attachments';
import { restoreProvider } from './backupProvider';
import type { Backup } from './parseBackup';
import { listCompoundPairs, planRestore } from './planRestore';

/** Remembers each value before its first change, because the store has no transactions. */
function createRevertibleStore(store: KeyValueStore) {
  const previousValues = new Map<string, string | undefined>();
  function write(key: string, value: string | undefined) {
    if (value === undefined) store.remove(key);
    else store.setString(key, value);
  }
  function change(key: string, value?: string) {
    if (!previousValues.has(key)) previousValues.set(key, store.getString(key));
    write(key, value);
  }
  return {
    getString: (key: string) => store.getString(key),
    setString: change,
    remove: change,
    clear() {
      throw new Error('clear() cannot be reverted');
    },
    revert: () => previousValues.forEach((value, key) => write(key, value)),
  };
}

function writeRecords(context: ServiceContext, backup: Backup, choices: RestoreChoices): number {
  const { db } = context;
  const revivedKeys = new Set(choices.revivedKeys);
  const compoundPairs = listCompoundPairs(context, backup.records);
  // Fixes the free tier's unlocked compound before a restored one could take its place.
  applyCompoundLocks(context);
  const ownCompoundIds = selectCompounds(db).map(({ id }) => id);

  let addedCount = 0;
  for (const { entry, newRecords, deletedEntries } of planRestore(context, backup.records)) {
    addedCount += bulkInsert(db, entry.table, newRecords);
    for (const { record, rootKey } of deletedEntries) {
      if (!revivedKeys.has(rootKey)) continue;
      insertRecord(context, entry.table, record);
      addedCount += 1;
    }
  }
  for (const pair of compoundPairs) {
    const isMerged = choices.mergedCompoundIds.includes(pair.incoming.id);
    applyMergeDecision(context, { ...pair, isMerged });
  }
  foldMergedCompounds(context);
  renameDuplicateCompounds(context, ownCompoundIds);
  recomputeStock(
    context,
    selectCompounds(db).map(({ id }) => id),
  );
  applyCompoundLocks(context);
  return addedCount;
}

function writeSettings(context: ServiceContext, { preferences, provider }: Backup): void {
  const { chartCompoundId } = preferences;
  updatePreferences(context, {
    ...preferences,
    chartCompoundId: chartCompoundId && loadCompoundGroups(context).getSurvivorId(chartCompoundId),
  });
  if (provider) restoreProvider(context, provider);
}

/**
 * All or nothing: files are staged first, and the database commits last. Returns the number of
 * records and lab originals added.
 */
export async function applyRestore(
  context: ServiceContext,
  backup: Backup,
  choices: RestoreChoices,
): Promise<number> {
  const { db, fileStore } = context;
  const keyValueStore = createRevertibleStore(context.keyValueStore);
  const stagedNames = new Set<string>();
  try {
    for (const [name, bytes] of backup.files) {
      if (fileStore.getFileSize(name) !== null) continue;
      stagedNames.add(name);
      await fileStore.writeFile(name, bytes);
    }
    return runInTransaction(db, () => {
      const revertibleContext = { ...context, keyValueStore };
      const addedCount = writeRecords(revertibleContext, backup, choices);
      if (choices.includesPreferences) writeSettings(revertibleContext, backup);
      // The originals of reports that stay deleted.
      deleteUnreferencedFiles(context, stagedNames);
      const keptNames = [...stagedNames].filter((name) => fileStore.getFileSize(name) !== null);
      return addedCount + keptNames.length;
    });
  } catch (error) {
    keyValueStore.revert();
    for (const name of stagedNames) fileStore.deleteFile(name);
    throw error;
  }
}
