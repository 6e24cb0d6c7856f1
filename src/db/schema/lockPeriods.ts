import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../recordColumns';
import { compounds } from './compounds';

/**
 * Backup and sync carry these rows, so that locked dates are exempt on every device. They grant
 * nothing: `applyCompoundLocks` opens and closes them according to this device's own tier.
 */
export const lockPeriods = sqliteTable('lock_periods', {
  ...recordColumns,
  compoundId: text('compound_id')
    .notNull()
    .references(() => compounds.id),
  startDate: text('start_date').notNull(),
  endDate: text('end_date'),
});
