import type { BillingProduct } from '@/domain/entitlement/billingProduct';
import { FREE_ENTITLEMENT, type Entitlement, type PlanId } from '@/domain/entitlement/entitlement';
import { DAY_MS } from '@/domain/time/durations';
import type { Billing, PurchaseResult } from '@/platform/billing';
import type { Clock } from '@/platform/clock';
import type { KeyValueStore } from '@/platform/keyValueStore';

import { FakeKeyValueStore } from './FakeKeyValueStore';

export const FAKE_BILLING_MODES = [
  'normal',
  'cancelled',
  'pending',
  'unreachable',
  'slow',
] as const;
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

const PRODUCTS: BillingProduct[] = [
  { planId: 'monthly', displayPrice: '$4.99', priceMicros: 4_990_000, trialPeriod: null },
  {
    planId: 'yearly',
    displayPrice: '$34.99',
    priceMicros: 34_990_000,
    trialPeriod: { count: 1, unit: 'week' },
  },
  { planId: 'lifetime', displayPrice: '$79.99', priceMicros: 79_990_000, trialPeriod: null },
];

const PERIOD_DAYS = { monthly: 30, yearly: 365 };
const ACCOUNT_KEY = 'fakeBillingAccount';

interface StoreAccount {
  entitlement: Entitlement;
  isTrialEligible: boolean;
}

/** A store with fixed products that grants a purchase at once, unless a mode forces otherwise. */
export class FakeBilling implements Billing {
  readonly storeName = 'the App Store';
  managementOpenCount = 0;
  pendingPlanId: PlanId | null = null;
  private mode: FakeBillingMode = 'normal';
  private blockedCalls: (() => void)[] = [];
  private readonly listeners = new Set<() => void>();

  /** A persistent `accountStore` keeps the purchase across restarts, as a real store does. */
  constructor(
    private readonly clock: Clock,
    private readonly accountStore: KeyValueStore = new FakeKeyValueStore(),
  ) {}

  getMode() {
    return this.mode;
  }

  /** In `slow` mode every call blocks until another mode is set. */
  setMode(mode: FakeBillingMode) {
    this.mode = mode;
    if (mode === 'slow') return;
    for (const unblock of this.blockedCalls.splice(0)) unblock();
  }

  /** Changes what the store account owns, without telling the app. Null is a lapse. */
  setOwnedPlan(planId: PlanId | null): Entitlement {
    const isSubscription = planId === 'monthly' || planId === 'yearly';
    const expiresAt = isSubscription
      ? new Date(this.clock.getNow().getTime() + PERIOD_DAYS[planId] * DAY_MS).toISOString()
      : null;
    const account: StoreAccount = {
      entitlement: planId ? { tier: 'pro', source: planId, expiresAt } : FREE_ENTITLEMENT,
      isTrialEligible: this.readAccount().isTrialEligible && !isSubscription,
    };
    this.accountStore.setString(ACCOUNT_KEY, JSON.stringify(account));
    return account.entitlement;
  }

  notifyListeners() {
    for (const listener of this.listeners) listener();
  }

  approvePendingPurchase() {
    if (!this.pendingPlanId) throw new Error('pendingPlanId is null; no purchase is pending');
    this.setOwnedPlan(this.pendingPlanId);
    this.pendingPlanId = null;
    this.notifyListeners();
  }

  async getProducts() {
    await this.connect();
    const { isTrialEligible } = this.readAccount();
    return PRODUCTS.map((product) =>
      isTrialEligible ? product : { ...product, trialPeriod: null },
    );
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    await this.connect();
    if (this.mode === 'cancelled') return { outcome: 'cancelled' };
    if (this.mode === 'pending') {
      this.pendingPlanId = planId;
      return { outcome: 'pending' };
    }
    return { outcome: 'purchased', entitlement: this.setOwnedPlan(planId) };
  }

  async restore() {
    await this.connect();
    return this.mode === 'cancelled' ? null : this.readAccount().entitlement;
  }

  async getEntitlement() {
    await this.connect();
    return this.readAccount().entitlement;
  }

  addListener(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async openSubscriptionManagement() {
    await this.connect();
    this.managementOpenCount += 1;
  }

  private readAccount(): StoreAccount {
    const json = this.accountStore.getString(ACCOUNT_KEY);
    return json ? JSON.parse(json) : { entitlement: FREE_ENTITLEMENT, isTrialEligible: true };
  }

  private async connect() {
    if (this.mode === 'slow') await new Promise<void>((resolve) => this.blockedCalls.push(resolve));
    if (this.mode === 'unreachable') throw new Error('FakeBilling mode is unreachable');
  }
}
