import { describeError, type ErrorDescription } from '@/services/describeError';

/** Accepts the `error` of a query or mutation, the rejection of `unwrap()`, or any thrown value. */
export function toErrorDescription(error: unknown): ErrorDescription {
  const isDescribed = typeof error === 'object' && error !== null && 'userMessage' in error;
  return isDescribed ? (error as ErrorDescription) : describeError(error);
}

export function getErrorMessage(error: unknown): string {
  return toErrorDescription(error).userMessage;
}
