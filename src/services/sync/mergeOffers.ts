import { selectUpdatedAt } from '@/db/queries/record.queries';
import { selectAuthors, selectPendingChangesOfTable } from '@/db/queries/syncChange.queries';
import { getRecordTable } from '@/db/recordTables';
import type { CompoundGroups } from '@/domain/sync/compoundGroups';
import type { RecordChange } from '@/domain/sync/recordChange';
import type { MergeOffer } from '@/domain/sync/syncStatus';

import { loadCompoundGroups, type CompoundRecord } from '../compoundMerge.service';
import type { ServiceContext } from '../context';
import type { Replica } from './localChanges';

/**
 * The stored compound that an incoming one may duplicate. Two compounds by one author are not
 * offered, because the user had both on that phone.
 */
export function findMergeCandidateId(
  { db, deviceId }: Replica,
  groups: CompoundGroups,
  change: RecordChange,
): string | undefined {
  const ids = groups.listMergeCandidates(change.record as CompoundRecord).map(({ id }) => id);
  const getAuthor = selectAuthors(db, 'compounds', ids, deviceId);
  return [...selectUpdatedAt(db, getRecordTable('compounds'), ids)].find(
    ([id, updatedAt]) => getAuthor(id, updatedAt) !== change.deviceId,
  )?.[0];
}

export function listMergeOffers(context: ServiceContext, replica: Replica): MergeOffer[] {
  const changes = selectPendingChangesOfTable(context.db, 'compounds');
  if (changes.length === 0) return [];
  const groups = loadCompoundGroups(context);
  return changes.flatMap((change) => {
    const existingCompoundId = findMergeCandidateId(replica, groups, change);
    const { id, name, unit } = change.record as CompoundRecord;
    return existingCompoundId ? [{ incomingCompoundId: id, existingCompoundId, name, unit }] : [];
  });
}
