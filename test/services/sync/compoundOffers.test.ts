import { selectSyncState } from '@/db/queries/syncState.queries';
import type { MergeOffer } from '@/domain/sync/syncStatus';
import { logDose } from '@/services/dose.service';
import { listScheduledDoses } from '@/services/scheduledDose.service';
import { connectSync, removeSyncDevice } from '@/services/sync/syncConnection.service';
import { answerMergeOffer, getSyncStatus } from '@/services/sync/syncStatus.service';

import type { TestContext } from '../../support/createTestContext';
import { buildDosesCsv, importFile } from '../../support/importFile';
import { readRecords, readVialBalances } from '../../support/recordFixtures';
import { seedCompound, seedVersion } from '../../support/scheduleBuilders';
import { seedVial } from '../../support/stockBuilders';
import {
  createSyncDevice,
  createSyncPair,
  syncAll,
  TEST_DIRECTORY,
} from '../../support/syncDevices';

const MONDAY = { range: { startDate: '2027-01-04', endDate: '2027-01-04' } };

function seedProtocol(device: TestContext, id: string, name: string) {
  seedCompound(device, { id, name });
  seedVersion(device, id);
  seedVial(device, id, 10);
  logDose(device, { compoundId: id, isExtra: true });
}

async function createPairWithOffer() {
  const pair = await createSyncPair();
  seedProtocol(pair.phone, 'compound-a', 'Semaglutide');
  seedProtocol(pair.tablet, 'compound-b', 'semaglutide');
  await syncAll(pair.phone, pair.tablet);
  return pair;
}

function answerOffer(device: TestContext, isMerged: boolean) {
  answerMergeOffer(device, {
    offer: getSyncStatus(device)?.mergeOffers[0] as MergeOffer,
    isMerged,
  });
}

it('offers a compound with the same name and unit before it produces doses', async () => {
  const { tablet } = await createPairWithOffer();

  expect(getSyncStatus(tablet)?.mergeOffers).toEqual([
    {
      incomingCompoundId: 'compound-a',
      existingCompoundId: 'compound-b',
      name: 'Semaglutide',
      unit: 'mg',
    },
  ]);
  expect(listScheduledDoses(tablet, MONDAY)).toHaveLength(1);
});

it('does not offer a compound in another unit', async () => {
  const { phone, tablet } = await createSyncPair();
  seedCompound(phone, { unit: 'mg' });
  seedCompound(tablet, { unit: 'mL' });
  await syncAll(phone, tablet);

  expect(readRecords(tablet).compounds).toHaveLength(2);
});

it.each([{ names: ['phone'] }, { names: ['tablet'] }, { names: ['phone', 'tablet'] }] as const)(
  'gives one compound with both histories when merged on $names',
  async ({ names }) => {
    const pair = await createPairWithOffer();
    const { phone, tablet } = pair;
    for (const name of names) answerOffer(pair[name], true);
    await syncAll(phone, tablet);

    const records = readRecords(phone);
    expect(readRecords(tablet)).toEqual(records);
    expect([records.compounds.length, records.dose_logs.length]).toEqual([1, 2]);
    expect(listScheduledDoses(phone, MONDAY)).toHaveLength(1);
    expect(readVialBalances(tablet).filter(({ state }) => state === 'active')).toHaveLength(1);
    expect([phone, tablet].flatMap((device) => getSyncStatus(device)?.mergeOffers)).toEqual([]);
  },
);

it('keeps a log that a third device made for the compound that was merged away', async () => {
  const { files, phone, tablet } = await createSyncPair();
  const oldPhone = await createSyncDevice(files);
  seedProtocol(tablet, 'compound-b', 'Semaglutide');
  await syncAll(tablet, oldPhone);
  seedProtocol(phone, 'compound-a', 'Semaglutide');
  await syncAll(phone, tablet);
  answerOffer(phone, true);
  const { log } = logDose(oldPhone, { compoundId: 'compound-b' });
  await syncAll(phone, tablet, oldPhone);

  expect(readRecords(phone).dose_logs).toContainEqual(
    expect.objectContaining({ id: log.id, compoundId: 'compound-a' }),
  );
  expect(readRecords(oldPhone)).toEqual(readRecords(phone));
});

it('renames one compound when both are kept, and does not ask on the other device', async () => {
  const { phone, tablet } = await createPairWithOffer();
  answerOffer(tablet, false);
  await syncAll(tablet, phone);

  expect(readRecords(phone).compounds.map(({ name }) => name)).toEqual([
    'Semaglutide',
    'semaglutide (2)',
  ]);
  expect(readRecords(tablet)).toEqual(readRecords(phone));
  expect(getSyncStatus(phone)?.mergeOffers).toEqual([]);
});

it('keeps the notes of both compounds in a merge', async () => {
  const { phone, tablet } = await createSyncPair();
  seedCompound(phone, { notes: 'Keep in the fridge' });
  seedCompound(tablet, { notes: 'From the clinic', route: null });
  await syncAll(phone, tablet);
  answerOffer(tablet, true);
  await syncAll(tablet, phone);

  expect(readRecords(phone).compounds).toMatchObject([
    { notes: 'From the clinic\n\nKeep in the fridge', route: 'Subcutaneous' },
  ]);
});

it("keeps a removed device's unanswered logs when the directory is changed", async () => {
  const { phone, tablet } = await createPairWithOffer();
  await removeSyncDevice(phone, selectSyncState(tablet.db)?.deviceId as string);
  phone.syncDirectory.files = new Map();
  await connectSync(phone, { directory: TEST_DIRECTORY });
  await syncAll(phone);
  answerOffer(phone, true);

  expect(readRecords(phone).dose_logs).toHaveLength(2);
});

describe('one file imported on both devices', () => {
  it('gives one set of records, with no question', async () => {
    const { phone, tablet } = await createSyncPair();
    for (const device of [phone, tablet]) await importFile(device, buildDosesCsv(16));
    await syncAll(phone, tablet);

    const records = readRecords(phone);
    expect([records.compounds.length, records.dose_logs.length]).toEqual([8, 16]);
    expect(readRecords(tablet)).toEqual(records);
    expect(getSyncStatus(phone)?.mergeOffers).toEqual([]);
  });

  it('gives one set of doses when each device had created the compound itself', async () => {
    const { phone, tablet } = await createSyncPair();
    for (const device of [phone, tablet]) {
      seedCompound(device, { name: 'Compound 0' });
      await importFile(device, buildDosesCsv(16));
    }
    await syncAll(phone, tablet);
    answerOffer(phone, true);
    await syncAll(phone, tablet);

    const records = readRecords(phone);
    expect([records.compounds.length, records.dose_logs.length]).toEqual([8, 16]);
    expect(readRecords(tablet)).toEqual(records);
  });
});
