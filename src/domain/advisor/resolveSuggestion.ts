import { toMicros } from '../amount/micros';
import type { DecimalSeparator } from '../amount/parseDecimal';
import type { DoseUnit } from '../compound/compound';
import { isSameDefinition } from '../schedule/carryEdit';
import type { ScheduleVersion } from '../schedule/scheduleVersion';
import { getVersionInForce } from '../schedule/timeline';
import type { LocalDate } from '../time/localDate';
import { applyCardPayload } from './applyCardPayload';
import { isSpellingOfUnit, listStatedAmounts } from './statedAmounts';
import type { Suggestion } from './structuredBlock';
import type { CardPayload, SuggestionCard } from './suggestionCard';

/** What the app itself knows about the suggestion's compound and conversation. */
interface SuggestionFacts {
  unit: DoseUnit;
  versions: readonly ScheduleVersion[];
  lastTakenDate: LocalDate | null;
  userTexts: readonly string[];
  decimalSeparator: DecimalSeparator;
  today: LocalDate;
}

export type CardProposal = Pick<SuggestionCard, 'compoundId' | 'baseVersionId' | 'payload'>;

/** Returns null for an amount that the model made up, so that it is never stored or shown. */
function findUserSuppliedAmount(
  suggestion: Extract<Suggestion, { action: 'changeDose' }>,
  { unit, versions, userTexts, decimalSeparator }: SuggestionFacts,
): number | null {
  if (!suggestion.amount || !isSpellingOfUnit(suggestion.unit ?? '', unit)) return null;
  const userAmounts = [
    ...versions.map(({ doseMicros }) => doseMicros),
    ...userTexts.flatMap((text) => listStatedAmounts(text, unit, decimalSeparator)),
  ];
  const amountMicros = toMicros(suggestion.amount);
  return userAmounts.find((micros) => micros === amountMicros) ?? null;
}

function buildPayload(suggestion: Suggestion, facts: SuggestionFacts): CardPayload {
  switch (suggestion.action) {
    case 'changeDose':
      return { action: 'changeDose', doseMicros: findUserSuppliedAmount(suggestion, facts) };
    case 'changeSlots':
      return { action: 'changeSlots', slots: suggestion.slots, slotTimes: suggestion.slotTimes };
    case 'changeSchedule': {
      const { pattern } = suggestion;
      // An interval counted from today would make a dose due however recent the last one was.
      const anchorDate = pattern.type === 'everyN' ? facts.lastTakenDate : null;
      const startDate = suggestion.startDate ?? anchorDate ?? facts.today;
      return { action: 'changeSchedule', pattern, startDate };
    }
    case 'pause':
      return { action: 'pause' };
  }
}

/** Null when no schedule is running, the result breaks the editor's rules, or nothing changes. */
export function resolveSuggestion(
  suggestion: Suggestion,
  facts: SuggestionFacts,
): CardProposal | null {
  const base = getVersionInForce(facts.versions, facts.today);
  if (!base || base.isPaused) return null;

  const payload = buildPayload(suggestion, facts);
  const definition = applyCardPayload(base, payload);
  if (!definition) return null;
  const keepsDefinition =
    payload.action === 'pause' || (payload.action === 'changeDose' && payload.doseMicros === null);
  if (!keepsDefinition && isSameDefinition(base, definition)) return null;
  return { compoundId: base.compoundId, baseVersionId: base.id, payload };
}
