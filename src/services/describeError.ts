import { UserError } from '@/domain/UserError';

/** The serializable form in which every failure reaches a screen. */
export interface ErrorDescription {
  code: string;
  userMessage: string;
  details: Record<string, unknown>;
}

const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

function isDiskFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { message, cause } = error as Partial<Error>;
  return DISK_FULL_PATTERN.test(message ?? '') || isDiskFullError(cause);
}

/** The text of an unexpected error is never shown, since it can contain SQL parameters. */
export function describeError(error: unknown): ErrorDescription {
  if (error instanceof UserError) {
    return { code: error.code, userMessage: error.userMessage, details: error.details };
  }
  if (isDiskFullError(error)) {
    return {
      code: 'diskFull',
      userMessage: 'Your phone is out of storage. Free up some space, then try again.',
      details: {},
    };
  }
  return {
    code: 'unexpected',
    userMessage: 'That did not work, and your saved data is unchanged. Please try again.',
    details: {},
  };
}
