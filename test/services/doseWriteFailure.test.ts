import { doseLogs } from '@/db/schema/doseLogs';
import { tombstones } from '@/db/schema/tombstones';
import { vialBalances, vialDeductions } from '@/db/schema/vials';
import type { DoseLog } from '@/domain/dose/doseLog';
import { createServiceContext, type ServiceContext } from '@/services/context';
import { deleteDoseLog, logDose, restoreDoseLog, updateDoseLog } from '@/services/dose.service';

import { createTestAdapters } from '../support/createTestContext';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';
import { grantPaidTier } from '../support/setTier';
import { seedVial } from '../support/stockBuilders';

/** `RELEASE` is included because the outermost one is the commit. */
const WRITE_PATTERN = /^\s*(insert|update|delete|release)\b/i;

async function createFailingContext() {
  const adapters = await createTestAdapters();
  const fault = { writesUntilFailure: Infinity };
  const { executeSql } = adapters.databaseDriver;
  adapters.databaseDriver.executeSql = (source, params) => {
    if (WRITE_PATTERN.test(source) && fault.writesUntilFailure-- === 0) {
      throw new Error('database or disk is full');
    }
    return executeSql(source, params);
  };
  return { context: createServiceContext(adapters), fault };
}

function readTables({ db }: ServiceContext) {
  return [doseLogs, tombstones, vialBalances, vialDeductions].map((table) =>
    db.select().from(table).all(),
  );
}

type Operation = (context: ServiceContext, log: DoseLog, deletedLog: DoseLog) => unknown;

const OPERATIONS: Record<string, Operation> = {
  logDose: (context, { compoundId }) =>
    logDose(context, { compoundId, expectedDose: { date: '2027-01-04', slot: 'morning' } }),
  updateDoseLog: (context, { id }) => updateDoseLog(context, { id, amountMicros: 2_000_000 }),
  deleteDoseLog: (context, { id }) => deleteDoseLog(context, id),
  restoreDoseLog: (context, _log, deletedLog) => restoreDoseLog(context, deletedLog),
};

it.each(Object.entries(OPERATIONS))(
  '%s changes nothing when any one of its writes fails',
  async (_name, runOperation) => {
    const { context, fault } = await createFailingContext();
    grantPaidTier(context);
    const compoundId = seedCompound(context).id;
    seedVersion(context, compoundId);
    // A second dose empties the first vial and opens the second.
    seedVial(context, compoundId, 1.5, { vialCount: 2 });
    const deletedLog = deleteDoseLog(context, logDose(context, { compoundId }).log.id);
    const { log } = logDose(context, { compoundId, isExtra: true });
    const expectedTables = readTables(context);

    let failureCount = 0;
    for (; ; failureCount += 1) {
      fault.writesUntilFailure = failureCount;
      try {
        runOperation(context, log, deletedLog);
        break;
      } catch (error) {
        if (fault.writesUntilFailure >= 0) throw error;
        expect(readTables(context)).toEqual(expectedTables);
      }
    }
    // The successful run reached no injected failure, so none was swallowed.
    expect(fault.writesUntilFailure).toBe(0);
    expect(failureCount).toBeGreaterThan(5);
    expect(readTables(context)).not.toEqual(expectedTables);
  },
);
