import { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import type { ChartPoint } from '@/domain/charts/chartPoint';
import { CHART_FONT_SIZE, type ChartGeometry } from '@/lib/charts/buildChartGeometry';

import { useColor, type ColorName } from '../useColor';

interface ChartBackdropProps {
  geometry: ChartGeometry<ChartPoint>;
  markerColor: ColorName;
}

/** Everything behind the lines: range bands, both axes and the markers. */
export function ChartBackdrop({ geometry, markerColor }: ChartBackdropProps) {
  const { plot, bands, valueTicks, timeTicks, markers } = geometry;
  const bandColor = useColor('accent');
  const gridColor = useColor('separator');
  const markerStroke = useColor(markerColor);
  const labelProps = {
    fill: useColor('muted'),
    fontSize: CHART_FONT_SIZE,
    fontFamily: 'Inter_400Regular',
  };

  return (
    <G>
      {bands.map((band) => (
        <Rect
          key={band.x}
          {...band}
          rx={bands.length === 1 ? 8 : 0}
          fill={bandColor}
          opacity={0.15}
        />
      ))}
      {valueTicks.map(({ coordinate, label, hasGridLine }) => (
        <G key={label}>
          {hasGridLine && (
            <Line
              x1={plot.left}
              x2={plot.right}
              y1={coordinate}
              y2={coordinate}
              stroke={gridColor}
            />
          )}
          <SvgText x={plot.right + 8} y={coordinate + 4} {...labelProps}>
            {label}
          </SvgText>
        </G>
      ))}
      {timeTicks.map(({ coordinate, label }) => (
        <SvgText
          key={coordinate}
          x={coordinate}
          y={plot.bottom + 18}
          textAnchor="middle"
          {...labelProps}
        >
          {label}
        </SvgText>
      ))}
      {markers.map(({ x, labelX, label }) => (
        <G key={x}>
          <Line
            x1={x}
            x2={x}
            y1={plot.top - 3}
            y2={plot.bottom}
            stroke={markerStroke}
            strokeWidth={1.25}
            strokeDasharray="3 4"
          />
          {label && (
            <SvgText x={labelX} y={CHART_FONT_SIZE} {...labelProps}>
              {label}
            </SvgText>
          )}
        </G>
      ))}
    </G>
  );
}
