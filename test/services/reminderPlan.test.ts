import fc from 'fast-check';

import { MAX_PENDING_NOTIFICATIONS } from '@/domain/reminders/notificationRequest';
import { MAX_DOSE_REMINDERS } from '@/domain/reminders/planReminders';
import { SLOTS } from '@/domain/schedule/slot';
import { addDays } from '@/domain/time/localDate';
import { logDose } from '@/services/dose.service';
import { updatePreferences } from '@/services/preferences.service';
import { hasReminderFailure } from '@/services/reconcileReminders.service';
import { pauseSchedule } from '@/services/schedule.service';
import { findNextOpenDose, listScheduledDoses } from '@/services/scheduledDose.service';

import { createTestContext } from '../support/createTestContext';
import { reconcileDoseReminders, reconcileReminderTimes } from '../support/reminderHelpers';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';
import { lapsePaidTier } from '../support/setTier';

const MONDAY_MORNING = { date: '2027-01-04', slot: 'morning' } as const;

describe('which doses are reminded', () => {
  it('keeps the nearest reminders when six daily times exceed the cap', async () => {
    const context = await createTestContext();
    const slotTimes = { morning: '09:00', noon: '13:00', night: '21:00' };
    seedScheduledCompound(context, { slots: [...SLOTS] });
    seedScheduledCompound(context, { slots: [...SLOTS], slotTimes }, 'BPC-157');

    const times = await reconcileReminderTimes(context);

    const doses = listScheduledDoses(context, {
      range: { startDate: '2027-01-04', endDate: '2027-01-18' },
    });
    expect(times).toEqual(doses.slice(0, MAX_DOSE_REMINDERS).map(({ dueAt }) => dueAt));
    expect((await context.notifications.listPending()).at(-1)).toMatchObject({
      kind: 'planEnd',
      fireAt: doses[MAX_DOSE_REMINDERS]?.dueAt,
    });
  });

  it('reminds about a dose that is 84 days off', async () => {
    const context = await createTestContext();
    const compoundId = seedScheduledCompound(context, { type: 'everyN', everyN: 84 });
    logDose(context, { compoundId, expectedDose: MONDAY_MORNING });
    expect(await reconcileReminderTimes(context)).toEqual(['2027-03-29T08:00:00.000Z']);
  });

  it('covers the other doses that are due together with a distant one', async () => {
    const context = await createTestContext();
    seedScheduledCompound(context);
    seedScheduledCompound(context, { startDate: '2027-03-29' }, 'Testosterone');
    expect((await reconcileDoseReminders(context)).at(-1)?.doses).toHaveLength(2);
  });

  it('plans nothing after the schedule ends, and no end-of-plan notice', async () => {
    const context = await createTestContext({ now: '2027-02-24T07:00' });
    seedScheduledCompound(context, { type: 'onOff', onDays: 5, offDays: 2, endDate: '2027-02-28' });
    await reconcileDoseReminders(context);
    expect((await context.notifications.listPending()).at(-1)).toMatchObject({
      kind: 'dose',
      fireAt: '2027-02-26T08:00:00.000Z',
    });
  });

  it('plans nothing for a paused compound', async () => {
    const context = await createTestContext();
    pauseSchedule(context, seedScheduledCompound(context));
    expect(await reconcileReminderTimes(context)).toEqual([]);
  });

  it('plans nothing for a locked compound', async () => {
    const context = await createTestContext();
    const activeId = seedScheduledCompound(context);
    seedScheduledCompound(context, {}, 'Testosterone');
    logDose(context, { compoundId: activeId, expectedDose: MONDAY_MORNING });
    lapsePaidTier(context);
    const doses = (await reconcileDoseReminders(context)).flatMap((request) => request.doses);
    expect(new Set(doses.map(({ compoundId }) => compoundId))).toEqual(new Set([activeId]));
  });

  it('never exceeds the cap or omits a compound’s next dose', async () => {
    const schedule = fc.record({
      everyN: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 365 })),
      startOffset: fc.integer({ min: -30, max: 60 }),
      slots: fc.subarray([...SLOTS], { minLength: 1 }),
      minute: fc.integer({ min: 10, max: 20 }),
    });
    const followUp = fc.option(fc.integer({ min: 1, max: 240 }));

    await fc.assert(
      fc.asyncProperty(
        fc.array(schedule, { maxLength: 15, size: 'max' }),
        followUp,
        async (schedules, followUpMinutes) => {
          const context = await createTestContext();
          updatePreferences(context, { followUpMinutes });
          const compoundIds = schedules.map(({ everyN, startOffset, slots, minute }) =>
            seedScheduledCompound(context, {
              type: 'everyN',
              everyN,
              slots,
              startDate: addDays('2027-01-04', startOffset),
              slotTimes: { morning: `08:${minute}`, noon: `12:${minute}`, night: `20:${minute}` },
            }),
          );

          const requests = await reconcileDoseReminders(context);

          expect(hasReminderFailure(context)).toBe(false);
          expect((await context.notifications.listPending()).length).toBeLessThan(
            MAX_PENDING_NOTIFICATIONS,
          );
          for (const compoundId of compoundIds) {
            const nextDose = findNextOpenDose(context, { compoundId, fromDate: '2027-01-04' });
            expect(requests.find(({ fireAt }) => fireAt === nextDose?.dueAt)?.doses).toContainEqual(
              expect.objectContaining({ compoundId, date: nextDose?.date, slot: nextDose?.slot }),
            );
          }
        },
      ),
      { seed: 20270104, numRuns: 40 },
    );
  });
});

describe('wall-clock times', () => {
  it('keeps 20:00 across the start of summer time in Stockholm', async () => {
    setTimeZone('Europe/Stockholm');
    const context = await createTestContext({ now: '2027-03-21T12:00' });
    seedScheduledCompound(context, { type: 'weekdays', weekdays: [1], slots: ['night'] });
    expect(await reconcileReminderTimes(context)).toEqual([
      '2027-03-22T19:00:00.000Z',
      '2027-03-29T18:00:00.000Z',
    ]);
  });

  it.each([
    ['skipped', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
    ['repeated', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ])(
    'reminds once at a time that is %s in New York',
    async (_description, date, morning, expectedTime) => {
      setTimeZone('America/New_York');
      const context = await createTestContext({ now: `${date}T00:10` });
      seedScheduledCompound(context, { slotTimes: { morning }, endDate: date });
      expect(await reconcileReminderTimes(context)).toEqual([expectedTime]);
    },
  );

  it('moves to 21:00 local after travel from Phoenix to Chicago, and old logs keep their dates', async () => {
    setTimeZone('America/Phoenix');
    const context = await createTestContext({ now: '2027-07-04T23:00' });
    const range = { startDate: '2027-07-04', endDate: '2027-07-05' };
    const compoundId = seedScheduledCompound(context, {
      ...range,
      slots: ['night'],
      slotTimes: { night: '21:00' },
    });
    logDose(context, { compoundId, expectedDose: { date: '2027-07-04', slot: 'night' } });
    expect(await reconcileReminderTimes(context)).toEqual(['2027-07-06T04:00:00.000Z']);

    setTimeZone('America/Chicago');
    context.clock.setNow('2027-07-05T15:00');

    expect(await reconcileReminderTimes(context)).toEqual(['2027-07-06T02:00:00.000Z']);
    expect(listScheduledDoses(context, { range })).toMatchObject([
      { log: { localDate: '2027-07-04' } },
      { state: 'upcoming' },
    ]);
  });
});
