import { z } from 'zod/v3';

import {
  notificationRequestSchema,
  type NotificationResponse,
} from '@/domain/reminders/notificationRequest';

import type { ServiceContext } from './context';
import { defineStoredValue } from './storedValue';

const storedDeferredResponse = defineStoredValue(
  'deferredNotificationResponse',
  z
    .object({
      action: z.enum(['open', 'log', 'skip', 'snooze']),
      request: notificationRequestSchema,
    })
    .optional(),
);

/** Hermes caches the zone's offset, so after a change `Date` is unreliable until a reload. */
export function hasTimeZoneChanged({ locale, launchTimeZone }: ServiceContext): boolean {
  return locale.getTimeZone() !== launchTimeZone;
}

/** Keeps a response across the reload, so that its dose is logged in the new zone. */
export function deferResponse(context: ServiceContext, response: NotificationResponse): void {
  storedDeferredResponse.write(context, response);
}

export function takeDeferredResponse(context: ServiceContext): NotificationResponse | undefined {
  const response = storedDeferredResponse.read(context);
  storedDeferredResponse.remove(context);
  return response;
}
