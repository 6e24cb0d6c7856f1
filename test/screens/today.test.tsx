import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { insertRecord } from '@/db/records';
import { doseLogs } from '@/db/schema/doseLogs';
import { logDose } from '@/services/dose.service';
import { pauseSchedule } from '@/services/schedule.service';
import { addVials } from '@/services/vial.service';

import type { TestContext } from '../support/createTestContext';
import { waitForPendingRequests, waitForReminders } from '../support/notificationHelpers';
import { flushUpdates, press, renderApp, reopenApp } from '../support/renderApp';
import { seedCompound, type VersionOverrides } from '../support/scheduleBuilders';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';
import { grantPaidTier } from '../support/setTier';

const MONDAYS: VersionOverrides = { type: 'weekdays', weekdays: [1] };
const expectedDose = { date: '2027-01-04', slot: 'morning' } as const;

const listLogs = ({ db }: TestContext) => db.select().from(doseLogs).all();

async function renderToday(
  now: string,
  schedule?: VersionOverrides,
  configure?: (context: TestContext, compoundId: string) => unknown,
) {
  const { context } = await renderApp({
    now,
    seed(context) {
      const compoundId = seedScheduledCompound(context, schedule);
      configure?.(context, compoundId);
    },
  });
  return context;
}

describe('today’s doses', () => {
  it('groups them by slot, and marks one overdue an hour after its time', async () => {
    await renderToday('2027-01-04T10:00', { slots: ['morning', 'night'] });
    expect(await screen.findByRole('heading', { name: 'Morning' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Noon' })).toBeNull();
    expect(screen.getByText('1 mg · Overdue 2 h')).toBeOnTheScreen();
    expect(screen.getByText('1 mg · 8:00 PM')).toBeOnTheScreen();
  });

  it('logs the scheduled amount in one tap, with a haptic', async () => {
    const context = await renderToday('2027-01-04T08:04', { doseMicros: 500_000 });
    await press('Log Semaglutide');
    expect(
      await screen.findByRole('button', { name: 'Semaglutide, taken, 0.5 mg · 8:04 AM' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('1 of 1 logged')).toBeOnTheScreen();
    expect(context.haptics.playedEffects).toEqual(['success']);
  });

  it('makes one log from a double tap, and still offers Undo', async () => {
    const context = await renderToday('2027-01-04T08:04');
    const button = await screen.findByRole('button', { name: 'Log Semaglutide' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    expect(listLogs(context)).toHaveLength(1);
    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('makes the dose due again on Undo', async () => {
    await renderToday('2027-01-04T08:04');
    await press('Log Semaglutide');
    await press('Undo');
    expect(await screen.findByRole('button', { name: 'Log Semaglutide' })).toBeOnTheScreen();
  });

  it('offers a site after the log, and records it only when tapped', async () => {
    const context = await renderToday('2027-01-04T08:04');
    await press('Log Semaglutide');
    expect(listLogs(context)).toMatchObject([{ site: null }]);
    await press(/Abdomen, upper left/);
    expect(await screen.findByText('1 mg · 8:04 AM Abdomen, upper left')).toBeOnTheScreen();
  });

  it('names the last amount when the scheduled one differs', async () => {
    await renderToday('2027-01-05T07:00', {}, (context, compoundId) => {
      const takenAt = '2027-01-04T08:00:00.000Z';
      logDose(context, { compoundId, expectedDose, takenAt, amountMicros: 500_000 });
    });
    expect(await screen.findByText('1 mg · 8:00 AM Last dose was 0.5 mg')).toBeOnTheScreen();
  });

  it('opens the dose sheet on a long press of Log', async () => {
    await renderToday('2027-01-04T08:04');
    fireEvent(await screen.findByRole('button', { name: 'Log Semaglutide' }), 'longPress');
    expect(await screen.findByRole('button', { name: 'Log dose' })).toBeOnTheScreen();
  });

  it('rolls over on returning to the app the next day', async () => {
    const context = await renderToday('2027-01-04T08:04');
    await press('Log Semaglutide');
    await reopenApp(context, '2027-01-05T07:00');
    expect(await screen.findByText('Tuesday 5 January')).toBeOnTheScreen();
    expect(await screen.findByLabelText('0 of 1 logged')).toBeOnTheScreen();
  });

  it('rolls over at midnight while it is open', async () => {
    const context = await renderToday('2027-01-04T23:59:59.500');
    expect(screen.getByText('Monday 4 January')).toBeOnTheScreen();
    context.clock.setNow('2027-01-05T00:00');
    expect(await screen.findByText('Tuesday 5 January')).toBeOnTheScreen();
  });
});

describe('a dose from an earlier day', () => {
  it.each([
    ['Taken now', '2027-01-07T09:00:00.000Z'],
    ['Taken then', '2027-01-04T08:00:00.000Z'],
  ])('is logged as "%s"', async (answer, takenAt) => {
    const context = await renderToday('2027-01-07T09:00', MONDAYS);
    expect(
      await screen.findByRole('button', { name: 'Semaglutide, 1 mg · Overdue since Monday' }),
    ).toBeOnTheScreen();
    await press('Log Semaglutide');
    await press(answer);
    expect(listLogs(context)).toMatchObject([{ scheduledDate: '2027-01-04', takenAt }]);
  });
});

describe('a day without doses', () => {
  it('counts down, and logs early through the dose sheet', async () => {
    const context = await renderToday('2027-01-03T18:00', MONDAYS);
    expect(await screen.findByLabelText('1 day to go')).toBeOnTheScreen();

    await press('Log early, Semaglutide');
    await press('Log dose');

    expect(await screen.findByLabelText('8 days to go')).toBeOnTheScreen();
    await waitForPendingRequests(context, ([request]) =>
      expect(request?.fireAt).toBe('2027-01-11T08:00:00.000Z'),
    );
  });

  it('shows the last dose, adherence and the doses left', async () => {
    await renderToday('2027-01-08T09:00', MONDAYS, (context, compoundId) => {
      grantPaidTier(context);
      logDose(context, { compoundId, expectedDose, takenAt: '2027-01-04T08:00:00.000Z' });
      addVials(context, { compoundId, totalMicros: 7_000_000 });
    });
    for (const value of ['4 Jan', '1 of 1', 'Last 30 days', '7', 'Doses left']) {
      expect(await screen.findByText(value)).toBeOnTheScreen();
    }
  });

  it('names a paused compound, and resumes it', async () => {
    await renderToday('2027-01-05T09:00', MONDAYS, (context, compoundId) => {
      logDose(context, { compoundId, expectedDose, takenAt: '2027-01-04T08:00:00.000Z' });
      pauseSchedule(context, compoundId);
    });
    expect(await screen.findByText('Semaglutide is paused')).toBeOnTheScreen();
    await press('Resume schedule');
    expect(await screen.findByLabelText('6 days to go')).toBeOnTheScreen();
  });

  it('lists a dose logged by hand for a compound without a schedule', async () => {
    await renderApp({ seed: seedCompound });
    await press('Log a dose now');
    await press('Log dose');
    expect(await screen.findByRole('heading', { name: 'Logged today' })).toBeOnTheScreen();
  });
});

describe('two logs of one dose', () => {
  it.each([
    ['One: keep the first entry', [{ amountMicros: 1_000_000 }]],
    ['One: keep the second entry', [{ amountMicros: 2_000_000 }]],
    ['Two: keep both', [{ isExtra: false }, { isExtra: true }]],
  ])('are resolved with "%s"', async (answer, expectedLogs) => {
    const context = await renderToday('2027-01-04T08:30', {}, (context, compoundId) => {
      const { log } = logDose(context, {
        compoundId,
        expectedDose,
        takenAt: '2027-01-04T08:00:00.000Z',
      });
      insertRecord(context, doseLogs, {
        ...log,
        id: 'second-log',
        amountMicros: 2_000_000,
        takenAt: '2027-01-04T08:10:00.000Z',
      });
    });
    await press('Review entries');
    await press(answer);
    expect(listLogs(context)).toMatchObject(expectedLogs);
    await waitFor(() => expect(screen.queryByText('Semaglutide was logged twice')).toBeNull());
  });
});

describe('reminder problems', () => {
  it('links to the system settings while notifications are denied', async () => {
    const context = await renderToday(
      '2027-01-04T07:00',
      {},
      ({ notifications }) => (notifications.permission = 'denied'),
    );
    await press('Open settings');
    expect(context.links.appSettingsOpenCount).toBe(1);

    context.notifications.permission = 'granted';
    await reopenApp(context);
    await waitForReminders(context);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('asks for permission when the prompt was never answered', async () => {
    const context = await renderToday(
      '2027-01-04T07:00',
      {},
      ({ notifications }) => (notifications.permission = 'undetermined'),
    );
    await press('Allow notifications');
    await waitForReminders(context);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('says that reminders may be late without exact alarms, and links to the setting', async () => {
    const context = await renderToday(
      '2027-01-04T07:00',
      {},
      ({ notifications }) => (notifications.areExactAlarmsAllowed = false),
    );
    expect(await screen.findByText('Reminders may be late')).toBeOnTheScreen();
    await press('Allow exact alarms');
    expect(context.notifications.exactAlarmSettingsOpenCount).toBe(1);
  });

  it('logs a dose although scheduling fails, and recovers on Try again', async () => {
    const context = await renderToday(
      '2027-01-04T07:00',
      {},
      ({ notifications }) => (notifications.scheduleError = new Error('alarm limit reached')),
    );
    await press('Log Semaglutide');
    expect(await screen.findByText('Some reminders could not be set')).toBeOnTheScreen();
    expect(listLogs(context)).toHaveLength(1);

    context.notifications.scheduleError = null;
    await press('Try again');
    await waitForReminders(context);
    await waitFor(() => expect(screen.queryByText('Some reminders could not be set')).toBeNull());
  });

  it('reports a failure when the pending reminders cannot be read', async () => {
    await renderToday('2027-01-04T07:00', {}, ({ notifications }) =>
      jest.spyOn(notifications, 'listPending').mockRejectedValue(new Error('native call failed')),
    );
    expect(await screen.findByText('Some reminders could not be set')).toBeOnTheScreen();
  });

  it('rebuilds reminders that the system dropped, and shows the 08:00 dose as overdue', async () => {
    const context = await renderToday('2027-01-04T07:00');
    await waitForReminders(context);
    context.notifications.dropPendingRequests();

    await reopenApp(context, '2027-01-04T09:00');

    expect(
      await screen.findByRole('button', { name: 'Semaglutide, 1 mg · Overdue 1 h' }),
    ).toBeOnTheScreen();
    await waitForPendingRequests(context, ([request]) =>
      expect(request?.fireAt).toBe('2027-01-05T08:00:00.000Z'),
    );
  });
});
