import { selectCompounds } from '@/db/queries/compound.queries';
import { getDoseKey } from '@/domain/dose/matchDoseLogs';
import { MAX_CARRY_OVER_DAYS } from '@/domain/dose/resolveDoses';
import { isOpenDose, type ScheduledDose } from '@/domain/dose/scheduledDose';
import type { NotificationRequest } from '@/domain/reminders/notificationRequest';
import {
  getLastPlannedDate,
  MAX_STOCK_REMINDERS,
  planReminders,
} from '@/domain/reminders/planReminders';
import { addDays, toLocalDate } from '@/domain/time/localDate';
import { createFormatter } from '@/lib/createFormatter';
import { describeReminder, PLAN_END_TEXT } from '@/lib/describeReminder';

import type { ServiceContext } from './context';
import { getPreferences } from './preferences.service';
import { findNextOpenDose, listScheduledDoses } from './scheduledDose.service';
import { getSnoozes } from './snooze.service';
import { listStockNotifications } from './stockNotification.service';

/** Days past the plan that the main query covers, so that few compounds need a search of their own. */
const LOOKAHEAD_DAYS = 14;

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

function buildDoseRequests(
  context: ServiceContext,
  doses: readonly ScheduledDose[],
): NotificationRequest[] {
  const { followUpMinutes, showsNamesInNotifications: showsNames } = getPreferences(context);
  const { reminders, endsAt } = planReminders({
    doses,
    snoozes: getSnoozes(context),
    followUpMinutes,
    now: context.clock.getNow(),
  });
  const textOptions = {
    compounds: selectCompounds(context.db),
    formatter: createFormatter(context.locale.getSettings()),
    showsNames,
  };

  const requests = reminders.map((reminder): NotificationRequest => ({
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
  }));
  if (endsAt === null) return requests;
  return [
    ...requests,
    {
      id: 'plan-end',
      kind: 'planEnd',
      fireAt: endsAt,
      trigger: 'wallClock',
      ...PLAN_END_TEXT,
      showsNames: false,
      doses: [],
    },
  ];
}

function buildStockRequests(context: ServiceContext): NotificationRequest[] {
  const showsNames = getPreferences(context).showsNamesInNotifications;
  const now = context.clock.getNow().toISOString();
  return listStockNotifications(context)
    .filter(({ fireAt }) => fireAt > now)
    .sort((left, right) => Date.parse(left.fireAt) - Date.parse(right.fireAt))
    .slice(0, MAX_STOCK_REMINDERS)
    .map((notification) => ({
      ...notification,
      kind: 'stock',
      trigger: 'instant',
      showsNames,
      doses: [],
    }));
}

/** Everything that should be pending now. `doses` is the result of `listDosesToRemind`. */
export function buildNotificationRequests(
  context: ServiceContext,
  doses: readonly ScheduledDose[],
): NotificationRequest[] {
  return [...buildDoseRequests(context, doses), ...buildStockRequests(context)];
}
