import { setImmediate } from 'node:timers/promises';

import { api } from '@/store/api';
import { createAppStore } from '@/store/createAppStore';

import { createTestAdapters } from '../support/createTestContext';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';

afterEach(() => jest.useRealTimers());

it('reconciles a change without a timer when the app leaves the foreground', async () => {
  const adapters = await createTestAdapters();
  const store = createAppStore(adapters);
  seedScheduledCompound(store.context);
  // Android suspends timers in the background, so these never advance.
  jest.useFakeTimers();

  store.dispatch(api.util.invalidateTags(['Schedule']));
  adapters.appLifecycle.setState('background');
  await setImmediate();

  expect(await adapters.notifications.listPending()).not.toEqual([]);
});
