import { toMicros } from '../amount/micros';
import type { DecimalSeparator } from '../amount/parseDecimal';
import type { DoseUnit } from '../compound/compound';
import { isSameDefinition } from '../schedule/carryEdit';
import type { ScheduleVersion } from '../schedule/scheduleVersion';
import { getVersionInForce } from '../schedule/timeline';
import { applyCardPayload, findNextDoseDate, type ReferenceDates } from './applyCardPayload';
import { isSpellingOfUnit, listStatedAmounts } from './statedAmounts';
import type { Suggestion } from './structuredBlock';
import type { CardPayload, SuggestionCard } from './suggestionCard';

/** What the app itself knows about the suggestion's compound and conversation. */
interface SuggestionFacts extends ReferenceDates {
  unit: DoseUnit;
  versions: readonly ScheduleVersion[];
  userTexts: readonly string[];
  decimalSeparator: DecimalSeparator;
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
      return {
        action: 'changeDose',
        doseMicros: findUserSuppliedAmount(suggestion, facts),
        unit: facts.unit,
      };
    case 'changeSlots':
      return { action: 'changeSlots', slots: suggestion.slots, slotTimes: suggestion.slotTimes };
    case 'changeSchedule':
      return {
        action: 'changeSchedule',
        pattern: suggestion.pattern,
        startDate: suggestion.startDate,
      };
    case 'pause':
      return { action: 'pause' };
  }
}

/**
 * Null when the schedule is absent or paused, or the result breaks the editor's rules, has no dose
 * left or changes nothing.
 */
export function resolveSuggestion(
  suggestion: Suggestion,
  facts: SuggestionFacts,
): CardProposal | null {
  const base = getVersionInForce(facts.versions, facts.today);
  if (!base || base.isPaused) return null;

  const payload = buildPayload(suggestion, facts);
  const definition = applyCardPayload(base, payload, facts);
  if (!definition || !findNextDoseDate(base, definition, facts)) return null;
  const keepsDefinition =
    payload.action === 'pause' || (payload.action === 'changeDose' && payload.doseMicros === null);
  if (!keepsDefinition && isSameDefinition(base, definition)) return null;
  return { compoundId: base.compoundId, baseVersionId: base.id, payload };
}
