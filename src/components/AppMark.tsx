import Svg, { Path, Rect } from 'react-native-svg';

import { useColor } from './useColor';

/** The app icon's drawing: a vial whose label is ticked. `assets/mark.svg` holds the same shapes. */
export function AppMark({ size }: { size: number }) {
  const accent = useColor('accent');
  const foreground = useColor('accent-foreground');
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={accent} />
      <Rect x={36} y={17} width={28} height={10} rx={3.5} fill={foreground} />
      <Path
        d="M41 30h18v2c0 5 11 4 11 14v28a9 9 0 0 1-9 9H39a9 9 0 0 1-9-9V46c0-10 11-9 11-14z"
        fill={foreground}
      />
      <Path
        d="m40.5 61 7 7 12.5-14.5"
        fill="none"
        stroke={accent}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
