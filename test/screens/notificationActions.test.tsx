import { screen } from '@testing-library/react-native';

import { doseLogs } from '@/db/schema/doseLogs';
import { deferResponse, takeDeferredResponse } from '@/services/notificationResponse.service';
import { updatePreferences } from '@/services/preferences.service';
import { pauseSchedule, saveSchedule } from '@/services/schedule.service';
import { addVials } from '@/services/vial.service';

import type { TestContext } from '../support/createTestContext';
import {
  respondToNotification,
  waitForPendingRequests,
  waitForReminders,
} from '../support/notificationHelpers';
import { reconcileDoseReminders } from '../support/reminderHelpers';
import { navigateTo, press, renderApp, reopenApp } from '../support/renderApp';
import { buildDefinition } from '../support/scheduleBuilders';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';

const listLogs = ({ db }: TestContext) => db.select().from(doseLogs).all();

/** Monday's 08:00 reminder has been delivered, and it is `now`. */
async function setUp(now = '2027-01-04T08:05') {
  const { context } = await renderApp({ seed: seedScheduledCompound });
  const [request] = await waitForReminders(context);
  context.clock.setNow(now);
  return { context, request, compoundId: request.doses[0].compoundId };
}

/** As `setUp`, behind the app lock. */
async function setUpLockedApp() {
  const { context } = await renderApp({
    seed(context) {
      seedScheduledCompound(context);
      updatePreferences(context, { isAppLockEnabled: true });
    },
  });
  const [request] = await waitForReminders(context);
  context.deviceLock.result = 'failed';
  await reopenApp(context, '2027-01-04T08:05');
  return { context, request };
}

