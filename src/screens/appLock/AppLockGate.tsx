import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAdapters, usePreferences } from '@/store/hooks';
import { useIsAppLocked } from '@/store/useIsAppLocked';

import { AppLockScreen } from './AppLock.screen';
import { useLockOnLeave } from './useLockOnLeave';

/** Covers `children` while the app is locked. They stay mounted, so an open form is kept. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { deviceLock } = useAdapters();
  const { isAppLockEnabled } = usePreferences();
  const isLocked = useIsAppLocked();
  useLockOnLeave();

  useEffect(() => {
    if (!isAppLockEnabled) return;
    void deviceLock.setPreviewHidden(true);
    return () => void deviceLock.setPreviewHidden(false);
  }, [deviceLock, isAppLockEnabled]);

  return (
    <>
      <View className="flex-1" aria-hidden={isLocked}>
        {children}
      </View>
      {isLocked && (
        <View className="absolute inset-0">
          <AppLockScreen />
        </View>
      )}
    </>
  );
}
