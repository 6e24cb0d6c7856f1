import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SCHEDULE_TYPES, type SlotsByWeekday } from '@/domain/schedule/scheduleVersion';
import type { Slot, SlotTimes } from '@/domain/schedule/slot';
import type { Weekday } from '@/domain/time/localDate';

import { recordColumns } from '../recordColumns';
import { compounds } from './compounds';

export const scheduleVersions = sqliteTable(
  'schedule_versions',
  {
    ...recordColumns,
    compoundId: text('compound_id')
      .notNull()
      .references(() => compounds.id),
    type: text('type', { enum: SCHEDULE_TYPES }).notNull(),
    weekdays: text('weekdays', { mode: 'json' }).$type<Weekday[]>(),
    slotsByWeekday: text('slots_by_weekday', { mode: 'json' }).$type<SlotsByWeekday>(),
    everyN: integer('every_n'),
    onDays: integer('on_days'),
    offDays: integer('off_days'),
    runDays: integer('run_days'),
    startDate: text('start_date').notNull(),
    endDate: text('end_date'),
    slots: text('slots', { mode: 'json' }).$type<Slot[]>().notNull(),
    slotTimes: text('slot_times', { mode: 'json' }).$type<Partial<SlotTimes>>().notNull(),
    doseMicros: integer('dose_micros').notNull(),
    isPaused: integer('is_paused', { mode: 'boolean' }).notNull(),
    effectiveDate: text('effective_date').notNull(),
    validFrom: text('valid_from').notNull(),
    validTo: text('valid_to'),
  },
  (table) => [
    index('schedule_versions_by_compound').on(
      table.compoundId,
      table.effectiveDate,
      table.validFrom,
    ),
    index('schedule_pauses_by_compound')
      .on(table.compoundId, table.validTo, table.effectiveDate)
      .where(sql`is_paused`),
  ],
);
