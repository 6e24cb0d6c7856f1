import { reconcileReminders } from '@/services/reconcileReminders.service';

import type { TestContext } from './createTestContext';

/** Reconciles, and returns the pending dose reminders in order of delivery. */
export async function reconcileDoseReminders(context: TestContext) {
  await reconcileReminders(context, { isFullRebuild: false });
  return (await context.notifications.listPending()).filter(({ kind }) => kind === 'dose');
}

export async function reconcileReminderTimes(context: TestContext): Promise<string[]> {
  return (await reconcileDoseReminders(context)).map(({ fireAt }) => fireAt);
}
