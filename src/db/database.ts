import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

import type { ExecuteSql, SqlResult, SqlValue } from '@/platform/database';

import { migrateDatabase } from './migrateDatabase';

/** `transaction` is omitted because it does not nest; use `runInTransaction`. */
export type Database = Omit<ExpoSQLiteDatabase, 'transaction'> & { executeSql: ExecuteSql };

type DrizzleClient = Parameters<typeof drizzle>[0];

function toRowObjects({ columnNames, rows }: SqlResult) {
  return rows.map((row) =>
    Object.fromEntries(columnNames.map((name, index) => [name, row[index]])),
  );
}

/** Implements the only client method that Drizzle's expo-sqlite driver calls. */
function createDrizzleClient(executeSql: ExecuteSql): DrizzleClient {
  const prepareSync = (source: string) => ({
    executeSync(params: SqlValue[]) {
      const result = executeSql(source, params);
      return {
        changes: result.changeCount,
        getAllSync: () => toRowObjects(result),
        getFirstSync: () => toRowObjects(result)[0],
      };
    },
    executeForRawResultSync(params: SqlValue[]) {
      const { rows } = executeSql(source, params);
      return { getAllSync: () => rows };
    },
  });
  return { prepareSync } as unknown as DrizzleClient;
}

/** Migrates the database to the current schema. A failure leaves the file unchanged. */
export function openDatabase(executeSql: ExecuteSql): Database {
  migrateDatabase(executeSql);
  executeSql('PRAGMA foreign_keys = ON');
  // Overwrites deleted content, so that a deleted record cannot be read from free pages.
  executeSql('PRAGMA secure_delete = ON');
  return Object.assign(drizzle(createDrizzleClient(executeSql)), { executeSql });
}
