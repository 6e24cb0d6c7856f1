import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { z } from 'zod/v3';

import { readErrorMessage } from './classifyErrorResponse';
import { parseJson } from './parseJson';
import type { ProviderFailure } from './providerFailure';

const TRUNCATION_REASONS = ['length', 'model_length', 'content_filter'];

// Reasoning fields are absent from these schemas, so they are never shown or stored.
const contentPartsSchema = z
  .array(z.object({ type: z.string(), text: z.string().nullish() }))
  .transform((parts) => parts.map(({ type, text }) => (type === 'text' ? text : '')).join(''));

const messageSchema = z.object({
  content: z.union([z.string(), contentPartsSchema]).nullish(),
  refusal: z.string().nullish(),
});

const completionSchema = z.object({
  error: z.unknown(),
  x_groq: z.object({ error: z.unknown() }).nullish(),
  choices: z
    .array(
      z.object({
        delta: messageSchema.nullish(),
        message: messageSchema.nullish(),
        finish_reason: z.string().nullish(),
      }),
    )
    .nullish(),
});

/** Turns the body of a chat-completions response, in pieces of any size, into reply text. */
export class CompletionParser {
  /** True after `[DONE]` or an error, when the rest of the body is irrelevant. */
  hasEnded = false;
  /** The body so far, kept only while it contains no server-sent event. */
  plainBody: string | null = '';

  private pendingText = '';
  private finishReason: string | null = null;
  private failure: ProviderFailure | null = null;
  private readonly eventParser = createParser({ onEvent: (event) => this.readEvent(event) });

  /** Returns the reply text that `chunk` completes. */
  feed(chunk: string): string {
    if (this.plainBody !== null) this.plainBody += chunk;
    this.eventParser.feed(chunk);
    return this.takePendingText();
  }

  /** Reads a last event that lacks its blank line, or a completion sent without streaming. */
  flush(): string {
    this.eventParser.feed('\n\n');
    const completion = completionSchema.safeParse(parseJson(this.plainBody ?? '')).data;
    if (completion?.choices?.length) {
      this.plainBody = null;
      this.readCompletion(completion);
      this.hasEnded = true;
    }
    return this.takePendingText();
  }

  /** Null when the reply is complete. Servers send `[DONE]`, a finish reason, or both. */
  getFailure(): ProviderFailure | null {
    if (this.failure) return this.failure;
    if (TRUNCATION_REASONS.includes(this.finishReason ?? '')) return { code: 'incomplete' };
    return this.hasEnded || this.finishReason ? null : { code: 'connectionLost' };
  }

  private takePendingText(): string {
    const text = this.pendingText;
    this.pendingText = '';
    return text;
  }

  private fail(failure: ProviderFailure) {
    this.failure = failure;
    this.hasEnded = true;
  }

  private readEvent({ event, data }: EventSourceMessage) {
    this.plainBody = null;
    if (this.hasEnded) return;
    const json = parseJson(data);
    if (event === 'error') {
      this.fail({ code: 'streamError', detail: readErrorMessage(json) });
    } else if (data.trim() === '[DONE]') {
      this.hasEnded = true;
    } else if (data.trimStart().startsWith('{')) {
      const completion = completionSchema.safeParse(json).data;
      // Skipping an unreadable event would drop words from the middle of the reply.
      if (completion) this.readCompletion(completion);
      else this.fail({ code: json === undefined ? 'connectionLost' : 'streamError' });
    }
  }

  private readCompletion(completion: z.infer<typeof completionSchema>) {
    const choice = completion.choices?.[0];
    const error = completion.error ?? completion.x_groq?.error;
    if (error || choice?.finish_reason === 'error') {
      this.fail({ code: 'streamError', detail: readErrorMessage({ error }) });
      return;
    }
    const message = choice?.delta ?? choice?.message;
    this.pendingText += message?.content || message?.refusal || '';
    this.finishReason ||= choice?.finish_reason ?? null;
  }
}
