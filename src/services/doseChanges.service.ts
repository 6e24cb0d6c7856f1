import { selectCompounds } from '@/db/queries/compound.queries';
import { selectTakenDoses } from '@/db/queries/doseTiming.queries';
import { selectVersionsByCompound } from '@/db/queries/schedule.queries';
import {
  listDoseChanges,
  NO_CHART_COMPOUND_ID,
  type DatedDose,
} from '@/domain/charts/listDoseChanges';
import type { Compound } from '@/domain/compound/compound';
import { buildTimeline } from '@/domain/schedule/timeline';
import { addDays, type DateRange, type LocalDate } from '@/domain/time/localDate';
import { toInstant } from '@/domain/time/wallClock';

import type { ServiceContext } from './context';
import { getPreferences } from './preferences.service';

interface DoseChanges {
  /** Null when dose markers are off, or when there is no active compound to default to. */
  compound: Compound | null;
  changes: DatedDose[];
}

function findChartCompound(context: ServiceContext): Compound | undefined {
  const { chartCompoundId } = getPreferences(context);
  if (chartCompoundId === NO_CHART_COMPOUND_ID) return undefined;
  const compounds = selectCompounds(context.db);
  return (
    compounds.find(({ id }) => id === chartCompoundId) ??
    compounds.find(({ isArchived }) => !isArchived)
  );
}

/** The dose changes of the compound that the user chose for charts; by default, the oldest. */
export function getDoseChanges(context: ServiceContext, range: DateRange): DoseChanges {
  const compound = findChartCompound(context);
  if (!compound) return { compound: null, changes: [] };

  const filter = { ...range, compoundId: compound.id };
  const versions = selectVersionsByCompound(context.db, filter).get(compound.id) ?? [];
  const scheduleStartDate = buildTimeline(versions)[0]?.effectiveDate ?? addDays(range.endDate, 1);
  const toMidnight = (date: LocalDate) => toInstant(date, '00:00').toISOString();
  const unscheduledDoses =
    scheduleStartDate < range.startDate
      ? []
      : selectTakenDoses(
          context.db,
          compound,
          toMidnight(range.startDate),
          toMidnight(scheduleStartDate),
        );
  return { compound, changes: listDoseChanges(unscheduledDoses, versions, range) };
}
