import type { ChartPoint } from '../charts/chartPoint';
import { toInstant } from '../time/wallClock';
import type { LabResult } from './labReport';
import { createUnitConverter, type UnitConversions } from './labUnits';
import { findKnownMarker } from './markerNames';

export interface MarkerPoint extends ChartPoint {
  result: LabResult;
}

/** The results that can share one line, converted to the unit of the latest of them. */
export interface MarkerTrend {
  unit: string;
  /** Oldest first. */
  points: MarkerPoint[];
}

/** A result without a draw time is placed at noon. */
function getDrawTimeMs({ collectedAt, date }: LabResult): number {
  return collectedAt === null ? toInstant(date, '12:00').getTime() : Date.parse(collectedAt);
}

/** Newest first, then in the report's order. */
export function compareResults(left: LabResult, right: LabResult): number {
  return getDrawTimeMs(right) - getDrawTimeMs(left) || left.rowIndex - right.rowIndex;
}

/** Factors are specific to a substance, so none apply when a merge joins two different tables. */
function findConversions(names: readonly string[]): UnitConversions {
  const tables = new Set(names.map((name) => findKnownMarker(name)?.conversions).filter(Boolean));
  const [table, ...otherTables] = tables;
  return table && otherTables.length === 0 ? table : {};
}

function toMarkerPoint(
  result: LabResult,
  value: number,
  convert: (value: number) => number,
): MarkerPoint {
  const { refLow, refHigh, date, comparator, flag } = result;
  const convertBound = (bound: number | null) => (bound === null ? null : convert(bound));
  const hasRange = refLow !== null || refHigh !== null;
  return {
    timeMs: getDrawTimeMs(result),
    date,
    values: [convert(value)],
    comparator,
    flag,
    bounds: hasRange ? { low: convertBound(refLow), high: convertBound(refHigh) } : null,
    result,
  };
}

/** `results` must be newest first. The first trend holds the latest numeric result. */
export function buildMarkerTrends(
  results: readonly LabResult[],
  displayName: string,
): MarkerTrend[] {
  const conversions = findConversions([displayName, ...results.map(({ name }) => name)]);
  const trendUnits: string[] = [];
  for (const { value, unit } of results) {
    const hasTrend = trendUnits.some((trendUnit) =>
      createUnitConverter(unit, trendUnit, conversions),
    );
    if (value !== null && !hasTrend) trendUnits.push(unit);
  }
  return trendUnits.map((unit) => ({
    unit,
    points: results.toReversed().flatMap((result) => {
      const convert = createUnitConverter(result.unit, unit, conversions);
      return convert && result.value !== null ? toMarkerPoint(result, result.value, convert) : [];
    }),
  }));
}
