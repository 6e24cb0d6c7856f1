import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useCallback, useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { Notice } from '@/components/Notice';
import { useBackButton } from '@/components/useBackButton';
import { MessageLayout } from '@/layouts/Message.layout';
import { useRequestUnlockMutation } from '@/store/appLock.api';
import { appUnlocked } from '@/store/appLock.slice';
import { getErrorMessage } from '@/store/errors';
import { useAdapters, useAppDispatch } from '@/store/hooks';

export function AppLockScreen() {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useAdapters();
  const [requestUnlock, { isLoading, error }] = useRequestUnlockMutation();

  const unlock = useCallback(async () => {
    if ((await requestUnlock()).data) dispatch(appUnlocked());
  }, [dispatch, requestUnlock]);

  // Prompts once per visit. The prompt itself changes the app state, so prompting on every return
  // to `active` would make it impossible to cancel.
  useEffect(() => {
    let shouldPrompt = true;
    function promptIfActive() {
      const state = appLifecycle.getState();
      if (state === 'background' && !appLifecycle.isSystemScreenOpen()) shouldPrompt = true;
      if (state !== 'active' || !shouldPrompt) return;
      shouldPrompt = false;
      void unlock();
    }
    Keyboard.dismiss();
    promptIfActive();
    return appLifecycle.addListener(promptIfActive);
  }, [appLifecycle, unlock]);

  // Keeps Android's back button from acting on the screens below.
  useBackButton(BackHandler.exitApp);

  return (
    <MessageLayout
      picture={<IconBadge icon={LockKeyhole} size={88} />}
      title="Vialnote is locked"
      message="Use your face, fingerprint or passcode to open it."
      footer={<Button label="Unlock" isLoading={isLoading} onPress={unlock} />}
    >
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </MessageLayout>
  );
}
