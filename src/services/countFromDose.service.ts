import { selectCompoundVersions } from '@/db/queries/schedule.queries';
import { findNextDose } from '@/domain/schedule/expandSchedule';
import { getVersionInForce } from '@/domain/schedule/timeline';
import { addDays, toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { UserError } from '@/domain/UserError';

import type { ServiceContext } from './context';
import { saveSchedule } from './schedule.service';

interface OffScheduleDose {
  compoundId: string;
  scheduledDate: LocalDate;
  takenDate: LocalDate;
}

/** The date of the next dose under each of the user's two choices. */
interface CountFromDoseOffer {
  keepDate: LocalDate;
  countDate: LocalDate;
}

function planCount(
  context: ServiceContext,
  { compoundId, scheduledDate, takenDate }: OffScheduleDose,
) {
  if (takenDate === scheduledDate) return null;
  const today = toLocalDate(context.clock.getNow());
  const versions = selectCompoundVersions(context.db, compoundId);
  const current = getVersionInForce(versions, today);
  if (current?.type !== 'everyN' || current.isPaused || current.everyN === 1) return null;

  const keepDate = findNextDose(versions, addDays(scheduledDate, 1))?.date;
  const countDate = addDays(takenDate, current.everyN);
  // Back-dating an old dose must not move a schedule whose later doses have already come due.
  if (keepDate === undefined || keepDate < today || countDate < today) return null;
  if (keepDate === countDate || (current.endDate !== null && countDate > current.endDate)) {
    return null;
  }
  return { offer: { keepDate, countDate }, definition: { ...current, startDate: countDate } };
}

/** Null unless the dose was early or late, and is the latest of an every-N-days schedule. */
export function getCountFromDoseOffer(
  context: ServiceContext,
  dose: OffScheduleDose,
): CountFromDoseOffer | null {
  return planCount(context, dose)?.offer ?? null;
}

/** Restarts the interval, so that the next dose is N days after `takenDate`. */
export function countFromDose(context: ServiceContext, dose: OffScheduleDose): void {
  const plan = planCount(context, dose);
  if (!plan) {
    throw new UserError(`schedule of compound ${dose.compoundId} has no interval to restart`, {
      code: 'cannotCountFromDose',
      userMessage: 'The schedule has changed since this dose. Edit its start date instead.',
    });
  }
  saveSchedule(context, { compoundId: dose.compoundId, definition: plan.definition });
}
