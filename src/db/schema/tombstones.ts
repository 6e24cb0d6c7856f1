import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Marks a deleted record, so that sync and restore can tell deleted from unknown. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    tableName: text('table_name').notNull(),
    recordId: text('record_id').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.tableName, table.recordId] })],
);
