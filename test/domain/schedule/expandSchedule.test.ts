import { getCycleProgress } from '@/domain/schedule/cycleProgress';
import { expandSchedule, findNextDose } from '@/domain/schedule/expandSchedule';
import type { ScheduleVersion } from '@/domain/schedule/scheduleVersion';
import { OPEN_PAUSE_END } from '@/domain/schedule/timeline';

import {
  buildDefinition,
  buildVersion,
  type VersionOverrides,
} from '../../support/scheduleBuilders';

function listDates(versions: ScheduleVersion[], startDate: string, endDate: string): string[] {
  return expandSchedule(versions, { startDate, endDate }).map(({ date }) => date.slice(5));
}

describe('expandSchedule', () => {
  it.each<[VersionOverrides, string[]]>([
    [{ endDate: '2027-01-06' }, ['01-04', '01-05', '01-06']],
    [{ type: 'weekdays', weekdays: [0, 1] }, ['01-04', '01-10', '01-11']],
    [{ type: 'everyN', everyN: 5 }, ['01-04', '01-09', '01-14']],
    [{ type: 'onOff', onDays: 2, offDays: 4 }, ['01-04', '01-05', '01-10', '01-11']],
    [{ type: 'window', endDate: '2027-01-05' }, ['01-04', '01-05']],
    [{ type: 'singleRun', runDays: 3 }, ['01-04', '01-05', '01-06']],
    [{ type: 'singleRun', runDays: 9, endDate: '2027-01-05' }, ['01-04', '01-05']],
    [{ isPaused: true }, []],
  ])('expands %j', (overrides, expectedDates) => {
    expect(listDates([buildVersion(overrides)], '2027-01-01', '2027-01-14')).toEqual(expectedDates);
  });

  it('yields one dose for each slot, in the order of the day', () => {
    const version = buildVersion({ slots: ['night', 'morning'] });
    const dose = { date: '2027-01-04', doseMicros: 1_000_000, scheduleVersionId: version.id };
    expect(expandSchedule([version], { startDate: '2027-01-04', endDate: '2027-01-04' })).toEqual([
      { ...dose, slot: 'morning' },
      { ...dose, slot: 'night' },
    ]);
  });

  it('yields exactly two doses a week for Monday morning and Thursday night', () => {
    const version = buildVersion({
      type: 'weekdays',
      weekdays: [1, 4],
      slots: ['morning', 'night'],
      slotsByWeekday: { 1: ['morning'], 4: ['night'] },
    });
    expect(
      expandSchedule([version], { startDate: '2027-01-04', endDate: '2027-01-10' }),
    ).toMatchObject([
      { date: '2027-01-04', slot: 'morning' },
      { date: '2027-01-07', slot: 'night' },
    ]);
  });

  it('yields nothing after a cycle has ended', () => {
    const version = buildVersion({ type: 'onOff', onDays: 5, offDays: 2, endDate: '2027-02-28' });
    expect(listDates([version], '2027-02-26', '2027-12-31')).toEqual(['02-26']);
  });

  it('keeps an interval in phase across daylight-saving changes', () => {
    const version = buildVersion({ type: 'everyN', everyN: 14, startDate: '2027-03-01' });
    expect(listDates([version], '2027-03-01', '2027-04-12')).toEqual([
      '03-01',
      '03-15',
      '03-29',
      '04-12',
    ]);
  });

  it('uses the later validFrom of two versions of one date, whatever their order', () => {
    const later = buildVersion({ id: 'later', validFrom: '2027-01-05T00:00:00.000Z' });
    const range = { startDate: '2027-01-04', endDate: '2027-01-04' };
    expect(expandSchedule([later, buildVersion()], range)).toMatchObject([
      { scheduleVersionId: 'later' },
    ]);
  });

  it('does not fall back to an earlier version when the one in force has ended', () => {
    const versions = [
      buildVersion(),
      buildVersion({ type: 'singleRun', runDays: 1, startDate: '2027-01-05' }),
    ];
    expect(listDates(versions, '2027-01-04', '2027-01-09')).toEqual(['01-04', '01-05']);
  });
});

describe('expandSchedule with a pause on 6 January', () => {
  const pause = buildVersion({ effectiveDate: '2027-01-06', isPaused: true });
  const resumed = buildVersion({ effectiveDate: '2027-01-09' });
  const step = buildVersion({ effectiveDate: '2027-01-08', validFrom: buildVersion().validFrom });

  it('suspends a step that was saved before the pause', () => {
    expect(listDates([buildVersion(), step, pause], '2027-01-05', '2027-01-10')).toEqual(['01-05']);
  });

  it.each<[string, VersionOverrides, string[]]>([
    ['suspends a later edit of the paused schedule', { effectiveDate: '2027-01-09' }, []],
    [
      'suspends a new cycle that was planned later',
      { startDate: '2027-01-09', validFrom: '2027-01-07T12:00:00.000Z' },
      [],
    ],
    ['keeps the later schedule of a merged compound', { startDate: '2027-01-09' }, ['01-09']],
  ])('%s while the pause is open', (_description, overrides, expectedDates) => {
    const versions = [{ ...pause, validTo: OPEN_PAUSE_END }, buildVersion(overrides)];
    expect(listDates(versions, '2027-01-06', '2027-01-09')).toEqual(expectedDates);
  });

  it.each([null, resumed.validFrom])('resumes at a later save when validTo is %s', (validTo) => {
    const versions = [step, { ...pause, validTo }, resumed];
    expect(listDates(versions, '2027-01-06', '2027-01-10')).toEqual(['01-09', '01-10']);
  });
});

describe('findNextDose', () => {
  it('finds a dose a year away', () => {
    const version = buildVersion({ type: 'everyN', everyN: 365 });
    expect(findNextDose([version], '2027-01-05')?.date).toBe('2028-01-04');
  });

  it('finds the first dose of a schedule that starts in twenty years', () => {
    const version = buildVersion({ effectiveDate: '2027-01-04', startDate: '2047-01-04' });
    expect(findNextDose([version], '2027-01-04')?.date).toBe('2047-01-04');
  });

  it('passes over the doses that the predicate rejects', () => {
    const version = buildVersion({ slots: ['morning', 'night'] });
    expect(findNextDose([version], '2027-01-04', ({ slot }) => slot === 'night')?.slot).toBe(
      'night',
    );
  });

  it('returns undefined when the predicate rejects every dose', () => {
    expect(findNextDose([buildVersion()], '2027-01-04', () => false)).toBeUndefined();
  });
});

describe('getCycleProgress', () => {
  const cycle = buildDefinition({ type: 'onOff', onDays: 5, offDays: 2, endDate: '2027-01-31' });

  it.each([
    ['2027-01-03', null],
    ['2027-01-06', { phase: 'on', day: 3, dayCount: 5 }],
    ['2027-01-10', { phase: 'off', day: 2, dayCount: 2 }],
    ['2027-01-11', { phase: 'on', day: 1, dayCount: 5 }],
    ['2027-02-01', null],
  ])('locates %s in a cycle of 5 on and 2 off', (date, expectedProgress) => {
    expect(getCycleProgress(cycle, date)).toEqual(expectedProgress);
  });

  it('counts the days of a single run', () => {
    const run = buildDefinition({ type: 'singleRun', runDays: 20 });
    expect(getCycleProgress(run, '2027-01-23')).toEqual({ phase: 'run', day: 20, dayCount: 20 });
  });
});
