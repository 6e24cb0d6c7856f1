import type { HttpResponse } from '@/platform/http';

export function formatEvent(json: unknown): string {
  return `data: ${JSON.stringify(json)}\n\n`;
}

export function formatTokenEvent(content: string): string {
  return formatEvent({ choices: [{ delta: { content }, finish_reason: null }] });
}

export function formatFinishEvent(finishReason: string): string {
  return formatEvent({ choices: [{ delta: {}, finish_reason: finishReason }] });
}

export const DONE_EVENT = 'data: [DONE]\n\n';

/** One event for each word of `text`. */
function formatTokenEvents(text: string): string[] {
  return (text.match(/\s*\S+/g) ?? []).map(formatTokenEvent);
}

export function formatCompleteReply(text: string): string[] {
  return [...formatTokenEvents(text), formatFinishEvent('stop'), DONE_EVENT];
}

interface ResponseOptions {
  status?: number;
  headers?: Record<string, string>;
  chunkDelayMs?: number;
}

export function createResponse(
  chunks: readonly string[],
  { status = 200, headers, chunkDelayMs }: ResponseOptions = {},
): HttpResponse {
  const pendingChunks = [...chunks];
  const body = new ReadableStream<Uint8Array>({
    async pull(controller) {
      if (chunkDelayMs) await new Promise((resolve) => setTimeout(resolve, chunkDelayMs));
      const chunk = pendingChunks.shift();
      if (chunk === undefined) controller.close();
      else controller.enqueue(new TextEncoder().encode(chunk));
    },
  });
  return { status, headers: new Headers(headers), body };
}

function createErrorResponse(status: number, message: string, headers?: Record<string, string>) {
  return createResponse([JSON.stringify({ error: { message } })], { status, headers });
}

export const PARTIAL_REPLY = 'Looking at the last 90 days of your log, you';

/** What a provider sends for each failure, by the code that the client reports for it. */
export const SCRIPTED_FAILURES = {
  invalidKey: async () => createErrorResponse(401, 'Invalid API key'),
  rateLimited: async () => createErrorResponse(429, 'Too many requests', { 'retry-after': '30' }),
  noCredit: async () => createErrorResponse(402, 'Payment required'),
  unknownModel: async () => createErrorResponse(404, 'No such model'),
  noVision: async () => createErrorResponse(500, 'Image input is not supported'),
  requestTooLarge: async () => createErrorResponse(400, 'The context length was exceeded'),
  overloaded: async () => createErrorResponse(503, 'Service unavailable'),
  providerError: async () => createErrorResponse(500, 'Internal server error'),
  unreachable: () => Promise.reject(new TypeError('fetch failed')),
  timedOut: () => new Promise(() => {}),
  connectionLost: async () => createResponse(formatTokenEvents(PARTIAL_REPLY)),
  incomplete: async () =>
    createResponse([...formatTokenEvents(PARTIAL_REPLY), formatFinishEvent('length'), DONE_EVENT]),
  emptyReply: async () => createResponse(formatCompleteReply('')),
  streamError: async () =>
    createResponse([
      ...formatTokenEvents(PARTIAL_REPLY),
      formatEvent({ error: { message: 'Upstream failure' } }),
    ]),
} satisfies Record<string, () => Promise<HttpResponse>>;

export type ScriptedFailure = keyof typeof SCRIPTED_FAILURES;

/** The structured block that carries a reply's cards and memory items. */
export function formatStructuredBlock(block: { suggestions?: unknown[]; memory?: unknown[] }) {
  return `\n\n\`\`\`vialnote\n${JSON.stringify(block)}\n\`\`\``;
}
