import { getDoseKey } from '../dose/matchDoseLogs';
import { compareByDueAt, isOpenDose, type ScheduledDose } from '../dose/scheduledDose';
import { groupBy } from '../groupBy';
import { MINUTE_MS } from '../time/durations';
import { addDays, toLocalDate, type LocalDate } from '../time/localDate';
import type { IsoInstant } from '../time/wallClock';

const PLAN_DAYS = 14;

// Of the 64 requests that iOS keeps, these leave one each for the final reminder, the warning
// before it and a test reminder.
export const MAX_DOSE_REMINDERS = 48;
export const MAX_STOCK_REMINDERS = 7;
export const MAX_RETAINED_REQUESTS = 6;

/** The end of each snooze, by `getDoseKey`. */
export type Snoozes = Record<string, IsoInstant>;

export interface DoseReminder {
  fireAt: IsoInstant;
  /** `due` when any of `doses` falls due at `fireAt`. */
  reason: 'due' | 'followUp' | 'snooze';
  doses: ScheduledDose[];
}

export interface ReminderPlan {
  /** In order of `fireAt`, with at most one per instant. */
  reminders: DoseReminder[];
  /** For the first doses that `reminders` leaves out. Null when it covers every dose. */
  finalReminder: DoseReminder | null;
}

interface PlanOptions {
  /**
   * At least every dose through `getLastPlannedDate`, every dose due together with a compound's
   * next one, and for each compound the first later dose that is neither.
   */
  doses: readonly ScheduledDose[];
  snoozes: Snoozes;
  followUpMinutes: number | null;
  now: Date;
}

interface ReminderEvent {
  fireAt: IsoInstant;
  reason: DoseReminder['reason'];
  dose: ScheduledDose;
}

export function getLastPlannedDate(now: Date): LocalDate {
  return addDays(toLocalDate(now), PLAN_DAYS);
}

/** A snooze replaces the follow-up. */
function listEvents(dose: ScheduledDose, { snoozes, followUpMinutes }: PlanOptions) {
  const events: ReminderEvent[] = [{ fireAt: dose.dueAt, reason: 'due', dose }];
  const snoozedUntil = snoozes[getDoseKey(dose)];
  if (snoozedUntil !== undefined) {
    events.push({ fireAt: snoozedUntil, reason: 'snooze', dose });
  } else if (followUpMinutes !== null && !dose.isExempt) {
    const fireAt = new Date(Date.parse(dose.dueAt) + followUpMinutes * MINUTE_MS).toISOString();
    events.push({ fireAt, reason: 'followUp', dose });
  }
  return events;
}

function mergeEvents(fireAt: IsoInstant, events: ReminderEvent[]): DoseReminder {
  const reasons = events.map(({ reason }) => reason);
  const repeatReason = reasons.includes('snooze') ? 'snooze' : 'followUp';
  return {
    fireAt,
    reason: reasons.includes('due') ? 'due' : repeatReason,
    doses: [...new Set(events.map(({ dose }) => dose))],
  };
}

function compareByFireAt(left: DoseReminder, right: DoseReminder): number {
  return Date.parse(left.fireAt) - Date.parse(right.fireAt);
}

/**
 * Chooses the dose reminders to schedule. Each compound's next dose comes first, however far off
 * it is, and the nearest of the others fill the rest of `MAX_DOSE_REMINDERS`.
 */
export function planReminders(options: PlanOptions): ReminderPlan {
  const now = options.now.toISOString();
  const lastPlannedDate = getLastPlannedDate(options.now);
  const openDoses = options.doses.filter(isOpenDose).sort(compareByDueAt);
  const futureDoses = openDoses.filter(({ dueAt }) => dueAt > now);
  const nextDoseInstants = new Set(
    [...groupBy(futureDoses, (dose) => dose.compoundId).values()].map(([dose]) => dose?.dueAt),
  );

  const events = openDoses
    .flatMap((dose) => listEvents(dose, options))
    .filter(({ fireAt }) => fireAt > now);
  const candidates = [...groupBy(events, (event) => event.fireAt)]
    .map(([fireAt, eventGroup]) => mergeEvents(fireAt, eventGroup))
    .sort(compareByFireAt);

  const isInScope = ({ date, dueAt }: ScheduledDose) =>
    date <= lastPlannedDate || nextDoseInstants.has(dueAt);
  const reminders = [
    ...candidates.filter(({ fireAt }) => nextDoseInstants.has(fireAt)),
    ...candidates.filter(
      ({ fireAt, doses }) => !nextDoseInstants.has(fireAt) && doses.some(isInScope),
    ),
  ]
    .slice(0, MAX_DOSE_REMINDERS)
    .sort(compareByFireAt);

  const plannedInstants = new Set(reminders.map(({ fireAt }) => fireAt));
  const endsAt = futureDoses.find(({ dueAt }) => !plannedInstants.has(dueAt))?.dueAt;
  return { reminders, finalReminder: candidates.find(({ fireAt }) => fireAt === endsAt) ?? null };
}
