import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { VIAL_EVENT_TYPES, VIAL_STATES } from '@/domain/stock/vial';

import { recordColumns } from '../recordColumns';
import { compounds } from './compounds';

export const vials = sqliteTable(
  'vials',
  {
    ...recordColumns,
    compoundId: text('compound_id')
      .notNull()
      .references(() => compounds.id),
    totalMicros: integer('total_micros').notNull(),
    lowThresholdMicros: integer('low_threshold_micros').notNull(),
    lotNumber: text('lot_number'),
    openedDate: text('opened_date'),
    expiryDate: text('expiry_date'),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('vials_by_compound').on(table.compoundId)],
);

export const vialEvents = sqliteTable(
  'vial_events',
  {
    ...recordColumns,
    // No foreign key: one device may delete an unused vial while another corrects it.
    vialId: text('vial_id').notNull(),
    type: text('type', { enum: VIAL_EVENT_TYPES }).notNull(),
    occurredAt: text('occurred_at').notNull(),
    localDate: text('local_date').notNull(),
    balanceMicros: integer('balance_micros'),
  },
  (table) => [index('vial_events_by_vial').on(table.vialId)],
);

/** Derived and device-local: one row per vial. `recomputeStock` rebuilds it. */
export const vialBalances = sqliteTable(
  'vial_balances',
  {
    vialId: text('vial_id').primaryKey(),
    compoundId: text('compound_id').notNull(),
    state: text('state', { enum: VIAL_STATES }).notNull(),
    remainingMicros: integer('remaining_micros').notNull(),
    firstUsedDate: text('first_used_date'),
    lastUsedAt: text('last_used_at'),
    lastMovedAt: text('last_moved_at'),
    lastMovedDate: text('last_moved_date'),
  },
  (table) => [
    index('vial_balances_by_state').on(table.compoundId, table.state, table.lastMovedAt),
    index('vial_balances_by_last_use').on(table.compoundId, table.lastUsedAt, table.vialId),
  ],
);

/** Derived and device-local: `doseLogs.deductions`, indexed by vial. `recomputeStock` rebuilds it. */
export const vialDeductions = sqliteTable(
  'vial_deductions',
  {
    doseLogId: text('dose_log_id').notNull(),
    vialId: text('vial_id').notNull(),
    compoundId: text('compound_id').notNull(),
    amountMicros: integer('amount_micros').notNull(),
    drawnAt: text('drawn_at').notNull(),
    localDate: text('local_date').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.doseLogId, table.vialId] }),
    index('vial_deductions_by_vial').on(table.vialId),
  ],
);
