import { UserError } from '@/domain/UserError';
import type { ExecuteSql } from '@/platform/database';

import bundledMigrations from './migrations/migrations.json';
import { runInTransaction } from './runInTransaction';

/** Applies the pending migrations in one transaction. `PRAGMA user_version` counts the applied ones. */
export function migrateDatabase(
  executeSql: ExecuteSql,
  migrations: readonly (readonly string[])[] = bundledMigrations,
): void {
  const storedVersion = Number(executeSql('PRAGMA user_version').rows[0]?.[0]);
  if (storedVersion === migrations.length) return;
  if (storedVersion > migrations.length) {
    throw new UserError(
      `user_version must be at most ${migrations.length}, received ${storedVersion}`,
      {
        code: 'databaseTooNew',
        userMessage:
          'Your log was saved by a newer version of Vialnote. Update the app to open it.',
      },
    );
  }

  // Rebuilding a table with foreign keys on deletes its child rows, and the pragma has no effect
  // inside a transaction.
  executeSql('PRAGMA foreign_keys = OFF');
  runInTransaction({ executeSql }, () => {
    for (const statement of migrations.slice(storedVersion).flat()) executeSql(statement);
    const violationCount = executeSql('PRAGMA foreign_key_check').rows.length;
    if (violationCount > 0) {
      throw new Error(`migration left ${violationCount} foreign key violations`);
    }
    executeSql(`PRAGMA user_version = ${migrations.length}`);
  });
}
