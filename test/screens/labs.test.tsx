import { fireEvent, screen } from '@testing-library/react-native';

import { listLatestMarkers } from '@/services/labMarkers.service';
import { createLabReport, listLabReports } from '@/services/labs.service';

import type { TestContext } from '../support/createTestContext';
import { buildLabReport, buildLabRow, seedImportedDose } from '../support/healthBuilders';
import { navigateTo, pickValue, press, renderApp, typeText } from '../support/renderApp';
import { seedCompound } from '../support/scheduleBuilders';
import { lapsePaidTier } from '../support/setTier';

function seedReports(context: TestContext) {
  createLabReport(context, buildLabReport('2026-06-01', [buildLabRow('Testo', '500', 'ng/dL')]));
  const rows = [
    buildLabRow('Serum testosterone level', '17.3', 'nmol/L', '8.6-29'),
    buildLabRow('Lipoprotein (a)', '<10', 'nmol/L', '<14'),
  ];
  createLabReport(context, buildLabReport('2026-12-01', rows, { time: '09:00' }));
}

async function fillRow(rowNumber: number, name: string, valueText: string, rangeText: string) {
  await typeText(`Marker, row ${rowNumber}`, name);
  await typeText(`Result, row ${rowNumber}`, valueText);
  await typeText(`Range, row ${rowNumber}`, rangeText);
}

async function openLatestReport() {
  const app = await renderApp({ isPaid: true, seed: seedReports });
  await navigateTo('Labs');
  await press('Reports', 'radio');
  await press(/1 December 2026/);
  return app;
}

describe('manual entry', () => {
  let context: TestContext;
  beforeEach(async () => {
    ({ context } = await renderApp({ isPaid: true }));
    await navigateTo('LabReportEditor');
  });

  it('saves the rows with their date and lab, and opens the report', async () => {
    await press(/^Collection date/);
    await pickValue('2026-12-20');
    await typeText('Lab name', 'Northside');
    await fillRow(1, 'Hematocrit', '51,8 %', '38.5-50.0');
    await press('Add result');
    await fillRow(2, 'Estradiol', '<15', '< OR = 39');
    await press('Save report');

    expect(await screen.findByText('51,8 % · High')).toBeTruthy();
    expect(screen.getByText('<15 · Normal')).toBeTruthy();
    expect(listLabReports(context, 5)).toMatchObject([
      { date: '2026-12-20', labName: 'Northside' },
    ]);
  });

  it('asks what 5,700 means when no other number tells', async () => {
    await fillRow(1, 'Leukocytes', '5,700', '');
    await press('Save report');
    expect(listLabReports(context, 5)).toEqual([]);

    await press('5700 (thousands)', 'radio');
    await press('Save report');
    expect(listLatestMarkers(context)).toMatchObject([{ latestResult: { value: 5700 } }]);
  });

  it('flags a result with several ranges only after one is chosen', async () => {
    await fillRow(1, 'Estradiol', '48', 'Follicular 19-144; Luteal 56-214');
    expect(screen.getByText('Not flagged')).toBeTruthy();

    await press('Luteal 56-214', 'radio');
    expect(screen.getByText('Low')).toBeTruthy();
  });

  it('restores a removed row on Undo', async () => {
    await fillRow(1, 'Hematocrit', '45', '');
    await press('Remove row 1');
    expect(screen.queryByDisplayValue('Hematocrit')).toBeNull();

    await press('Undo');
    expect(screen.getByDisplayValue('45')).toBeTruthy();
  });

  it('keeps the other rows and their flags when a middle row is removed', async () => {
    await fillRow(1, 'First', '5', '1-9');
    await press('Add result');
    await fillRow(2, 'Second', '0', '1-9');
    await press('Add result');
    await fillRow(3, 'Third', '10', '1-9');
    await press('Remove row 2');
    expect(screen.getByText('Read as 10, range 1 to 9')).toBeTruthy();
    await press('Save report');

    expect(listLatestMarkers(context).map(({ latestResult }) => latestResult)).toMatchObject([
      { name: 'First', flag: 'normal' },
      { name: 'Third', flag: 'high' },
    ]);
  });

  it('completes a marker name', async () => {
    fireEvent(screen.getByLabelText('Marker, row 1'), 'focus', { nativeEvent: {} });
    await typeText('Marker, row 1', 'hemato');
    await press('Hematocrit');

    expect(screen.getByDisplayValue('Hematocrit')).toBeTruthy();
  });

  it('refuses a report without results, until one is entered', async () => {
    await press('Save report');
    expect(screen.getByText('Add at least one result.')).toBeTruthy();

    await fillRow(1, 'Hematocrit', '45', '');
    expect(screen.queryByText('Add at least one result.')).toBeNull();
  });

  it('keeps the form as typed when the disk is full', async () => {
    await fillRow(1, 'Hematocrit', '45', '');
    context.db.executeSql(
      "CREATE TRIGGER fail BEFORE INSERT ON lab_markers BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
    );
    await press('Save report');

    expect(await screen.findByText(/out of storage/)).toBeTruthy();
    expect(screen.getByDisplayValue('Hematocrit')).toBeTruthy();
    expect(listLabReports(context, 5)).toEqual([]);
  });
});

it('offers photos and a PDF beside manual entry', async () => {
  await renderApp({ isPaid: true });
  await press(/Labs/);
  await press('Add lab report');
  expect(screen.getAllByRole('button', { name: /photos|PDF/ })).toHaveLength(3);

  await press(/Enter by hand/);
  expect(await screen.findByLabelText('Marker, row 1')).toBeTruthy();
});

