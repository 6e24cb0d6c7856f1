import { labMarkers } from '@/db/schema/labs';
import { HOUR_MS } from '@/domain/time/durations';
import {
  getMarkerDetail,
  listLatestMarkers,
  renameMarker,
  resetMarkerName,
} from '@/services/labMarkers.service';
import {
  createLabReport,
  deleteLabReport,
  getLabReport,
  listLabReports,
  updateLabReport,
} from '@/services/labs.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildLabReport, buildLabRow, seedImportedDose } from '../support/healthBuilders';
import { seedCompound } from '../support/scheduleBuilders';
import { grantPaidTier, lapsePaidTier } from '../support/setTier';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
  grantPaidTier(context);
});

function seedResult(date: string, ...cells: Parameters<typeof buildLabRow>): string {
  return createLabReport(context, buildLabReport(date, [buildLabRow(...cells)]));
}

const listMarkerNames = () => listLatestMarkers(context).map(({ displayName }) => displayName);
const getDetail = (qualifiedName: string) =>
  getMarkerDetail(context, { qualifiedName, resultLimit: 10 });

describe('reports', () => {
  const ROWS = [
    buildLabRow('Hematocrit', '51.8', '%', '38.5-50.0'),
    buildLabRow('Vitamin D', '24', 'ng/mL', '30-100'),
    buildLabRow('Protein', 'negative'),
  ];

  it('counts the results and flags of each report, newest first', () => {
    seedResult('2026-06-01', 'Hematocrit', '45', '%', '38.5-50.0');
    createLabReport(context, buildLabReport('2027-01-04', ROWS));

    expect(listLabReports(context, 10)).toMatchObject([
      { date: '2027-01-04', resultCount: 3, lowCount: 1, highCount: 1 },
      { date: '2026-06-01', resultCount: 1, lowCount: 0, highCount: 0 },
    ]);
  });

  it('updates, removes and adds rows, and leaves an unchanged row untouched', () => {
    const reportId = createLabReport(context, buildLabReport('2027-01-04', ROWS));
    const [storedFirstRow] = context.db.select().from(labMarkers).all();
    const [first, second] = getLabReport(context, reportId).markers.map((marker) => ({
      ...marker,
      markerId: marker.id,
    }));
    const rows = [first, { ...second, valueText: '34' }, buildLabRow('TSH', '1.2')] as typeof ROWS;
    updateLabReport(context, { reportId, input: buildLabReport('2027-01-04', rows) });

    expect(getLabReport(context, reportId).markers).toMatchObject([
      { id: first?.id },
      { id: second?.id, value: 34, flag: 'normal' },
      { name: 'TSH' },
    ]);
    expect(context.db.select().from(labMarkers).all()).toContainEqual(storedFirstRow);
  });

  it('removes the results and every original file with the report', async () => {
    const filePaths = ['page-1.jpg', 'page-2.jpg'];
    for (const path of [...filePaths, 'other.pdf'])
      await context.fileStore.writeFile(path, new Uint8Array(1));
    deleteLabReport(
      context,
      createLabReport(context, buildLabReport('2027-01-04', ROWS, { filePaths })),
    );

    expect([...context.fileStore.files.keys()]).toEqual(['other.pdf']);
    expect(listLatestMarkers(context)).toEqual([]);
  });

  it('stays readable and deletable after a lapse, and refuses writes', () => {
    const input = buildLabReport('2027-01-04', ROWS);
    const reportId = createLabReport(context, input);
    lapsePaidTier(context);

    expect(listMarkerNames()).toHaveLength(3);
    for (const write of [
      () => createLabReport(context, input),
      () => updateLabReport(context, { reportId, input }),
      () => renameMarker(context, { qualifiedName: 'Protein', displayName: 'Urine protein' }),
    ]) {
      expect(write).toThrow(expect.objectContaining({ code: 'upgradeRequired' }));
    }
    deleteLabReport(context, reportId);
    expect(listLabReports(context, 10)).toEqual([]);
  });
});

