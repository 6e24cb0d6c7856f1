import { isLocked } from '@/domain/entitlement/lockPeriod';
import { HOUR_MS } from '@/domain/time/durations';
import { applyCompoundLocks, listLockPeriods } from '@/services/compoundLock.service';
import { deleteDoseLog, logDose, updateDoseLog } from '@/services/dose.service';
import { deleteLabReport } from '@/services/labs.service';
import { getPreferences, updatePreferences } from '@/services/preferences.service';

import { createBackupText, openBackupText, restoreBackupText } from '../../support/backupFiles';
import { createTestContext } from '../../support/createTestContext';
import { readRecords, seedAllTables } from '../../support/recordFixtures';
import { seedCompound } from '../../support/scheduleBuilders';
import { grantPaidTier } from '../../support/setTier';
import { getBalance } from '../../support/stockBuilders';
import { createSyncPair, syncAll } from '../../support/syncDevices';

async function createBackedUpPhone() {
  const context = await createTestContext();
  const ids = await seedAllTables(context);
  return { context, ...ids, text: await createBackupText(context) };
}

it('previews without changing anything, and removes the picked copy', async () => {
  const { text } = await createBackedUpPhone();
  const context = await createTestContext();

  expect(await openBackupText(context, text)).toMatchObject({
    newCounts: { compounds: 1, dose_logs: 1, lab_reports: 1 },
    newFileCount: 1,
    existingCount: 0,
    isPhoneEmpty: true,
  });
  expect(Object.values(readRecords(context)).flat()).toEqual([]);
  expect(context.documentPicker.temporaryFiles.size).toBe(0);
});

it('overwrites no record, and keeps the ones added since', async () => {
  const { context, compoundId, logId, text } = await createBackedUpPhone();
  updateDoseLog(context, { id: logId, note: 'Edited since' });
  logDose(context, { compoundId });
  const expectedRecords = readRecords(context);

  expect(await restoreBackupText(context, text)).toBe(0);
  expect(readRecords(context)).toEqual(expectedRecords);
});

it("keeps this phone's settings unless the user chooses the backup's", async () => {
  const { context, text } = await createBackedUpPhone();
  updatePreferences(context, { weightUnit: 'lb' });
  await restoreBackupText(context, text, { includesPreferences: false });

  expect(getPreferences(context).weightUnit).toBe('lb');
});

it('returns an original that the phone has lost', async () => {
  const { context, fileName, text } = await createBackedUpPhone();
  context.fileStore.deleteFile(fileName);
  await restoreBackupText(context, text);

  expect(context.fileStore.files.has(fileName)).toBe(true);
});

it('locks the extra compounds on the free tier', async () => {
  const { text, compoundId } = await createBackedUpPhone();
  const context = await createTestContext();
  const ownId = seedCompound(context, { name: 'Testosterone' }).id;
  applyCompoundLocks(context);
  await restoreBackupText(context, text);

  expect([ownId, compoundId].map((id) => isLocked(listLockPeriods(context), id))).toEqual([
    false,
    true,
  ]);
});

