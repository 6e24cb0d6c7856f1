import { purchasePlan, refreshEntitlement, restorePurchases } from '@/services/billing.service';
import { getEntitlement } from '@/services/entitlement.service';

import { createTestContext, type TestContext } from '../support/createTestContext';
import { grantPaidTier } from '../support/setTier';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('purchasePlan', () => {
  it.each(['monthly', 'yearly', 'lifetime'] as const)('caches a %s purchase', async (planId) => {
    expect(await purchasePlan(context, planId)).toBe('purchased');
    expect(getEntitlement(context)).toMatchObject({ tier: 'pro', source: planId });
  });

  it.each(['cancelled', 'pending'] as const)('grants nothing when %s', async (mode) => {
    context.billing.setMode(mode);
    expect(await purchasePlan(context, 'yearly')).toBe(mode);
    expect(getEntitlement(context).tier).toBe('free');
  });

  it('names the store when it is unreachable', async () => {
    context.billing.setMode('unreachable');
    await expect(purchasePlan(context, 'yearly')).rejects.toMatchObject({
      code: 'storeUnavailable',
      userMessage: expect.stringContaining('the App Store'),
    });
  });
});

describe('refreshEntitlement', () => {
  it('lowers the tier after a successful answer', async () => {
    grantPaidTier(context, 'monthly');
    context.billing.setOwnedPlan(null);
    expect(await refreshEntitlement(context)).toBe(true);
    expect(getEntitlement(context).tier).toBe('free');
  });

  it('keeps an expired entitlement while the store is unreachable', async () => {
    grantPaidTier(context, 'monthly');
    context.clock.setNow('2028-01-01T00:00:00');
    context.billing.setMode('unreachable');
    expect(await refreshEntitlement(context)).toBe(false);
    expect(getEntitlement(context).tier).toBe('pro');
  });

  it("does not trust an empty answer from the store's offline cache", async () => {
    grantPaidTier(context, 'monthly');
    context.billing.setOwnedPlan(null);
    jest.spyOn(context.billing, 'getProducts').mockRejectedValue(new Error('offline'));
    await refreshEntitlement(context);
    expect(getEntitlement(context).tier).toBe('pro');
  });

  it('discards an answer that is older than a purchase', async () => {
    jest.spyOn(context.billing, 'getEntitlement').mockImplementationOnce(async () => {
      await purchasePlan(context, 'lifetime');
      return { tier: 'pro', source: 'monthly', expiresAt: null };
    });
    await refreshEntitlement(context);
    expect(getEntitlement(context)).toMatchObject({ source: 'lifetime' });
  });

  it('reports no change for an equal answer', async () => {
    grantPaidTier(context, 'yearly');
    expect(await refreshEntitlement(context)).toBe(false);
  });
});

describe('restorePurchases', () => {
  it("grants the store account's plan", async () => {
    context.billing.setOwnedPlan('lifetime');
    expect(await restorePurchases(context)).toBe('restored');
    expect(getEntitlement(context).tier).toBe('pro');
  });

  it('reports an account without purchases', async () => {
    expect(await restorePurchases(context)).toBe('nothingToRestore');
  });

  it('reports a dismissed account prompt', async () => {
    context.billing.setMode('cancelled');
    expect(await restorePurchases(context)).toBe('cancelled');
  });
});
