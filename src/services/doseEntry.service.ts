import { selectCompound, selectCompounds } from '@/db/queries/compound.queries';
import { selectDoseLog } from '@/db/queries/doseLog.queries';
import { selectVersionsByCompound } from '@/db/queries/schedule.queries';
import { selectCompoundVials, selectVials } from '@/db/queries/vial.queries';
import type { Compound } from '@/domain/compound/compound';
import type { DoseLog } from '@/domain/dose/doseLog';
import { findNearbyDose } from '@/domain/dose/findNearbyDose';
import { MAX_CARRY_OVER_DAYS } from '@/domain/dose/resolveDoses';
import type { ScheduledDose } from '@/domain/dose/scheduledDose';
import { isLocked } from '@/domain/entitlement/lockPeriod';
import type { Vial } from '@/domain/stock/vial';
import { getFirstDrawDate, listDrawQueue, sortByDrawOrder } from '@/domain/stock/vialOrder';
import { addDays, toLocalDate, type LocalDate } from '@/domain/time/localDate';
import type { IsoInstant } from '@/domain/time/wallClock';

import { listLockPeriods } from './compoundLock.service';
import type { ServiceContext } from './context';
import { getScheduledDose, type DoseSlot } from './dose.service';
import { resolveCurrentVersion } from './schedule.service';
import { listScheduledDoses } from './scheduledDose.service';

/** What the dose sheet was opened for. */
export type DoseTarget =
  | ({ type: 'expected'; compoundId: string; status?: DoseLog['status'] } & DoseSlot)
  | { type: 'log'; logId: string }
  | { type: 'manual'; compoundId?: string; date?: LocalDate };

export interface DoseOption {
  compound: Compound;
  /** The amount that the form starts with. */
  amountMicros: number;
  /** The vials in stock, and those that the edited log draws from. */
  vials: Vial[];
  /** A dose dated earlier draws nothing unless the user picks a vial. */
  firstDrawDate: LocalDate;
}

export interface DoseEntry {
  /** The compounds to choose from. Only a by-hand entry has more or fewer than one. */
  options: DoseOption[];
  dose: ScheduledDose | null;
  /** The log to edit. */
  log: DoseLog | null;
}

function getVialOptions({ db, clock }: ServiceContext, compoundId: string, log: DoseLog | null) {
  const today = toLocalDate(clock.getNow());
  const stock = selectCompoundVials(db, compoundId);
  const closedVialIds = (log?.deductions ?? [])
    .map(({ vialId }) => vialId)
    .filter((vialId) => !stock.inStockVials.some(({ id }) => id === vialId));
  const vials = [...sortByDrawOrder(stock.inStockVials), ...selectVials(db, closedVialIds)];
  return {
    vials: log?.isImported ? [] : vials,
    firstDrawDate: getFirstDrawDate(stock, listDrawQueue(stock, today)[0], today),
  };
}

/** A requested compound is listed even when archived, so that its history can be completed. */
function listManualOptions(
  context: ServiceContext,
  date: LocalDate,
  requestedId?: string,
): DoseOption[] {
  const lockPeriods = listLockPeriods(context);
  const versionsByCompound = selectVersionsByCompound(context.db, { startDate: date });
  return selectCompounds(context.db)
    .filter(
      ({ id, isArchived }) => id === requestedId || (!isArchived && !isLocked(lockPeriods, id)),
    )
    .map((compound) => {
      // After a planned step, the schedule's dose is more current than the compound's default.
      const version = resolveCurrentVersion(
        context,
        versionsByCompound.get(compound.id) ?? [],
        date,
      );
      return {
        compound,
        amountMicros: version?.doseMicros ?? compound.defaultDoseMicros,
        ...getVialOptions(context, compound.id, null),
      };
    });
}

/** An expected dose that already has a log opens that log. */
export function getDoseEntry(context: ServiceContext, target: DoseTarget): DoseEntry {
  if (target.type === 'manual') {
    const date = target.date ?? toLocalDate(context.clock.getNow());
    return { options: listManualOptions(context, date, target.compoundId), dose: null, log: null };
  }
  const buildEntry = (
    { compoundId, amountMicros }: Pick<DoseLog, 'compoundId' | 'amountMicros'>,
    dose: ScheduledDose | null,
    log: DoseLog | null,
  ) => {
    const compound = selectCompound(context.db, compoundId);
    const option = { compound, amountMicros, ...getVialOptions(context, compoundId, log) };
    return { options: [option], dose, log };
  };
  if (target.type === 'log') {
    const log = selectDoseLog(context.db, target.logId);
    return buildEntry(log, null, log);
  }
  const dose = getScheduledDose(context, target.compoundId, target);
  return buildEntry(dose.log ?? { ...dose, amountMicros: dose.doseMicros }, dose, dose.log);
}

export function getNearbyDose(
  context: ServiceContext,
  { compoundId, takenAt }: { compoundId: string; takenAt: IsoInstant },
): ScheduledDose | null {
  const instant = new Date(takenAt);
  const date = toLocalDate(instant);
  const range = {
    startDate: addDays(date, -MAX_CARRY_OVER_DAYS),
    endDate: addDays(date, MAX_CARRY_OVER_DAYS),
  };
  return findNearbyDose(listScheduledDoses(context, { range, compoundId }), instant);
}
