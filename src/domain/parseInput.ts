import type { z } from 'zod/v3';

import { UserError } from './UserError';

/** `details.field` names the field at fault. */
export function createInvalidInputError(field: string, userMessage: string): UserError {
  return new UserError(`field ${field} failed validation`, {
    code: 'invalidInput',
    userMessage,
    details: { field },
  });
}

/** Validates a service's argument with a schema whose messages are written for the user. */
export function parseInput<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createInvalidInputError(issue?.path.join('.') ?? '', issue?.message ?? '');
}