describe('Log and Skip', () => {
  it('logs the dose and ends on Today with Undo', async () => {
    const { context, request } = await setUp();
    await navigateTo('ReminderSettings');

    await respondToNotification(context, { action: 'log', request });

    expect(
      await screen.findByRole('button', { name: /^Semaglutide, taken, 1 mg · 8:05 AM/ }),
    ).toBeOnTheScreen();
    expect(await context.notifications.listPresented()).toEqual([]);
    await press('Undo');
    expect(listLogs(context)).toEqual([]);
  });

  it('skips the dose', async () => {
    const { context, request } = await setUp();
    await respondToNotification(context, { action: 'skip', request });
    expect(await screen.findByRole('button', { name: 'Semaglutide, Skipped' })).toBeOnTheScreen();
  });

  it('logs from a killed app', async () => {
    const { context } = await renderApp({
      async seed(context) {
        seedScheduledCompound(context);
        const [request] = await reconcileDoseReminders(context);
        context.clock.setNow('2027-01-04T08:05');
        context.notifications.sendResponse({ action: 'log', request });
      },
    });
    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(listLogs(context)).toMatchObject([{ status: 'taken', slot: 'morning' }]);
  });

  it('waits for the app to be unlocked', async () => {
    const { context, request } = await setUpLockedApp();

    await respondToNotification(context, { action: 'log', request });
    expect(listLogs(context)).toEqual([]);

    context.deviceLock.result = 'success';
    await press('Unlock');
    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(listLogs(context)).toHaveLength(1);
  });

  it('logs the dose although the notification cannot be dismissed', async () => {
    const { context, request } = await setUp();
    jest.spyOn(context.notifications, 'dismiss').mockRejectedValue(new Error('native call failed'));
    await respondToNotification(context, { action: 'log', request });
    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('makes one log when the response is delivered twice', async () => {
    const { context, request } = await setUp();
    await respondToNotification(context, { action: 'log', request });
    await respondToNotification(context, { action: 'log', request });
    expect(await screen.findByText('That dose is already logged')).toBeOnTheScreen();
    expect(listLogs(context)).toHaveLength(1);
  });

  it('opens the dose sheet when the notification is from an earlier day', async () => {
    const { context, request } = await setUp('2027-01-05T07:00');
    await respondToNotification(context, { action: 'log', request });
    expect(await screen.findByRole('button', { name: 'Log dose' })).toBeOnTheScreen();
    expect(listLogs(context)).toEqual([]);
  });

  it('opens the dose sheet with the new amount when the schedule has changed', async () => {
    const { context, request, compoundId } = await setUp();
    saveSchedule(context, { compoundId, definition: buildDefinition({ doseMicros: 2_000_000 }) });
    await respondToNotification(context, { action: 'log', request });
    expect(await screen.findByDisplayValue('2')).toBeOnTheScreen();
    expect(listLogs(context)).toEqual([]);
  });

  it('logs nothing when the schedule has been paused', async () => {
    const { context, request, compoundId } = await setUp();
    pauseSchedule(context, compoundId);
    await respondToNotification(context, { action: 'log', request });
    expect(await screen.findByText('That dose is no longer on your schedule')).toBeOnTheScreen();
    expect(listLogs(context)).toEqual([]);
  });
});

describe('other responses', () => {
  it('reminds again after a snooze', async () => {
    const { context, request } = await setUp();
    await respondToNotification(context, { action: 'snooze', request });
    expect(await screen.findByText('Snoozed until 8:20 AM')).toBeOnTheScreen();
    await waitForPendingRequests(context, ([snooze]) =>
      expect(snooze).toMatchObject({ fireAt: '2027-01-04T08:20:00.000Z', doses: request.doses }),
    );
  });

  it('logs nothing on a tap of the notification itself', async () => {
    const { context, request } = await setUp();
    await respondToNotification(context, { action: 'open', request });
    expect(listLogs(context)).toEqual([]);
  });

  it('opens Inventory from a stock alert that launches the app', async () => {
    await renderApp({
      isPaid: true,
      async seed(context) {
        addVials(context, { compoundId: seedScheduledCompound(context), totalMicros: 2_000_000 });
        await reconcileDoseReminders(context);
        const requests = await context.notifications.listPending();
        const [request] = requests.filter(({ kind }) => kind === 'stock');
        context.notifications.sendResponse({ action: 'open', request });
      },
    });
    expect(await screen.findByRole('heading', { name: 'Inventory' })).toBeOnTheScreen();
  });
});

describe('after the time zone has changed', () => {
  it('reloads on returning to the app, and only then', async () => {
    const { context } = await setUp();
    await reopenApp(context);
    expect(context.appLifecycle.reloadCount).toBe(0);

    setTimeZone('America/Chicago');
    await reopenApp(context);
    expect(context.appLifecycle.reloadCount).toBe(1);
  });

  it('waits for an open screen to close before it reloads', async () => {
    const { context } = await setUp();
    await navigateTo('ReminderSettings');
    setTimeZone('America/Chicago');
    await reopenApp(context);
    expect(context.appLifecycle.reloadCount).toBe(0);

    await press('Back');
    expect(context.appLifecycle.reloadCount).toBe(1);
  });

  it('keeps a response for after the reload', async () => {
    const { context, request } = await setUp();
    setTimeZone('America/Chicago');
    await respondToNotification(context, { action: 'log', request });
    expect(listLogs(context)).toEqual([]);
    expect(takeDeferredResponse(context)).toEqual({ action: 'log', request });
  });

  it('keeps a response that arrives behind the app lock', async () => {
    const { context, request } = await setUpLockedApp();
    setTimeZone('America/Chicago');
    await respondToNotification(context, { action: 'log', request });
    expect(takeDeferredResponse(context)).toEqual({ action: 'log', request });
  });

  it('acts once on the kept response after the reload', async () => {
    const { context } = await renderApp({
      async seed(context) {
        seedScheduledCompound(context);
        const [request] = await reconcileDoseReminders(context);
        deferResponse(context, { action: 'log', request });
      },
    });
    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(takeDeferredResponse(context)).toBeUndefined();
  });
});
