import { runSync } from '@/services/sync/runSync.service';
import {
  connectSync,
  disconnectSync,
  pickSyncDirectory,
  removeSyncDevice,
  requestFullUpload,
} from '@/services/sync/syncConnection.service';
import { answerMergeOffer, getSyncStatus } from '@/services/sync/syncStatus.service';

import { api, callService, RECORD_TAGS } from './api';
import type { AppThunk } from './createAppStore';

export const syncApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSyncStatus: build.query({
      queryFn: callService(getSyncStatus),
      providesTags: ['Sync', 'Clock', 'Entitlement'],
    }),
    pickSyncDirectory: build.mutation({ queryFn: callService(pickSyncDirectory) }),
    connectSync: build.mutation({
      queryFn: callService(connectSync),
      invalidatesTags: ['Sync', 'Preferences'],
    }),
    disconnectSync: build.mutation({
      queryFn: callService(disconnectSync),
      invalidatesTags: ['Sync'],
    }),
    requestFullUpload: build.mutation({ queryFn: callService(requestFullUpload) }),
    removeSyncDevice: build.mutation({
      queryFn: callService(removeSyncDevice),
      invalidatesTags: ['Sync', ...RECORD_TAGS],
    }),
    answerMergeOffer: build.mutation({
      queryFn: callService(answerMergeOffer),
      invalidatesTags: ['Sync', 'Preferences', ...RECORD_TAGS],
    }),
  }),
});

/** Runs one pass, and refreshes the screens and reminders that depend on what it received. */
export function syncNow(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const refreshStatus = () => void dispatch(api.util.invalidateTags(['Sync']));
    const { hasChangedRecords } = await runSync(context, refreshStatus);
    if (hasChangedRecords) dispatch(api.util.invalidateTags([...RECORD_TAGS, 'Preferences']));
    refreshStatus();
  };
}

export const {
  useGetSyncStatusQuery,
  usePickSyncDirectoryMutation,
  useConnectSyncMutation,
  useDisconnectSyncMutation,
  useRequestFullUploadMutation,
  useRemoveSyncDeviceMutation,
  useAnswerMergeOfferMutation,
} = syncApi;
