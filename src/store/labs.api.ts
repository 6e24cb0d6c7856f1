import {
  getMarkerDetail,
  listLatestMarkers,
  renameMarker,
  resetMarkerName,
} from '@/services/labMarkers.service';
import {
  createLabReport,
  deleteLabReport,
  getLabReport,
  listLabReports,
  updateLabReport,
} from '@/services/labs.service';

import { api, callService } from './api';

export const labsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listLabReports: build.query({ queryFn: callService(listLabReports), providesTags: ['Lab'] }),
    getLabReport: build.query({ queryFn: callService(getLabReport), providesTags: ['Lab'] }),
    listLatestMarkers: build.query({
      queryFn: callService(listLatestMarkers),
      providesTags: ['Lab'],
    }),
    getMarkerDetail: build.query({
      queryFn: callService(getMarkerDetail),
      providesTags: ['Lab', 'DoseLog', 'Compound'],
    }),
    createLabReport: build.mutation({
      queryFn: callService(createLabReport),
      invalidatesTags: ['Lab'],
    }),
    updateLabReport: build.mutation({
      queryFn: callService(updateLabReport),
      invalidatesTags: ['Lab'],
    }),
    deleteLabReport: build.mutation({
      queryFn: callService(deleteLabReport),
      invalidatesTags: ['Lab'],
    }),
    renameMarker: build.mutation({ queryFn: callService(renameMarker), invalidatesTags: ['Lab'] }),
    resetMarkerName: build.mutation({
      queryFn: callService(resetMarkerName),
      invalidatesTags: ['Lab'],
    }),
  }),
});

export const {
  useListLabReportsQuery,
  useGetLabReportQuery,
  useListLatestMarkersQuery,
  useGetMarkerDetailQuery,
  useCreateLabReportMutation,
  useUpdateLabReportMutation,
  useDeleteLabReportMutation,
  useRenameMarkerMutation,
  useResetMarkerNameMutation,
} = labsApi;
