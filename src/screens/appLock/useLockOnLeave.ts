import { useEffect } from 'react';

import { MINUTE_MS } from '@/domain/time/durations';
import { appLocked } from '@/store/appLock.slice';
import { useAdapters, useAppDispatch } from '@/store/hooks';

/** A picker left open for longer counts as having left the app. */
const SYSTEM_SCREEN_TIMEOUT_MS = 5 * MINUTE_MS;

/** Locks when the user leaves the app, but not for a picker or prompt that the app opened. */
export function useLockOnLeave(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle, clock } = useAdapters();

  useEffect(() => {
    let lockDeadlineMs = Infinity;
    return appLifecycle.addListener((state) => {
      const nowMs = clock.getNow().getTime();
      if (state === 'background') {
        if (appLifecycle.isSystemScreenOpen()) lockDeadlineMs = nowMs + SYSTEM_SCREEN_TIMEOUT_MS;
        else dispatch(appLocked());
      } else if (state === 'active') {
        if (nowMs > lockDeadlineMs) dispatch(appLocked());
        lockDeadlineMs = Infinity;
      }
    });
  }, [appLifecycle, clock, dispatch]);
}
