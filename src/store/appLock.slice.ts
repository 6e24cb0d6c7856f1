import { createSlice } from '@reduxjs/toolkit';

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState: { isUnlocked: false },
  reducers: {
    appLocked: () => ({ isUnlocked: false }),
    appUnlocked: () => ({ isUnlocked: true }),
  },
});

export const { appLocked, appUnlocked } = appLockSlice.actions;
