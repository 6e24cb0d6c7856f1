import type { DataCategory } from '@/domain/advisor/dataCategory';
import type { Destination } from '@/domain/advisor/providerConfig';
import { PROVIDERS } from '@/domain/advisor/providers';
import { UserError } from '@/domain/UserError';

import type { ServiceContext } from '../context';
import { assertFeatureAllowed } from '../entitlement.service';
import { trackRequest } from './activeRequests';
import type { AdvisorProvider, ProviderMessage } from './advisorProvider';
import { readApiKey } from './apiKeys';
import { collectReply } from './collectReply';
import { assertConsent, type RequestScope } from './consent.service';
import { createChatCompletionsClient } from './createChatCompletionsClient';
import { getProviderConfig } from './providerSettings';

export const TEST_MESSAGE: ProviderMessage = { role: 'user', text: 'Reply with the word OK.' };

const NO_USER_DATA: RequestScope = { type: 'categories', categories: [] };

interface StreamOptions {
  signal?: AbortSignal;
  /** Receives the reply so far. */
  onText?: (text: string) => void;
}

/** The only path from the app to a provider. */
async function runRequest<Result>(
  context: ServiceContext,
  { scope, signal }: { scope: RequestScope; signal?: AbortSignal },
  request: (provider: AdvisorProvider, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  assertFeatureAllowed(context, scope.type === 'pages' ? 'labs' : 'advisor');
  const config = assertConsent(context, scope);
  // Tracking starts before the first await, so a withdrawal during the keychain read aborts too.
  return trackRequest(context, signal, async (trackedSignal) => {
    const apiKey = await readApiKey(context, config);
    const { kind, label } = PROVIDERS[config.providerId];
    // A restored provider has no key. It would receive the user's data, and then refuse the request.
    if (kind === 'hosted' && apiKey === null) {
      throw new UserError(`provider ${config.providerId} has no apiKey`, {
        code: 'invalidKey',
        userMessage: `This phone has no ${label} key. Enter it in Settings.`,
      });
    }
    return request(createChatCompletionsClient(context, { ...config, apiKey }), trackedSignal);
  });
}

async function requestCompletion(
  context: ServiceContext,
  scope: RequestScope,
  request: StreamOptions & { systemText: string; messages: ProviderMessage[] },
): Promise<string> {
  if (getProviderConfig(context)?.model === '') {
    throw new UserError('ProviderConfig.model is empty', {
      code: 'unknownModel',
      userMessage: 'Choose a model in Settings first.',
    });
  }
  return runRequest(context, { scope, signal: request.signal }, (provider, signal) =>
    collectReply(provider.send(request.systemText, request.messages, signal), request.onText),
  );
}

/** `categories` lists everything that `systemText` and `messages` contain. */
export function requestChatReply(
  context: ServiceContext,
  {
    categories,
    ...request
  }: StreamOptions & {
    categories: readonly DataCategory[];
    systemText: string;
    messages: ProviderMessage[];
  },
): Promise<string> {
  return requestCompletion(context, { type: 'categories', categories }, request);
}

/**
 * Sends base64 JPEG pages and `instruction`, and nothing else, to the destination that the user
 * approved for them. Resolves only with a complete reply.
 */
export function sendPages(
  context: ServiceContext,
  {
    approvedDestination,
    instruction,
    pagesBase64,
    ...options
  }: StreamOptions & {
    approvedDestination: Destination;
    instruction: string;
    pagesBase64: string[];
  },
): Promise<string> {
  const messages: ProviderMessage[] = [{ role: 'user', text: instruction, images: pagesBase64 }];
  const scope: RequestScope = { type: 'pages', approvedDestination };
  return requestCompletion(context, scope, { ...options, systemText: '', messages });
}

/** A chat request checks the address, key, model and credit together; the model list does not. */
export async function testProvider(context: ServiceContext, signal?: AbortSignal): Promise<void> {
  const request = { systemText: '', messages: [TEST_MESSAGE], signal };
  await requestCompletion(context, NO_USER_DATA, request);
}

/** Empty when the provider does not list its models. */
export function listModels(context: ServiceContext, signal?: AbortSignal): Promise<string[]> {
  return runRequest(context, { scope: NO_USER_DATA, signal }, (provider, trackedSignal) =>
    provider.listModels(trackedSignal),
  );
}
