import { bulkInsertRecords } from '@/db/bulkInsert';
import { biometrics } from '@/db/schema/biometrics';
import type { Measurement } from '@/domain/biometrics/biometric';
import { NO_CHART_COMPOUND_ID } from '@/domain/charts/listDoseChanges';
import { getBiometricChart } from '@/services/biometricChart.service';
import {
  createBiometric,
  deleteBiometric,
  listBiometricsByDate,
  listLatestBiometrics,
  restoreBiometric,
  updateBiometric,
} from '@/services/biometrics.service';
import { getDoseChanges } from '@/services/doseChanges.service';
import { updatePreferences } from '@/services/preferences.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildWeightInput, seedImportedDose } from '../support/healthBuilders';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});
afterEach(() => setTimeZone('UTC'));

const listWeights = () => listLatestBiometrics(context, { type: 'weight', limit: 10 });

describe('entries', () => {
  it('stores the entered unit and converts only for the chart', () => {
    createBiometric(context, buildWeightInput('2027-01-03', 200, 'lb'));

    expect(listWeights()).toMatchObject([{ value: 200, unit: 'lb' }]);
    const { unit, points } = getBiometricChart(context, { type: 'weight' });
    expect([unit, points[0]?.values]).toEqual(['kg', [expect.closeTo(90.72, 2)]]);
  });

  it('gives two entries of one minute distinct instants, in entry order', () => {
    createBiometric(context, buildWeightInput('2027-01-03', 90));
    createBiometric(context, buildWeightInput('2027-01-03', 91));

    expect(listWeights()).toMatchObject([
      { value: 91, recordedAt: '2027-01-03T06:30:01.000Z' },
      { value: 90, recordedAt: '2027-01-03T06:30:00.000Z' },
    ]);
  });

  it('keeps the instant when only the value is edited in another time zone', () => {
    const entry = createBiometric(context, buildWeightInput('2027-01-03', 90));
    setTimeZone('America/Los_Angeles');
    updateBiometric(context, { id: entry.id, input: buildWeightInput('2027-01-03', 89) });

    expect(listWeights()).toEqual([{ ...entry, value: 89 }]);
  });

  it('moves an entry to its edited date', () => {
    const { id } = createBiometric(context, buildWeightInput('2027-01-03', 90));
    updateBiometric(context, { id, input: buildWeightInput('2026-12-20', 90) });

    const range = { startDate: '2026-12-20', endDate: '2026-12-20' };
    expect(listBiometricsByDate(context, range)).toMatchObject([{ id }]);
  });

  it('restores a deleted entry unchanged', () => {
    const entry = createBiometric(context, buildWeightInput('2027-01-03', 90));
    const deletedEntry = deleteBiometric(context, entry.id);
    expect(listWeights()).toEqual([]);

    restoreBiometric(context, deletedEntry);
    expect(listWeights()).toEqual([entry]);
  });
});

