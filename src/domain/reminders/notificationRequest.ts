import { z } from 'zod/v3';

import { SLOTS } from '../schedule/slot';

/** iOS keeps at most 64 pending requests and silently drops the others. */
export const MAX_PENDING_NOTIFICATIONS = 64;

const remindedDoseSchema = z.object({
  compoundId: z.string(),
  date: z.string(),
  slot: z.enum(SLOTS),
  /** Detects a schedule change between delivery and the user's response. */
  scheduleVersionId: z.string(),
});

/** Validates the copy of a request that the operating system hands back. */
export const notificationRequestSchema = z.object({
  id: z.string(),
  /** `planEnd` is a dose reminder that also asks the user to open the app; `planWarning` only asks. */
  kind: z.enum(['dose', 'stock', 'planEnd', 'planWarning', 'test']),
  /** An ISO instant. */
  fireAt: z.string(),
  /** `wallClock` keeps the local time of `fireAt` after travel, where the platform supports it. */
  trigger: z.enum(['wallClock', 'instant']),
  title: z.string(),
  body: z.string(),
  /** Whether the text may name a compound or an amount. */
  showsNames: z.boolean(),
  /** Empty unless `kind` is `dose` or `planEnd`. */
  doses: z.array(remindedDoseSchema),
});

export type RemindedDose = z.infer<typeof remindedDoseSchema>;
export type NotificationRequest = z.infer<typeof notificationRequestSchema>;

export const NOTIFICATION_ACTION_LABELS = { log: 'Log', skip: 'Skip', snooze: 'Snooze' } as const;
export type NotificationAction = keyof typeof NOTIFICATION_ACTION_LABELS;

export const notificationResponseSchema = z.object({
  /** `open` is a tap on the notification itself. */
  action: z.enum(['open', 'log', 'skip', 'snooze']),
  request: notificationRequestSchema,
});
export type NotificationResponse = z.infer<typeof notificationResponseSchema>;

/** The buttons of each category. One tap must never record doses that the user cannot see. */
export const NOTIFICATION_CATEGORIES = {
  singleDose: ['log', 'skip', 'snooze'],
  multipleDoses: ['snooze'],
} as const satisfies Record<string, readonly NotificationAction[]>;

export function getNotificationCategory({
  doses,
}: NotificationRequest): keyof typeof NOTIFICATION_CATEGORIES | undefined {
  if (doses.length === 0) return undefined;
  return doses.length === 1 ? 'singleDose' : 'multipleDoses';
}

export function isSameRequest(left: NotificationRequest, right: NotificationRequest): boolean {
  // Parsing puts the keys in the schema's order.
  const serialize = (request: NotificationRequest) =>
    JSON.stringify(notificationRequestSchema.parse(request));
  return left.id === right.id && serialize(left) === serialize(right);
}
