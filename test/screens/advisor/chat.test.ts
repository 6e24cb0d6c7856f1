import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import { listMemoryItems } from '@/services/advisor/memory.service';
import { ALL_TAGS, api } from '@/store/api';

import { formatStructuredBlock, PARTIAL_REPLY } from '../../../dev/advisor/scriptedResponses';
import { renderAdvisor, sendChatMessage, startConversation } from '../../support/renderAdvisor';
import { flushUpdates, press, typeText } from '../../support/renderApp';
import { seedCompound, seedVersion } from '../../support/scheduleBuilders';
import { lapsePaidTier } from '../../support/setTier';

async function receiveReply(reply: string) {
  const app = await renderAdvisor(undefined, (context) =>
    seedVersion(context, seedCompound(context, { id: 'compound-1' }).id),
  );
  app.provider.queueReply(reply);
  await startConversation('Question');
  await screen.findByRole('button', { name: 'Copy reply' });
  return app;
}

async function startStreaming() {
  const app = await renderAdvisor();
  const stream = app.provider.queueStream();
  await startConversation('Question');
  stream.emitToken('First words');
  await screen.findByText('First words');
  return { ...app, stream };
}

describe('the consent sheet', () => {
  beforeEach(async () => {
    await renderAdvisor(null, (context) => seedCompound(context));
    await startConversation('My draft');
  });

  it('starts with only Messages ticked, and Select all ticks the six categories', async () => {
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/^Messages/);
    await press('Select all');
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(6);
  });

  it('keeps the draft after Cancel', async () => {
    await press('Cancel');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('My draft');
  });

  it('says why nothing can be sent without Messages', async () => {
    await press(/^Messages/, 'checkbox');
    expect(screen.getByText(/Without it, chat sends nothing/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Allow' })).toBeDisabled();
  });

  it('shows the context for the ticked categories', async () => {
    await press(/^Protocol/, 'checkbox');
    await press('See what is sent');
    expect(await screen.findByText(/## Protocol - "Semaglutide"/)).not.toHaveTextContent(/## Labs/);
  });
});

describe('a reply', () => {
  it('is copied with one tap', async () => {
    const { context } = await receiveReply('You logged **3** doses.');
    await press('Copy reply');
    expect(context.clipboard.text).toBe('You logged **3** doses.');
  });

  it.each([
    ['a line break inside bold text', '**First  \nsecond**', 'First second'],
    ['HTML as text', '<b>5 +- 1</b>', '<b>5 +- 1</b>'],
    ['an invalid block as text', '```vialnote\n{"cards": 1}\n```', '{"cards": 1}'],
  ])('shows %s', async (_name, reply, expectedText) => {
    await receiveReply(reply);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('loads no image', async () => {
    await receiveReply(
      '![a](https://example.com/a.png) [![b][c]](https://example.com)\n\n[c]: c.png',
    );
    expect(screen.getAllByText('Picture not loaded')).toHaveLength(2);
    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  });

  it('shows a link’s address before opening it', async () => {
    const { context } = await receiveReply('See [this page](https://example.com/?q=1).');
    fireEvent.press(screen.getByRole('link', { name: 'this page' }));
    expect(await screen.findByText('https://example.com/?q=1')).toBeOnTheScreen();
    expect(context.links.openedUrls).toEqual([]);
    await press('Open');
    expect(context.links.openedUrls).toEqual(['https://example.com/?q=1']);
  });

  it('does not offer to open a link that is not https', async () => {
    await receiveReply('[Call](tel:5550100)');
    fireEvent.press(screen.getByRole('link', { name: 'Call' }));
    await screen.findByText('tel:5550100');
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('keeps its text after Stop', async () => {
    await startStreaming();
    await press('Stop');
    expect(await screen.findByText('Stopped.')).toBeOnTheScreen();
    expect(screen.getByText('First words')).toBeOnTheScreen();
  });

  it('continues while another screen is open', async () => {
    const { stream } = await startStreaming();
    await press('Back');
    stream.emitToken(' and the rest');
    stream.finish();
    await flushUpdates();
    await press(/^Question/);
    expect(await screen.findByText('First words and the rest')).toBeOnTheScreen();
  });

  it('is the only part of the chat that renders for a token', async () => {
    const { provider } = await receiveReply('Earlier answer');
    const stream = provider.queueStream();
    await sendChatMessage('Next');
    stream.emitToken('One');
    await screen.findByText('One');
    // A component that renders again gives its host element a new props object.
    const listProps = () =>
      [screen.getByText('Earlier answer'), screen.getByLabelText('Message')].map(
        ({ props }) => props,
      );
    const [answerProps, composerProps] = listProps();

    stream.emitToken(' two');
    await screen.findByText('One two');
    expect(listProps()[0]).toBe(answerProps);
    expect(listProps()[1]).toBe(composerProps);
    await press('Stop');
  });
});

describe('a new conversation', () => {
  it('leads to the sharing settings while no records are shared', async () => {
    await renderAdvisor(['messages']);
    await press('New conversation');
    await press('Choose what to share');
    expect(await screen.findByRole('checkbox', { name: /^Labs/ })).not.toBeChecked();
  });
});

describe('the composer', () => {
  it('sends once when a second tap arrives before the screen has rendered again', async () => {
    const { context } = await renderAdvisor();
    await press('New conversation');
    await typeText('Message', 'Question');
    const sendButton = screen.getByRole('button', { name: 'Send' });
    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });
    await screen.findByRole('button', { name: 'Retry' });
    expect(context.http.requests).toHaveLength(1);
  });
});

describe('a failure', () => {
  it('keeps the partial text and offers Retry', async () => {
    const { provider } = await renderAdvisor();
    provider.queueFailure('connectionLost');
    provider.queueReply('Whole answer');
    await startConversation('Question');
    expect(await screen.findByText(/connection to desk.local was lost/)).toBeOnTheScreen();
    expect(screen.getByText(PARTIAL_REPLY)).toBeOnTheScreen();
    await press('Retry');
    expect(await screen.findByText('Whole answer')).toBeOnTheScreen();
  });

  it('leads to the provider settings after a rejected key', async () => {
    const { provider } = await renderAdvisor();
    provider.queueFailure('invalidKey');
    await startConversation('Question');
    await press('Open Settings');
    expect(await screen.findByLabelText('API key (optional)')).toBeOnTheScreen();
  });

  it('keeps an overlong draft and states the limit', async () => {
    await renderAdvisor();
    await startConversation('a'.repeat(8_001));
    expect(await screen.findByText(/at most 8,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(8_001));
  });
});

describe('cards and memory', () => {
  const formatReply = (...changes: object[]) =>
    `Here.${formatStructuredBlock({
      suggestions: changes.map((change) => ({ compound: 'Semaglutide', ...change })),
    })}`;

  it('shows an empty field in place of an amount that the model made up', async () => {
    const { context } = await receiveReply(
      formatReply({ action: 'changeDose', amount: 7.5, unit: 'mg' }),
    );
    expect(screen.queryByText(/7\.5/)).toBeNull();
    await press(/^Apply/);
    expect(screen.getByText('Enter a number, such as 2.5.')).toBeOnTheScreen();

    await typeText('New dose', '0,25');
    await press(/^Apply/);
    expect(await screen.findByText('0.25 mg')).toBeOnTheScreen();
    expect(selectCompoundVersions(context.db, 'compound-1').at(-1)?.doseMicros).toBe(250_000);
  });

  it.each([
    [{ action: 'changeSlots', slots: ['morning', 'night'] }, /stays 1 mg, so you would take more/],
    [
      { action: 'changeSchedule', pattern: { type: 'everyN', everyN: 3 } },
      /stays 1 mg, so you would take less/,
    ],
    [
      { action: 'changeSchedule', pattern: { type: 'daily' }, startDate: '2027-02-01' },
      /current schedule stops today/,
    ],
  ])('states the consequence of %j', async (change, expectedText) => {
    await receiveReply(formatReply(change));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('marks a card out of date once its schedule has changed', async () => {
    await receiveReply(
      formatReply({ action: 'changeSlots', slots: ['noon'] }, { action: 'pause' }),
    );
    await press(/^Apply: Change time/);
    expect(await screen.findByText('Out of date')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
  });

  it('shows saved memory under the reply, with Undo', async () => {
    const memory = [{ kind: 'goal', text: 'Prefers mornings' }];
    const { context } = await receiveReply(`Noted.${formatStructuredBlock({ memory })}`);
    await press('Undo remembering Prefers mornings');
    expect(screen.queryByText(/^Remembered/)).toBeNull();
    expect(listMemoryItems(context)).toEqual([]);
  });
});

describe('the conversation list', () => {
  it('renames a conversation', async () => {
    await receiveReply('Answer');
    await press('Back');
    await press('Options for Question');
    await press('Rename');
    await typeText('Name', 'January review');
    await press('Save');
    expect(await screen.findByRole('button', { name: /^January review/ })).toBeOnTheScreen();
  });

  it('deletes a conversation after asking', async () => {
    await receiveReply('Answer');
    await press('Back');
    await press('Options for Question');
    await press('Delete');
    await press('Delete conversation');
    expect(await screen.findByText('Ask about your log')).toBeOnTheScreen();
  });

  it('puts a starter question in the composer without sending it', async () => {
    const { context } = await renderAdvisor();
    await press('How has my weight changed?');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('How has my weight changed?');
    expect(context.http.requests).toEqual([]);
  });

  it('stays readable after a lapse, without the composer', async () => {
    const { context, store } = await receiveReply('Answer');
    await press('Back');
    lapsePaidTier(context);
    act(() => void store.dispatch(api.util.invalidateTags([...ALL_TAGS])));
    await flushUpdates();
    await press(/^Question/);
    expect(await screen.findByText('Answer')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
