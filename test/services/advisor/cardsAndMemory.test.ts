import { selectCompound } from '@/db/queries/compound.queries';
import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import { DAY_MS } from '@/domain/time/durations';
import { applyCard, setCardDismissed } from '@/services/advisor/card.service';
import { grantConsent } from '@/services/advisor/consent.service';
import { deleteConversation } from '@/services/advisor/conversation.service';
import { listMemoryItems, saveMemoryItem } from '@/services/advisor/memory.service';
import { saveProvider } from '@/services/advisor/provider.service';
import { updateCompound } from '@/services/compound.service';
import { logDose } from '@/services/dose.service';
import { saveSchedule } from '@/services/schedule.service';

import { formatStructuredBlock } from '../../../dev/advisor/scriptedResponses';
import { createChat, flushPromises, type Chat } from '../../support/createChat';
import { buildDefinition, seedCompound, seedVersion } from '../../support/scheduleBuilders';
import { TEST_DESTINATION } from '../../support/ScriptedProvider';

let chat: Chat;
let compoundId: string;

beforeEach(async () => {
  chat = await createChat(undefined, { now: '2027-01-11T07:00:00' });
  compoundId = seedCompound(chat.context).id;
  seedVersion(chat.context, compoundId);
});

const formatSuggestion = (fields: object) =>
  formatStructuredBlock({ suggestions: [{ compound: 'semaglutide', ...fields }] });

async function receiveCard(fields: object, question = 'Question') {
  const [card] = (await chat.exchange(question, `Here.${formatSuggestion(fields)}`)).cards;
  if (!card) throw new Error(`no card for ${JSON.stringify(fields)}`);
  return card;
}

const receivePatternCard = (pattern: object) => receiveCard({ action: 'changeSchedule', pattern });

const listVersions = () => selectCompoundVersions(chat.context.db, compoundId);
const TO_NIGHT = { action: 'changeSlots', slots: ['night'] };

describe('applyCard', () => {
  it.each([
    [{ action: 'changeDose', amount: 2.5, unit: 'mg' }, { doseMicros: 2_500_000 }],
    [{ ...TO_NIGHT, slotTimes: { night: '21:30' } }, { slotTimes: { night: '21:30' } }],
    [
      { action: 'changeSchedule', pattern: { type: 'weekdays', weekdays: [1, 4] } },
      { type: 'weekdays', weekdays: [1, 4], slots: ['morning'], doseMicros: 1_000_000 },
    ],
    [{ action: 'pause' }, { isPaused: true }],
  ])('creates one version for %j, however often it is called', async (fields, expectedVersion) => {
    const card = await receiveCard(fields, 'I was prescribed 2.5 mg');
    expect(listVersions()).toHaveLength(1);
    applyCard(chat.context, { cardId: card.id });
    applyCard(chat.context, { cardId: card.id });
    expect(listVersions().slice(1)).toMatchObject([expectedVersion]);
  });

  it('refuses a card whose schedule has changed since', async () => {
    const card = await receiveCard(TO_NIGHT);
    saveSchedule(chat.context, { compoundId, definition: buildDefinition({ slots: ['noon'] }) });
    expect(chat.getLastMessage().cards[0]?.isOutdated).toBe(true);
    expect(() => applyCard(chat.context, { cardId: card.id })).toThrow(
      expect.objectContaining({ code: 'cardOutdated' }),
    );
  });

  it('refuses an amount once the compound has another unit', async () => {
    const fields = { action: 'changeDose', amount: 2.5, unit: 'mg' };
    const card = await receiveCard(fields, 'I was prescribed 2.5 mg');
    const compound = selectCompound(chat.context.db, compoundId);
    updateCompound(chat.context, { compoundId, fields: { ...compound, unit: 'mL' } });
    expect(() => applyCard(chat.context, { cardId: card.id })).toThrow(
      expect.objectContaining({ code: 'cardOutdated' }),
    );
  });

  it('ignores a dismissed card', async () => {
    const { id: cardId } = await receiveCard(TO_NIGHT);
    setCardDismissed(chat.context, { cardId, isDismissed: true });
    applyCard(chat.context, { cardId });
    expect(listVersions()).toHaveLength(1);
  });

  it('needs the user’s amount for a card without one', async () => {
    const { id: cardId } = await receiveCard({ action: 'changeDose' });
    expect(() => applyCard(chat.context, { cardId })).toThrow(
      expect.objectContaining({ code: 'invalidInput' }),
    );
    applyCard(chat.context, { cardId, doseMicros: 750_000 });
    expect(listVersions().at(-1)?.doseMicros).toBe(750_000);
  });
});

