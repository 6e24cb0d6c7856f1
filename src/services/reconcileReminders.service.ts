import { z } from 'zod/v3';

import { getDoseKey } from '@/domain/dose/matchDoseLogs';
import type { ScheduledDose } from '@/domain/dose/scheduledDose';
import { isSameRequest, type NotificationRequest } from '@/domain/reminders/notificationRequest';
import { HOUR_MS } from '@/domain/time/durations';

import type { ServiceContext } from './context';
import { getPreferences } from './preferences.service';
import { buildNotificationRequests, listDosesToRemind } from './reminderPlan.service';
import { defineStoredValue } from './storedValue';

/** How long after its time an inexact Android alarm can still be expected to fire. */
const MAX_DELIVERY_DELAY_MS = 3 * HOUR_MS;

const storedFailure = defineStoredValue('hasReminderFailure', z.boolean().default(false));
const runQueues = new WeakMap<ServiceContext, Promise<unknown>>();

interface ReconcileOptions {
  /**
   * Also schedules the requests that are listed as pending. On Android that list does not prove
   * that an alarm exists, and alarms stay inexact after exact ones have been allowed.
   */
  isFullRebuild: boolean;
}

/** Whether a notification whose time has come should stay, on screen or on its way there. */
function isStillRelevant(
  request: NotificationRequest,
  openDoses: readonly ScheduledDose[],
  showsNames: boolean,
): boolean {
  if (request.kind === 'planEnd' || (request.showsNames && !showsNames)) return false;
  if (request.kind !== 'dose') return true;
  const doseKeys = request.doses.map(getDoseKey);
  return openDoses.some((dose) => dose.state !== 'upcoming' && doseKeys.includes(getDoseKey(dose)));
}

async function applyPlan(context: ServiceContext, { isFullRebuild }: ReconcileOptions) {
  const { notifications, clock } = context;
  const [permission, pendingRequests, presentedRequests] = await Promise.all([
    notifications.getPermission(),
    notifications.listPending(),
    notifications.listPresented(),
  ]);
  const { areRemindersEnabled, showsNamesInNotifications } = getPreferences(context);
  const isActive = areRemindersEnabled && permission === 'granted';
  const openDoses = listDosesToRemind(context);
  const plannedRequests = isActive ? buildNotificationRequests(context, openDoses) : [];

  const getDelayMs = ({ fireAt }: NotificationRequest) =>
    clock.getNow().getTime() - Date.parse(fireAt);
  const isRelevant = (request: NotificationRequest) =>
    isStillRelevant(request, openDoses, showsNamesInNotifications);
  const isRunningLate = (request: NotificationRequest) =>
    getDelayMs(request) >= 0 && getDelayMs(request) < MAX_DELIVERY_DELAY_MS;

  // Cancelling comes first, so that the pending count never exceeds the limit.
  await Promise.all(
    pendingRequests
      .filter(
        ({ id, kind }) => kind !== 'test' && !plannedRequests.some((planned) => planned.id === id),
      )
      .filter((request) => !(isActive && isRunningLate(request) && isRelevant(request)))
      .map(({ id }) => notifications.cancel(id)),
  );
  const results = await Promise.allSettled([
    ...plannedRequests
      .filter((request) => getDelayMs(request) < 0)
      .filter(
        (request) =>
          isFullRebuild || !pendingRequests.some((pending) => isSameRequest(pending, request)),
      )
      .map((request) => notifications.schedule(request)),
    ...presentedRequests
      .filter((request) => !isRelevant(request))
      .map(({ id }) => notifications.dismiss(id)),
  ]);
  return results.every(({ status }) => status === 'fulfilled');
}

/**
 * Brings pending and presented notifications in line with the data, one run at a time. A failure
 * does not reject; `hasReminderFailure` reports it until a later run succeeds.
 */
export async function reconcileReminders(
  context: ServiceContext,
  options: ReconcileOptions,
): Promise<void> {
  const run = (runQueues.get(context) ?? Promise.resolve())
    .then(() => applyPlan(context, options))
    .catch(() => false);
  runQueues.set(context, run);
  storedFailure.write(context, !(await run));
}

export function hasReminderFailure(context: ServiceContext): boolean {
  return storedFailure.read(context);
}
