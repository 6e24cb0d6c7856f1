import { navigationRef } from '@/navigation/navigationRef';
import { updatePreferences } from '@/services/preferences.service';
import { ALL_TAGS, api } from '@/store/api';
import { appForegrounded } from '@/store/lifecycleActions';

import { addBenchHistory, type HistorySize } from '../bench/support/addBenchHistory';
import { addBenchWeights } from '../bench/support/addBenchWeights';
import { grantPaidTier } from '../test/support/setTier';
import { connectDemoProvider } from './advisor/connectDemoProvider';
import { demoProvider } from './advisor/createDemoHttp';
import type { DevEnvironment } from './DevEnvironment';
import type { FakeAdapters } from './fakes/createFakeAdapters';
import type { SampleProfile } from './sampleData/addSampleProtocols';
import { loadSampleData } from './sampleData/loadSampleData';

declare global {
  /** Lets browser tests and the developer console drive the dev entry. */
  var vialnoteDev: ReturnType<typeof createAutomation>;
}

export function createAutomation({ store, adapters }: DevEnvironment) {
  const refreshQueries = () => void store.dispatch(api.util.invalidateTags([...ALL_TAGS]));
  return {
    store,
    /** In the browser, an adapter that `createBrowserAdapters` does not replace is its fake. */
    adapters: adapters as DevEnvironment['adapters'] & FakeAdapters,
    demoProvider,
    launchTimeMs: performance.now(),
    navigationRef,
    connectDemoProvider: () => connectDemoProvider(store),
    refreshQueries,
    completeOnboarding() {
      const disclaimerAcknowledgedAt = adapters.clock.getNow().toISOString();
      updatePreferences(store.context, { hasCompletedOnboarding: true, disclaimerAcknowledgedAt });
      refreshQueries();
    },
    grantPaidTier() {
      grantPaidTier(store.context, 'yearly');
      refreshQueries();
    },
    loadSample(profile: SampleProfile) {
      if (profile === 'stack') this.grantPaidTier();
      loadSampleData(store.context, profile);
      this.completeOnboarding();
    },
    loadBenchHistory(size: HistorySize) {
      addBenchHistory(store.context, size);
      addBenchWeights(store.context, size);
    },
    setNow(now: Date | string) {
      adapters.clock.setNow(now);
      store.dispatch(appForegrounded());
    },
  };
}
