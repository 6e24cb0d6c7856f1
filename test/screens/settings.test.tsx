import { screen } from '@testing-library/react-native';

import { getPreferences } from '@/services/preferences.service';

import { press, renderApp } from '../support/renderApp';

describe('Settings', () => {
  it.each([
    [/^Theme/, 'Dark', { theme: 'dark' }],
    [/^Weight unit/, 'lb', { weightUnit: 'lb' }],
    [/^Glucose unit/, 'mmol/L', { glucoseUnit: 'mmol/L' }],
  ])('saves %s as %s', async (rowName, optionLabel, expectedPreferences) => {
    const { context } = await renderApp();
    await press('Settings', 'tab');
    await press(rowName);
    await press(optionLabel, 'radio');
    expect(getPreferences(context)).toMatchObject(expectedPreferences);
  });

  it('shows the medical disclaimer', async () => {
    await renderApp();
    await press('Settings', 'tab');
    await press('Medical disclaimer');
    expect(await screen.findByText(/gives no medical advice/)).toBeOnTheScreen();
  });
});
