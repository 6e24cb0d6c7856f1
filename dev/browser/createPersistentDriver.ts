import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { DatabaseDriver } from '@/platform/database';

import { createSqlJsDriver } from '../fakes/createSqlJsDriver';

const DATABASE_KEY = 'vialnote.db';

/**
 * sql.js, saved to IndexedDB after each transaction. Saving copies the whole database, which a
 * phone never does, so benchmarks stop it by setting `dev.isDatabaseFrozen` in localStorage.
 */
export async function createPersistentDriver(): Promise<DatabaseDriver> {
  const [{ Database }, bytes] = await Promise.all([initSqlJs(), get<Uint8Array>(DATABASE_KEY)]);
  const driver = createSqlJsDriver(new Database(bytes));
  if (localStorage.getItem('dev.isDatabaseFrozen')) return driver;

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  return {
    readFiles: driver.readFiles,
    executeSql(source, params) {
      if (!/^\s*(select|pragma)\b/i.test(source)) {
        clearTimeout(saveTimer);
        saveTimer = setTimeout(() => set(DATABASE_KEY, driver.exportBytes()));
      }
      return driver.executeSql(source, params);
    },
  };
}
