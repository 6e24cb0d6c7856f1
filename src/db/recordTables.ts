import { getTableColumns, getTableName } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod/v3';

import type { RecordTableName } from '@/domain/backup/recordFormat';
import type { StoredRecord } from '@/domain/sync/recordChange';

import { createRecordSchema } from './createRecordSchema';
import type { RecordTable } from './records';
import * as schemas from './recordSchemas';
import { conversations, memoryItems, messages, suggestionCards } from './schema/advisor';
import { biometrics } from './schema/biometrics';
import { compoundMerges } from './schema/compoundMerges';
import { compounds } from './schema/compounds';
import { doseLogs } from './schema/doseLogs';
import { labMarkerAliases, labMarkers, labReports } from './schema/labs';
import { lockPeriods } from './schema/lockPeriods';
import { scheduleVersions } from './schema/scheduleVersions';
import { sites } from './schema/sites';
import { vialEvents, vials } from './schema/vials';

/** A foreign key. */
interface ParentReference {
  key: string;
  column: SQLiteColumn;
  parentTableName: RecordTableName;
}

export interface RecordTableEntry {
  name: RecordTableName;
  table: RecordTable;
  schema: z.ZodType<StoredRecord, z.ZodTypeDef, unknown>;
  parents: ParentReference[];
}

function listParents(table: RecordTable): ParentReference[] {
  const references = getTableConfig(table).foreignKeys.map((foreignKey) => foreignKey.reference());
  return Object.entries(getTableColumns(table)).flatMap(([key, column]) =>
    references
      .filter(({ columns }) => columns[0]?.name === column.name)
      .map(({ foreignTable }) => {
        const parentTableName = getTableName(foreignTable) as RecordTableName;
        return { key, column: column as SQLiteColumn, parentTableName };
      }),
  );
}

function createEntry(
  table: RecordTable & { _: { name: RecordTableName } },
  schema: RecordTableEntry['schema'],
): RecordTableEntry {
  return { name: getTableName(table), table, schema, parents: listParents(table) };
}

/** Every table that backup and sync carry, each after the tables that it depends on. */
export const RECORD_TABLES: readonly RecordTableEntry[] = [
  createEntry(compoundMerges, createRecordSchema(compoundMerges, {})),
  createEntry(compounds, schemas.compoundRecordSchema),
  createEntry(lockPeriods, schemas.lockPeriodRecordSchema),
  createEntry(scheduleVersions, schemas.scheduleVersionRecordSchema),
  createEntry(vials, schemas.vialRecordSchema),
  createEntry(vialEvents, schemas.vialEventRecordSchema),
  createEntry(sites, createRecordSchema(sites, {})),
  createEntry(doseLogs, schemas.doseLogRecordSchema),
  createEntry(biometrics, schemas.biometricRecordSchema),
  createEntry(labReports, schemas.labReportRecordSchema),
  createEntry(labMarkers, createRecordSchema(labMarkers, {})),
  createEntry(labMarkerAliases, createRecordSchema(labMarkerAliases, {})),
  createEntry(conversations, schemas.conversationRecordSchema),
  createEntry(messages, schemas.messageRecordSchema),
  createEntry(suggestionCards, schemas.suggestionCardRecordSchema),
  createEntry(memoryItems, schemas.memoryItemRecordSchema),
];

export function getRecordTable(tableName: RecordTableName): RecordTableEntry {
  const entry = RECORD_TABLES.find(({ name }) => name === tableName);
  if (!entry) throw new Error(`tableName must be in RECORD_TABLES, received ${tableName}`);
  return entry;
}

/** The foreign keys that point to `tableName`. */
export function listChildReferences(tableName: RecordTableName) {
  return RECORD_TABLES.flatMap((child) =>
    child.parents
      .filter(({ parentTableName }) => parentTableName === tableName)
      .map((reference) => ({ ...reference, child })),
  );
}
