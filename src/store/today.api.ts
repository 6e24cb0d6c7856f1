import type { TodayOverview } from '@/domain/today/todayOverview';
import { getTodayOverview } from '@/services/today.service';

import { api, callService } from './api';

export const todayApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTodayOverview: build.query<TodayOverview, void>({
      queryFn: callService(getTodayOverview),
      providesTags: ['Clock', 'Compound', 'Schedule', 'DoseLog', 'Preferences'],
    }),
  }),
});

export const { useGetTodayOverviewQuery } = todayApi;
