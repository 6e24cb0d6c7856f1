import { archiveCompound } from '@/services/compound.service';
import { createServiceContext, type ServiceContext } from '@/services/context';
import {
  pauseSchedule,
  removePlannedStep,
  resumeSchedule,
  saveSchedule,
} from '@/services/schedule.service';

import { createTestAdapters } from '../support/createTestContext';
import { buildDefinition, seedCompound, seedVersion } from '../support/scheduleBuilders';

const compoundId = 'compound-1';
const WRITE_PATTERN = /^(insert|update|delete)\b/i;

type Operation = (context: ServiceContext) => unknown;

/** A daily schedule with two planned steps, on a database that can fail one write. */
async function createScenario(prepare?: Operation) {
  const adapters = await createTestAdapters({ now: '2027-01-20T07:00:00' });
  const { executeSql } = adapters.databaseDriver;
  let remainingWriteCount = Infinity;
  adapters.databaseDriver.executeSql = (source, params) => {
    if (WRITE_PATTERN.test(source) && remainingWriteCount-- === 0) throw new Error('disk is full');
    return executeSql(source, params);
  };
  let idCount = 0;
  const context = { ...createServiceContext(adapters), createId: () => `id-${++idCount}` };
  seedCompound(context, { id: compoundId });
  const { validFrom } = seedVersion(context, compoundId);
  seedVersion(context, compoundId, { effectiveDate: '2027-02-01', slots: ['noon'], validFrom });
  seedVersion(context, compoundId, { effectiveDate: '2027-03-01', slots: ['noon'], validFrom });
  prepare?.(context);

  return {
    readTables: () =>
      ['compounds', 'schedule_versions', 'tombstones'].map(
        (tableName) => executeSql(`SELECT * FROM ${tableName}`).rows,
      ),
    /** Returns whether `operation` completed without reaching the write at `failingIndex`. */
    runOperation(operation: Operation, failingIndex = Infinity): boolean {
      remainingWriteCount = failingIndex;
      try {
        operation(context);
        return true;
      } catch (error) {
        expect(remainingWriteCount).toBe(-1);
        expect(String(error)).toContain('disk is full');
        return false;
      }
    },
  };
}

const definition = buildDefinition({ doseMicros: 2_000_000 });
const pause: Operation = (context) => pauseSchedule(context, compoundId);

it.each<{ name: string; operation: Operation; prepare?: Operation }>([
  { name: 'saving', operation: (context) => saveSchedule(context, { compoundId, definition }) },
  {
    name: 'moving a step',
    operation: (context) =>
      saveSchedule(context, {
        compoundId,
        definition,
        effectiveDate: '2027-02-08',
        replacedStepDate: '2027-02-01',
      }),
  },
  {
    name: 'removing a step',
    operation: (context) => removePlannedStep(context, { compoundId, effectiveDate: '2027-02-01' }),
  },
  { name: 'pausing', operation: pause },
  { name: 'archiving', operation: (context) => archiveCompound(context, compoundId) },
  {
    name: 'resuming',
    prepare: pause,
    operation: (context) =>
      resumeSchedule(context, {
        compoundId,
        stepDates: [{ suspendedDate: '2027-02-01', effectiveDate: '2027-02-15' }],
      }),
  },
])('changes nothing when any write of $name fails', async ({ operation, prepare }) => {
  const reference = await createScenario(prepare);
  const tablesBefore = reference.readTables();
  reference.runOperation(operation);

  let failingIndex = 0;
  let scenario = await createScenario(prepare);
  while (!scenario.runOperation(operation, failingIndex)) {
    expect(scenario.readTables()).toEqual(tablesBefore);
    failingIndex += 1;
    scenario = await createScenario(prepare);
  }
  expect(failingIndex).toBeGreaterThan(1);
  expect(scenario.readTables()).toEqual(reference.readTables());
});
