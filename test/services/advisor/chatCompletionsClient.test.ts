import { MAX_REPLY_LENGTH } from '@/domain/limits';
import type { UserError } from '@/domain/UserError';
import type { HttpResponse } from '@/platform/http';
import { collectReply } from '@/services/advisor/collectReply';
import { createChatCompletionsClient } from '@/services/advisor/createChatCompletionsClient';

import {
  createResponse,
  DONE_EVENT,
  formatEvent,
  formatFinishEvent,
  formatTokenEvent,
  SCRIPTED_FAILURES,
  type ScriptedFailure,
} from '../../../dev/advisor/scriptedResponses';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeHttp } from '../../../dev/fakes/FakeHttp';
import { ScriptedProvider, TEST_API_KEY } from '../../support/ScriptedProvider';

function setUp(baseUrl = 'https://example.com/v1') {
  const http = new FakeHttp();
  const controller = new AbortController();
  const createClient = () =>
    createChatCompletionsClient(
      { http, clock: new FakeClock('2027-01-04') },
      { baseUrl, model: 'test-model', apiKey: TEST_API_KEY },
    );
  async function sendMessage() {
    let text = '';
    try {
      const tokens = createClient().send(
        'Rules',
        [{ role: 'user', text: 'Hi' }],
        controller.signal,
      );
      await collectReply(tokens, (textSoFar) => (text = textSoFar));
      return { code: 'done', text, userMessage: '' };
    } catch (error) {
      const { code, userMessage } = error as UserError;
      return { code, text, userMessage };
    }
  }
  return { http, controller, createClient, sendMessage, provider: new ScriptedProvider(http) };
}

function createBytewiseResponse(body: string): HttpResponse {
  const stream = new ReadableStream<Uint8Array>({
    start(controller) {
      for (const byte of new TextEncoder().encode(body)) controller.enqueue(Uint8Array.of(byte));
      controller.close();
    },
  });
  return { status: 200, headers: new Headers(), body: stream };
}

const formatDelta = (delta: unknown) => formatEvent({ choices: [{ delta }] });
const HELLO = formatTokenEvent('Hello');
const STOP = formatFinishEvent('stop');
const ERROR = formatEvent({ error: { message: 'Failed' } });
const CONTENT_PARTS = [
  { type: 'thinking', thinking: [{ type: 'text', text: 'Draft' }] },
  { type: 'text', text: 'Hello' },
];

const STREAMS: [name: string, body: string, code: string, text: string][] = [
  ['comments', `: processing\n\n:\n\n${HELLO}${DONE_EVENT}`, 'done', 'Hello'],
  ['CRLF', (HELLO + DONE_EVENT).replaceAll('\n', '\r\n'), 'done', 'Hello'],
  ['CR', (HELLO + DONE_EVENT).replaceAll('\n', '\r'), 'done', 'Hello'],
  ['no space after data', (HELLO + DONE_EVENT).replaceAll('data: ', 'data:'), 'done', 'Hello'],
  ['no last blank line', `${HELLO}data: [DONE]`, 'done', 'Hello'],
  ['multibyte characters', formatTokenEvent('5 µg 💉') + STOP, 'done', '5 µg 💉'],
  ['empty choices', formatEvent({ choices: [] }) + HELLO + STOP, 'done', 'Hello'],
  ['null content', formatDelta({ content: null }) + HELLO + STOP, 'done', 'Hello'],
  ['a refusal', formatDelta({ content: null, refusal: 'No.' }) + STOP, 'done', 'No.'],
  ['content parts', formatDelta({ content: CONTENT_PARTS }) + STOP, 'done', 'Hello'],
  ['reasoning fields', formatDelta({ reasoning: 'Draft' }) + HELLO + STOP, 'done', 'Hello'],
  [
    'split think tags',
    ['<th', 'ink>Draft</thi', 'nk>\n'].map(formatTokenEvent).join('') + HELLO + STOP,
    'done',
    'Hello',
  ],
  ['only a closing think tag', formatTokenEvent('Draft</think>') + HELLO + STOP, 'done', 'Hello'],
  ['no streaming', JSON.stringify({ choices: [{ message: { content: 'Hi' } }] }), 'done', 'Hi'],
  ['an error after the finish', HELLO + STOP + ERROR + DONE_EVENT, 'streamError', 'Hello'],
  ['an error event', `${HELLO}event: error\ndata: failed\n\n`, 'streamError', 'Hello'],
  ['an x_groq error', HELLO + formatEvent({ x_groq: { error: 'Full' } }), 'streamError', 'Hello'],
  ['an error finish reason', HELLO + formatFinishEvent('error'), 'streamError', 'Hello'],
  ['a content filter', HELLO + formatFinishEvent('content_filter'), 'incomplete', 'Hello'],
  ['no end marker', HELLO, 'connectionLost', 'Hello'],
  ['a cut inside an event', HELLO + HELLO.slice(0, 20), 'connectionLost', 'Hello'],
  ['only reasoning', formatTokenEvent('<think>Draft</think>') + STOP, 'emptyReply', ''],
  ['a JSON error', JSON.stringify({ error: 'Unexpected endpoint' }), 'providerError', ''],
  ['an HTML page', '<html>Sign in to the network</html>', 'providerError', ''],
];

