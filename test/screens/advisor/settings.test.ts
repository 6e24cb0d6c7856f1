import { screen } from '@testing-library/react-native';

import { getConsent } from '@/services/advisor/consent.service';
import { listMemoryItems, saveMemoryItem } from '@/services/advisor/memory.service';
import { getProviderConfig } from '@/services/advisor/providerSettings';
import { restoreProvider } from '@/services/backup/backupProvider';

import { createResponse } from '../../../dev/advisor/scriptedResponses';
import { renderAdvisor } from '../../support/renderAdvisor';
import { navigateTo, press, renderApp, typeText } from '../../support/renderApp';
import { ScriptedProvider, TEST_API_KEY } from '../../support/ScriptedProvider';

async function openSetup() {
  const app = await renderApp({ isPaid: true });
  await press('Advisor', 'tab');
  await press('Set up a provider');
  return { ...app, provider: new ScriptedProvider(app.context.http) };
}

async function fillHostedProvider() {
  const app = await openSetup();
  await press('Mistral', 'radio');
  await typeText('API key', TEST_API_KEY);
  await typeText('Model', 'test-model');
  return app;
}

describe('provider setup', () => {
  it('offers the paywall on the free tier', async () => {
    await renderApp();
    await press('Advisor', 'tab');
    expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
  });

  it('asks for the key of a restored provider', async () => {
    const provider = { providerId: 'mistral', baseUrl: '', model: 'test-model' } as const;
    await renderApp({ isPaid: true, seed: (context) => restoreProvider(context, provider) });
    await press('Advisor', 'tab');
    await press('Set up a provider');
    await press('Save');
    expect(await screen.findByText('Paste your Mistral key.')).toBeOnTheScreen();
  });

  it('lists eight providers with none selected', async () => {
    await openSetup();
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(8);
  });

  it('saves without a request, and keeps the key out of the store', async () => {
    const { context, store } = await fillHostedProvider();
    await press('Save');
    expect(await screen.findByText('Mistral · test-model')).toBeOnTheScreen();
    expect(context.http.requests).toEqual([]);
    expect(JSON.stringify(store.getState())).not.toContain(TEST_API_KEY);
  });

  it('asks for consent before Test', async () => {
    const { context, provider } = await fillHostedProvider();
    provider.queueReply('OK');
    await press('Test');
    await screen.findByRole('heading', { name: 'Share with Mistral?' });
    expect(context.http.requests).toEqual([]);
    await press('Allow');
    expect(await screen.findByText(/^Connected/)).toBeOnTheScreen();
  });

  it('explains a failed Test', async () => {
    const { provider } = await fillHostedProvider();
    provider.queueFailure('invalidKey');
    await press('Test');
    await press('Allow');
    expect(await screen.findByText(/did not accept your key/)).toBeOnTheScreen();
  });

  it('suggests models after consent', async () => {
    const { provider } = await openSetup();
    provider.queueResponse(createResponse([JSON.stringify({ data: [{ id: 'local-8b' }] })]));
    await press('Ollama', 'radio');
    await typeText('Server address', 'desk.local:11434');
    await press('Find models');
    await press('Allow');
    await press('local-8b', 'radio');
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('local-8b');
  });

  it('refuses plain http to a public host', async () => {
    const { context } = await openSetup();
    await press('Custom server', 'radio');
    await typeText('Server address', 'http://example.com/v1');
    await press('Save');
    expect(await screen.findByText(/^Use https/)).toBeOnTheScreen();
    expect(getProviderConfig(context)).toBeNull();
  });

  it('never shows a saved key, and removes it with the provider', async () => {
    const { context } = await renderAdvisor();
    await navigateTo('ProviderSettings');
    expect(await screen.findByLabelText('API key (optional)')).toHaveDisplayValue('');
    await press('Remove provider');
    await press('Remove');
    expect(context.secureStorage.values.size).toBe(0);
  });
});

describe('AI data sharing', () => {
  it('changes the categories', async () => {
    const { context } = await renderAdvisor(['messages', 'labs']);
    await navigateTo('DataSharing');
    await press(/^Labs/, 'checkbox');
    await press(/^Doses/, 'checkbox');
    expect(getConsent(context)?.categories).toEqual(['messages', 'doses']);
  });
});

describe('the memory viewer', () => {
  async function openSavedItem() {
    const app = await renderAdvisor(undefined, (context) =>
      saveMemoryItem(context, { kind: 'goal', text: 'Old text' }),
    );
    await press(/^Memory/);
    await press(/^Old text/);
    return app;
  }

  it('adds an item', async () => {
    const { context } = await renderAdvisor();
    await press(/^Memory/);
    await press('Add to memory');
    await press('Constraint', 'radio');
    await typeText('What to remember', 'I travel on Thursdays');
    await press('Save');
    expect(listMemoryItems(context)).toMatchObject([
      { kind: 'constraint', text: 'I travel on Thursdays' },
    ]);
  });

  it('edits an item', async () => {
    await openSavedItem();
    await typeText('What to remember', 'New text');
    await press('Save');
    expect(await screen.findByRole('button', { name: /^New text/ })).toBeOnTheScreen();
  });

  it('states the length limit', async () => {
    await openSavedItem();
    await typeText('What to remember', 'a'.repeat(501));
    await press('Save');
    expect(await screen.findByText('Use at most 500 characters.')).toBeOnTheScreen();
  });

  it('deletes an item, with Undo', async () => {
    const { context } = await openSavedItem();
    await press('Delete');
    expect(listMemoryItems(context)).toEqual([]);
    await press('Undo');
    expect(listMemoryItems(context)).toMatchObject([{ text: 'Old text' }]);
  });
});
