import type { ProviderId } from '@/domain/advisor/providers';
import { getConsent, grantConsent, withdrawConsent } from '@/services/advisor/consent.service';
import {
  clearKeychainAfterInstall,
  eraseProviderAccess,
  removeProvider,
  saveProvider,
} from '@/services/advisor/provider.service';
import { listModels, sendPages, testProvider } from '@/services/advisor/providerRequest.service';
import { getProviderConfig } from '@/services/advisor/providerSettings';
import { restoreProvider } from '@/services/backup/backupProvider';

import { createTestContext, type TestContext } from '../../support/createTestContext';
import {
  setUpScriptedProvider,
  TEST_API_KEY,
  TEST_DESTINATION,
} from '../../support/ScriptedProvider';
import { grantPaidTier, lapsePaidTier } from '../../support/setTier';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function switchProvider(providerId: ProviderId, address: string, apiKey = '') {
  return saveProvider(context, { providerId, values: { address, apiKey, model: 'test-model' } });
}

async function readSentAuthorization() {
  const destination = getProviderConfig(context) ?? TEST_DESTINATION;
  grantConsent(context, { destination, categories: [] });
  await expect(testProvider(context)).rejects.toMatchObject({ code: 'unreachable' });
  return context.http.requests.at(-1)?.headers.Authorization;
}

it('sends nothing to a hosted provider that was restored without its key', async () => {
  grantPaidTier(context);
  restoreProvider(context, { providerId: 'mistral', baseUrl: '', model: 'test-model' });
  const destination = getProviderConfig(context) ?? TEST_DESTINATION;
  grantConsent(context, { destination, categories: [] });
  await expect(testProvider(context)).rejects.toMatchObject({ code: 'invalidKey' });
  expect(context.http.requests).toEqual([]);
});

describe('consent', () => {
  it.each([testProvider, listModels])('is required by %p', async (request) => {
    await setUpScriptedProvider(context, null);
    await expect(request(context)).rejects.toMatchObject({ code: 'consentRequired' });
    expect(context.http.requests).toEqual([]);
  });

  it.each<[string, ProviderId, string]>([
    ['hostname', 'ollama', 'http://laptop.local:11434'],
    ['provider', 'lmStudio', 'http://desk.local:11434'],
  ])('ends when the %s changes, also after changing back', async (_name, providerId, address) => {
    await setUpScriptedProvider(context);
    await switchProvider(providerId, address);
    expect(getConsent(context)).toBeNull();
    await switchProvider('ollama', 'http://desk.local:11434');
    expect(getConsent(context)).toBeNull();
  });

  it('stays when the same destination is saved again', async () => {
    await setUpScriptedProvider(context, ['messages']);
    await switchProvider('ollama', 'desk.local:11434', 'new-key');
    expect(getConsent(context)?.categories).toEqual(['messages']);
  });

  it('stops a request that is still reading the keychain when withdrawn', async () => {
    await setUpScriptedProvider(context);
    const result = testProvider(context);
    withdrawConsent(context);
    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(context.http.requests).toEqual([]);
  });

  it('does not allow requests after a lapse', async () => {
    await setUpScriptedProvider(context);
    lapsePaidTier(context);
    await expect(testProvider(context)).rejects.toMatchObject({ code: 'upgradeRequired' });
  });
});

describe('testProvider', () => {
  it('sends one fixed message and no context', async () => {
    const provider = await setUpScriptedProvider(context);
    provider.queueReply('OK');
    await testProvider(context);
    expect(provider.getLastBody().messages).toEqual([
      { role: 'user', content: 'Reply with the word OK.' },
    ]);
  });
});

describe('sendPages', () => {
  const pages = { instruction: 'Transcribe', pagesBase64: ['AAAA'] };

  it('sends only the instruction and the pages, and stores no consent', async () => {
    const provider = await setUpScriptedProvider(context, null);
    provider.queueReply('[]');
    await sendPages(context, { ...pages, approvedDestination: TEST_DESTINATION });
    const content = [
      { type: 'text', text: 'Transcribe' },
      { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,AAAA' } },
    ];
    expect(provider.getLastBody().messages).toEqual([{ role: 'user', content }]);
    expect(getConsent(context)).toBeNull();
  });

  it('sends nothing when the pages were approved for another hostname', async () => {
    await setUpScriptedProvider(context);
    const approvedDestination = { ...TEST_DESTINATION, hostname: 'laptop.local' };
    await expect(sendPages(context, { ...pages, approvedDestination })).rejects.toMatchObject({
      code: 'consentRequired',
    });
    expect(context.http.requests).toEqual([]);
  });
});

describe('an API key', () => {
  it('is stored in the keychain only', async () => {
    await setUpScriptedProvider(context);
    expect([...context.secureStorage.values.values()].join()).toContain(TEST_API_KEY);
    expect([...context.keyValueStore.values.values()].join()).not.toContain(TEST_API_KEY);
  });

  it.each<[ProviderId, string]>([
    ['ollama', 'http://laptop.local:11434'],
    ['ollama', 'http://desk.local:8080'],
    ['custom', 'https://example.com/v1'],
  ])('is not sent to %s at %s', async (providerId, address) => {
    await setUpScriptedProvider(context);
    await switchProvider(providerId, address);
    expect(await readSentAuthorization()).toBeUndefined();
  });

  it('is used again after switching back to its provider', async () => {
    await setUpScriptedProvider(context);
    await switchProvider('custom', 'https://example.com/v1', 'other-key');
    await switchProvider('ollama', 'http://desk.local:11434');
    expect(await readSentAuthorization()).toBe(`Bearer ${TEST_API_KEY}`);
  });

  it('is read without the white space and prefix that were pasted with it', async () => {
    await setUpScriptedProvider(context);
    await switchProvider('custom', 'https://example.com/v1', ' Bearer pasted-key\n');
    expect(await readSentAuthorization()).toBe('Bearer pasted-key');
  });

  it.each([
    ['its provider is removed', () => removeProvider(context, 'ollama')],
    ['everything is erased', () => eraseProviderAccess(context)],
    [
      'the app is installed again',
      () => {
        context.keyValueStore.clear();
        return clearKeychainAfterInstall(context);
      },
    ],
  ])('is deleted when %s', async (_name, action) => {
    await setUpScriptedProvider(context);
    await action();
    expect(context.secureStorage.values.size).toBe(0);
    expect([getProviderConfig(context), getConsent(context)]).toEqual([null, null]);
  });

  it('survives later launches', async () => {
    await setUpScriptedProvider(context);
    await clearKeychainAfterInstall(context);
    expect(await readSentAuthorization()).toBe(`Bearer ${TEST_API_KEY}`);
  });
});
