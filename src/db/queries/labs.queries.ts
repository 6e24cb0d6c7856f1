import { count, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';

import {
  RESULT_KINDS,
  type LabMarker,
  type LabMarkerAlias,
  type LabReport,
  type LabResult,
  type ResultKind,
} from '@/domain/labs/labReport';

import type { Database } from '../database';
import { createRecordNotFoundError } from '../records';
import { labMarkerAliases, labMarkers, labReports } from '../schema/labs';

const { updatedAt: _reportUpdatedAt, ...reportColumns } = getTableColumns(labReports);
const { updatedAt: _markerUpdatedAt, ...markerColumns } = getTableColumns(labMarkers);
const resultColumns = {
  ...markerColumns,
  date: labReports.date,
  collectedAt: labReports.collectedAt,
  labName: labReports.labName,
  decimalSeparator: labReports.decimalSeparator,
};

/** Throws `recordNotFound` for an unknown id. */
export function selectLabReport(db: Database, reportId: string): LabReport {
  const report = db.select(reportColumns).from(labReports).where(eq(labReports.id, reportId)).get();
  if (!report) throw createRecordNotFoundError(labReports, reportId);
  return report;
}

/** In the report's order. */
export function selectReportMarkers(db: Database, reportId: string): LabMarker[] {
  return db
    .select(markerColumns)
    .from(labMarkers)
    .where(eq(labMarkers.reportId, reportId))
    .orderBy(labMarkers.rowIndex)
    .all();
}

/** Newest first, with the number of results of each report by flag. */
export function selectLabReportSummaries(db: Database, limit: number) {
  const countMarkers = (condition = sql`true`) =>
    sql<number>`${db
      .select({ markerCount: count() })
      .from(labMarkers)
      .where(sql`${labMarkers.reportId} = ${labReports.id} and ${condition}`)}`;
  return db
    .select({
      ...reportColumns,
      resultCount: countMarkers(),
      lowCount: countMarkers(eq(labMarkers.flag, 'low')),
      highCount: countMarkers(eq(labMarkers.flag, 'high')),
    })
    .from(labReports)
    .orderBy(desc(labReports.date), desc(labReports.collectedAt))
    .limit(limit)
    .all();
}

function selectResults(db: Database, condition: SQL): LabResult[] {
  return db
    .select(resultColumns)
    .from(labMarkers)
    .innerJoin(labReports, eq(labReports.id, labMarkers.reportId))
    .where(condition)
    .all();
}

/** Skips through `lab_markers_by_name` with one seek per name, however many results each has. */
const DISTINCT_NAMES = sql`names(name) as (
  select min(name) from lab_markers
  union all
  select (select min(name) from lab_markers where name > names.name) from names where name is not null
)`;

/** Walks the reports from the newest and stops at the first that has `names.name`. */
function selectLatestResultIds(kind: ResultKind): SQL {
  return sql`select (
    select marker.id from lab_reports report cross join lab_markers marker
    where marker.name = names.name and marker.kind = ${kind} and marker.report_id = report.id
    order by report.date desc, report.collected_at desc, marker.row_index limit 1
  ) from names where exists (select 1 from lab_markers where name = names.name and kind = ${kind})`;
}

/** The latest result of each pair of printed name and kind, in no particular order. */
export function selectLatestResults(db: Database): LabResult[] {
  const resultIds = sql.join(RESULT_KINDS.map(selectLatestResultIds), sql` union all `);
  return selectResults(
    db,
    sql`${labMarkers.id} in (with recursive ${DISTINCT_NAMES} ${resultIds})`,
  );
}

/** In no particular order. */
export function selectResultsByName(db: Database, printedNames: string[]): LabResult[] {
  return selectResults(db, inArray(labMarkers.name, printedNames));
}

/** Oldest first; `id` breaks ties, so that every device resolves a conflict alike. */
export function selectMarkerAliases(db: Database): LabMarkerAlias[] {
  return db
    .select()
    .from(labMarkerAliases)
    .orderBy(labMarkerAliases.updatedAt, labMarkerAliases.id)
    .all();
}
