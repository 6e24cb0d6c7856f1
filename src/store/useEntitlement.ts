import { useStore } from 'react-redux';

import type { Entitlement } from '@/domain/entitlement/entitlement';
import { getEntitlement } from '@/services/entitlement.service';

import type { AppStore } from './createAppStore';
import { useGetEntitlementQuery } from './entitlement.api';

/** Reads the cache directly until the query has data, so that a paid area never flashes as locked. */
export function useEntitlement(): Entitlement {
  const { context } = useStore() as AppStore;
  return useGetEntitlementQuery().data ?? getEntitlement(context);
}
