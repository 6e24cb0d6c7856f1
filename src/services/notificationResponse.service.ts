import type { DoseLogStatus } from '@/domain/dose/doseLog';
import { isOpenDose, type ScheduledDose } from '@/domain/dose/scheduledDose';
import {
  notificationResponseSchema,
  type NotificationResponse,
  type RemindedDose,
} from '@/domain/reminders/notificationRequest';
import { toLocalDate } from '@/domain/time/localDate';
import type { IsoInstant } from '@/domain/time/wallClock';

import { assertCompoundUnlocked } from './compoundLock.service';
import type { ServiceContext } from './context';
import { listScheduledDoses } from './scheduledDose.service';
import { snoozeDoses } from './snooze.service';
import { defineStoredValue } from './storedValue';

const storedDeferredResponse = defineStoredValue(
  'deferredNotificationResponse',
  notificationResponseSchema.optional(),
);

/** What the app does next. */
export type ResponseOutcome =
  | { type: 'opened' }
  | { type: 'snoozed'; snoozedUntil: IsoInstant }
  | { type: 'nothingToSnooze' }
  | { type: 'alreadyLogged' }
  /** `review` opens the dose sheet: the notification is from an earlier day or an older schedule. */
  | { type: 'log' | 'review'; dose: ScheduledDose; status: DoseLogStatus }
  | { type: 'unscheduled'; compoundId: string; status: DoseLogStatus };

function findDose(context: ServiceContext, { compoundId, date, slot }: RemindedDose) {
  const range = { startDate: date, endDate: date };
  return listScheduledDoses(context, { range, compoundId }).find((dose) => dose.slot === slot);
}

function resolveSnooze(context: ServiceContext, remindedDoses: RemindedDose[]): ResponseOutcome {
  const openDoses = remindedDoses
    .flatMap((dose) => findDose(context, dose) ?? [])
    .filter(isOpenDose);
  if (openDoses.length === 0) return { type: 'nothingToSnooze' };
  return { type: 'snoozed', snoozedUntil: snoozeDoses(context, openDoses) };
}

function resolveLog(
  context: ServiceContext,
  remindedDose: RemindedDose,
  status: DoseLogStatus,
): ResponseOutcome {
  const { compoundId, date, scheduleVersionId } = remindedDose;
  const dose = findDose(context, remindedDose);
  if (dose?.log) return { type: 'alreadyLogged' };
  assertCompoundUnlocked(context, compoundId);
  if (!dose) return { type: 'unscheduled', compoundId, status };
  const isCurrent =
    date === toLocalDate(context.clock.getNow()) && dose.scheduleVersionId === scheduleVersionId;
  return { type: isCurrent ? 'log' : 'review', dose, status };
}

/** Stores a snooze itself. Logging is left to the caller, so that it shares Today's Undo. */
export async function resolveNotificationResponse(
  context: ServiceContext,
  { action, request }: NotificationResponse,
): Promise<ResponseOutcome> {
  // Android leaves a notification on screen after one of its buttons is tapped. A failure must not
  // fail the log, and the next reconciliation dismisses the notification of a logged dose too.
  await context.notifications.dismiss(request.id).catch(() => undefined);
  if (action === 'snooze') return resolveSnooze(context, request.doses);
  const [remindedDose, ...otherDoses] = request.doses;
  if (action === 'open' || !remindedDose || otherDoses.length > 0) return { type: 'opened' };
  return resolveLog(context, remindedDose, action === 'log' ? 'taken' : 'skipped');
}

/** Keeps a response across an unlock or a reload. */
export function deferResponse(context: ServiceContext, response: NotificationResponse): void {
  storedDeferredResponse.write(context, response);
}

export function takeDeferredResponse(context: ServiceContext): NotificationResponse | undefined {
  const response = storedDeferredResponse.read(context);
  storedDeferredResponse.remove(context);
  return response;
}
