import { isAnyOf } from '@reduxjs/toolkit';

import { reconcileReminders } from '@/services/reconcileReminders.service';

import { api } from './api';
import type { StartAppListening } from './createAppStore';
import { appForegrounded, appLaunched, isDataChangeAction } from './lifecycleActions';
import { waitWhileActive } from './waitWhileActive';

/** Lets the screen render a change before planning occupies the JavaScript thread. */
const RECONCILE_DELAY_MS = 100;

export function registerReminderListeners(startListening: StartAppListening): void {
  const triggers = [
    { predicate: isAnyOf(appLaunched, appForegrounded), isFullRebuild: true },
    { predicate: isDataChangeAction, isFullRebuild: false },
  ];
  for (const { predicate, isFullRebuild } of triggers) {
    startListening({
      predicate,
      effect: async (_action, { cancelActiveListeners, dispatch, pause, extra: context }) => {
        cancelActiveListeners();
        await pause(waitWhileActive(context.appLifecycle, RECONCILE_DELAY_MS));
        await reconcileReminders(context, { isFullRebuild });
        dispatch(api.util.invalidateTags(['Reminders']));
      },
    });
  }
}
