import { createSlice } from '@reduxjs/toolkit';

/** `suspended` is the time behind a system screen, until the return shows whether it timed out. */
type LockStatus = 'locked' | 'suspended' | 'unlocked';

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState: 'locked' as LockStatus,
  reducers: {
    appLocked: (): LockStatus => 'locked',
    appUnlocked: (): LockStatus => 'unlocked',
    appSuspended: (status) => (status === 'unlocked' ? 'suspended' : status),
    appResumed: (status) => (status === 'suspended' ? 'unlocked' : status),
  },
});

export const { appLocked, appUnlocked, appSuspended, appResumed } = appLockSlice.actions;
