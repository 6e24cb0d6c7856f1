import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import { updateRecord } from '@/db/records';
import { labReports } from '@/db/schema/labs';
import { getVersionInForce } from '@/domain/schedule/timeline';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { deleteDoseLog, logDose, updateDoseLog } from '@/services/dose.service';
import { deleteLabReport } from '@/services/labs.service';
import { getPreferences, updatePreferences } from '@/services/preferences.service';
import { saveSchedule } from '@/services/schedule.service';
import { listScheduledDoses } from '@/services/scheduledDose.service';
import { runSync } from '@/services/sync/runSync.service';
import { selectSyncState } from '@/db/queries/syncState.queries';

import {
  ORIGINAL_BYTES,
  readRecords,
  readVialBalances,
  seedAllTables,
  seedLabMarker,
  seedLabReport,
} from '../../support/recordFixtures';
import { buildDefinition, seedCompound, seedVersion } from '../../support/scheduleBuilders';
import { getBalance, seedVial } from '../../support/stockBuilders';
import { createSyncPair, sendOneFile, syncAll } from '../../support/syncDevices';

async function createPairWithCompound() {
  const pair = await createSyncPair();
  const compoundId = seedCompound(pair.phone).id;
  seedVersion(pair.phone, compoundId);
  await syncAll(pair.phone, pair.tablet);
  return { ...pair, compoundId };
}

async function createPairWithLog() {
  const pair = await createPairWithCompound();
  const { id } = logDose(pair.phone, { compoundId: pair.compoundId }).log;
  await syncAll(pair.phone, pair.tablet);
  return { ...pair, id };
}

it('carries every table, the stock and the lab originals to another device', async () => {
  const { phone, tablet } = await createSyncPair();
  const { fileName } = await seedAllTables(phone);
  await syncAll(phone, tablet);

  expect(readRecords(tablet)).toEqual(readRecords(phone));
  expect(readVialBalances(tablet)).toEqual(readVialBalances(phone));
  expect(await tablet.fileStore.readFile(fileName)).toEqual(ORIGINAL_BYTES);
});

it('sends no preference, plan or key', async () => {
  const { files, phone, tablet } = await createSyncPair();
  await phone.secureStorage.setItem('apiKey', 'sk-test-secret');
  updatePreferences(phone, { weightUnit: 'lb' });
  await seedAllTables(phone);
  await syncAll(phone, tablet);

  expect(getPreferences(tablet).weightUnit).toBe('kg');
  expect(Buffer.concat([...files.values()]).toString()).not.toMatch(/sk-test|lifetime|weightUnit/);
});

it('does not send back what it received', async () => {
  const { files, phone, tablet } = await createSyncPair();
  seedCompound(phone);
  await runSync(phone);
  const fileCount = files.size;
  await runSync(tablet);

  expect(files.size).toBe(fileCount);
});