describe('markers', () => {
  it('joins 500 ng/dL and 17.3 nmol/L in one flat trend, and keeps each printed unit', () => {
    seedResult('2026-06-01', 'TESTOSTERONE, TOTAL, MS', '500', 'ng/dL', '250-1100');
    seedResult('2026-12-01', 'Serum testosterone level', '17.3', 'nmol/L', '8.6-29');
    const { results, trends } = getDetail('TESTOSTERONE, TOTAL, MS');

    expect(listMarkerNames()).toEqual(['Testosterone, total']);
    expect(results.map(({ unit }) => unit)).toEqual(['nmol/L', 'ng/dL']);
    expect(trends).toMatchObject([
      {
        unit: 'nmol/L',
        points: [
          { values: [expect.closeTo(17.3, 1)], bounds: { high: expect.closeTo(38.1, 1) } },
          { values: [17.3], bounds: { high: 29 } },
        ],
      },
    ]);
  });

  it('plots <10 at its bound with its comparator, flagged normal against <14', () => {
    seedResult('2026-12-01', 'Lipoprotein (a)', '<10', 'nmol/L', '<14');

    expect(getDetail('Lipoprotein (a)').trends[0]?.points).toMatchObject([
      { values: [10], comparator: '<', flag: 'normal' },
    ]);
  });

  it('keeps unconvertible units in separate trends, and text results in none', () => {
    seedResult('2026-03-01', 'Vitamin D', '24', 'ng/mL');
    seedResult('2026-06-01', 'Vitamin D', '80', 'nmol/L');
    seedResult('2026-09-01', 'Vitamin D', 'SEE NOTE:', '', '30-100');

    expect(getDetail('Vitamin D').trends).toMatchObject([
      { unit: 'nmol/L', points: [{ values: [80] }] },
      { unit: 'ng/mL', points: [{ values: [24] }] },
    ]);
  });

  it('lists the latest result by collection date, whatever the entry order', () => {
    seedResult('2026-12-01', 'Hematocrit', '48', '%');
    seedResult('2026-06-01', 'Hematocrit', '44', '%');

    expect(listLatestMarkers(context)).toMatchObject([{ latestResult: { value: 48 } }]);
  });

  it('lists a marker that the newest report lacks', () => {
    seedResult('2026-03-01', 'TSH', '2.1');
    seedResult('2026-06-01', 'TSH', '1.2');
    seedResult('2026-12-01', 'Hematocrit', '48', '%');

    expect(listLatestMarkers(context).map(({ latestResult }) => latestResult.value)).toEqual([
      48, 1.2,
    ]);
  });

  it('gives the time since the last taken dose of each compound before the draw', () => {
    const testosterone = seedCompound(context, { name: 'Testosterone' });
    seedImportedDose(context, testosterone.id, '2026-11-24T08:00');
    seedImportedDose(context, testosterone.id, '2026-11-28T09:00');
    seedImportedDose(context, testosterone.id, '2026-11-30T08:00', { status: 'skipped' });
    seedImportedDose(context, testosterone.id, '2026-12-01T10:00');
    seedImportedDose(context, seedCompound(context).id, '2026-11-30T21:00');
    const rows = [buildLabRow('Estradiol', '31')];
    createLabReport(context, buildLabReport('2026-12-01', rows, { time: '09:00' }));
    createLabReport(context, buildLabReport('2026-11-29', rows));

    expect(getDetail('Estradiol').results.map((result) => result.precedingDoses)).toMatchObject([
      [
        { compoundName: 'Semaglutide', elapsedMs: 12 * HOUR_MS },
        { compoundName: 'Testosterone', elapsedMs: 72 * HOUR_MS },
      ],
      [],
    ]);
  });
});

