import type { Slot } from '../../schedule/slot';

/** Lowercases, and removes accents and punctuation: `Taken_At (ISO)` becomes `taken at iso`. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

/** `spellingsByValue` lists the other accepted spellings of each value, separated by commas. */
export function createKeywordMatcher<Value extends string>(
  spellingsByValue: Record<Value, string>,
): (text: string) => Value | undefined {
  // A symbol such as a tick has no letters, so it is its own key, without the emoji selector.
  const toKey = (text: string) =>
    normalizeKeyword(text).replaceAll(' ', '') || text.replace('\ufe0f', '').trim();
  const valuesByKey = new Map<string, Value>();
  for (const [value, spellings] of Object.entries<string>(spellingsByValue)) {
    for (const spelling of [value, ...spellings.split(',')].filter(Boolean)) {
      valuesByKey.set(toKey(spelling), value as Value);
    }
  }
  return (text) => valuesByKey.get(text) ?? valuesByKey.get(toKey(text));
}

export const matchSlot = createKeywordMatcher<Slot>({
  morning: 'am',
  noon: 'midday',
  night: 'evening, bedtime, pm',
});
