import { requestUnlock, verifyDeviceLock } from '@/services/appLock.service';

import { api, callService } from './api';

export const { useRequestUnlockMutation, useVerifyDeviceLockMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    requestUnlock: build.mutation({ queryFn: callService(requestUnlock) }),
    verifyDeviceLock: build.mutation({ queryFn: callService(verifyDeviceLock) }),
  }),
});
