import { logDose } from '@/services/dose.service';
import { getStockSummary, getVialDetail, listPastVials } from '@/services/inventory.service';
import { updatePreferences } from '@/services/preferences.service';
import {
  addVials,
  correctVial,
  deleteVial,
  discardVial,
  updateVial,
} from '@/services/vial.service';

import { OPENED } from '../support/createStockFixture';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedCompound, seedVersion, type VersionOverrides } from '../support/scheduleBuilders';
import { grantPaidTier, lapsePaidTier } from '../support/setTier';
import { getBalance, seedVial } from '../support/stockBuilders';

const MONDAYS: VersionOverrides = { type: 'weekdays', weekdays: [1], doseMicros: 2_500_000 };

let context: TestContext;
let compoundId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:00:00' });
  grantPaidTier(context);
  compoundId = seedCompound(context).id;
});

const getSummary = () => getStockSummary(context, compoundId);

describe('forecast', () => {
  it('does not track a compound without vials', () => {
    seedVersion(context, compoundId);
    expect(getSummary()).toBeNull();
  });

  it('counts three Mondays in 7.5 mg', () => {
    seedVersion(context, compoundId, MONDAYS);
    seedVial(context, compoundId, 7.5, OPENED);
    expect(getSummary()).toMatchObject({
      isLow: false,
      forecast: { doseCount: 3, daysLeft: 21, lastDoseDate: '2027-01-25' },
    });
  });

  it('warns about three Mondays with a 28-day lead time', () => {
    seedVersion(context, compoundId, MONDAYS);
    seedVial(context, compoundId, 7.5, OPENED);
    updatePreferences(context, { lowStockLeadDays: 28 });
    expect(getSummary()?.isLow).toBe(true);
  });

  it('uses both the current dose and a planned step', () => {
    seedVersion(context, compoundId, MONDAYS);
    seedVersion(context, compoundId, {
      ...MONDAYS,
      effectiveDate: '2027-02-01',
      doseMicros: 5_000_000,
    });
    seedVial(context, compoundId, 17.5);
    expect(getSummary()?.forecast).toMatchObject({ doseCount: 5, lastDoseDate: '2027-02-08' });
  });

  it('skips the off days of a cycle', () => {
    seedVersion(context, compoundId, { type: 'onOff', onDays: 5, offDays: 2 });
    seedVial(context, compoundId, 10);
    expect(getSummary()?.forecast).toMatchObject({ daysLeft: 14, lastDoseDate: '2027-01-21' });
  });

  it('does not count a dose that was logged early', () => {
    seedVersion(context, compoundId, MONDAYS);
    seedVial(context, compoundId, 7.5, OPENED);
    logDose(context, { compoundId, expectedDose: { date: '2027-01-11', slot: 'morning' } });
    expect(getSummary()?.forecast).toMatchObject({ doseCount: 2, lastDoseDate: '2027-01-25' });
  });

  it('counts an overdue dose from an earlier day, as due today', () => {
    seedVersion(context, compoundId, MONDAYS);
    seedVial(context, compoundId, 2.5, OPENED);
    context.clock.setNow('2027-01-13T09:00:00');
    expect(getSummary()?.forecast).toMatchObject({
      lastDoseDate: '2027-01-13',
      shortfallDate: '2027-01-18',
    });
  });

  it.each([
    [7, true],
    [8, false],
  ])('with %d daily doses left, isLow is %s', (amount, expectedIsLow) => {
    seedVersion(context, compoundId);
    seedVial(context, compoundId, amount);
    expect(getSummary()?.isLow).toBe(expectedIsLow);
  });

  it('is low at the threshold of the total over all vials', () => {
    seedVial(context, compoundId, 1, { vialCount: 2, lowThresholdMicros: 1_000_000 });
    expect(getSummary()?.isLow).toBe(false);
    logDose(context, { compoundId });
    expect(getSummary()?.isLow).toBe(true);
  });

  it('is not low by days when the stock covers a run to its end', () => {
    seedVersion(context, compoundId, { type: 'singleRun', runDays: 7 });
    seedVial(context, compoundId, 3);
    expect(getSummary()).toMatchObject({ isLow: false, forecast: { type: 'coversSchedule' } });
  });

  it('is low when a near dose of a long interval is only half covered', () => {
    seedVersion(context, compoundId, { type: 'everyN', everyN: 84, startDate: '2027-01-11' });
    seedVial(context, compoundId, 0.5);
    expect(getSummary()).toMatchObject({ isLow: true, forecast: { daysLeft: 42 } });
  });

  it('stops at the horizon for a stock that lasts for years', () => {
    seedVersion(context, compoundId);
    seedVial(context, compoundId, 1_000_000);
    expect(getSummary()?.forecast.type).toBe('beyondHorizon');
  });

  it('leaves out a vial that expires before its turn', () => {
    seedVersion(context, compoundId, MONDAYS);
    seedVial(context, compoundId, 7.5, OPENED);
    seedVial(context, compoundId, 10, { expiryDate: '2027-01-20' });
    expect(getSummary()?.forecast.doseCount).toBe(3);
  });

  it.each([
    ['outlasts', 25, true],
    ['is used up before', 5, false],
  ])('when a vial %s its expiry date, the warning is %s', (_name, amount, isWarningExpected) => {
    seedVersion(context, compoundId, MONDAYS);
    seedVial(context, compoundId, amount, { ...OPENED, expiryDate: '2027-01-20' });
    expect(getSummary()?.expiryWarningVial !== null).toBe(isWarningExpected);
  });
});

