import type { Page } from 'playwright-core';

import { setNow } from '../support/journey';
import { navigateTo, pressButton } from '../support/openApp';
import type { Scene } from '../support/scene';

function executeSql(page: Page, source: string) {
  return page.evaluate((statement) => {
    vialnoteDev.store.context.db.executeSql(statement);
    vialnoteDev.refreshQueries();
  }, source);
}

function configureNotifications(
  page: Page,
  state: { permission?: 'denied'; areExactAlarmsAllowed?: boolean },
) {
  return page.evaluate((changes) => {
    Object.assign(vialnoteDev.adapters.notifications, changes);
    vialnoteDev.refreshQueries();
  }, state);
}

const scenes: Scene[] = [
  { name: 'today', data: 'stack', isMain: true },
  { name: 'today-countdown', data: 'weekly', isPaid: true, isMain: true },
  { name: 'today-empty', isMain: true },
  {
    name: 'today-site-offer',
    data: 'stack',
    prepare: (page) => pressButton(page, 'Log Vitamin B12'),
  },
  {
    name: 'today-all-logged',
    data: 'weekly',
    async prepare(page) {
      await setNow(page, '2027-01-14T20:04');
      await pressButton(page, 'Log Semaglutide');
    },
  },
  {
    name: 'today-earlier',
    data: 'stack',
    height: 1000,
    prepare: (page) => setNow(page, '2027-01-13T07:30'),
  },
  {
    name: 'today-earlier-question',
    data: 'weekly',
    async prepare(page) {
      await setNow(page, '2027-01-16T09:00');
      await pressButton(page, 'Log Semaglutide');
    },
  },
  {
    name: 'today-unscheduled',
    data: 'stack',
    prepare: (page) => executeSql(page, 'UPDATE schedule_versions SET is_paused = 1'),
  },
  {
    name: 'today-paused',
    data: 'weekly',
    prepare: (page) => executeSql(page, 'UPDATE schedule_versions SET is_paused = 1'),
  },
  {
    name: 'today-long-names',
    data: 'stack',
    isMain: true,
    prepare: (page) =>
      executeSql(
        page,
        `UPDATE compounds SET name = name || ' with cyanocobalamin, compounded 10 mL vial'`,
      ),
  },
  {
    name: 'today-duplicate',
    data: 'stack',
    prepare: (page) =>
      executeSql(
        page,
        `INSERT INTO dose_logs (id, updated_at, compound_id, scheduled_date, slot, is_extra, taken_at,
           local_date, utc_offset_minutes, amount_micros, unit, status, is_imported, deductions)
         SELECT 'duplicate', updated_at, compound_id, scheduled_date, slot, 0, '2027-01-11T08:30:00.000Z',
           local_date, utc_offset_minutes, amount_micros, unit, status, 0, '[]'
         FROM dose_logs WHERE scheduled_date = '2027-01-11' LIMIT 1`,
      ),
  },
  {
    name: 'today-notifications-denied',
    data: 'weekly',
    prepare: (page) => configureNotifications(page, { permission: 'denied' }),
  },
  {
    name: 'today-inexact-alarms',
    data: 'stack',
    prepare: (page) => configureNotifications(page, { areExactAlarmsAllowed: false }),
  },
  {
    name: 'today-scheduling-failed',
    data: 'stack',
    prepare: (page) =>
      page.evaluate(() => {
        const { notifications } = vialnoteDev.adapters;
        notifications.dropPendingRequests();
        notifications.scheduleError = new Error('alarm limit reached');
        vialnoteDev.refreshQueries();
      }),
  },
  {
    name: 'reminder-settings',
    data: 'stack',
    isMain: true,
    height: 1020,
    prepare: (page) => navigateTo(page, 'ReminderSettings'),
  },
];

export default scenes;
