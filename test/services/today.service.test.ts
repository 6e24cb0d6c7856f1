import { insertRecord } from '@/db/records';
import { doseLogs } from '@/db/schema/doseLogs';
import { archiveCompound } from '@/services/compound.service';
import { deleteDoseLog, logDose } from '@/services/dose.service';
import { getRecentAdherence } from '@/services/history.service';
import { updatePreferences } from '@/services/preferences.service';
import { saveSchedule } from '@/services/schedule.service';
import { listScheduledDoses } from '@/services/scheduledDose.service';
import { getTodayOverview } from '@/services/today.service';

import { createTestContext } from '../support/createTestContext';
import {
  buildDefinition,
  seedCompound,
  seedVersion,
  type VersionOverrides,
} from '../support/scheduleBuilders';
import { buildLogAt, seedScheduledCompound } from '../support/scheduledDoseBuilders';

const MONDAYS = { type: 'weekdays', weekdays: [1] } satisfies VersionOverrides;
const MONDAY_MORNING = { date: '2027-01-04', slot: 'morning' } as const;
const MONDAY_NIGHT = { date: '2027-01-04', slot: 'night' } as const;

async function setUp(now: string, schedule: VersionOverrides = {}) {
  const context = await createTestContext({ now });
  return { context, compoundId: seedScheduledCompound(context, schedule) };
}

describe('doses from earlier days', () => {
  it('keeps Tuesday due when Monday’s 23:30 dose is logged at 00:20', async () => {
    const { context, compoundId } = await setUp('2027-01-05T00:20', {
      slots: ['night'],
      slotTimes: { night: '23:30' },
    });
    expect(getTodayOverview(context).earlierDoses).toMatchObject([MONDAY_NIGHT]);

    const { log } = logDose(context, { compoundId, expectedDose: MONDAY_NIGHT });

    expect(getTodayOverview(context)).toMatchObject({
      earlierDoses: [{ state: 'taken', log }],
      todayDoses: [{ date: '2027-01-05', state: 'upcoming' }],
      otherLogs: [],
    });
  });

  it('offers Monday’s unlogged dose on Thursday as overdue', async () => {
    const { context } = await setUp('2027-01-07T09:00', MONDAYS);
    expect(getTodayOverview(context).earlierDoses).toMatchObject([
      { date: '2027-01-04', state: 'overdue' },
    ]);
  });

  it('offers only the new dose a week later, and counts the old one as missed', async () => {
    const { context } = await setUp('2027-01-11T07:00', MONDAYS);
    expect(getTodayOverview(context)).toMatchObject({
      earlierDoses: [],
      todayDoses: [{ date: '2027-01-11' }],
    });
    const range = { startDate: '2027-01-04', endDate: '2027-01-10' };
    expect(listScheduledDoses(context, { range })).toMatchObject([{ state: 'missed' }]);
  });

  it('offers no dose of an archived compound', async () => {
    const { context, compoundId } = await setUp('2027-01-05T07:00', MONDAYS);
    archiveCompound(context, compoundId);
    expect(getTodayOverview(context)).toMatchObject({ earlierDoses: [], upcomingDoses: [] });
  });
});

describe('a logged dose', () => {
  it('stays taken when the morning time changes', async () => {
    const { context, compoundId } = await setUp('2027-01-04T08:30');
    logDose(context, { compoundId, expectedDose: MONDAY_MORNING });
    updatePreferences(context, { slotTimes: { morning: '09:00', noon: '12:00', night: '20:00' } });
    expect(getTodayOverview(context).todayDoses).toMatchObject([{ time: '09:00', state: 'taken' }]);
  });

  it('is not due again when its slot changes from night to morning', async () => {
    const { context, compoundId } = await setUp('2027-01-04T20:05', { slots: ['night'] });
    logDose(context, { compoundId, expectedDose: MONDAY_NIGHT });
    saveSchedule(context, { compoundId, definition: buildDefinition({ slots: ['morning'] }) });
    expect(getTodayOverview(context).todayDoses).toMatchObject([
      { slot: 'morning', state: 'taken' },
    ]);
  });

  it('is due again after its log is deleted', async () => {
    const { context, compoundId } = await setUp('2027-01-04T08:10');
    deleteDoseLog(context, logDose(context, { compoundId, expectedDose: MONDAY_MORNING }).log.id);
    expect(getTodayOverview(context).todayDoses).toMatchObject([{ state: 'due' }]);
  });

  it('is taken when an imported log of its date names no slot', async () => {
    const { context, compoundId } = await setUp('2027-01-04T09:00', { slots: ['night'] });
    insertRecord(
      context,
      doseLogs,
      buildLogAt('2027-01-04T07:00', { compoundId, isImported: true }),
    );
    expect(getTodayOverview(context)).toMatchObject({
      todayDoses: [{ state: 'taken' }],
      otherLogs: [],
    });
  });

  it('is reported when two devices logged it', async () => {
    const { context, compoundId } = await setUp('2027-01-04T09:00');
    const { log } = logDose(context, { compoundId, expectedDose: MONDAY_MORNING });
    insertRecord(context, doseLogs, { ...log, id: 'log-from-other-device' });
    expect(getTodayOverview(context).duplicatedDoses).toMatchObject([MONDAY_MORNING]);
  });
});

