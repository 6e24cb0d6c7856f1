import {
  getHistoryMonth,
  getHistoryOverview,
  getLogPage,
  getRecentAdherence,
  type HistoryFilter,
  type LogPage,
} from '@/services/history.service';

import { api, callService } from './api';

const DOSE_STATE_TAGS = ['DoseLog', 'Schedule', 'Preferences', 'Clock'] as const;

export const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHistoryOverview: build.query({
      queryFn: callService(getHistoryOverview),
      providesTags: ['Compound', 'Biometric'],
    }),
    getHistoryMonth: build.query({
      queryFn: callService(getHistoryMonth),
      providesTags: DOSE_STATE_TAGS,
    }),
    getRecentAdherence: build.query({
      queryFn: callService(getRecentAdherence),
      providesTags: DOSE_STATE_TAGS,
    }),
    listLogPages: build.infiniteQuery<LogPage, HistoryFilter, LogPage['nextCursor']>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      queryFn: ({ queryArg, pageParam }, queryApi) =>
        callService(getLogPage)({ ...queryArg, cursor: pageParam }, queryApi),
      providesTags: ['DoseLog'],
    }),
  }),
});

export const {
  useGetHistoryOverviewQuery,
  useGetHistoryMonthQuery,
  useGetRecentAdherenceQuery,
  useListLogPagesInfiniteQuery,
} = historyApi;
