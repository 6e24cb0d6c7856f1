import { z } from 'zod/v3';

import { selectCompounds } from '@/db/queries/compound.queries';
import { getDoseKey } from '@/domain/dose/matchDoseLogs';
import { MAX_CARRY_OVER_DAYS } from '@/domain/dose/resolveDoses';
import { isOpenDose, type ScheduledDose } from '@/domain/dose/scheduledDose';
import { findWarningInstant } from '@/domain/reminders/findWarningInstant';
import type { NotificationRequest } from '@/domain/reminders/notificationRequest';
import {
  getLastPlannedDate,
  MAX_STOCK_REMINDERS,
  planReminders,
  type DoseReminder,
} from '@/domain/reminders/planReminders';
import { addDays, toLocalDate } from '@/domain/time/localDate';
import { createFormatter } from '@/lib/createFormatter';
import { describeReminder, FINAL_REMINDER_BODY, PLAN_WARNING_TEXT } from '@/lib/describeReminder';

import type { ServiceContext } from './context';
import { getPreferences } from './preferences.service';
import { findNextOpenDose, listScheduledDoses } from './scheduledDose.service';
import { getSnoozes } from './snooze.service';
import { listStockNotifications } from './stockNotification.service';
import { defineStoredValue } from './storedValue';

/** Days past the plan that the main query covers, so that few compounds need a search of their own. */
const LOOKAHEAD_DAYS = 14;

const storedLastOpenedDate = defineStoredValue('lastOpenedDate', z.string().optional());

export function recordAppUse(context: ServiceContext): void {
  storedLastOpenedDate.write(context, toLocalDate(context.clock.getNow()));
}

/** The open doses that `planReminders` needs; see its `doses` option. */
export function listDosesToRemind(context: ServiceContext): ScheduledDose[] {
  const now = context.clock.getNow();
  const lastPlannedDate = getLastPlannedDate(now);
  const range = {
    startDate: addDays(toLocalDate(now), -MAX_CARRY_OVER_DAYS),
    endDate: addDays(lastPlannedDate, LOOKAHEAD_DAYS),
  };
  const compoundIds = selectCompounds(context.db)
    .filter(({ isArchived }) => !isArchived)
    .map(({ id }) => id);
  const nearDoses = listScheduledDoses(context, { range }).filter(isOpenDose);

  const findFirstDoses = (predicate: (dose: ScheduledDose) => boolean) =>
    compoundIds.flatMap(
      (compoundId) =>
        nearDoses.find((dose) => dose.compoundId === compoundId && predicate(dose)) ??
        findNextOpenDose(context, { compoundId, fromDate: addDays(range.endDate, 1), predicate }) ??
        [],
    );
  const nextDoses = findFirstDoses(({ state }) => state === 'upcoming');
  const isDueWithNextDose = (dose: ScheduledDose) =>
    nextDoses.some(({ dueAt }) => dueAt === dose.dueAt);
  const distantDoses = nextDoses
    .filter(({ date }) => date > range.endDate)
    .flatMap(({ date }) =>
      listScheduledDoses(context, { range: { startDate: date, endDate: date } }),
    );
  const unplannedDoses = findFirstDoses(
    (dose) => dose.date > lastPlannedDate && !isDueWithNextDose(dose),
  );

  const dosesByKey = new Map(
    [...nearDoses, ...distantDoses, ...unplannedDoses].map((dose) => [getDoseKey(dose), dose]),
  );
  return [...dosesByKey.values()].filter(
    (dose) => isOpenDose(dose) && compoundIds.includes(dose.compoundId),
  );
}

/** `doses` is the result of `listDosesToRemind`. */
export function buildDoseRequests(
  context: ServiceContext,
  doses: readonly ScheduledDose[],
  now: Date,
): NotificationRequest[] {
  const { followUpMinutes, showsNamesInNotifications: showsNames } = getPreferences(context);
  const plan = planReminders({ doses, snoozes: getSnoozes(context), followUpMinutes, now });
  const textOptions = {
    compounds: selectCompounds(context.db),
    formatter: createFormatter(context.locale.getSettings()),
    showsNames,
  };
  const buildRequest = (reminder: DoseReminder): NotificationRequest => ({
    id: `dose-${reminder.fireAt}`,
    kind: 'dose',
    fireAt: reminder.fireAt,
    trigger: reminder.reason === 'snooze' ? 'instant' : 'wallClock',
    ...describeReminder(reminder, textOptions),
    showsNames,
    doses: reminder.doses.map(({ compoundId, date, slot, scheduleVersionId }) => ({
      compoundId,
      date,
      slot,
      scheduleVersionId,
    })),
  });

  const requests = plan.reminders.map(buildRequest);
  if (plan.finalReminder) {
    const request = buildRequest(plan.finalReminder);
    requests.push({ ...request, kind: 'planEnd', body: FINAL_REMINDER_BODY, showsNames: false });
  }
  const lastOpenedDate = storedLastOpenedDate.read(context) ?? toLocalDate(now);
  const warningInstant = findWarningInstant(plan, lastOpenedDate, now);
  if (warningInstant) {
    requests.push({
      id: 'plan-warning',
      kind: 'planWarning',
      fireAt: warningInstant,
      trigger: 'wallClock',
      ...PLAN_WARNING_TEXT,
      showsNames: false,
      doses: [],
    });
  }
  return requests;
}

export function buildStockRequests(context: ServiceContext): NotificationRequest[] {
  const showsNames = getPreferences(context).showsNamesInNotifications;
  return listStockNotifications(context)
    .slice(0, MAX_STOCK_REMINDERS)
    .map((notification) => ({
      ...notification,
      kind: 'stock',
      trigger: 'instant',
      showsNames,
      doses: [],
    }));
}
