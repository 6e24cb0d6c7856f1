import { applicationId } from 'expo-application';
import { Linking, Platform } from 'react-native';

import { PLAN_IDS } from '@/domain/entitlement/entitlement';

import {
  requireStoreBilling,
  type AppStoreModule,
  type NativeOffer,
  type NativePurchase,
  type NativePurchaseResult,
  type PlayStoreModule,
} from '../../../modules/store-billing';
import type { Billing } from '../billing';
import {
  isGrantable,
  PRODUCT_IDS,
  selectOffer,
  toBillingProduct,
  toEntitlement,
} from './storeRecords';

/** The calls that differ between the two stores. */
interface StoreClient {
  storeName: string;
  getModule(): AppStoreModule | PlayStoreModule;
  purchase(offer: NativeOffer): Promise<NativePurchaseResult>;
  acknowledge?(purchaseToken: string): Promise<void>;
  /** Resolves with false when the user dismisses the account prompt. */
  syncPurchases?(): Promise<boolean>;
  openSubscriptionManagement(): Promise<void>;
}

function createAppStoreClient(): StoreClient {
  const storeKit = requireStoreBilling<AppStoreModule>();
  return {
    storeName: 'the App Store',
    getModule: () => storeKit,
    purchase: ({ productId }) => storeKit.purchase(productId),
    syncPurchases: () => storeKit.syncPurchases(),
    openSubscriptionManagement: () => storeKit.showManageSubscriptions(),
  };
}

function createPlayStoreClient(): StoreClient {
  const play = requireStoreBilling<PlayStoreModule>();
  return {
    storeName: 'Google Play',
    getModule() {
      // Without the key no purchase could be verified, so nothing may be offered for sale.
      const licenseKey = process.env.EXPO_PUBLIC_PLAY_LICENSE_KEY;
      if (!licenseKey) throw new Error('EXPO_PUBLIC_PLAY_LICENSE_KEY was not set at build time');
      play.setLicenseKey(licenseKey);
      return play;
    },
    purchase: ({ productId, offerToken }) => play.purchase(productId, offerToken ?? null),
    acknowledge: (purchaseToken) => play.acknowledgePurchase(purchaseToken),
    openSubscriptionManagement: () =>
      Linking.openURL(
        `https://play.google.com/store/account/subscriptions?package=${applicationId}`,
      ),
  };
}

export function createBilling(): Billing {
  const store = Platform.OS === 'ios' ? createAppStoreClient() : createPlayStoreClient();

  async function grantPurchases(purchases: NativePurchase[]) {
    // Play refunds a purchase that is unacknowledged after 3 days. A failed acknowledgement must
    // not withhold a paid plan; every later check repeats it.
    await Promise.allSettled(
      purchases
        .filter(isGrantable)
        .map(
          ({ unacknowledgedToken }) =>
            unacknowledgedToken && store.acknowledge?.(unacknowledgedToken),
        ),
    );
    return toEntitlement(purchases);
  }

  const getOffers = () => store.getModule().getOffers(Object.values(PRODUCT_IDS));
  const getPurchases = () => store.getModule().getPurchases();
  const getEntitlement = async () => grantPurchases(await getPurchases());

  return {
    storeName: store.storeName,
    getEntitlement,
    openSubscriptionManagement: store.openSubscriptionManagement,

    async getProducts() {
      const offers = await getOffers();
      const products = PLAN_IDS.flatMap((planId) => toBillingProduct(offers, planId) ?? []);
      if (products.length === 0) throw new Error('The store returned no offer for PRODUCT_IDS');
      return products;
    },

    async purchase(planId) {
      // An offer token is valid only when it comes from a recent query.
      const offer = selectOffer(await getOffers(), planId);
      if (!offer) throw new Error(`The store returned no offer for planId ${planId}`);
      const result = await store.purchase(offer);
      if (result.outcome === 'cancelled') return { outcome: 'cancelled' };
      if (result.outcome === 'pending') return { outcome: 'pending' };

      const purchases = result.outcome === 'completed' ? result.purchases : await getPurchases();
      const isPending = purchases.some(
        ({ productId, state }) => productId === offer.productId && state === 'pending',
      );
      if (isPending) return { outcome: 'pending' };
      const entitlement = await grantPurchases(purchases);
      if (entitlement.tier === 'free') throw new Error(`Buying planId ${planId} granted nothing`);
      return { outcome: 'purchased', entitlement };
    },

    async restore() {
      const isCancelled = (await store.syncPurchases?.()) === false;
      return isCancelled ? null : getEntitlement();
    },

    addListener(listener) {
      const subscription = requireStoreBilling().addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
