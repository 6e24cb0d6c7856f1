import { doseLogs } from '@/db/schema/doseLogs';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { deleteDoseLog, restoreDoseLog, updateDoseLog } from '@/services/dose.service';
import { discardVial } from '@/services/vial.service';

import { createStockFixture, OPENED, type StockFixture } from '../support/createStockFixture';

let stock: StockFixture;

beforeEach(async () => {
  stock = await createStockFixture();
});

describe('editing and deleting', () => {
  it('returns both parts of a split dose and closes the next vial again', () => {
    const [first, second] = [stock.addVial(1, OPENED), stock.addVial(5)];
    deleteDoseLog(stock.context, stock.logAmount(1.5).log.id);
    expect(stock.getBalance(first)).toEqual({ state: 'active', remaining: 1 });
    expect(stock.getBalance(second)).toEqual({ state: 'unopened', remaining: 5 });
  });

  it('returns only what a dose drew when stock was short', () => {
    const vialId = stock.addVial(1, OPENED);
    deleteDoseLog(stock.context, stock.logAmount(3).log.id);
    expect(stock.getBalance(vialId).remaining).toBe(1);
  });

  it('returns the difference of a 60-day-old log to the vial that it came from', () => {
    const [oldVial, currentVial] = [stock.addVial(1, OPENED), stock.addVial(10)];
    const { log } = stock.logAmount(1);
    stock.context.clock.advance(60 * DAY_MS);
    stock.logAmount(1);
    stock.editAmount(log.id, 0.5);
    expect(stock.getBalance(oldVial)).toEqual({ state: 'standby', remaining: 0.5 });
    expect(stock.getBalance(currentVial)).toEqual({ state: 'active', remaining: 9 });
  });

  it('draws the difference when the amount rises', () => {
    const vialId = stock.addVial(5, OPENED);
    stock.editAmount(stock.logAmount(1).log.id, 2);
    expect(stock.getBalance(vialId).remaining).toBe(3);
  });

  it.each([
    ['taken', 'skipped', 5],
    ['skipped', 'taken', 4],
  ] as const)('changing %s to %s leaves %d', (status, newStatus, expectedRemaining) => {
    const vialId = stock.addVial(5, OPENED);
    updateDoseLog(stock.context, { id: stock.logAmount(1, { status }).log.id, status: newStatus });
    expect(stock.getBalance(vialId).remaining).toBe(expectedRemaining);
  });

  it('keeps a dose from no vial out of stock when its date changes', () => {
    const vialId = stock.addVial(5, { openedDate: '2026-12-20' });
    const { log } = stock.logAmount(1, { vialId: null });
    updateDoseLog(stock.context, { id: log.id, takenAt: stock.getInstantDaysAgo(1) });
    expect(stock.getBalance(vialId).remaining).toBe(5);
  });

  it.each([
    ['time', { takenAt: new Date('2027-01-04T06:00:00').toISOString() }],
    ['amount, lowered', { amountMicros: 2_000_000 }],
  ])(
    'does not charge an earlier shortfall to a new vial on an edit of the %s',
    (_name, changes) => {
      stock.addVial(1, OPENED);
      const { log } = stock.logAmount(2.5);
      stock.context.clock.advance(HOUR_MS);
      const vialId = stock.addVial(5);
      updateDoseLog(stock.context, { id: log.id, ...changes });
      expect(stock.getBalance(vialId)).toEqual({ state: 'unopened', remaining: 5 });
    },
  );

  it('moves a dose to another vial', () => {
    const [first, second] = [stock.addVial(5, OPENED), stock.addVial(5)];
    updateDoseLog(stock.context, { id: stock.logAmount(1).log.id, vialId: second });
    expect([first, second].map((id) => stock.getBalance(id).remaining)).toEqual([5, 4]);
  });

  it('does not overdraw a vial that was used up between a deletion and its undo', () => {
    const [first, second] = [stock.addVial(1, OPENED), stock.addVial(5)];
    const deletedLog = deleteDoseLog(stock.context, stock.logAmount(1).log.id);
    stock.logAmount(1);
    restoreDoseLog(stock.context, deletedLog);
    expect([first, second].map((id) => stock.getBalance(id).remaining)).toEqual([0, 4]);
  });
});

describe('corrections', () => {
  it('returns to the corrected amount when a later log is deleted', () => {
    const vialId = stock.addVial(10, OPENED);
    stock.correctTo(vialId, 9.6);
    const { log } = stock.logAmount(1);
    expect(stock.getBalance(vialId).remaining).toBe(8.6);
    deleteDoseLog(stock.context, log.id);
    expect(stock.getBalance(vialId).remaining).toBe(9.6);
    expect(stock.context.db.select().from(doseLogs).all()).toEqual([]);
  });

  it('keeps the corrected amount when an earlier duplicate is deleted', () => {
    const vialId = stock.addVial(2000, OPENED);
    stock.logAmount(100);
    const { log } = stock.logAmount(100);
    stock.correctTo(vialId, 1900);
    deleteDoseLog(stock.context, log.id);
    expect(stock.getBalance(vialId).remaining).toBe(1900);
  });

  it('says that a dose dated before a correction leaves the stock unchanged', () => {
    const vialId = stock.addVial(10, { openedDate: '2026-12-20' });
    stock.correctTo(vialId, 1);
    const { stockNotice } = stock.logAmount(1, { takenAt: stock.getInstantDaysAgo(1) });
    expect(stockNotice).toEqual({ type: 'beforeCorrection' });
    expect(stock.getBalance(vialId).remaining).toBe(1);
  });

  it('opens no further vial for a dose that a later correction accounts for', () => {
    const [first, second] = [stock.addVial(1, OPENED), stock.addVial(5)];
    stock.logAmount(0.8);
    stock.context.clock.advance(2 * HOUR_MS);
    stock.correctTo(first, 0.1);
    stock.logAmount(0.3, { takenAt: new Date('2027-01-04T08:00:00').toISOString() });
    expect(stock.getBalance(second)).toEqual({ state: 'unopened', remaining: 5 });
  });

  it('keeps a discarded vial at 0 when an earlier log is deleted', () => {
    const vialId = stock.addVial(10, OPENED);
    const { log } = stock.logAmount(1);
    discardVial(stock.context, vialId);
    deleteDoseLog(stock.context, log.id);
    expect(stock.getBalance(vialId)).toEqual({ state: 'discarded', remaining: 0 });
  });
});
