import type { ChartPoint } from '@/domain/charts/chartPoint';

export interface ChartBand {
  x: number;
  y: number;
  width: number;
  height: number;
}

/**
 * Each point's reference range, reaching halfway to its neighbours. Adjacent ranges that look
 * equal form one band, and an open side reaches the edge of the plot.
 */
export function buildBands(
  positions: readonly { point: ChartPoint; x: number }[],
  plot: { left: number; top: number; right: number; bottom: number },
  scaleY: (value: number) => number,
): ChartBand[] {
  const bands: ChartBand[] = [];
  positions.forEach(({ point: { bounds }, x }, index) => {
    if (!bounds) return;
    const previous = positions[index - 1];
    const next = positions[index + 1];
    const left = previous ? (previous.x + x) / 2 : plot.left;
    const right = next ? (x + next.x) / 2 : plot.right;
    const y = bounds.high === null ? plot.top : scaleY(bounds.high);
    const height = (bounds.low === null ? plot.bottom : scaleY(bounds.low)) - y;

    const band = previous?.point.bounds ? bands.at(-1) : undefined;
    if (band && Math.abs(band.y - y) < 1 && Math.abs(band.height - height) < 1) {
      band.width = right - band.x;
    } else {
      bands.push({ x: left, y, width: right - left, height });
    }
  });
  return bands;
}
