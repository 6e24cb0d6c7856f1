import { desc, getTableColumns, inArray } from 'drizzle-orm';

import type { MemoryItem } from '@/domain/advisor/memoryItem';

import type { Database } from '../database';
import { memoryItems } from '../schema/advisor';

const { updatedAt: _updatedAt, ...memoryColumns } = getTableColumns(memoryItems);

/** Newest first. SQLite reads the default `limit` of -1 as no limit. */
export function selectMemoryItems(db: Database, limit = -1): MemoryItem[] {
  return db
    .select(memoryColumns)
    .from(memoryItems)
    .orderBy(desc(memoryItems.createdAt))
    .limit(limit)
    .all();
}

export function selectMemoryItemsOfMessages(db: Database, messageIds: string[]): MemoryItem[] {
  return db
    .select(memoryColumns)
    .from(memoryItems)
    .where(inArray(memoryItems.messageId, messageIds))
    .all();
}
