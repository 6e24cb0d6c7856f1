import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Device-local, like the entitlement that it follows: never synced or backed up. */
export const lockPeriods = sqliteTable('lock_periods', {
  id: integer('id').primaryKey(),
  // No foreign key: restore and sync replace compounds without regard to this table.
  compoundId: text('compound_id').notNull(),
  startDate: text('start_date').notNull(),
  endDate: text('end_date'),
});
