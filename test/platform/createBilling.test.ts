import { Linking, Platform } from 'react-native';

import { createBilling } from '@/platform/phone/createBilling';

import type { NativeOffer, NativePurchase } from '../../modules/store-billing';

const mockNativeModule = {
  getOffers: jest.fn(),
  getPurchases: jest.fn(),
  purchase: jest.fn(),
  addListener: jest.fn(),
  syncPurchases: jest.fn(),
  showManageSubscriptions: jest.fn(),
  setLicenseKey: jest.fn(),
  acknowledgePurchase: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));
jest.mock('expo-application', () => ({ applicationId: 'app.example' }));

const YEARLY = 'vialnote.pro.yearly';
const LIFETIME = 'vialnote.pro.lifetime';
const REGULAR_PHASE = { priceMicros: 39_990_000, displayPrice: '39,99 €', period: 'P1Y' };
const BASE_OFFER: NativeOffer = { productId: YEARLY, offerToken: 'base', phases: [REGULAR_PHASE] };
const TRIAL_OFFER: NativeOffer = {
  productId: YEARLY,
  offerToken: 'trial',
  phases: [{ priceMicros: 0, displayPrice: 'Free', period: 'P14D' }, REGULAR_PHASE],
};
const DISCOUNT_OFFER: NativeOffer = {
  productId: YEARLY,
  offerToken: 'discount',
  phases: [{ priceMicros: 9_990_000, displayPrice: '9,99 €', period: 'P1Y' }, REGULAR_PHASE],
};

function buildPurchase(overrides: Partial<NativePurchase> = {}): NativePurchase {
  return { productId: YEARLY, state: 'purchased', isVerified: true, ...overrides };
}

function completePurchaseWith(overrides?: Partial<NativePurchase>) {
  const purchases = [buildPurchase(overrides)];
  mockNativeModule.purchase.mockResolvedValue({ outcome: 'completed', purchases });
}

beforeEach(() => {
  Object.values(mockNativeModule).forEach((method) => method.mockReset());
  process.env.EXPO_PUBLIC_PLAY_LICENSE_KEY = 'license-key';
  mockNativeModule.getOffers.mockResolvedValue([DISCOUNT_OFFER, BASE_OFFER, TRIAL_OFFER]);
});

describe('getProducts', () => {
  it("returns the store's regular price with the trial", async () => {
    expect(await createBilling().getProducts()).toEqual([
      {
        planId: 'yearly',
        displayPrice: '39,99 €',
        priceMicros: 39_990_000,
        trialPeriod: { count: 14, unit: 'day' },
      },
    ]);
  });

  it('returns no trial to an ineligible user', async () => {
    mockNativeModule.getOffers.mockResolvedValue([DISCOUNT_OFFER, BASE_OFFER]);
    expect(await createBilling().getProducts()).toMatchObject([{ trialPeriod: null }]);
  });

  it('rejects when the store returns no product', async () => {
    mockNativeModule.getOffers.mockResolvedValue([]);
    await expect(createBilling().getProducts()).rejects.toThrow('no offer');
  });
});

describe('getEntitlement', () => {
  it.each<[string, NativePurchase[], object]>([
    ['no purchase', [], { tier: 'free' }],
    ['a pending purchase', [buildPurchase({ state: 'pending' })], { tier: 'free' }],
    ['a suspended subscription', [buildPurchase({ state: 'suspended' })], { tier: 'free' }],
    ['an unknown product', [buildPurchase({ productId: 'other' })], { tier: 'free' }],
    [
      'a subscription in its grace period',
      [buildPurchase({ expiresAtMs: Date.UTC(2020, 0, 1) })],
      { tier: 'pro', source: 'yearly', expiresAt: '2020-01-01T00:00:00.000Z' },
    ],
    [
      'lifetime beside a subscription',
      [buildPurchase(), buildPurchase({ productId: LIFETIME })],
      { tier: 'pro', source: 'lifetime', expiresAt: null },
    ],
  ])('maps %s', async (_description, purchases, expectedEntitlement) => {
    mockNativeModule.getPurchases.mockResolvedValue(purchases);
    expect(await createBilling().getEntitlement()).toEqual(expectedEntitlement);
  });

  it('treats an unverified purchase as a failed check', async () => {
    mockNativeModule.getPurchases.mockResolvedValue([buildPurchase({ isVerified: false })]);
    await expect(createBilling().getEntitlement()).rejects.toThrow('unverified');
  });
});

