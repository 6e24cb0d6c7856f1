import { createPhoneAdapters } from '@/platform/phone/createPhoneAdapters';

import { createDemoHttp } from './advisor/createDemoHttp';
import type { DevAdapters } from './DevEnvironment';
import { FakeBilling } from './fakes/FakeBilling';
import { OffsetClock } from './fakes/OffsetClock';

export function createPhoneDevAdapters(): DevAdapters {
  const adapters = createPhoneAdapters();
  const clock = new OffsetClock(adapters.keyValueStore);
  return {
    ...adapters,
    clock,
    billing: new FakeBilling(clock, adapters.keyValueStore),
    http: createDemoHttp(adapters.http),
  };
}
