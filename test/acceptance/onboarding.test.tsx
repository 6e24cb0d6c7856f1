import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../support/renderApp';

it('acceptance check 1: a fresh install leads through the disclaimer to an empty Today', async () => {
  await renderApp({ hasCompletedOnboarding: false });
  await press('Get started');
  await press('I understand', 'checkbox');
  await press('Continue');
  await press('Allow notifications');
  expect(await screen.findByRole('button', { name: 'Add your first compound' })).toBeOnTheScreen();
});
