import { useAppSelector, usePreferences } from './hooks';

export function useIsAppLocked(): boolean {
  const isUnlocked = useAppSelector((state) => state.appLock.isUnlocked);
  return usePreferences().isAppLockEnabled && !isUnlocked;
}
