import { act, screen } from '@testing-library/react-native';

import { getEntitlement } from '@/services/entitlement.service';

import type { TestContext } from '../support/createTestContext';
import { flushUpdates, navigateTo, press, renderApp } from '../support/renderApp';
import { grantPaidTier } from '../support/setTier';

async function openPaywall(seed?: (context: TestContext) => unknown) {
  const { context } = await renderApp({ seed });
  await navigateTo('Paywall', { feature: 'labs' });
  return context;
}

async function expectPaywallClosed() {
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Vialnote Pro' })).toBeNull();
}

describe('paywall', () => {
  it("leads with the tapped feature and the store's prices", async () => {
    await openPaywall();
    expect(screen.getByRole('heading', { name: 'See your labs over time' })).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: /\$34\.99/, checked: true })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /\$4\.99/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /\$79\.99/ })).toBeOnTheScreen();
    expect(screen.getByText('7 days free, then $34.99 a year until you cancel.')).toBeOnTheScreen();
  });

  it('offers no trial to a former subscriber', async () => {
    await openPaywall(({ billing }) => {
      billing.setOwnedPlan('monthly');
      billing.setOwnedPlan(null);
    });
    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/days free/)).toBeNull();
  });

  it('buys the selected plan and returns', async () => {
    const context = await openPaywall();
    await press(/Lifetime/, 'radio');
    await press('Buy lifetime');
    await expectPaywallClosed();
    expect(screen.getByText('Vialnote Pro is unlocked')).toBeOnTheScreen();
    expect(getEntitlement(context)).toMatchObject({ source: 'lifetime' });
  });

  it('says that a cancelled purchase charged nothing', async () => {
    await openPaywall(({ billing }) => billing.setMode('cancelled'));
    await press('Start free trial');
    expect(await screen.findByText('You have not been charged.')).toBeOnTheScreen();
  });

  it('unlocks a pending purchase when it is approved', async () => {
    const context = await openPaywall(({ billing }) => billing.setMode('pending'));
    await press('Start free trial');
    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
    expect(getEntitlement(context).tier).toBe('free');

    act(() => context.billing.approvePendingPurchase());
    await expectPaywallClosed();
    expect(getEntitlement(context).tier).toBe('pro');
  });

  it('loads the plans on Retry after the store was unreachable', async () => {
    const context = await openPaywall(({ billing }) => billing.setMode('unreachable'));
    expect(await screen.findByText('Plans could not be loaded')).toBeOnTheScreen();
    context.billing.setMode('normal');
    await press('Retry');
    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
  });

  it('repeats a failed purchase on Retry', async () => {
    const context = await openPaywall();
    await press(/Monthly/, 'radio');
    context.billing.setMode('unreachable');
    await press('Subscribe');
    context.billing.setMode('normal');
    await press('Retry');
    expect(getEntitlement(context)).toMatchObject({ source: 'monthly' });
  });

  it('withdraws Retry when another plan is selected', async () => {
    const context = await openPaywall();
    await press(/Lifetime/, 'radio');
    context.billing.setMode('unreachable');
    await press('Buy lifetime');
    await screen.findByRole('button', { name: 'Retry' });
    await press(/Monthly/, 'radio');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('offers no second purchase while one is pending', async () => {
    await openPaywall(({ billing }) => billing.setMode('pending'));
    await press('Start free trial');
    await screen.findByText('Waiting for approval');
    expect(screen.queryByRole('button', { name: 'Start free trial' })).toBeNull();
  });

  it('closes on Cancel while the plans are loading', async () => {
    await openPaywall(({ billing }) => billing.setMode('slow'));
    await press('Cancel');
    await expectPaywallClosed();
  });

  it('grants a slow purchase that completes after the user has left', async () => {
    const context = await openPaywall();
    await screen.findByRole('button', { name: 'Start free trial' });
    context.billing.setMode('slow');
    await press('Start free trial');
    await press('Cancel');
    expect(screen.getByText('Stopped waiting')).toBeOnTheScreen();
    await press('Close');

    context.billing.setMode('normal');
    await flushUpdates();
    await navigateTo('Subscription');
    expect(await screen.findByText(/^Yearly/)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();
    await press('Restore');
    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('returns after a successful restore', async () => {
    const context = await openPaywall();
    context.billing.setOwnedPlan('lifetime');
    await press('Restore');
    await expectPaywallClosed();
  });

  it.each(['Terms of use', 'Privacy policy'])('opens %s', async (title) => {
    await openPaywall();
    await press(title);
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('subscription settings', () => {
  async function openSubscription() {
    const { context } = await renderApp({ seed: (seeded) => grantPaidTier(seeded, 'monthly') });
    await navigateTo('Subscription');
    return context;
  }

  it("shows the plan and opens the store's management page", async () => {
    const context = await openSubscription();
    expect(screen.getByText('Monthly · renews or ends 3 Feb')).toBeOnTheScreen();
    await press(/Manage subscription/);
    expect(context.billing.managementOpenCount).toBe(1);
  });

  it('keeps the plan when a restore fails', async () => {
    const context = await openSubscription();
    context.billing.setMode('unreachable');
    await press(/Restore purchases/);
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('Vialnote Pro')).toBeOnTheScreen();
  });

  it('offers a subscriber only lifetime, and then says to cancel the subscription', async () => {
    await openSubscription();
    await press(/Switch to lifetime/);
    expect(await screen.findAllByRole('radio')).toHaveLength(1);
    await press('Buy lifetime');
    expect(await screen.findByText(/Cancel your subscription in the App Store/)).toBeOnTheScreen();
  });
});
