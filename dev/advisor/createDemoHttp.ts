import type { Http, HttpRequest, HttpResponse } from '@/platform/http';

import { SAMPLE_EXTRACTION_REPLY } from '../labImport/sampleExtraction';
import { buildDemoReply } from './buildDemoReply';
import {
  createResponse,
  formatCompleteReply,
  SCRIPTED_FAILURES,
  type ScriptedFailure,
} from './scriptedResponses';

export const DEMO_BASE_URL = 'http://demo.local/v1';
export const DEMO_MODELS = ['demo-large', 'demo-small', 'demo-vision'] as const;

const TOKEN_DELAY_MS = 25;

export type DemoOutcome = 'reply' | ScriptedFailure;

let forcedOutcome: DemoOutcome = 'reply';

/** Decides how the demo address answers from now on. */
export const demoProvider = {
  getOutcome: () => forcedOutcome,
  setOutcome(outcome: DemoOutcome) {
    forcedOutcome = outcome;
  },
};

async function answerDemoRequest({ method, body = '' }: HttpRequest): Promise<HttpResponse> {
  if (forcedOutcome !== 'reply') return SCRIPTED_FAILURES[forcedOutcome]();
  if (method === 'GET') {
    return createResponse([JSON.stringify({ data: DEMO_MODELS.map((id) => ({ id })) })]);
  }
  const { messages } = JSON.parse(body);
  const [{ role, content }] = messages;
  const textReply = role === 'system' ? buildDemoReply(content, messages.at(-1).content) : 'OK';
  const reply = Array.isArray(content) ? SAMPLE_EXTRACTION_REPLY : textReply;
  return createResponse(formatCompleteReply(reply), { chunkDelayMs: TOKEN_DELAY_MS });
}

/** Answers `DEMO_BASE_URL` with scripted streams, and passes every other address to `http`. */
export function createDemoHttp(http: Http): Http {
  return {
    fetch: (url, request) =>
      url.startsWith(`${DEMO_BASE_URL}/`) ? answerDemoRequest(request) : http.fetch(url, request),
  };
}
