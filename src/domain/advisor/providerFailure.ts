import { UserError } from '../UserError';

export type ProviderFailureCode =
  | 'invalidKey'
  | 'rateLimited'
  | 'dailyLimit'
  | 'noCredit'
  | 'unknownModel'
  | 'noVision'
  | 'requestTooLarge'
  | 'overloaded'
  | 'unreachable'
  | 'timedOut'
  | 'connectionLost'
  | 'incomplete'
  | 'streamError'
  | 'providerError';

export interface ProviderFailure {
  code: ProviderFailureCode;
  retryAfterSeconds?: number;
  /** The provider's own words, or the HTTP status. */
  detail?: string;
}

interface FailedEndpoint {
  hostname: string;
  model: string;
  isLocal: boolean;
  apiKey: string | null;
}

const MAX_DETAIL_LENGTH = 300;

function describeDelay(seconds: number): string {
  if (seconds <= 1) return '1 second';
  if (seconds < 120) return `${Math.ceil(seconds)} seconds`;
  if (seconds < 7_200) return `${Math.ceil(seconds / 60)} minutes`;
  return `${Math.ceil(seconds / 3_600)} hours`;
}

/** Providers quote a key whole, or only its start or end. */
function redactApiKey(detail: string, apiKey: string): string {
  const fragments = [apiKey.slice(0, 8), apiKey.slice(-4)];
  return detail.replace(/\S+/g, (word) =>
    fragments.some((fragment) => word.includes(fragment)) ? '[key]' : word,
  );
}

function quoteDetail(detail: string | undefined, apiKey: string | null): string {
  if (!detail) return '';
  return ` (${(apiKey ? redactApiKey(detail, apiKey) : detail).slice(0, MAX_DETAIL_LENGTH)})`;
}

function describeFailure(
  { code, retryAfterSeconds, detail }: ProviderFailure,
  { hostname, model, isLocal, apiKey }: FailedEndpoint,
): string {
  const retryAdvice =
    retryAfterSeconds === undefined
      ? 'Wait a little, then try again.'
      : `Try again in ${describeDelay(retryAfterSeconds)}.`;
  switch (code) {
    // The detail is left out, since some providers repeat part of a rejected key in it.
    case 'invalidKey':
      return `${hostname} did not accept your key. Check it in Settings.`;
    case 'rateLimited':
      return `You have reached a usage limit at ${hostname}. ${retryAdvice}`;
    case 'dailyLimit':
      return `You have used today’s allowance at ${hostname}. Try again tomorrow.`;
    case 'noCredit':
      return `Your account at ${hostname} has no credit left. Add credit there, then try again.`;
    case 'unknownModel':
      return `${hostname} could not find the model “${model}”. Check the model name and the address in Settings.`;
    case 'noVision':
      return `The model “${model}” cannot read pictures. Choose one that can in Settings.`;
    case 'requestTooLarge':
      return `That is more than “${model}” can take at once. Send less, or choose a larger model in Settings.`;
    case 'overloaded':
      return `${hostname} is too busy right now. ${retryAdvice}`;
    case 'unreachable':
      return isLocal
        ? `Could not reach ${hostname}. Check that the server is running and on the same network as this phone.`
        : `Could not reach ${hostname}. Check your connection, then try again.`;
    case 'timedOut':
      return `${hostname} took too long to answer. Try again.`;
    case 'connectionLost':
      return `The connection to ${hostname} was lost before the reply finished. Try again.`;
    case 'incomplete':
      return 'The model stopped before it had finished. Try again, or ask for less at once.';
    case 'streamError':
      return `${hostname} ran into a problem while replying${quoteDetail(detail, apiKey)}. Try again.`;
    case 'providerError':
      return `${hostname} could not answer${quoteDetail(detail, apiKey)}. Try again, or check the provider in Settings.`;
  }
}

export function createProviderError(failure: ProviderFailure, endpoint: FailedEndpoint): UserError {
  return new UserError(`Request to ${endpoint.hostname} failed with ${failure.code}`, {
    code: failure.code,
    userMessage: describeFailure(failure, endpoint),
    details: { retryAfterSeconds: failure.retryAfterSeconds ?? null },
  });
}

const SETTINGS_FAILURE_CODES = [
  'invalidKey',
  'unknownModel',
  'noVision',
  'requestTooLarge',
  'emptyReply',
  'providerError',
];

/** True when the next step after the failure is the provider settings. */
export function isSettingsFailure(code: string): boolean {
  return SETTINGS_FAILURE_CODES.includes(code);
}

export function isConnectionFailure(code: string): boolean {
  return code === 'unreachable' || code === 'timedOut' || code === 'connectionLost';
}
