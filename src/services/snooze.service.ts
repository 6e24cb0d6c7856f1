import { z } from 'zod/v3';

import { getDoseKey, type DoseIdentity } from '@/domain/dose/matchDoseLogs';
import type { Snoozes } from '@/domain/reminders/planReminders';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import type { IsoInstant } from '@/domain/time/wallClock';

import type { ServiceContext } from './context';
import { getPreferences } from './preferences.service';
import { defineStoredValue } from './storedValue';

const storedSnoozes = defineStoredValue('snoozes', z.record(z.string()).default({}));

export function getSnoozes(context: ServiceContext): Snoozes {
  return storedSnoozes.read(context);
}

/** Returns when the doses will be reminded again. Takes effect at the next reconciliation. */
export function snoozeDoses(context: ServiceContext, doses: readonly DoseIdentity[]): IsoInstant {
  const nowMs = context.clock.getNow().getTime();
  const snoozedUntil = new Date(
    nowMs + getPreferences(context).snoozeMinutes * MINUTE_MS,
  ).toISOString();
  // An elapsed snooze is kept for a day, because it also suppresses the dose's follow-up.
  const recentEntries = Object.entries(getSnoozes(context)).filter(
    ([, until]) => Date.parse(until) > nowMs - DAY_MS,
  );
  const newEntries = doses.map((dose) => [getDoseKey(dose), snoozedUntil]);
  storedSnoozes.write(context, Object.fromEntries([...recentEntries, ...newEntries]));
  return snoozedUntil;
}