describe('purchase', () => {
  it('grants a verified, completed purchase', async () => {
    completePurchaseWith();
    expect(await createBilling().purchase('yearly')).toMatchObject({
      outcome: 'purchased',
      entitlement: { source: 'yearly' },
    });
  });

  it.each(['cancelled', 'pending'])('passes on the outcome %s', async (outcome) => {
    mockNativeModule.purchase.mockResolvedValue({ outcome });
    expect(await createBilling().purchase('yearly')).toEqual({ outcome });
  });

  it('reports a completed flow with a delayed payment as pending', async () => {
    completePurchaseWith({ state: 'pending' });
    expect(await createBilling().purchase('yearly')).toEqual({ outcome: 'pending' });
  });

  it('rejects an unverified purchase', async () => {
    completePurchaseWith({ isVerified: false });
    await expect(createBilling().purchase('yearly')).rejects.toThrow('unverified');
  });

  it('queries the purchases when the product is already owned', async () => {
    mockNativeModule.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });
    mockNativeModule.getPurchases.mockResolvedValue([buildPurchase()]);
    expect(await createBilling().purchase('yearly')).toMatchObject({ outcome: 'purchased' });
  });
});

if (Platform.OS === 'ios') {
  describe('on the App Store', () => {
    it('syncs the account before it restores', async () => {
      mockNativeModule.syncPurchases.mockImplementation(async () => {
        mockNativeModule.getPurchases.mockResolvedValue([buildPurchase()]);
        return true;
      });
      expect(await createBilling().restore()).toMatchObject({ tier: 'pro' });
    });

    it('restores nothing when the account prompt is dismissed', async () => {
      mockNativeModule.syncPurchases.mockResolvedValue(false);
      expect(await createBilling().restore()).toBeNull();
    });
  });
} else {
  describe('on Google Play', () => {
    it('buys the offer that the paywall showed', async () => {
      completePurchaseWith();
      await createBilling().purchase('yearly');
      expect(mockNativeModule.purchase).toHaveBeenCalledWith(YEARLY, 'trial');
    });

    it('acknowledges only verified, completed purchases', async () => {
      mockNativeModule.getPurchases.mockResolvedValue([
        buildPurchase({ unacknowledgedToken: 'completed' }),
        buildPurchase({ unacknowledgedToken: 'pending', state: 'pending' }),
        buildPurchase({ unacknowledgedToken: 'unverified', isVerified: false }),
        buildPurchase({ unacknowledgedToken: null }),
      ]);
      await createBilling().getEntitlement();
      expect(mockNativeModule.acknowledgePurchase.mock.calls).toEqual([['completed']]);
    });

    it('grants a purchase whose acknowledgement failed', async () => {
      completePurchaseWith({ unacknowledgedToken: 'token' });
      mockNativeModule.acknowledgePurchase.mockRejectedValue(new Error('NETWORK_ERROR'));
      expect(await createBilling().purchase('yearly')).toMatchObject({ outcome: 'purchased' });
    });

    it('sells nothing without a license key', async () => {
      delete process.env.EXPO_PUBLIC_PLAY_LICENSE_KEY;
      await expect(createBilling().purchase('yearly')).rejects.toThrow('PLAY_LICENSE_KEY');
      expect(mockNativeModule.purchase).not.toHaveBeenCalled();
    });

    it("opens the app's page in the subscription centre", async () => {
      const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
      await createBilling().openSubscriptionManagement();
      expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('?package=app.example'));
    });
  });
}
