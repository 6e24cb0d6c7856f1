import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import {
  NOTIFICATION_ACTION_LABELS,
  type NotificationRequest,
  type NotificationResponse,
} from '@/domain/reminders/notificationRequest';
import { appForegrounded } from '@/store/lifecycleActions';
import { useGetReminderStatusQuery } from '@/store/reminders.api';

import type { DevEnvironment } from '../DevEnvironment';
import { FakeNotifications, listNotificationActions } from '../fakes/FakeNotifications';

const COLLAPSED_COUNT = 3;
const ACTION_LABELS = { open: 'Tap', ...NOTIFICATION_ACTION_LABELS };

const FAULTS: Record<string, Partial<FakeNotifications>> = {
  'No fault': {},
  'Permission denied': { permission: 'denied' },
  'No exact alarms': { areExactAlarmsAllowed: false },
  'Scheduling fails': { scheduleError: new Error('scheduling failure forced by the dev panel') },
};
const HEALTHY_STATE = { permission: 'granted', areExactAlarmsAllowed: true, scheduleError: null };

/** On a phone the notifications are real, so this only lists them. */
export function NotificationsSection({
  store,
  adapters: { notifications, clock },
}: DevEnvironment) {
  const [requests, setRequests] = useState<NotificationRequest[]>([]);
  const [isExpanded, setIsExpanded] = useState(false);
  const fake = notifications instanceof FakeNotifications ? notifications : null;
  // The status is fetched again after each reconciliation.
  const { fulfilledTimeStamp } = useGetReminderStatusQuery();

  useEffect(() => {
    void notifications.listPending().then(setRequests);
  }, [notifications, fulfilledTimeStamp]);

  function sendResponse(response: NotificationResponse) {
    const fireAt = new Date(response.request.fireAt);
    if (fireAt > clock.getNow()) vialnoteDev.setNow(fireAt);
    fake?.sendResponse(response);
  }

  function forceFault(fault: Partial<FakeNotifications>) {
    Object.assign(notifications, HEALTHY_STATE, fault);
    store.dispatch(appForegrounded());
  }

  return (
    <View className="gap-1.5">
      <SectionTitle title={`Pending notifications: ${requests.length}`} />
      {fake && (
        <ChipGroup>
          {Object.entries(FAULTS).map(([label, fault]) => (
            <Chip key={label} role="button" label={label} onPress={() => forceFault(fault)} />
          ))}
        </ChipGroup>
      )}
      {requests.slice(0, isExpanded ? undefined : COLLAPSED_COUNT).map((request) => (
        <Card key={request.id} className="gap-1">
          <Text variant="caption">{new Date(request.fireAt).toLocaleString()}</Text>
          <Text variant="strong">{request.title}</Text>
          <Text variant="secondary">{request.body}</Text>
          {fake && (
            <ChipGroup>
              {(['open', ...listNotificationActions(request)] as const).map((action) => (
                <Chip
                  key={action}
                  role="button"
                  label={ACTION_LABELS[action]}
                  onPress={() => sendResponse({ action, request })}
                />
              ))}
            </ChipGroup>
          )}
        </Card>
      ))}
      {!isExpanded && requests.length > COLLAPSED_COUNT && (
        <Chip role="button" label="Show all" onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}
