import { selectMemoryItems } from '@/db/queries/memory.queries';
import { deleteRecord, insertRecord, updateRecord } from '@/db/records';
import { memoryItems } from '@/db/schema/advisor';
import type { Message } from '@/domain/advisor/conversation';
import {
  memoryContentSchema,
  type MemoryContent,
  type MemoryItem,
} from '@/domain/advisor/memoryItem';
import { parseInput } from '@/domain/parseInput';

import type { ServiceContext } from '../context';
import { assertFeatureAllowed } from '../entitlement.service';

export function listMemoryItems({ db }: ServiceContext): MemoryItem[] {
  return selectMemoryItems(db);
}

function insertMemoryItem(context: ServiceContext, item: Omit<MemoryItem, 'id' | 'createdAt'>) {
  const createdAt = context.clock.getNow().toISOString();
  insertRecord(context, memoryItems, { ...item, id: context.createId(), createdAt });
}

/** Adds an item when `id` is absent. An edited item keeps the categories that it came from. */
export function saveMemoryItem(
  context: ServiceContext,
  { id, ...input }: MemoryContent & { id?: string },
): void {
  assertFeatureAllowed(context, 'advisor');
  const content = parseInput(memoryContentSchema, input);
  if (id) updateRecord(context, memoryItems, id, content);
  else insertMemoryItem(context, { ...content, categories: [], messageId: null });
}

/** Saves the items that a reply proposes, except those that are saved already. */
export function saveProposedMemory(
  context: ServiceContext,
  reply: Pick<Message, 'id' | 'categories'>,
  proposals: readonly MemoryContent[],
): void {
  if (proposals.length === 0) return;
  const savedTexts = new Set(listMemoryItems(context).map(({ text }) => text.toLowerCase()));
  for (const content of proposals) {
    if (savedTexts.has(content.text.toLowerCase())) continue;
    savedTexts.add(content.text.toLowerCase());
    insertMemoryItem(context, { ...content, categories: reply.categories, messageId: reply.id });
  }
}

export function deleteMemoryItem(context: ServiceContext, id: string): void {
  deleteRecord(context, memoryItems, id);
}

/** Undoes `deleteMemoryItem`. */
export function restoreMemoryItem(context: ServiceContext, item: MemoryItem): void {
  insertRecord(context, memoryItems, item);
}
