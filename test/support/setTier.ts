import type { PlanId } from '@/domain/entitlement/entitlement';
import { saveEntitlement } from '@/services/billing.service';
import type { ServiceContext } from '@/services/context';

import type { FakeBilling } from '../../dev/fakes/FakeBilling';

function setOwnedPlan(context: ServiceContext, planId: PlanId | null): void {
  saveEntitlement(context, (context.billing as FakeBilling).setOwnedPlan(planId));
}

/** Sets both the fake store's account and the app's cache, so that a later check agrees. */
export function grantPaidTier(context: ServiceContext, planId: PlanId = 'lifetime'): void {
  setOwnedPlan(context, planId);
}

/** Locks every compound except the most recently dosed one. */
export function lapsePaidTier(context: ServiceContext): void {
  setOwnedPlan(context, null);
}
