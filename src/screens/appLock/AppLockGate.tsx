import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Underlay } from '@/components/overlays/Underlay';
import { useAdapters, useAppSelector, usePreferences } from '@/store/hooks';

import { AppLockScreen } from './AppLock.screen';
import { useLockOnLeave } from './useLockOnLeave';

/** Covers `children` while the app is locked. They stay mounted, so an open form is kept. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { deviceLock } = useAdapters();
  const { isAppLockEnabled } = usePreferences();
  const isLocked = useAppSelector((state) => state.appLock === 'locked') && isAppLockEnabled;
  useLockOnLeave();

  useEffect(() => {
    if (!isAppLockEnabled) return;
    void deviceLock.setPreviewHidden(true);
    return () => void deviceLock.setPreviewHidden(false);
  }, [deviceLock, isAppLockEnabled]);

  return (
    <>
      <Underlay isCovered={isLocked}>{children}</Underlay>
      {isLocked && (
        <View className="absolute inset-0">
          <AppLockScreen />
        </View>
      )}
    </>
  );
}
