import {
  countExportRecords,
  exportSpreadsheet,
  shareSampleSpreadsheet,
} from '@/services/export.service';

import { api, callService } from './api';

const exportApi = api.injectEndpoints({
  endpoints: (build) => ({
    countExportRecords: build.query({
      queryFn: callService(countExportRecords),
      providesTags: ['Compound', 'DoseLog', 'Biometric', 'Lab'],
    }),
    exportSpreadsheet: build.mutation({ queryFn: callService(exportSpreadsheet) }),
    shareSampleSpreadsheet: build.mutation({ queryFn: callService(shareSampleSpreadsheet) }),
  }),
});

export const {
  useCountExportRecordsQuery,
  useExportSpreadsheetMutation,
  useShareSampleSpreadsheetMutation,
} = exportApi;
