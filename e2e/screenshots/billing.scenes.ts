import type { Page } from 'playwright-core';

import type { PaidFeature } from '@/domain/entitlement/tierRules';

import type { FakeBillingMode } from '../../dev/fakes/FakeBilling';
import { navigateTo, pressButton } from '../support/openApp';
import type { Scene } from '../support/scene';

function setStoreMode(page: Page, mode: FakeBillingMode) {
  return page.evaluate((value) => vialnoteDev.adapters.billing.setMode(value), mode);
}

function openPaywall(page: Page, feature?: PaidFeature) {
  return navigateTo(page, 'Paywall', { feature });
}

async function openPaywallInMode(page: Page, mode: FakeBillingMode) {
  await setStoreMode(page, mode);
  await openPaywall(page, 'labs');
}

async function purchaseInMode(page: Page, mode: FakeBillingMode) {
  await openPaywall(page, 'inventory');
  await page.getByRole('radio', { name: /Yearly/ }).waitFor();
  await setStoreMode(page, mode);
  await pressButton(page, 'Start free trial');
}

async function lapseSubscription(page: Page) {
  await page.evaluate(() => {
    vialnoteDev.adapters.billing.setOwnedPlan(null);
    vialnoteDev.adapters.billing.notifyListeners();
  });
  await page.getByText(/Reminders have stopped/).waitFor();
}

export default [
  { name: 'paywall', isMain: true, prepare: (page) => openPaywall(page, 'multipleCompounds') },
  { name: 'paywall-loading', prepare: (page) => openPaywallInMode(page, 'slow') },
  { name: 'paywall-unreachable', prepare: (page) => openPaywallInMode(page, 'unreachable') },
  { name: 'paywall-slow', prepare: (page) => purchaseInMode(page, 'slow') },
  { name: 'paywall-pending', prepare: (page) => purchaseInMode(page, 'pending') },
  { name: 'paywall-cancelled', prepare: (page) => purchaseInMode(page, 'cancelled') },
  { name: 'paywall-failed', prepare: (page) => purchaseInMode(page, 'unreachable') },
  { name: 'paywall-success', prepare: (page) => purchaseInMode(page, 'normal') },
  {
    name: 'paywall-nothing-to-restore',
    async prepare(page) {
      await openPaywall(page, 'advisor');
      await pressButton(page, 'Restore');
    },
  },
  { name: 'paywall-subscriber', isPaid: true, prepare: openPaywall },
  { name: 'subscription-free', isMain: true, prepare: (page) => navigateTo(page, 'Subscription') },
  { name: 'subscription-paid', isPaid: true, prepare: (page) => navigateTo(page, 'Subscription') },
  {
    name: 'subscription-lapsed',
    data: 'stack',
    height: 1_200,
    async prepare(page) {
      await lapseSubscription(page);
      await navigateTo(page, 'Subscription');
    },
  },
  { name: 'lapse-today', data: 'stack', prepare: lapseSubscription },
  {
    name: 'lapse-chooser',
    data: 'stack',
    async prepare(page) {
      await lapseSubscription(page);
      await pressButton(page, 'Choose or unlock');
    },
  },
  { name: 'legal-privacy', prepare: (page) => navigateTo(page, 'PrivacyPolicy') },
  { name: 'legal-terms', prepare: (page) => navigateTo(page, 'Terms') },
] satisfies Scene[];
