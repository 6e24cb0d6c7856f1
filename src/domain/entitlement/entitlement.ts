import { z } from 'zod/v3';

export const PLAN_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const entitlementSchema = z.discriminatedUnion('tier', [
  z.object({ tier: z.literal('free') }),
  z.object({
    tier: z.literal('pro'),
    source: z.enum(PLAN_IDS),
    /**
     * End of the paid period, for display only: it has already passed during a grace period.
     * Null for lifetime and on Google Play, which does not report it.
     */
    expiresAt: z.string().nullable(),
  }),
]);

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Tier = Entitlement['tier'];

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free' };
