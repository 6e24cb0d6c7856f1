import { findEarliestRecordDate, shareReport } from '@/services/report.service';

import { api, callService } from './api';

const reportApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEarliestRecordDate: build.query({
      queryFn: callService(findEarliestRecordDate),
      providesTags: ['Schedule', 'DoseLog', 'Biometric', 'Lab'],
    }),
    shareReport: build.mutation({ queryFn: callService(shareReport) }),
  }),
});

export const { useGetEarliestRecordDateQuery, useShareReportMutation } = reportApi;
