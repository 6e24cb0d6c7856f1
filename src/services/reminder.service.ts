import type { IsoInstant } from '@/domain/time/wallClock';
import { UserError } from '@/domain/UserError';
import { TEST_REMINDER_TEXT } from '@/lib/describeReminder';
import type { NotificationPermission } from '@/platform/notifications';

import type { ServiceContext } from './context';
import { getPreferences } from './preferences.service';
import { hasReminderFailure } from './reconcileReminders.service';

const TEST_REMINDER_DELAY_MS = 5_000;

/** Why reminders may not arrive on time. */
export type ReminderProblem =
  'permissionDenied' | 'permissionUndetermined' | 'schedulingFailed' | 'inexactAlarms';

export interface ReminderStatus {
  /** The most serious problem. Null when there is none, or the user has turned reminders off. */
  problem: ReminderProblem | null;
  nextReminderAt: IsoInstant | null;
  /** The last reminder before the one that ends the plan, or the last of all when none does. */
  lastReminderAt: IsoInstant | null;
}

function findProblem(
  context: ServiceContext,
  permission: NotificationPermission,
): ReminderProblem | null {
  if (!getPreferences(context).areRemindersEnabled) return null;
  if (permission === 'denied') return 'permissionDenied';
  if (permission === 'undetermined') return 'permissionUndetermined';
  if (hasReminderFailure(context)) return 'schedulingFailed';
  return context.notifications.canScheduleExactAlarms() ? null : 'inexactAlarms';
}

/** Reports what the operating system holds, not what was planned. */
export async function getReminderStatus(context: ServiceContext): Promise<ReminderStatus> {
  const { notifications, clock } = context;
  const [permission, requests] = await Promise.all([
    notifications.getPermission(),
    notifications.listPending(),
  ]);
  const now = clock.getNow().toISOString();
  const planEndsAt = requests.find(({ kind }) => kind === 'planEnd')?.fireAt;
  const instants = requests
    .filter(({ kind, fireAt }) => permission === 'granted' && kind === 'dose' && fireAt > now)
    .map(({ fireAt }) => fireAt)
    .sort();
  return {
    problem: findProblem(context, permission),
    nextReminderAt: instants[0] ?? null,
    lastReminderAt: instants.findLast((fireAt) => !planEndsAt || fireAt < planEndsAt) ?? null,
  };
}

/** Shows the system prompt if the user has not answered it yet. */
export function requestNotificationPermission({
  notifications,
}: ServiceContext): Promise<NotificationPermission> {
  return notifications.requestPermission();
}

export function openExactAlarmSettings({ notifications }: ServiceContext): Promise<void> {
  return notifications.openExactAlarmSettings();
}

export async function sendTestReminder({ notifications, clock }: ServiceContext): Promise<void> {
  const permission = await notifications.requestPermission();
  if (permission !== 'granted') {
    throw new UserError(`notification permission must be granted, received ${permission}`, {
      code: 'notificationsNotAllowed',
      userMessage: 'Notifications are off for Vialnote. Allow them in your phone’s settings first.',
    });
  }
  await notifications.schedule({
    id: 'test',
    kind: 'test',
    fireAt: new Date(clock.getNow().getTime() + TEST_REMINDER_DELAY_MS).toISOString(),
    trigger: 'instant',
    ...TEST_REMINDER_TEXT,
    showsNames: false,
    doses: [],
  });
}
