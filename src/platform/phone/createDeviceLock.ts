import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceLock } from '../deviceLock';

const MAX_BLUR_INTENSITY = 1;

export function createDeviceLock(): DeviceLock {
  return {
    async authenticate(promptMessage) {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
      const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
      return success ? 'success' : 'failed';
    },

    setPreviewHidden(isHidden) {
      if (Platform.OS === 'ios') {
        return isHidden
          ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : disableAppSwitcherProtectionAsync();
      }
      // FLAG_SECURE blanks the preview, and also blocks screenshots.
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    },
  };
}
