import type { BillingProduct } from '@/domain/entitlement/billingProduct';
import type { Entitlement, PlanId } from '@/domain/entitlement/entitlement';
import { UserError } from '@/domain/UserError';
import type { PurchaseResult } from '@/platform/billing';

import { applyCompoundLocks } from './compoundLock.service';
import type { ServiceContext } from './context';
import { getEntitlement, storedEntitlement } from './entitlement.service';

type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled';

async function callStore<Result>({ billing }: ServiceContext, request: () => Promise<Result>) {
  try {
    return await request();
  } catch (cause) {
    throw new UserError('The store request failed', {
      code: 'storeUnavailable',
      userMessage: `Vialnote could not reach ${billing.storeName}, or it declined. Check your connection and store account.`,
      cause,
    });
  }
}

function isSameEntitlement(first: Entitlement, second: Entitlement): boolean {
  if (first.tier === 'free' || second.tier === 'free') return first.tier === second.tier;
  return first.source === second.source && first.expiresAt === second.expiresAt;
}

export function saveEntitlement(context: ServiceContext, entitlement: Entitlement): void {
  storedEntitlement.write(context, entitlement);
  applyCompoundLocks(context);
}

async function fetchEntitlement({ billing }: ServiceContext, cached: Entitlement) {
  const answer = await billing.getEntitlement();
  if (answer.tier === 'pro' || cached.tier === 'free') return answer;
  // Offline, both stores answer from a cache that can lack the latest renewal. A lapse counts only
  // after a product query, which needs the network, has succeeded.
  await billing.getProducts();
  return billing.getEntitlement();
}

/** Returns whether the cached entitlement changed. A failed check changes nothing. */
export async function refreshEntitlement(context: ServiceContext): Promise<boolean> {
  const cached = getEntitlement(context);
  const answer = await fetchEntitlement(context, cached).catch(() => cached);
  // A purchase that completed during the check is newer than its answer.
  const isSuperseded = !isSameEntitlement(cached, getEntitlement(context));
  if (isSuperseded || isSameEntitlement(cached, answer)) return false;
  saveEntitlement(context, answer);
  return true;
}

export function listProducts(context: ServiceContext): Promise<BillingProduct[]> {
  return callStore(context, () => context.billing.getProducts());
}

export async function purchasePlan(
  context: ServiceContext,
  planId: PlanId,
): Promise<PurchaseResult['outcome']> {
  const result = await callStore(context, () => context.billing.purchase(planId));
  if (result.outcome === 'purchased') saveEntitlement(context, result.entitlement);
  return result.outcome;
}

/** Restoring only ever raises the tier; a lapse is left to `refreshEntitlement`. */
export async function restorePurchases(context: ServiceContext): Promise<RestoreOutcome> {
  const entitlement = await callStore(context, () => context.billing.restore());
  if (entitlement === null) return 'cancelled';
  if (entitlement.tier === 'free') return 'nothingToRestore';
  saveEntitlement(context, entitlement);
  return 'restored';
}

export function openSubscriptionManagement(context: ServiceContext): Promise<void> {
  return callStore(context, () => context.billing.openSubscriptionManagement());
}
