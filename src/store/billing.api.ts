import {
  listProducts,
  openSubscriptionManagement,
  purchasePlan,
  restorePurchases,
} from '@/services/billing.service';

import { api, callService } from './api';
import { ENTITLEMENT_CHANGE_TAGS } from './entitlement.api';

const billingApi = api.injectEndpoints({
  endpoints: (build) => ({
    listProducts: build.query({
      queryFn: callService(listProducts),
      // Prices and trial eligibility must be current each time the paywall opens.
      keepUnusedDataFor: 0,
    }),
    purchasePlan: build.mutation({
      queryFn: callService(purchasePlan),
      invalidatesTags: ENTITLEMENT_CHANGE_TAGS,
    }),
    restorePurchases: build.mutation({
      queryFn: callService(restorePurchases),
      invalidatesTags: ENTITLEMENT_CHANGE_TAGS,
    }),
    openSubscriptionManagement: build.mutation({
      queryFn: callService(openSubscriptionManagement),
    }),
  }),
});

export const {
  useListProductsQuery,
  usePurchasePlanMutation,
  useRestorePurchasesMutation,
  useOpenSubscriptionManagementMutation,
} = billingApi;
