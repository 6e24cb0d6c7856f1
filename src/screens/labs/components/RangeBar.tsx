import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColor } from '@/components/useColor';
import type { ParsedLabRow } from '@/domain/labs/labReport';
import { buildLimitSymbolPath } from '@/lib/charts/buildLimitSymbolPath';
import { buildRangeBar } from '@/lib/charts/buildRangeBar';

const WIDTH = 104;
const HEIGHT = 20;
const DOT_RADIUS = 7;
const DOT_COLORS = {
  low: 'warning',
  normal: 'foreground',
  high: 'danger',
  unknown: 'muted',
} as const;

/** Decorative: where a result lies against its reference range. Empty when it has none. */
export function RangeBar({ result }: { result: ParsedLabRow }) {
  const trackColor = useColor('surface-secondary');
  const bandColor = useColor('accent');
  const surfaceColor = useColor('surface');
  const dotColor = useColor(DOT_COLORS[result.flag]);
  const bar = buildRangeBar(result);
  if (!bar) return null;

  const x = Math.min(WIDTH - DOT_RADIUS, Math.max(DOT_RADIUS, bar.position * WIDTH));
  const y = HEIGHT / 2;
  const trackProps = { y: y - 4, height: 8, rx: 4 };
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Rect {...trackProps} width={WIDTH} fill={trackColor} />
      <Rect
        {...trackProps}
        x={bar.bandStart * WIDTH}
        width={(bar.bandEnd - bar.bandStart) * WIDTH}
        fill={bandColor}
        opacity={0.5}
      />
      {result.comparator ? (
        <Path
          d={buildLimitSymbolPath(x, y, result.comparator)}
          fill={surfaceColor}
          stroke={dotColor}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ) : (
        <Circle
          cx={x}
          cy={y}
          r={DOT_RADIUS}
          fill={dotColor}
          stroke={surfaceColor}
          strokeWidth={2.5}
        />
      )}
    </Svg>
  );
}
