import { z } from 'zod/v3';

import { MAX_CHAT_MESSAGE_LENGTH, MAX_NAME_LENGTH } from '../limits';
import type { IsoInstant } from '../time/wallClock';
import type { DataCategory } from './dataCategory';

export const MESSAGE_ROLES = ['user', 'assistant'] as const;
export type MessageRole = (typeof MESSAGE_ROLES)[number];

export const MESSAGE_STATUSES = ['streaming', 'done', 'failed'] as const;
type MessageStatus = (typeof MESSAGE_STATUSES)[number];

export const messageFailureSchema = z.object({ code: z.string(), userMessage: z.string() });
export type MessageFailure = z.infer<typeof messageFailureSchema>;

export interface Message {
  id: string;
  conversationId: string;
  role: MessageRole;
  text: string;
  status: MessageStatus;
  /** Increases within a conversation, whatever the clock says. */
  createdAt: IsoInstant;
  /** The message is sent again only while all of these are allowed. */
  categories: DataCategory[];
  /** The host that produced a reply. Null for the user's messages. */
  hostname: string | null;
  failure: MessageFailure | null;
}

export const messageTextSchema = z
  .string()
  .trim()
  .min(1, 'Type a message first.')
  .max(MAX_CHAT_MESSAGE_LENGTH, 'A message can have at most 8,000 characters.');

/** The start of the first message, cut between words. */
export function buildConversationTitle(firstMessage: string): string {
  const text = firstMessage.replace(/\s+/g, ' ');
  if (text.length <= MAX_NAME_LENGTH) return text;
  return `${text.slice(0, MAX_NAME_LENGTH - 1).replace(/ \S*$|[\ud800-\udbff]$/, '')}…`;
}
