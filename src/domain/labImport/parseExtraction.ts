import { z } from 'zod/v3';

import { parseJson } from '../advisor/parseJson';
import type { PrintedLabRow } from '../labs/labReport';
import { isLocalDate, type LocalDate } from '../time/localDate';
import { isWallClockTime, type WallClockTime } from '../time/wallClock';
import { UserError } from '../UserError';

export interface PageExtraction {
  labName: string | null;
  date: LocalDate | null;
  time: WallClockTime | null;
  rows: PrintedLabRow[];
}

/** Models write a number for a numeric cell, and null or nothing for an empty one. */
const cellSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((cell) => String(cell ?? '').trim());

const replySchema = z.object({
  labName: cellSchema,
  collectionDate: cellSchema,
  collectionTime: cellSchema,
  results: z.array(
    z.object({
      name: cellSchema,
      value: cellSchema,
      flag: cellSchema,
      unit: cellSchema,
      range: cellSchema,
    }),
  ),
});

function parseReply(replyText: string) {
  // Models wrap the object in a code fence or a sentence.
  const json = replyText.slice(replyText.indexOf('{'), replyText.lastIndexOf('}') + 1);
  const { data } = replySchema.safeParse(parseJson(json));
  if (data) return data;
  throw new UserError(`replyText of length ${replyText.length} is not a complete extraction`, {
    code: 'extractionUnreadable',
    userMessage:
      'The model did not answer with a complete table of results. Try again, or choose a model that reads images well.',
  });
}

/** Throws unless `replyText` holds one complete object: a partial table is never repaired. */
export function parseExtraction(replyText: string): PageExtraction {
  const { labName, collectionDate, collectionTime, results } = parseReply(replyText);
  return {
    labName: labName || null,
    date: isLocalDate(collectionDate) ? collectionDate : null,
    time: isWallClockTime(collectionTime) ? collectionTime : null,
    rows: results
      // A row with an illegible value is kept for the user to fill in; a bare heading is not.
      .filter(({ value, unit, range }) => value || unit || range)
      .map(({ name, value, flag, unit, range }) => ({
        name,
        valueText: value,
        unit,
        rangeText: range,
        rangeIndex: null,
        printedFlag: flag || null,
      })),
  };
}
