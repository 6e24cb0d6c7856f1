import { count, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type { LabMarker, LabMarkerAlias, LabReport, LabResult } from '@/domain/labs/labReport';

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

export function selectPrintedNames(db: Database): string[] {
  return db
    .selectDistinct({ name: labMarkers.name })
    .from(labMarkers)
    .all()
    .map(({ name }) => name);
}

/** The latest result of each printed name, in no particular order. */
export function selectLatestResults(db: Database): LabResult[] {
  // With max(), SQLite takes the other columns of a group from the row that has the maximum.
  // When a report repeats a name, as for blood and urine glucose, its first row ranks highest.
  const latestDraw = sql`max(printf(
    '%s %s %06d', ${labReports.date}, ${labReports.collectedAt}, 999999 - ${labMarkers.rowIndex}
  ))`;
  return db
    .select({ result: resultColumns, latestDraw })
    .from(labMarkers)
    .innerJoin(labReports, eq(labReports.id, labMarkers.reportId))
    .groupBy(labMarkers.name)
    .all()
    .map(({ result }) => result);
}

/** In no particular order. */
export function selectResultsByName(db: Database, printedNames: string[]): LabResult[] {
  return db
    .select(resultColumns)
    .from(labMarkers)
    .innerJoin(labReports, eq(labReports.id, labMarkers.reportId))
    .where(inArray(labMarkers.name, printedNames))
    .all();
}

/** Oldest first; `id` breaks ties, so that every device resolves a conflict alike. */
export function selectMarkerAliases(db: Database): LabMarkerAlias[] {
  return db
    .select()
    .from(labMarkerAliases)
    .orderBy(labMarkerAliases.updatedAt, labMarkerAliases.id)
    .all();
}
