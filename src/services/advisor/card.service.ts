import { selectCompound, selectCompounds } from '@/db/queries/compound.queries';
import { findBaseVersion, selectCard, selectUserTexts } from '@/db/queries/conversation.queries';
import { selectLastTakenLog } from '@/db/queries/history.queries';
import { selectCompoundVersions, selectVersionsByCompound } from '@/db/queries/schedule.queries';
import { updateRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { suggestionCards } from '@/db/schema/advisor';
import {
  applyCardPayload,
  findNextDoseDate,
  type ReferenceDates,
} from '@/domain/advisor/applyCardPayload';
import { resolveSuggestion, type CardProposal } from '@/domain/advisor/resolveSuggestion';
import type { Suggestion } from '@/domain/advisor/structuredBlock';
import type { CardPayload, SuggestionCard } from '@/domain/advisor/suggestionCard';
import type { Compound } from '@/domain/compound/compound';
import { getCompoundNameKey } from '@/domain/compound/compoundRules';
import { createInvalidInputError } from '@/domain/parseInput';
import type { ScheduleDefinition } from '@/domain/schedule/scheduleVersion';
import { getVersionInForce } from '@/domain/schedule/timeline';
import { toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { UserError } from '@/domain/UserError';

import type { ServiceContext } from '../context';
import { assertFeatureAllowed } from '../entitlement.service';
import { pauseSchedule, saveSchedule } from '../schedule.service';

function getReferenceDates({ db, clock }: ServiceContext, compoundId: string): ReferenceDates {
  return {
    today: toLocalDate(clock.getNow()),
    lastTakenDate: selectLastTakenLog(db, compoundId)?.localDate ?? null,
  };
}

/** Checks a suggestion against the app's own data. Null when it is invalid. */
export function proposeCard(
  context: ServiceContext,
  conversationId: string,
  suggestion: Suggestion,
): CardProposal | null {
  const { db, locale } = context;
  const nameKey = getCompoundNameKey(suggestion.compound);
  const [compound, ...namesakes] = selectCompounds(db).filter(
    ({ name, isArchived }) => !isArchived && getCompoundNameKey(name) === nameKey,
  );
  if (!compound || namesakes.length > 0) return null;
  return resolveSuggestion(suggestion, {
    unit: compound.unit,
    versions: selectCompoundVersions(db, compound.id),
    userTexts: selectUserTexts(db, conversationId),
    decimalSeparator: locale.getSettings().decimalSeparator,
    ...getReferenceDates(context, compound.id),
  });
}

function isBaseInForce({ db }: ServiceContext, card: SuggestionCard, today: LocalDate): boolean {
  const { compoundId, baseVersionId } = card;
  const versions = selectVersionsByCompound(db, { startDate: today, compoundId }).get(compoundId);
  return getVersionInForce(versions ?? [], today)?.id === baseVersionId;
}

export interface CardDetail extends SuggestionCard, ReferenceDates {
  compound: Compound;
  /** Null when the version that the card was proposed for no longer exists. */
  change: { before: ScheduleDefinition; after: ScheduleDefinition } | null;
  isOutdated: boolean;
  /** The next dose after the change, if it were applied today. */
  nextDoseDate: LocalDate | null;
}

export function getCardDetail(context: ServiceContext, card: SuggestionCard): CardDetail {
  const { payload } = card;
  const compound = selectCompound(context.db, card.compoundId);
  const dates = getReferenceDates(context, compound.id);
  const before = findBaseVersion(context.db, card);
  const after = before && applyCardPayload(before, payload, dates);
  const nextDoseDate = before && after && findNextDoseDate(before, after, dates);
  const hasOtherUnit = payload.action === 'changeDose' && payload.unit !== compound.unit;
  return {
    ...card,
    ...dates,
    compound,
    change: before && after && { before, after },
    isOutdated:
      card.state === 'pending' &&
      (hasOtherUnit || !nextDoseDate || !isBaseInForce(context, card, dates.today)),
    nextDoseDate,
  };
}

/** Fills in what the suggestion left open, so that an applied card keeps showing what it did. */
function completePayload({ payload, change }: CardDetail, doseMicros?: number): CardPayload {
  if (payload.action === 'changeSchedule')
    return { ...payload, startDate: change?.after.startDate };
  if (payload.action !== 'changeDose' || payload.doseMicros !== null) return payload;
  if (doseMicros === undefined) throw createInvalidInputError('amount', 'Enter the new amount.');
  if (doseMicros === change?.before.doseMicros) {
    throw createInvalidInputError('amount', 'That is your dose already.');
  }
  return { ...payload, doseMicros };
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
      throw new UserError(`card ${cardId} for version ${card.baseVersionId} is outdated`, {
        code: 'cardOutdated',
        userMessage: 'This suggestion no longer fits your schedule. Ask again.',
      });
    }

    const payload = completePayload(card, doseMicros);
    const { compoundId, change } = card;
    if (payload.action === 'pause') {
      pauseSchedule(context, compoundId);
    } else {
      const definition = applyCardPayload(change.before, payload, card);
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
