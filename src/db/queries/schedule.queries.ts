import { and, eq, getTableColumns, gte, lte, sql } from 'drizzle-orm';

import { groupBy } from '@/domain/groupBy';
import type { ScheduleVersion } from '@/domain/schedule/scheduleVersion';
import { addDays, type LocalDate } from '@/domain/time/localDate';

import type { Database } from '../database';
import { toScheduleVersion } from '../scheduleVersionRow';
import { compounds } from '../schema/compounds';
import { scheduleVersions } from '../schema/scheduleVersions';

/** Every version of one compound, superseded ones included, in date order. */
export function selectCompoundVersions(db: Database, compoundId: string): ScheduleVersion[] {
  return db
    .select()
    .from(scheduleVersions)
    .where(eq(scheduleVersions.compoundId, compoundId))
    .orderBy(scheduleVersions.effectiveDate, scheduleVersions.validFrom)
    .all()
    .map(toScheduleVersion);
}

interface VersionFilter {
  startDate: LocalDate;
  /** When omitted, all planned steps are included. */
  endDate?: LocalDate;
  compoundId?: string;
}

/**
 * The versions that decide the days from `startDate` on, by compound id. They begin with the one in
 * force on the day before, and include superseded ones. While a pause can still suspend one of
 * them, they begin no later than the compound's first pause.
 */
export function selectVersionsByCompound(
  db: Database,
  { startDate, endDate, compoundId }: VersionFilter,
): Map<string, ScheduleVersion[]> {
  const inForceDate = sql`coalesce((
    select max(earlier.effective_date) from ${scheduleVersions} as earlier
    where earlier.compound_id = ${compounds.id} and earlier.effective_date < ${startDate}
  ), '')`;
  // `valid_to` is in UTC, so its date can be one day before the local date of resuming.
  const firstPauseDate = sql`coalesce((
    select case when max(pause.valid_to) >= ${addDays(startDate, -1)} then min(pause.effective_date) end
    from ${scheduleVersions} as pause where pause.compound_id = ${compounds.id} and pause.is_paused
  ), ${startDate})`;
  const rows = db
    .select(getTableColumns(scheduleVersions))
    .from(compounds)
    // A cross join fixes the loop order, so SQLite seeks the index once for each compound.
    .crossJoin(scheduleVersions)
    .where(
      and(
        compoundId === undefined ? undefined : eq(compounds.id, compoundId),
        eq(scheduleVersions.compoundId, compounds.id),
        gte(scheduleVersions.effectiveDate, sql`min(${inForceDate}, ${firstPauseDate})`),
        endDate === undefined ? undefined : lte(scheduleVersions.effectiveDate, endDate),
      ),
    )
    .orderBy(compounds.createdAt, compounds.name)
    .all();
  return groupBy(rows.map(toScheduleVersion), (version) => version.compoundId);
}
