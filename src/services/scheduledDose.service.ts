import { selectVersionsByCompound } from '@/db/queries/schedule.queries';
import { selectLogsForRange } from '@/db/queries/scheduledDose.queries';
import { resolveDoses } from '@/domain/dose/resolveDoses';
import { compareByDueAt, isOpenDose, type ScheduledDose } from '@/domain/dose/scheduledDose';
import { isLocked } from '@/domain/entitlement/lockPeriod';
import { groupBy } from '@/domain/groupBy';
import { findNextDose } from '@/domain/schedule/expandSchedule';
import { addDays, type DateRange, type LocalDate } from '@/domain/time/localDate';

import { listLockPeriods } from './compoundLock.service';
import type { ServiceContext } from './context';
import { getPreferences } from './preferences.service';

/** The expected doses in `range` with their logs and states, ordered by `dueAt`. */
export function listScheduledDoses(
  context: ServiceContext,
  { range, compoundId }: { range: DateRange; compoundId?: string },
): ScheduledDose[] {
  const { db, clock } = context;
  const versionsByCompound = selectVersionsByCompound(db, {
    startDate: range.startDate,
    compoundId,
  });
  const logsByCompound = groupBy(
    selectLogsForRange(db, range, compoundId),
    (log) => log.compoundId,
  );
  const sharedOptions = {
    range,
    lockPeriods: listLockPeriods(context),
    slotTimes: getPreferences(context).slotTimes,
    now: clock.getNow(),
  };
  return [...versionsByCompound]
    .flatMap(([id, versions]) =>
      resolveDoses({
        ...sharedOptions,
        compoundId: id,
        versions,
        logs: logsByCompound.get(id) ?? [],
      }),
    )
    .sort(compareByDueAt);
}

interface OpenDoseFilter {
  compoundId: string;
  fromDate: LocalDate;
  predicate?: (dose: ScheduledDose) => boolean;
}

/** The compound's first dose on or after `fromDate` that is still to be taken, however far off. */
export function findNextOpenDose(
  context: ServiceContext,
  { compoundId, fromDate, predicate = () => true }: OpenDoseFilter,
): ScheduledDose | null {
  if (isLocked(listLockPeriods(context), compoundId)) return null;
  const versions =
    selectVersionsByCompound(context.db, { startDate: fromDate, compoundId }).get(compoundId) ?? [];

  let date = findNextDose(versions, fromDate)?.date;
  while (date !== undefined) {
    const range = { startDate: date, endDate: date };
    const openDose = listScheduledDoses(context, { range, compoundId }).find(
      (dose) => isOpenDose(dose) && predicate(dose),
    );
    if (openDose) return openDose;
    date = findNextDose(versions, addDays(date, 1))?.date;
  }
  return null;
}