describe('vials', () => {
  it('opens only the first of several vials added together', () => {
    const vialIds = addVials(context, { compoundId, totalMicros: 5e6, vialCount: 3, ...OPENED });
    const states = vialIds.map((id) => getBalance(context, id).state);
    expect(states).toEqual(['active', 'unopened', 'unopened']);
  });

  it.each([
    ['totalMicros', { totalMicros: 0 }],
    ['vialCount', { vialCount: 51 }],
    ['openedDate', { openedDate: '2027-01-09' }],
  ])('refuses an invalid field %s: %j', (field, overrides) => {
    expect(() => seedVial(context, compoundId, 5, overrides)).toThrow(
      expect.objectContaining({ code: 'invalidInput', details: { field } }),
    );
  });

  it('needs the paid tier to add a vial', () => {
    lapsePaidTier(context);
    expect(() => seedVial(context, compoundId, 5)).toThrow(
      expect.objectContaining({ code: 'upgradeRequired' }),
    );
  });

  it('refuses a total below what has been drawn', () => {
    const id = seedVial(context, compoundId, 5);
    logDose(context, { compoundId, amountMicros: 3e6 });
    expect(() => updateVial(context, { id, totalMicros: 2e6 })).toThrow(
      expect.objectContaining({ details: { field: 'totalMicros' } }),
    );
  });

  it("applies an older vial's new threshold to the compound", () => {
    const id = seedVial(context, compoundId, 5);
    context.clock.advance(1);
    seedVial(context, compoundId, 5);
    updateVial(context, { id, totalMicros: 5e6, lowThresholdMicros: 2e6 });
    expect(getSummary()?.lowThresholdMicros).toBe(2e6);
  });

  it('returns a discarded vial to stock with a correction', () => {
    const vialId = seedVial(context, compoundId, 5, OPENED);
    discardVial(context, vialId);
    correctVial(context, { vialId, remainingMicros: 4e6 });
    expect(getBalance(context, vialId)).toEqual({ state: 'active', remaining: 4 });
  });

  it('stops tracking when the only vial is deleted', () => {
    deleteVial(context, seedVial(context, compoundId, 5, OPENED));
    expect(getSummary()).toBeNull();
  });

  it('refuses to delete a vial that a dose drew from', () => {
    const vialId = seedVial(context, compoundId, 5);
    logDose(context, { compoundId });
    expect(() => deleteVial(context, vialId)).toThrow(
      expect.objectContaining({ code: 'vialInUse' }),
    );
  });

  it('lists movements newest first, each with its balance', () => {
    const vialId = seedVial(context, compoundId, 5);
    logDose(context, { compoundId });
    correctVial(context, { vialId, remainingMicros: 3.5e6 });
    discardVial(context, vialId);
    expect(getVialDetail(context, vialId).movements).toMatchObject([
      { type: 'discarded', changeMicros: -3.5e6, balanceMicros: 0 },
      { type: 'corrected', changeMicros: -0.5e6, balanceMicros: 3.5e6 },
      { type: 'dose', changeMicros: -1e6, balanceMicros: 4e6 },
    ]);
  });

  it('pages past vials', () => {
    seedVial(context, compoundId, 1, { vialCount: 3 });
    logDose(context, { compoundId, amountMicros: 3e6 });
    const { vials, hasMore } = listPastVials(context, { compoundId, limit: 2 });
    expect([vials.length, hasMore]).toEqual([2, true]);
  });
});
