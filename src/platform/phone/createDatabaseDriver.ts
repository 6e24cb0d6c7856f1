import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseDriver, SqlValue } from '../database';

const DATABASE_NAME = 'vialnote.db';

function openConnection(): SQLiteDatabase {
  const connection = openDatabaseSync(DATABASE_NAME);
  // FULL syncs the write-ahead log on every commit, so a logged dose survives a power loss.
  connection.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return connection;
}

export function createDatabaseDriver(): DatabaseDriver {
  let connection: SQLiteDatabase | undefined;
  return {
    executeSql(source, params = []) {
      connection ??= openConnection();
      const statement = connection.prepareSync(source);
      try {
        const result = statement.executeForRawResultSync<Record<string, SqlValue>>([...params]);
        return {
          rows: result.getAllSync(),
          columnNames: statement.getColumnNamesSync(),
          changeCount: result.changes,
        };
      } finally {
        statement.finalizeSync();
      }
    },

    readFiles() {
      // Committed rows stay in the write-ahead log until a checkpoint.
      const files = [DATABASE_NAME, `${DATABASE_NAME}-wal`]
        .map((name) => new File(`file://${defaultDatabaseDirectory}`, name))
        .filter((file) => file.exists && file.size > 0);
      return Promise.all(
        files.map(async (file) => ({ name: file.name, bytes: await file.bytes() })),
      );
    },
  };
}
