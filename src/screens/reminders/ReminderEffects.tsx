import { useNotificationResponses } from './hooks/useNotificationResponses';
import { useTimeZoneReload } from './hooks/useTimeZoneReload';

/** Renders nothing. Mounted beside the tabs, whose sheet host and navigation it uses. */
export function ReminderEffects() {
  useNotificationResponses();
  useTimeZoneReload();
  return null;
}
