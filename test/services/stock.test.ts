import { selectDoseLog } from '@/db/queries/doseLog.queries';
import { insertRecord, updateRecord } from '@/db/records';
import { doseLogs } from '@/db/schema/doseLogs';
import { DAY_MS } from '@/domain/time/durations';
import {
  deleteDoseLog,
  logDose,
  restoreDoseLog,
  updateDoseLog,
  type DoseChanges,
} from '@/services/dose.service';
import { refreshStock } from '@/services/stock.service';
import {
  activateVial,
  correctVial,
  discardVial,
  type AddVialsInput,
} from '@/services/vial.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { seedCompound } from '../support/scheduleBuilders';
import { grantPaidTier, lapsePaidTier } from '../support/setTier';
import { convertToMicros, getBalance, seedVial } from '../support/stockBuilders';

const OPENED = { openedDate: '2027-01-04' };

let context: TestContext;
let compoundId: string;

beforeEach(async () => {
  context = await createTestContext();
  grantPaidTier(context);
  compoundId = seedCompound(context).id;
});

const addVial = (amount: number, overrides?: Partial<AddVialsInput>) =>
  seedVial(context, compoundId, amount, overrides);
const logAmount = (amount: number, changes?: DoseChanges) =>
  logDose(context, { compoundId, amountMicros: convertToMicros(amount), ...changes });
const editAmount = (id: string, amount: number) =>
  updateDoseLog(context, { id, amountMicros: convertToMicros(amount) });
const correctTo = (vialId: string, amount: number) =>
  correctVial(context, { vialId, remainingMicros: convertToMicros(amount) });
const getInstantDaysAgo = (dayCount: number) =>
  new Date(context.clock.getNow().getTime() - dayCount * DAY_MS).toISOString();

describe('drawing', () => {
  it('empties a 0.9 vial with three doses of 0.3 and activates the next', () => {
    const [first, second] = [addVial(0.9, OPENED), addVial(0.9)];
    for (let count = 0; count < 3; count += 1) logAmount(0.3);
    expect(getBalance(context, first)).toEqual({ state: 'empty', remaining: 0 });
    expect(getBalance(context, second)).toEqual({ state: 'active', remaining: 0.9 });
  });

  it('takes the rest of a large dose from the next vial', () => {
    const [first, second] = [addVial(1, OPENED), addVial(5)];
    const { log, stockNotice } = logAmount(1.5);
    expect(log.deductions).toMatchObject([
      { vialId: first, amountMicros: 1_000_000 },
      { vialId: second, amountMicros: 500_000 },
    ]);
    expect(stockNotice).toEqual({ type: 'vialOpened' });
    expect(getBalance(context, second)).toEqual({ state: 'active', remaining: 4.5 });
  });

  it('opens the unexpired vial with the earliest expiry', () => {
    addVial(5);
    addVial(5, { expiryDate: '2027-06-01' });
    addVial(5, { expiryDate: '2027-01-03' });
    const expectedVial = addVial(5, { expiryDate: '2027-03-01' });
    logAmount(1);
    expect(getBalance(context, expectedVial)).toEqual({ state: 'active', remaining: 4 });
  });

  it('logs the dose and reports the shortfall when stock is too low', () => {
    const vialId = addVial(1, OPENED);
    const { log, stockNotice } = logAmount(2.5);
    expect(selectDoseLog(context.db, log.id).amountMicros).toBe(2_500_000);
    expect(stockNotice).toEqual({ type: 'shortfall', shortfallMicros: 1_500_000 });
    expect(getBalance(context, vialId)).toEqual({ state: 'empty', remaining: 0 });
  });

  it('opens a vial that was added after stock ran out with the next dose', () => {
    addVial(1, OPENED);
    logAmount(1);
    context.clock.advance(DAY_MS);
    const vialId = addVial(5);
    expect(getBalance(context, vialId).state).toBe('unopened');
    logAmount(1);
    expect(getBalance(context, vialId)).toEqual({ state: 'active', remaining: 4 });
  });

  it('reports nothing for a compound without vials', () => {
    expect(logAmount(1).stockNotice).toBeNull();
  });

  it('draws nothing for a skipped dose', () => {
    const vialId = addVial(2, OPENED);
    logAmount(1, { status: 'skipped' });
    expect(getBalance(context, vialId).remaining).toBe(2);
  });

  it('draws nothing for an imported dose, even when it is edited', () => {
    const { log } = logAmount(1);
    updateRecord(context, doseLogs, log.id, { isImported: true });
    const vialId = addVial(2, OPENED);
    updateDoseLog(context, { id: log.id, amountMicros: 500_000, vialId });
    expect(getBalance(context, vialId).remaining).toBe(2);
  });

  it('still draws stock after the subscription lapses', () => {
    const vialId = addVial(2, OPENED);
    lapsePaidTier(context);
    logAmount(0.5);
    expect(getBalance(context, vialId).remaining).toBe(1.5);
  });
});

