import { selectConversationTitle, selectLatestMessages } from '@/db/queries/conversation.queries';
import { insertRecord, updateRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { conversations, messages } from '@/db/schema/advisor';
import {
  buildConversationTitle,
  messageTextSchema,
  type Message,
} from '@/domain/advisor/conversation';
import { parseInput } from '@/domain/parseInput';
import { UserError } from '@/domain/UserError';

import type { ServiceContext } from '../context';
import { assertFeatureAllowed } from '../entitlement.service';
import { getRunningReplies } from './runningReplies';
import { assertChatConsent, startReply, type ReplyObserver } from './startReply';

function appendMessage(
  context: ServiceContext,
  values: Omit<Message, 'id' | 'createdAt' | 'failure'>,
): Message {
  const [previous] = selectLatestMessages(context.db, values.conversationId, 1);
  const earliestTimeMs = previous ? Date.parse(previous.createdAt) + 1 : 0;
  const createdAt = new Date(Math.max(context.clock.getNow().getTime(), earliestTimeMs));
  const message = {
    ...values,
    id: context.createId(),
    createdAt: createdAt.toISOString(),
    failure: null,
  };
  insertRecord(context, messages, message);
  return message;
}

function createConversation(context: ServiceContext, firstMessage: string): string {
  const id = context.createId();
  const title = buildConversationTitle(firstMessage);
  const createdAt = context.clock.getNow().toISOString();
  insertRecord(context, conversations, { id, title, createdAt });
  return id;
}

interface NewMessage {
  /** Absent for the first message of a conversation. */
  conversationId?: string;
  text: string;
}

/** Saves the message, starts the reply and returns the conversation's id without waiting for it. */
export function sendMessage(
  context: ServiceContext,
  input: NewMessage,
  observer: ReplyObserver,
): string {
  assertFeatureAllowed(context, 'advisor');
  const text = parseInput(messageTextSchema, input.text);
  const provenance = assertChatConsent(context);
  if (input.conversationId) {
    // Throws if the conversation was deleted on another device.
    selectConversationTitle(context.db, input.conversationId);
    if (getRunningReplies(context).has(input.conversationId)) {
      throw new UserError(`conversation ${input.conversationId} has a running reply`, {
        code: 'replyRunning',
        userMessage: 'Wait for the reply to finish, or stop it first.',
      });
    }
  }

  const reply = runInTransaction(context.db, () => {
    const conversationId = input.conversationId ?? createConversation(context, text);
    appendMessage(context, {
      conversationId,
      role: 'user',
      text,
      status: 'done',
      categories: ['messages'],
      hostname: null,
    });
    return appendMessage(context, {
      conversationId,
      role: 'assistant',
      text: '',
      status: 'streaming',
      ...provenance,
    });
  });
  startReply(context, reply, observer);
  return reply.conversationId;
}

/** Requests the conversation's last reply again. Does nothing unless that reply has failed. */
export function retryReply(
  context: ServiceContext,
  conversationId: string,
  observer: ReplyObserver,
): void {
  assertFeatureAllowed(context, 'advisor');
  const provenance = assertChatConsent(context);
  const [reply] = selectLatestMessages(context.db, conversationId, 1);
  if (!reply || reply.status === 'done' || getRunningReplies(context).has(conversationId)) return;
  updateRecord(context, messages, reply.id, { status: 'streaming', failure: null, ...provenance });
  startReply(context, reply, observer);
}
