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
  const toKey = (text: string) => normalizeKeyword(text).replaceAll(' ', '');
  const valuesByKey = new Map<string, Value>();
  for (const [value, spellings] of Object.entries<string>(spellingsByValue)) {
    for (const spelling of [value, ...spellings.split(',')].filter(Boolean)) {
      valuesByKey.set(toKey(spelling), value as Value);
    }
  }
  return (text) => valuesByKey.get(text) ?? valuesByKey.get(toKey(text));
}
