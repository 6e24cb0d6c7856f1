import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import { expandSchedule } from '@/domain/schedule/expandSchedule';
import { findPause } from '@/domain/schedule/timeline';
import { chooseUnlockedCompound } from '@/services/compoundLock.service';
import {
  pauseSchedule,
  removePlannedStep,
  resumeSchedule,
  saveSchedule,
} from '@/services/schedule.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { importFile, joinLines } from '../support/importFile';
import {
  buildDefinition,
  seedCompound,
  type DefinitionOverrides,
} from '../support/scheduleBuilders';
import { grantPaidTier, lapsePaidTier } from '../support/setTier';

const MONDAYS: DefinitionOverrides = { type: 'weekdays', weekdays: [1], doseMicros: 2_500_000 };

let context: TestContext;
let compoundId: string;

beforeEach(async () => {
  context = await createTestContext();
  grantPaidTier(context);
  compoundId = seedCompound(context).id;
});

const save = (overrides: DefinitionOverrides, effectiveDate?: string, replacedStepDate?: string) =>
  saveSchedule(context, {
    compoundId,
    definition: buildDefinition(overrides),
    effectiveDate,
    replacedStepDate,
  });
const listVersions = () => selectCompoundVersions(context.db, compoundId);
const setDate = (date: string) => context.clock.setNow(`${date}T07:00:00`);

/** Each dose as `MM-DD amount`. */
function listDoses(startDate: string, endDate: string): string[] {
  return expandSchedule(listVersions(), { startDate, endDate }).map(
    ({ date, doseMicros }) => `${date.slice(5)} ${doseMicros / 1_000_000}`,
  );
}

describe('saveSchedule', () => {
  it('expects no dose before the day of saving, even with an earlier start date', () => {
    save({ startDate: '2027-01-01' });
    expect(listDoses('2027-01-01', '2027-01-04')).toEqual(['01-04 1']);
  });

  it('closes the version that it replaces', () => {
    save({});
    setDate('2027-01-06');
    const saved = save({ doseMicros: 2_000_000 });
    expect(listVersions().map(({ validTo }) => validTo)).toEqual([saved.validFrom, null]);
  });

  it('keeps earlier Mondays and adds no earlier Tuesdays when Mondays become Tuesdays', () => {
    save(MONDAYS);
    setDate('2027-01-12');
    save({ ...MONDAYS, type: 'weekdays', weekdays: [2] });
    expect(listDoses('2027-01-01', '2027-01-19')).toEqual([
      '01-04 2.5',
      '01-11 2.5',
      '01-12 2.5',
      '01-19 2.5',
    ]);
  });

  it('lets the last save of a day win when the clock has moved back', () => {
    save({});
    context.clock.advance(-60_000);
    save({ doseMicros: 2_000_000 });
    expect(listDoses('2027-01-04', '2027-01-04')).toEqual(['01-04 2']);
  });

  it('adds no version when nothing changed', () => {
    save({ slots: ['morning', 'night'] });
    setDate('2027-01-06');
    save({ slots: ['night', 'morning'] });
    expect(listVersions()).toHaveLength(1);
  });

  it('keeps a cycle in phase when the dose changes', () => {
    const saved = save({ type: 'onOff', onDays: 3, offDays: 2 });
    setDate('2027-01-06');
    save({ ...saved, doseMicros: 2_000_000 });
    expect(listDoses('2027-01-05', '2027-01-09')).toEqual(['01-05 1', '01-06 2', '01-09 2']);
  });

  it('refuses a change from a past date', () => {
    expect(() => save({}, '2027-01-03')).toThrow(/effectiveDate/);
  });

  it.each([999_999, 0, 3.5])('saves nothing for every %s days', (everyN) => {
    expect(() => save({ type: 'everyN', everyN })).toThrow(/everyN/);
    expect(listVersions()).toEqual([]);
  });
});