describe('upcoming doses', () => {
  it('lists the next dose of each compound with none today, however far off', async () => {
    const { context } = await setUp('2027-01-04T07:00');
    seedScheduledCompound(
      context,
      { type: 'everyN', everyN: 84, startDate: '2027-03-29' },
      'Testosterone',
    );
    expect(getTodayOverview(context).upcomingDoses).toMatchObject([
      { date: '2027-03-29', compound: { name: 'Testosterone' } },
    ]);
  });

  it('moves on to the following Monday when Monday’s dose is logged on Sunday', async () => {
    const { context, compoundId } = await setUp('2027-01-03T18:00', MONDAYS);
    logDose(context, { compoundId, expectedDose: MONDAY_MORNING });
    expect(getTodayOverview(context).upcomingDoses).toMatchObject([{ date: '2027-01-11' }]);
  });
});

describe('the summary', () => {
  it('counts logged doses and names the next one that is on time', async () => {
    const { context, compoundId } = await setUp('2027-01-04T14:00', {
      slots: ['morning', 'noon', 'night'],
    });
    logDose(context, { compoundId, expectedDose: MONDAY_MORNING });
    expect(getTodayOverview(context).summary).toMatchObject({
      type: 'progress',
      loggedCount: 1,
      totalCount: 3,
      nextDose: MONDAY_NIGHT,
    });
  });

  it('names the oldest of the compounds due at one instant, and counts the others', async () => {
    const context = await createTestContext({ now: '2027-01-04T06:00' });
    for (const id of ['compound-c', 'compound-a', 'compound-b']) {
      seedVersion(
        context,
        seedCompound(context, { id, name: id, createdAt: context.clock.getNow().toISOString() }).id,
      );
      context.clock.advance(1_000);
    }
    expect(getTodayOverview(context).summary).toMatchObject({
      nextDose: { compoundId: 'compound-c' },
      simultaneousCount: 2,
    });
  });

  it('prefers an overdue dose to one whose slot had passed when it was saved', async () => {
    const { context } = await setUp('2027-01-04T14:00', { slots: ['noon'] });
    const compoundId = seedCompound(context, { name: 'Testosterone' }).id;
    saveSchedule(context, { compoundId, definition: buildDefinition({ slots: ['morning'] }) });
    expect(getTodayOverview(context).summary).toMatchObject({ nextDose: { state: 'overdue' } });
  });

  it('is a countdown on a day without doses', async () => {
    const { context, compoundId } = await setUp('2027-01-04T08:00', MONDAYS);
    logDose(context, { compoundId, expectedDose: MONDAY_MORNING });
    context.clock.setNow('2027-01-08T12:00');
    expect(getTodayOverview(context).summary).toMatchObject({
      type: 'countdown',
      remainingDays: 3,
      progress: 4 / 7,
      lastTakenDate: '2027-01-04',
      adherence: { takenCount: 1, totalCount: 1 },
    });
  });

  it('reports the same adherence as History', async () => {
    const { context, compoundId } = await setUp('2027-03-05T12:00', MONDAYS);
    expect(getTodayOverview(context).summary).toMatchObject({
      adherence: getRecentAdherence(context, { compoundId }),
    });
  });

  it('is unscheduled when the only compound is taken as needed', async () => {
    const context = await createTestContext();
    seedCompound(context);
    expect(getTodayOverview(context).summary).toEqual({ type: 'unscheduled' });
  });
});