describe('expiry', () => {
  it('does not activate an expired vial when the active one empties', () => {
    addVial(1, OPENED);
    const expiredVial = addVial(5, { expiryDate: '2027-01-20' });
    context.clock.setNow('2027-01-21T08:00:00');
    expect(logAmount(1.5).stockNotice).toEqual({ type: 'shortfall', shortfallMicros: 500_000 });
    expect(getBalance(context, expiredVial)).toEqual({ state: 'unopened', remaining: 5 });
  });

  it('passes over a next vial that expired before its first dose', () => {
    addVial(1, OPENED);
    const [expiredVial, freshVial] = [addVial(5, { expiryDate: '2027-01-20' }), addVial(5)];
    logAmount(1);
    context.clock.setNow('2027-01-21T08:00:00');
    logAmount(1);
    expect(getBalance(context, expiredVial)).toEqual({ state: 'unopened', remaining: 5 });
    expect(getBalance(context, freshVial)).toEqual({ state: 'active', remaining: 4 });
  });

  it('says so when the vial in use has expired', () => {
    addVial(5, { ...OPENED, expiryDate: '2027-01-20' });
    context.clock.setNow('2027-01-21T08:00:00');
    expect(logAmount(1).stockNotice).toEqual({ type: 'vialExpired' });
  });
});

describe('back-dating', () => {
  it("leaves today's vial untouched", () => {
    const vialId = addVial(10, OPENED);
    const { stockNotice } = logAmount(1, { takenAt: getInstantDaysAgo(90) });
    expect(stockNotice).toEqual({ type: 'beforeOpening' });
    expect(getBalance(context, vialId).remaining).toBe(10);
  });

  it('draws from a vial that the user picks', () => {
    const vialId = addVial(10, OPENED);
    logAmount(1, { takenAt: getInstantDaysAgo(90), vialId });
    expect(getBalance(context, vialId).remaining).toBe(9);
  });

  it('draws from a vial that was open on that date', () => {
    const vialId = addVial(10, { openedDate: '2026-12-20' });
    logAmount(1, { takenAt: getInstantDaysAgo(3) });
    expect(getBalance(context, vialId).remaining).toBe(9);
  });

  it('returns the stock of a log that moves to before the vial was opened', () => {
    const vialId = addVial(10, OPENED);
    updateDoseLog(context, { id: logAmount(1).log.id, takenAt: getInstantDaysAgo(90) });
    expect(getBalance(context, vialId).remaining).toBe(10);
  });
});

