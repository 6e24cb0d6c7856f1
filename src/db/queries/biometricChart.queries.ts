import { and, count, eq, gte, lt, sql, type SQL } from 'drizzle-orm';

import {
  GLUCOSE_UNITS,
  WEIGHT_UNITS,
  type BiometricUnit,
  type MeasurementType,
} from '@/domain/biometrics/biometric';
import { convertBiometricValue } from '@/domain/biometrics/biometricUnits';
import { getBucketDurationMs } from '@/domain/charts/downsamplePoints';
import type { LocalDate } from '@/domain/time/localDate';
import type { IsoInstant } from '@/domain/time/wallClock';

import type { Database } from '../database';
import { biometrics } from '../schema/biometrics';

const { recordedAt, localDate, value, unit, systolic, diastolic } = biometrics;

/** Ranks entries that were made in either unit of a pair. */
function scaleToFirstUnit([firstUnit, secondUnit]: readonly [BiometricUnit, BiometricUnit]): SQL {
  const factor = convertBiometricValue(1, secondUnit, firstUnit);
  return sql`iif(${unit} = ${firstUnit}, ${value}, ${value} * ${factor})`;
}

const SERIES_BY_TYPE: Record<MeasurementType, SQL[]> = {
  weight: [scaleToFirstUnit(WEIGHT_UNITS)],
  glucose: [scaleToFirstUnit(GLUCOSE_UNITS)],
  bp: [sql`${systolic}`, sql`${diastolic}`],
};

interface MeasurementFilter {
  type: MeasurementType;
  /** Inclusive. */
  startInstant?: IsoInstant;
  /** Exclusive. */
  endInstant?: IsoInstant;
}

type MeasurementTuple = [
  recordedAt: IsoInstant,
  localDate: LocalDate,
  valueOrSystolic: number,
  unitOrDiastolic: BiometricUnit | number,
];

/** Each of these subqueries is one index seek, which `min()` beside `count()` would not be. */
function selectExtent(db: Database, condition: SQL | undefined) {
  const selectTimeMs = (aggregate: SQL) =>
    sql`(select ${aggregate}(${recordedAt}) from ${biometrics} where ${condition})`.mapWith(
      Date.parse,
    );
  return db
    .select({ pointCount: count(), startMs: selectTimeMs(sql`min`), endMs: selectTimeMs(sql`max`) })
    .from(biometrics)
    .where(condition)
    .get();
}

/** With `min()` or `max()`, SQLite takes the other columns from the row that has that value. */
function selectExtremeRowId(extreme: SQL, condition: SQL | undefined): SQL {
  return sql`(select row_id from (select rowid as row_id, ${extreme} from ${biometrics} where ${condition}))`;
}

/** Consecutive `[start, end)` instants that cover `startMs` through `endMs` and nothing else. */
function listBuckets(startMs: number, endMs: number, bucketMs: number): IsoInstant[][] {
  return Array.from({ length: Math.ceil((endMs + 1 - startMs) / bucketMs) }, (_, index) =>
    [index, index + 1].map((boundIndex) =>
      new Date(Math.min(startMs + boundIndex * bucketMs, endMs + 1)).toISOString(),
    ),
  );
}

/** Matches the first and last entry, and each series' minimum and maximum in each bucket. */
function matchExtremes(
  condition: SQL | undefined,
  type: MeasurementType,
  buckets: IsoInstant[][],
): SQL {
  const isInBucket = sql`${biometrics.type} = ${type}
    and ${recordedAt} >= bucket.value ->> 0 and ${recordedAt} < bucket.value ->> 1`;
  const rowIdQueries = [sql`min`, sql`max`].flatMap((aggregate) => [
    sql`select ${selectExtremeRowId(sql`${aggregate}(${recordedAt})`, condition)}`,
    ...SERIES_BY_TYPE[type].map(
      (expression) => sql`select ${selectExtremeRowId(sql`${aggregate}(${expression})`, isInBucket)}
        from json_each(${JSON.stringify(buckets)}) bucket`,
    ),
  ]);
  return sql`rowid in (${sql.join(rowIdQueries, sql` union all `)})`;
}

/**
 * Oldest first, reduced as `downsamplePoints` would reduce them. SQLite does the reduction, since
 * passing 50,000 rows to JavaScript takes far longer than scanning them.
 */
export function selectChartMeasurements(
  db: Database,
  { type, startInstant, endInstant }: MeasurementFilter,
) {
  const isPressure = type === 'bp';
  const condition = and(
    eq(biometrics.type, type),
    startInstant === undefined ? undefined : gte(recordedAt, startInstant),
    endInstant === undefined ? undefined : lt(recordedAt, endInstant),
  );
  const extent = selectExtent(db, condition);
  const bucketMs = extent && getBucketDurationMs(extent, SERIES_BY_TYPE[type].length);
  const tuples = db
    .select({
      recordedAt,
      localDate,
      first: isPressure ? systolic : value,
      second: isPressure ? diastolic : unit,
    })
    .from(biometrics)
    .where(
      bucketMs
        ? matchExtremes(condition, type, listBuckets(extent.startMs, extent.endMs, bucketMs))
        : condition,
    )
    .orderBy(recordedAt)
    .values() as MeasurementTuple[];
  return { tuples, entryCount: extent?.pointCount ?? 0 };
}
