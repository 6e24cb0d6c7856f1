import type { Database as SqlJsDatabase } from 'sql.js';

import type { DatabaseDriver, SqlValue } from '@/platform/database';

export interface SqlJsDriver extends DatabaseDriver {
  exportBytes(): Uint8Array;
}

/** Real SQLite in memory, for tests and the browser preview. */
export function createSqlJsDriver(database: SqlJsDatabase): SqlJsDriver {
  function exportBytes() {
    const bytes = database.export();
    // export() reopens the connection, which resets its pragmas.
    database.run('PRAGMA foreign_keys = ON');
    return bytes;
  }

  return {
    executeSql(source, params = []) {
      const statement = database.prepare(source);
      try {
        statement.bind([...params]);
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get());
        const columnNames = statement.getColumnNames();
        return { columnNames, rows, changeCount: database.getRowsModified() };
      } finally {
        statement.free();
      }
    },
    readFiles: async () => [{ name: 'vialnote.db', bytes: exportBytes() }],
    exportBytes,
  };
}
