import { z } from 'zod/v3';

import { fromMicros, toMicros } from '@/domain/amount/micros';
import { createAmountField, createDecimalField } from '@/domain/amount/numberFields';
import type { DecimalSeparator } from '@/domain/amount/parseDecimal';
import { vialCountSchema, vialFieldsSchema } from '@/domain/stock/vialRules';

/** The amount in one vial, typed as a total or as volume and concentration. */
export function createVialAmountSchema(decimalSeparator: DecimalSeparator) {
  const amountField = createAmountField(decimalSeparator);
  const texts = { total: z.string(), volume: z.string(), concentration: z.string() };
  return z
    .discriminatedUnion('amountMode', [
      z.object({ ...texts, amountMode: z.literal('total'), total: amountField }),
      z.object({
        ...texts,
        amountMode: z.literal('volume'),
        volume: amountField,
        concentration: amountField,
      }),
    ])
    .transform((values, context) => {
      if (values.amountMode === 'total') return { totalMicros: values.total };
      const total = fromMicros(values.volume) * fromMicros(values.concentration);
      const totalMicros = toMicros(Number(total.toFixed(6)));
      if (totalMicros) return { totalMicros };
      const message = `That makes the total too ${totalMicros === 0 ? 'small' : 'large'}.`;
      context.addIssue({ code: z.ZodIssueCode.custom, path: ['concentration'], message });
      return z.NEVER;
    });
}

export function createVialFormSchema(decimalSeparator: DecimalSeparator) {
  const { lotNumber, openedDate, expiryDate } = vialFieldsSchema.shape;
  const optionalAmountField = z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(createAmountField(decimalSeparator, { isZeroAllowed: true }).optional());
  return z.object({
    amount: createVialAmountSchema(decimalSeparator),
    vialCount: createDecimalField(decimalSeparator).pipe(vialCountSchema),
    remaining: optionalAmountField,
    lowThreshold: optionalAmountField,
    lotNumber,
    openedDate,
    expiryDate,
  });
}

type VialFormSchema = ReturnType<typeof createVialFormSchema>;
export type VialFormValues = z.input<VialFormSchema>;
export type VialFormOutput = z.output<VialFormSchema>;
