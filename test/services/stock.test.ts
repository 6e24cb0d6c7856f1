import { selectDoseLog } from '@/db/queries/doseLog.queries';
import { updateRecord } from '@/db/records';
import { doseLogs } from '@/db/schema/doseLogs';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { updateDoseLog } from '@/services/dose.service';
import { activateVial } from '@/services/vial.service';

import { createStockFixture, OPENED, type StockFixture } from '../support/createStockFixture';
import { lapsePaidTier } from '../support/setTier';

let stock: StockFixture;

beforeEach(async () => {
  stock = await createStockFixture();
});

describe('drawing', () => {
  it('empties a 0.9 vial with three doses of 0.3 and activates the next', () => {
    const [first, second] = [stock.addVial(0.9, OPENED), stock.addVial(0.9)];
    for (let count = 0; count < 3; count += 1) stock.logAmount(0.3);
    expect(stock.getBalance(first)).toEqual({ state: 'empty', remaining: 0 });
    expect(stock.getBalance(second)).toEqual({ state: 'active', remaining: 0.9 });
  });

  it('takes the rest of a large dose from the next vial', () => {
    const [first, second] = [stock.addVial(1, OPENED), stock.addVial(5)];
    const { log, stockNotice } = stock.logAmount(1.5);
    expect(log.deductions).toMatchObject([
      { vialId: first, amountMicros: 1_000_000 },
      { vialId: second, amountMicros: 500_000 },
    ]);
    expect(stockNotice).toEqual({ type: 'vialOpened' });
    expect(stock.getBalance(second)).toEqual({ state: 'active', remaining: 4.5 });
  });

  it('opens the unexpired vial with the earliest expiry', () => {
    stock.addVial(5);
    stock.addVial(5, { expiryDate: '2027-06-01' });
    stock.addVial(5, { expiryDate: '2027-01-03' });
    const expectedVial = stock.addVial(5, { expiryDate: '2027-03-01' });
    stock.logAmount(1);
    expect(stock.getBalance(expectedVial)).toEqual({ state: 'active', remaining: 4 });
  });

  it('logs the dose and reports the shortfall when stock is too low', () => {
    const vialId = stock.addVial(1, OPENED);
    const { log, stockNotice } = stock.logAmount(2.5);
    expect(selectDoseLog(stock.context.db, log.id).amountMicros).toBe(2_500_000);
    expect(stockNotice).toEqual({ type: 'shortfall', shortfallMicros: 1_500_000 });
    expect(stock.getBalance(vialId)).toEqual({ state: 'empty', remaining: 0 });
  });

  it('opens a vial that was added after stock ran out with the next dose', () => {
    stock.addVial(1, OPENED);
    stock.logAmount(1);
    stock.context.clock.advance(DAY_MS);
    const vialId = stock.addVial(5);
    expect(stock.getBalance(vialId).state).toBe('unopened');
    stock.logAmount(1);
    expect(stock.getBalance(vialId)).toEqual({ state: 'active', remaining: 4 });
  });

  it('puts the active vial on standby when the user opens another', () => {
    const [first, second] = [stock.addVial(5, OPENED), stock.addVial(5)];
    activateVial(stock.context, second);
    expect([first, second].map((id) => stock.getBalance(id).state)).toEqual(['standby', 'active']);
  });

  it('reports nothing for a compound without vials', () => {
    expect(stock.logAmount(1).stockNotice).toBeNull();
  });

  it('draws nothing for a skipped dose', () => {
    const vialId = stock.addVial(2, OPENED);
    stock.logAmount(1, { status: 'skipped' });
    expect(stock.getBalance(vialId).remaining).toBe(2);
  });

  it('draws nothing for an imported dose, even when it is edited', () => {
    const { log } = stock.logAmount(1);
    updateRecord(stock.context, doseLogs, log.id, { isImported: true });
    const vialId = stock.addVial(2, OPENED);
    updateDoseLog(stock.context, { id: log.id, amountMicros: 500_000, vialId });
    expect(stock.getBalance(vialId).remaining).toBe(2);
  });

  it('still draws stock after the subscription lapses', () => {
    const vialId = stock.addVial(2, OPENED);
    lapsePaidTier(stock.context);
    stock.logAmount(0.5);
    expect(stock.getBalance(vialId).remaining).toBe(1.5);
  });
});

