import type { PlanId, Tier } from './entitlement';

export interface TrialPeriod {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface BillingProduct {
  planId: PlanId;
  /** The regular price, formatted by the store for the user's storefront. */
  displayPrice: string;
  /** The same price in millionths of the currency unit. */
  priceMicros: number;
  /** Null unless the store offers a free trial and this user is eligible for it. */
  trialPeriod: TrialPeriod | null;
}

/** Whole percent that the yearly plan saves over twelve monthly payments, rounded down. */
export function computeYearlySavingPercent(products: readonly BillingProduct[]): number | null {
  const monthly = products.find(({ planId }) => planId === 'monthly');
  const yearly = products.find(({ planId }) => planId === 'yearly');
  if (!monthly || !yearly) return null;
  const twelveMonthsMicros = monthly.priceMicros * 12;
  const percent = Math.floor(
    ((twelveMonthsMicros - yearly.priceMicros) * 100) / twelveMonthsMicros,
  );
  return percent > 0 ? percent : null;
}

const OFFERED_PLAN_IDS: Record<Tier, PlanId[]> = {
  free: ['yearly', 'monthly', 'lifetime'],
  // On Google Play, a second subscription would be billed beside the first.
  pro: ['lifetime'],
};

/** The products that a user on `tier` can buy, in display order. */
export function listOfferedProducts(
  products: readonly BillingProduct[],
  tier: Tier,
): BillingProduct[] {
  return OFFERED_PLAN_IDS[tier].flatMap((planId) =>
    products.filter((product) => product.planId === planId),
  );
}
