import { fetch } from 'expo/fetch';

import type { Http } from '../http';

// Both systems cache on disk by default. iOS stores the request too, with its API key and body.
const NO_STORE_HEADER = { 'Cache-Control': 'no-store' };

export function createHttp(): Http {
  return {
    fetch: (url, request) =>
      fetch(url, { ...request, headers: { ...request.headers, ...NO_STORE_HEADER } }),
  };
}
