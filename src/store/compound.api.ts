import {
  archiveCompound,
  createCompound,
  listCompounds,
  restoreCompound,
  updateCompound,
} from '@/services/compound.service';
import { getCompoundDetail, listCompoundOverviews } from '@/services/compoundOverview.service';

import { api, callService } from './api';

/** Archiving pauses the schedule, and any change of the active compounds can move the locks. */
const COMPOUND_CHANGE_TAGS = ['Compound', 'Schedule', 'Entitlement'] as const;
const OVERVIEW_TAGS = [...COMPOUND_CHANGE_TAGS, 'DoseLog', 'Vial', 'Preferences', 'Clock'] as const;

const compoundApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCompounds: build.query({
      queryFn: callService(listCompounds),
      providesTags: ['Compound'],
    }),
    listCompoundOverviews: build.query({
      queryFn: callService(listCompoundOverviews),
      providesTags: OVERVIEW_TAGS,
    }),
    getCompoundDetail: build.query({
      queryFn: callService(getCompoundDetail),
      providesTags: OVERVIEW_TAGS,
    }),
    createCompound: build.mutation({
      queryFn: callService(createCompound),
      invalidatesTags: COMPOUND_CHANGE_TAGS,
    }),
    updateCompound: build.mutation({
      queryFn: callService(updateCompound),
      invalidatesTags: COMPOUND_CHANGE_TAGS,
    }),
    archiveCompound: build.mutation({
      queryFn: callService(archiveCompound),
      invalidatesTags: COMPOUND_CHANGE_TAGS,
    }),
    restoreCompound: build.mutation({
      queryFn: callService(restoreCompound),
      invalidatesTags: COMPOUND_CHANGE_TAGS,
    }),
  }),
});

export const {
  useListCompoundsQuery,
  useListCompoundOverviewsQuery,
  useGetCompoundDetailQuery,
  useCreateCompoundMutation,
  useUpdateCompoundMutation,
  useArchiveCompoundMutation,
  useRestoreCompoundMutation,
} = compoundApi;
