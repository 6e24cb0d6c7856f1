import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { api } from './api';

/** Tags whose invalidation refreshes a status without any stored data having changed. */
const STATUS_TAGS: unknown[] = ['Clock', 'Locale', 'Reminders', 'Sync'];

/** Dispatched once the database is open and the first screen has mounted. */
export const appLaunched = createAction('app/launched');

/** Dispatched on each return to the foreground. */
export const appForegrounded = createAction('app/foregrounded');

/** Matches every successful mutation, and every invalidation dispatched outside of one. */
export function isDataChangeAction(action: UnknownAction): boolean {
  if (api.util.invalidateTags.match(action)) {
    return action.payload.some((tag) => !STATUS_TAGS.includes(tag));
  }
  return action.type === `${api.reducerPath}/executeMutation/fulfilled`;
}
