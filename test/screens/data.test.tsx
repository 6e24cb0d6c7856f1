import { screen } from '@testing-library/react-native';

import {
  selectSpreadsheetBiometrics,
  selectSpreadsheetDoseLogs,
} from '@/db/queries/spreadsheet.queries';

import type { TestContext } from '../support/createTestContext';
import { seedImportedDose } from '../support/healthBuilders';
import { DOSE_HEADER, importFile, joinLines } from '../support/importFile';
import {
  flushUpdates,
  navigateTo,
  pickValue,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';
import { seedCompound } from '../support/scheduleBuilders';

const DOSE_FILE = joinLines(DOSE_HEADER, 'Semaglutide,2027-01-01 08:00,1,mg,taken,Thigh - Left,');

async function openFile(text: string, seed?: (context: TestContext) => unknown) {
  const { context } = await renderApp({ seed });
  context.documentPicker.queueDocument('log.csv', text);
  await navigateTo('Import');
  await press('Choose a CSV file');
  await flushUpdates();
  return context;
}

async function confirmImport() {
  await press('Import 1 entry');
  await screen.findByRole('heading', { name: '1 entry imported' });
}

describe('Import', () => {
  it('says how to get a CSV from a workbook', async () => {
    await openFile('PK\x03\x04');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Save As, CSV/);
  });

  it('lists a rejected line with its reason', async () => {
    await openFile(`${DOSE_FILE}Semaglutide,2027-01-02,1,drops`);
    expect(await screen.findByText(/The unit “drops”/)).toBeOnTheScreen();
    expect(screen.getByText('Line 3')).toBeOnTheScreen();
  });

  it('asks for the date order and applies the answer', async () => {
    const context = await openFile(joinLines('Date,Weight (kg)', '01/02/2026,82.1'));
    await press(/Day first/, 'radio');
    await press('Continue');
    await confirmImport();
    expect(selectSpreadsheetBiometrics(context.db)).toMatchObject([{ localDate: '2026-02-01' }]);
  });

  it('lets the user assign unknown columns', async () => {
    const context = await openFile(joinLines('Päivä;Paino (kg)', '14.12.2026;82,1'));
    await press('Biometrics', 'radio');
    await press(/Päivä/);
    await press('Date', 'radio');
    await press('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent(/Choose a column with weight/);

    await press(/Paino/);
    await press('Weight', 'radio');
    await press('Continue');
    await confirmImport();
    expect(selectSpreadsheetBiometrics(context.db)).toMatchObject([{ value: 82.1, unit: 'kg' }]);
  });

  it('maps a new compound to an existing one', async () => {
    const context = await openFile(DOSE_FILE, (context) =>
      seedCompound(context, { id: 'mine', name: 'Weekly shot' }),
    );
    expect(await screen.findByText(/The free plan covers one compound/)).toBeOnTheScreen();
    await press(/Will be created, in mg/);
    await press('Add to Weekly shot', 'radio');
    await screen.findByText('Added to Weekly shot');
    await confirmImport();
    expect(selectSpreadsheetDoseLogs(context.db)).toMatchObject([{ compoundId: 'mine' }]);
  });

  it('matches a site to the body map', async () => {
    const context = await openFile(DOSE_FILE);
    await press('Match 1 site to the body map');
    await screen.findByText('Saved as Left thigh');
    await confirmImport();
    expect(selectSpreadsheetDoseLogs(context.db)).toMatchObject([{ site: 'Left thigh' }]);
  });

  it('imports a probable duplicate once it is ticked', async () => {
    const context = await openFile(DOSE_FILE, (context) =>
      seedImportedDose(context, seedCompound(context).id, '2027-01-01T08:20'),
    );
    await press(/Semaglutide/, 'checkbox');
    await confirmImport();
    expect(selectSpreadsheetDoseLogs(context.db)).toHaveLength(2);
  });

  it('forgets the ticked lines when another file is chosen', async () => {
    const context = await openFile(DOSE_FILE, (context) =>
      seedImportedDose(context, seedCompound(context).id, '2027-01-01T08:20'),
    );
    await press(/Semaglutide/, 'checkbox');
    context.documentPicker.queueDocument('other.csv', DOSE_FILE);
    await press('Choose another file');
    await screen.findByText('other.csv');
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it('explains a failed write, and continues', async () => {
    const context = await openFile(DOSE_FILE);
    context.db.executeSql(`CREATE TRIGGER fail_insert BEFORE INSERT ON dose_logs
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
    await press('Import 1 entry');
    expect(await screen.findByText(/0 of 1 entry.*out of storage/)).toBeOnTheScreen();

    context.db.executeSql('DROP TRIGGER fail_insert');
    await press('Continue importing');
    await confirmImport();
    expect(selectSpreadsheetDoseLogs(context.db)).toHaveLength(1);
  });
});

describe('Data', () => {
  it('exports on the free tier, and disables what is empty', async () => {
    const { context } = await renderApp({ seed: (context) => importFile(context, DOSE_FILE) });
    await navigateTo('Data');
    await press('Export doses, 1 dose');
    expect(context.shareSheet.getLastSharedText()).toContain('Thigh - Left');
    expect(screen.getByRole('button', { name: /Export labs/ })).toBeDisabled();
  });

  it('shares a file of the sample pack', async () => {
    const { context } = await renderApp();
    await navigateTo('Data');
    await press(/Save sample pack/);
    await press('Save the labs sample');
    expect(context.shareSheet.sharedFiles).toMatchObject([{ name: 'vialnote-labs-sample.csv' }]);
  });

  it('removes shared copies at launch', async () => {
    const { context } = await renderApp({
      seed: ({ shareSheet }) => shareSheet.temporaryFileNames.add('vialnote-doses.csv'),
    });
    expect(context.shareSheet.temporaryFileNames.size).toBe(0);
  });
});

describe('Report', () => {
  it('has nothing to create on a fresh install', async () => {
    await renderApp();
    await navigateTo('Report');
    expect(await screen.findByText('Nothing to report yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create PDF' })).toBeNull();
  });

  it('prints the chosen period, sections and name', async () => {
    const { context } = await renderApp({ seed: (context) => importFile(context, DOSE_FILE) });
    await navigateTo('Report');
    await press(/^From/);
    await pickValue('2026-12-24');
    await press(/Notes/, 'checkbox');
    await typeText(/Your name/, 'A. B.');
    await press('Create PDF');
    await screen.findByRole('button', { name: 'Create PDF', busy: false });

    const html = context.pdfPrinter.printedDocuments[0]?.html;
    expect(html).toContain('A. B. · 24 Dec 2026 to 4 Jan 2027');
    expect(html?.match(/(?<=<h2>)\w+/g)).toEqual(['Protocol', 'Adherence', 'Charts', 'Labs']);
  });
});
