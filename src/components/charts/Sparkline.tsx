import Svg, { Circle, Polyline } from 'react-native-svg';

import { useColor } from '../useColor';

const WIDTH = 92;
const HEIGHT = 32;
const INSET = 4;

function scaleToLength(values: readonly number[], length: number): number[] {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return values.map(
    (value) => INSET + (span === 0 ? 0.5 : (value - min) / span) * (length - 2 * INSET),
  );
}

/** Decorative. `points` are in time order. */
export function Sparkline({ points }: { points: readonly { timeMs: number; value: number }[] }) {
  const color = useColor('accent');
  const xs = scaleToLength(
    points.map(({ timeMs }) => timeMs),
    WIDTH,
  );
  const ys = scaleToLength(
    points.map(({ value }) => -value),
    HEIGHT,
  );
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Polyline
        points={xs.map((x, index) => `${x},${ys[index]}`).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={xs.at(-1)} cy={ys.at(-1)} r={3} fill={color} />
    </Svg>
  );
}
