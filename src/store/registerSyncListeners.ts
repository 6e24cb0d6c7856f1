import { isAnyOf } from '@reduxjs/toolkit';

import { hasUnsentChanges, isSyncConnected } from '@/services/sync/runSync.service';

import type { StartAppListening } from './createAppStore';
import { appForegrounded, appLaunched, isDataChangeAction } from './lifecycleActions';
import { syncApi, syncNow } from './sync.api';
import { waitWhileActive } from './waitWhileActive';

/** Lets a burst of edits, and an Undo, share one change file. */
const SEND_DELAY_MS = 3_000;

export function registerSyncListeners(startListening: StartAppListening): void {
  const { connectSync, requestFullUpload } = syncApi.endpoints;
  startListening({
    matcher: isAnyOf(
      appLaunched,
      appForegrounded,
      connectSync.matchFulfilled,
      requestFullUpload.matchFulfilled,
    ),
    effect: async (_action, { dispatch, extra: context }) => {
      if (isSyncConnected(context)) await dispatch(syncNow());
    },
  });

  startListening({
    predicate: isDataChangeAction,
    effect: async (_action, { dispatch, extra: context, cancelActiveListeners, pause }) => {
      if (!hasUnsentChanges(context)) return;
      cancelActiveListeners();
      await pause(waitWhileActive(context.appLifecycle, SEND_DELAY_MS));
      if (hasUnsentChanges(context)) await dispatch(syncNow());
    },
  });
}
