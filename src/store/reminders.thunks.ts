import type { NotificationResponse } from '@/domain/reminders/notificationRequest';
import { deferResponse, takeDeferredResponse } from '@/services/notificationResponse.service';
import { hasTimeZoneChanged } from '@/services/timeZone.service';

import type { AppThunk } from './createAppStore';

export function reloadIfTimeZoneChanged(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, context) => {
    if (hasTimeZoneChanged(context)) await context.appLifecycle.reload();
  };
}

/**
 * Returns a function that unsubscribes. While a time-zone reload is outstanding, a response is
 * stored instead of delivered, `onDefer` is called, and the next subscription delivers it.
 */
export function subscribeToNotificationResponses(
  onResponse: (response: NotificationResponse) => void,
  onDefer: () => void,
): AppThunk<() => void> {
  return (_dispatch, _getState, context) => {
    function deliverResponse(response: NotificationResponse) {
      if (!hasTimeZoneChanged(context)) return onResponse(response);
      deferResponse(context, response);
      onDefer();
    }
    const deferredResponse = takeDeferredResponse(context);
    if (deferredResponse) deliverResponse(deferredResponse);
    return context.notifications.addResponseListener(deliverResponse);
  };
}

/**
 * Stores responses for the next subscription, since a time-zone reload loses the copy that the
 * native module holds. Returns a function that stops doing so.
 */
export function deferNotificationResponses(): AppThunk<() => void> {
  return (_dispatch, _getState, context) =>
    context.notifications.addResponseListener((response) => deferResponse(context, response));
}