describe('expiry', () => {
  it('does not activate an expired vial when the active one empties', () => {
    stock.addVial(1, OPENED);
    const expiredVial = stock.addVial(5, { expiryDate: '2027-01-20' });
    stock.context.clock.setNow('2027-01-21T08:00:00');
    expect(stock.logAmount(1.5).stockNotice).toEqual({
      type: 'shortfall',
      shortfallMicros: 500_000,
    });
    expect(stock.getBalance(expiredVial)).toEqual({ state: 'unopened', remaining: 5 });
  });

  it('passes over a next vial that expired before its first dose', () => {
    stock.addVial(1, OPENED);
    const [expiredVial, freshVial] = [
      stock.addVial(5, { expiryDate: '2027-01-20' }),
      stock.addVial(5),
    ];
    stock.logAmount(1);
    stock.context.clock.setNow('2027-01-21T08:00:00');
    stock.logAmount(1);
    expect(stock.getBalance(expiredVial)).toEqual({ state: 'unopened', remaining: 5 });
    expect(stock.getBalance(freshVial)).toEqual({ state: 'active', remaining: 4 });
  });

  it('says so when the vial in use has expired', () => {
    stock.addVial(5, { ...OPENED, expiryDate: '2027-01-20' });
    stock.context.clock.setNow('2027-01-21T08:00:00');
    expect(stock.logAmount(1).stockNotice).toEqual({ type: 'vialExpired' });
  });
});

describe('back-dating', () => {
  it("leaves today's vial untouched", () => {
    const vialId = stock.addVial(10, OPENED);
    const { stockNotice } = stock.logAmount(1, { takenAt: stock.getInstantDaysAgo(90) });
    expect(stockNotice).toEqual({ type: 'beforeOpening' });
    expect(stock.getBalance(vialId).remaining).toBe(10);
  });

  it('draws from a vial that the user picks', () => {
    const vialId = stock.addVial(10, OPENED);
    stock.logAmount(1, { takenAt: stock.getInstantDaysAgo(90), vialId });
    expect(stock.getBalance(vialId).remaining).toBe(9);
  });

  it('draws from a vial that was open on that date', () => {
    const vialId = stock.addVial(10, { openedDate: '2026-12-20' });
    stock.logAmount(1, { takenAt: stock.getInstantDaysAgo(3) });
    expect(stock.getBalance(vialId).remaining).toBe(9);
  });

  it('draws once a log moves from before the opening to after it', () => {
    const vialId = stock.addVial(10, OPENED);
    const { log } = stock.logAmount(1, { takenAt: stock.getInstantDaysAgo(90) });
    updateDoseLog(stock.context, { id: log.id, takenAt: stock.getInstantDaysAgo(0) });
    expect(stock.getBalance(vialId).remaining).toBe(9);
  });

  it("draws today's dose when travel has moved the date back to before the opening", () => {
    const vialId = stock.addVial(10, OPENED);
    stock.context.clock.setNow('2027-01-03T23:00:00');
    stock.logAmount(1);
    expect(stock.getBalance(vialId).remaining).toBe(9);
  });

  it('activates the vial that a back-dated dose opened', () => {
    stock.addVial(1.5, OPENED);
    stock.logAmount(1);
    stock.context.clock.advance(HOUR_MS);
    const vialId = stock.addVial(5);
    stock.logAmount(1, { takenAt: new Date('2027-01-04T06:00:00').toISOString() });
    expect(stock.getBalance(vialId)).toEqual({ state: 'active', remaining: 4.5 });
  });

  it('returns the stock of a log that moves to before the vial was opened', () => {
    const vialId = stock.addVial(10, OPENED);
    updateDoseLog(stock.context, {
      id: stock.logAmount(1).log.id,
      takenAt: stock.getInstantDaysAgo(90),
    });
    expect(stock.getBalance(vialId).remaining).toBe(10);
  });
});
