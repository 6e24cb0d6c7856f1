import { finishRunningReplies } from '@/services/advisor/runningReplies';
import { reconcileReminders } from '@/services/reconcileReminders.service';

import type { AppStore } from './createAppStore';
import { syncNow } from './sync.api';

type BackgroundJob = (store: AppStore) => Promise<unknown>;

const rebuildReminders: BackgroundJob = ({ context }) =>
  reconcileReminders(context, { isFullRebuild: true });

/** Run in order. Reminders come first, because the operating system can end the task early. */
const BACKGROUND_JOBS: BackgroundJob[] = [
  rebuildReminders,
  ({ dispatch }) => dispatch(syncNow()),
  ({ context }) => finishRunningReplies(context),
];

async function runBackgroundJobs(store: AppStore): Promise<void> {
  const errors: unknown[] = [];
  for (const runJob of BACKGROUND_JOBS) await runJob(store).catch((error) => errors.push(error));
  // Waits for the changes that the jobs made to reach the pending reminders.
  await reconcileReminders(store.context, { isFullRebuild: false });
  if (errors.length > 0) {
    throw new Error(`${errors.length} background jobs failed`, { cause: errors[0] });
  }
}

/** Call while the entry module loads. */
export function registerBackgroundTasks(store: AppStore): void {
  store.context.backgroundScheduler
    .registerPeriodicTask(() => runBackgroundJobs(store))
    .catch(() => {
      // The task is optional: each job also runs on foreground, and a plan that is about to run
      // out ends with a notification that asks the user to open the app.
    });
}
