import { DAY_MS } from '@/domain/time/durations';
import { logDose, updateDoseLog, type DoseChanges } from '@/services/dose.service';
import { correctVial, type AddVialsInput } from '@/services/vial.service';

import { createTestContext } from './createTestContext';
import { seedCompound } from './scheduleBuilders';
import { grantPaidTier } from './setTier';
import { convertToMicros, getBalance, seedVial } from './stockBuilders';

/** Opened on the test clock's initial date. */
export const OPENED = { openedDate: '2027-01-04' };

export type StockFixture = Awaited<ReturnType<typeof createStockFixture>>;

/** A paid context with one compound. Amounts are in the compound's unit. */
export async function createStockFixture() {
  const context = await createTestContext();
  grantPaidTier(context);
  const compoundId = seedCompound(context).id;
  return {
    context,
    addVial: (amount: number, overrides?: Partial<AddVialsInput>) =>
      seedVial(context, compoundId, amount, overrides),
    logAmount: (amount: number, changes?: DoseChanges) =>
      logDose(context, { compoundId, amountMicros: convertToMicros(amount), ...changes }),
    editAmount: (id: string, amount: number) =>
      updateDoseLog(context, { id, amountMicros: convertToMicros(amount) }),
    correctTo: (vialId: string, amount: number) =>
      correctVial(context, { vialId, remainingMicros: convertToMicros(amount) }),
    getBalance: (vialId: string) => getBalance(context, vialId),
    getInstantDaysAgo: (dayCount: number) =>
      new Date(context.clock.getNow().getTime() - dayCount * DAY_MS).toISOString(),
  };
}
