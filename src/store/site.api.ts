import { deleteSite, getSiteRotation, saveSite } from '@/services/site.service';

import { api, callService } from './api';

export const siteApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSites: build.query({
      queryFn: callService(getSiteRotation),
      providesTags: ['Site', 'DoseLog'],
    }),
    saveSite: build.mutation({ queryFn: callService(saveSite), invalidatesTags: ['Site'] }),
    deleteSite: build.mutation({ queryFn: callService(deleteSite), invalidatesTags: ['Site'] }),
  }),
});

export const { useGetSitesQuery, useSaveSiteMutation, useDeleteSiteMutation } = siteApi;
