import { integer, text } from 'drizzle-orm/sqlite-core';

/** The columns of every table that holds user records. */
export const recordColumns = {
  id: text('id').primaryKey(),
  /** Epoch milliseconds. Increases with every edit of the record, whatever the clock says. */
  updatedAt: integer('updated_at').notNull(),
};
