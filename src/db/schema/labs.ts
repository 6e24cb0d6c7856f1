import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { COMPARATORS, LAB_FLAGS, LAB_SOURCES, RESULT_KINDS } from '@/domain/labs/labReport';

import { recordColumns } from '../recordColumns';

export const labReports = sqliteTable(
  'lab_reports',
  {
    ...recordColumns,
    date: text('date').notNull(),
    collectedAt: text('collected_at'),
    utcOffsetMinutes: integer('utc_offset_minutes'),
    source: text('source', { enum: LAB_SOURCES }).notNull(),
    labName: text('lab_name'),
    decimalSeparator: text('decimal_separator', { enum: ['.', ','] }).notNull(),
    filePaths: text('file_paths', { mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [index('lab_reports_by_date').on(table.date)],
);

export const labMarkers = sqliteTable(
  'lab_markers',
  {
    ...recordColumns,
    reportId: text('report_id')
      .notNull()
      .references(() => labReports.id),
    rowIndex: integer('row_index').notNull(),
    name: text('name').notNull(),
    valueText: text('value_text').notNull(),
    value: real('value'),
    comparator: text('comparator', { enum: COMPARATORS }),
    unit: text('unit').notNull(),
    rangeText: text('range_text').notNull(),
    rangeIndex: integer('range_index'),
    refLow: real('ref_low'),
    refHigh: real('ref_high'),
    printedFlag: text('printed_flag'),
    flag: text('flag', { enum: LAB_FLAGS }).notNull(),
    kind: text('kind', { enum: RESULT_KINDS }).notNull(),
  },
  (table) => [
    index('lab_markers_by_report').on(table.reportId, table.rowIndex),
    index('lab_markers_by_name').on(table.name, table.kind, table.reportId),
  ],
);

// `printedName` is not unique, since two devices can each add a record for it.
export const labMarkerAliases = sqliteTable('lab_marker_aliases', {
  ...recordColumns,
  printedName: text('printed_name').notNull(),
  displayName: text('display_name').notNull(),
});
