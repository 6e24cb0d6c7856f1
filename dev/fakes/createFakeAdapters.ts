import type { DatabaseDriver } from '@/platform/database';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLinks } from './FakeLinks';
import { FakeLocale } from './FakeLocale';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** In-memory stand-ins around a real SQLite driver, for tests, benchmarks and the preview. */
export function createFakeAdapters(databaseDriver: DatabaseDriver, now: Date | string) {
  const clock = new FakeClock(now);
  return {
    appLifecycle: new FakeAppLifecycle(),
    clock,
    createId: () => crypto.randomUUID() as string,
    databaseDriver,
    haptics: new FakeHaptics(),
    keyValueStore: new FakeKeyValueStore(),
    links: new FakeLinks(),
    locale: new FakeLocale(),
  } satisfies PlatformAdapters;
}
