import {
  archiveCompound,
  createCompound,
  listCompounds,
  restoreCompound,
  updateCompound,
} from '@/services/compound.service';

import { api, callService } from './api';

/** Archiving pauses the schedule, and any change of the active compounds can move the locks. */
const COMPOUND_CHANGE_TAGS = ['Compound', 'Schedule', 'Entitlement'] as const;

export const compoundApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCompounds: build.query({
      queryFn: callService(listCompounds),
      providesTags: ['Compound'],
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
  useCreateCompoundMutation,
  useUpdateCompoundMutation,
  useArchiveCompoundMutation,
  useRestoreCompoundMutation,
} = compoundApi;
