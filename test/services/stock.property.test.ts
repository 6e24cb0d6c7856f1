import fc from 'fast-check';

import { selectVialIds, selectVials } from '@/db/queries/vial.queries';
import { doseLogs } from '@/db/schema/doseLogs';
import { vialEvents } from '@/db/schema/vials';
import type { DoseLog } from '@/domain/dose/doseLog';
import { isInStock } from '@/domain/stock/vial';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { addDays, toLocalDate } from '@/domain/time/localDate';
import { deleteDoseLog, logDose, restoreDoseLog, updateDoseLog } from '@/services/dose.service';
import { getStockSummary } from '@/services/inventory.service';
import { recomputeStock } from '@/services/stock.service';
import { activateVial, addVials, correctVial, discardVial } from '@/services/vial.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedCompound } from '../support/scheduleBuilders';
import { grantPaidTier } from '../support/setTier';

const STEP_TYPES = [
  ...['log', 'log', 'log', 'logPicked', 'backDate', 'addVial', 'addVial', 'advanceClock'],
  ...['editAmount', 'editTime', 'toggleStatus', 'delete', 'restore'],
  ...['correct', 'discard', 'activate'],
] as const;

const stepArbitrary = fc.record({
  type: fc.constantFrom(...STEP_TYPES),
  amountMicros: fc.integer({ min: 1, max: 30 }).map((tenths) => tenths * 100_000),
  index: fc.nat(20),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const sumAmounts = (items: { amountMicros: number }[]) =>
  items.reduce((sum, { amountMicros }) => sum + amountMicros, 0);

function readState({ db }: TestContext, compoundId: string) {
  return {
    vials: selectVials(db, selectVialIds(db, compoundId)),
    logs: db.select().from(doseLogs).all(),
    events: db.select().from(vialEvents).orderBy(vialEvents.occurredAt).all(),
  };
}

function applyStep(context: TestContext, compoundId: string, step: Step, deletedLogs: DoseLog[]) {
  const { amountMicros, index } = step;
  const { vials, logs } = readState(context, compoundId);
  const [vial, log] = [vials[index % vials.length], logs[index % logs.length]];
  const now = context.clock.getNow();
  const takenAt = new Date(now.getTime() - index * 6 * HOUR_MS).toISOString();
  switch (step.type) {
    case 'log':
      return logDose(context, { compoundId, amountMicros });
    case 'logPicked':
      return logDose(context, { compoundId, amountMicros, takenAt, vialId: vial?.id });
    case 'backDate':
      return logDose(context, { compoundId, amountMicros, takenAt });
    case 'addVial': {
      const expiryDate = index % 2 ? addDays(toLocalDate(now), index - 3) : null;
      return addVials(context, { compoundId, totalMicros: 2 * amountMicros, expiryDate });
    }
    case 'advanceClock':
      return context.clock.advance((index * DAY_MS) / 4);
    case 'editAmount':
      return log && updateDoseLog(context, { id: log.id, amountMicros });
    case 'editTime':
      return log && updateDoseLog(context, { id: log.id, takenAt });
    case 'toggleStatus': {
      const status = log?.status === 'taken' ? 'skipped' : 'taken';
      return log && updateDoseLog(context, { id: log.id, status });
    }
    case 'delete':
      return log && deletedLogs.push(deleteDoseLog(context, log.id));
    case 'restore':
      return deletedLogs.splice(-1).map((deletedLog) => restoreDoseLog(context, deletedLog));
    case 'correct': {
      const remainingMicros = Math.min(amountMicros, vial?.totalMicros ?? 0);
      return vial && correctVial(context, { vialId: vial.id, remainingMicros });
    }
    case 'discard':
      return vial && discardVial(context, vial.id);
    case 'activate':
      return vial && isInStock(vial) && activateVial(context, vial.id);
  }
}

function assertInvariants({ vials, logs, events }: ReturnType<typeof readState>) {
  expect(vials.filter(({ state }) => state === 'active').length).toBeLessThanOrEqual(1);
  for (const log of logs) {
    const maxMicros = log.status === 'taken' ? log.amountMicros : 0;
    expect(sumAmounts(log.deductions)).toBeLessThanOrEqual(maxMicros);
  }
  for (const vial of vials) {
    const lastCount = events.findLast((e) => e.vialId === vial.id && e.balanceMicros !== null);
    const laterDeductions = logs
      .flatMap(({ deductions }) => deductions)
      .filter((d) => d.vialId === vial.id && d.drawnAt >= (lastCount?.occurredAt ?? ''));
    // Not clamped, so that an overdraft would show as a negative amount.
    const expectedMicros =
      (lastCount?.balanceMicros ?? vial.totalMicros) - sumAmounts(laterDeductions);
    expect(vial.remainingMicros).toBe(expectedMicros);
    expect(vial.remainingMicros).toBeGreaterThanOrEqual(0);
    expect(isInStock(vial)).toBe(expectedMicros > 0);
  }
}

/** Runs `check` after each step of random sequences. */
function assertAfterEachStep(
  check: (context: TestContext, compoundId: string, step: Step) => void,
) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 40 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const context = await createTestContext();
    grantPaidTier(context);
    const compoundId = seedCompound(context).id;
    const deletedLogs: DoseLog[] = [];
    for (const step of steps) {
      applyStep(context, compoundId, step, deletedLogs);
      check(context, compoundId, step);
    }
  });
  return fc.assert(property, { seed: 5, numRuns: 25 });
}

jest.setTimeout(60_000);

it('conserves stock and never overdraws', () =>
  assertAfterEachStep((context, compoundId) => assertInvariants(readState(context, compoundId))));

it('equals a full recomputation', () =>
  assertAfterEachStep((context, compoundId) => {
    const expectedState = readState(context, compoundId);
    recomputeStock(context, [compoundId]);
    expect(readState(context, compoundId)).toEqual(expectedState);
  }));

it('draws a current dose in full while usable stock lasts, and returns it on Undo', () =>
  assertAfterEachStep((context, compoundId, { amountMicros }) => {
    const expectedVials = readState(context, compoundId).vials;
    const usableMicros = getStockSummary(context, compoundId)?.remainingMicros ?? 0;
    const { log } = logDose(context, { compoundId, amountMicros });
    expect(sumAmounts(log.deductions)).toBe(Math.min(amountMicros, usableMicros));
    deleteDoseLog(context, log.id);
    expect(readState(context, compoundId).vials).toEqual(expectedVials);
  }));

it('restores a deleted log with the stock that it had', () =>
  assertAfterEachStep((context, compoundId, { index }) => {
    const { logs, vials: expectedVials } = readState(context, compoundId);
    const log = logs[index % logs.length];
    if (log) restoreDoseLog(context, deleteDoseLog(context, log.id));
    expect(readState(context, compoundId).vials).toEqual(expectedVials);
  }));
