import {
  getNotificationCategory,
  MAX_PENDING_NOTIFICATIONS,
  NOTIFICATION_CATEGORIES,
  type NotificationAction,
  type NotificationRequest,
  type NotificationResponse,
} from '@/domain/reminders/notificationRequest';
import type { Clock } from '@/platform/clock';
import type { NotificationPermission, Notifications } from '@/platform/notifications';

export function listNotificationActions(
  request: NotificationRequest,
): readonly NotificationAction[] {
  const category = getNotificationCategory(request);
  return category ? NOTIFICATION_CATEGORIES[category] : [];
}

/** A notification centre in memory. A request is delivered once the clock passes its `fireAt`. */
export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'granted';
  /** What the user answers when the system prompt is shown. */
  promptAnswer: NotificationPermission = 'granted';
  areExactAlarmsAllowed = true;
  exactAlarmSettingsOpenCount = 0;
  /** While set, `schedule` rejects with it. */
  scheduleError: Error | null = null;

  private readonly pendingRequests = new Map<string, NotificationRequest>();
  private readonly presentedRequests = new Map<string, NotificationRequest>();
  private readonly listeners = new Set<(response: NotificationResponse) => void>();
  private undeliveredResponse: NotificationResponse | null = null;

  constructor(private readonly clock: Clock) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  canScheduleExactAlarms() {
    return this.areExactAlarmsAllowed;
  }

  async openExactAlarmSettings() {
    this.exactAlarmSettingsOpenCount += 1;
  }

  async schedule(request: NotificationRequest) {
    if (this.scheduleError) throw this.scheduleError;
    if (this.isDue(request)) throw new Error(`fireAt ${request.fireAt} is not in the future`);
    this.deliverDueRequests();
    const isAddition = !this.pendingRequests.has(request.id);
    if (isAddition && this.pendingRequests.size >= MAX_PENDING_NOTIFICATIONS) {
      throw new Error(`${request.id} exceeds ${MAX_PENDING_NOTIFICATIONS} pending requests`);
    }
    this.pendingRequests.set(request.id, request);
  }

  async cancel(id: string) {
    this.deliverDueRequests();
    this.pendingRequests.delete(id);
  }

  /** In order of delivery. */
  async listPending() {
    this.deliverDueRequests();
    return [...this.pendingRequests.values()].sort(
      (left, right) => Date.parse(left.fireAt) - Date.parse(right.fireAt),
    );
  }

  async listPresented() {
    this.deliverDueRequests();
    return [...this.presentedRequests.values()];
  }

  async dismiss(id: string) {
    this.deliverDueRequests();
    this.presentedRequests.delete(id);
  }

  addResponseListener(listener: (response: NotificationResponse) => void) {
    this.listeners.add(listener);
    const response = this.undeliveredResponse;
    this.undeliveredResponse = null;
    if (response) listener(response);
    return () => void this.listeners.delete(listener);
  }

  /** Acts as the user tapping the notification or one of its buttons. */
  sendResponse(response: NotificationResponse) {
    const { action, request } = response;
    if (action !== 'open' && !listNotificationActions(request).includes(action)) {
      throw new Error(`notification ${request.id} has no ${action} action`);
    }
    if (this.listeners.size === 0) this.undeliveredResponse = response;
    for (const listener of this.listeners) listener(response);
  }

  /** Acts as a force stop on Android. */
  dropPendingRequests() {
    this.pendingRequests.clear();
  }

  private isDue({ fireAt }: NotificationRequest) {
    return Date.parse(fireAt) <= this.clock.getNow().getTime();
  }

  private deliverDueRequests() {
    for (const request of this.pendingRequests.values()) {
      if (!this.isDue(request)) continue;
      this.pendingRequests.delete(request.id);
      this.presentedRequests.set(request.id, request);
    }
  }
}
