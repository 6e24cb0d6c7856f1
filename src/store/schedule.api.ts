import { countFromDose } from '@/services/countFromDose.service';
import {
  pauseSchedule,
  removePlannedStep,
  resumeSchedule,
  saveSchedule,
} from '@/services/schedule.service';

import { api, callService } from './api';

const scheduleApi = api.injectEndpoints({
  endpoints: (build) => ({
    saveSchedule: build.mutation({
      queryFn: callService(saveSchedule),
      invalidatesTags: ['Schedule'],
    }),
    removePlannedStep: build.mutation({
      queryFn: callService(removePlannedStep),
      invalidatesTags: ['Schedule'],
    }),
    pauseSchedule: build.mutation({
      queryFn: callService(pauseSchedule),
      invalidatesTags: ['Schedule'],
    }),
    resumeSchedule: build.mutation({
      queryFn: callService(resumeSchedule),
      invalidatesTags: ['Schedule'],
    }),
    countFromDose: build.mutation({
      queryFn: callService(countFromDose),
      invalidatesTags: ['Schedule'],
    }),
  }),
});

export const {
  useSaveScheduleMutation,
  useRemovePlannedStepMutation,
  usePauseScheduleMutation,
  useResumeScheduleMutation,
  useCountFromDoseMutation,
} = scheduleApi;
