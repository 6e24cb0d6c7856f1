import { z } from 'zod/v3';

import { compareText } from '@/domain/compareText';
import { groupBy } from '@/domain/groupBy';
import type { NotificationRequest } from '@/domain/reminders/notificationRequest';
import type { StockSummary } from '@/domain/stock/stockSummary';
import { addDays, listDates, toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { toInstant, type IsoInstant } from '@/domain/time/wallClock';
import { formatList } from '@/lib/formatText';

import type { ServiceContext } from './context';
import { isFeatureAllowed } from './entitlement.service';
import { listStockSummaries } from './inventory.service';
import { getPreferences } from './preferences.service';
import { defineStoredValue } from './storedValue';

type StockNotification = Pick<NotificationRequest, 'id' | 'fireAt' | 'title' | 'body'>;

/** Outlasts the toast, so that Undo cancels the notification before it appears. */
const FIRST_ALERT_DELAY_MS = 15_000;
const DAILY_ALERT_TIME = '10:00';
const DAILY_ALERT_DAYS = 4;
const EXPIRY_ALERT_LEAD_DAYS = [7, 0];

/** The instant of each compound's first low-stock notification, by compound id. */
const storedFirstAlerts = defineStoredValue('firstStockAlerts', z.record(z.string()).default({}));

const getAlertDate = (instant: IsoInstant) => toLocalDate(new Date(instant));
const getDailyInstant = (date: LocalDate) => toInstant(date, DAILY_ALERT_TIME).toISOString();

/** An alert that has fired today is kept, so that stock that dips twice in a day notifies once. */
function updateFirstAlerts(context: ServiceContext, alertedSummaries: StockSummary[]) {
  const now = context.clock.getNow();
  const today = toLocalDate(now);
  const promptInstant = new Date(now.getTime() + FIRST_ALERT_DELAY_MS).toISOString();
  const dailyInstant = getDailyInstant(today);
  const previousAlerts = storedFirstAlerts.read(context);
  const firstAlerts = Object.fromEntries(
    Object.entries(previousAlerts).filter(
      ([, instant]) => instant <= now.toISOString() && getAlertDate(instant) === today,
    ),
  );
  for (const { compound, comingLowDate, hasMovedToday } of alertedSummaries) {
    // Stock also turns low at midnight, which a background refresh finds while the user sleeps.
    const newInstant = hasMovedToday || promptInstant > dailyInstant ? promptInstant : dailyInstant;
    const previousInstant = previousAlerts[compound.id] ?? newInstant;
    const lowInstant = previousInstant < newInstant ? previousInstant : newInstant;
    firstAlerts[compound.id] = comingLowDate ? getDailyInstant(comingLowDate) : lowInstant;
  }
  storedFirstAlerts.write(context, firstAlerts);
  return firstAlerts;
}

function planLowStockAlerts(
  context: ServiceContext,
  summaries: StockSummary[],
  showsNames: boolean,
): StockNotification[] {
  const alertedSummaries = summaries.filter(
    ({ isNeeded, isLow, comingLowDate }) => isNeeded && (isLow || comingLowDate),
  );
  const firstAlerts = updateFirstAlerts(context, alertedSummaries);
  const today = toLocalDate(context.clock.getNow());
  const dates = listDates({ startDate: today, endDate: addDays(today, DAILY_ALERT_DAYS) });

  const alerts = alertedSummaries.flatMap(({ compound }) => {
    const firstInstant = firstAlerts[compound.id] as IsoInstant;
    const laterDates = dates.filter((date) => date > getAlertDate(firstInstant));
    const instants = [firstInstant, ...laterDates.map(getDailyInstant)];
    return instants.map((fireAt) => ({ fireAt, name: compound.name }));
  });
  return [...groupBy(alerts, ({ fireAt }) => fireAt)].map(([fireAt, group]) => ({
    id: `stock-low-${fireAt}`,
    fireAt,
    title: 'Stock is running low',
    body: showsNames
      ? `You are low on ${formatList(group.map(({ name }) => name))}.`
      : 'Open Inventory to see what is left.',
  }));
}

function planExpiryAlerts(summaries: StockSummary[], showsNames: boolean): StockNotification[] {
  const expiries = summaries.flatMap(({ compound, expiringVials }) =>
    expiringVials.map(({ expiryDate }) => ({ expiryDate, name: compound.name })),
  );
  return [...groupBy(expiries, ({ expiryDate }) => expiryDate)].flatMap(([expiryDate, group]) =>
    EXPIRY_ALERT_LEAD_DAYS.map((leadDays) => ({
      id: `stock-expiry-${expiryDate}-${leadDays}`,
      fireAt: getDailyInstant(addDays(expiryDate, -leadDays)),
      title: `A vial expires ${leadDays === 0 ? 'today' : `in ${leadDays} days`}`,
      body: showsNames
        ? `Check your ${formatList([...new Set(group.map(({ name }) => name))])}.`
        : 'Open Inventory to see which one.',
    })),
  );
}

/**
 * The coming low-stock and expiry notifications, earliest first. It remembers when each compound
 * became low, so that repeated calls return the same ids and instants.
 */
export function listStockNotifications(context: ServiceContext): StockNotification[] {
  const summaries = isFeatureAllowed(context, 'inventory') ? listStockSummaries(context) : [];
  const showsNames = getPreferences(context).showsNamesInNotifications;
  const now = context.clock.getNow().toISOString();
  return [
    ...planLowStockAlerts(context, summaries, showsNames),
    ...planExpiryAlerts(summaries, showsNames),
  ]
    .filter(({ fireAt }) => fireAt > now)
    .sort((left, right) => compareText(left.fireAt, right.fireAt));
}
