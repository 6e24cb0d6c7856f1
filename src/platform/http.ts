export interface HttpRequest {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  /** Following a redirect would send the body to a host that the user has not approved. */
  redirect: 'error';
  credentials: 'omit';
}

export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  body: ReadableStream<Uint8Array> | null;
}

/** The part of the Fetch API that the provider client uses. The response body streams. */
export interface Http {
  fetch(url: string, request: HttpRequest): Promise<HttpResponse>;
}
