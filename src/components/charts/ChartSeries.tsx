import { Circle, G, Line, Path } from 'react-native-svg';

import type { ChartPoint } from '@/domain/charts/chartPoint';
import { buildLimitSymbolPath } from '@/lib/charts/buildLimitSymbolPath';
import type { ChartGeometry } from '@/lib/charts/buildChartGeometry';

import { useColor, type ColorName } from '../useColor';

interface ChartSeriesProps {
  geometry: ChartGeometry<ChartPoint>;
  seriesIndex: number;
  color: ColorName;
  selectedPoint: ChartPoint | null;
}

export function ChartSeries({ geometry, seriesIndex, color, selectedPoint }: ChartSeriesProps) {
  const { plot, paths, positions, showsDots } = geometry;
  const lineColor = useColor(color);
  const surfaceColor = useColor('surface');
  const cursorColor = useColor('muted');
  const flagColors = { low: useColor('warning'), high: useColor('danger') };
  const selectedPosition = positions.find(({ point }) => point === selectedPoint);

  function renderSymbol({ point, x, ys }: (typeof positions)[number], index: number) {
    const y = ys[seriesIndex] ?? 0;
    const flagColor = point.flag === 'low' || point.flag === 'high' ? flagColors[point.flag] : null;
    if (point.comparator) {
      return (
        <Path
          key={index}
          d={buildLimitSymbolPath(x, y, point.comparator)}
          fill={surfaceColor}
          stroke={flagColor ?? lineColor}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      );
    }
    const isProminent = flagColor !== null || index === positions.length - 1;
    if (!showsDots && !isProminent) return null;
    return (
      <Circle key={index} cx={x} cy={y} r={isProminent ? 5 : 3.25} fill={flagColor ?? lineColor} />
    );
  }

  return (
    <G>
      {selectedPosition && seriesIndex === 0 && (
        <Line
          x1={selectedPosition.x}
          x2={selectedPosition.x}
          y1={plot.top}
          y2={plot.bottom}
          stroke={cursorColor}
        />
      )}
      <Path
        d={paths[seriesIndex]}
        fill="none"
        stroke={lineColor}
        strokeWidth={positions.length > 120 ? 1.25 : 2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {selectedPosition && (
        <Circle
          cx={selectedPosition.x}
          cy={selectedPosition.ys[seriesIndex]}
          r={8}
          fill={surfaceColor}
          stroke={lineColor}
          strokeWidth={2}
        />
      )}
      {positions.map(renderSymbol)}
    </G>
  );
}
