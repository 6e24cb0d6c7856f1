import { useAppSelector, usePreferences } from './hooks';

/** Also true while the lock is suspended, since the app may turn out to have locked by then. */
export function useIsAppLocked(): boolean {
  const isUnlocked = useAppSelector((state) => state.appLock === 'unlocked');
  return usePreferences().isAppLockEnabled && !isUnlocked;
}
