import { selectDoseLog } from '@/db/queries/doseLog.queries';
import { HOUR_MS } from '@/domain/time/durations';
import { deleteDoseLog, logDose, restoreDoseLog, updateDoseLog } from '@/services/dose.service';
import { correctVial, deleteVial, discardVial } from '@/services/vial.service';

import { createBackupText, restoreBackupText } from '../support/backupFiles';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedCompound } from '../support/scheduleBuilders';
import { convertToMicros, getBalance, seedVial } from '../support/stockBuilders';
import { createSyncPair, syncAll } from '../support/syncDevices';

let phone: TestContext;
let tablet: TestContext;
let compoundId: string;
let firstVialId: string;
let secondVialId: string;

beforeEach(async () => {
  ({ phone, tablet } = await createSyncPair());
  compoundId = seedCompound(phone).id;
  firstVialId = seedVial(phone, compoundId, 3, { openedDate: '2027-01-04' });
  secondVialId = seedVial(phone, compoundId, 5);
  await syncAll(phone, tablet);
});

/** Advances both clocks first, so that the steps of a test are ordered in time. */
function runLater<Result>(step: () => Result): Result {
  for (const { clock } of [phone, tablet]) clock.advance(HOUR_MS);
  return step();
}

const logAmount = (device: TestContext, amount: number) =>
  runLater(() => logDose(device, { compoundId, amountMicros: convertToMicros(amount) }).log);

const describeVials = (device: TestContext) =>
  [firstVialId, secondVialId]
    .map((vialId) => getBalance(device, vialId))
    .map(({ state, remaining }) => `${state} ${remaining}`);

async function expectVialsAfterSync(...expectedVials: string[]) {
  await syncAll(phone, tablet);
  expect([phone, tablet].map(describeVials)).toEqual([expectedVials, expectedVials]);
}

describe('sync', () => {
  it('stops at 0 and activates the next vial when two offline logs overdraw one', async () => {
    for (const device of [phone, tablet]) logAmount(device, 2);
    await expectVialsAfterSync('empty 0', 'active 5');
  });

  it('returns to the true balance when one of two overdrawing logs is deleted', async () => {
    const { id } = logAmount(phone, 2);
    logAmount(tablet, 2);
    await syncAll(phone, tablet);
    runLater(() => deleteDoseLog(tablet, id));
    await expectVialsAfterSync('active 1', 'unopened 5');
  });

  it('deducts only the logs that follow a correction made on the other device', async () => {
    logAmount(tablet, 1);
    runLater(() => correctVial(phone, { vialId: firstVialId, remainingMicros: 1_500_000 }));
    logAmount(tablet, 1);
    await expectVialsAfterSync('active 0.5', 'unopened 5');
  });

  it('keeps a vial discarded that the other device still drew from', async () => {
    runLater(() => discardVial(phone, firstVialId));
    logAmount(tablet, 1);
    await expectVialsAfterSync('discarded 0', 'active 5');
  });

  it('takes the deductions of the later of two edits', async () => {
    const { id } = logAmount(phone, 1);
    await syncAll(phone, tablet);
    runLater(() => updateDoseLog(phone, { id, amountMicros: 4_000_000 }));
    runLater(() => updateDoseLog(tablet, { id, amountMicros: 2_000_000 }));
    await expectVialsAfterSync('active 1', 'unopened 5');
  });

  it('draws a split dose again when its synced deletion is undone', async () => {
    const deletedLog = deleteDoseLog(phone, logAmount(phone, 4).id);
    await syncAll(phone, tablet);
    runLater(() => restoreDoseLog(phone, deletedLog));
    await expectVialsAfterSync('empty 0', 'active 4');
  });

  it('keeps a log whose vial the other device deleted', async () => {
    const { id } = logAmount(tablet, 1);
    runLater(() => deleteVial(phone, firstVialId));
    await syncAll(phone, tablet);
    expect(selectDoseLog(phone.db, id).amountMicros).toBe(1_000_000);
  });
});

describe('restore', () => {
  it('rebuilds split doses and corrections on a fresh install', async () => {
    logAmount(phone, 4);
    runLater(() => correctVial(phone, { vialId: secondVialId, remainingMicros: 3_500_000 }));
    logAmount(phone, 1);
    const freshInstall = await createTestContext();
    await restoreBackupText(freshInstall, await createBackupText(phone));
    expect(describeVials(freshInstall)).toEqual(['empty 0', 'active 2.5']);
  });

  it("deducts a backup's log once, beside the device's own and after a sync", async () => {
    logAmount(phone, 1);
    logAmount(tablet, 0.5);
    await restoreBackupText(tablet, await createBackupText(phone));
    await expectVialsAfterSync('active 1.5', 'unopened 5');
  });
});
