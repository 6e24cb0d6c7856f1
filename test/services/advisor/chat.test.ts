import { grantConsent, withdrawConsent } from '@/services/advisor/consent.service';
import {
  deleteConversation,
  getConversation,
  listConversations,
  renameConversation,
} from '@/services/advisor/conversation.service';
import { finishRunningReplies, stopReply } from '@/services/advisor/runningReplies';
import { createServiceContext } from '@/services/context';

import { PARTIAL_REPLY } from '../../../dev/advisor/scriptedResponses';
import { createChat, flushPromises, type Chat } from '../../support/createChat';
import { TEST_DESTINATION } from '../../support/ScriptedProvider';
import { lapsePaidTier } from '../../support/setTier';

let chat: Chat;

beforeEach(async () => {
  chat = await createChat();
});

async function startStreaming() {
  const stream = chat.provider.queueStream();
  chat.send('Question');
  stream.emitToken('First words');
  await flushPromises();
  return stream;
}

const getSentTurns = () => chat.provider.getLastBody().messages.slice(1);

describe('sendMessage', () => {
  it('saves the question and the reply, and sends both with the next question', async () => {
    await chat.exchange('First', 'Answer');
    await chat.exchange('Second', 'Done');
    expect(chat.listMessages().map(({ text }) => text)).toEqual([
      'First',
      'Answer',
      'Second',
      'Done',
    ]);
    expect(getSentTurns().map(({ content }) => content)).toEqual(['First', 'Answer', 'Second']);
  });

  it('leaves out a reply that came from a category which is no longer allowed', async () => {
    await chat.exchange('First', 'Your hematocrit was 51.8');
    grantConsent(chat.context, { destination: TEST_DESTINATION, categories: ['messages'] });
    await chat.exchange('Second', 'Done');
    expect(getSentTurns()).toEqual([{ role: 'user', content: 'First\n\nSecond' }]);
  });

  it('bounds the history and starts it with the user', async () => {
    for (let index = 0; index < 5; index += 1) await chat.exchange('q'.repeat(8_000), 'Answer');
    expect(getSentTurns()).toEqual([{ role: 'user', content: 'q'.repeat(8_000) }]);
  });

  it.each(['  ', 'a'.repeat(8_001)])('saves nothing for an empty or overlong message', (text) => {
    expect(() => chat.send(text)).toThrow(expect.objectContaining({ code: 'invalidInput' }));
    expect(listConversations(chat.context, 10).summaries).toEqual([]);
  });

  it('reports a long reply in fewer updates than it has tokens', async () => {
    const reply = await chat.exchange('Question', 'word '.repeat(4_000));
    expect(reply.text).toHaveLength(19_999);
    expect(chat.shownTexts.length).toBeLessThan(1_000);
  });

  it('refuses a second message while a reply is running', async () => {
    await startStreaming();
    expect(() => chat.send('More')).toThrow(expect.objectContaining({ code: 'replyRunning' }));
    stopReply(chat.context, chat.conversationId);
  });

  it('is refused after a lapse, while the conversation stays readable', async () => {
    await chat.exchange('Question', 'Answer');
    lapsePaidTier(chat.context);
    expect(() => chat.send('More')).toThrow(expect.objectContaining({ code: 'upgradeRequired' }));
    expect(chat.getLastMessage().text).toBe('Answer');
  });
});

