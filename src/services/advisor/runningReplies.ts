import type { ServiceContext } from '../context';

interface RunningReply {
  messageId: string;
  stop(): void;
  /** Lets a reply that the operating system suspended be requested again while in the background. */
  allowResume(): void;
  /** Resolves, and never rejects, once the outcome is saved. */
  completion: Promise<void>;
}

const repliesByContext = new WeakMap<ServiceContext, Map<string, RunningReply>>();

/** This process's unfinished replies, by conversation id. */
export function getRunningReplies(context: ServiceContext): Map<string, RunningReply> {
  const replies = repliesByContext.get(context) ?? new Map<string, RunningReply>();
  repliesByContext.set(context, replies);
  return replies;
}

export function stopReply(context: ServiceContext, conversationId: string): void {
  getRunningReplies(context).get(conversationId)?.stop();
}

/** For the background task. Resolves when no reply is unfinished. */
export async function finishRunningReplies(context: ServiceContext): Promise<void> {
  const replies = [...getRunningReplies(context).values()];
  for (const reply of replies) reply.allowResume();
  await Promise.all(replies.map(({ completion }) => completion));
}
