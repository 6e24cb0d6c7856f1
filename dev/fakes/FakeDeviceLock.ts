import type { AuthenticationResult, DeviceLock } from '@/platform/deviceLock';

export class FakeDeviceLock implements DeviceLock {
  result: AuthenticationResult = 'success';
  promptCount = 0;
  isPreviewHidden = false;

  async authenticate() {
    this.promptCount += 1;
    return this.result;
  }

  async setPreviewHidden(isHidden: boolean) {
    this.isPreviewHidden = isHidden;
  }
}
