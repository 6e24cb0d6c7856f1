import type { NotificationResponse } from '@/domain/reminders/notificationRequest';
import type { NotificationPermission } from '@/platform/notifications';
import {
  resolveNotificationResponse,
  type ResponseOutcome,
} from '@/services/notificationResponse.service';
import { reconcileReminders } from '@/services/reconcileReminders.service';
import {
  getReminderStatus,
  openExactAlarmSettings,
  requestNotificationPermission,
  sendTestReminder,
  type ReminderStatus,
} from '@/services/reminder.service';

import { api, callService } from './api';

const remindersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReminderStatus: build.query<ReminderStatus, void>({
      queryFn: callService(getReminderStatus),
      providesTags: ['Reminders', 'Preferences', 'Clock'],
    }),
    requestNotificationPermission: build.mutation<NotificationPermission, void>({
      queryFn: callService(requestNotificationPermission),
      invalidatesTags: ['Reminders'],
    }),
    openExactAlarmSettings: build.mutation<void, void>({
      queryFn: callService(openExactAlarmSettings),
    }),
    rebuildReminders: build.mutation<void, void>({
      queryFn: callService((context) => reconcileReminders(context, { isFullRebuild: true })),
      invalidatesTags: ['Reminders'],
    }),
    sendTestReminder: build.mutation<void, void>({
      queryFn: callService(sendTestReminder),
    }),
    resolveNotificationResponse: build.mutation<ResponseOutcome, NotificationResponse>({
      queryFn: callService(resolveNotificationResponse),
    }),
  }),
});

export const {
  useGetReminderStatusQuery,
  useOpenExactAlarmSettingsMutation,
  useRebuildRemindersMutation,
  useRequestNotificationPermissionMutation,
  useResolveNotificationResponseMutation,
  useSendTestReminderMutation,
} = remindersApi;
