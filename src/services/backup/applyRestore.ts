import { bulkInsert, bulkInsertRecords } from '@/db/bulkInsert';
import { selectCompounds } from '@/db/queries/compound.queries';
import { runInTransaction } from '@/db/runInTransaction';
import type { RestoreChoices } from '@/domain/backup/backup';
import { isLocked } from '@/domain/entitlement/lockPeriod';
import type { KeyValueStore } from '@/platform/keyValueStore';

import {
  applyCompoundLocks,
  chooseUnlockedCompound,
  listLockPeriods,
} from '../compoundLock.service';
import {
  applyMergeDecision,
  foldMergedCompounds,
  loadCompoundGroups,
} from '../compoundMerge.service';
import type { ServiceContext } from '../context';
import { isFeatureAllowed } from '../entitlement.service';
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

/** The one compound that the free tier leaves unlocked. */
function findFreeTierCompoundId(context: ServiceContext): string | undefined {
  if (isFeatureAllowed(context, 'multipleCompounds')) return undefined;
  const periods = listLockPeriods(context);
  return selectCompounds(context.db).find(
    ({ id, isArchived }) => !isArchived && !isLocked(periods, id),
  )?.id;
}

function writeRecords(context: ServiceContext, backup: Backup, choices: RestoreChoices): number {
  const { db } = context;
  const revivedKeys = new Set(choices.revivedKeys);
  const compoundPairs = listCompoundPairs(context, backup.records);
  // Fixes the free tier's unlocked compound before a restored one could take its place.
  applyCompoundLocks(context);
  const freeTierCompoundId = findFreeTierCompoundId(context);

  let addedCount = 0;
  for (const { entry, newRecords, deletedEntries } of planRestore(context, backup.records)) {
    const revivedEntries = deletedEntries.filter(({ rootKey }) => revivedKeys.has(rootKey));
    addedCount += bulkInsert(db, entry.table, newRecords);
    addedCount += bulkInsertRecords(
      context,
      entry.table,
      revivedEntries.map(({ record }) => record),
    );
  }
  for (const pair of compoundPairs) {
    const isMerged = choices.mergedCompoundIds.includes(pair.incoming.id);
    applyMergeDecision(context, { ...pair, isMerged });
  }
  foldMergedCompounds(context);
  recomputeStock(
    context,
    selectCompounds(db).map(({ id }) => id),
  );

  // A merge can change the id of the unlocked compound, which must keep its reminders.
  const survivorId =
    freeTierCompoundId && loadCompoundGroups(context).getSurvivorId(freeTierCompoundId);
  if (survivorId && survivorId !== freeTierCompoundId) chooseUnlockedCompound(context, survivorId);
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
