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
 * Keeps the first and last point, and each series' minimum and maximum in each of equal time
 * intervals, so that no peak is lost and no value is invented. `points` must be in time order.
 */
export function downsamplePoints<Point extends ChartPoint>(points: Point[]): Point[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return points;
  const seriesCount = first.values.length;
  const maxPointCount = MAX_DRAWN_VALUE_COUNT / seriesCount;
  if (points.length <= maxPointCount) return points;

  const bucketCount = Math.floor((maxPointCount - 2) / (2 * seriesCount));
  const bucketMs = (last.timeMs - first.timeMs + 1) / bucketCount;
  const buckets = groupBy(points, ({ timeMs }) => Math.floor((timeMs - first.timeMs) / bucketMs));
  const extremes = [...buckets.values()].flatMap((bucket) =>
    first.values.flatMap((_, seriesIndex) => listExtremes(bucket, seriesIndex)),
  );
  const keptPoints = new Set([first, last, ...extremes]);
  return points.filter((point) => keptPoints.has(point));
}
