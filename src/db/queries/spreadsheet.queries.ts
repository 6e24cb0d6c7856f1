import { between, count, eq, or, type SQL } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { RecordKind } from '@/domain/import/importRecord';
import type { StoredRecordFilter } from '@/domain/import/plan/importPlan';

import type { Database } from '../database';
import type { RecordTable } from '../records';
import { biometrics } from '../schema/biometrics';
import { compounds } from '../schema/compounds';
import { doseLogs } from '../schema/doseLogs';
import { labMarkers, labReports } from '../schema/labs';
import { toBiometric } from './biometrics.queries';

function matchFilter(
  filter: StoredRecordFilter | undefined,
  positionColumn: AnySQLiteColumn,
  idColumn: AnySQLiteColumn,
): SQL | undefined {
  if (!filter) return undefined;
  return or(
    between(positionColumn, filter.start, filter.end),
    filter.idRange && between(idColumn, filter.idRange.start, filter.idRange.end),
  );
}

/** Oldest first. Without `filter`, every log. */
export function selectSpreadsheetDoseLogs(db: Database, filter?: StoredRecordFilter) {
  return db
    .select()
    .from(doseLogs)
    .where(matchFilter(filter, doseLogs.takenAt, doseLogs.id))
    .orderBy(doseLogs.takenAt)
    .all();
}

/** Oldest first. Without `filter`, every entry. */
export function selectSpreadsheetBiometrics(db: Database, filter?: StoredRecordFilter) {
  return db
    .select()
    .from(biometrics)
    .where(matchFilter(filter, biometrics.recordedAt, biometrics.id))
    .orderBy(biometrics.recordedAt)
    .all()
    .map(toBiometric);
}

/** Oldest report first, each in printed order. Without `filter`, every result. */
export function selectSpreadsheetLabMarkers(db: Database, filter?: StoredRecordFilter) {
  return db
    .select({ marker: labMarkers, report: labReports })
    .from(labMarkers)
    .innerJoin(labReports, eq(labReports.id, labMarkers.reportId))
    .where(matchFilter(filter, labReports.date, labMarkers.id))
    .orderBy(labReports.date, labReports.id, labMarkers.rowIndex)
    .all()
    .map(({ marker, report }) => ({ ...marker, report }));
}

/** The protocol is counted in compounds. */
export function countRecordsByKind(db: Database): Record<RecordKind, number> {
  const countRows = (table: RecordTable) =>
    db.select({ rowCount: count() }).from(table).get()?.rowCount ?? 0;
  return {
    protocol: countRows(compounds),
    dose: countRows(doseLogs),
    biometric: countRows(biometrics),
    lab: countRows(labMarkers),
  };
}
