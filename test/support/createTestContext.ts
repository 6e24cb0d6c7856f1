import initSqlJs from 'sql.js';

import { createServiceContext, type ServiceContext } from '@/services/context';

import { createFakeAdapters, type FakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createSqlJsDriver } from '../../dev/fakes/createSqlJsDriver';

export interface TestOptions {
  /** An ISO string without an offset is local time. Defaults to Monday 4 January 2027, 07:00. */
  now?: Date | string;
  /** Contents of an existing database file. */
  databaseBytes?: Uint8Array;
}

export type TestContext = ServiceContext & FakeAdapters;

const sqlJsPromise = initSqlJs();

export async function createTestAdapters({
  now = '2027-01-04T07:00:00',
  databaseBytes,
}: TestOptions = {}): Promise<FakeAdapters> {
  const { Database } = await sqlJsPromise;
  return createFakeAdapters(createSqlJsDriver(new Database(databaseBytes)), now);
}

/** A service context on real, empty SQLite, whose other adapters are fakes. */
export async function createTestContext(options?: TestOptions): Promise<TestContext> {
  return createServiceContext(await createTestAdapters(options)) as TestContext;
}
