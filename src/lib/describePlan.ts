import type { BillingProduct, TrialPeriod } from '@/domain/entitlement/billingProduct';
import type { PlanId } from '@/domain/entitlement/entitlement';

import { formatCount } from './formatText';

export const PLAN_LABELS: Record<PlanId, string> = {
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};

export const PRICE_PERIODS: Record<PlanId, string> = {
  monthly: 'a month',
  yearly: 'a year',
  lifetime: 'once',
};

/** "7 days", "1 month" */
export function formatTrialPeriod({ count, unit }: TrialPeriod): string {
  return unit === 'week' ? formatCount(count * 7, 'day') : formatCount(count, unit);
}

export function getPurchaseLabel({ planId, trialPeriod }: BillingProduct): string {
  if (planId === 'lifetime') return 'Buy lifetime';
  return trialPeriod ? 'Start free trial' : 'Subscribe';
}

/** What the user will be charged, shown next to the purchase button. */
export function describeCharge({ planId, displayPrice, trialPeriod }: BillingProduct): string {
  if (planId === 'lifetime') return `One payment of ${displayPrice}. No renewal.`;
  const price = `${displayPrice} ${PRICE_PERIODS[planId]} until you cancel`;
  return trialPeriod ? `${formatTrialPeriod(trialPeriod)} free, then ${price}.` : `${price}.`;
}

export function describePurchaseTerms(planId: PlanId, storeName: string): string {
  const renewal =
    planId === 'lifetime'
      ? `Buying lifetime does not cancel a subscription; cancel that in ${storeName}.`
      : `Renews automatically unless you cancel in ${storeName} at least 24 hours before the trial or period ends.`;
  return `${renewal} A purchase does not carry over between iPhone and Android. The advisor and reading labs from a photo or PDF need your own AI provider, which is not included.`;
}