describe('two tests under one printed name', () => {
  it.each([
    ['negative', '', ''],
    ['250', 'mg/dL', 'Negative'],
  ])('keeps urine glucose %s out of the blood glucose marker', (...urineCells) => {
    seedResult('2026-06-01', 'Glucose', '115', 'mg/dL', '65-99');
    seedResult('2026-12-01', 'Glucose', ...urineCells);

    expect(listMarkerNames()).toEqual(['Glucose (qualitative)', 'Glucose']);
    expect(getDetail('Glucose').results).toMatchObject([{ value: 115 }]);
  });

  it('keeps a percentage apart from a count, and joins it with the name printed with %', () => {
    const rows = [buildLabRow('Lymphocytes', '32', '%'), buildLabRow('Lymphocytes', '1.9', '/nl')];
    createLabReport(context, buildLabReport('2026-12-01', rows));
    seedResult('2026-06-01', 'Lymphocytes %', '30', '%');

    expect(listMarkerNames()).toEqual(['Lymphocytes %', 'Lymphocytes']);
    expect(getDetail('Lymphocytes %').results).toMatchObject([{ value: 32 }, { value: 30 }]);
  });

  it('joins a percentage with the unit that it converts to', () => {
    seedResult('2026-06-01', 'Hematocrit', '0.45', 'L/L');
    seedResult('2026-12-01', 'Hematocrit', '48', '%');

    expect(listMarkerNames()).toEqual(['Hematocrit']);
  });

  it('adds no suffix to a name that only one test has', () => {
    seedResult('2026-12-01', 'Ketones', 'negative');
    seedResult('2026-06-01', 'RDW', '13', '%');

    expect(listMarkerNames()).toEqual(['Ketones', 'RDW']);
  });

  it('does not apply the rename of one test to the other', () => {
    seedResult('2026-06-01', 'Glucose', 'negative');
    renameMarker(context, { qualifiedName: 'Glucose (qualitative)', displayName: 'Urine glucose' });
    seedResult('2026-12-01', 'Glucose', '90', 'mg/dL');

    expect(listMarkerNames()).toEqual(['Glucose', 'Urine glucose']);
  });

  it('lets the user merge them', () => {
    seedResult('2026-06-01', 'PSA', '0.4', 'ng/mL');
    seedResult('2026-12-01', 'PSA', 'undetectable');
    renameMarker(context, { qualifiedName: 'PSA (qualitative)', displayName: 'PSA' });

    expect(getDetail('PSA').results).toHaveLength(2);
  });
});

describe('merging and renaming', () => {
  beforeEach(() => {
    seedResult('2026-06-01', 'Testo', '500', 'ng/dL');
    seedResult('2026-12-01', 'Testosterone, Serum', '17.3', 'nmol/L');
    renameMarker(context, { qualifiedName: 'Testo', displayName: 'Testosterone, total' });
  });

  it('converts a merged name with the factors of the marker that it joined', () => {
    expect(getDetail('Testo').trends).toMatchObject([{ points: { length: 2 } }]);
  });

  it('keeps a merge, and names later results, after a rename', () => {
    renameMarker(context, { qualifiedName: 'Testo', displayName: 'Total T' });
    seedResult('2027-01-02', 'TESTOSTERONE, TOTAL, MS', '640', 'ng/dL');

    expect(listMarkerNames()).toEqual(['Total T']);
  });

  it('separates a merged name again', () => {
    resetMarkerName(context, 'Testo');

    expect(listMarkerNames()).toEqual(['Testosterone, total', 'Testo']);
  });

  it('converts nothing when two different substances are merged', () => {
    seedResult('2026-06-01', 'Glucose', '90', 'mg/dL');
    seedResult('2026-12-01', 'LDL', '2.6', 'mmol/L');
    renameMarker(context, { qualifiedName: 'LDL', displayName: 'Glucose' });

    expect(getDetail('Glucose').trends).toHaveLength(2);
  });
});
