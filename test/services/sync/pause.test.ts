import { archiveCompound } from '@/services/compound.service';
import { getCompoundDetail } from '@/services/compoundOverview.service';
import { pauseSchedule, resumeSchedule, saveSchedule } from '@/services/schedule.service';
import { listScheduledDoses } from '@/services/scheduledDose.service';

import type { TestContext } from '../../support/createTestContext';
import { buildDefinition, seedCompound, seedVersion } from '../../support/scheduleBuilders';
import { createSyncPair, syncAll } from '../../support/syncDevices';

const compoundId = 'compound-1';

let phone: TestContext;
let tablet: TestContext;

beforeEach(async () => {
  ({ phone, tablet } = await createSyncPair());
  seedCompound(phone, { id: compoundId });
  seedVersion(phone, compoundId);
  await syncAll(phone, tablet);
});

function setNow(now: string) {
  for (const { clock } of [phone, tablet]) clock.setNow(now);
}

function saveDose(device: TestContext, doseMicros: number, effectiveDate?: string) {
  saveSchedule(device, { compoundId, definition: buildDefinition({ doseMicros }), effectiveDate });
}

function listDoseAmounts(device: TestContext, date: string): number[] {
  const range = { startDate: date, endDate: date };
  return listScheduledDoses(device, { range }).map(({ doseMicros }) => doseMicros);
}

describe.each([
  ['a pause', pauseSchedule],
  ['archiving', archiveCompound],
])('after %s on 20 January', (_description, stopSchedule) => {
  it.each([
    ['a step planned before it', '2027-01-19T07:00:00', '2027-02-01'],
    ['a step planned after it', '2027-01-21T07:00:00', '2027-02-01'],
    ['an edit later that day', '2027-01-20T21:00:00', undefined],
  ])('suspends %s on an offline device', async (_step, savedAt, effectiveDate) => {
    setNow('2027-01-20T07:00:00');
    stopSchedule(phone, compoundId);
    setNow(savedAt);
    saveDose(tablet, 5_000_000, effectiveDate);
    setNow('2027-03-01T07:00:00');
    await syncAll(phone, tablet);

    for (const device of [phone, tablet]) {
      expect(listDoseAmounts(device, '2027-03-01')).toEqual([]);
      expect(getCompoundDetail(device, compoundId).currentVersion?.isPaused).toBe(true);
    }
  });
});

it('lets the user re-date the step of an offline device on resuming', async () => {
  setNow('2027-01-20T07:00:00');
  pauseSchedule(phone, compoundId);
  setNow('2027-01-21T07:00:00');
  saveDose(tablet, 5_000_000, '2027-02-01');
  await syncAll(phone, tablet);

  setNow('2027-02-08T07:00:00');
  const stepDates = [{ suspendedDate: '2027-02-01', effectiveDate: '2027-02-15' }];
  resumeSchedule(phone, { compoundId, stepDates });
  await syncAll(phone, tablet);
  expect(
    ['2027-02-07', '2027-02-08', '2027-02-15'].map((date) => listDoseAmounts(tablet, date)),
  ).toEqual([[], [1_000_000], [5_000_000]]);
});

it.each(['2027-01-19T07:00:00', '2027-01-20T09:00:00', '2027-01-22T07:00:00'])(
  'ends a pause that an offline device saved at %s when the other device resumes later',
  async (pausedAt) => {
    saveDose(phone, 5_000_000, '2027-02-01');
    await syncAll(phone, tablet);
    setNow('2027-01-20T07:00:00');
    pauseSchedule(phone, compoundId);
    setNow(pausedAt);
    pauseSchedule(tablet, compoundId);
    setNow('2027-01-25T07:00:00');
    resumeSchedule(phone, { compoundId, stepDates: [] });
    await syncAll(phone, tablet);

    expect(listDoseAmounts(tablet, '2027-03-01')).toEqual([1_000_000]);
    expect(getCompoundDetail(tablet, compoundId).currentVersion?.isPaused).toBe(false);
  },
);
