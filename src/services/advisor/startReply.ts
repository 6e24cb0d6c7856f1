import type { Message } from '@/domain/advisor/conversation';
import type { DataCategory } from '@/domain/advisor/dataCategory';
import { isConnectionFailure } from '@/domain/advisor/providerFailure';

import type { ServiceContext } from '../context';
import { describeError } from '../describeError';
import { trackRequest } from './activeRequests';
import { buildAdvisorContext } from './advisorContext.service';
import { assertConsent, getConsent } from './consent.service';
import { requestChatReply } from './providerRequest.service';
import { ReplyRecord } from './replyRecord';
import { getRunningReplies } from './runningReplies';

/** Each update parses the whole reply as Markdown, so a longer reply is updated less often. */
const MIN_SHOWN_GROWTH_RATIO = 0.005;

export interface ReplyObserver {
  onText(progress: { conversationId: string; messageId: string; text: string }): void;
  onSettled(): void;
}

/** What a chat request would send now, and where. Throws unless Messages is allowed. */
export function assertChatConsent(context: ServiceContext) {
  const { hostname } = assertConsent(context, { type: 'categories', categories: ['messages'] });
  const categories: DataCategory[] = getConsent(context)?.categories ?? [];
  return { hostname, categories };
}

/** Requests the reply for a saved `streaming` message. It runs on whatever screen is open. */
export function startReply(
  context: ServiceContext,
  message: Pick<Message, 'id' | 'conversationId'>,
  observer: ReplyObserver,
): void {
  const { conversationId, id: messageId } = message;
  const { appLifecycle, backgroundTime } = context;
  const record = new ReplyRecord(context, message);
  const controller = new AbortController();

  let shownLength = 0;
  function showText(text: string) {
    if (Math.abs(text.length - shownLength) < text.length * MIN_SHOWN_GROWTH_RATIO) return;
    shownLength = text.length;
    observer.onText({ conversationId, messageId, text });
  }

  let isResumeAllowed = false;
  let resume = () => {};
  const removeLifecycleListener = appLifecycle.addListener((state) => {
    if (state === 'active') resume();
    else record.saveProgress();
  });

  async function requestReply(signal: AbortSignal) {
    const provenance = assertChatConsent(context);
    const { categories } = provenance;
    showText('');
    const reply = await requestChatReply(context, {
      ...buildAdvisorContext(context, { categories, conversationId }),
      categories,
      signal,
      onText: (replySoFar) => showText(record.updateText(replySoFar, provenance)),
    });
    record.saveCompletion(reply, provenance);
  }

  function waitUntilResumable(signal: AbortSignal) {
    return new Promise<void>((resolve) => {
      resume = resolve;
      signal.addEventListener('abort', () => resolve());
      if (isResumeAllowed || signal.aborted || appLifecycle.getState() === 'active') resolve();
    });
  }

  /** Only a cut that follows suspension by the operating system is requested again, once. */
  async function runReply(signal: AbortSignal) {
    let lease = backgroundTime.acquire();
    try {
      await requestReply(signal).catch(async (error: unknown) => {
        if (!lease.hasExpired() || !isConnectionFailure(describeError(error).code)) throw error;
        record.saveProgress();
        await waitUntilResumable(signal);
        lease.release();
        lease = backgroundTime.acquire();
        await requestReply(signal);
      });
    } finally {
      lease.release();
    }
  }

  const completion = trackRequest(context, controller.signal, runReply)
    .catch((error: unknown) => record.saveFailure(error))
    .finally(() => {
      removeLifecycleListener();
      getRunningReplies(context).delete(conversationId);
      observer.onSettled();
    });

  getRunningReplies(context).set(conversationId, {
    messageId,
    completion,
    stop: () => controller.abort(),
    allowResume() {
      isResumeAllowed = true;
      resume();
    },
  });
}
