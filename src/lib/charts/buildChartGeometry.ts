import type { ChartPoint } from '@/domain/charts/chartPoint';
import { downsamplePoints } from '@/domain/charts/downsamplePoints';
import { DAY_MS } from '@/domain/time/durations';

import { buildBands, type ChartBand } from './buildBands';
import { buildTimeTicks, buildValueTicks, estimateTextWidth, type AxisTick } from './buildTicks';
import { createLinearScale, listEnclosingTicks, listInnerTicks } from './linearScale';

export interface ChartMarker {
  timeMs: number;
  label: string;
}

export interface ChartSpec<Point extends ChartPoint> {
  /** In time order. */
  points: Point[];
  /** Vertical lines, such as dose changes, in time order. */
  markers?: readonly ChartMarker[];
  /** The time axis covers at least this interval, and always covers `points`. */
  startMs?: number;
  endMs?: number;
  /** Smallest extent of the value axis relative to the values, so that rounding noise stays flat. */
  minSpanRatio?: number;
  formatValue: (value: number) => string;
  width: number;
  height: number;
}

export interface ChartGeometry<Point extends ChartPoint> {
  plot: { left: number; top: number; right: number; bottom: number };
  /** An SVG path for each series. */
  paths: string[];
  /** The drawn points. `ys` has one coordinate per series. */
  positions: { point: Point; x: number; ys: number[] }[];
  /** False when dots on every position would overlap. */
  showsDots: boolean;
  bands: ChartBand[];
  /** `label` is null when it would overlap the next one. */
  markers: { x: number; labelX: number; label: string | null }[];
  /** Coordinates are y. Labels belong to the right of the plot. */
  valueTicks: AxisTick[];
  /** Coordinates are x. Labels are centred below the plot. */
  timeTicks: AxisTick[];
}

export const CHART_FONT_SIZE = 11;

const PLOT_INSET = 10;
const MARKER_LABEL_HEIGHT = 18;
const TIME_AXIS_HEIGHT = 24;
const GRID_STEP_COUNT = 4;
const BAND_STEP_COUNT = 2;
const MIN_DOT_SPACING = 7;
const MIN_MARKER_SPACING = 6;

function getTimeDomain({ points, startMs = Infinity, endMs = -Infinity }: ChartSpec<ChartPoint>) {
  const start = Math.min(startMs, points[0]?.timeMs ?? Infinity);
  const end = Math.max(endMs, points.at(-1)?.timeMs ?? -Infinity);
  if (start > end) return [0, 0] as const;
  const padding = Math.max(0, 4 * DAY_MS - (end - start)) / 2;
  return [start - padding, end + padding] as const;
}

function getValueDomain(points: readonly ChartPoint[], minSpanRatio: number) {
  const values = points
    .flatMap(({ values, bounds }) => [...values, bounds?.low ?? null, bounds?.high ?? null])
    .filter((value) => value !== null);
  if (values.length === 0) return [0, 1] as const;
  const min = Math.min(...values);
  const max = Math.max(...values);
  const minSpan = Math.max(Math.abs(min), Math.abs(max)) * minSpanRatio || 1;
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return [min < 0 ? min - padding : Math.max(0, min - padding), max + padding] as const;
}

/** A range band labels its own edges; without one, grid lines enclose the values. */
function getValueAxis(points: readonly ChartPoint[], minSpanRatio: number) {
  const domain = getValueDomain(points, minSpanRatio);
  if (points.some(({ bounds }) => bounds)) {
    return { domain, roundValues: listInnerTicks(domain, BAND_STEP_COUNT) };
  }
  const roundValues = listEnclosingTicks(domain, GRID_STEP_COUNT);
  return { domain: [Math.min(...roundValues), Math.max(...roundValues)] as const, roundValues };
}

function buildLinePath(
  positions: readonly { x: number; ys: number[] }[],
  seriesIndex: number,
): string {
  return `M${positions.map(({ x, ys }) => `${x.toFixed(1)},${ys[seriesIndex]?.toFixed(1)}`).join('L')}`;
}

/** Walks from the newest marker, so that the current dose keeps its label on a crowded chart. */
function layOutMarkers(markers: { x: number; label: string }[], right: number) {
  const placedMarkers: ChartGeometry<ChartPoint>['markers'] = [];
  let labelLimitX = Infinity;
  for (const { x, label } of markers.toReversed()) {
    if ((placedMarkers[0]?.x ?? Infinity) - x < MIN_MARKER_SPACING) continue;
    const labelWidth = estimateTextWidth(label);
    const labelX = Math.min(x + 4, right - labelWidth);
    const hasRoom = labelX + labelWidth + 6 <= labelLimitX;
    if (hasRoom) labelLimitX = labelX;
    placedMarkers.unshift({ x, labelX, label: hasRoom ? label : null });
  }
  return placedMarkers;
}

/** Lays out a line chart on a linear time axis. Pure, so that screens and the PDF report share it. */
export function buildChartGeometry<Point extends ChartPoint>(
  spec: ChartSpec<Point>,
): ChartGeometry<Point> {
  const { markers = [], minSpanRatio = 0.04, formatValue, width, height } = spec;
  const points = downsamplePoints(spec.points);
  const [startMs, endMs] = getTimeDomain(spec);
  const visibleMarkers = markers.filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);

  const top = visibleMarkers.length > 0 ? MARKER_LABEL_HEIGHT : 0;
  const bottom = height - TIME_AXIS_HEIGHT;
  const { domain, roundValues } = getValueAxis(points, minSpanRatio);
  const scaleY = createLinearScale(domain, [bottom - PLOT_INSET, top + PLOT_INSET]).toCoordinate;
  const valueTicks =
    points.length > 0 ? buildValueTicks(points, roundValues, scaleY, formatValue) : [];
  const valueAxisWidth = Math.max(
    0,
    ...valueTicks.map(({ label }) => estimateTextWidth(label) + 8),
  );
  const plot = { left: 0, top, right: width - valueAxisWidth, bottom };
  const timeScale = createLinearScale([startMs, endMs], [PLOT_INSET, plot.right - PLOT_INSET]);
  const scaleX = timeScale.toCoordinate;

  const positions = points.map((point) => ({
    point,
    x: scaleX(point.timeMs),
    ys: point.values.map((value) => scaleY(value)),
  }));
  const drawnWidth = (positions.at(-1)?.x ?? 0) - (positions[0]?.x ?? 0);

  return {
    plot,
    paths: (points[0]?.values ?? []).map((_, seriesIndex) => buildLinePath(positions, seriesIndex)),
    positions,
    showsDots: positions.length <= 3 || drawnWidth / (positions.length - 1) >= MIN_DOT_SPACING,
    bands: buildBands(positions, plot, scaleY),
    markers: layOutMarkers(
      visibleMarkers.map(({ timeMs, label }) => ({ x: scaleX(timeMs), label })),
      width,
    ),
    valueTicks,
    timeTicks: endMs > startMs ? buildTimeTicks(timeScale, width) : [],
  };
}
