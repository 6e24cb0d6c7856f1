import type { BillingProduct } from '@/domain/entitlement/billingProduct';
import type { Entitlement, PlanId } from '@/domain/entitlement/entitlement';

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  /** Waits for a parent's approval or a delayed payment. The listener reports its completion. */
  | { outcome: 'pending' }
  | { outcome: 'cancelled' };

/** The app store. A method rejects when the store is unreachable or refuses the request. */
export interface Billing {
  /** For display: "the App Store" or "Google Play". */
  readonly storeName: string;
  getProducts(): Promise<BillingProduct[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** May prompt for the store account. Resolves with null when the user dismisses the prompt. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports that purchases have changed outside of `purchase`. Returns a function that removes it. */
  addListener(listener: () => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}
