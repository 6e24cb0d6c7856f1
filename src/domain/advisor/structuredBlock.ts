import { z } from 'zod/v3';

import { memoryContentSchema } from './memoryItem';
import { parseJson } from './parseJson';
import { changeScheduleSchema, changeSlotsSchema, pauseSchema } from './suggestionCard';

const MAX_BLOCK_ITEMS = 8;

const compoundField = { compound: z.string() };

const suggestionSchema = z.discriminatedUnion('action', [
  z.object({
    ...compoundField,
    action: z.literal('changeDose'),
    amount: z.number().positive().nullish(),
    unit: z.string().nullish(),
  }),
  changeSlotsSchema.extend(compoundField),
  changeScheduleSchema.extend(compoundField),
  pauseSchema.extend(compoundField),
]);
/** A change as the model writes it, before the app has checked it against its own data. */
export type Suggestion = z.infer<typeof suggestionSchema>;

const structuredBlockSchema = z
  .object({
    suggestions: z.array(suggestionSchema).max(MAX_BLOCK_ITEMS).default([]),
    memory: z.array(memoryContentSchema).max(MAX_BLOCK_ITEMS).default([]),
  })
  .strict();
type StructuredBlock = z.infer<typeof structuredBlockSchema>;

// Small models often label the block `json`.
const BLOCK_PATTERN = /```(?:vialnote|json)\b([^]*?)(?:```|$)/gi;
const PARTIAL_FENCE_PATTERN = /(^|\n)(`{1,2}|```[a-z]*)$/i;

/** The prose of an unfinished reply: no block, whether closed or half streamed. */
export function hideStructuredBlocks(text: string): string {
  return text.replace(BLOCK_PATTERN, '').replace(PARTIAL_FENCE_PATTERN, '').trim();
}

/**
 * Removes the blocks that match the schema and that `resolveBlock` accepts by returning a result.
 * Any other block stays in the text.
 */
export function extractStructuredBlocks<Result>(
  reply: string,
  resolveBlock: (block: StructuredBlock) => Result | null,
): { text: string; results: Result[] } {
  const results: Result[] = [];
  const text = reply.replace(BLOCK_PATTERN, (source, json: string) => {
    const block = structuredBlockSchema.safeParse(parseJson(json)).data;
    const result = block ? resolveBlock(block) : null;
    if (result === null) return source;
    results.push(result);
    return '';
  });
  return { text: text.trim(), results };
}
