import { FREE_ENTITLEMENT } from '@/domain/entitlement/entitlement';
import { applyCompoundLocks } from '@/services/compoundLock.service';
import type { ServiceContext } from '@/services/context';
import { storedEntitlement } from '@/services/entitlement.service';

export function grantPaidTier(context: ServiceContext): void {
  storedEntitlement.write(context, { tier: 'pro', source: 'lifetime', expiresAt: null });
  applyCompoundLocks(context);
}

/** Locks every compound except the most recently dosed one. */
export function lapsePaidTier(context: ServiceContext): void {
  storedEntitlement.write(context, FREE_ENTITLEMENT);
  applyCompoundLocks(context);
}
