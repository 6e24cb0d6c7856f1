import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordTableName } from '@/domain/backup/recordFormat';
import type { RecordChange } from '@/domain/sync/recordChange';
import type { SyncProblem } from '@/domain/sync/syncStatus';

/** At most one row, created when sync is first turned on. */
export const syncState = sqliteTable('sync_state', {
  deviceId: text('device_id').primaryKey(),
  /** The hardware that `deviceId` was issued on. */
  installationId: text('installation_id').notNull(),
  nextSequence: integer('next_sequence').notNull(),
  /** Null while sync is off. */
  directoryHandle: text('directory_handle'),
  directoryName: text('directory_name'),
  needsSnapshot: integer('needs_snapshot', { mode: 'boolean' }).notNull(),
  /** Time of the first change that this device's snapshot does not reflect. */
  snapshotStaleSince: text('snapshot_stale_since'),
  lastSyncAt: text('last_sync_at'),
  problem: text('problem', { mode: 'json' }).$type<SyncProblem>(),
});

/** Local changes that are not yet sent. Filled by triggers that exist only while sync is on. */
export const syncOutbox = sqliteTable('sync_outbox', {
  position: integer('position').primaryKey({ autoIncrement: true }),
  tableName: text('table_name').$type<RecordTableName>().notNull(),
  recordId: text('record_id').notNull(),
});

/** The device that wrote each received version. Any other version was written on this device. */
export const syncAuthors = sqliteTable(
  'sync_authors',
  {
    tableName: text('table_name').$type<RecordTableName>().notNull(),
    recordId: text('record_id').notNull(),
    updatedAt: integer('updated_at').notNull(),
    deviceId: text('device_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.tableName, table.recordId] })],
);

/** Changes that wait for their parent record, and compounds that wait for a merge decision. */
export const syncPendingChanges = sqliteTable(
  'sync_pending_changes',
  {
    tableName: text('table_name').$type<RecordTableName>().notNull(),
    recordId: text('record_id').notNull(),
    /** The missing parent. A compound that waits for a decision names itself. */
    awaitedTableName: text('awaited_table_name').$type<RecordTableName>().notNull(),
    awaitedRecordId: text('awaited_record_id').notNull(),
    waitingSince: text('waiting_since').notNull(),
    change: text('change', { mode: 'json' }).$type<RecordChange>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tableName, table.recordId] }),
    index('sync_pending_changes_by_awaited').on(table.awaitedTableName, table.awaitedRecordId),
  ],
);

/** The files in the sync directory that this device has written or read completely. */
export const syncFiles = sqliteTable('sync_files', {
  fileKey: text('file_key').primaryKey(),
  /** The columns below are null for an `unrelated` file, which the app did not write. */
  kind: text('kind', { enum: ['changes', 'snapshot', 'attachment', 'unrelated'] }).notNull(),
  deviceId: text('device_id'),
  deviceName: text('device_name'),
  writtenAt: text('written_at'),
  attachmentName: text('attachment_name'),
});