describe('a changed pattern', () => {
  it('counts an interval from the last dose', async () => {
    logDose(chat.context, { compoundId, amountMicros: 1, takenAt: '2027-01-10T08:00:00.000Z' });
    const card = await receivePatternCard({ type: 'everyN', everyN: 5 });
    expect(card.change?.after.startDate).toBe('2027-01-10');
  });

  it('counts an interval from a dose that was taken after the suggestion', async () => {
    logDose(chat.context, { compoundId, takenAt: '2027-01-08T08:00:00.000Z' });
    const card = await receivePatternCard({ type: 'everyN', everyN: 5 });
    logDose(chat.context, { compoundId });
    expect(chat.getLastMessage().cards[0]?.nextDoseDate).toBe('2027-01-16');
    applyCard(chat.context, { cardId: card.id });
    expect(listVersions().at(-1)?.startDate).toBe('2027-01-11');
  });

  it('starts a run on the day that it is applied, and keeps showing that day', async () => {
    const card = await receivePatternCard({ type: 'singleRun', runDays: 20 });
    chat.context.clock.advance(3 * DAY_MS);
    applyCard(chat.context, { cardId: card.id });
    chat.context.clock.advance(DAY_MS);
    expect(chat.getLastMessage().cards[0]?.change?.after.startDate).toBe('2027-01-14');
  });

  it('keeps the last day of a single run', async () => {
    const run = { type: 'singleRun', startDate: '2027-01-05', runDays: 20 } as const;
    seedVersion(chat.context, compoundId, run);
    const card = await receivePatternCard({ type: 'weekdays', weekdays: [1, 4] });
    expect(card.change?.after.endDate).toBe('2027-01-24');
  });

  it('is out of date once its last dose has passed', async () => {
    await receivePatternCard({ type: 'window', endDate: '2027-01-12' });
    chat.context.clock.advance(2 * DAY_MS);
    expect(chat.getLastMessage().cards[0]?.isOutdated).toBe(true);
  });

  it('gives a new weekday one dose when each day has its own slot', async () => {
    seedVersion(chat.context, compoundId, {
      startDate: '2027-01-05',
      type: 'weekdays',
      weekdays: [1, 4],
      slots: ['morning', 'night'],
      slotsByWeekday: { 1: ['morning'], 4: ['night'] },
    });
    const card = await receivePatternCard({ type: 'weekdays', weekdays: [2, 4] });
    expect(card.change?.after).toMatchObject({ slotsByWeekday: { 2: ['morning'], 4: ['night'] } });
  });
});

describe('a card’s amount', () => {
  it.each([
    ['Move me to 2.5 mg', 2.5, 'mg', 2_500_000],
    ['now on 2,5MG.', 2.5, 'mg', 2_500_000],
    ['.5 milligrams please', 0.5, 'mg', 500_000],
    ['TB-500 750 mg', 750, 'mg', 750_000_000],
    ['B12 500 mg', 500, 'mg', 500_000_000],
    ['B12 500 mg', 12_500, 'mg', null],
    ['I take 2·5 mg', 5, 'mg', null],
    ['I take 2’5 mg', 5, 'mg', null],
    ['I take 2 1/2 mg', 2, 'mg', null],
    ['The pen has 4 mg in 3 mL', 4, 'mg', null],
    ['My dose is 4 mg per kilo', 4, 'mg', null],
    ['What should I take?', 2.5, 'mg', null],
    ['I take 12.5 mg', 2.5, 'mg', null],
    ['I take 2.5 mcg', 2.5, 'mg', null],
    ['I take 2.5 mg', 2.5, 'mcg', null],
    ['For 2.5 weeks', 2.5, 'mg', null],
    ['I take 1/2 mg', 2, 'mg', null],
    ['My vial is 5 mg/mL', 5, 'mg', null],
    ['My glucose is 95 mg/dL', 95, 'mg', null],
  ])('after "%s", for %d %s, is %s', async (question, amount, unit, doseMicros) => {
    const card = await receiveCard({ action: 'changeDose', amount, unit }, question);
    expect(card.payload).toMatchObject({ doseMicros });
  });

  it('is shown when an earlier schedule of the compound had it', async () => {
    seedVersion(chat.context, compoundId, { startDate: '2026-12-01', doseMicros: 500_000 });
    const card = await receiveCard({ action: 'changeDose', amount: 0.5, unit: 'mg' });
    expect(card.payload).toMatchObject({ doseMicros: 500_000 });
  });

  it('is not taken from the model’s replies or from another conversation', async () => {
    await chat.exchange('A friend takes 5 mg', 'Noted');
    chat.conversationId = '';
    await chat.exchange('Question', 'Some people take 5 mg');
    const card = await receiveCard({ action: 'changeDose', amount: 5, unit: 'mg' });
    expect(card.payload).toMatchObject({ doseMicros: null });
  });
});

