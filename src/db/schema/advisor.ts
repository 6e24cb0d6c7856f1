import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  MESSAGE_ROLES,
  MESSAGE_STATUSES,
  type MessageFailure,
} from '@/domain/advisor/conversation';
import type { DataCategory } from '@/domain/advisor/dataCategory';
import { MEMORY_KINDS } from '@/domain/advisor/memoryItem';
import { CARD_STATES, type CardPayload } from '@/domain/advisor/suggestionCard';

import { recordColumns } from '../recordColumns';
import { compounds } from './compounds';

export const conversations = sqliteTable('conversations', {
  ...recordColumns,
  title: text('title').notNull(),
  createdAt: text('created_at').notNull(),
});

export const messages = sqliteTable(
  'messages',
  {
    ...recordColumns,
    conversationId: text('conversation_id')
      .notNull()
      .references(() => conversations.id),
    role: text('role', { enum: MESSAGE_ROLES }).notNull(),
    text: text('text').notNull(),
    status: text('status', { enum: MESSAGE_STATUSES }).notNull(),
    createdAt: text('created_at').notNull(),
    categories: text('categories', { mode: 'json' }).$type<DataCategory[]>().notNull(),
    hostname: text('hostname'),
    failure: text('failure', { mode: 'json' }).$type<MessageFailure>(),
  },
  (table) => [
    index('messages_by_conversation').on(table.conversationId, table.createdAt),
    index('messages_by_created_at').on(table.createdAt),
  ],
);

export const suggestionCards = sqliteTable(
  'suggestion_cards',
  {
    ...recordColumns,
    messageId: text('message_id')
      .notNull()
      .references(() => messages.id),
    sortIndex: integer('sort_index').notNull(),
    compoundId: text('compound_id')
      .notNull()
      .references(() => compounds.id),
    // No foreign key: a card outlives a deleted version, and is then out of date.
    baseVersionId: text('base_version_id').notNull(),
    payload: text('payload', { mode: 'json' }).$type<CardPayload>().notNull(),
    state: text('state', { enum: CARD_STATES }).notNull(),
  },
  (table) => [index('suggestion_cards_by_message').on(table.messageId)],
);

export const memoryItems = sqliteTable(
  'memory_items',
  {
    ...recordColumns,
    kind: text('kind', { enum: MEMORY_KINDS }).notNull(),
    text: text('text').notNull(),
    createdAt: text('created_at').notNull(),
    categories: text('categories', { mode: 'json' }).$type<DataCategory[]>().notNull(),
    // No foreign key: memory outlives the conversation that proposed it.
    messageId: text('message_id'),
  },
  (table) => [
    index('memory_items_by_created_at').on(table.createdAt),
    index('memory_items_by_message').on(table.messageId),
  ],
);