describe('getBiometricChart', () => {
  it('includes both ends of the range and nothing outside it', () => {
    for (const day of ['01', '02', '03', '04'])
      createBiometric(context, buildWeightInput(`2027-01-${day}`, 90));

    const { points } = getBiometricChart(context, {
      type: 'weight',
      startDate: '2027-01-02',
      endDate: '2027-01-03',
    });
    expect(points.map(({ date }) => date)).toEqual(['2027-01-02', '2027-01-03']);
  });

  /** Inserts 3,000 entries, six hours apart, from 1 January 2024. */
  function seedMeasurements(buildMeasurement: (index: number) => Measurement) {
    const entries = Array.from({ length: 3_000 }, (_, index) => {
      const recordedAt = new Date(Date.UTC(2024, 0, 1, index * 6)).toISOString();
      const timing = { recordedAt, localDate: recordedAt.slice(0, 10), utcOffsetMinutes: 0 };
      return { id: context.createId(), ...timing, ...buildMeasurement(index) };
    });
    bulkInsertRecords(context, biometrics, entries);
  }

  it('reduces a long history to 500 points, and keeps a peak entered in another unit', () => {
    seedMeasurements((index) =>
      index === 1_234
        ? { type: 'weight', value: 120, unit: 'kg' }
        : { type: 'weight', value: 180 + (index % 7), unit: 'lb' },
    );
    const { points, entryCount } = getBiometricChart(context, { type: 'weight' });

    expect(entryCount).toBe(3_000);
    expect(points.length).toBeLessThanOrEqual(500);
    expect(points.map(({ values }) => values)).toContainEqual([120]);
  });

  it('keeps the peaks of both pressure series', () => {
    seedMeasurements((index) => ({
      type: 'bp',
      systolic: index === 700 ? 190 : 120 + (index % 5),
      diastolic: index === 2_002 ? 40 : 80,
    }));
    const values = getBiometricChart(context, { type: 'bp' }).points.flatMap(
      (point) => point.values,
    );

    expect(values.length).toBeLessThanOrEqual(500);
    expect(values).toEqual(expect.arrayContaining([190, 40]));
  });

  it('starts and ends a reduced chart with the first and last entry of the range', () => {
    seedMeasurements((index) => ({ type: 'weight', value: 80 + (index % 7), unit: 'kg' }));
    const range = { startDate: '2024-03-01', endDate: '2025-02-28' };
    const { points } = getBiometricChart(context, { type: 'weight', ...range });

    expect([points[0]?.timeMs, points.at(-1)?.timeMs]).toEqual([
      Date.UTC(2024, 2, 1),
      Date.UTC(2025, 1, 28, 18),
    ]);
  });

  it('has no points without entries', () => {
    expect(getBiometricChart(context, { type: 'glucose' })).toMatchObject({
      points: [],
      entryCount: 0,
    });
  });

  it('returns two series for blood pressure', () => {
    createBiometric(context, {
      type: 'bp',
      systolic: 121,
      diastolic: 78,
      text: null,
      date: '2027-01-03',
      time: '08:00',
    });

    expect(getBiometricChart(context, { type: 'bp' }).points).toMatchObject([
      { values: [121, 78] },
    ]);
  });
});

describe('getDoseChanges', () => {
  const RANGE = { startDate: '2026-10-04', endDate: '2027-01-04' };
  const listChanges = () =>
    getDoseChanges(context, RANGE).changes.map(({ date, doseMicros }) => [date, doseMicros]);

  it('marks changes of amount, and no other edit or planned step', () => {
    const { id } = seedCompound(context);
    seedVersion(context, id, { startDate: '2026-09-01', doseMicros: 250_000 });
    seedVersion(context, id, { startDate: '2026-10-10', doseMicros: 250_000, slots: ['night'] });
    seedVersion(context, id, { startDate: '2026-11-02', doseMicros: 500_000 });
    seedVersion(context, id, { startDate: '2027-02-01', doseMicros: 1_000_000 });

    expect(listChanges()).toEqual([['2026-11-02', 500_000]]);
  });

  it('marks the first dose on the day that the schedule starts', () => {
    const { id } = seedCompound(context);
    seedVersion(context, id, {
      effectiveDate: '2026-10-20',
      startDate: '2026-11-02',
      doseMicros: 250_000,
    });

    expect(listChanges()).toEqual([['2026-11-02', 250_000]]);
  });

  it('marks no dose that was replaced before the schedule started', () => {
    const { id } = seedCompound(context);
    seedVersion(context, id, {
      effectiveDate: '2026-10-20',
      startDate: '2026-11-02',
      doseMicros: 250_000,
    });
    seedVersion(context, id, {
      effectiveDate: '2026-10-25',
      startDate: '2026-11-02',
      doseMicros: 500_000,
    });

    expect(listChanges()).toEqual([['2026-11-02', 500_000]]);
  });

  it('reads changes from the logs that precede the first schedule', () => {
    const { id } = seedCompound(context);
    seedImportedDose(context, id, '2026-09-28T08:00', { amountMicros: 250_000 });
    seedImportedDose(context, id, '2026-10-05T08:00', { amountMicros: 250_000 });
    seedImportedDose(context, id, '2026-10-12T08:00', { amountMicros: 500_000 });
    seedVersion(context, id, { startDate: '2026-12-01', doseMicros: 500_000 });

    expect(listChanges()).toEqual([['2026-10-12', 500_000]]);
  });

  it('follows the chosen compound', () => {
    seedCompound(context);
    const { id } = seedCompound(context, { name: 'Testosterone' });
    updatePreferences(context, { chartCompoundId: id });

    expect(getDoseChanges(context, RANGE).compound?.name).toBe('Testosterone');
  });

  it('returns nothing when markers are off', () => {
    seedVersion(context, seedCompound(context).id);
    updatePreferences(context, { chartCompoundId: NO_CHART_COMPOUND_ID });

    expect(getDoseChanges(context, RANGE)).toEqual({ compound: null, changes: [] });
  });
});
