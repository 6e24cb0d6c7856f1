import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { AppStore } from '@/store/createAppStore';

import type { FakeBilling } from './fakes/FakeBilling';
import type { FakeClock } from './fakes/FakeClock';

/** The adapters of the dev entry. The listed ones are stand-ins on a phone too. */
export interface DevAdapters extends PlatformAdapters {
  billing: FakeBilling;
  clock: FakeClock;
}

/** The props of every dev panel section. */
export interface DevEnvironment {
  store: AppStore;
  adapters: DevAdapters;
}
