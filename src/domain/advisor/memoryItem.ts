import { z } from 'zod/v3';

import { MAX_MEMORY_ITEM_LENGTH } from '../limits';
import type { IsoInstant } from '../time/wallClock';
import type { DataCategory } from './dataCategory';

export const MEMORY_KINDS = ['goal', 'constraint', 'decision'] as const;
export type MemoryKind = (typeof MEMORY_KINDS)[number];

export const memoryContentSchema = z.object({
  kind: z.enum(MEMORY_KINDS),
  text: z
    .string()
    .trim()
    .min(1, 'Write what the advisor should remember.')
    .max(MAX_MEMORY_ITEM_LENGTH, `Use at most ${MAX_MEMORY_ITEM_LENGTH} characters.`),
});
export type MemoryContent = z.infer<typeof memoryContentSchema>;

export interface MemoryItem extends MemoryContent {
  id: string;
  createdAt: IsoInstant;
  /** The item is sent only while all of these are allowed. Empty when the user wrote it. */
  categories: DataCategory[];
  /** The reply that proposed the item. */
  messageId: string | null;
}
