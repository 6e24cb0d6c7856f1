import { reconcileReminders } from '@/services/reconcileReminders.service';

import { createTestContext, type TestContext } from './createTestContext';
import type { VersionOverrides } from './scheduleBuilders';
import { seedScheduledCompound } from './scheduledDoseBuilders';

export const MONDAY_AT_EIGHT = '2027-01-04T08:00:00.000Z';

/** Reconciles, and returns the pending dose reminders in order of delivery. */
export async function reconcileDoseReminders(context: TestContext) {
  await reconcileReminders(context, { isFullRebuild: false });
  return (await context.notifications.listPending()).filter(({ kind }) => kind === 'dose');
}

export async function reconcileReminderTimes(context: TestContext): Promise<string[]> {
  return (await reconcileDoseReminders(context)).map(({ fireAt }) => fireAt);
}

/** A daily 08:00 dose whose reminders are pending, on Monday at 07:00. */
export async function setUpReminders(schedule?: VersionOverrides) {
  const context = await createTestContext();
  const compoundId = seedScheduledCompound(context, schedule);
  await reconcileDoseReminders(context);
  return { context, compoundId, notifications: context.notifications };
}
