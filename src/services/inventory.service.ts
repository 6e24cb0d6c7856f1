import { selectCompound, selectCompounds } from '@/db/queries/compound.queries';
import { selectVersionsByCompound } from '@/db/queries/schedule.queries';
import {
  selectClosedVials,
  selectCompoundVials,
  selectLedgers,
  selectTrackedCompoundIds,
  selectVial,
} from '@/db/queries/vial.queries';
import type { Compound } from '@/domain/compound/compound';
import { MAX_CARRY_OVER_DAYS } from '@/domain/dose/resolveDoses';
import { isOpenDose } from '@/domain/dose/scheduledDose';
import { isLocked } from '@/domain/entitlement/lockPeriod';
import { findNextDose } from '@/domain/schedule/expandSchedule';
import type { ScheduleVersion } from '@/domain/schedule/scheduleVersion';
import { getDosesPerDay, type UpcomingDose } from '@/domain/stock/forecastStock';
import { summarizeStock, type StockSummary } from '@/domain/stock/stockSummary';
import { listMovements } from '@/domain/stock/vialLedger';
import { addDays, toLocalDate, type LocalDate } from '@/domain/time/localDate';

import { listLockPeriods } from './compoundLock.service';
import type { ServiceContext } from './context';
import { getPreferences } from './preferences.service';
import { listScheduledDoses } from './scheduledDose.service';

const FORECAST_WINDOW_DAYS = 90;

/**
 * The open doses, with those overdue from an earlier day dated `today`. Reads the schedule one
 * window at a time, so that the forecast's cost follows the stock.
 */
function* generateUpcomingDoses(
  context: ServiceContext,
  { compoundId, versions }: { compoundId: string; versions: ScheduleVersion[] },
  today: LocalDate,
): Generator<UpcomingDose> {
  // A locked compound has no open doses, so the search below would never end.
  if (isLocked(listLockPeriods(context), compoundId)) return;
  const ratesByVersion = new Map(versions.map((version) => [version.id, getDosesPerDay(version)]));

  let startDate = findNextDose(versions, addDays(today, -MAX_CARRY_OVER_DAYS))?.date;
  while (startDate !== undefined) {
    const range = { startDate, endDate: addDays(startDate, FORECAST_WINDOW_DAYS - 1) };
    for (const dose of listScheduledDoses(context, { range, compoundId }).filter(isOpenDose)) {
      yield {
        date: dose.date < today ? today : dose.date,
        doseMicros: dose.doseMicros,
        dosesPerDay: ratesByVersion.get(dose.scheduleVersionId) ?? 1,
      };
    }
    startDate = findNextDose(versions, addDays(range.endDate, 1))?.date;
  }
}

function summarizeCompound(context: ServiceContext, compound: Compound): StockSummary | null {
  const today = toLocalDate(context.clock.getNow());
  const compoundId = compound.id;
  const stock = selectCompoundVials(context.db, compoundId);
  const filter = { startDate: addDays(today, -MAX_CARRY_OVER_DAYS), compoundId };
  const versions = selectVersionsByCompound(context.db, filter).get(compoundId) ?? [];
  return summarizeStock({
    compound,
    stock,
    doses: generateUpcomingDoses(context, { compoundId, versions }, today),
    hasSchedule: versions.length > 0,
    leadDays: getPreferences(context).lowStockLeadDays,
    today,
  });
}

/** Null when the compound has no vials. */
export function getStockSummary(context: ServiceContext, compoundId: string): StockSummary | null {
  return summarizeCompound(context, selectCompound(context.db, compoundId));
}

/** The non-archived compounds that have vials. */
export function listStockSummaries(context: ServiceContext): StockSummary[] {
  const trackedCompoundIds = selectTrackedCompoundIds(context.db);
  return selectCompounds(context.db)
    .filter(({ id, isArchived }) => !isArchived && trackedCompoundIds.has(id))
    .flatMap((compound) => summarizeCompound(context, compound) ?? []);
}

export function listPastVials(
  { db }: ServiceContext,
  { compoundId, limit }: { compoundId: string; limit: number },
) {
  const pastVials = selectClosedVials(db, compoundId, limit + 1);
  return { vials: pastVials.slice(0, limit), hasMore: pastVials.length > limit };
}

export type VialDetail = ReturnType<typeof getVialDetail>;

/** Movements are newest first. */
export function getVialDetail({ db }: ServiceContext, vialId: string) {
  const vial = selectVial(db, vialId);
  const movements = selectLedgers(db, [vial]).flatMap(listMovements).reverse();
  return { vial, compound: selectCompound(db, vial.compoundId), movements };
}
