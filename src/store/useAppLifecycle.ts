import { useEffect } from 'react';

import { MINUTE_MS } from '@/domain/time/durations';

import { api } from './api';
import { useAdapters, useAppDispatch } from './hooks';
import { appForegrounded, appLaunched } from './lifecycleActions';

/** Dispatches the launch and foreground actions, and refreshes time-dependent queries each minute. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle, clock } = useAdapters();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick() {
      clearTimeout(timer);
      timer = setTimeout(
        () => {
          dispatch(api.util.invalidateTags(['Clock']));
          scheduleTick();
        },
        MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS),
      );
    }

    dispatch(appLaunched());
    scheduleTick();
    const removeListener = appLifecycle.addListener((state) => {
      if (state !== 'active') return;
      dispatch(appForegrounded());
      scheduleTick();
    });
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [appLifecycle, clock, dispatch]);
}
