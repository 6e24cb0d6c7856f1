import { act, waitFor } from '@testing-library/react-native';

import type {
  NotificationRequest,
  NotificationResponse,
} from '@/domain/reminders/notificationRequest';

import type { TestContext } from './createTestContext';
import { flushUpdates } from './renderApp';

/** Waits until the pending requests, in order of delivery, pass `assertRequests`. */
export async function waitForPendingRequests(
  { notifications }: TestContext,
  assertRequests: (requests: NotificationRequest[]) => void,
): Promise<NotificationRequest[]> {
  return waitFor(async () => {
    const requests = await notifications.listPending();
    assertRequests(requests);
    return requests;
  });
}

/** Taps a notification or one of its buttons. */
export async function respondToNotification(
  { notifications }: TestContext,
  response: NotificationResponse,
): Promise<void> {
  act(() => notifications.sendResponse(response));
  await flushUpdates();
}

/** Waits until at least one request is pending. */
export function waitForReminders(context: TestContext): Promise<NotificationRequest[]> {
  return waitForPendingRequests(context, (requests) => expect(requests).not.toEqual([]));
}
