import { fetch } from 'expo/fetch';

import type { Http } from '../http';

export function createHttp(): Http {
  return { fetch: (url, request) => fetch(url, request) };
}
