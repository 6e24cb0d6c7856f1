import { applyCompoundLocks } from '@/services/compoundLock.service';
import { createServiceContext } from '@/services/context';
import { updatePreferences } from '@/services/preferences.service';

import { createBackupText, restoreBackupText } from '../../support/backupFiles';
import {
  createTestAdapters,
  createTestContext,
  type TestContext,
} from '../../support/createTestContext';
import {
  readRecords,
  readVialBalances,
  seedAllTables,
  seedLabReport,
} from '../../support/recordFixtures';
import { seedCompound } from '../../support/scheduleBuilders';

// Rolling back is left alone: SQLite completes an interrupted rollback when it next opens the file.
const WRITE_PATTERN = /^\s*(insert|update|delete|release)\b/i;

/** A phone with one compound, whose write number `failure.writeNumber` throws. */
async function createFailingPhone() {
  const adapters = await createTestAdapters();
  const failure = { writeNumber: Infinity, writeCount: 0 };
  function failBefore<Parameters extends unknown[], Result>(
    write: (...parameters: Parameters) => Result,
    isWrite: (...parameters: Parameters) => boolean = () => true,
  ) {
    return (...parameters: Parameters): Result => {
      if (isWrite(...parameters) && ++failure.writeCount === failure.writeNumber) {
        throw new Error('ENOSPC: no space left on device');
      }
      return write(...parameters);
    };
  }
  const { databaseDriver, fileStore, keyValueStore } = adapters;
  databaseDriver.executeSql = failBefore(databaseDriver.executeSql, (source) =>
    WRITE_PATTERN.test(source),
  );
  fileStore.writeFile = failBefore(fileStore.writeFile.bind(fileStore));
  keyValueStore.setString = failBefore(keyValueStore.setString.bind(keyValueStore));

  const context = createServiceContext(adapters) as TestContext;
  seedCompound(context, { id: 'z-own-compound' });
  applyCompoundLocks(context);
  failure.writeCount = 0;
  return { context, failure };
}

function readState(context: TestContext) {
  return {
    records: readRecords(context),
    balances: readVialBalances(context),
    files: new Map(context.fileStore.files),
    values: new Map(context.keyValueStore.values),
  };
}

it('changes nothing when any one write of a restore fails', async () => {
  const source = await createTestContext();
  const { compoundId } = await seedAllTables(source);
  await seedLabReport(source);
  updatePreferences(source, { weightUnit: 'lb' });
  const text = await createBackupText(source);
  const choices = { mergedCompoundIds: [compoundId] };

  const control = await createFailingPhone();
  await restoreBackupText(control.context, text, choices);
  expect(control.failure.writeCount).toBeGreaterThan(20);

  const { context, failure } = await createFailingPhone();
  const expectedState = readState(context);
  for (let writeNumber = 1; writeNumber <= control.failure.writeCount; writeNumber += 1) {
    Object.assign(failure, { writeNumber, writeCount: 0 });
    await expect(restoreBackupText(context, text, choices)).rejects.toThrow();
    expect({ writeNumber, ...readState(context) }).toEqual({ writeNumber, ...expectedState });
  }
});
