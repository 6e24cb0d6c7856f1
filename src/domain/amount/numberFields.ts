import { z } from 'zod/v3';

import { MAX_AMOUNT, toMicros } from './micros';
import { parseDecimal, type DecimalSeparator } from './parseDecimal';

interface NumberFieldOptions {
  isZeroAllowed?: boolean;
}

function rejectField(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: z.ZodIssueCode.custom, message });
  return z.NEVER;
}

/** Schema for a text field that holds a positive number. */
export function createDecimalField(
  decimalSeparator: DecimalSeparator,
  { isZeroAllowed = false }: NumberFieldOptions = {},
) {
  const toLocaleText = (value: number) => String(value).replace('.', decimalSeparator);
  const rangeMessage = isZeroAllowed ? 'Enter 0 or more.' : 'Enter a number above 0.';

  return z.string().transform((text, context) => {
    if (/^\s*[-−]/.test(text)) return rejectField(context, rangeMessage);
    const result = parseDecimal(text, decimalSeparator);
    switch (result.status) {
      case 'invalid':
        return rejectField(context, `Enter a number, such as ${toLocaleText(2.5)}.`);
      case 'ambiguous':
        return rejectField(
          context,
          `That can be read two ways. Type ${result.groupedValue} or ${toLocaleText(result.decimalValue)}.`,
        );
      case 'valid':
        if (result.value > MAX_AMOUNT) return rejectField(context, 'That number is too large.');
        if (result.value === 0 && !isZeroAllowed) return rejectField(context, rangeMessage);
        return result.value;
    }
  });
}

/** Schema for a text field that holds an amount. Its output is in micros. */
export function createAmountField(
  decimalSeparator: DecimalSeparator,
  options?: NumberFieldOptions,
) {
  return createDecimalField(decimalSeparator, options).transform(
    (value, context) => toMicros(value) ?? rejectField(context, 'Use at most 6 decimal places.'),
  );
}
