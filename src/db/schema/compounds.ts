import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { COMPOUND_COLORS, DOSE_UNITS } from '@/domain/compound/compound';

import { recordColumns } from '../recordColumns';

export const compounds = sqliteTable('compounds', {
  ...recordColumns,
  name: text('name').notNull(),
  unit: text('unit', { enum: DOSE_UNITS }).notNull(),
  defaultDoseMicros: integer('default_dose_micros').notNull(),
  route: text('route'),
  color: text('color', { enum: COMPOUND_COLORS }).notNull(),
  notes: text('notes'),
  isArchived: integer('is_archived', { mode: 'boolean' }).notNull(),
  createdAt: text('created_at').notNull(),
});
