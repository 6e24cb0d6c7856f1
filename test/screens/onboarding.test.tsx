import { screen } from '@testing-library/react-native';

import { getPreferences } from '@/services/preferences.service';

import { mockBackButton } from '../support/mockBackButton';
import { press, renderApp } from '../support/renderApp';

async function renderFreshInstall(seed?) {
  const { context } = await renderApp({
    hasCompletedOnboarding: false,
    seed(context) {
      context.notifications.permission = 'undetermined';
      seed?.(context);
    },
  });
  return context;
}

async function acknowledgeDisclaimer() {
  await press('I understand', 'checkbox');
  await press('Continue');
}

describe('onboarding', () => {
  it('does not continue until the disclaimer is acknowledged', async () => {
    await renderFreshInstall();
    await press('Get started');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('returns to the previous step with the back button', async () => {
    const pressBackButton = mockBackButton();
    await renderFreshInstall();
    await press('Get started');
    await pressBackButton();
    expect(screen.getByText('Welcome to Vialnote')).toBeOnTheScreen();
  });

  it('requests the notification permission', async () => {
    const context = await renderFreshInstall();
    await press('Get started');
    await acknowledgeDisclaimer();
    await press('Allow notifications');
    expect(context.notifications.permission).toBe('granted');
  });

  it('offers to show names in notifications', async () => {
    const context = await renderFreshInstall();
    await press('Get started');
    await acknowledgeDisclaimer();
    await press('Show names and amounts', 'switch');
    expect(getPreferences(context).showsNamesInNotifications).toBe(true);
  });

  it('selects pounds on a phone that uses them', async () => {
    const context = await renderFreshInstall(({ locale }) => {
      locale.settings = { ...locale.settings, usesPounds: true };
    });
    await press('Get started');
    await acknowledgeDisclaimer();
    await press('Not now');
    expect(getPreferences(context).weightUnit).toBe('lb');
  });

  it.each([
    ['Import a spreadsheet', /^Import/],
    ['Restore a backup', /^Restore/],
  ])('ends on the screen for "%s"', async (choice, expectedTitle) => {
    await renderFreshInstall();
    await press('Import or restore');
    await press(choice);
    await acknowledgeDisclaimer();
    await press('Not now');
    expect((await screen.findAllByRole('heading'))[0]).toHaveTextContent(expectedTitle);
  });
});