it('starts a new report from the markers of an earlier one, which stays unchanged', async () => {
  const { context } = await openLatestReport();
  await press('New report with these markers');
  await typeText('Result, row 1', '31');
  await press('Remove row 2');
  await press('Save report');

  expect(await screen.findByText('31 nmol/L · High')).toBeTruthy();
  expect(listLabReports(context, 5)).toHaveLength(3);
  expect(listLatestMarkers(context)).toMatchObject([
    { latestResult: { value: 31 } },
    { latestResult: { name: 'Lipoprotein (a)', date: '2026-12-01' } },
    { latestResult: { name: 'Testo' } },
  ]);
});

it.each([
  ['Testosterone', '5 ng/mL', 'nmol/L', 'About 17.3 nmol/L'],
  ['Free testosterone', '10 ng/dL', 'nmol/L', 'About 0.347 nmol/L'],
  ['Hemoglobin', '14.9 g/dL', 'g/L', 'About 149 g/L'],
  ['CRP', '<0.3 mg/dL', 'mg/L', '<3 mg/L'],
])('lists %s %s in the later unit %s too', async (name, result, laterUnit, expectedText) => {
  const [valueText = '', unit = ''] = result.split(' ');
  await renderApp({
    isPaid: true,
    seed(context) {
      createLabReport(context, buildLabReport('2026-06-01', [buildLabRow(name, valueText, unit)]));
      createLabReport(context, buildLabReport('2026-12-01', [buildLabRow(name, '20', laterUnit)]));
    },
  });
  await navigateTo('LabMarker', { qualifiedName: name });
  expect(await screen.findByText(expectedText)).toBeTruthy();
});

it('shows <10 against <14 as normal', async () => {
  await renderApp({ isPaid: true, seed: seedReports });
  await navigateTo('Labs');

  expect(await screen.findByText('<10 nmol/L · Normal')).toBeTruthy();
});

it('searches a long list of markers', async () => {
  const rows = Array.from({ length: 12 }, (_, index) => buildLabRow(`Analyte ${index}`, '1'));
  await renderApp({
    isPaid: true,
    seed: (context) => createLabReport(context, buildLabReport('2026-12-01', rows)),
  });
  await navigateTo('Labs');
  await typeText('Search markers', 'analyte 7');

  expect(screen.getAllByRole('button', { name: /Analyte/ })).toHaveLength(1);
});

it('recomputes the flag when a report is edited', async () => {
  await openLatestReport();
  await press('Edit report');
  await typeText('Result, row 1', '31');
  await press('Save report');

  expect(await screen.findByText('31 nmol/L · High')).toBeTruthy();
});

it('deletes a report after asking', async () => {
  await openLatestReport();
  await press('Delete report');
  await press('Delete');

  expect(await screen.findByRole('button', { name: /1 June 2026/ })).toBeTruthy();
  expect(screen.queryByText('1 December 2026')).toBeNull();
});

it('shows the time since the last dose beside a result', async () => {
  await renderApp({
    isPaid: true,
    seed(context) {
      seedReports(context);
      seedImportedDose(context, seedCompound(context).id, '2026-11-27T21:00');
    },
  });
  await navigateTo('LabMarker', { qualifiedName: 'Lipoprotein (a)' });

  expect(await screen.findByText('3 days 12 h after Semaglutide 1 mg')).toBeTruthy();
});

it('lists a long history a page at a time, and charts all of it', async () => {
  await renderApp({
    isPaid: true,
    seed(context) {
      for (let year = 2014; year <= 2026; year += 1) {
        createLabReport(context, buildLabReport(`${year}-06-01`, [buildLabRow('TSH', '1.2')]));
      }
    },
  });
  await navigateTo('LabMarker', { qualifiedName: 'TSH' });
  expect(await screen.findByRole('img', { name: /13 results/ })).toBeTruthy();
  expect(screen.queryByText('1 Jun 2014')).toBeNull();

  await press('Show older results');
  expect(await screen.findByText('1 Jun 2014')).toBeTruthy();
});

it('merges two markers into one trend that keeps each printed unit', async () => {
  await renderApp({ isPaid: true, seed: seedReports });
  await navigateTo('LabMarker', { qualifiedName: 'Testo' });
  await press('Rename or merge');
  await press(/Merge into another marker/);
  await press(/Testosterone, total/, 'radio');
  await press('Merge');

  const name = /^Testosterone, total chart, 2 results\..*500 ng\/dL.*17\.3 nmol\/L/;
  expect(await screen.findByRole('img', { name })).toBeTruthy();
});

it('renames a marker', async () => {
  await renderApp({ isPaid: true, seed: seedReports });
  await navigateTo('LabMarker', { qualifiedName: 'Lipoprotein (a)' });
  await press('Rename or merge');
  await typeText('Name', 'Lp(a)');
  await press('Save name');

  expect(await screen.findByRole('heading', { name: 'Lp(a)' })).toBeTruthy();
});

it('stays readable after a lapse, and opens the paywall in place of a new report', async () => {
  await renderApp({
    isPaid: true,
    seed(context) {
      seedReports(context);
      lapsePaidTier(context);
    },
  });
  await navigateTo('Labs');
  expect(await screen.findByText('<10 nmol/L · Normal')).toBeTruthy();

  await press('Add lab report');
  expect(await screen.findByRole('radio', { name: /Lifetime/ })).toBeTruthy();
});
