import { openDatabase, type Database } from '@/db/database';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';

/** The first parameter of every service function. */
export interface ServiceContext extends PlatformAdapters {
  /** Opens and migrates the database on first access. After a failure, the next access retries. */
  readonly db: Database;
  /** The time zone when the JavaScript runtime started, which Hermes keeps using for `Date`. */
  readonly launchTimeZone: string;
}

export function createServiceContext(adapters: PlatformAdapters): ServiceContext {
  let database: Database | undefined;
  const context = { ...adapters, launchTimeZone: adapters.locale.getTimeZone() };
  // Babel compiles a spread to Object.assign, which would call a getter in the same literal at once.
  return Object.defineProperty(context, 'db', {
    enumerable: true,
    get: () => (database ??= openDatabase(adapters.databaseDriver.executeSql)),
  }) as ServiceContext;
}
