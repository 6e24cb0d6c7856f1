import { screen } from '@testing-library/react-native';

import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { deleteDoseLog } from '@/services/dose.service';
import { getPreferences } from '@/services/preferences.service';
import { runSync } from '@/services/sync/runSync.service';
import { connectSync } from '@/services/sync/syncConnection.service';

import { createBackupText } from '../support/backupFiles';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { readRecords, seedAllTables, seedLabReport } from '../support/recordFixtures';
import { navigateTo, press, renderApp } from '../support/renderApp';
import { seedCompound } from '../support/scheduleBuilders';
import { TEST_DIRECTORY } from '../support/syncDevices';

async function createOtherPhoneBackup(): Promise<string> {
  const source = await createTestContext();
  await seedAllTables(source);
  return createBackupText(source);
}

async function pickBackup(context: TestContext, text: string) {
  context.documentPicker.queueDocument('backup.json', text);
  await navigateTo('Restore');
  await press('Choose a backup file');
}

describe('backing up', () => {
  it('shares the file, and then shows the date of the last backup', async () => {
    const { context } = await renderApp();
    await navigateTo('Data');
    await press(/No backup yet/);

    expect(await screen.findByRole('button', { name: /Last backup: Today/ })).toBeOnTheScreen();
    expect(context.shareSheet.sharedFiles).toHaveLength(1);
  });

  it('offers to leave out lab originals that exceed the limit', async () => {
    const { context } = await renderApp({ seed: seedLabReport });
    jest.spyOn(context.fileStore, 'getFileSize').mockReturnValue(MAX_BACKUP_BYTES);
    await navigateTo('Data');
    await press(/Save a backup/);
    await press('Back up without them');

    expect(JSON.parse(context.shareSheet.getLastSharedText()).files).toEqual({});
  });
});

describe('restoring', () => {
  it("previews first, and then shows and reminds of the backup's doses", async () => {
    const { context } = await renderApp();
    await pickBackup(context, await createOtherPhoneBackup());
    expect(await screen.findByText('1 lab report')).toBeOnTheScreen();
    expect(readRecords(context).compounds).toEqual([]);

    await press('Restore');
    await press('Done');
    expect(await screen.findByText('Semaglutide')).toBeOnTheScreen();
    expect(await context.notifications.listPending()).not.toEqual([]);
  });

  it('explains a truncated file, and lets the user choose another', async () => {
    const { context } = await renderApp();
    await pickBackup(context, (await createOtherPhoneBackup()).slice(0, 300));

    expect(await screen.findByRole('alert')).toHaveTextContent(/backup is incomplete/);
    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeEnabled();
  });

  it('brings back a deleted dose only once it is ticked', async () => {
    let text = '';
    const { context } = await renderApp({
      async seed(seededContext) {
        const { logId } = await seedAllTables(seededContext);
        text = await createBackupText(seededContext);
        deleteDoseLog(seededContext, logId);
      },
    });
    await pickBackup(context, text);
    expect(await screen.findByRole('button', { name: 'Restore' })).toBeDisabled();

    await press(/Dose · 1 mg · 4 Jan/, 'checkbox');
    await press('Restore');
    expect(await screen.findByText('1 entry was added.')).toBeOnTheScreen();
  });

  it.each([
    ['Merge', 1],
    ['Keep both', 2],
  ])('applies the choice %s to a compound of the same name', async (choice, expectedCount) => {
    const { context } = await renderApp({ seed: seedCompound });
    await pickBackup(context, await createOtherPhoneBackup());
    await press(choice, 'radio');
    await press('Restore');

    expect(readRecords(context).compounds).toHaveLength(expectedCount);
  });
});

describe('erasing', () => {
  async function openEraseScreen(isSyncing: boolean) {
    const { context } = await renderApp({
      async seed(seededContext) {
        await seedAllTables(seededContext);
        if (isSyncing) await connectSync(seededContext, { directory: TEST_DIRECTORY });
        await runSync(seededContext);
      },
    });
    await navigateTo('EraseData');
    await press('Erase this phone’s data');
    return context;
  }

  it('keeps everything when the user cancels', async () => {
    const context = await openEraseScreen(false);
    await press('Cancel');

    expect(readRecords(context).dose_logs).toHaveLength(1);
  });

  it('returns to onboarding with no record or reminder', async () => {
    const context = await openEraseScreen(false);
    await press('Erase everything');

    expect(await screen.findByText('All data was erased')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
    expect(getPreferences(context).hasCompletedOnboarding).toBe(false);
    expect(readRecords(context).dose_logs).toEqual([]);
    expect(await context.notifications.listPending()).toEqual([]);
  });

  it.each([
    ['Keep the cloud copy', true],
    ['Erase the cloud copy', false],
  ])('asks separately about the cloud copy: %s', async (choice, hasFiles) => {
    const context = await openEraseScreen(true);
    await press(choice);
    await press('Erase everything');
    await screen.findByText('All data was erased');

    expect(context.syncDirectory.files.size > 0).toBe(hasFiles);
  });
});
