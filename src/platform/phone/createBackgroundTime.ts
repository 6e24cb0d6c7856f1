import { AppState, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import { MINUTE_MS } from '@/domain/time/durations';

import type { BackgroundTime } from '../backgroundTime';

/** Android stops a `shortService` after this time, and sends JavaScript no event. */
const SHORT_SERVICE_LIMIT_MS = 3 * MINUTE_MS;

/** The service can fail to enter the foreground after `start` has resolved, and runs no task then. */
const TASK_START_TIMEOUT_MS = 10_000;

const TASK_OPTIONS: Parameters<typeof BackgroundActions.start>[1] = {
  taskName: 'AdvisorReply',
  taskTitle: 'Vialnote',
  taskDesc: 'Finishing a reply',
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  foregroundServiceType: ['shortService'],
};

/**
 * Resolves once the task runs. `start` resolves earlier, and Android crashes an app that stops its
 * service before `startForeground`, as a request that fails at once would.
 */
function startTask(): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(resolve, TASK_START_TIMEOUT_MS);
    // The task only holds the background time. `BackgroundActions.stop` ends it.
    const runTask = () => new Promise<void>(() => resolve());
    BackgroundActions.start(runTask, TASK_OPTIONS).catch(reject);
  }).finally(() => clearTimeout(timer));
}

const stopTask = () => BackgroundActions.stop();

/** The library runs one task at a time. Each lease restarts it, and so gets the full time. */
export function createBackgroundTime(): BackgroundTime {
  let leaseCount = 0;
  let startTimeMs = 0;
  let pendingTransition = Promise.resolve();

  function enqueueTransition(transition: () => Promise<void>) {
    pendingTransition = pendingTransition.then(transition).catch(() => {
      // Android refuses to start a service from the background. The request then runs without
      // background time, and reports its own failure if it is cut.
    });
  }

  const hasServiceTimedOut = () =>
    Platform.OS === 'android' && Date.now() - startTimeMs >= SHORT_SERVICE_LIMIT_MS;

  return {
    acquire() {
      if (leaseCount > 0) enqueueTransition(stopTask);
      enqueueTransition(startTask);
      leaseCount += 1;
      startTimeMs = Date.now();

      let isExpired = false;
      const markExpired = () => {
        isExpired = true;
      };
      BackgroundActions.on('expiration', markExpired);
      const subscription = AppState.addEventListener('change', () => {
        if (hasServiceTimedOut()) markExpired();
      });

      return {
        hasExpired: () => isExpired || (hasServiceTimedOut() && AppState.currentState !== 'active'),
        release() {
          BackgroundActions.off('expiration', markExpired);
          subscription.remove();
          leaseCount -= 1;
          if (leaseCount === 0) enqueueTransition(stopTask);
        },
      };
    },
  };
}
