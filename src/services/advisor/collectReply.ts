import { stripReasoning } from '@/domain/advisor/stripReasoning';
import { MAX_REPLY_LENGTH } from '@/domain/limits';
import { UserError } from '@/domain/UserError';

/** Joins a token stream into a reply without reasoning. `onText` receives the reply so far. */
export async function collectReply(
  tokens: AsyncIterable<string>,
  onText?: (text: string) => void,
): Promise<string> {
  let receivedText = '';
  let reply = '';
  for await (const token of tokens) {
    receivedText += token;
    reply = stripReasoning(receivedText.slice(0, MAX_REPLY_LENGTH));
    onText?.(reply);
    if (receivedText.length > MAX_REPLY_LENGTH) {
      throw new UserError(`The reply exceeds MAX_REPLY_LENGTH (${MAX_REPLY_LENGTH})`, {
        code: 'incomplete',
        userMessage:
          'The reply went past 200,000 characters and was cut off. Ask for less at once.',
      });
    }
  }
  if (reply === '') {
    throw new UserError('The reply has no text', {
      code: 'emptyReply',
      userMessage: 'The model sent an empty reply. Try again, or choose another model in Settings.',
    });
  }
  return reply;
}
