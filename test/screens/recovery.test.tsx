import { screen } from '@testing-library/react-native';

import { createTestAdapters } from '../support/createTestContext';
import { press, renderApp } from '../support/renderApp';

const RECOVERY_TITLE = 'Your log could not be opened';
const CORRUPT_BYTES = new Uint8Array(4096).fill(7);

function renderWithNewerDatabase() {
  return renderApp({
    seed: ({ databaseDriver }) => databaseDriver.executeSql('PRAGMA user_version = 999'),
  });
}

describe('database recovery', () => {
  it('appears when the file is not a database', async () => {
    await renderApp({ databaseBytes: CORRUPT_BYTES });
    expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  });

  it('saves an unchanged copy of the file', async () => {
    const { context } = await renderWithNewerDatabase();
    await press('Save a copy');
    const copy = await createTestAdapters({
      databaseBytes: context.shareSheet.sharedFiles[0].content,
    });
    expect(copy.databaseDriver.executeSql('PRAGMA user_version').rows).toEqual([[999]]);
  });

  it('asks for an update when a newer release wrote the database', async () => {
    await renderWithNewerDatabase();
    expect(screen.getByText(/newer version of Vialnote/)).toBeOnTheScreen();
  });

  it('opens the app when Retry succeeds', async () => {
    const { context } = await renderWithNewerDatabase();
    context.databaseDriver.executeSql('PRAGMA user_version = 0');
    await press('Retry');
    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  it('recovers from a screen that throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { context } = await renderApp({
      seed: ({ keyValueStore }) => keyValueStore.setString('preferences', '{'),
    });
    context.keyValueStore.remove('preferences');
    await press('Try again');
    consoleError.mockRestore();
    expect(await screen.findByText('Welcome to Vialnote')).toBeOnTheScreen();
  });
});
