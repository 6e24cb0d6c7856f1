import { addDays, toLocalDate, type LocalDate } from '../time/localDate';
import { toInstant, type IsoInstant } from '../time/wallClock';
import type { ReminderPlan } from './planReminders';

const WARNING_TIME = '17:00';

/** Android hibernates an app that goes unused for a few months, which deletes its alarms. */
const MAX_UNUSED_DAYS = 60;

/**
 * When to ask the user to open the app: on the day before the plan ends, or `MAX_UNUSED_DAYS`
 * after `lastOpenedDate`, whichever comes first. Null when neither puts a reminder at risk.
 */
export function findWarningInstant(
  { reminders, finalReminder }: ReminderPlan,
  lastOpenedDate: LocalDate,
  now: Date,
): IsoInstant | null {
  const dates = [addDays(lastOpenedDate, MAX_UNUSED_DAYS)];
  if (finalReminder) dates.push(addDays(toLocalDate(new Date(finalReminder.fireAt)), -1));
  const allReminders = finalReminder ? [...reminders, finalReminder] : reminders;
  return (
    dates
      .sort()
      .map((date) => toInstant(date, WARNING_TIME).toISOString())
      .find(
        (instant) =>
          instant > now.toISOString() && allReminders.some(({ fireAt }) => fireAt > instant),
      ) ?? null
  );
}
