import { z } from 'zod/v3';

import { isLocalHostname, parseBaseUrl } from '@/domain/advisor/baseUrl';
import { classifyErrorResponse, type ErrorResponse } from '@/domain/advisor/classifyErrorResponse';
import { CompletionParser } from '@/domain/advisor/completionParser';
import { parseJson } from '@/domain/advisor/parseJson';
import { createProviderError, type ProviderFailure } from '@/domain/advisor/providerFailure';
import { UserError } from '@/domain/UserError';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';

import type { AdvisorProvider, ProviderMessage } from './advisorProvider';
import { HttpExchange } from './httpExchange';

/** A local server may have to load the model first. */
const LOCAL_FIRST_BYTE_TIMEOUT_MS = 300_000;
const HOSTED_FIRST_BYTE_TIMEOUT_MS = 120_000;
const MODEL_LIST_TIMEOUT_MS = 20_000;

const modelListSchema = z.object({ data: z.array(z.object({ id: z.string() })).nullable() });

interface ClientOptions {
  baseUrl: string;
  model: string;
  apiKey: string | null;
}

function toRequestMessage({ role, text, images = [] }: ProviderMessage) {
  if (images.length === 0) return { role, content: text };
  const imageParts = images.map((image) => ({
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${image}` },
  }));
  return { role, content: [{ type: 'text', text }, ...imageParts] };
}

function createCancelledError(): UserError {
  return new UserError('The request was cancelled', { code: 'cancelled', userMessage: 'Stopped.' });
}

/** Checks no consent. The app calls it only through `providerRequest.service.ts`. */
export function createChatCompletionsClient(
  { http, clock }: Pick<PlatformAdapters, 'http' | 'clock'>,
  { baseUrl, model, apiKey }: ClientOptions,
): AdvisorProvider {
  const address = parseBaseUrl(baseUrl);
  if (address.status !== 'valid') {
    throw new UserError(`baseUrl must be https, or http to a local host; it is ${address.status}`, {
      code: 'providerError',
      userMessage: 'That server address cannot be used. Check it in Settings.',
    });
  }
  const isLocal = isLocalHostname(address.hostname);
  const authorization: Record<string, string> = apiKey ? { Authorization: `Bearer ${apiKey}` } : {};

  const createError = (failure: ProviderFailure) =>
    createProviderError(failure, { hostname: address.hostname, model, isLocal, apiKey });

  const createResponseError = (response: ErrorResponse, hasImages = false) =>
    createError(classifyErrorResponse(response, { now: clock.getNow(), hasImages }));

  const createInterruptionError = ({ interruption }: HttpExchange) =>
    interruption === 'cancelled'
      ? createCancelledError()
      : createError({ code: interruption ?? 'connectionLost' });

  return {
    async *send(context, messages, signal) {
      const hasImages = messages.some(({ images }) => images?.length);
      const systemMessages = context ? [{ role: 'system', content: context }] : [];
      const exchange = new HttpExchange(
        signal,
        isLocal ? LOCAL_FIRST_BYTE_TIMEOUT_MS : HOSTED_FIRST_BYTE_TIMEOUT_MS,
      );
      try {
        const response = await exchange.open(http, `${address.baseUrl}/chat/completions`, {
          method: 'POST',
          headers: { ...authorization, 'Content-Type': 'application/json' },
          // No other parameter is accepted by every provider.
          body: JSON.stringify({
            model,
            messages: [...systemMessages, ...messages.map(toRequestMessage)],
            stream: true,
          }),
        });
        if (!response) throw createInterruptionError(exchange);
        const { status, headers } = response;
        if (status !== 200) {
          const body = await exchange.readText(response);
          throw createResponseError({ status, headers, body }, hasImages);
        }

        const parser = new CompletionParser();
        for await (const chunk of exchange.readChunks(response)) {
          const text = parser.feed(chunk);
          if (text) yield text;
          if (parser.hasEnded) break;
        }
        const lastText = parser.flush();
        if (lastText) yield lastText;

        const failure = parser.getFailure();
        if (!failure) return;
        if (exchange.interruption) throw createInterruptionError(exchange);
        const body = parser.plainBody?.trim();
        // Some servers send an error as JSON or HTML under status 200.
        if (body && /^[[{<]/.test(body)) {
          throw createResponseError({ status, headers, body }, hasImages);
        }
        throw createError(failure);
      } finally {
        exchange.close();
      }
    },

    async listModels(signal) {
      const exchange = new HttpExchange(signal, MODEL_LIST_TIMEOUT_MS);
      try {
        const url = `${address.baseUrl}/models`;
        const response = await exchange.open(http, url, { method: 'GET', headers: authorization });
        const body = response ? await exchange.readText(response) : '';
        if (!response || exchange.interruption) throw createInterruptionError(exchange);

        // Some providers refuse this route with a key that is valid for chat, so an error
        // response says nothing about the key.
        const models = modelListSchema.safeParse(parseJson(body)).data?.data ?? [];
        return [...new Set(models.map(({ id }) => id.replace(/^models\//, '')))].sort();
      } finally {
        exchange.close();
      }
    },
  };
}
