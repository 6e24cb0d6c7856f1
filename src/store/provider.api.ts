import type { Consent } from '@/domain/advisor/consent';
import type { ProviderConfig } from '@/domain/advisor/providerConfig';
import { getConsent, grantConsent, withdrawConsent } from '@/services/advisor/consent.service';
import { removeProvider, saveProvider } from '@/services/advisor/provider.service';
import { listModels, testProvider } from '@/services/advisor/providerRequest.service';
import {
  getProviderConfig,
  storedProviderSettings,
  type ProviderSettings,
} from '@/services/advisor/providerSettings';
import type { ServiceContext } from '@/services/context';

import { api, callService } from './api';

interface ProviderStatus {
  /** Null until the user has chosen a provider. */
  config: ProviderConfig | null;
  savedConfigs: ProviderSettings['configs'];
  consent: Consent | null;
}

function getProviderStatus(context: ServiceContext): ProviderStatus {
  return {
    config: getProviderConfig(context),
    savedConfigs: storedProviderSettings.read(context).configs,
    consent: getConsent(context),
  };
}

export const providerApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProviderStatus: build.query({
      queryFn: callService(getProviderStatus),
      providesTags: ['Provider', 'Consent'],
    }),
    saveProvider: build.mutation({
      queryFn: callService(saveProvider),
      invalidatesTags: ['Provider', 'Consent'],
    }),
    removeProvider: build.mutation({
      queryFn: callService(removeProvider),
      invalidatesTags: ['Provider', 'Consent'],
    }),
    grantConsent: build.mutation({
      queryFn: callService(grantConsent),
      invalidatesTags: ['Consent'],
    }),
    withdrawConsent: build.mutation({
      queryFn: callService(withdrawConsent),
      invalidatesTags: ['Consent'],
    }),
    testProvider: build.mutation({ queryFn: callService(testProvider) }),
    listModels: build.mutation({ queryFn: callService(listModels) }),
  }),
});

export const {
  useGetProviderStatusQuery,
  useSaveProviderMutation,
  useRemoveProviderMutation,
  useGrantConsentMutation,
  useWithdrawConsentMutation,
  useTestProviderMutation,
  useListModelsMutation,
} = providerApi;
