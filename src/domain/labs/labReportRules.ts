import { z } from 'zod/v3';

import type { DecimalSeparator } from '../amount/parseDecimal';
import { MAX_NAME_LENGTH } from '../limits';
import { localDateSchema } from '../schedule/scheduleRules';
import type { LocalDate } from '../time/localDate';
import { isWallClockTime } from '../time/wallClock';
import { detectDecimalSeparator, listAmbiguousNumbers } from './labNumber';
import {
  MAX_LAB_RANGE_LENGTH,
  MAX_LAB_ROW_COUNT,
  MAX_LAB_UNIT_LENGTH,
  MAX_LAB_VALUE_LENGTH,
} from './parseLabRow';
import { parseLabValue } from './parseLabValue';
import { listPrintedRanges } from './parseReferenceRange';

function createTextField(maxLength: number) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

const rowSchema = z.object({
  /** The id of the stored result that this row edits; null for a new row. */
  markerId: z.string().nullable(),
  name: createTextField(MAX_NAME_LENGTH),
  valueText: createTextField(MAX_LAB_VALUE_LENGTH),
  unit: createTextField(MAX_LAB_UNIT_LENGTH),
  rangeText: createTextField(MAX_LAB_RANGE_LENGTH),
  rangeIndex: z.number().int().nullable(),
  printedFlag: z.string().nullable(),
});

export type LabRowValues = z.infer<typeof rowSchema>;

export const EMPTY_LAB_ROW: LabRowValues = {
  markerId: null,
  name: '',
  valueText: '',
  unit: '',
  rangeText: '',
  rangeIndex: null,
  printedFlag: null,
};

export function isBlankRow({ name, valueText, unit, rangeText }: LabRowValues): boolean {
  return !(name || valueText || unit || rangeText);
}

/** Digits and marks alone are a mistyped number or range, not a text result. */
function findRowErrors(row: LabRowValues): Partial<Record<keyof LabRowValues, string>> {
  if (isBlankRow(row)) return {};
  const isMalformedValue =
    /^[<>=\d.,\s]+$/.test(row.valueText) && !parseLabValue(row.valueText, '.');
  const isMalformedRange =
    /^[-–<>=.,\s]*\d[-–<>=\d.,\s]*$/.test(row.rangeText) &&
    listPrintedRanges(row.rangeText, '.').length + listPrintedRanges(row.rangeText, ',').length ===
      0;
  return {
    ...(!row.name && { name: 'Enter the marker’s name.' }),
    ...(!row.valueText && { valueText: 'Enter a result.' }),
    ...(isMalformedValue && { valueText: 'Check this number.' }),
    ...(isMalformedRange && {
      rangeText: 'Write it like 10-40 or <200.',
    }),
  };
}

interface SeparatorSource {
  /** The user's choice, if any. */
  decimalSeparator: DecimalSeparator | null;
  rows: readonly Pick<LabRowValues, 'valueText' | 'rangeText'>[];
}

/**
 * `separator` is null when the rows hold a number such as `5,700` that neither the other rows nor
 * the phone's setting explain. `ambiguousNumber` is the first number that depends on it.
 */
export function resolveDecimalSeparator(
  { decimalSeparator, rows }: SeparatorSource,
  localeSeparator: DecimalSeparator,
) {
  const texts = rows.flatMap(({ valueText, rangeText }) => [valueText, rangeText]);
  const ambiguousNumbers = listAmbiguousNumbers(texts);
  const isLocaleSufficient = ambiguousNumbers.every((text) => text.includes(localeSeparator));
  return {
    separator:
      decimalSeparator ??
      detectDecimalSeparator(texts) ??
      (isLocaleSufficient ? localeSeparator : null),
    ambiguousNumber: ambiguousNumbers[0] ?? null,
  };
}

export function createLabReportFormSchema(today: LocalDate, localeSeparator: DecimalSeparator) {
  const checkedRowSchema = rowSchema.superRefine((row, context) => {
    for (const [field, message] of Object.entries(findRowErrors(row))) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
  return z
    .object({
      date: z
        .string()
        .nullable()
        .pipe(localDateSchema.refine((date) => date <= today, 'This date is in the future.')),
      time: z.string().refine(isWallClockTime, 'Choose a valid time.').nullable(),
      labName: createTextField(MAX_NAME_LENGTH).transform((name) => name || null),
      decimalSeparator: z.enum(['.', ',']).nullable(),
      rows: z
        .array(checkedRowSchema)
        .max(MAX_LAB_ROW_COUNT, `A report holds at most ${MAX_LAB_ROW_COUNT} results.`)
        .refine((rows) => !rows.every(isBlankRow), 'Add at least one result.'),
    })
    .transform((values, context) => {
      const { separator, ambiguousNumber } = resolveDecimalSeparator(values, localeSeparator);
      if (separator === null) {
        const message = `Choose what ${ambiguousNumber} means, below the results.`;
        context.addIssue({ code: 'custom', path: ['decimalSeparator'], message });
        return z.NEVER;
      }
      const rows = values.rows.filter((row) => !isBlankRow(row));
      return { ...values, decimalSeparator: separator, rows };
    });
}

export type LabReportFormValues = z.input<ReturnType<typeof createLabReportFormSchema>>;
export type LabReportInput = z.output<ReturnType<typeof createLabReportFormSchema>>;

export const markerNameFormSchema = z.object({
  displayName: createTextField(MAX_NAME_LENGTH).min(1, 'Enter a name.'),
});
