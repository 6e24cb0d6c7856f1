import { UserError } from '@/domain/UserError';

import type { ServiceContext } from './context';

/**
 * A phone whose passcode was removed unlocks: removing it took the passcode, and refusing would
 * shut the user out of their log for good.
 */
export async function requestUnlock({ deviceLock }: ServiceContext): Promise<boolean> {
  return (await deviceLock.authenticate('Unlock Vialnote')) !== 'failed';
}

/** Proves that the user can unlock before the lock is turned on. */
export async function verifyDeviceLock({ deviceLock }: ServiceContext): Promise<boolean> {
  const result = await deviceLock.authenticate('Turn on the app lock');
  if (result === 'unavailable') {
    throw new UserError('the device has no passcode', {
      code: 'deviceLockUnavailable',
      userMessage: 'Set a passcode in your phone’s settings first, then turn on the app lock.',
    });
  }
  return result === 'success';
}
