import {
  entitlementSchema,
  FREE_ENTITLEMENT,
  type Entitlement,
} from '@/domain/entitlement/entitlement';
import {
  findMissingFeature,
  type PaidFeature,
  type TierRequest,
} from '@/domain/entitlement/tierRules';
import { UserError } from '@/domain/UserError';

import type { ServiceContext } from './context';
import { defineStoredValue } from './storedValue';

export const storedEntitlement = defineStoredValue(
  'entitlement',
  entitlementSchema.default(FREE_ENTITLEMENT),
);

const UPGRADE_MESSAGES: Record<PaidFeature, string> = {
  multipleCompounds: 'The free plan covers one compound. Get Vialnote Pro to track more.',
  advancedSchedules: 'Intervals, cycles and fixed runs are part of Vialnote Pro.',
  inventory: 'Inventory is part of Vialnote Pro.',
  labs: 'Labs are part of Vialnote Pro.',
  advisor: 'The advisor is part of Vialnote Pro.',
  sync: 'Sync is part of Vialnote Pro.',
};

/** The last successful answer of the store. Reading it never contacts the store. */
export function getEntitlement(context: ServiceContext): Entitlement {
  return storedEntitlement.read(context);
}

export function isFeatureAllowed(context: ServiceContext, request: TierRequest): boolean {
  return findMissingFeature(getEntitlement(context).tier, request) === null;
}

/** `details.feature` is the feature that the paywall leads with. */
export function createUpgradeRequiredError(
  feature: PaidFeature,
  userMessage = UPGRADE_MESSAGES[feature],
): UserError {
  return new UserError(`feature ${feature} requires tier pro`, {
    code: 'upgradeRequired',
    userMessage,
    details: { feature },
  });
}

export function assertFeatureAllowed(context: ServiceContext, request: TierRequest): void {
  const missingFeature = findMissingFeature(getEntitlement(context).tier, request);
  if (missingFeature) throw createUpgradeRequiredError(missingFeature);
}
