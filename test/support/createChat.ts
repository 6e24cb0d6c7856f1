import type { DataCategory } from '@/domain/advisor/dataCategory';
import { retryReply, sendMessage } from '@/services/advisor/chat.service';
import { getConversation } from '@/services/advisor/conversation.service';
import { getRunningReplies } from '@/services/advisor/runningReplies';

import { createTestContext, type TestOptions } from './createTestContext';
import { setUpScriptedProvider } from './ScriptedProvider';

export type Chat = Awaited<ReturnType<typeof createChat>>;

/** Lets every pending promise callback run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** One conversation with a scripted provider, driven through the services. */
export async function createChat(categories?: DataCategory[] | null, options?: TestOptions) {
  const context = await createTestContext(options);
  const provider = await setUpScriptedProvider(context, categories);
  const shownTexts: string[] = [];
  const observer = {
    onText: ({ text }: { text: string }) => shownTexts.push(text),
    onSettled() {},
  };

  const chat = {
    context,
    provider,
    shownTexts,
    conversationId: '',
    listMessages: () =>
      getConversation(context, { conversationId: chat.conversationId, limit: 100 }).messages,
    getLastMessage() {
      const message = chat.listMessages().at(-1);
      if (!message) throw new Error(`conversation ${chat.conversationId} has no messages`);
      return message;
    },
    send(text: string) {
      const conversationId = chat.conversationId || undefined;
      chat.conversationId = sendMessage(context, { conversationId, text }, observer);
    },
    retry: () => retryReply(context, chat.conversationId, observer),
    async waitForReply() {
      await getRunningReplies(context).get(chat.conversationId)?.completion;
      return chat.getLastMessage();
    },
    exchange(text: string, reply: string) {
      provider.queueReply(reply);
      chat.send(text);
      return chat.waitForReply();
    },
  };
  return chat;
}
