import type { Message } from './conversation';
import { areCategoriesAllowed, type DataCategory } from './dataCategory';

export const MAX_TURN_COUNT = 30;
/** In characters. Always holds the newest message, which has at most MAX_CHAT_MESSAGE_LENGTH. */
const MAX_HISTORY_LENGTH = 12_000;

type Turn = Pick<Message, 'role' | 'text'>;

/**
 * The newest finished messages that may be sent, oldest first. They start with the user and
 * alternate, as several chat templates require.
 */
export function selectTurns(
  messages: readonly Message[],
  allowedCategories: readonly DataCategory[],
): Turn[] {
  const turns: Turn[] = [];
  let totalLength = 0;
  for (const { role, text, status, categories } of messages.toReversed()) {
    if (status !== 'done' || !text || !areCategoriesAllowed(categories, allowedCategories))
      continue;
    totalLength += text.length;
    if (totalLength > MAX_HISTORY_LENGTH) break;
    const [nextTurn] = turns;
    if (nextTurn?.role === role) nextTurn.text = `${text}\n\n${nextTurn.text}`;
    else turns.unshift({ role, text });
  }
  return turns[0]?.role === 'assistant' ? turns.slice(1) : turns;
}
