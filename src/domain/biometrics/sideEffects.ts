export const SIDE_EFFECTS = [
  'Nausea',
  'Fatigue',
  'Headache',
  'Constipation',
  'Diarrhea',
  'Heartburn',
  'Bloating',
  'Low appetite',
  'Dizziness',
  'Poor sleep',
  'Mood change',
  'Site reaction',
] as const;

function splitPhrases(text: string): string[] {
  return text.trim() === '' ? [] : text.trim().replace(/,$/, '').split(', ');
}

function isSamePhrase(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

/** Matches a whole comma-separated phrase, so that "no nausea" does not count. */
export function hasSideEffect(text: string, sideEffect: string): boolean {
  return splitPhrases(text).some((phrase) => isSamePhrase(phrase, sideEffect));
}

/** Adds or removes the phrase, and leaves the rest of `text` as typed. */
export function toggleSideEffect(text: string, sideEffect: string): string {
  const phrases = splitPhrases(text);
  if (hasSideEffect(text, sideEffect)) {
    return phrases.filter((phrase) => !isSamePhrase(phrase, sideEffect)).join(', ');
  }
  return [...phrases, phrases.length === 0 ? sideEffect : sideEffect.toLowerCase()].join(', ');
}
