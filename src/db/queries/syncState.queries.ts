import { eq, getTableName, lte, max } from 'drizzle-orm';

import type { Database } from '../database';
import { RECORD_TABLES } from '../recordTables';
import { runInTransaction } from '../runInTransaction';
import { syncFiles, syncOutbox, syncState } from '../schema/sync';
import { tombstones } from '../schema/tombstones';

export type SyncState = typeof syncState.$inferSelect;
export type KnownFile = typeof syncFiles.$inferSelect;

export function selectSyncState(db: Database): SyncState | undefined {
  return db.select().from(syncState).get();
}

export function insertSyncState(db: Database, state: typeof syncState.$inferInsert): void {
  db.insert(syncState).values(state).run();
}

export function updateSyncState(db: Database, changes: Partial<SyncState>): void {
  db.update(syncState).set(changes).run();
}

/** Every pass filters by `kind`, because the number of snapshot files grows with the history. */
export function selectKnownFiles(db: Database, kind?: KnownFile['kind']): KnownFile[] {
  return db
    .select()
    .from(syncFiles)
    .where(kind && eq(syncFiles.kind, kind))
    .all();
}

export function selectKnownFileKeys(db: Database): string[] {
  return db
    .select({ fileKey: syncFiles.fileKey })
    .from(syncFiles)
    .all()
    .map(({ fileKey }) => fileKey);
}

export function insertKnownFile(db: Database, file: typeof syncFiles.$inferInsert): void {
  db.insert(syncFiles).values(file).onConflictDoNothing().run();
}

export function deleteKnownFile(db: Database, fileKey: string): void {
  db.delete(syncFiles).where(eq(syncFiles.fileKey, fileKey)).run();
}

/** Returns null when the outbox is empty. */
export function selectLastOutboxPosition(db: Database): number | null {
  return (
    db
      .select({ position: max(syncOutbox.position) })
      .from(syncOutbox)
      .get()?.position ?? null
  );
}

export function selectOutboxRecords(db: Database, lastPosition: number) {
  return db
    .selectDistinct({ tableName: syncOutbox.tableName, recordId: syncOutbox.recordId })
    .from(syncOutbox)
    .where(lte(syncOutbox.position, lastPosition))
    .all();
}

export function deleteOutboxEntries(db: Database, lastPosition: number): void {
  db.delete(syncOutbox).where(lte(syncOutbox.position, lastPosition)).run();
}

/** Runs `operation` atomically, and keeps its writes out of the outbox. */
export function runUntracked(db: Database, operation: () => boolean): boolean {
  return runInTransaction(db, () => {
    const lastPosition = selectLastOutboxPosition(db) ?? 0;
    const result = operation();
    db.executeSql('DELETE FROM sync_outbox WHERE position > ?', [lastPosition]);
    return result;
  });
}

function defineTriggers(tableName: string, outboxValues: string) {
  // A write that leaves updated_at out, as a compound merge does, is not a new version.
  return Object.entries({ insert: 'INSERT', update: 'UPDATE OF updated_at' }).map(
    ([suffix, event]) => ({
      name: `sync_track_${tableName}_${suffix}`,
      body: `AFTER ${event} ON ${tableName} BEGIN INSERT INTO sync_outbox (table_name, record_id) VALUES (${outboxValues}); END`,
    }),
  );
}

const TRIGGERS = [
  ...RECORD_TABLES.flatMap(({ name }) => defineTriggers(name, `'${name}', NEW.id`)),
  ...defineTriggers(getTableName(tombstones), 'NEW.table_name, NEW.record_id'),
];

/** False after a migration has added or rebuilt a table, since that leaves it without triggers. */
export function isTrackingChanges(db: Database): boolean {
  const { rows } = db.executeSql(
    "SELECT count(*) FROM sqlite_master WHERE type = 'trigger' AND name GLOB 'sync_track_*'",
  );
  return rows[0]?.[0] === TRIGGERS.length;
}

export function startTrackingChanges(db: Database): void {
  for (const { name, body } of TRIGGERS)
    db.executeSql(`CREATE TRIGGER IF NOT EXISTS ${name} ${body}`);
}

/**
 * Keeps the device id and the authors, which decide ties if sync is turned on again, and the
 * pending changes, which can be the only copy of a removed device's records.
 */
export function clearSyncConnection(db: Database): void {
  runInTransaction(db, () => {
    for (const { name } of TRIGGERS) db.executeSql(`DROP TRIGGER IF EXISTS ${name}`);
    for (const table of [syncOutbox, syncFiles]) db.delete(table).run();
    updateSyncState(db, {
      directoryHandle: null,
      directoryName: null,
      lastSyncAt: null,
      problem: null,
    });
  });
}
