import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DOSE_UNITS } from '@/domain/compound/compound';
import { DOSE_LOG_STATUSES, type VialDeduction } from '@/domain/dose/doseLog';
import { SLOTS } from '@/domain/schedule/slot';

import { recordColumns } from '../recordColumns';
import { compounds } from './compounds';

export const doseLogs = sqliteTable(
  'dose_logs',
  {
    ...recordColumns,
    compoundId: text('compound_id')
      .notNull()
      .references(() => compounds.id),
    // No foreign key: removing a planned step deletes its versions and must keep the logs.
    scheduleVersionId: text('schedule_version_id'),
    scheduledDate: text('scheduled_date'),
    slot: text('slot', { enum: SLOTS }),
    isExtra: integer('is_extra', { mode: 'boolean' }).notNull(),
    takenAt: text('taken_at').notNull(),
    localDate: text('local_date').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
    amountMicros: integer('amount_micros').notNull(),
    unit: text('unit', { enum: DOSE_UNITS }).notNull(),
    status: text('status', { enum: DOSE_LOG_STATUSES }).notNull(),
    site: text('site'),
    note: text('note'),
    isImported: integer('is_imported', { mode: 'boolean' }).notNull(),
    deductions: text('deductions', { mode: 'json' }).$type<VialDeduction[]>().notNull(),
  },
  (table) => [
    index('dose_logs_by_compound').on(table.compoundId, table.takenAt),
    index('dose_logs_by_local_date').on(table.localDate, table.takenAt),
    index('dose_logs_by_scheduled_date').on(table.scheduledDate),
    index('dose_logs_by_site').on(table.site, table.takenAt),
  ],
);
