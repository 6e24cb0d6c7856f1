import {
  createBiometric,
  deleteBiometric,
  getBiometricOverview,
  listBiometricsByDate,
  listLatestBiometrics,
  restoreBiometric,
  updateBiometric,
} from '@/services/biometrics.service';

import { api, callService } from './api';

const biometricsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBiometricOverview: build.query({
      queryFn: callService(getBiometricOverview),
      providesTags: ['Biometric'],
    }),
    listLatestBiometrics: build.query({
      queryFn: callService(listLatestBiometrics),
      providesTags: ['Biometric'],
    }),
    listBiometricsByDate: build.query({
      queryFn: callService(listBiometricsByDate),
      providesTags: ['Biometric'],
    }),
    createBiometric: build.mutation({
      queryFn: callService(createBiometric),
      invalidatesTags: ['Biometric'],
    }),
    updateBiometric: build.mutation({
      queryFn: callService(updateBiometric),
      invalidatesTags: ['Biometric'],
    }),
    deleteBiometric: build.mutation({
      queryFn: callService(deleteBiometric),
      invalidatesTags: ['Biometric'],
    }),
    restoreBiometric: build.mutation({
      queryFn: callService(restoreBiometric),
      invalidatesTags: ['Biometric'],
    }),
  }),
});

export const {
  useGetBiometricOverviewQuery,
  useListLatestBiometricsQuery,
  useListBiometricsByDateQuery,
  useCreateBiometricMutation,
  useUpdateBiometricMutation,
  useDeleteBiometricMutation,
  useRestoreBiometricMutation,
} = biometricsApi;
