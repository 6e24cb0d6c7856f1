import {
  selectLabReport,
  selectLabReportSummaries,
  selectReportMarkers,
} from '@/db/queries/labs.queries';
import { deleteRecord, insertRecord, updateRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { labMarkers, labReports } from '@/db/schema/labs';
import { getDrawTime } from '@/domain/labs/getDrawTime';
import type { LabMarker, LabReport } from '@/domain/labs/labReport';
import type { LabReportInput } from '@/domain/labs/labReportRules';
import { parseLabRow } from '@/domain/labs/parseLabRow';
import { getUtcOffsetMinutes, toInstant } from '@/domain/time/wallClock';

import type { ServiceContext } from './context';
import { assertFeatureAllowed } from './entitlement.service';

export type LabReportSummary = ReturnType<typeof selectLabReportSummaries>[number];

export function listLabReports({ db }: ServiceContext, limit: number): LabReportSummary[] {
  return selectLabReportSummaries(db, limit);
}

export function getLabReport(
  { db }: ServiceContext,
  reportId: string,
): LabReport & { markers: LabMarker[] } {
  return { ...selectLabReport(db, reportId), markers: selectReportMarkers(db, reportId) };
}

function resolveTiming({ date, time }: LabReportInput) {
  const instant = time === null ? null : toInstant(date, time);
  return {
    date,
    collectedAt: instant?.toISOString() ?? null,
    utcOffsetMinutes: instant && getUtcOffsetMinutes(instant),
  };
}

function hasChanges<Row extends object>(row: Row, changes: Partial<Row>): boolean {
  return Object.entries(changes).some(([key, value]) => row[key as keyof Row] !== value);
}

/** Unchanged results keep their `updatedAt`, so that they cannot outrank another device's edit. */
function replaceMarkers(context: ServiceContext, reportId: string, input: LabReportInput): void {
  const unmatchedMarkers = new Map(
    selectReportMarkers(context.db, reportId).map((marker) => [marker.id, marker]),
  );
  input.rows.forEach((row, rowIndex) => {
    const values = { ...parseLabRow(row, input.decimalSeparator), reportId, rowIndex };
    const marker = row.markerId === null ? undefined : unmatchedMarkers.get(row.markerId);
    if (!marker) {
      insertRecord(context, labMarkers, { ...values, id: context.createId() });
      return;
    }
    unmatchedMarkers.delete(marker.id);
    if (hasChanges(marker, values)) updateRecord(context, labMarkers, marker.id, values);
  });
  for (const markerId of unmatchedMarkers.keys()) deleteRecord(context, labMarkers, markerId);
}

export type NewLabReport = LabReportInput & Partial<Pick<LabReport, 'source' | 'filePaths'>>;

/** Returns the report's id. The files in `filePaths` must already be in the file store. */
export function createLabReport(context: ServiceContext, input: NewLabReport): string {
  assertFeatureAllowed(context, 'labs');
  const { labName, decimalSeparator, source = 'manual', filePaths = [] } = input;
  const id = context.createId();
  runInTransaction(context.db, () => {
    const report = { id, labName, decimalSeparator, source, filePaths, ...resolveTiming(input) };
    insertRecord(context, labReports, report);
    replaceMarkers(context, id, input);
  });
  return id;
}

/** An unchanged date and time keep the stored instant, even in another time zone. */
export function updateLabReport(
  context: ServiceContext,
  { reportId, input }: { reportId: string; input: LabReportInput },
): void {
  assertFeatureAllowed(context, 'labs');
  runInTransaction(context.db, () => {
    const report = selectLabReport(context.db, reportId);
    const isSameTime = input.date === report.date && input.time === getDrawTime(report);
    const changes = {
      labName: input.labName,
      decimalSeparator: input.decimalSeparator,
      ...(isSameTime ? {} : resolveTiming(input)),
    };
    if (hasChanges(report, changes)) updateRecord(context, labReports, reportId, changes);
    replaceMarkers(context, reportId, input);
  });
}

/** Allowed on every tier. Files are removed after the commit, since that cannot be rolled back. */
export function deleteLabReport(context: ServiceContext, reportId: string): void {
  const { markers, filePaths } = getLabReport(context, reportId);
  runInTransaction(context.db, () => {
    for (const marker of markers) deleteRecord(context, labMarkers, marker.id);
    deleteRecord(context, labReports, reportId);
  });
  for (const filePath of filePaths) context.fileStore.deleteFile(filePath);
}
