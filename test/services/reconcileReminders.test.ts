import { deleteDoseLog, logDose } from '@/services/dose.service';
import { updatePreferences } from '@/services/preferences.service';
import { reconcileReminders } from '@/services/reconcileReminders.service';
import { getReminderStatus, sendTestReminder } from '@/services/reminder.service';
import { addVials } from '@/services/vial.service';

import { listNotificationActions } from '../../dev/fakes/FakeNotifications';
import { createTestContext } from '../support/createTestContext';
import {
  MONDAY_AT_EIGHT,
  reconcileDoseReminders,
  reconcileReminderTimes,
  setUpReminders,
} from '../support/reminderHelpers';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';
import { grantPaidTier } from '../support/setTier';

const expectedDose = { date: '2027-01-04', slot: 'morning' } as const;

describe('after a log', () => {
  it('cancels the reminder of a dose logged early, and restores it on Undo', async () => {
    const { context, compoundId } = await setUpReminders();
    context.clock.setNow('2027-01-04T07:55');
    const { log } = logDose(context, { compoundId, expectedDose });
    expect(await reconcileReminderTimes(context)).not.toContain(MONDAY_AT_EIGHT);

    context.clock.setNow('2027-01-04T07:57');
    deleteDoseLog(context, log.id);
    expect(await reconcileReminderTimes(context)).toContain(MONDAY_AT_EIGHT);
  });

  it('does not remind again when the morning time moves to 09:00', async () => {
    const { context, compoundId } = await setUpReminders();
    context.clock.setNow('2027-01-04T08:30');
    logDose(context, { compoundId, expectedDose });
    updatePreferences(context, { slotTimes: { morning: '09:00', noon: '12:00', night: '20:00' } });
    expect((await reconcileReminderTimes(context))[0]).toBe('2027-01-05T09:00:00.000Z');
  });

  it('still reminds on Tuesday when Monday’s 23:30 dose is logged at 00:20', async () => {
    const { context, compoundId } = await setUpReminders({
      slots: ['night'],
      slotTimes: { night: '23:30' },
    });
    context.clock.setNow('2027-01-05T00:20');
    logDose(context, { compoundId, expectedDose: { ...expectedDose, slot: 'night' } });
    expect((await reconcileReminderTimes(context))[0]).toBe('2027-01-05T23:30:00.000Z');
  });

  it('keeps a shared reminder for the other two doses, without a Log action', async () => {
    const { context, compoundId } = await setUpReminders();
    const otherIds = ['BPC-157', 'TB-500'].map((name) => seedScheduledCompound(context, {}, name));
    logDose(context, { compoundId, expectedDose });
    const [request] = await reconcileDoseReminders(context);
    expect(request.doses.map((dose) => dose.compoundId).sort()).toEqual(otherIds.sort());
    expect(listNotificationActions(request)).toEqual(['snooze']);
  });

  it('dismisses a delivered reminder only once all its doses are logged', async () => {
    const { context, compoundId, notifications } = await setUpReminders();
    const otherId = seedScheduledCompound(context, {}, 'BPC-157');
    await reconcileDoseReminders(context);
    context.clock.setNow('2027-01-04T08:05');

    logDose(context, { compoundId, expectedDose });
    await reconcileDoseReminders(context);
    expect(await notifications.listPresented()).toHaveLength(1);

    logDose(context, { compoundId: otherId, expectedDose, status: 'skipped' });
    await reconcileDoseReminders(context);
    expect(await notifications.listPresented()).toEqual([]);
  });
});

