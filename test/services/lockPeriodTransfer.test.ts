import { chooseUnlockedCompound, listCompoundLocks } from '@/services/compoundLock.service';
import { logDose } from '@/services/dose.service';
import { listScheduledDoses } from '@/services/scheduledDose.service';

import { createBackupText, restoreBackupText } from '../support/backupFiles';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedScheduledCompound } from '../support/scheduledDoseBuilders';
import { grantPaidTier, lapsePaidTier } from '../support/setTier';
import { createSyncDevice, syncAll } from '../support/syncDevices';

let files: Map<string, Uint8Array>;
let oldPhone: TestContext;
let lockedId: string;

function listLockedNames(context: TestContext): string[] {
  return listCompoundLocks(context).flatMap(({ name, isLocked }) => (isLocked ? name : []));
}

function listMissedDates(context: TestContext): string[] {
  context.clock.setNow('2027-01-20T07:00:00');
  const range = { startDate: '2027-01-04', endDate: '2027-01-11' };
  return listScheduledDoses(context, { range, compoundId: lockedId })
    .filter(({ state }) => state === 'missed')
    .map(({ date }) => date);
}

async function restoreOnNewPhone(tier: 'free' | 'pro'): Promise<TestContext> {
  const newPhone = await createTestContext();
  newPhone.clock.setNow('2027-01-10T19:00:00');
  if (tier === 'pro') grantPaidTier(newPhone);
  await restoreBackupText(newPhone, await createBackupText(oldPhone));
  return newPhone;
}

// Vitamin B12 is locked from 2027-01-06, and the clock ends on 2027-01-10.
beforeEach(async () => {
  files = new Map();
  oldPhone = await createSyncDevice(files);
  lockedId = seedScheduledCompound(oldPhone, { slots: ['noon'] }, 'Vitamin B12');
  logDose(oldPhone, { compoundId: seedScheduledCompound(oldPhone, {}, 'Testosterone') });
  oldPhone.clock.setNow('2027-01-06T07:00:00');
  lapsePaidTier(oldPhone);
  oldPhone.clock.setNow('2027-01-10T18:00:00');
});

const UNLOCKED_DATES = ['2027-01-04', '2027-01-05', '2027-01-11'];

it('keeps the dates of an ended lock exempt after a restore', async () => {
  grantPaidTier(oldPhone);
  expect(listMissedDates(await restoreOnNewPhone('pro'))).toEqual(UNLOCKED_DATES);
});

it('keeps the dates of an ended lock exempt after a sync', async () => {
  grantPaidTier(oldPhone);
  const tablet = await createSyncDevice(files);
  await syncAll(oldPhone, tablet);
  expect(listMissedDates(tablet)).toEqual(UNLOCKED_DATES);
});

it('ends a restored lock on a paid phone, and keeps its dates exempt', async () => {
  const newPhone = await restoreOnNewPhone('pro');
  expect(listLockedNames(newPhone)).toEqual([]);
  expect(listMissedDates(newPhone)).toEqual(UNLOCKED_DATES);
});

it("keeps the user's choice of active compound after a restore on the free tier", async () => {
  chooseUnlockedCompound(oldPhone, lockedId);
  expect(listLockedNames(await restoreOnNewPhone('free'))).toEqual(['Testosterone']);
});
