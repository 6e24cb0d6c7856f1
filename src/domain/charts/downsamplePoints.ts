import { groupBy } from '../groupBy';
import type { ChartPoint } from './chartPoint';

/** The most values that a chart draws, summed over its series. */
const MAX_DRAWN_VALUE_COUNT = 500;

function listExtremes<Point extends ChartPoint>(bucket: Point[], seriesIndex: number): Point[] {
  const getValue = (point: Point) => point.values[seriesIndex] ?? NaN;
  return [
    bucket.reduce((lowest, point) => (getValue(point) < getValue(lowest) ? point : lowest)),
    bucket.reduce((highest, point) => (getValue(point) > getValue(highest) ? point : highest)),
  ];
}

/**
 * The length of the equal intervals from `startMs` through `endMs` whose extremes fit in a chart,
 * or null when all `pointCount` points fit.
 */
export function getBucketDurationMs(
  { startMs, endMs, pointCount }: { startMs: number; endMs: number; pointCount: number },
  seriesCount: number,
): number | null {
  const maxPointCount = MAX_DRAWN_VALUE_COUNT / seriesCount;
  if (pointCount <= maxPointCount) return null;
  const bucketCount = Math.floor((maxPointCount - 2) / (2 * seriesCount));
  return Math.ceil((endMs - startMs + 1) / bucketCount);
}

/**
 * Keeps the first and last point, and each series' minimum and maximum in each of equal time
 * intervals, so that no peak is lost and no value is invented. `points` must be in time order.
 */
export function downsamplePoints<Point extends ChartPoint>(points: Point[]): Point[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return points;
  const extent = { startMs: first.timeMs, endMs: last.timeMs, pointCount: points.length };
  const bucketMs = getBucketDurationMs(extent, first.values.length);
  if (bucketMs === null) return points;

  const buckets = groupBy(points, ({ timeMs }) => Math.floor((timeMs - first.timeMs) / bucketMs));
  const extremes = [...buckets.values()].flatMap((bucket) =>
    first.values.flatMap((_, seriesIndex) => listExtremes(bucket, seriesIndex)),
  );
  const keptPoints = new Set([first, last, ...extremes]);
  return points.filter((point) => keptPoints.has(point));
}
