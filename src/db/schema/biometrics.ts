import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { BIOMETRIC_TYPES, BIOMETRIC_UNITS } from '@/domain/biometrics/biometric';

import { recordColumns } from '../recordColumns';

/** `type` decides which of the nullable columns are set; see `BiometricContent`. */
export const biometrics = sqliteTable(
  'biometrics',
  {
    ...recordColumns,
    type: text('type', { enum: BIOMETRIC_TYPES }).notNull(),
    value: real('value'),
    unit: text('unit', { enum: BIOMETRIC_UNITS }),
    systolic: real('systolic'),
    diastolic: real('diastolic'),
    text: text('text'),
    recordedAt: text('recorded_at').notNull(),
    localDate: text('local_date').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
  },
  (table) => [
    // The value columns let a chart find its extremes without reading the table.
    index('biometrics_by_type').on(
      table.type,
      table.recordedAt,
      table.value,
      table.unit,
      table.systolic,
      table.diastolic,
    ),
    index('biometrics_by_local_date').on(table.localDate, table.recordedAt),
  ],
);
