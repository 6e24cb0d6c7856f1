import type { ChartPoint } from '@/domain/charts/chartPoint';

import { buildChartGeometry, CHART_FONT_SIZE, type ChartSpec } from '../charts/buildChartGeometry';
import { markup, type Markup } from './markup';

const roundCoordinate = (coordinate: number) => coordinate.toFixed(1);

/** A result that is only a bound, such as `<10`, is a triangle that points to its possible values. */
function renderDot({ comparator, flag }: ChartPoint, x: number, y: number): Markup {
  const transform = `translate(${roundCoordinate(x)} ${roundCoordinate(y)})`;
  if (!comparator) return markup`<circle class="dot ${flag}" r="2.6" transform="${transform}"/>`;
  const path = comparator.startsWith('<') ? 'M-4-3H4L0 5Z' : 'M-4 3H4L0-5Z';
  return markup`<path class="dot ${flag}" d="${path}" transform="${transform}"/>`;
}

/** The screens' chart geometry, as a static SVG that scales to its container. */
export function renderChart(spec: ChartSpec<ChartPoint>): Markup {
  const { plot, bands, valueTicks, timeTicks, markers, paths, positions, showsDots } =
    buildChartGeometry(spec);
  const layers = [
    bands.map(
      ({ x, y, width, height }) =>
        markup`<rect class="band" x="${x}" y="${y}" width="${width}" height="${height}"/>`,
    ),
    valueTicks.map(({ coordinate: y, label, hasGridLine }) => [
      hasGridLine && markup`<path class="grid" d="M${plot.left} ${y}H${plot.right}"/>`,
      markup`<text x="${spec.width}" y="${y + 4}" text-anchor="end">${label}</text>`,
    ]),
    timeTicks.map(
      ({ coordinate: x, label }) =>
        markup`<text x="${x}" y="${plot.bottom + 14}" text-anchor="middle">${label}</text>`,
    ),
    markers.map(({ x, labelX, label }) => [
      markup`<path class="marker" d="M${x} ${plot.top}V${plot.bottom}"/>`,
      label && markup`<text x="${labelX}" y="${plot.top - 4}">${label}</text>`,
    ]),
    paths.map((path) => markup`<path class="series" d="${path}"/>`),
    showsDots && positions.map(({ point, x, ys }) => ys.map((y) => renderDot(point, x, y))),
  ];
  return markup`<svg viewBox="0 0 ${spec.width} ${spec.height}" font-size="${CHART_FONT_SIZE}">${layers}</svg>`;
}
