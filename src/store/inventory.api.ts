import type { LocalDate } from '@/domain/time/localDate';
import {
  getStockSummary,
  getVialDetail,
  listPastVials,
  listStockSummaries,
} from '@/services/inventory.service';
import {
  activateVial,
  addVials,
  correctVial,
  deleteVial,
  discardVial,
  updateVial,
} from '@/services/vial.service';

import { api, callService } from './api';

const SUMMARY_TAGS = [
  'Vial',
  'Compound',
  'Schedule',
  'DoseLog',
  'Preferences',
  'Entitlement',
] as const;

// A compound's unit is fixed once it has vials.
const VIAL_TAGS = ['Vial', 'Compound'] as const;

export const inventoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    // The argument is today's date. It renews the forecast at midnight instead of every minute.
    listStockSummaries: build.query({
      queryFn: callService((context, _today: LocalDate) => listStockSummaries(context)),
      providesTags: SUMMARY_TAGS,
    }),
    getStockSummary: build.query({
      queryFn: callService(getStockSummary),
      providesTags: [...SUMMARY_TAGS, 'Clock'],
    }),
    listPastVials: build.query({ queryFn: callService(listPastVials), providesTags: ['Vial'] }),
    getVialDetail: build.query({ queryFn: callService(getVialDetail), providesTags: VIAL_TAGS }),
    addVials: build.mutation({ queryFn: callService(addVials), invalidatesTags: VIAL_TAGS }),
    updateVial: build.mutation({ queryFn: callService(updateVial), invalidatesTags: ['Vial'] }),
    activateVial: build.mutation({ queryFn: callService(activateVial), invalidatesTags: ['Vial'] }),
    correctVial: build.mutation({ queryFn: callService(correctVial), invalidatesTags: ['Vial'] }),
    discardVial: build.mutation({ queryFn: callService(discardVial), invalidatesTags: ['Vial'] }),
    deleteVial: build.mutation({ queryFn: callService(deleteVial), invalidatesTags: VIAL_TAGS }),
  }),
});

export const {
  useListStockSummariesQuery,
  useGetStockSummaryQuery,
  useListPastVialsQuery,
  useGetVialDetailQuery,
  useAddVialsMutation,
  useUpdateVialMutation,
  useActivateVialMutation,
  useCorrectVialMutation,
  useDiscardVialMutation,
  useDeleteVialMutation,
} = inventoryApi;
