import { DATA_CATEGORIES, type DataCategory } from '@/domain/advisor/dataCategory';
import type { HttpResponse } from '@/platform/http';
import { grantConsent } from '@/services/advisor/consent.service';
import { saveProvider } from '@/services/advisor/provider.service';
import type { ServiceContext } from '@/services/context';

import {
  createResponse,
  DONE_EVENT,
  formatCompleteReply,
  formatTokenEvent,
  SCRIPTED_FAILURES,
  type ScriptedFailure,
} from '../../dev/advisor/scriptedResponses';
import type { FakeHttp } from '../../dev/fakes/FakeHttp';
import { grantPaidTier } from './setTier';

export const TEST_API_KEY = 'test-key-0123456789';
export const TEST_DESTINATION = { providerId: 'ollama', hostname: 'desk.local' } as const;

interface ChatRequestBody {
  model: string;
  messages: { role: string; content: unknown }[];
}

/** Answers the requests of a `FakeHttp` in the order in which the responses were queued. */
export class ScriptedProvider {
  private readonly pendingResponses: (() => Promise<HttpResponse>)[] = [];

  constructor(private readonly http: FakeHttp) {
    http.handleRequest = () => (this.pendingResponses.shift() ?? SCRIPTED_FAILURES.unreachable)();
  }

  getLastBody(): ChatRequestBody {
    return JSON.parse(this.http.requests.at(-1)?.body ?? 'null');
  }

  queueResponse(response: HttpResponse) {
    this.pendingResponses.push(async () => response);
  }

  queueReply(text: string) {
    this.queueResponse(createResponse(formatCompleteReply(text)));
  }

  /** `timedOut` hangs. */
  queueFailure(failure: ScriptedFailure) {
    this.pendingResponses.push(SCRIPTED_FAILURES[failure]);
  }

  /** Queues a reply that the test streams token by token. */
  queueStream() {
    let controller: ReadableStreamDefaultController<Uint8Array>;
    const body = new ReadableStream<Uint8Array>({ start: (value) => void (controller = value) });
    const write = (text: string) => controller.enqueue(new TextEncoder().encode(text));
    this.queueResponse({ status: 200, headers: new Headers(), body });
    return {
      write,
      emitToken: (token: string) => write(formatTokenEvent(token)),
      finish: () => write(DONE_EVENT),
      disconnect: () => controller.error(new TypeError('connection reset')),
    };
  }
}

/** Grants the paid tier and sets up a provider. Null `categories` leaves it without consent. */
export async function setUpScriptedProvider(
  context: ServiceContext & { http: FakeHttp },
  categories: readonly DataCategory[] | null = DATA_CATEGORIES,
): Promise<ScriptedProvider> {
  grantPaidTier(context);
  await saveProvider(context, {
    providerId: TEST_DESTINATION.providerId,
    values: { address: 'http://desk.local:11434', apiKey: TEST_API_KEY, model: 'test-model' },
  });
  if (categories) grantConsent(context, { destination: TEST_DESTINATION, categories });
  return new ScriptedProvider(context.http);
}
