import { toLocalDate } from '@/domain/time/localDate';
import { checkDatabase, saveDatabaseCopy } from '@/services/recovery.service';

import { api, callService } from './api';

const appApi = api.injectEndpoints({
  endpoints: (build) => ({
    checkDatabase: build.query({ queryFn: callService(checkDatabase) }),
    saveDatabaseCopy: build.mutation({ queryFn: callService(saveDatabaseCopy) }),
    getTodayDate: build.query({
      queryFn: callService(({ clock }) => toLocalDate(clock.getNow())),
      providesTags: ['Clock'],
    }),
    getLocaleSettings: build.query({
      queryFn: callService(({ locale }) => locale.getSettings()),
      providesTags: ['Locale'],
    }),
  }),
});

export const {
  useCheckDatabaseQuery,
  useSaveDatabaseCopyMutation,
  useGetTodayDateQuery,
  useGetLocaleSettingsQuery,
} = appApi;
