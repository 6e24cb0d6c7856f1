import type { AppStore } from '@/store/createAppStore';
import { providerApi } from '@/store/provider.api';

import { DEMO_BASE_URL, DEMO_MODELS } from './createDemoHttp';

/** Needs the paid tier. Grants no consent. */
export async function connectDemoProvider(store: AppStore): Promise<void> {
  const values = { address: DEMO_BASE_URL, apiKey: 'demo-key', model: DEMO_MODELS[0] };
  const request = providerApi.endpoints.saveProvider.initiate({ providerId: 'custom', values });
  await store.dispatch(request).unwrap();
}
