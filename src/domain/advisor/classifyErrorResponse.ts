import { z } from 'zod/v3';

import { parseJson } from './parseJson';
import type { ProviderFailure, ProviderFailureCode } from './providerFailure';

export interface ErrorResponse {
  status: number;
  headers: { get(name: string): string | null };
  body: string;
}

const errorMessageSchema = z.union([
  z.object({ error: z.object({ message: z.string() }) }).transform(({ error }) => error.message),
  z.object({ error: z.string() }).transform(({ error }) => error),
  z.object({ message: z.string() }).transform(({ message }) => message),
  z.object({ detail: z.string() }).transform(({ detail }) => detail),
]);

const API_KEY_PATTERN = /api[ _-]?key/i;
const NO_VISION_PATTERN = /image|vision|multi-?modal/i;
const UNSUPPORTED_PATTERN = /\b(not|no|only|unsupported|missing)\b|n't|must be a string/i;
const TOO_LARGE_PATTERN =
  /context[ _](length|window|size)|is too long|input token count|reduce the length|maximum prompt length/i;
const NO_CREDIT_PATTERN =
  /insufficient_quota|credit[ _]balance|credits|(spend(ing)?|budget|key)[ _]limit|API usage limit|blocked_api_access/i;
const UNKNOWN_MODEL_PATTERN = /invalid[ _]model|model_not_found|not a valid model/i;
const OVERLOADED_STATUSES = [498, 502, 503, 529];

/** Reads the message from any of the providers' error shapes. Gemini wraps its own in an array. */
export function readErrorMessage(json: unknown): string | undefined {
  return errorMessageSchema.safeParse(Array.isArray(json) ? json[0] : json).data;
}

function readRetryAfterSeconds({ headers, body }: ErrorResponse, now: Date): number | undefined {
  const retryAfter = headers.get('retry-after') || 'absent';
  const candidates = [
    Number(headers.get('retry-after-ms') || NaN) / 1_000,
    Number(retryAfter),
    retryAfter.endsWith('GMT') ? (Date.parse(retryAfter) - now.getTime()) / 1_000 : NaN,
    Number(/"retryDelay":\s*"([\d.]+)s"/.exec(body)?.[1]),
  ];
  const seconds = candidates.find(Number.isFinite);
  return seconds === undefined ? undefined : Math.max(0, seconds);
}

/** The order matters: providers reuse 400 and 429 for unrelated failures. */
function classifyByContent({ status, body }: ErrorResponse): ProviderFailureCode {
  if (status === 429 && /rate_limit_exceeded|rate-limited|models-per-/.test(body)) {
    return 'rateLimited';
  }
  if (status === 413 || TOO_LARGE_PATTERN.test(body)) return 'requestTooLarge';
  if (status === 402 || NO_CREDIT_PATTERN.test(body)) return 'noCredit';
  if (status === 429) return 'rateLimited';
  if (status === 404 || UNKNOWN_MODEL_PATTERN.test(body)) return 'unknownModel';
  return OVERLOADED_STATUSES.includes(status) ? 'overloaded' : 'providerError';
}

export function classifyErrorResponse(
  response: ErrorResponse,
  { now, hasImages }: { now: Date; hasImages: boolean },
): ProviderFailure {
  const { status, body } = response;
  const json = parseJson(body);
  const detail = readErrorMessage(json) ?? `HTTP ${status}`;
  if (status === 401 || (status === 400 && API_KEY_PATTERN.test(detail))) {
    return { code: 'invalidKey' };
  }

  // Gemini sends a delay of seconds with its daily quota too, where waiting that long is no help.
  if (/"quotaId":\s*"[^"]*PerDay/.test(body)) return { code: 'dailyLimit' };
  const retryAfterSeconds = readRetryAfterSeconds(response, now);
  if (retryAfterSeconds !== undefined && status !== 413) {
    return { code: status >= 500 ? 'overloaded' : 'rateLimited', retryAfterSeconds };
  }

  // An HTML error page can contain any of the words that identify a failure.
  const code = classifyByContent({ ...response, body: json === undefined ? '' : body });
  const isImageRefused =
    hasImages &&
    (code === 'providerError' || code === 'unknownModel') &&
    !UNKNOWN_MODEL_PATTERN.test(body) &&
    NO_VISION_PATTERN.test(detail) &&
    UNSUPPORTED_PATTERN.test(detail);
  return { code: isImageRefused ? 'noVision' : code, detail };
}
