import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { ServiceContext } from '@/services/context';
import { describeError, type ErrorDescription } from '@/services/describeError';

/** Tags of data that import, restore and sync can change. */
export const RECORD_TAGS = [
  'Compound',
  'Schedule',
  'DoseLog',
  'Site',
  'Vial',
  'Biometric',
  'Lab',
  'Conversation',
  'Memory',
] as const;

export const ALL_TAGS = [
  ...RECORD_TAGS,
  'Backup',
  /** Provided by queries that read the time. Invalidated every minute and on foreground. */
  'Clock',
  'Consent',
  'Entitlement',
  'Locale',
  'Preferences',
  'Provider',
  'Reminders',
  'Sync',
] as const;

/** Each area injects its endpoints from its own `*.api.ts`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ErrorDescription>(),
  tagTypes: ALL_TAGS,
  // The default defers invalidation until no mutation is pending, so a running import or
  // purchase would keep Today stale.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Adapts a service function to an endpoint's `queryFn`. */
export function callService<Result, Argument = void>(
  service: (context: ServiceContext, argument: Argument) => Result | Promise<Result>,
) {
  return async (
    argument: NoInfer<Argument>,
    { extra }: BaseQueryApi,
  ): Promise<{ data: Result } | { error: ErrorDescription }> => {
    try {
      // RTK Query rejects undefined as data.
      const data = (await service(extra as ServiceContext, argument)) ?? null;
      return { data: data as Result };
    } catch (error) {
      return { error: describeError(error) };
    }
  };
}
