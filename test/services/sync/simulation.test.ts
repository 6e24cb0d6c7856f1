import { compareText } from '@/domain/compareText';
import type { VialDeduction } from '@/domain/dose/doseLog';
import { getSyncStatus } from '@/services/sync/syncStatus.service';

import type { TestContext } from '../../support/createTestContext';
import { readRecords, readVialBalances } from '../../support/recordFixtures';
import { SyncSimulation, type LogWrite } from '../../support/SyncSimulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 100);
const STEP_COUNT = 30;

/** The amount of each log whose last write, by time and then by device, is not a deletion. */
function getExpectedAmounts(logWrites: LogWrite[]) {
  const orderedWrites = [...logWrites].sort(
    (left, right) => left.updatedAt - right.updatedAt || compareText(left.deviceId, right.deviceId),
  );
  const amountsById = new Map(
    orderedWrites.map(({ logId, amountMicros }) => [logId, amountMicros]),
  );
  return Object.fromEntries([...amountsById].filter(([, amountMicros]) => amountMicros !== null));
}

function readState(device: TestContext) {
  return {
    records: readRecords(device),
    balances: readVialBalances(device),
    fileNames: [...device.fileStore.files.keys()].sort(),
    problem: getSyncStatus(device)?.problem,
  };
}

it.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'three devices converge with no log lost and stock conserved, seed %i',
  async (seed) => {
    const simulation = await SyncSimulation.create(seed);
    for (let index = 0; index < STEP_COUNT; index += 1) await simulation.runRandomStep();
    await simulation.settle();

    const [state, ...otherStates] = simulation.devices.map(readState);
    simulation.close();
    const { records, balances, problem } = state as ReturnType<typeof readState>;
    expect(otherStates).toEqual([state, state]);
    expect(problem).toBeNull();

    const names = records.compounds.map(({ name }) => name);
    expect(names).toEqual([...new Set(names)]);

    const amounts = Object.fromEntries(records.dose_logs.map((log) => [log.id, log.amountMicros]));
    expect(amounts).toEqual(getExpectedAmounts(simulation.logWrites));

    const deductions = records.dose_logs.flatMap((log) => log.deductions as VialDeduction[]);
    const expectedRemaining = records.vials.map(({ id, totalMicros }) => {
      const drawnMicros = deductions
        .filter(({ vialId }) => vialId === id)
        .reduce((sum, { amountMicros }) => sum + amountMicros, 0);
      return Math.max(0, (totalMicros as number) - drawnMicros);
    });
    expect(balances.map(({ remainingMicros }) => remainingMicros)).toEqual(expectedRemaining);

    const activeCompoundIds = balances
      .filter(({ state }) => state === 'active')
      .map(({ compoundId }) => compoundId);
    expect(activeCompoundIds).toEqual([...new Set(activeCompoundIds)]);
  },
);
