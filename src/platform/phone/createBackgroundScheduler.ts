import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler } from '../backgroundScheduler';

const TASK_NAME = 'vialnote-periodic-task';
const MINIMUM_INTERVAL_MINUTES = 60;

export function createBackgroundScheduler(): BackgroundScheduler {
  return {
    registerPeriodicTask(task) {
      defineTask(TASK_NAME, () =>
        task().then(
          () => BackgroundTaskResult.Success,
          () => BackgroundTaskResult.Failed,
        ),
      );
      return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
  };
}
