import { migrateDatabase } from '@/db/migrateDatabase';
import bundledMigrations from '@/db/migrations/migrations.json';

import { createTestAdapters } from '../support/createTestContext';

const CREATE_TABLES = [
  'CREATE TABLE parents (id TEXT PRIMARY KEY)',
  'CREATE TABLE children (parent_id TEXT REFERENCES parents (id) ON DELETE CASCADE)',
  "INSERT INTO parents VALUES ('a')",
  "INSERT INTO children VALUES ('a')",
];
const REBUILD_PARENTS = [
  'CREATE TABLE new_parents (id TEXT PRIMARY KEY, name TEXT)',
  'INSERT INTO new_parents (id) SELECT id FROM parents',
  'DROP TABLE parents',
  'ALTER TABLE new_parents RENAME TO parents',
];

async function createExecuteSql() {
  return (await createTestAdapters()).databaseDriver.executeSql;
}

describe('migrateDatabase', () => {
  it('keeps child rows when a migration rebuilds their parent table', async () => {
    const executeSql = await createExecuteSql();
    migrateDatabase(executeSql, [CREATE_TABLES]);
    executeSql('PRAGMA foreign_keys = ON');
    migrateDatabase(executeSql, [CREATE_TABLES, REBUILD_PARENTS]);
    expect(executeSql('SELECT * FROM children').rows).toEqual([['a']]);
  });

  it('rolls back a migration that orphans a row', async () => {
    const executeSql = await createExecuteSql();
    migrateDatabase(executeSql, [CREATE_TABLES]);
    expect(() => migrateDatabase(executeSql, [CREATE_TABLES, ['DELETE FROM parents']])).toThrow();
    expect(executeSql('SELECT * FROM parents').rows).toEqual([['a']]);
  });

  it('leaves the database unchanged when any statement fails', async () => {
    const executeSql = await createExecuteSql();
    for (const failingSource of [...bundledMigrations.flat(), 'RELEASE operation']) {
      let hasFailed = false;
      const executeWithFailure = (source, params) => {
        if (source !== failingSource || hasFailed) return executeSql(source, params);
        hasFailed = true;
        throw new Error('injected failure');
      };
      expect(() => migrateDatabase(executeWithFailure)).toThrow('injected failure');
      expect(executeSql('SELECT name FROM sqlite_schema').rows).toEqual([]);
      expect(executeSql('PRAGMA user_version').rows).toEqual([[0]]);
    }
  });
});
