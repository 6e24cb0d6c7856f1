import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { SwitchRow } from '@/components/list/SwitchRow';
import { useToasts } from '@/components/overlays/ToastProvider';
import { useSavePreferences } from '@/components/useSavePreferences';
import { useVerifyDeviceLockMutation } from '@/store/appLock.api';
import { appUnlocked } from '@/store/appLock.slice';
import { useAppDispatch, usePreferences } from '@/store/hooks';

export function AppLockRow() {
  const dispatch = useAppDispatch();
  const { isAppLockEnabled } = usePreferences();
  const savePreferences = useSavePreferences();
  const [verifyDeviceLock] = useVerifyDeviceLockMutation();
  const { showError } = useToasts();

  async function setLockEnabled(isEnabled: boolean) {
    if (isEnabled) {
      const { data: isVerified, error } = await verifyDeviceLock();
      if (error) showError(error);
      if (!isVerified) return;
      dispatch(appUnlocked());
    }
    await savePreferences({ isAppLockEnabled: isEnabled });
  }

  return (
    <SwitchRow
      icon={LockKeyhole}
      title="App lock"
      description="Face, fingerprint or passcode"
      isOn={isAppLockEnabled}
      onChange={setLockEnabled}
    />
  );
}
