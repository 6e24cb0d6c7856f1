import { selectCompounds } from '@/db/queries/compound.queries';
import { selectLastTakenLog } from '@/db/queries/history.queries';
import { selectLogsForRange } from '@/db/queries/scheduledDose.queries';
import type { Compound } from '@/domain/compound/compound';
import { MAX_CARRY_OVER_DAYS } from '@/domain/dose/resolveDoses';
import { compareByDueAt, isOpenDose } from '@/domain/dose/scheduledDose';
import { addDays, toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { summarizeCountdown, summarizeProgress } from '@/domain/today/summarizeDay';
import type {
  CompoundDose,
  ListedDose,
  TodayOverview,
  TodaySummary,
} from '@/domain/today/todayOverview';

import type { ServiceContext } from './context';
import { getRecentAdherence } from './history.service';
import { findNextOpenDose, listScheduledDoses } from './scheduledDose.service';

/** Days ahead that the main query covers, so that most compounds need no search of their own. */
const LOOKAHEAD_DAYS = 7;

/** Omits the items whose compound is not in `compounds`. */
function attachCompounds<Item extends { compoundId: string }>(
  items: Item[],
  compounds: Compound[],
) {
  return items.flatMap((item) => {
    const compound = compounds.find(({ id }) => id === item.compoundId);
    return compound ? [{ ...item, compound }] : [];
  });
}

function attachLastAmount({ db }: ServiceContext, dose: CompoundDose): ListedDose {
  const lastLog = isOpenDose(dose) ? selectLastTakenLog(db, dose.compoundId) : null;
  return { ...dose, lastAmountMicros: lastLog?.amountMicros ?? null };
}

function buildSummary(
  context: ServiceContext,
  today: LocalDate,
  listedDoses: CompoundDose[],
  nextDose: CompoundDose | undefined,
): TodaySummary {
  if (listedDoses.length > 0) return summarizeProgress(listedDoses, nextDose);
  if (!nextDose) return { type: 'unscheduled' };
  const { compoundId } = nextDose;
  return summarizeCountdown(today, {
    nextDose,
    adherence: getRecentAdherence(context, { compoundId }),
    lastTakenDate: selectLastTakenLog(context.db, compoundId)?.localDate ?? null,
  });
}

export function getTodayOverview(context: ServiceContext): TodayOverview {
  const now = context.clock.getNow();
  const today = toLocalDate(now);
  const compounds = selectCompounds(context.db);
  const activeCompounds = compounds.filter(({ isArchived }) => !isArchived);
  const range = {
    startDate: addDays(today, -MAX_CARRY_OVER_DAYS),
    endDate: addDays(today, LOOKAHEAD_DAYS),
  };
  const doses = attachCompounds(listScheduledDoses(context, { range }), activeCompounds);

  const earlierDoses = doses.filter(
    (dose) => dose.date < today && (isOpenDose(dose) || dose.log?.localDate === today),
  );
  const todayDoses = doses.filter((dose) => dose.date === today);
  const listedDoses = [...earlierDoses, ...todayDoses];
  const laterDoses = attachCompounds(
    activeCompounds.flatMap(
      ({ id: compoundId }) =>
        doses.find(
          (dose) => dose.compoundId === compoundId && dose.date > today && isOpenDose(dose),
        ) ??
        findNextOpenDose(context, { compoundId, fromDate: addDays(range.endDate, 1) }) ??
        [],
    ),
    activeCompounds,
  ).sort(compareByDueAt);

  const otherLogs = selectLogsForRange(context.db, { startDate: today, endDate: today })
    .filter(
      ({ id, localDate }) => localDate === today && !listedDoses.some(({ log }) => log?.id === id),
    )
    .sort((left, right) => Date.parse(left.takenAt) - Date.parse(right.takenAt));

  return {
    date: today,
    now: now.toISOString(),
    activeCompoundCount: activeCompounds.length,
    archivedCompoundCount: compounds.length - activeCompounds.length,
    summary: buildSummary(context, today, listedDoses, laterDoses[0]),
    earlierDoses: earlierDoses.map((dose) => attachLastAmount(context, dose)),
    todayDoses: todayDoses.map((dose) => attachLastAmount(context, dose)),
    otherLogs: attachCompounds(otherLogs, activeCompounds),
    upcomingDoses: laterDoses
      .filter((dose) => !todayDoses.some(({ compoundId }) => compoundId === dose.compoundId))
      .map((dose) => attachLastAmount(context, dose)),
    duplicatedDoses: doses.filter(({ duplicateLogs }) => duplicateLogs.length > 0),
  };
}
