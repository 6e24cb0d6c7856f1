import {
  selectCards,
  selectConversationSummaries,
  selectConversationTitle,
  selectLatestMessages,
  selectMessageIds,
} from '@/db/queries/conversation.queries';
import { selectMemoryItemsOfMessages } from '@/db/queries/memory.queries';
import { deleteRecord, updateRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { conversations, messages, suggestionCards } from '@/db/schema/advisor';
import type { Message, MessageFailure } from '@/domain/advisor/conversation';
import type { MemoryItem } from '@/domain/advisor/memoryItem';
import { groupBy } from '@/domain/groupBy';
import { parseInput } from '@/domain/parseInput';
import { nameSchema } from '@/domain/textFields';

import type { ServiceContext } from '../context';
import { getCardDetail, type CardDetail } from './card.service';
import { getRunningReplies, stopReply } from './runningReplies';

const INTERRUPTED_FAILURE: MessageFailure = {
  code: 'interrupted',
  userMessage: 'The app closed before this reply finished.',
};

export type ConversationSummary = ReturnType<typeof selectConversationSummaries>[number];

export function listConversations(context: ServiceContext, limit: number) {
  const rows = selectConversationSummaries(context.db, limit + 1);
  const summaries = rows.slice(0, limit).map((row): ConversationSummary => {
    const isInterrupted =
      row.lastMessageStatus === 'streaming' && !getRunningReplies(context).has(row.id);
    return isInterrupted ? { ...row, lastMessageStatus: 'failed' } : row;
  });
  return { summaries, hasMore: rows.length > limit };
}

/**
 * A `streaming` row that this process is not writing was cut by a kill, or came from another
 * device. It is read as failed and not rewritten, since that edit would win over the finished reply.
 */
function markIfInterrupted(context: ServiceContext, message: Message): Message {
  const isRunning =
    getRunningReplies(context).get(message.conversationId)?.messageId === message.id;
  if (message.status !== 'streaming' || isRunning) return message;
  return { ...message, status: 'failed', failure: INTERRUPTED_FAILURE };
}

export interface MessageDetail extends Message {
  cards: CardDetail[];
  memoryItems: MemoryItem[];
}

/** The newest `limit` messages, oldest first. */
export function getConversation(
  context: ServiceContext,
  { conversationId, limit }: { conversationId: string; limit: number },
) {
  const title = selectConversationTitle(context.db, conversationId);
  const rows = selectLatestMessages(context.db, conversationId, limit + 1);
  const messageIds = rows.map(({ id }) => id);
  const cards = groupBy(selectCards(context.db, messageIds), ({ messageId }) => messageId);
  const memoryItems = groupBy(
    selectMemoryItemsOfMessages(context.db, messageIds),
    ({ messageId }) => messageId,
  );
  const details = rows.slice(-limit).map((message): MessageDetail => ({
    ...markIfInterrupted(context, message),
    cards: (cards.get(message.id) ?? []).map((card) => getCardDetail(context, card)),
    memoryItems: memoryItems.get(message.id) ?? [],
  }));
  return { title, messages: details, hasEarlierMessages: rows.length > limit };
}

export function renameConversation(
  context: ServiceContext,
  { conversationId, title }: { conversationId: string; title: string },
): void {
  const changes = { title: parseInput(nameSchema, title) };
  updateRecord(context, conversations, conversationId, changes);
}

/** Saved memory and applied schedule changes stay. */
export function deleteConversation(context: ServiceContext, conversationId: string): void {
  stopReply(context, conversationId);
  runInTransaction(context.db, () => {
    const messageIds = selectMessageIds(context.db, conversationId);
    for (const { id } of selectCards(context.db, messageIds)) {
      deleteRecord(context, suggestionCards, id);
    }
    for (const id of messageIds) deleteRecord(context, messages, id);
    deleteRecord(context, conversations, conversationId);
  });
}
