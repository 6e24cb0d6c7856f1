import { and, desc, eq, getTableColumns, gte, inArray, or } from 'drizzle-orm';

import type { Biometric, MeasurementType } from '@/domain/biometrics/biometric';
import type { IsoInstant } from '@/domain/time/wallClock';

import type { Database } from '../database';
import { biometrics } from '../schema/biometrics';
import { labMarkers, labReports } from '../schema/labs';
import { toBiometric } from './biometrics.queries';

const FULL_REPORT_COUNT = 2;
const FLAGGED_REPORT_COUNT = 8;
const MAX_RESULT_COUNT = 200;

export function findFirstBiometricSince(
  db: Database,
  type: MeasurementType,
  startInstant: IsoInstant,
): Biometric | null {
  const row = db
    .select()
    .from(biometrics)
    .where(and(eq(biometrics.type, type), gte(biometrics.recordedAt, startInstant)))
    .orderBy(biometrics.recordedAt)
    .limit(1)
    .get();
  return row ? toBiometric(row) : null;
}

/** All results of the newest reports and the flagged ones of a few more, newest first. */
export function selectRecentAndFlaggedResults(db: Database) {
  const reportIds = db
    .select({ id: labReports.id })
    .from(labReports)
    .orderBy(desc(labReports.date))
    .limit(FLAGGED_REPORT_COUNT)
    .all()
    .map(({ id }) => id);
  return db
    .select({ ...getTableColumns(labMarkers), date: labReports.date })
    .from(labMarkers)
    .crossJoin(labReports)
    .where(
      and(
        inArray(labMarkers.reportId, reportIds),
        eq(labReports.id, labMarkers.reportId),
        or(
          inArray(labMarkers.reportId, reportIds.slice(0, FULL_REPORT_COUNT)),
          inArray(labMarkers.flag, ['low', 'high']),
        ),
      ),
    )
    .orderBy(desc(labReports.date), labMarkers.rowIndex)
    .limit(MAX_RESULT_COUNT)
    .all();
}
