import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';

import { Notice } from '@/components/Notice';
import { useToasts } from '@/components/overlays/ToastProvider';
import { useAdapters } from '@/store/hooks';
import {
  useGetReminderStatusQuery,
  useOpenExactAlarmSettingsMutation,
  useRebuildRemindersMutation,
  useRequestNotificationPermissionMutation,
} from '@/store/reminders.api';

/** Says why reminders may not arrive, and offers the remedy. Renders nothing while all is well. */
export function ReminderNotice() {
  const { links } = useAdapters();
  const { showError } = useToasts();
  const { problem } = useGetReminderStatusQuery(undefined, {
    selectFromResult: ({ data, isError }) => ({
      problem: isError ? ('schedulingFailed' as const) : data?.problem,
    }),
  });
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const [openExactAlarmSettings] = useOpenExactAlarmSettingsMutation();
  const [rebuildReminders] = useRebuildRemindersMutation();
  const createAction = (label: string, run: () => Promise<unknown>) => ({
    label,
    onPress: () => run().catch(showError),
  });
  if (!problem) return null;

  switch (problem) {
    case 'permissionDenied':
      return (
        <Notice
          tone="warning"
          icon={BellOff}
          title="Notifications are off"
          message="Vialnote can’t remind you of doses until you allow them in your phone’s settings."
          action={createAction('Open settings', () => links.openAppSettings())}
        />
      );
    case 'permissionUndetermined':
      return (
        <Notice
          tone="warning"
          icon={BellOff}
          title="Notifications are off"
          message="Vialnote needs your permission to remind you of doses."
          action={createAction('Allow notifications', () => requestPermission().unwrap())}
        />
      );
    case 'schedulingFailed':
      return (
        <Notice
          tone="danger"
          title="Some reminders could not be set"
          message="Your doses and logs are saved, but a reminder may not arrive."
          action={createAction('Try again', () => rebuildReminders().unwrap())}
        />
      );
    case 'inexactAlarms':
      return (
        <Notice
          tone="warning"
          icon={AlarmClock}
          title="Reminders may be late"
          message="Android can delay them by an hour or more until you allow “Alarms & reminders” for Vialnote."
          action={createAction('Allow exact alarms', () => openExactAlarmSettings().unwrap())}
        />
      );
  }
}
