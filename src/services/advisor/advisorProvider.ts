import type { MessageRole } from '@/domain/advisor/conversation';

export interface ProviderMessage {
  role: MessageRole;
  text: string;
  /** Base64-encoded JPEG images. */
  images?: string[];
}

/** Both methods throw a `UserError` whose code is a `ProviderFailureCode`, or `cancelled`. */
export interface AdvisorProvider {
  /** Yields the reply in pieces. `context` is the system message; an empty one is not sent. */
  send(context: string, messages: ProviderMessage[], signal: AbortSignal): AsyncIterable<string>;
  listModels(signal: AbortSignal): Promise<string[]>;
}
