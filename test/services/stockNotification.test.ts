import { HOUR_MS } from '@/domain/time/durations';
import { toLocalDate } from '@/domain/time/localDate';
import { toWallClockTime } from '@/domain/time/wallClock';
import { deleteDoseLog, logDose } from '@/services/dose.service';
import { updatePreferences } from '@/services/preferences.service';
import { listStockNotifications } from '@/services/stockNotification.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';
import { grantPaidTier, lapsePaidTier } from '../support/setTier';
import { seedVial } from '../support/stockBuilders';

let context: TestContext;
let compoundId: string;

beforeEach(async () => {
  context = await createTestContext();
  grantPaidTier(context);
  compoundId = seedCompound(context).id;
});

function listLocalTimes() {
  return listStockNotifications(context).map(({ fireAt }) => {
    const instant = new Date(fireAt);
    return `${toLocalDate(instant)} ${toWallClockTime(instant)}`;
  });
}

function logUntilLow() {
  seedVial(context, compoundId, 1.9, { lowThresholdMicros: 1_000_000 });
  return logDose(context, { compoundId }).log;
}

it('notifies when stock becomes low, then once a day', () => {
  logUntilLow();
  expect(listLocalTimes().slice(0, 3)).toEqual([
    '2027-01-04 07:00',
    '2027-01-05 10:00',
    '2027-01-06 10:00',
  ]);
});

it('keeps the instant of the first notification between calls', () => {
  logUntilLow();
  const expectedNotifications = listStockNotifications(context);
  context.clock.advance(1_000);
  expect(listStockNotifications(context)).toEqual(expectedNotifications);
});

it('withdraws the notifications when the dose is undone', () => {
  const log = logUntilLow();
  listStockNotifications(context);
  deleteDoseLog(context, log.id);
  expect(listLocalTimes()).toEqual([]);
});

it('does not notify again when stock dips a second time that day', () => {
  const log = logUntilLow();
  listStockNotifications(context);
  context.clock.advance(HOUR_MS);
  deleteDoseLog(context, log.id);
  listStockNotifications(context);
  logDose(context, { compoundId });
  expect(listLocalTimes()[0]).toBe('2027-01-05 10:00');
});

it.each([false, true])('names the compound only when names are shown: %s', (showsNames) => {
  logUntilLow();
  seedVial(context, compoundId, 0.05, { expiryDate: '2027-02-01', lowThresholdMicros: 1_000_000 });
  updatePreferences(context, { showsNamesInNotifications: showsNames });
  const nameFlags = listStockNotifications(context).map(({ title, body }) =>
    `${title} ${body}`.includes('Semaglutide'),
  );
  expect(new Set(nameFlags)).toEqual(new Set([showsNames]));
});

it('schedules the alert ahead when a distant dose is only half covered', () => {
  seedVersion(context, compoundId, { type: 'everyN', everyN: 84, startDate: '2027-03-29' });
  seedVial(context, compoundId, 0.5);
  expect(listLocalTimes()).toEqual(['2027-03-22 10:00']);
  context.clock.setNow('2027-03-22T11:00:00');
  expect(listLocalTimes()[0]).toBe('2027-03-23 10:00');
});

it('waits for the morning when stock turns low overnight', () => {
  seedVersion(context, compoundId, { type: 'weekdays', weekdays: [3] });
  seedVial(context, compoundId, 1.5);
  listStockNotifications(context);
  context.clock.setNow('2027-01-06T03:00:00');
  expect(listLocalTimes()[0]).toBe('2027-01-06 10:00');
});

it('warns a week before a vial expires and on the day', () => {
  seedVersion(context, compoundId);
  seedVial(context, compoundId, 60, { expiryDate: '2027-01-20' });
  expect(listLocalTimes()).toEqual(['2027-01-13 10:00', '2027-01-20 10:00']);
});

it('stays silent while the schedule is paused', () => {
  seedVersion(context, compoundId, { isPaused: true });
  logUntilLow();
  expect(listLocalTimes()).toEqual([]);
});

it('stays silent after the subscription lapses', () => {
  logUntilLow();
  lapsePaidTier(context);
  expect(listLocalTimes()).toEqual([]);
});
