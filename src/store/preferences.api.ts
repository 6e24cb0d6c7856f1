import { getPreferences, updatePreferences } from '@/services/preferences.service';

import { api, callService } from './api';

const preferencesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPreferences: build.query({
      queryFn: callService(getPreferences),
      providesTags: ['Preferences'],
    }),
    updatePreferences: build.mutation({
      queryFn: callService(updatePreferences),
      invalidatesTags: ['Preferences'],
    }),
  }),
});

export const { useGetPreferencesQuery, useUpdatePreferencesMutation } = preferencesApi;
