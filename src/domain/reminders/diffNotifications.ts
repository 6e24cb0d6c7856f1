import { compareText } from '../compareText';
import { getDoseKey } from '../dose/matchDoseLogs';
import type { ScheduledDose } from '../dose/scheduledDose';
import { HOUR_MS } from '../time/durations';
import { isSameRequest, type NotificationRequest } from './notificationRequest';
import { MAX_RETAINED_REQUESTS } from './planReminders';

/** How long after its time an inexact Android alarm can still be expected to fire. */
const MAX_DELIVERY_DELAY_MS = 3 * HOUR_MS;

/** Replacing a request deletes it if its time passes before the native call completes. */
const MIN_REPLACEMENT_LEAD_MS = 10_000;

export interface ReconcileState {
  openDoses: readonly ScheduledDose[];
  areRemindersEnabled: boolean;
  showsNames: boolean;
  isInBackground: boolean;
  /** `Date` still uses the previous zone, so wall-clock times and dose states are unreliable. */
  isTimeZoneStale: boolean;
  /**
   * Also schedules the requests that are listed as pending. On Android that list does not prove
   * that an alarm exists, and alarms stay inexact after exact ones have been allowed.
   */
  isFullRebuild: boolean;
  now: Date;
}

function exposesNames(request: NotificationRequest, state: ReconcileState): boolean {
  return request.showsNames && !state.showsNames;
}

/** Whether a notification whose time has come should stay, on screen or on its way there. */
function isStillRelevant(request: NotificationRequest, state: ReconcileState): boolean {
  if (request.kind === 'planWarning') return state.isInBackground;
  if (request.doses.length === 0) return true;
  const doseKeys = request.doses.map(getDoseKey);
  return state.openDoses.some(
    (dose) => dose.state !== 'upcoming' && doseKeys.includes(getDoseKey(dose)),
  );
}

/** Whether to remove a delivered notification. */
export function shouldDismiss(request: NotificationRequest, state: ReconcileState): boolean {
  if (exposesNames(request, state)) return true;
  return !state.isTimeZoneStale && !isStillRelevant(request, state);
}

/** Whether a pending request that the plan no longer holds may be the only reminder of a dose. */
function shouldRetain(request: NotificationRequest, state: ReconcileState): boolean {
  if (!state.areRemindersEnabled || exposesNames(request, state)) return false;
  const delayMs = state.now.getTime() - Date.parse(request.fireAt);
  if (delayMs < 0) {
    // Travel east can put a dose in the past before its reminder fires. In the foreground, Today
    // shows that dose instead.
    return state.isInBackground && request.doses.length > 0 && isStillRelevant(request, state);
  }
  // After travel west, iOS fires a calendar trigger hours after `fireAt`.
  if (state.isTimeZoneStale) return true;
  return delayMs < MAX_DELIVERY_DELAY_MS && isStillRelevant(request, state);
}

/** The changes that turn `pendingRequests` into `plannedRequests`. A test reminder is left alone. */
export function diffNotifications(
  pendingRequests: readonly NotificationRequest[],
  plannedRequests: readonly NotificationRequest[],
  state: ReconcileState,
): { requestsToCancel: NotificationRequest[]; requestsToSchedule: NotificationRequest[] } {
  const unplannedRequests = pendingRequests.filter(
    ({ id, kind }) => kind !== 'test' && !plannedRequests.some((planned) => planned.id === id),
  );
  const retainedRequests = unplannedRequests
    .filter((request) => shouldRetain(request, state))
    .sort((left, right) => compareText(left.fireAt, right.fireAt))
    .slice(0, MAX_RETAINED_REQUESTS);

  function needsScheduling(request: NotificationRequest) {
    if (!pendingRequests.some((pending) => isSameRequest(pending, request))) return true;
    const leadMs = Date.parse(request.fireAt) - state.now.getTime();
    return state.isFullRebuild && leadMs >= MIN_REPLACEMENT_LEAD_MS;
  }
  return {
    requestsToCancel: unplannedRequests.filter((request) => !retainedRequests.includes(request)),
    requestsToSchedule: plannedRequests.filter(needsScheduling),
  };
}
