import { get, set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/**
 * Validates a form with a zod schema, keeping the first message of each field. `@hookform/resolvers`
 * is not used because Metro resolves it to CommonJS, which bundles react-hook-form a second time.
 */
export function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Input> = {};
    for (const { path, code, message } of result.error.issues) {
      // An issue without a field must still block the submission.
      const fieldPath = path.join('.') || 'form';
      if (!get(errors, fieldPath)) set(errors, fieldPath, { type: code, message });
    }
    return { values: {}, errors };
  };
}
