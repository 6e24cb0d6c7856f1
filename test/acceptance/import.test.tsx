import { screen } from '@testing-library/react-native';

import { countRecordsByKind } from '@/db/queries/spreadsheet.queries';

import { DOSE_HEADER, joinLines } from '../support/importFile';
import { flushUpdates, navigateTo, press, renderApp } from '../support/renderApp';

const DOSES_FILE = joinLines(
  DOSE_HEADER,
  'Semaglutide,2026-12-14T20:00:00Z,0.25,mg,taken,Left thigh,',
  'Semaglutide,2026-12-21T20:00:00Z,0.25,mg,skipped,,"Away, no pen"',
  'Semaglutide,2026-12-28T20:00:00Z,0.5,mg,taken,Right thigh,',
);

it('acceptance check 11: a second import reports only duplicates and changes no count', async () => {
  const { context } = await renderApp();
  context.documentPicker.queueDocument('doses.csv', DOSES_FILE);
  context.documentPicker.queueDocument('doses.csv', DOSES_FILE);
  await navigateTo('Data');
  await press(/Import a spreadsheet/);
  await press('Choose a CSV file');
  await flushUpdates();
  await press('Import 3 entries');
  await screen.findByRole('heading', { name: '3 entries imported' });
  const expectedCounts = { protocol: 1, dose: 3, biometric: 0, lab: 0 };
  expect(countRecordsByKind(context.db)).toEqual(expectedCounts);

  await press('Import another file');

  expect(await screen.findByText('Duplicates · 3')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  await press('Done');
  expect(await screen.findByRole('button', { name: 'Export doses, 3 doses' })).toBeOnTheScreen();
  expect(countRecordsByKind(context.db)).toEqual(expectedCounts);
});
