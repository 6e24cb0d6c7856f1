import { computeAdherence } from '@/domain/dose/computeAdherence';
import type { DoseLog } from '@/domain/dose/doseLog';
import { matchDoseLogs } from '@/domain/dose/matchDoseLogs';

import { buildLogAt, buildScheduledDose } from '../../support/scheduledDoseBuilders';

const MORNING = { scheduledDate: '2027-01-04', slot: 'morning' } as const;

function matchMorningAndNight(...logs: DoseLog[]) {
  return matchDoseLogs([buildScheduledDose(), buildScheduledDose({ slot: 'night' })], logs);
}

const getMatchedLogs = (...logs: DoseLog[]) => matchMorningAndNight(...logs).map(({ log }) => log);

describe('matchDoseLogs', () => {
  it('fills the slot that a log names, whenever it was taken', () => {
    const log = buildLogAt('2027-01-03T20:00', MORNING);
    expect(getMatchedLogs(log)).toEqual([log, null]);
  });

  it('fills the nearest slot with a log that names none', () => {
    const log = buildLogAt('2027-01-04T15:00');
    expect(getMatchedLogs(log)).toEqual([null, log]);
  });

  it('fills the remaining slot when the nearest has its own log', () => {
    const importedLog = buildLogAt('2027-01-04T07:00');
    const ownLog = buildLogAt('2027-01-04T09:30', MORNING);
    expect(getMatchedLogs(importedLog, ownLog)).toEqual([ownLog, importedLog]);
  });

  it('fills the nearest slot with a log whose slot was removed', () => {
    const log = buildLogAt('2027-01-04T12:00', { ...MORNING, slot: 'noon' });
    expect(getMatchedLogs(log)).toEqual([log, null]);
  });

  it('measures distance on the wall clock where the dose was taken', () => {
    const log = buildLogAt('2027-01-04T12:00', {
      takenAt: '2027-01-04T07:00:00.000Z',
      utcOffsetMinutes: 780,
    });
    expect(getMatchedLogs(log)).toEqual([null, log]);
  });

  it.each([
    ['is extra', buildLogAt('2027-01-04T08:00', { isExtra: true })],
    ['is from another date', buildLogAt('2027-01-05T00:10')],
    ['is of another compound', buildLogAt('2027-01-04T08:00', { compoundId: 'compound-2' })],
  ])('fills nothing with a log that %s', (_description, log) => {
    expect(getMatchedLogs(log)).toEqual([null, null]);
  });

  it('reports a second log of a slot as a duplicate, and leaves other slots open', () => {
    const firstLog = buildLogAt('2027-01-04T08:00', MORNING);
    const secondLog = buildLogAt('2027-01-04T08:05', MORNING);
    expect(matchMorningAndNight(secondLog, firstLog)).toMatchObject([
      { log: firstLog, duplicateLogs: [secondLog] },
      { log: null },
    ]);
  });

  it('prefers a taken log to an earlier skip', () => {
    const skip = buildLogAt('2027-01-04T08:00', { ...MORNING, status: 'skipped' });
    const takenLog = buildLogAt('2027-01-04T09:00', MORNING);
    expect(getMatchedLogs(skip, takenLog)).toEqual([takenLog, null]);
  });
});

describe('computeAdherence', () => {
  it('counts taken, skipped and missed doses, and no open ones', () => {
    const states = ['taken', 'taken', 'skipped', 'missed', 'overdue', 'due', 'upcoming'] as const;
    expect(computeAdherence(states.map((state) => ({ state })))).toEqual({
      takenCount: 2,
      skippedCount: 1,
      missedCount: 1,
      totalCount: 4,
      percent: 50,
    });
  });

  it('has no percent before any dose is settled', () => {
    expect(computeAdherence([{ state: 'due' }]).percent).toBeNull();
  });
});
