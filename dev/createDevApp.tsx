import { App } from '@/App';
import { createAppStore } from '@/store/createAppStore';
import { registerBackgroundTasks } from '@/store/registerBackgroundTasks';

import { createAutomation } from './automation';
import type { DevAdapters } from './DevEnvironment';
import { DevPanel } from './panel/DevPanel';

export function createDevApp(adapters: DevAdapters) {
  const store = createAppStore(adapters);
  registerBackgroundTasks(store);
  const environment = { store, adapters };
  globalThis.vialnoteDev = createAutomation(environment);

  return (
    <App store={store}>
      <DevPanel {...environment} />
    </App>
  );
}