describe('editing and deleting', () => {
  it('returns both parts of a split dose and closes the next vial again', () => {
    const [first, second] = [addVial(1, OPENED), addVial(5)];
    deleteDoseLog(context, logAmount(1.5).log.id);
    expect(getBalance(context, first)).toEqual({ state: 'active', remaining: 1 });
    expect(getBalance(context, second)).toEqual({ state: 'unopened', remaining: 5 });
  });

  it('returns only what a dose drew when stock was short', () => {
    const vialId = addVial(1, OPENED);
    deleteDoseLog(context, logAmount(3).log.id);
    expect(getBalance(context, vialId).remaining).toBe(1);
  });

  it('returns the difference of a 60-day-old log to the vial that it came from', () => {
    const [oldVial, currentVial] = [addVial(1, OPENED), addVial(10)];
    const { log } = logAmount(1);
    context.clock.advance(60 * DAY_MS);
    logAmount(1);
    editAmount(log.id, 0.5);
    expect(getBalance(context, oldVial)).toEqual({ state: 'standby', remaining: 0.5 });
    expect(getBalance(context, currentVial)).toEqual({ state: 'active', remaining: 9 });
  });

  it('draws the difference when the amount rises', () => {
    const vialId = addVial(5, OPENED);
    editAmount(logAmount(1).log.id, 2);
    expect(getBalance(context, vialId).remaining).toBe(3);
  });

  it.each([
    ['taken', 'skipped', 5],
    ['skipped', 'taken', 4],
  ] as const)('changing %s to %s leaves %d', (status, newStatus, expectedRemaining) => {
    const vialId = addVial(5, OPENED);
    updateDoseLog(context, { id: logAmount(1, { status }).log.id, status: newStatus });
    expect(getBalance(context, vialId).remaining).toBe(expectedRemaining);
  });

  it('moves a dose to another vial', () => {
    const [first, second] = [addVial(5, OPENED), addVial(5)];
    updateDoseLog(context, { id: logAmount(1).log.id, vialId: second });
    expect([first, second].map((id) => getBalance(context, id).remaining)).toEqual([5, 4]);
  });

  it('does not overdraw a vial that was used up between a deletion and its undo', () => {
    const [first, second] = [addVial(1, OPENED), addVial(5)];
    const deletedLog = deleteDoseLog(context, logAmount(1).log.id);
    logAmount(1);
    restoreDoseLog(context, deletedLog);
    expect([first, second].map((id) => getBalance(context, id).remaining)).toEqual([0, 4]);
  });
});

describe('corrections', () => {
  it('returns to the corrected amount when a later log is deleted', () => {
    const vialId = addVial(10, OPENED);
    correctTo(vialId, 9.6);
    const { log } = logAmount(1);
    expect(getBalance(context, vialId).remaining).toBe(8.6);
    deleteDoseLog(context, log.id);
    expect(getBalance(context, vialId).remaining).toBe(9.6);
    expect(context.db.select().from(doseLogs).all()).toEqual([]);
  });

  it('keeps the corrected amount when an earlier duplicate is deleted', () => {
    const vialId = addVial(2000, OPENED);
    logAmount(100);
    const { log } = logAmount(100);
    correctTo(vialId, 1900);
    deleteDoseLog(context, log.id);
    expect(getBalance(context, vialId).remaining).toBe(1900);
  });

  it('keeps a discarded vial at 0 when an earlier log is deleted', () => {
    const vialId = addVial(10, OPENED);
    const { log } = logAmount(1);
    discardVial(context, vialId);
    deleteDoseLog(context, log.id);
    expect(getBalance(context, vialId)).toEqual({ state: 'discarded', remaining: 0 });
  });
});

describe('records from another device', () => {
  it('activates the next vial when two offline logs together empty the active one', () => {
    const [first, second] = [addVial(1.5, OPENED), addVial(5)];
    const remoteLog = { ...logAmount(1).log, id: 'remote-log' };
    insertRecord(context, doseLogs, remoteLog);
    refreshStock(context, { doseLogIds: [remoteLog.id] });
    expect(getBalance(context, first)).toEqual({ state: 'empty', remaining: 0 });
    expect(getBalance(context, second).state).toBe('active');
  });

  it('keeps one vial active when two were opened', () => {
    const [first, second] = [addVial(5, OPENED), addVial(5)];
    activateVial(context, second);
    expect([first, second].map((id) => getBalance(context, id).state)).toEqual([
      'standby',
      'active',
    ]);
  });
});