describe('records deleted since the backup', () => {
  async function createPhoneWithDeletions() {
    const phone = await createBackedUpPhone();
    deleteDoseLog(phone.context, phone.logId);
    deleteLabReport(phone.context, phone.reportId);
    return phone;
  }

  it('are listed apart, a report together with its results', async () => {
    const { context, text } = await createPhoneWithDeletions();

    expect(await openBackupText(context, text)).toMatchObject({
      newCounts: { dose_logs: 0, lab_reports: 0, lab_markers: 0 },
      deletedRecords: [
        { tableName: 'dose_logs', compoundName: 'Semaglutide', dependentCount: 0 },
        { tableName: 'lab_reports', dependentCount: 1 },
      ],
    });
  });

  it('stay deleted unless ticked', async () => {
    const { context, text } = await createPhoneWithDeletions();
    await restoreBackupText(context, text);

    expect(readRecords(context)).toMatchObject({ dose_logs: [], lab_reports: [], lab_markers: [] });
    expect(context.fileStore.files.size).toBe(0);
  });

  it('return with their results, originals and deductions when ticked', async () => {
    const { context, text, markerId, fileName, vialId } = await createPhoneWithDeletions();
    const revivedKeys = (await openBackupText(context, text)).deletedRecords.map(({ key }) => key);
    await restoreBackupText(context, text, { revivedKeys });

    expect(readRecords(context).lab_markers).toMatchObject([{ id: markerId }]);
    expect(context.fileStore.files.has(fileName)).toBe(true);
    expect(getBalance(context, vialId).remaining).toBe(9);
  });

  it('return as new edits, which outrank the deletion on other devices', async () => {
    const { phone, tablet } = await createSyncPair();
    const { logId } = await seedAllTables(phone);
    const text = await createBackupText(phone);
    await syncAll(phone, tablet);
    tablet.clock.advance(HOUR_MS);
    deleteDoseLog(tablet, logId);
    await syncAll(tablet, phone);
    await restoreBackupText(phone, text, { revivedKeys: [`dose_logs/${logId}`] });
    await syncAll(phone, tablet);

    expect(readRecords(tablet).dose_logs).toMatchObject([{ id: logId }]);
  });
});

// The id decides which row survives, so the phone's compound is tried on both sides of the backup's.
describe.each(['compound-a', 'compound-z'])('a compound with the name and unit of %s', (ownId) => {
  async function createPhoneWithNamesake() {
    const source = await createTestContext();
    grantPaidTier(source);
    seedCompound(source, { id: 'compound-m', name: 'SEMAGLUTIDE' });
    logDose(source, { compoundId: 'compound-m' });
    source.clock.advance(HOUR_MS);
    logDose(source, { compoundId: seedCompound(source, { name: 'Testosterone' }).id });

    const context = await createTestContext();
    seedCompound(context, { id: ownId, color: 'green' });
    applyCompoundLocks(context);
    logDose(context, { compoundId: ownId });
    return { context, text: await createBackupText(source) };
  }

  it('is offered for merging', async () => {
    const { context, text } = await createPhoneWithNamesake();

    expect((await openBackupText(context, text)).mergeOffers).toEqual([
      {
        incomingCompoundId: 'compound-m',
        existingCompoundId: ownId,
        name: 'Semaglutide',
        unit: 'mg',
      },
    ]);
  });

  it("merges into one unlocked compound with this phone's details and both histories", async () => {
    const { context, text } = await createPhoneWithNamesake();
    await restoreBackupText(context, text, { mergedCompoundIds: ['compound-m'] });

    const { compounds, dose_logs: logs } = readRecords(context);
    const [merged, ...others] = compounds.filter(({ name }) => name !== 'Testosterone');
    expect([merged, others]).toMatchObject([{ name: 'Semaglutide', color: 'green' }, []]);
    expect(logs.filter(({ compoundId }) => compoundId === merged?.id)).toHaveLength(2);
    expect(isLocked(listLockPeriods(context), merged?.id as string)).toBe(false);
  });

  it('adds nothing when restored again after the merge', async () => {
    const { context, text } = await createPhoneWithNamesake();
    await restoreBackupText(context, text, { mergedCompoundIds: ['compound-m'] });

    expect((await openBackupText(context, text)).mergeOffers).toEqual([]);
    expect(await restoreBackupText(context, text)).toBe(0);
  });

  it('gets a distinct name when kept apart', async () => {
    const { context, text } = await createPhoneWithNamesake();
    await restoreBackupText(context, text);

    expect(
      readRecords(context)
        .compounds.map(({ name }) => name)
        .sort(),
    ).toEqual(['SEMAGLUTIDE (2)', 'Semaglutide', 'Testosterone']);
  });
});
