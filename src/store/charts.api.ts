import { getBiometricChart } from '@/services/biometricChart.service';
import { getDoseChanges } from '@/services/doseChanges.service';

import { api, callService } from './api';

export const chartsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBiometricChart: build.query({
      queryFn: callService(getBiometricChart),
      providesTags: ['Biometric', 'Preferences'],
    }),
    getDoseChanges: build.query({
      queryFn: callService(getDoseChanges),
      providesTags: ['Compound', 'Schedule', 'DoseLog', 'Preferences'],
    }),
  }),
});

export const { useGetBiometricChartQuery, useGetDoseChangesQuery } = chartsApi;