describe('planned steps', () => {
  beforeEach(() => {
    save(MONDAYS);
    save({ ...MONDAYS, doseMicros: 5_000_000 }, '2027-02-01');
  });

  it('changes the dose on the date of the step', () => {
    expect(listDoses('2027-01-25', '2027-02-01')).toEqual(['01-25 2.5', '02-01 5']);
  });

  it('carries a pattern edit into the step and keeps its dose', () => {
    save({ ...MONDAYS, type: 'weekdays', weekdays: [2] });
    expect(listDoses('2027-01-25', '2027-02-02')).toEqual(['01-26 2.5', '02-02 5']);
  });

  it('leaves the dose of the step alone after a dose edit', () => {
    save({ ...MONDAYS, doseMicros: 3_000_000 });
    expect(listDoses('2027-01-25', '2027-02-01')).toEqual(['01-25 3', '02-01 5']);
  });

  it('removes every version of the date of a step and reopens the one before', () => {
    save({ ...MONDAYS, doseMicros: 6_000_000 }, '2027-02-01');
    removePlannedStep(context, { compoundId, effectiveDate: '2027-02-01' });
    expect(listVersions()).toMatchObject([{ effectiveDate: '2027-01-04', validTo: null }]);
  });

  it('takes the pattern of a removed step out of later steps', () => {
    save({ type: 'weekdays', weekdays: [3], doseMicros: 2_500_000 }, '2027-01-18');
    removePlannedStep(context, { compoundId, effectiveDate: '2027-01-18' });
    expect(listDoses('2027-01-25', '2027-02-03')).toEqual(['01-25 2.5', '02-01 5']);
  });

  it('moves a step to another date', () => {
    save({ ...MONDAYS, doseMicros: 5_000_000 }, '2027-02-08', '2027-02-01');
    expect(listDoses('2027-02-01', '2027-02-08')).toEqual(['02-01 2.5', '02-08 5']);
  });

  it('refuses to remove a step that has started', () => {
    setDate('2027-02-01');
    expect(() => removePlannedStep(context, { compoundId, effectiveDate: '2027-02-01' })).toThrow(
      /effectiveDate/,
    );
  });

  describe('after a pause on 20 January', () => {
    const resume = (effectiveDate?: string) =>
      resumeSchedule(context, {
        compoundId,
        stepDates: effectiveDate ? [{ suspendedDate: '2027-02-01', effectiveDate }] : [],
      });

    beforeEach(() => {
      setDate('2027-01-20');
      pauseSchedule(context, compoundId);
      setDate('2027-02-08');
    });

    it('expects nothing from the pause on, the date of the step included', () => {
      expect(listDoses('2027-01-18', '2027-03-01')).toEqual(['01-18 2.5']);
    });

    it('lists the suspended step after its date has passed', () => {
      expect(findPause(listVersions(), '2027-02-08')).toMatchObject({
        version: { effectiveDate: '2027-01-20', doseMicros: 2_500_000 },
        suspendedSteps: [{ effectiveDate: '2027-02-01', doseMicros: 5_000_000 }],
      });
    });

    it('resumes at the dose before the pause when the step is removed', () => {
      resume();
      expect(listDoses('2027-01-25', '2027-02-15')).toEqual(['02-08 2.5', '02-15 2.5']);
    });

    it('applies a re-dated step on its new date', () => {
      resume('2027-02-15');
      expect(listDoses('2027-01-25', '2027-02-15')).toEqual(['02-08 2.5', '02-15 5']);
    });

    it('resumes at the dose of a step that is re-dated to today', () => {
      resume('2027-02-08');
      expect(listDoses('2027-01-25', '2027-02-08')).toEqual(['02-08 5']);
    });

    it('stays paused when a step is given a past date', () => {
      expect(() => resume('2027-02-01')).toThrow(/stepDates/);
      expect(listDoses('2027-02-08', '2027-03-01')).toEqual([]);
    });

    it('does not take a second pause on the day of resuming for a step', () => {
      resume();
      pauseSchedule(context, compoundId);
      expect(findPause(listVersions(), '2027-02-08')?.suspendedSteps).toEqual([]);
    });

    it('refuses an edit until the schedule is resumed', () => {
      expect(() => save(MONDAYS)).toThrow(/is paused/);
    });
  });
});

it('keeps a pause through an edit after travel has set the date back', () => {
  save({});
  setDate('2027-01-20');
  pauseSchedule(context, compoundId);
  setDate('2027-01-19');
  save({ doseMicros: 2_000_000 });
  expect(listDoses('2027-01-19', '2027-01-21')).toEqual(['01-19 2']);
});

it('keeps a running schedule when an import ends in an older pause', async () => {
  save({});
  setDate('2027-01-05');
  const header = 'compound,unit,type,dose,slots,start_date,paused';
  await importFile(context, joinLines(header, 'Semaglutide,mg,daily,1,morning,2026-06-01,yes'));
  expect(listVersions()).toHaveLength(2);
  expect(listDoses('2027-01-05', '2027-01-05')).toEqual(['01-05 1']);
});

describe('tier rules', () => {
  it.each<DefinitionOverrides>([
    { type: 'everyN', everyN: 3 },
    { type: 'onOff', onDays: 5, offDays: 2 },
    { type: 'window', endDate: '2027-02-01' },
    { type: 'singleRun', runDays: 20 },
  ])('refuses a new $type schedule on the free tier', (overrides) => {
    lapsePaidTier(context);
    expect(() => save(overrides)).toThrow(/advancedSchedules/);
  });

  it('keeps the dose of a paid schedule editable after a lapse', () => {
    const saved = save({ type: 'everyN', everyN: 3 });
    lapsePaidTier(context);
    save({ ...saved, doseMicros: 2_000_000 });
    expect(listDoses('2027-01-04', '2027-01-07')).toEqual(['01-04 2', '01-07 2']);
  });

  it('refuses to edit or pause the schedule of a locked compound', () => {
    save({});
    const otherCompound = seedCompound(context, { name: 'Testosterone' });
    lapsePaidTier(context);
    chooseUnlockedCompound(context, otherCompound.id);
    expect(() => save({ doseMicros: 2_000_000 })).toThrow(/multipleCompounds/);
    expect(() => pauseSchedule(context, compoundId)).toThrow(/multipleCompounds/);
  });
});
