import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../recordColumns';

/** The user's own sites, and the body map's sites whose rotation setting the user has changed. */
export const sites = sqliteTable('sites', {
  ...recordColumns,
  name: text('name').notNull(),
  isInRotation: integer('is_in_rotation', { mode: 'boolean' }).notNull(),
});
