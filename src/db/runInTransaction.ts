import type { ExecuteSql } from '@/platform/database';

type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

/**
 * Runs `operation` atomically. Calls nest: an inner call joins the outer transaction.
 * `operation` must be synchronous, because the transaction ends when it returns.
 */
export function runInTransaction<Result>(
  { executeSql }: { executeSql: ExecuteSql },
  operation: () => Synchronous<Result>,
): Result {
  executeSql('SAVEPOINT operation');
  try {
    const result = operation();
    executeSql('RELEASE operation');
    return result;
  } catch (error) {
    try {
      executeSql('ROLLBACK TO operation');
      executeSql('RELEASE operation');
    } catch {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and the savepoint is gone.
    }
    throw error;
  }
}
