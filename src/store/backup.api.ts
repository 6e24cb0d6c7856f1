import { getLastBackupDate, shareBackup } from '@/services/backup/backup.service';
import { closeBackup, openBackup, restoreBackup } from '@/services/backup/restore.service';
import { eraseAllData } from '@/services/erase.service';

import { ALL_TAGS, api, callService } from './api';
import type { AppThunk } from './createAppStore';

const backupApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLastBackupDate: build.query({
      queryFn: callService(getLastBackupDate),
      providesTags: ['Backup'],
    }),
    shareBackup: build.mutation({ queryFn: callService(shareBackup), invalidatesTags: ['Backup'] }),
    openBackup: build.mutation({ queryFn: callService(openBackup) }),
    restoreBackup: build.mutation({
      queryFn: callService(restoreBackup),
      invalidatesTags: ALL_TAGS,
    }),
    eraseAllData: build.mutation({ queryFn: callService(eraseAllData), invalidatesTags: ALL_TAGS }),
  }),
});

export const releaseBackup = (): AppThunk => (_dispatch, _getState, context) =>
  closeBackup(context);

export const {
  useGetLastBackupDateQuery,
  useShareBackupMutation,
  useOpenBackupMutation,
  useRestoreBackupMutation,
  useEraseAllDataMutation,
} = backupApi;
