export type SqlValue = string | number | null | Uint8Array;

export interface SqlResult {
  columnNames: string[];
  rows: SqlValue[][];
  /** Rows changed by an INSERT, UPDATE or DELETE. Unspecified for other statements. */
  changeCount: number;
}

/** Prepares, runs and finalizes one statement. */
export type ExecuteSql = (source: string, params?: readonly SqlValue[]) => SqlResult;

export interface DatabaseFile {
  name: string;
  bytes: Uint8Array;
}

export interface DatabaseDriver {
  /** Opens the connection on first use, and throws when the file cannot be opened. */
  executeSql: ExecuteSql;
  /** Reads the database from disk without SQLite, so that a corrupt file can still be saved. */
  readFiles(): Promise<DatabaseFile[]>;
}
