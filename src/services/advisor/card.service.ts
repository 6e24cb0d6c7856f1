import { selectCompound, selectCompounds } from '@/db/queries/compound.queries';
import { findBaseVersion, selectCard, selectUserTexts } from '@/db/queries/conversation.queries';
import { selectLastTakenLog } from '@/db/queries/history.queries';
import { selectCompoundVersions, selectVersionsByCompound } from '@/db/queries/schedule.queries';
import { updateRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { suggestionCards } from '@/db/schema/advisor';
import { applyCardPayload } from '@/domain/advisor/applyCardPayload';
import { resolveSuggestion, type CardProposal } from '@/domain/advisor/resolveSuggestion';
import type { Suggestion } from '@/domain/advisor/structuredBlock';
import type { CardPayload, SuggestionCard } from '@/domain/advisor/suggestionCard';
import type { Compound } from '@/domain/compound/compound';
import { getCompoundNameKey } from '@/domain/compound/compoundRules';
import { createInvalidInputError } from '@/domain/parseInput';
import { findNextDose } from '@/domain/schedule/expandSchedule';
import type { ScheduleDefinition } from '@/domain/schedule/scheduleVersion';
import { getVersionInForce } from '@/domain/schedule/timeline';
import { toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { UserError } from '@/domain/UserError';

import type { ServiceContext } from '../context';
import { assertFeatureAllowed } from '../entitlement.service';
import { pauseSchedule, saveSchedule } from '../schedule.service';

/** Checks a suggestion against the app's own data. Null when it is invalid. */
export function proposeCard(
  { db, clock, locale }: ServiceContext,
  conversationId: string,
  suggestion: Suggestion,
): CardProposal | null {
  const nameKey = getCompoundNameKey(suggestion.compound);
  const [compound, ...namesakes] = selectCompounds(db).filter(
    ({ name, isArchived }) => !isArchived && getCompoundNameKey(name) === nameKey,
  );
  if (!compound || namesakes.length > 0) return null;
  return resolveSuggestion(suggestion, {
    unit: compound.unit,
    versions: selectCompoundVersions(db, compound.id),
    lastTakenDate: selectLastTakenLog(db, compound.id)?.localDate ?? null,
    userTexts: selectUserTexts(db, conversationId),
    decimalSeparator: locale.getSettings().decimalSeparator,
    today: toLocalDate(clock.getNow()),
  });
}

function isBaseInForce({ db }: ServiceContext, card: SuggestionCard, today: LocalDate): boolean {
  const { compoundId, baseVersionId } = card;
  const versions = selectVersionsByCompound(db, { startDate: today, compoundId }).get(compoundId);
  return getVersionInForce(versions ?? [], today)?.id === baseVersionId;
}

export interface CardDetail extends SuggestionCard {
  compound: Compound;
  /** Null when the version that the card was proposed for no longer exists. */
  change: { before: ScheduleDefinition; after: ScheduleDefinition } | null;
  isOutdated: boolean;
  /** The first dose on the new days, while a card that changes them can be applied. */
  nextDoseDate: LocalDate | null;
}

export function getCardDetail(context: ServiceContext, card: SuggestionCard): CardDetail {
  const today = toLocalDate(context.clock.getNow());
  const before = findBaseVersion(context.db, card);
  const after = before && applyCardPayload(before, card.payload);
  const isPending = card.state === 'pending';
  const isOutdated = isPending && !isBaseInForce(context, card, today);
  const changesDays = isPending && !isOutdated && card.payload.action === 'changeSchedule';
  const nextDose =
    changesDays && before && after ? findNextDose([{ ...before, ...after }], today) : undefined;
  return {
    ...card,
    compound: selectCompound(context.db, card.compoundId),
    change: before && after ? { before, after } : null,
    isOutdated,
    nextDoseDate: nextDose?.date ?? null,
  };
}

function fillAmount({ payload, change }: CardDetail, doseMicros?: number): CardPayload {
  if (payload.action !== 'changeDose' || payload.doseMicros !== null) return payload;
  if (doseMicros === undefined) throw createInvalidInputError('amount', 'Enter the new amount.');
  if (doseMicros === change?.before.doseMicros) {
    throw createInvalidInputError('amount', 'That is your dose already.');
  }
  return { action: 'changeDose', doseMicros };
}

/** Does nothing unless the card is pending. `doseMicros` fills a card that has no amount. */
export function applyCard(
  context: ServiceContext,
  { cardId, doseMicros }: { cardId: string; doseMicros?: number },
): void {
  assertFeatureAllowed(context, 'advisor');
  runInTransaction(context.db, () => {
    const card = getCardDetail(context, selectCard(context.db, cardId));
    if (card.state !== 'pending') return;
    if (card.isOutdated || !card.change) {
      throw new UserError(`version ${card.baseVersionId} of card ${cardId} is not in force`, {
        code: 'cardOutdated',
        userMessage: 'This schedule has changed since the suggestion was made. Ask again.',
      });
    }

    const payload = fillAmount(card, doseMicros);
    const { compoundId, change } = card;
    if (payload.action === 'pause') {
      pauseSchedule(context, compoundId);
    } else {
      const definition = applyCardPayload(change.before, payload);
      if (!definition) throw createInvalidInputError('amount', 'Enter an amount above 0.');
      saveSchedule(context, { compoundId, definition });
    }
    updateRecord(context, suggestionCards, cardId, { state: 'applied', payload });
  });
}

/** `isDismissed: false` undoes a dismissal. An applied card never changes. */
export function setCardDismissed(
  context: ServiceContext,
  { cardId, isDismissed }: { cardId: string; isDismissed: boolean },
): void {
  if (selectCard(context.db, cardId).state === 'applied') return;
  updateRecord(context, suggestionCards, cardId, { state: isDismissed ? 'dismissed' : 'pending' });
}
