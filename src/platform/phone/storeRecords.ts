import type { BillingProduct, TrialPeriod } from '@/domain/entitlement/billingProduct';
import { FREE_ENTITLEMENT, type Entitlement, type PlanId } from '@/domain/entitlement/entitlement';

import type { NativeOffer, NativePurchase } from '../../../modules/store-billing';

/** The same ids in both stores. Play needs one product per plan, as a purchase names no base plan. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'vialnote.pro.monthly',
  yearly: 'vialnote.pro.yearly',
  lifetime: 'vialnote.pro.lifetime',
};

const PLANS_BY_PRECEDENCE: PlanId[] = ['lifetime', 'yearly', 'monthly'];

const TRIAL_UNITS: Record<string, TrialPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function parseTrialPeriod({ phases }: NativeOffer): TrialPeriod | null {
  const [firstPhase] = phases;
  if (phases.length !== 2 || firstPhase?.priceMicros !== 0) return null;
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(firstPhase.period ?? '') ?? [];
  const unit = TRIAL_UNITS[designator];
  return unit ? { count: Number(count), unit } : null;
}

/** The paywall can state a free trial or the regular price, so any other offer is never used. */
export function selectOffer(offers: NativeOffer[], planId: PlanId): NativeOffer | undefined {
  const planOffers = offers.filter(({ productId }) => productId === PRODUCT_IDS[planId]);
  return (
    planOffers.find((offer) => parseTrialPeriod(offer) !== null) ??
    planOffers.find(({ phases }) => phases.length === 1)
  );
}

export function toBillingProduct(offers: NativeOffer[], planId: PlanId): BillingProduct | null {
  const offer = selectOffer(offers, planId);
  const regularPhase = offer?.phases.at(-1);
  if (!offer || !regularPhase) return null;
  const { displayPrice, priceMicros } = regularPhase;
  return { planId, displayPrice, priceMicros, trialPeriod: parseTrialPeriod(offer) };
}

export function isGrantable({ state, isVerified }: NativePurchase): boolean {
  return state === 'purchased' && isVerified;
}

/** Throws when only unverified purchases exist: that neither grants a plan nor proves a lapse. */
export function toEntitlement(purchases: NativePurchase[]): Entitlement {
  for (const planId of PLANS_BY_PRECEDENCE) {
    const purchase = purchases
      .filter(isGrantable)
      .find(({ productId }) => productId === PRODUCT_IDS[planId]);
    if (!purchase) continue;
    const expiresAt = purchase.expiresAtMs ? new Date(purchase.expiresAtMs).toISOString() : null;
    return { tier: 'pro', source: planId, expiresAt };
  }
  const unverified = purchases.find(
    ({ state, isVerified }) => state === 'purchased' && !isVerified,
  );
  if (unverified) throw new Error(`Purchase of productId ${unverified.productId} is unverified`);
  return FREE_ENTITLEMENT;
}
