import { AppState, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import { MINUTE_MS } from '@/domain/time/durations';

import type { BackgroundTime } from '../backgroundTime';

/** Android stops a `shortService` after this time, and sends JavaScript no event. */
const SHORT_SERVICE_LIMIT_MS = 3 * MINUTE_MS;

function startTask(): Promise<void> {
  // The task only holds the background time. `BackgroundActions.stop` ends it.
  return BackgroundActions.start(() => new Promise(() => {}), {
    taskName: 'AdvisorReply',
    taskTitle: 'Vialnote',
    taskDesc: 'Finishing a reply',
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    foregroundServiceType: ['shortService'],
  });
}

/** The library runs one task at a time, so concurrent leases share it. */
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
      leaseCount += 1;
      if (leaseCount === 1) {
        startTimeMs = Date.now();
        enqueueTransition(startTask);
      }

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
          if (leaseCount === 0) enqueueTransition(() => BackgroundActions.stop());
        },
      };
    },
  };
}
