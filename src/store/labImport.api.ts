import {
  extractLabPage,
  findDuplicateReport,
  getLabOriginal,
  saveImportedReport,
} from '@/services/labImport.service';
import {
  pickPdf,
  pickPhotos,
  renderPdfPage,
  requestCameraAccess,
  takePhoto,
} from '@/services/labPages.service';

import { api, callService } from './api';

const labImportApi = api.injectEndpoints({
  endpoints: (build) => ({
    pickPdf: build.mutation({ queryFn: callService(pickPdf) }),
    pickPhotos: build.mutation({ queryFn: callService(pickPhotos) }),
    requestCameraAccess: build.mutation({ queryFn: callService(requestCameraAccess) }),
    takePhoto: build.mutation({ queryFn: callService(takePhoto) }),
    // A rendered page is hundreds of kilobytes.
    renderPdfPage: build.query({ queryFn: callService(renderPdfPage), keepUnusedDataFor: 0 }),
    extractLabPage: build.mutation({ queryFn: callService(extractLabPage) }),
    findDuplicateReport: build.query({
      queryFn: callService(findDuplicateReport),
      keepUnusedDataFor: 0,
    }),
    saveImportedReport: build.mutation({
      queryFn: callService(saveImportedReport),
      invalidatesTags: ['Lab'],
    }),
    getLabOriginal: build.query({
      queryFn: callService(getLabOriginal),
      providesTags: ['Lab', 'Sync'],
    }),
  }),
});

export const {
  usePickPdfMutation,
  usePickPhotosMutation,
  useRequestCameraAccessMutation,
  useTakePhotoMutation,
  useRenderPdfPageQuery,
  useExtractLabPageMutation,
  useFindDuplicateReportQuery,
  useLazyFindDuplicateReportQuery,
  useSaveImportedReportMutation,
  useGetLabOriginalQuery,
} = labImportApi;