describe.each([
  ['whole', (body: string) => createResponse([body])],
  ['a byte at a time', createBytewiseResponse],
])('a 200 response that arrives %s', (_mode, buildResponse) => {
  it.each(STREAMS)('handles %s', async (_name, body, code, text) => {
    const { provider, sendMessage } = setUp();
    provider.queueResponse(buildResponse(body));
    expect(await sendMessage()).toMatchObject({ code, text });
  });
});

describe('a request', () => {
  it('has only model, messages and stream, and refuses redirects and cookies', async () => {
    const { http, provider, sendMessage } = setUp();
    await sendMessage();
    expect(http.requests[0]).toMatchObject({
      url: 'https://example.com/v1/chat/completions',
      headers: { Authorization: `Bearer ${TEST_API_KEY}` },
      redirect: 'error',
      credentials: 'omit',
    });
    expect(provider.getLastBody()).toEqual({
      model: 'test-model',
      messages: [
        { role: 'system', content: 'Rules' },
        { role: 'user', content: 'Hi' },
      ],
      stream: true,
    });
  });

  it('is not sent over plain http to a public host', async () => {
    const { http, sendMessage } = setUp('http://example.com/v1');
    expect((await sendMessage()).code).toBe('providerError');
    expect(http.requests).toEqual([]);
  });

  it('lists model names without the Gemini prefix', async () => {
    const { provider, createClient, controller } = setUp();
    const body = JSON.stringify({ data: [{ id: 'models/b' }, { id: 'a' }] });
    provider.queueResponse(createResponse([body]));
    expect(await createClient().listModels(controller.signal)).toEqual(['a', 'b']);
  });
});

describe('a failure', () => {
  it.each<[ScriptedFailure, string]>([
    ['invalidKey', 'example.com did not accept your key. Check it in Settings.'],
    ['rateLimited', 'Try again in 30 seconds.'],
    ['noCredit', 'no credit left'],
    ['unknownModel', 'could not find the model “test-model”'],
    ['requestTooLarge', 'Send less'],
    ['overloaded', 'too busy'],
    ['unreachable', 'Could not reach example.com.'],
    ['providerError', '(Internal server error)'],
  ])('has its own message for %s', async (failure, expectedText) => {
    const { provider, sendMessage } = setUp();
    provider.queueFailure(failure);
    expect(await sendMessage()).toMatchObject({
      code: failure,
      userMessage: expect.stringContaining(expectedText),
    });
  });

  it.each([
    ['whole', TEST_API_KEY],
    ['shortened', `${TEST_API_KEY.slice(0, 12)}...`],
    ['masked', `tes***${TEST_API_KEY.slice(-4)}`],
  ])('does not repeat the %s key from the provider’s message', async (_name, quotedKey) => {
    const { provider, sendMessage } = setUp();
    const body = JSON.stringify({ error: `${quotedKey} is disabled` });
    provider.queueResponse(createResponse([body], { status: 403 }));
    expect((await sendMessage()).userMessage).toContain('([key] is disabled)');
  });

  it('cuts a reply at the length limit', async () => {
    const { provider, sendMessage } = setUp();
    provider.queueStream().emitToken('a'.repeat(MAX_REPLY_LENGTH + 1));
    const { code, text } = await sendMessage();
    expect([code, text.length]).toEqual(['incomplete', MAX_REPLY_LENGTH]);
  });
});

describe('timeouts', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['https://example.com/v1', 120_000],
    ['http://desk.local', 300_000],
  ])('waits for the first byte from %s for %d ms', async (baseUrl, timeoutMs) => {
    const { http, sendMessage } = setUp(baseUrl);
    http.handleRequest = SCRIPTED_FAILURES.timedOut;
    const result = sendMessage();
    await jest.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(http.requests[0]?.signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect((await result).code).toBe('timedOut');
  });

  it('restarts the idle timeout on a keep-alive comment', async () => {
    const { provider, sendMessage } = setUp();
    const stream = provider.queueStream();
    const result = sendMessage();
    await jest.advanceTimersByTimeAsync(100_000);
    stream.write(':\n\n');
    await jest.advanceTimersByTimeAsync(100_000);
    stream.write(HELLO + DONE_EVENT);
    expect((await result).code).toBe('done');
  });

  it('aborts a pending read when cancelled, and keeps the text', async () => {
    const { http, provider, controller, sendMessage } = setUp();
    provider.queueStream().emitToken('Hello');
    const result = sendMessage();
    await jest.advanceTimersByTimeAsync(1);
    controller.abort();
    expect(await result).toMatchObject({ code: 'cancelled', text: 'Hello' });
    expect(http.requests[0]?.signal.aborted).toBe(true);
  });
});
