import { selectVial } from '@/db/queries/vial.queries';
import type { ServiceContext } from '@/services/context';
import { addVials, type AddVialsInput } from '@/services/vial.service';

/** Converts an amount in units to micros. */
export function convertToMicros(amount: number): number {
  return Math.round(amount * 1_000_000);
}

/** Adds one vial of `amount` units through the service, which needs the paid tier. */
export function seedVial(
  context: ServiceContext,
  compoundId: string,
  amount: number,
  overrides: Partial<AddVialsInput> = {},
): string {
  const input = { compoundId, totalMicros: convertToMicros(amount), ...overrides };
  return addVials(context, input)[0] as string;
}

/** A vial's state and its remaining amount in units. */
export function getBalance(context: ServiceContext, vialId: string) {
  const { state, remainingMicros } = selectVial(context.db, vialId);
  return { state, remaining: remainingMicros / 1_000_000 };
}
