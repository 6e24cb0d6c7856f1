import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  getNotificationCategory,
  NOTIFICATION_ACTION_LABELS,
  NOTIFICATION_CATEGORIES,
  notificationRequestSchema,
  type NotificationAction,
  type NotificationRequest,
} from '@/domain/reminders/notificationRequest';

import { canScheduleExactAlarms } from '../../../modules/exact-alarm';
import type { NotificationPermission, Notifications } from '../notifications';

const { AndroidImportance, SchedulableTriggerInputTypes } = ExpoNotifications;

// Android does not let an app raise a channel's importance after creating it.
const CHANNELS = {
  doses: { name: 'Dose reminders', importance: AndroidImportance.HIGH },
  stock: { name: 'Stock alerts', importance: AndroidImportance.DEFAULT },
};

async function registerChannelsAndCategories() {
  if (Platform.OS === 'android') {
    for (const [channelId, channel] of Object.entries(CHANNELS)) {
      await ExpoNotifications.setNotificationChannelAsync(channelId, channel);
    }
  }
  for (const [categoryId, actions] of Object.entries(NOTIFICATION_CATEGORIES)) {
    await ExpoNotifications.setNotificationCategoryAsync(
      categoryId,
      actions.map((action) => ({
        identifier: action,
        buttonTitle: NOTIFICATION_ACTION_LABELS[action],
        // iOS treats a missing value as false, and can lose a response that does not open the app.
        options: { opensAppToForeground: true },
      })),
    );
  }
}

function buildTrigger(request: NotificationRequest): ExpoNotifications.NotificationTriggerInput {
  const date = new Date(request.fireAt);
  if (Platform.OS === 'ios' && request.trigger === 'wallClock') {
    // Without `timezone`, iOS follows the device's wall clock. Android has no calendar trigger.
    return {
      type: SchedulableTriggerInputTypes.CALENDAR,
      year: date.getFullYear(),
      month: date.getMonth() + 1,
      day: date.getDate(),
      hour: date.getHours(),
      minute: date.getMinutes(),
    };
  }
  const channelId: keyof typeof CHANNELS = request.kind === 'stock' ? 'stock' : 'doses';
  return { type: SchedulableTriggerInputTypes.DATE, date, channelId };
}

function buildContent(request: NotificationRequest): ExpoNotifications.NotificationContentInput {
  const categoryIdentifier = getNotificationCategory(request);
  return {
    title: request.title,
    body: request.body,
    data: request,
    sound: true,
    interruptionLevel: request.kind === 'stock' ? 'active' : 'timeSensitive',
    ...(categoryIdentifier && { categoryIdentifier }),
  };
}

/** Omits notifications that `schedule` did not create, such as a foreground service's. */
function parseRequests(nativeRequests: ExpoNotifications.NotificationRequest[]) {
  return nativeRequests.flatMap(
    ({ content }) => notificationRequestSchema.safeParse(content.data).data ?? [],
  );
}

/** Android lets the user switch off one channel while the app keeps its permission. */
async function isDoseChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync('doses');
  return channel?.importance === AndroidImportance.NONE;
}

async function resolvePermission({
  status,
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): Promise<NotificationPermission> {
  if (status === ExpoNotifications.PermissionStatus.GRANTED) {
    return (await isDoseChannelBlocked()) ? 'denied' : 'granted';
  }
  // Android 13 reports `denied` before the first prompt, and `granted: true` with `denied` when
  // the permission is held but notifications are switched off.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function isNotificationAction(identifier: string): identifier is NotificationAction {
  return identifier in NOTIFICATION_ACTION_LABELS;
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that arrives in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let registration: Promise<void> | undefined;
  function ensureRegistered() {
    registration ??= registerChannelsAndCategories().catch((error: unknown) => {
      registration = undefined;
      throw error;
    });
    return registration;
  }
  let lastResponseKey: string | undefined;

  return {
    getPermission: async () => resolvePermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await ensureRegistered();
      return resolvePermission(await ExpoNotifications.requestPermissionsAsync());
    },
    canScheduleExactAlarms: () => Platform.OS !== 'android' || canScheduleExactAlarms(),
    async openExactAlarmSettings() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${applicationId}`,
      });
    },
    async schedule(request) {
      await ensureRegistered();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: request.id,
        content: buildContent(request),
        trigger: buildTrigger(request),
      });
    },
    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    listPending: async () =>
      parseRequests(await ExpoNotifications.getAllScheduledNotificationsAsync()),
    async listPresented() {
      const notifications = await ExpoNotifications.getPresentedNotificationsAsync();
      return parseRequests(notifications.map(({ request }) => request));
    },
    dismiss: (id) => ExpoNotifications.dismissNotificationAsync(id),
    addResponseListener(listener) {
      function deliverResponse(response: ExpoNotifications.NotificationResponse) {
        ExpoNotifications.clearLastNotificationResponse();
        const { actionIdentifier, notification } = response;
        // A response can arrive both as an event and as the last response.
        const responseKey = `${notification.request.identifier}/${notification.date}/${actionIdentifier}`;
        if (responseKey === lastResponseKey) return;
        lastResponseKey = responseKey;
        const action = isNotificationAction(actionIdentifier) ? actionIdentifier : 'open';
        const [request] = parseRequests([notification.request]);
        if (request) listener({ action, request });
      }
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(deliverResponse);
      const lastResponse = ExpoNotifications.getLastNotificationResponse();
      if (lastResponse) deliverResponse(lastResponse);
      return () => subscription.remove();
    },
  };
}
