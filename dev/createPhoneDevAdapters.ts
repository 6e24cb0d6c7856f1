import { createKeyValueStore } from '@/platform/phone/createKeyValueStore';
import { createPhoneAdapters } from '@/platform/phone/createPhoneAdapters';

import { createDemoHttp } from './advisor/createDemoHttp';
import type { DevAdapters } from './DevEnvironment';
import { FakeBilling } from './fakes/FakeBilling';
import { OffsetClock } from './fakes/OffsetClock';

export function createPhoneDevAdapters(): DevAdapters {
  const adapters = createPhoneAdapters();
  // Separate from the app's store, which "Erase all data" clears.
  const devStore = createKeyValueStore('dev');
  const clock = new OffsetClock(devStore);
  return {
    ...adapters,
    clock,
    billing: new FakeBilling(clock, devStore),
    http: createDemoHttp(adapters.http),
  };
}
