import { useEffect } from 'react';

import { MINUTE_MS } from '@/domain/time/durations';
import { appLocked, appResumed, appSuspended } from '@/store/appLock.slice';
import { useAdapters, useAppDispatch } from '@/store/hooks';

/** A picker left open for longer counts as having left the app. */
const SYSTEM_SCREEN_TIMEOUT_MS = 5 * MINUTE_MS;

/** Locks when the user leaves the app, but not for a picker or prompt that the app opened. */
export function useLockOnLeave(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle, clock } = useAdapters();

  useEffect(() => {
    let lockDeadlineMs = Infinity;
    const removeListener = appLifecycle.addListener((state) => {
      const nowMs = clock.getNow().getTime();
      if (state === 'background') {
        lockDeadlineMs = Math.min(lockDeadlineMs, nowMs + SYSTEM_SCREEN_TIMEOUT_MS);
        dispatch(appLifecycle.isSystemScreenOpen() ? appSuspended() : appLocked());
      } else if (state === 'active') {
        dispatch(nowMs > lockDeadlineMs ? appLocked() : appResumed());
        lockDeadlineMs = Infinity;
      }
    });
    return () => {
      removeListener();
      // The store outlives an Android activity, and the next one must not open unlocked.
      dispatch(appLocked());
    };
  }, [appLifecycle, clock, dispatch]);
}
