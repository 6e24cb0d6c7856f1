import { archiveCompound, updateCompound } from '@/services/compound.service';
import {
  applyCompoundLocks,
  chooseUnlockedCompound,
  listCompoundLocks,
} from '@/services/compoundLock.service';
import { deleteDoseLog, logDose } from '@/services/dose.service';
import { resolveNotificationResponse } from '@/services/notificationResponse.service';
import { pauseSchedule, saveSchedule } from '@/services/schedule.service';
import { listScheduledDoses } from '@/services/scheduledDose.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { reconcileDoseReminders } from '../support/reminderHelpers';
import { buildCompound, buildDefinition } from '../support/scheduleBuilders';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';
import { grantPaidTier, lapsePaidTier } from '../support/setTier';
import { getBalance, seedVial } from '../support/stockBuilders';

const UPGRADE_REQUIRED = expect.objectContaining({ code: 'upgradeRequired' });

let context: TestContext;
let lockedId: string;
let activeId: string;

function listUnlockedIds(): string[] {
  return listCompoundLocks(context).flatMap(({ id, isLocked }) => (isLocked ? [] : id));
}

async function listRemindedIds(): Promise<string[]> {
  const reminders = await reconcileDoseReminders(context);
  return [...new Set(reminders.flatMap(({ doses }) => doses.map(({ compoundId }) => compoundId)))];
}

beforeEach(async () => {
  context = await createTestContext();
  grantPaidTier(context, 'monthly');
  lockedId = seedScheduledCompound(context, { slots: ['noon'] }, 'Vitamin B12');
  activeId = seedScheduledCompound(context, { type: 'everyN', everyN: 3 }, 'Testosterone');
  logDose(context, { compoundId: lockedId, takenAt: '2027-01-01T08:00:00Z' });
  logDose(context, { compoundId: activeId, takenAt: '2027-01-02T08:00:00Z' });
});

describe('the active compound after a lapse', () => {
  it('is the most recently dosed one, ignoring skips', () => {
    logDose(context, { compoundId: lockedId, status: 'skipped' });
    lapsePaidTier(context);
    expect(listUnlockedIds()).toEqual([activeId]);
  });

  it('follows the choice of the user', () => {
    lapsePaidTier(context);
    chooseUnlockedCompound(context, lockedId);
    applyCompoundLocks(context);
    expect(listUnlockedIds()).toEqual([lockedId]);
  });

  it('is replaced when it is archived', () => {
    lapsePaidTier(context);
    archiveCompound(context, activeId);
    expect(listUnlockedIds()).toEqual([lockedId]);
  });

  it('is selected afresh at the next lapse', () => {
    lapsePaidTier(context);
    chooseUnlockedCompound(context, lockedId);
    grantPaidTier(context);
    lapsePaidTier(context);
    expect(listUnlockedIds()).toEqual([activeId]);
  });

  it('alone keeps its reminders', async () => {
    lapsePaidTier(context);
    expect(await listRemindedIds()).toEqual([activeId]);
  });

  it('can have the dose of its paid schedule type edited', () => {
    lapsePaidTier(context);
    const definition = buildDefinition({ type: 'everyN', everyN: 3, doseMicros: 2_000_000 });
    expect(saveSchedule(context, { compoundId: activeId, definition }).doseMicros).toBe(2_000_000);
  });

  it('still draws stock', () => {
    const vialId = seedVial(context, activeId, 10);
    lapsePaidTier(context);
    logDose(context, { compoundId: activeId });
    expect(getBalance(context, vialId).remaining).toBe(9);
  });
});

describe('a locked compound', () => {
  it.each<[string, () => unknown]>([
    ['logging', () => logDose(context, { compoundId: lockedId })],
    ['editing', () => updateCompound(context, { compoundId: lockedId, fields: buildCompound() })],
    [
      'rescheduling',
      () => saveSchedule(context, { compoundId: lockedId, definition: buildDefinition() }),
    ],
    ['pausing', () => pauseSchedule(context, lockedId)],
  ])('refuses %s', (_action, attemptAction) => {
    lapsePaidTier(context);
    expect(attemptAction).toThrow(UPGRADE_REQUIRED);
  });

  it.each(['log', 'skip'] as const)(
    'refuses the %s action of an earlier reminder',
    async (action) => {
      const reminders = await reconcileDoseReminders(context);
      const request = reminders.find(({ doses }) => doses[0]?.compoundId === lockedId);
      if (!request) throw new Error(`compound ${lockedId} has no reminder`);
      lapsePaidTier(context);
      await expect(resolveNotificationResponse(context, { action, request })).rejects.toEqual(
        UPGRADE_REQUIRED,
      );
    },
  );

  it('allows deleting an old log', () => {
    const { log } = logDose(context, { compoundId: lockedId, takenAt: '2026-12-01T08:00:00Z' });
    lapsePaidTier(context);
    expect(deleteDoseLog(context, log.id).id).toBe(log.id);
  });

  it('has no missed dose on its locked days after paying again', () => {
    context.clock.setNow('2027-01-06T07:00:00');
    lapsePaidTier(context);
    context.clock.setNow('2027-01-10T18:00:00');
    grantPaidTier(context);
    context.clock.setNow('2027-01-20T07:00:00');
    const range = { startDate: '2027-01-04', endDate: '2027-01-11' };
    const missedDates = listScheduledDoses(context, { range, compoundId: lockedId })
      .filter(({ state }) => state === 'missed')
      .map(({ date }) => date);
    expect(missedDates).toEqual(['2027-01-04', '2027-01-05', '2027-01-11']);
  });

  it('gets its reminders back on the day of paying again', async () => {
    lapsePaidTier(context);
    await reconcileDoseReminders(context);
    grantPaidTier(context);
    const reminders = await reconcileDoseReminders(context);
    expect(reminders.flatMap(({ doses }) => doses)).toContainEqual(
      expect.objectContaining({ compoundId: lockedId, date: '2027-01-04' }),
    );
  });
});