describe('privacy', () => {
  it('names no compound or amount by default', async () => {
    const { context } = await setUpReminders({ slots: ['night'] });
    expect((await reconcileDoseReminders(context))[0]).toMatchObject({
      title: 'Time for your night dose',
      body: 'Open Vialnote to log it.',
    });
  });

  it('names the compound and amount when asked to', async () => {
    const { context } = await setUpReminders();
    updatePreferences(context, { showsNamesInNotifications: true });
    expect((await reconcileDoseReminders(context))[0]?.body).toBe('Semaglutide 1 mg');
  });

  it('removes names from pending and delivered dose and stock notifications', async () => {
    const { context, compoundId, notifications } = await setUpReminders();
    const listTexts = async () =>
      [...(await notifications.listPending()), ...(await notifications.listPresented())].map(
        ({ kind, title, body }) => `${kind}: ${title} ${body}`,
      );
    grantPaidTier(context);
    addVials(context, { compoundId, totalMicros: 2_000_000 });
    updatePreferences(context, { showsNamesInNotifications: true });
    await reconcileDoseReminders(context);
    context.clock.setNow('2027-01-04T08:05');
    expect(await listTexts()).toContainEqual(expect.stringMatching(/^stock: .*Semaglutide/));

    updatePreferences(context, { showsNamesInNotifications: false });
    await reconcileDoseReminders(context);

    expect(await listTexts()).toContainEqual(expect.stringMatching(/^stock: /));
    expect((await listTexts()).join()).not.toMatch(/Semaglutide|\d mg/);
  });
});

describe('the operating system', () => {
  it('is asked for nothing when the plan is unchanged', async () => {
    const { context, notifications } = await setUpReminders();
    const schedule = jest.spyOn(notifications, 'schedule');
    await reconcileReminders(context, { isFullRebuild: false });
    expect(schedule).not.toHaveBeenCalled();
  });

  it('is given every request again on a full rebuild', async () => {
    const { context, notifications } = await setUpReminders();
    const schedule = jest.spyOn(notifications, 'schedule');
    await reconcileReminders(context, { isFullRebuild: true });
    expect(schedule).toHaveBeenCalledTimes((await notifications.listPending()).length);
  });

  it('keeps an inexact alarm that is running late', async () => {
    const { context, notifications } = await setUpReminders();
    const pendingRequests = await notifications.listPending();
    jest.spyOn(notifications, 'listPending').mockResolvedValue(pendingRequests);
    const cancel = jest.spyOn(notifications, 'cancel');
    context.clock.setNow('2027-01-04T08:20');
    await reconcileReminders(context, { isFullRebuild: true });
    expect(cancel).not.toHaveBeenCalled();
  });

  it('is not given a pending request again moments before it fires', async () => {
    const { context, notifications } = await setUpReminders();
    const schedule = jest.spyOn(notifications, 'schedule');
    context.clock.setNow('2027-01-04T07:59:58');
    await reconcileReminders(context, { isFullRebuild: true });
    expect(schedule.mock.calls.map(([{ fireAt }]) => fireAt)).not.toContain(MONDAY_AT_EIGHT);
    expect((await notifications.listPending())[0]?.fireAt).toBe(MONDAY_AT_EIGHT);
  });

  it('receives one run at a time', async () => {
    const context = await createTestContext();
    seedScheduledCompound(context, { endDate: '2027-01-04' });
    const schedule = jest.spyOn(context.notifications, 'schedule');
    await Promise.all([reconcileDoseReminders(context), reconcileDoseReminders(context)]);
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('holds nothing once reminders are turned off', async () => {
    const { context, notifications } = await setUpReminders();
    updatePreferences(context, { areRemindersEnabled: false });
    await reconcileDoseReminders(context);
    expect(await notifications.listPending()).toEqual([]);
  });

  it('keeps a test reminder through reconciliation', async () => {
    const { context, notifications } = await setUpReminders();
    await sendTestReminder(context);
    await reconcileDoseReminders(context);
    expect((await notifications.listPending())[0]?.kind).toBe('test');
  });
});

describe('getReminderStatus', () => {
  it('reports the next reminder and how far the plan reaches without a gap', async () => {
    const { context } = await setUpReminders();
    seedScheduledCompound(context, { startDate: '2027-03-29' }, 'Testosterone');
    await reconcileDoseReminders(context);
    expect(await getReminderStatus(context)).toEqual({
      problem: null,
      nextReminderAt: MONDAY_AT_EIGHT,
      lastReminderAt: '2027-01-18T08:00:00.000Z',
    });
  });

  it('reports a scheduling failure until a later run succeeds', async () => {
    const { context, notifications } = await setUpReminders();
    notifications.scheduleError = new Error('alarm limit reached');
    await reconcileReminders(context, { isFullRebuild: true });
    expect((await getReminderStatus(context)).problem).toBe('schedulingFailed');

    notifications.scheduleError = null;
    await reconcileReminders(context, { isFullRebuild: true });
    expect((await getReminderStatus(context)).problem).toBeNull();
  });
});
