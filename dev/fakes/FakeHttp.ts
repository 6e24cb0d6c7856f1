import type { Http, HttpRequest } from '@/platform/http';

/** Records every request and opens no socket. Offline until `handleRequest` is replaced. */
export class FakeHttp implements Http {
  readonly requests: (HttpRequest & { url: string })[] = [];

  handleRequest: Http['fetch'] = () => Promise.reject(new TypeError('fetch failed: offline'));

  fetch(url: string, request: HttpRequest) {
    this.requests.push({ url, ...request });
    return this.handleRequest(url, request);
  }
}
