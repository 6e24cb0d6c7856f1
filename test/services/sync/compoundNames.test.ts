import type { MergeOffer } from '@/domain/sync/syncStatus';
import { listCompounds, updateCompound } from '@/services/compound.service';
import { answerMergeOffer, getSyncStatus } from '@/services/sync/syncStatus.service';

import { createBackupText, restoreBackupText } from '../../support/backupFiles';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { readRecords } from '../../support/recordFixtures';
import { seedCompound } from '../../support/scheduleBuilders';
import { createSyncPair, syncAll } from '../../support/syncDevices';

const listNames = (device: TestContext) => listCompounds(device).map(({ name }) => name);

async function expectDistinctNames(phone: TestContext, tablet: TestContext) {
  await syncAll(phone, tablet);
  expect(listNames(phone)).toEqual(['Semaglutide', 'Semaglutide (2)']);
  expect(readRecords(tablet)).toEqual(readRecords(phone));
}

it('renames one compound when both devices chose to keep both', async () => {
  const { phone, tablet } = await createSyncPair();
  for (const device of [phone, tablet]) seedCompound(device);
  await syncAll(phone, tablet);
  for (const device of [phone, tablet]) {
    const offer = getSyncStatus(device)?.mergeOffers[0] as MergeOffer;
    answerMergeOffer(device, { offer, isMerged: false });
  }

  await expectDistinctNames(phone, tablet);
});

it('renames one of two compounds with the same name and different units', async () => {
  const { phone, tablet } = await createSyncPair();
  seedCompound(phone, { unit: 'mg' });
  seedCompound(tablet, { unit: 'mL' });

  await expectDistinctNames(phone, tablet);
});

it('renames one of two compounds that were given the same name offline', async () => {
  const { phone, tablet } = await createSyncPair();
  const first = seedCompound(phone, { name: 'Ozempic' });
  const second = seedCompound(phone, { name: 'Wegovy' });
  await syncAll(phone, tablet);
  updateCompound(phone, { compoundId: first.id, fields: { ...first, name: 'Semaglutide' } });
  updateCompound(tablet, { compoundId: second.id, fields: { ...second, name: 'Semaglutide' } });

  await expectDistinctNames(phone, tablet);
});

it("renames a restored compound in another unit, and not this phone's", async () => {
  const source = await createTestContext();
  seedCompound(source, { unit: 'mL', createdAt: '2026-01-01T00:00:00.000Z' });
  const phone = await createTestContext();
  seedCompound(phone, { unit: 'mg' });
  await restoreBackupText(phone, await createBackupText(source));

  expect(listCompounds(phone)).toMatchObject([
    { name: 'Semaglutide (2)', unit: 'mL' },
    { name: 'Semaglutide', unit: 'mg' },
  ]);
});
