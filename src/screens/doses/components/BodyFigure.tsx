import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useColor } from '@/components/useColor';

export type BodyView = 'front' | 'back';

/** In points. Fits a 320 pt screen, so the figure is never scaled and its targets keep their size. */
export const FIGURE_WIDTH = 256;
export const FIGURE_HEIGHT = 300;

// The paths draw the right half, with x measured from the midline. The left half is their mirror.
const OUTLINE_PATH = [
  'M15 0C15 10 16 16 22 20C32 26 46 27 58 31', // neck and shoulder
  'C74 36 81 48 83 66C85 82 89 98 92 116C98 132 103 160 107 188', // outer arm
  'C111 195 117 205 116 214C115 226 108 234 102 228C96 222 94 206 93 194', // hand
  'C86 174 74 150 69 124C65 110 59 96 55 82', // inner arm
  'C54 102 48 120 48 140C48 164 62 182 63 212', // waist and hip
  'C64 244 57 276 53 300L14 300C11 278 6 254 4 233C3 230 2 229 0 229', // thigh
].join('');

const CONTOUR_PATHS: Record<BodyView, string> = {
  front: [
    'M5 35C14 31 26 35 40 34', // collarbone
    'M5 82C14 93 34 94 46 82', // chest
    'M0 143C2 143 2 149 0 149', // navel
    'M36 196C24 204 14 214 6 226', // groin
  ].join(''),
  back: [
    'M0 26L0 168', // spine
    'M16 50C13 66 18 84 30 92C37 86 42 76 43 66', // shoulder blade
    'M0 190L0 220C6 236 32 240 50 230', // glute
  ].join(''),
};

/** A figure from the neck to the knees, on the surface colour. */
export function BodyFigure({ view }: { view: BodyView }) {
  const fillColor = useColor('surface-secondary');
  const lineColor = useColor('muted');
  const surfaceColor = useColor('surface');
  const midlineX = FIGURE_WIDTH / 2;
  return (
    <Svg aria-hidden width={FIGURE_WIDTH} height={FIGURE_HEIGHT}>
      <Defs>
        <LinearGradient id="bodyFade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={surfaceColor} stopOpacity={1} />
          <Stop offset="0.05" stopColor={surfaceColor} stopOpacity={0} />
          <Stop offset="0.91" stopColor={surfaceColor} stopOpacity={0} />
          <Stop offset="1" stopColor={surfaceColor} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      {[1, -1].map((direction) => (
        <G key={direction} transform={`translate(${midlineX} 0) scale(${direction} 1)`}>
          <Path d={`${OUTLINE_PATH}L0 0Z`} fill={fillColor} />
          <Path
            d={OUTLINE_PATH + CONTOUR_PATHS[view]}
            fill="none"
            stroke={lineColor}
            strokeOpacity={0.3}
            strokeWidth={1.25}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
      <Rect width={FIGURE_WIDTH} height={FIGURE_HEIGHT} fill="url(#bodyFade)" />
    </Svg>
  );
}