describe('a structured block', () => {
  it.each([
    ['broken JSON', '\n\n```vialnote\n{"suggestions":[\n```'],
    ['unrelated JSON', '\n\n```json\n{"weight":80}\n```'],
    ['an unknown action', formatSuggestion({ action: 'deleteCompound' })],
    ['an unknown compound', formatSuggestion({ ...TO_NIGHT, compound: 'Other' })],
    ['no slot', formatSuggestion({ action: 'changeSlots', slots: [] })],
    ['no change', formatSuggestion({ action: 'changeSlots', slots: ['morning'] })],
    [
      'a run that is over',
      formatSuggestion({
        action: 'changeSchedule',
        pattern: { type: 'singleRun', runDays: 20 },
        startDate: '2026-01-11',
      }),
    ],
    [
      'a fractional interval',
      formatSuggestion({ action: 'changeSchedule', pattern: { type: 'everyN', everyN: 3.5 } }),
    ],
  ])('with %s stays text', async (_name, block) => {
    const reply = await chat.exchange('Question', `Here.${block}`);
    expect(reply).toMatchObject({ text: `Here.${block}`, cards: [] });
  });

  it('is never shown while it streams', async () => {
    const stream = chat.provider.queueStream();
    chat.send('Question');
    stream.emitToken('Here.');
    for (const character of formatSuggestion(TO_NIGHT)) stream.emitToken(character);
    await flushPromises();
    stream.finish();
    expect(await chat.waitForReply()).toMatchObject({ text: 'Here.', cards: [{}] });
    expect(new Set(chat.shownTexts)).toEqual(new Set(['', 'Here.']));
  });

  it('inside the model’s reasoning makes no card', async () => {
    const reply = `<think>${formatSuggestion(TO_NIGHT)}</think>No change.`;
    expect(await chat.exchange('Question', reply)).toMatchObject({ text: 'No change.', cards: [] });
  });
});

describe('memory', () => {
  const MEMORY = { kind: 'goal', text: 'Prefers mornings' } as const;
  const receiveMemory = () =>
    chat.exchange('Question', `Noted.${formatStructuredBlock({ memory: [MEMORY] })}`);

  async function isMemorySent() {
    await chat.exchange('Question', 'Answer');
    return JSON.stringify(chat.provider.getLastBody()).includes(MEMORY.text);
  }

  it('is saved once, under the reply that proposed it', async () => {
    expect((await receiveMemory()).memoryItems).toMatchObject([MEMORY]);
    await receiveMemory();
    expect(listMemoryItems(chat.context)).toHaveLength(1);
  });

  it('carries to another conversation and provider', async () => {
    const { conversationId, categories } = await receiveMemory();
    deleteConversation(chat.context, conversationId);
    chat.conversationId = '';
    const values = { address: 'https://example.com/v1', apiKey: '', model: 'other-model' };
    const destination = await saveProvider(chat.context, { providerId: 'custom', values });
    grantConsent(chat.context, { destination, categories });
    expect(await isMemorySent()).toBe(true);
  });

  it.each([
    ['left out', 'the model', receiveMemory, false],
    ['sent', 'the user', () => saveMemoryItem(chat.context, MEMORY), true],
  ])('is %s without Labs when %s wrote it', async (_result, _author, addMemory, expected) => {
    await addMemory();
    grantConsent(chat.context, {
      destination: TEST_DESTINATION,
      categories: ['messages', 'memory'],
    });
    expect(await isMemorySent()).toBe(expected);
  });
});
