import type { ProviderFailureCode } from '@/domain/advisor/providerFailure';
import type { Http, HttpRequest, HttpResponse } from '@/platform/http';

const IDLE_TIMEOUT_MS = 120_000;
/** Bounds memory when a server never ends its response. */
const MAX_RESPONSE_BYTES = 50_000_000;

type Interruption =
  | 'cancelled'
  | Extract<ProviderFailureCode, 'unreachable' | 'timedOut' | 'connectionLost' | 'incomplete'>;

/**
 * One request and its streamed response, with timeouts. Expo's fetch has none, loses the abort
 * reason and can leave a read pending after a failure, so the reason is tracked here.
 */
export class HttpExchange {
  /** Why the exchange ended early, or null. */
  interruption: Interruption | null = null;

  private readonly controller = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private settlePendingStep = () => {};
  private readonly cancel = () => this.interrupt('cancelled');

  constructor(
    private readonly signal: AbortSignal,
    firstByteTimeoutMs: number,
  ) {
    this.restartTimer(firstByteTimeoutMs);
    signal.addEventListener('abort', this.cancel);
    if (signal.aborted) this.cancel();
  }

  /** Resolves to null when interrupted. */
  open(http: Http, url: string, request: Pick<HttpRequest, 'method' | 'headers' | 'body'>) {
    const { signal } = this.controller;
    return this.runStep('unreachable', () =>
      http.fetch(url, { ...request, signal, redirect: 'error', credentials: 'omit' }),
    );
  }

  /** Ends without throwing when interrupted. */
  async *readChunks({ body }: HttpResponse): AsyncGenerator<string> {
    if (!body) return;
    const reader = body.getReader();
    const decoder = new TextDecoder();
    let byteCount = 0;
    while (byteCount <= MAX_RESPONSE_BYTES) {
      const result = await this.runStep('connectionLost', () => reader.read());
      if (!result || result.done) return;
      this.restartTimer(IDLE_TIMEOUT_MS);
      byteCount += result.value.length;
      yield decoder.decode(result.value, { stream: true });
    }
    this.interrupt('incomplete');
  }

  async readText(response: HttpResponse): Promise<string> {
    let text = '';
    for await (const chunk of this.readChunks(response)) text += chunk;
    return text;
  }

  /** Aborts the request, because cancelling the reader leaves it running on iOS. */
  close(): void {
    clearTimeout(this.timer);
    this.signal.removeEventListener('abort', this.cancel);
    this.controller.abort();
  }

  private runStep<Result>(failure: Interruption, step: () => Promise<Result>) {
    return new Promise<Result | null>((resolve) => {
      if (this.interruption) return resolve(null);
      this.settlePendingStep = () => resolve(null);
      // The native error is dropped, since it can quote the request's headers.
      step().then(resolve, () => this.interrupt(failure));
    });
  }

  private interrupt(interruption: Interruption) {
    this.interruption ??= interruption;
    this.settlePendingStep();
    this.close();
  }

  private restartTimer(timeoutMs: number) {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.interrupt('timedOut'), timeoutMs);
  }
}
