import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../recordColumns';

/**
 * The user's answer to "are these two the same compound?". Rows are never edited or deleted, so
 * that records which still name a merged compound can be redirected whenever they arrive.
 */
export const compoundMerges = sqliteTable('compound_merges', {
  ...recordColumns,
  // No foreign keys: a merge removes one of the two compounds.
  firstCompoundId: text('first_compound_id').notNull(),
  secondCompoundId: text('second_compound_id').notNull(),
  /** False when the user chose to keep both. */
  isMerged: integer('is_merged', { mode: 'boolean' }).notNull(),
});
