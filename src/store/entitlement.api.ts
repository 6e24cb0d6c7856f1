import { chooseUnlockedCompound, listCompoundLocks } from '@/services/compoundLock.service';
import { getEntitlement } from '@/services/entitlement.service';

import { api, callService } from './api';

/** Locks change what compound, schedule and dose queries return. */
export const ENTITLEMENT_CHANGE_TAGS = ['Entitlement', 'Compound', 'Schedule'] as const;

const entitlementApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEntitlement: build.query({
      queryFn: callService(getEntitlement),
      providesTags: ['Entitlement'],
    }),
    listCompoundLocks: build.query({
      queryFn: callService(listCompoundLocks),
      providesTags: ['Entitlement', 'Compound', 'DoseLog'],
    }),
    chooseUnlockedCompound: build.mutation({
      queryFn: callService(chooseUnlockedCompound),
      invalidatesTags: ENTITLEMENT_CHANGE_TAGS,
    }),
  }),
});

export const {
  useGetEntitlementQuery,
  useListCompoundLocksQuery,
  useChooseUnlockedCompoundMutation,
} = entitlementApi;
