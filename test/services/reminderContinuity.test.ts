import { DEFAULT_SLOT_TIMES } from '@/domain/schedule/slot';
import { updatePreferences } from '@/services/preferences.service';
import { reconcileReminders } from '@/services/reconcileReminders.service';
import { getReminderStatus } from '@/services/reminder.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import {
  MONDAY_AT_EIGHT,
  reconcileDoseReminders,
  reconcileReminderTimes,
  setUpReminders,
} from '../support/reminderHelpers';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';

describe('while the permission is withdrawn', () => {
  it('keeps reminders pending, so that they resume without the app being opened', async () => {
    const { context, notifications } = await setUpReminders();
    notifications.permission = 'denied';
    expect(await reconcileReminderTimes(context)).toContain(MONDAY_AT_EIGHT);
  });

  it('reports no next reminder', async () => {
    const { context, notifications } = await setUpReminders();
    notifications.permission = 'denied';
    expect(await getReminderStatus(context)).toEqual({
      problem: 'permissionDenied',
      nextReminderAt: null,
      lastReminderAt: null,
    });
  });

  it('does not count a refused request as a failure', async () => {
    const { context, notifications } = await setUpReminders();
    notifications.permission = 'denied';
    notifications.scheduleError = new Error('notifications are not allowed');
    await reconcileReminders(context, { isFullRebuild: true });
    notifications.permission = 'granted';
    expect((await getReminderStatus(context)).problem).toBeNull();
  });
});

describe('a failure in another step', () => {
  it.each(['cancel', 'listPresented'] as const)(
    'still schedules dose reminders when %s rejects',
    async (method) => {
      const { context, notifications } = await setUpReminders();
      jest.spyOn(notifications, method).mockRejectedValue(new Error('native call failed'));
      updatePreferences(context, { slotTimes: { ...DEFAULT_SLOT_TIMES, morning: '09:00' } });
      expect(await reconcileReminderTimes(context)).toContain('2027-01-04T09:00:00.000Z');
    },
  );

  it('still schedules dose reminders when stock alerts cannot be planned', async () => {
    const context = await createTestContext();
    seedScheduledCompound(context);
    context.keyValueStore.setString('firstStockAlerts', 'not JSON');
    expect(await reconcileReminderTimes(context)).toContain(MONDAY_AT_EIGHT);
    expect((await getReminderStatus(context)).problem).toBe('schedulingFailed');
  });
});

describe('a background run after travel', () => {
  it('keeps an undelivered reminder that only the stale zone places in the past', async () => {
    const { context, notifications } = await setUpReminders();
    // iOS still lists the request, because it is not yet 08:00 in Los Angeles.
    jest.spyOn(notifications, 'listPending').mockResolvedValue(await notifications.listPending());
    jest.spyOn(context.locale, 'getTimeZone').mockReturnValue('America/Los_Angeles');
    const cancel = jest.spyOn(notifications, 'cancel');
    context.appLifecycle.setState('background');
    context.clock.setNow('2027-01-04T14:00');

    await reconcileReminders(context, { isFullRebuild: true });

    expect(cancel).not.toHaveBeenCalled();
  });

  it('keeps a delivered reminder that only the stale zone places in the future', async () => {
    const { context, notifications } = await setUpReminders();
    // iOS has delivered the request, because it is past 08:00 in Helsinki.
    const [request] = await notifications.listPending();
    jest.spyOn(notifications, 'listPresented').mockResolvedValue([request]);
    jest.spyOn(context.locale, 'getTimeZone').mockReturnValue('Europe/Helsinki');
    const dismiss = jest.spyOn(notifications, 'dismiss');
    context.appLifecycle.setState('background');

    await reconcileReminders(context, { isFullRebuild: true });

    expect(dismiss).not.toHaveBeenCalled();
  });

  it('keeps the only reminder of a dose whose time has passed in the new zone', async () => {
    const { context } = await setUpReminders();
    context.appLifecycle.setState('background');
    setTimeZone('Europe/Helsinki');
    expect((await reconcileReminderTimes(context)).slice(0, 2)).toEqual([
      MONDAY_AT_EIGHT,
      '2027-01-05T06:00:00.000Z',
    ]);
  });
});

describe('when the app is not opened', () => {
  const listPresented = async ({ notifications }: TestContext, kind: string) =>
    (await notifications.listPresented()).filter((request) => request.kind === kind);

  it('warns on the day before the plan ends', async () => {
    const { context } = await setUpReminders();
    context.clock.setNow('2027-01-18T23:00');
    expect(await listPresented(context, 'planWarning')).toMatchObject([
      { title: 'Open Vialnote to keep your reminders coming' },
    ]);
  });

  it('makes the last notification a reminder of its dose', async () => {
    const { notifications } = await setUpReminders();
    expect((await notifications.listPending()).at(-1)).toMatchObject({
      kind: 'planEnd',
      title: 'Time for your morning dose',
      body: 'Open Vialnote now to keep your reminders coming.',
      doses: [{ date: '2027-01-19' }],
    });
  });

  it('leaves that notification on screen when a background run extends the plan', async () => {
    const { context } = await setUpReminders();
    context.appLifecycle.setState('background');
    context.clock.setNow('2027-01-19T08:05');
    await reconcileDoseReminders(context);
    expect(await listPresented(context, 'planEnd')).toHaveLength(1);
  });

  it('warns after 60 days although background runs extend the plan', async () => {
    const { context } = await setUpReminders();
    context.appLifecycle.setState('background');
    for (const date of ['01-16', '01-28', '02-09', '02-21', '03-04', '03-06']) {
      context.clock.setNow(`2027-${date}T03:00`);
      await reconcileDoseReminders(context);
    }
    expect(await listPresented(context, 'planWarning')).toMatchObject([
      { fireAt: '2027-03-05T17:00:00.000Z' },
    ]);
  });

  it('removes the warning once the app is opened', async () => {
    const { context } = await setUpReminders();
    context.clock.setNow('2027-01-18T23:00');
    await reconcileDoseReminders(context);
    expect(await listPresented(context, 'planWarning')).toEqual([]);
  });
});
