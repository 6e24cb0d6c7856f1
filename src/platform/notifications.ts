import type {
  NotificationRequest,
  NotificationResponse,
} from '@/domain/reminders/notificationRequest';

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications only. The app never registers for push. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** False while Android withholds SCHEDULE_EXACT_ALARM. Always true on iOS. */
  canScheduleExactAlarms(): boolean;
  openExactAlarmSettings(): Promise<void>;
  /** Replaces the pending request that has the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  listPending(): Promise<NotificationRequest[]>;
  /** The delivered notifications that the notification centre still shows. */
  listPresented(): Promise<NotificationRequest[]>;
  dismiss(id: string): Promise<void>;
  /**
   * Also delivers the latest response that arrived while no listener was attached, such as the
   * one that launched the app. Returns a function that removes the listener.
   */
  addResponseListener(listener: (response: NotificationResponse) => void): () => void;
}