describe('an unfinished reply', () => {
  async function receiveCutReply() {
    chat.provider.queueFailure('connectionLost');
    chat.send('Question');
    return chat.waitForReply();
  }

  it('keeps its text and is failed when the stream is cut', async () => {
    expect(await receiveCutReply()).toMatchObject({ status: 'failed', text: PARTIAL_REPLY });
    expect(chat.context.http.requests).toHaveLength(1);
  });

  it('is replaced by Retry, which does not repeat the question', async () => {
    await receiveCutReply();
    chat.provider.queueReply('Whole answer');
    chat.retry();
    expect(await chat.waitForReply()).toMatchObject({ status: 'done', text: 'Whole answer' });
    expect(getSentTurns()).toEqual([{ role: 'user', content: 'Question' }]);
  });

  it('keeps its text when Retry fails too', async () => {
    await receiveCutReply();
    chat.retry();
    expect(await chat.waitForReply()).toMatchObject({
      text: PARTIAL_REPLY,
      failure: { code: 'unreachable' },
    });
  });

  it('cannot be retried without consent', async () => {
    await receiveCutReply();
    withdrawConsent(chat.context);
    expect(chat.retry).toThrow(expect.objectContaining({ code: 'consentRequired' }));
  });

  it.each<[string, () => void]>([
    ['Stop', () => stopReply(chat.context, chat.conversationId)],
    ['withdrawing consent', () => withdrawConsent(chat.context)],
    [
      'removing a category',
      () => grantConsent(chat.context, { destination: TEST_DESTINATION, categories: ['messages'] }),
    ],
  ])('is aborted by %s, and keeps its text', async (_name, action) => {
    await startStreaming();
    action();
    expect(await chat.waitForReply()).toMatchObject({
      text: 'First words',
      failure: { code: 'cancelled' },
    });
    expect(chat.context.http.requests[0]?.signal.aborted).toBe(true);
  });

  it('is failed, with the text up to leaving the app, after a kill', async () => {
    (await startStreaming()).emitToken(' and more');
    await flushPromises();
    chat.context.appLifecycle.setState('background');

    const { conversationId } = chat;
    const relaunchedContext = createServiceContext(chat.context);
    const { messages } = getConversation(relaunchedContext, { conversationId, limit: 10 });
    expect(messages.at(-1)).toMatchObject({ status: 'failed', text: 'First words and more' });
    stopReply(chat.context, conversationId);
  });
});

describe('in the background', () => {
  async function suspendDuringReply() {
    const stream = await startStreaming();
    chat.context.appLifecycle.setState('background');
    chat.context.backgroundTime.expire();
    stream.disconnect();
    await flushPromises();
  }

  it('holds background time until the reply is complete', async () => {
    const stream = await startStreaming();
    chat.context.appLifecycle.setState('background');
    expect(chat.context.backgroundTime.leases.size).toBe(1);
    stream.finish();
    expect((await chat.waitForReply()).status).toBe('done');
    expect(chat.context.backgroundTime.leases.size).toBe(0);
  });

  it.each<[string, () => unknown]>([
    ['the next foreground', () => chat.context.appLifecycle.setState('active')],
    ['the background task', () => finishRunningReplies(chat.context)],
  ])('requests a suspended reply again on %s', async (_name, resume) => {
    await suspendDuringReply();
    expect(chat.context.http.requests).toHaveLength(1);
    chat.provider.queueReply('Whole answer');
    resume();
    expect(await chat.waitForReply()).toMatchObject({ status: 'done', text: 'Whole answer' });
  });

  it('requests a suspended reply again only once', async () => {
    await suspendDuringReply();
    const secondStream = chat.provider.queueStream();
    chat.context.appLifecycle.setState('active');
    await flushPromises();
    chat.context.backgroundTime.expire();
    secondStream.disconnect();
    expect((await chat.waitForReply()).status).toBe('failed');
    expect(chat.context.http.requests).toHaveLength(2);
  });

  it('does not request a suspended reply again after consent is withdrawn', async () => {
    await suspendDuringReply();
    withdrawConsent(chat.context);
    expect((await chat.waitForReply()).status).toBe('failed');
    expect(chat.context.http.requests).toHaveLength(1);
  });
});

describe('conversations', () => {
  const listTitles = () => listConversations(chat.context, 10).summaries.map(({ title }) => title);

  it('are titled by the start of the first message until renamed', async () => {
    await chat.exchange('word '.repeat(30), 'Answer');
    expect(listTitles()).toEqual([`${'word '.repeat(11).trim()}…`]);
    renameConversation(chat.context, { conversationId: chat.conversationId, title: ' Labs ' });
    expect(listTitles()).toEqual(['Labs']);
  });

  it('are listed by their latest message', async () => {
    const { conversationId } = await chat.exchange('Older', 'Answer');
    chat.context.clock.advance(1_000);
    chat.conversationId = '';
    await chat.exchange('Newer', 'Answer');
    chat.context.clock.advance(1_000);
    chat.conversationId = conversationId;
    await chat.exchange('Follow-up', 'Answer');
    expect(listTitles()).toEqual(['Older', 'Newer']);
  });

  it('can be deleted during a reply, which stops it', async () => {
    await startStreaming();
    deleteConversation(chat.context, chat.conversationId);
    await finishRunningReplies(chat.context);
    expect(listTitles()).toEqual([]);
    expect(chat.context.http.requests[0]?.signal.aborted).toBe(true);
  });
});
