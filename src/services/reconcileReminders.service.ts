import { z } from 'zod/v3';

import {
  diffNotifications,
  shouldDismiss,
  type ReconcileState,
} from '@/domain/reminders/diffNotifications';

import type { ServiceContext } from './context';
import { getPreferences } from './preferences.service';
import {
  buildDoseRequests,
  buildStockRequests,
  listDosesToRemind,
  recordAppUse,
} from './reminderPlan.service';
import { defineStoredValue } from './storedValue';
import { hasTimeZoneChanged } from './timeZone.service';

const storedFailure = defineStoredValue('hasReminderFailure', z.boolean().default(false));
const runQueues = new WeakMap<ServiceContext, Promise<unknown>>();

type ReconcileOptions = Pick<ReconcileState, 'isFullRebuild'>;

function readState(context: ServiceContext, options: ReconcileOptions): ReconcileState {
  const { areRemindersEnabled, showsNamesInNotifications } = getPreferences(context);
  return {
    ...options,
    now: context.clock.getNow(),
    openDoses: listDosesToRemind(context),
    areRemindersEnabled,
    showsNames: showsNamesInNotifications,
    isInBackground: context.appLifecycle.getState() === 'background',
    isTimeZoneStale: hasTimeZoneChanged(context),
  };
}

/** Resolves to whether every step succeeded. A failed step does not hold up the dose reminders. */
async function applyPlan(context: ServiceContext, options: ReconcileOptions): Promise<boolean> {
  const { notifications } = context;
  let hasFailed = false;
  async function runStep<Result>(step: () => Result | Promise<Result>) {
    try {
      return await step();
    } catch {
      hasFailed = true;
      return undefined;
    }
  }

  const pendingRequests = await notifications.listPending();
  const state = readState(context, options);
  if (!state.isInBackground) recordAppUse(context);
  // The permission has no part in the plan: it can be granted again without the app being opened.
  const plannedRequests = state.areRemindersEnabled
    ? [
        ...buildDoseRequests(context, state.openDoses, state.now),
        ...((await runStep(() => buildStockRequests(context))) ?? []),
      ]
    : [];
  const changes = diffNotifications(pendingRequests, plannedRequests, state);

  // Cancelling comes first, so that the pending count never exceeds the limit.
  await Promise.all(
    changes.requestsToCancel.map(({ id }) => runStep(() => notifications.cancel(id))),
  );
  await Promise.all(
    changes.requestsToSchedule.map((request) => runStep(() => notifications.schedule(request))),
  );
  await runStep(async () => {
    for (const request of await notifications.listPresented()) {
      if (shouldDismiss(request, state)) await notifications.dismiss(request.id);
    }
  });
  // iOS can refuse requests without the permission, which has a banner of its own.
  return !hasFailed || (await notifications.getPermission()) !== 'granted';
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
