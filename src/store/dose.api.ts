import { getCountFromDoseOffer } from '@/services/countFromDose.service';
import { deleteDoseLog, logDose, restoreDoseLog, updateDoseLog } from '@/services/dose.service';
import { getDoseEntry, getNearbyDose } from '@/services/doseEntry.service';

import { api, callService } from './api';

const DOSE_TAGS = ['DoseLog', 'Vial'] as const;

export const doseApi = api.injectEndpoints({
  endpoints: (build) => ({
    // These three are read once, at the moment of a tap, and so are not cached.
    getDoseEntry: build.query({ queryFn: callService(getDoseEntry), keepUnusedDataFor: 0 }),
    getNearbyDose: build.query({ queryFn: callService(getNearbyDose), keepUnusedDataFor: 0 }),
    getCountFromDoseOffer: build.query({
      queryFn: callService(getCountFromDoseOffer),
      keepUnusedDataFor: 0,
    }),
    logDose: build.mutation({
      queryFn: callService(logDose),
      invalidatesTags: DOSE_TAGS,
    }),
    updateDoseLog: build.mutation({
      queryFn: callService(updateDoseLog),
      invalidatesTags: DOSE_TAGS,
    }),
    deleteDoseLog: build.mutation({
      queryFn: callService(deleteDoseLog),
      invalidatesTags: DOSE_TAGS,
    }),
    restoreDoseLog: build.mutation({
      queryFn: callService(restoreDoseLog),
      invalidatesTags: DOSE_TAGS,
    }),
  }),
});

export const {
  useGetDoseEntryQuery,
  useLazyGetDoseEntryQuery,
  useLazyGetNearbyDoseQuery,
  useLazyGetCountFromDoseOfferQuery,
  useLogDoseMutation,
  useUpdateDoseLogMutation,
  useDeleteDoseLogMutation,
  useRestoreDoseLogMutation,
} = doseApi;
