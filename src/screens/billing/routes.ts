import type { PaidFeature } from '@/domain/entitlement/tierRules';
import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type BillingRoutes = {
  Paywall: { feature?: PaidFeature } | undefined;
  Subscription: undefined;
  PrivacyPolicy: undefined;
  Terms: undefined;
};

export const billingScreens: ScreenLoaders<BillingRoutes> = {
  Paywall: () => require('./Paywall.screen').PaywallScreen,
  Subscription: () => require('./Subscription.screen').SubscriptionScreen,
  PrivacyPolicy: () => require('./PrivacyPolicy.screen').PrivacyPolicyScreen,
  Terms: () => require('./Terms.screen').TermsScreen,
};
