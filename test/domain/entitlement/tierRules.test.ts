import {
  computeYearlySavingPercent,
  type BillingProduct,
} from '@/domain/entitlement/billingProduct';
import type { PlanId } from '@/domain/entitlement/entitlement';
import { isLocked, isLockedOnDate } from '@/domain/entitlement/lockPeriod';
import {
  findMissingFeature,
  PAID_FEATURES,
  type TierRequest,
} from '@/domain/entitlement/tierRules';

describe('findMissingFeature', () => {
  it.each(PAID_FEATURES)('reserves %s for the paid tier', (feature) => {
    expect(findMissingFeature('free', feature)).toBe(feature);
    expect(findMissingFeature('pro', feature)).toBeNull();
  });

  it.each<[TierRequest, string | null]>([
    [{ action: 'activateCompound', activeCompoundCount: 0 }, null],
    [{ action: 'activateCompound', activeCompoundCount: 1 }, 'multipleCompounds'],
    [{ action: 'saveSchedule', type: 'daily', currentType: null }, null],
    [{ action: 'saveSchedule', type: 'weekdays', currentType: 'onOff' }, null],
    [{ action: 'saveSchedule', type: 'everyN', currentType: null }, 'advancedSchedules'],
    [{ action: 'saveSchedule', type: 'onOff', currentType: 'everyN' }, 'advancedSchedules'],
    [{ action: 'saveSchedule', type: 'window', currentType: 'daily' }, 'advancedSchedules'],
    [{ action: 'saveSchedule', type: 'singleRun', currentType: null }, 'advancedSchedules'],
    [{ action: 'saveSchedule', type: 'everyN', currentType: 'everyN' }, null],
  ])('on the free tier, %j lacks %s', (request, expectedFeature) => {
    expect(findMissingFeature('free', request)).toBe(expectedFeature);
  });
});

describe('lock periods', () => {
  const periods = [
    { compoundId: 'a', startDate: '2027-01-04', endDate: '2027-01-10' },
    { compoundId: 'b', startDate: '2027-01-04', endDate: null },
  ];

  it('treats only an open period as a current lock', () => {
    expect(['a', 'b', 'c'].map((id) => isLocked(periods, id))).toEqual([false, true, false]);
  });

  it.each([
    ['a', '2027-01-03', false],
    ['a', '2027-01-04', true],
    ['a', '2027-01-10', true],
    ['a', '2027-01-11', false],
    ['b', '2030-01-01', true],
  ])('reports compound %s on %s as locked: %s', (compoundId, date, expected) => {
    expect(isLockedOnDate(periods, compoundId, date)).toBe(expected);
  });
});

describe('computeYearlySavingPercent', () => {
  function buildProduct(planId: PlanId, priceMicros: number): BillingProduct {
    return { planId, priceMicros, displayPrice: '', trialPeriod: null };
  }

  it.each([
    [4_990_000, 34_990_000, 41],
    [1_000_000, 12_000_000, null],
    [1_000_000, 13_000_000, null],
  ])('with monthly %d and yearly %d returns %s', (monthlyMicros, yearlyMicros, expected) => {
    const products = [buildProduct('monthly', monthlyMicros), buildProduct('yearly', yearlyMicros)];
    expect(computeYearlySavingPercent(products)).toBe(expected);
  });
});
