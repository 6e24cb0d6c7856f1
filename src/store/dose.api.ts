import { deleteDoseLog, logDose, restoreDoseLog, updateDoseLog } from '@/services/dose.service';

import { api, callService } from './api';

const DOSE_TAGS = ['DoseLog', 'Vial'] as const;

export const doseApi = api.injectEndpoints({
  endpoints: (build) => ({
    logDose: build.mutation({ queryFn: callService(logDose), invalidatesTags: DOSE_TAGS }),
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
  useLogDoseMutation,
  useUpdateDoseLogMutation,
  useDeleteDoseLogMutation,
  useRestoreDoseLogMutation,
} = doseApi;