describe('conflicts', () => {
  it('keeps the later of two edits', async () => {
    const { phone, tablet, id } = await createPairWithLog();
    phone.clock.advance(2 * MINUTE_MS);
    updateDoseLog(phone, { id, note: 'later' });
    tablet.clock.advance(MINUTE_MS);
    updateDoseLog(tablet, { id, note: 'earlier' });
    await syncAll(phone, tablet);

    expect([phone, tablet].map((device) => readRecords(device).dose_logs[0]?.note)).toEqual([
      'later',
      'later',
    ]);
  });

  it('breaks a tie by the greater device id', async () => {
    const { phone, tablet, id } = await createPairWithLog();
    const deviceIds = [phone, tablet].map((device) => {
      const note = selectSyncState(device.db)?.deviceId;
      updateDoseLog(device, { id, note });
      return note;
    });
    await syncAll(phone, tablet);

    const expectedNote = deviceIds.sort()[1];
    expect([phone, tablet].map((device) => readRecords(device).dose_logs[0]?.note)).toEqual([
      expectedNote,
      expectedNote,
    ]);
  });

  it('lets an edit on a slow clock outrank the version that it was made on', async () => {
    const { phone, tablet, id } = await createPairWithLog();
    phone.clock.advance(5 * HOUR_MS);
    updateDoseLog(phone, { id, note: 'fast clock' });
    await syncAll(phone, tablet);
    updateDoseLog(tablet, { id, note: 'slow clock' });
    await syncAll(phone, tablet);

    expect(readRecords(phone).dose_logs[0]?.note).toBe('slow clock');
  });

  it('does not revive a deleted log when its older file arrives late', async () => {
    const { files, phone, tablet, compoundId } = await createPairWithCompound();
    const { id } = logDose(phone, { compoundId }).log;
    const [fileKey] = await sendOneFile(phone);
    deleteDoseLog(phone, id);
    await runSync(phone);
    tablet.syncDirectory.files = new Map([...files].filter(([key]) => key !== fileKey));
    await runSync(tablet);
    tablet.syncDirectory.files = files;
    await runSync(tablet);

    expect(readRecords(tablet).dose_logs).toEqual([]);
  });

  it('keeps both logs of one dose, and deducts both from stock', async () => {
    const { phone, tablet, compoundId } = await createPairWithCompound();
    const vialId = seedVial(phone, compoundId, 10);
    await syncAll(phone, tablet);
    const expectedDose = { date: '2027-01-04', slot: 'morning' } as const;
    for (const device of [phone, tablet]) logDose(device, { compoundId, expectedDose });
    await syncAll(phone, tablet);

    const range = { startDate: '2027-01-04', endDate: '2027-01-04' };
    for (const device of [phone, tablet]) {
      expect(listScheduledDoses(device, { range })[0]?.duplicateLogs).toHaveLength(1);
      expect(getBalance(device, vialId).remaining).toBe(8);
    }
  });

  it('agrees on one version in force after both devices edited a schedule', async () => {
    const { phone, tablet, compoundId } = await createPairWithCompound();
    saveSchedule(phone, { compoundId, definition: buildDefinition({ doseMicros: 2_000_000 }) });
    saveSchedule(tablet, { compoundId, definition: buildDefinition({ doseMicros: 3_000_000 }) });
    await syncAll(phone, tablet);

    const [phoneVersion, tabletVersion] = [phone, tablet].map(({ db }) =>
      getVersionInForce(selectCompoundVersions(db, compoundId), '2027-01-05'),
    );
    expect(phoneVersion).toEqual(tabletVersion);
    expect(phoneVersion?.doseMicros).toBeGreaterThan(1_000_000);
  });

  it('leaves one active vial after each device opened its own', async () => {
    const { phone, tablet, compoundId } = await createPairWithCompound();
    for (const device of [phone, tablet]) {
      seedVial(device, compoundId, 10);
      logDose(device, { compoundId });
    }
    await syncAll(phone, tablet);

    expect(
      readVialBalances(phone)
        .map(({ state }) => state)
        .sort(),
    ).toEqual(['active', 'standby']);
    expect(readVialBalances(tablet)).toEqual(readVialBalances(phone));
  });
});

describe('parents', () => {
  it('holds a child until its parent arrives', async () => {
    const { phone, tablet } = await createSyncPair();
    const compoundId = seedCompound(phone).id;
    const [compoundFileKey] = await sendOneFile(phone);
    logDose(phone, { compoundId });
    await runSync(phone);

    tablet.syncDirectory.undownloadedFileKeys.add(compoundFileKey);
    await runSync(tablet);
    expect(readRecords(tablet).dose_logs).toEqual([]);

    tablet.syncDirectory.undownloadedFileKeys.clear();
    await runSync(tablet);
    expect(readRecords(tablet)).toEqual(readRecords(phone));
  });

  async function createOrphanedMarker() {
    const { files, phone, tablet } = await createSyncPair();
    const { reportId, fileName } = await seedLabReport(phone);
    await syncAll(phone, tablet);
    deleteLabReport(phone, reportId);
    const markerId = seedLabMarker(tablet, reportId);
    return { files, phone, tablet, reportId, fileName, markerId };
  }

  it('removes a deleted report, with its results and its original', async () => {
    const { phone, tablet } = await createOrphanedMarker();
    await syncAll(phone, tablet);

    expect(readRecords(tablet)).toMatchObject({ lab_reports: [], lab_markers: [] });
    expect(tablet.fileStore.files.size).toBe(0);
  });

  it('returns the children and the original when a later edit revives their parent', async () => {
    const { phone, tablet, reportId, fileName, markerId } = await createOrphanedMarker();
    await runSync(phone);
    tablet.clock.advance(MINUTE_MS);
    updateRecord(tablet, labReports, reportId, { labName: 'Edited' });
    await syncAll(tablet, phone);

    expect(readRecords(phone).lab_markers.map(({ id }) => id)).toEqual([markerId]);
    expect(await phone.fileStore.readFile(fileName)).toEqual(ORIGINAL_BYTES);
  });

  it('removes the children of a deleted parent from the directory within 30 days', async () => {
    const { files, phone, tablet } = await createOrphanedMarker();
    for (let day = 0; day < 30; day += 1) {
      await syncAll(phone, tablet);
      for (const { clock } of [phone, tablet]) clock.advance(DAY_MS);
    }

    expect(Buffer.concat([...files.values()]).toString()).not.toMatch(/HbA1c|Central Lab|\.pdf/);
  });
});
