import { selectCompounds } from '@/db/queries/compound.queries';
import { selectAttachmentNames, selectRecordPage } from '@/db/queries/record.queries';
import { RECORD_TABLES } from '@/db/recordTables';
import type { DeletedRecord, RestorePreview } from '@/domain/backup/backup';
import { groupBy } from '@/domain/groupBy';

import type { ServiceContext } from '../context';
import type { Backup } from './parseBackup';
import { getRecordKey, listCompoundPairs, planRestore, type TablePlan } from './planRestore';

function listDeletedRecords(context: ServiceContext, backup: Backup, plans: TablePlan[]) {
  const compounds = [...backup.records.compounds, ...selectCompounds(context.db)];
  const namesById = new Map<unknown, unknown>(compounds.map(({ id, name }) => [id, name]));
  const entriesByRoot = groupBy(
    plans.flatMap(({ deletedEntries }) => deletedEntries),
    ({ rootKey }) => rootKey,
  );
  return plans.flatMap(({ entry: { name: tableName }, deletedEntries }) =>
    deletedEntries
      .filter(({ record, rootKey }) => rootKey === getRecordKey(tableName, record.id))
      .map(({ record, rootKey }): DeletedRecord => ({
        key: rootKey,
        tableName,
        record,
        compoundName: (namesById.get(record.compoundId) as string | undefined) ?? null,
        dependentCount: (entriesByRoot.get(rootKey)?.length ?? 1) - 1,
      })),
  );
}

function countFiles({ db, fileStore }: ServiceContext, { files }: Backup, plans: TablePlan[]) {
  const newReports = plans.find(({ entry }) => entry.name === 'lab_reports')?.newRecords ?? [];
  const newNames = newReports.flatMap(({ filePaths }) => filePaths as string[]);
  const isAbsent = (name: string) => fileStore.getFileSize(name) === null;
  return {
    newFileCount: [...selectAttachmentNames(db), ...newNames].filter(
      (name) => files.has(name) && isAbsent(name),
    ).length,
    omittedFileCount: newNames.filter((name) => !files.has(name) && isAbsent(name)).length,
  };
}

export function previewRestore(context: ServiceContext, backup: Backup): RestorePreview {
  const plans = planRestore(context, backup.records);
  return {
    createdAt: backup.createdAt,
    newCounts: Object.fromEntries(
      plans.map(({ entry, newRecords }) => [entry.name, newRecords.length]),
    ) as RestorePreview['newCounts'],
    ...countFiles(context, backup, plans),
    existingCount: plans.reduce((sum, { existingCount }) => sum + existingCount, 0),
    deletedRecords: listDeletedRecords(context, backup, plans),
    mergeOffers: listCompoundPairs(context, backup.records).map(({ existing, incoming }) => ({
      incomingCompoundId: incoming.id,
      existingCompoundId: existing.id,
      name: existing.name,
      unit: existing.unit,
    })),
    isPhoneEmpty: RECORD_TABLES.every(
      (entry) => selectRecordPage(context.db, entry, '').length === 0,
    ),
  };
}
