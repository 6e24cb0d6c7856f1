import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useHasOpenSheet } from '@/components/overlays/SheetHost';
import { useAdapters, useAppDispatch } from '@/store/hooks';
import { reloadIfTimeZoneChanged } from '@/store/reminders.thunks';

/**
 * Reloads the app after the time zone has changed. Call it from the tabs: the reload then waits
 * for any screen or sheet above them to close, so that its form is not lost.
 */
export function useTimeZoneReload(): void {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useAdapters();
  const hasOpenSheet = useHasOpenSheet();

  useFocusEffect(
    useCallback(() => {
      if (hasOpenSheet) return;
      const checkTimeZone = () => void dispatch(reloadIfTimeZoneChanged());
      checkTimeZone();
      return appLifecycle.addListener((state) => state === 'active' && checkTimeZone());
    }, [appLifecycle, dispatch, hasOpenSheet]),
  );
}
