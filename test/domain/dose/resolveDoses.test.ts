import { resolveDoses } from '@/domain/dose/resolveDoses';
import type { LockPeriod } from '@/domain/entitlement/lockPeriod';
import type { ScheduleVersion } from '@/domain/schedule/scheduleVersion';
import { DEFAULT_SLOT_TIMES } from '@/domain/schedule/slot';

import { buildVersion, type VersionOverrides } from '../../support/scheduleBuilders';

const MONDAYS: VersionOverrides = { type: 'weekdays', weekdays: [1] };
const toIsoInstant = (localTime: string) => new Date(localTime).toISOString();

/** The states of the unlogged doses of Monday 4 January. */
function getMondayStates(now: string, versions: ScheduleVersion[], lockPeriods: LockPeriod[] = []) {
  return resolveDoses({
    compoundId: 'compound-1',
    versions,
    logs: [],
    lockPeriods,
    range: { startDate: '2027-01-04', endDate: '2027-01-04' },
    slotTimes: DEFAULT_SLOT_TIMES,
    now: new Date(now),
  }).map(({ state }) => state);
}

describe('the state of an unlogged 08:00 dose', () => {
  it.each<[string, string, string, VersionOverrides]>([
    ['upcoming', '2027-01-04T07:59', 'daily', {}],
    ['due', '2027-01-04T08:00', 'daily', {}],
    ['due', '2027-01-04T08:59', 'daily', {}],
    ['overdue', '2027-01-04T09:00', 'daily', {}],
    ['overdue', '2027-01-04T23:59', 'daily', {}],
    ['missed', '2027-01-05T00:00', 'daily', {}],
    ['overdue', '2027-01-07T19:59', 'weekly', MONDAYS],
    ['missed', '2027-01-07T20:00', 'weekly', MONDAYS],
    ['overdue', '2027-01-18T07:59', 'every 84 days', { type: 'everyN', everyN: 84 }],
    ['missed', '2027-01-18T08:00', 'every 84 days', { type: 'everyN', everyN: 84 }],
    ['overdue', '2027-01-05T07:59', 'ending', { endDate: '2027-01-04' }],
    ['missed', '2027-01-05T08:00', 'ending', { endDate: '2027-01-04' }],
  ])('is %s at %s when the schedule is %s', (expectedState, now, _description, schedule) => {
    expect(getMondayStates(now, [buildVersion(schedule)])).toEqual([expectedState]);
  });
});

describe('a slot that passed before its schedule was saved', () => {
  const lateVersion = buildVersion({
    ...MONDAYS,
    id: 'late',
    validFrom: toIsoInstant('2027-01-04T14:00'),
  });

  it('is offered on its day and is not overdue', () => {
    expect(getMondayStates('2027-01-04T22:00', [lateVersion])).toEqual(['due']);
  });

  it('is not missed afterwards', () => {
    expect(getMondayStates('2027-01-05T07:00', [lateVersion])).toEqual([]);
  });

  it('stays overdue when the previous version expected it too', () => {
    expect(getMondayStates('2027-01-04T15:00', [buildVersion(), lateVersion])).toEqual(['overdue']);
  });

  it('stays on Today after midnight when the edit moved the dose from a later slot', () => {
    const nightVersion = buildVersion({ ...MONDAYS, slots: ['night'] });
    expect(getMondayStates('2027-01-05T07:00', [nightVersion, lateVersion])).toEqual(['overdue']);
  });

  it('is not overdue when the edit added it to the day', () => {
    const versions = [
      buildVersion({ ...MONDAYS, slots: ['night'] }),
      { ...lateVersion, slots: ['morning', 'night'] } satisfies ScheduleVersion,
    ];
    expect(getMondayStates('2027-01-04T15:00', versions)).toEqual(['due', 'upcoming']);
  });
});

describe('a locked compound', () => {
  const buildLock = (startDate: string, endDate: string | null) => [
    { compoundId: 'compound-1', startDate, endDate },
  ];

  it('misses no dose on a locked day', () => {
    expect(
      getMondayStates('2027-01-20T07:00', [buildVersion()], buildLock('2027-01-04', '2027-01-10')),
    ).toEqual([]);
  });

  it('offers no dose from before the lock', () => {
    expect(
      getMondayStates('2027-01-05T09:00', [buildVersion(MONDAYS)], buildLock('2027-01-05', null)),
    ).toEqual([]);
  });

  it('offers its dose on the day it is unlocked, without making it overdue', () => {
    expect(
      getMondayStates('2027-01-04T15:00', [buildVersion()], buildLock('2027-01-01', '2027-01-04')),
    ).toEqual(['due']);
  });
});
