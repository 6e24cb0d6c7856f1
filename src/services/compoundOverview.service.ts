import { hasUnitRecords, selectCompound, selectCompounds } from '@/db/queries/compound.queries';
import { selectLastTakenLog } from '@/db/queries/history.queries';
import { selectCompoundVersions, selectVersionsByCompound } from '@/db/queries/schedule.queries';
import type { Compound } from '@/domain/compound/compound';
import type { DoseLog } from '@/domain/dose/doseLog';
import type { ScheduledDose } from '@/domain/dose/scheduledDose';
import { isLocked } from '@/domain/entitlement/lockPeriod';
import type { ScheduleVersion } from '@/domain/schedule/scheduleVersion';
import { buildTimeline } from '@/domain/schedule/timeline';
import { toLocalDate, type LocalDate } from '@/domain/time/localDate';

import { listLockPeriods } from './compoundLock.service';
import type { ServiceContext } from './context';
import { findNextOpenDose } from './scheduledDose.service';
import { resolveCurrentVersion } from './schedule.service';

export interface CompoundOverview {
  compound: Compound;
  today: LocalDate;
  /** Null for a compound that is taken as needed. */
  currentVersion: ScheduleVersion | null;
  nextDose: ScheduledDose | null;
  isLocked: boolean;
}

export interface CompoundDetail extends CompoundOverview {
  /** The last version saved for each date, oldest first. */
  timeline: ScheduleVersion[];
  lastTakenLog: DoseLog | null;
  isUnitFixed: boolean;
}

function buildOverview(
  context: ServiceContext,
  compound: Compound,
  versions: readonly ScheduleVersion[],
): CompoundOverview {
  const today = toLocalDate(context.clock.getNow());
  return {
    compound,
    today,
    currentVersion: resolveCurrentVersion(context, versions, today) ?? null,
    nextDose: findNextOpenDose(context, { compoundId: compound.id, fromDate: today }),
    isLocked: isLocked(listLockPeriods(context), compound.id),
  };
}

export function listCompoundOverviews(context: ServiceContext): CompoundOverview[] {
  const startDate = toLocalDate(context.clock.getNow());
  const versionsByCompound = selectVersionsByCompound(context.db, { startDate });
  return selectCompounds(context.db).map((compound) =>
    buildOverview(context, compound, versionsByCompound.get(compound.id) ?? []),
  );
}

export function getCompoundDetail(context: ServiceContext, compoundId: string): CompoundDetail {
  const { db } = context;
  const timeline = buildTimeline(selectCompoundVersions(db, compoundId));
  return {
    ...buildOverview(context, selectCompound(db, compoundId), timeline),
    timeline,
    lastTakenLog: selectLastTakenLog(db, compoundId) ?? null,
    isUnitFixed: hasUnitRecords(db, compoundId),
  };
}
