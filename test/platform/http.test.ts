import { fetch } from 'expo/fetch';

import type { HttpRequest } from '@/platform/http';
import { createHttp } from '@/platform/phone/createHttp';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

describe('createHttp', () => {
  it('passes the request on, and excludes it from the disk cache', async () => {
    const request: HttpRequest = {
      method: 'GET',
      headers: { Authorization: 'Bearer test-key' },
      signal: new AbortController().signal,
      redirect: 'error',
      credentials: 'omit',
    };
    await createHttp().fetch('https://example.com/v1/models', request);
    expect(fetch).toHaveBeenCalledWith('https://example.com/v1/models', {
      ...request,
      headers: { Authorization: 'Bearer test-key', 'Cache-Control': 'no-store' },
    });
  });
});
