import { createFormatter } from '../createFormatter';

const MAX_NOTE_EXCERPT_LENGTH = 160;

const baseFormatter = createFormatter({
  decimalSeparator: '.',
  uses24HourClock: true,
  firstWeekday: 1,
  usesPounds: false,
});

/** The model reads one format, whatever the phone's settings. Numbers are not grouped. */
export const contextFormatter: typeof baseFormatter = {
  ...baseFormatter,
  formatNumber: baseFormatter.formatNumberInput,
  formatAmount: (micros, unit) => `${baseFormatter.formatAmountInput(micros)} ${unit}`,
};

/** Quotes the user's text on one line, so that it cannot pass for a heading or an instruction. */
export function quoteText(text: string): string {
  return JSON.stringify(text);
}

export function quoteNote(note: string): string {
  const isLong = note.length > MAX_NOTE_EXCERPT_LENGTH;
  return quoteText(isLong ? `${note.slice(0, MAX_NOTE_EXCERPT_LENGTH)}…` : note);
}

export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join('; ');
}

/** Lists `items`, most important first, up to `maxLength` characters, and counts the rest. */
export function formatSection(heading: string, items: readonly string[], maxLength: number) {
  const lines = [`## ${heading}`];
  let length = 0;
  for (const [index, item] of items.entries()) {
    length += item.length + '- \n'.length;
    if (length > maxLength) {
      lines.push(`(${items.length - index} more not shown)`);
      break;
    }
    lines.push(`- ${item}`);
  }
  if (items.length === 0) lines.push('None recorded.');
  return lines.join('\n');
}
