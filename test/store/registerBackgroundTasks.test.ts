import { createAppStore } from '@/store/createAppStore';
import { registerBackgroundTasks } from '@/store/registerBackgroundTasks';

import { createTestAdapters } from '../support/createTestContext';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';

it('extends the reminder plan without a React tree', async () => {
  const adapters = await createTestAdapters();
  const store = createAppStore(adapters);
  seedScheduledCompound(store.context);
  registerBackgroundTasks(store);
  await adapters.backgroundScheduler.runTask();

  adapters.clock.setNow('2027-01-14T03:00');
  await adapters.backgroundScheduler.runTask();

  expect((await adapters.notifications.listPending()).slice(-3)).toMatchObject([
    { kind: 'dose', fireAt: '2027-01-28T08:00:00.000Z' },
    { kind: 'planWarning' },
    { kind: 'planEnd' },
  ]);
});
