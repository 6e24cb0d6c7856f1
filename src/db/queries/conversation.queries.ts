import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type { Message } from '@/domain/advisor/conversation';
import type { SuggestionCard } from '@/domain/advisor/suggestionCard';
import type { ScheduleVersion } from '@/domain/schedule/scheduleVersion';

import type { Database } from '../database';
import { createRecordNotFoundError } from '../records';
import { toScheduleVersion } from '../scheduleVersionRow';
import { conversations, messages, suggestionCards } from '../schema/advisor';
import { scheduleVersions } from '../schema/scheduleVersions';

const { updatedAt: _messageUpdatedAt, ...messageColumns } = getTableColumns(messages);
const { updatedAt: _cardUpdatedAt, ...cardColumns } = getTableColumns(suggestionCards);

/** Throws `recordNotFound` for an unknown id. */
export function selectConversationTitle(db: Database, conversationId: string): string {
  const row = db.select().from(conversations).where(eq(conversations.id, conversationId)).get();
  if (!row) throw createRecordNotFoundError(conversations, conversationId);
  return row.title;
}

/** Most recently active first. Walks the messages newest first and stops at `limit`. */
export function selectConversationSummaries(db: Database, limit: number) {
  const isLastMessage = sql`${messages.id} = (
    select latest.id from ${messages} as latest
    where latest.conversation_id = ${messages.conversationId}
    order by latest.created_at desc limit 1
  )`;
  return db
    .select({
      id: conversations.id,
      title: conversations.title,
      lastMessageAt: messages.createdAt,
      lastMessageStatus: messages.status,
    })
    .from(messages)
    .crossJoin(conversations)
    .where(and(eq(conversations.id, messages.conversationId), isLastMessage))
    .orderBy(desc(messages.createdAt))
    .limit(limit)
    .all();
}

/** The newest `limit` messages, oldest first. */
export function selectLatestMessages(
  db: Database,
  conversationId: string,
  limit: number,
): Message[] {
  return db
    .select(messageColumns)
    .from(messages)
    .where(eq(messages.conversationId, conversationId))
    .orderBy(desc(messages.createdAt))
    .limit(limit)
    .all()
    .reverse();
}

export function selectUserTexts(db: Database, conversationId: string): string[] {
  return db
    .select({ text: messages.text })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), eq(messages.role, 'user')))
    .all()
    .map(({ text }) => text);
}

export function selectMessageIds(db: Database, conversationId: string): string[] {
  return db
    .select({ id: messages.id })
    .from(messages)
    .where(eq(messages.conversationId, conversationId))
    .all()
    .map(({ id }) => id);
}

export function selectCards(db: Database, messageIds: string[]): SuggestionCard[] {
  return db
    .select(cardColumns)
    .from(suggestionCards)
    .where(inArray(suggestionCards.messageId, messageIds))
    .orderBy(suggestionCards.sortIndex)
    .all();
}

/** Throws `recordNotFound` for an unknown id. */
export function selectCard(db: Database, cardId: string): SuggestionCard {
  const card = db
    .select(cardColumns)
    .from(suggestionCards)
    .where(eq(suggestionCards.id, cardId))
    .get();
  if (!card) throw createRecordNotFoundError(suggestionCards, cardId);
  return card;
}

export function findBaseVersion(db: Database, card: SuggestionCard): ScheduleVersion | null {
  const row = db
    .select()
    .from(scheduleVersions)
    .where(eq(scheduleVersions.id, card.baseVersionId))
    .get();
  return row ? toScheduleVersion(row) : null;
}
