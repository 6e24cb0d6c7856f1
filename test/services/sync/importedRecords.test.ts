import { HOUR_MS } from '@/domain/time/durations';
import type { MergeOffer } from '@/domain/sync/syncStatus';
import { listCompounds, updateCompound } from '@/services/compound.service';
import { deleteDoseLog, updateDoseLog } from '@/services/dose.service';
import { answerMergeOffer, getSyncStatus } from '@/services/sync/syncStatus.service';

import type { TestContext } from '../../support/createTestContext';
import { buildDosesCsv, DOSE_HEADER, importFile, joinLines } from '../../support/importFile';
import { readRecords } from '../../support/recordFixtures';
import { seedCompound } from '../../support/scheduleBuilders';
import { createSyncPair, syncAll } from '../../support/syncDevices';

const ONE_DOSE_CSV = buildDosesCsv(1);

let phone: TestContext;
let tablet: TestContext;
let logId: string;

beforeEach(async () => {
  ({ phone, tablet } = await createSyncPair());
  await importFile(phone, ONE_DOSE_CSV);
  logId = readRecords(phone).dose_logs[0]?.id as string;
  tablet.clock.advance(HOUR_MS);
});

it('keeps an edit when another device imports the same file later', async () => {
  updateDoseLog(phone, { id: logId, note: 'Edited' });
  await importFile(tablet, ONE_DOSE_CSV);
  await syncAll(phone, tablet);

  expect(readRecords(tablet).dose_logs).toMatchObject([{ note: 'Edited' }]);
});

it('keeps a deletion when another device imports the same file before receiving it', async () => {
  deleteDoseLog(phone, logId);
  await importFile(tablet, ONE_DOSE_CSV);
  await syncAll(phone, tablet);

  expect(readRecords(tablet).dose_logs).toEqual([]);
});

it('revives a record that is imported after its deletion was received', async () => {
  deleteDoseLog(phone, logId);
  await syncAll(phone, tablet);
  await importFile(tablet, ONE_DOSE_CSV);
  await syncAll(tablet, phone);

  expect(readRecords(phone).dose_logs).toMatchObject([{ id: logId }]);
});

it('takes the later of two imports that differ', async () => {
  await importFile(tablet, ONE_DOSE_CSV.replace('Sore, briefly', 'Corrected'));
  await syncAll(phone, tablet);

  expect(readRecords(phone).dose_logs).toMatchObject([{ note: 'Corrected' }]);
});

it('merges a compound again when an import recreates it', async () => {
  // This id sorts before every derived id, so the imported compound is the one that is removed.
  const survivor = seedCompound(tablet, { id: '0', name: 'Compound 0' });
  await syncAll(phone, tablet);
  const offer = getSyncStatus(tablet)?.mergeOffers[0] as MergeOffer;
  answerMergeOffer(tablet, { offer, isMerged: true });
  updateCompound(tablet, { compoundId: survivor.id, fields: { ...survivor, name: 'Renamed' } });
  await importFile(tablet, joinLines(DOSE_HEADER, 'Compound 0,2026-06-01T08:00:00Z,1,mg,taken,,'));
  await syncAll(tablet, phone);

  expect(listCompounds(tablet)).toMatchObject([{ name: 'Renamed' }]);
  expect(readRecords(phone)).toEqual(readRecords(tablet));
});
