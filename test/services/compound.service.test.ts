import type { CompoundFields } from '@/domain/compound/compoundRules';
import {
  archiveCompound,
  createCompound,
  listCompounds,
  restoreCompound,
  updateCompound,
} from '@/services/compound.service';
import { chooseUnlockedCompound } from '@/services/compoundLock.service';
import { getCompoundDetail, listCompoundOverviews } from '@/services/compoundOverview.service';
import { logDose } from '@/services/dose.service';
import { pauseSchedule, saveSchedule } from '@/services/schedule.service';
import { addVials } from '@/services/vial.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildDefinition } from '../support/scheduleBuilders';
import { grantPaidTier, lapsePaidTier } from '../support/setTier';

const FIELDS: CompoundFields = {
  name: 'Semaglutide',
  unit: 'mg',
  defaultDoseMicros: 1_000_000,
  color: 'violet',
};

let context: TestContext;
let compoundId: string;

beforeEach(async () => {
  context = await createTestContext();
  compoundId = createCompound(context, FIELDS).id;
  saveSchedule(context, { compoundId, definition: buildDefinition() });
});

const create = (changes: Partial<CompoundFields>) =>
  createCompound(context, { ...FIELDS, ...changes });
const update = (changes: Partial<CompoundFields>, changesScheduledDose = false) =>
  updateCompound(context, { compoundId, fields: { ...FIELDS, ...changes }, changesScheduledDose });
const getDetail = () => getCompoundDetail(context, compoundId);

describe('createCompound', () => {
  beforeEach(() => grantPaidTier(context));

  it('trims text and stores empty text as null', () => {
    create({ name: "  Robert'); DROP TABLE compounds ", notes: ' ' });
    expect(listCompounds(context)).toContainEqual(
      expect.objectContaining({ name: "Robert'); DROP TABLE compounds", notes: null }),
    );
  });

  it.each<[Partial<CompoundFields>, string]>([
    [{ name: ' ' }, 'name'],
    [{ name: 'x'.repeat(61) }, 'name'],
    [{ name: 'semaglutide ' }, 'name'],
    [{ name: 'B12', defaultDoseMicros: 0 }, 'defaultDoseMicros'],
    [{ name: 'B12', notes: 'x'.repeat(2_001) }, 'notes'],
  ])('rejects invalid case %#', (changes, field) => {
    expect(() => create(changes)).toThrow(`field ${field}`);
  });
});

describe('updateCompound', () => {
  it('leaves the schedule alone unless asked', () => {
    update({ defaultDoseMicros: 2_000_000 });
    expect(getDetail().currentVersion?.doseMicros).toBe(1_000_000);
  });

  it('changes the scheduled dose when asked', () => {
    update({ defaultDoseMicros: 2_000_000 }, true);
    expect(getDetail().currentVersion?.doseMicros).toBe(2_000_000);
  });

  it('changes the unit of a compound without logs or vials', () => {
    update({ unit: 'mcg' });
    expect(getDetail().compound.unit).toBe('mcg');
  });

  it('fixes the unit once a log exists', () => {
    logDose(context, { compoundId });
    expect(() => update({ unit: 'mcg' })).toThrow('field unit');
  });

  it('fixes the unit once a vial exists', () => {
    grantPaidTier(context);
    addVials(context, { compoundId, totalMicros: 2_000_000 });
    expect(() => update({ unit: 'mcg' })).toThrow('field unit');
  });
});

describe('archiving', () => {
  it('keeps the logs and ends the expected doses', () => {
    const { log } = logDose(context, { compoundId });
    archiveCompound(context, compoundId);
    expect(getDetail()).toMatchObject({ lastTakenLog: { id: log.id }, nextDose: null });
  });

  it('leaves the schedule paused after a restore', () => {
    archiveCompound(context, compoundId);
    restoreCompound(context, compoundId);
    expect(getDetail()).toMatchObject({
      compound: { isArchived: false },
      currentVersion: { isPaused: true },
    });
  });
});

it('shows the dose from before a pause after the date of a suspended step has passed', () => {
  const definition = buildDefinition({ doseMicros: 5_000_000 });
  saveSchedule(context, { compoundId, definition, effectiveDate: '2027-02-01' });
  pauseSchedule(context, compoundId);
  context.clock.setNow('2027-02-10T07:00:00');
  expect(listCompoundOverviews(context)[0]?.currentVersion?.doseMicros).toBe(1_000_000);
});

describe('on the free tier', () => {
  it('refuses a second compound', () => {
    expect(() => create({ name: 'Testosterone' })).toThrow(/multipleCompounds/);
  });

  it('refuses to restore a compound while another is active', () => {
    archiveCompound(context, compoundId);
    create({ name: 'Testosterone' });
    expect(() => restoreCompound(context, compoundId)).toThrow(/multipleCompounds/);
  });

  describe('after a lapse that locked the compound', () => {
    let keptCompoundId: string;

    beforeEach(() => {
      grantPaidTier(context);
      keptCompoundId = create({ name: 'Testosterone' }).id;
      lapsePaidTier(context);
      chooseUnlockedCompound(context, keptCompoundId);
    });

    it('refuses an edit', () => {
      expect(() => update({ notes: 'Fridge' })).toThrow(/multipleCompounds/);
    });

    it('unlocks it when the kept compound is archived', () => {
      archiveCompound(context, keptCompoundId);
      expect(getDetail().isLocked).toBe(false);
    });
  });
});
