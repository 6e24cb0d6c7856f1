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
  return {
    ...adapters,
    launchTimeZone: adapters.locale.getTimeZone(),
    get db() {
      database ??= openDatabase(adapters.databaseDriver.executeSql);
      return database;
    },
  };
}
