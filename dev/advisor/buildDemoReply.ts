import { formatStructuredBlock } from './scriptedResponses';

const ACTIVE_COMPOUND_PATTERN = /^- ("(?:[^"\\]|\\.)*").* per dose; (.*)$/gm;
const ADHERENCE_PATTERN = /^- "(.*?)": .*adherence (\d+ of \d+)/gm;

const CARD_STEPS = `### To see suggestion cards

1. Add a compound with a *schedule*.
2. Under \`AI data sharing\`, tick:
   - **Protocol**
   - **Doses**

> This reply is scripted. A [link](https://example.com) shows its address first.`;

function formatAdherenceTable(systemText: string): string {
  const rows = [...systemText.matchAll(ADHERENCE_PATTERN)].map(
    ([, name, counts]) => `| ${name} | ${counts} |`,
  );
  if (rows.length === 0) return 'I cannot see any scheduled doses in what you shared.';
  return [
    'Here are your **last 90 days**:\n',
    '| Compound | Taken |',
    '| --- | --- |',
    ...rows,
  ].join('\n');
}

function buildPatternReply(compound: string): string {
  const suggestions = [
    { action: 'changeSchedule', compound, pattern: { type: 'everyN', everyN: 2 } },
    { action: 'pause', compound },
  ];
  return `Here are both options.${formatStructuredBlock({ suggestions })}`;
}

/** A scripted reply with two cards, for the compounds in `systemText`. */
export function buildDemoReply(systemText: string, question: string): string {
  const [first, second = first] = [...systemText.matchAll(ACTIVE_COMPOUND_PATTERN)].map(
    ([, quotedName = '', schedule = '']) => ({ name: JSON.parse(quotedName), schedule }),
  );
  const summary = formatAdherenceTable(systemText);
  if (!first || !second) {
    return `${summary}\n\n${CARD_STEPS}`;
  }
  if (/pause/i.test(question)) return buildPatternReply(first.name);
  const block = formatStructuredBlock({
    suggestions: [
      {
        action: 'changeSlots',
        compound: first.name,
        slots: [first.schedule.includes('Night') ? 'morning' : 'night'],
      },
      { action: 'changeDose', compound: second.name },
    ],
    memory: [{ kind: 'goal', text: 'Keep shots at one time of day' }],
  });
  return `${summary}\n\nNothing changes until you apply a card.${block}`;
}
