import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColor } from '@/components/useColor';
import type { CompoundColor } from '@/domain/compound/compound';
import type { Vial } from '@/domain/stock/vial';

const VIEW_WIDTH = 48;
const VIEW_HEIGHT = 88;
const LIQUID_TOP = 27;
const LIQUID_BOTTOM = 83;
/** Keeps a last drop visible. */
const MIN_LIQUID_HEIGHT = 4;

const GLASS_PATH =
  'M16 11H32V15C32 19 47 17 47 29V78Q47 87 38 87H10Q1 87 1 78V29C1 17 16 19 16 15Z';

interface VialGaugeProps {
  /** null draws an empty vial. */
  vial: Vial | null;
  color: CompoundColor;
  height?: number;
}

/** A vial filled to its remaining share. Its cap has the compound's colour until it is opened. */
export function VialGauge({ vial, color, height = VIEW_HEIGHT }: VialGaugeProps) {
  const liquidColor = useColor(`compound-${color}`);
  const glassColor = useColor('surface-secondary');
  const edgeColor = useColor('separator');
  const capColor = useColor('muted');
  const fillRatio = vial ? Math.min(1, vial.remainingMicros / vial.totalMicros) : 0;
  const liquidHeight = Math.max(MIN_LIQUID_HEIGHT, fillRatio * (LIQUID_BOTTOM - LIQUID_TOP));
  const isSealed = fillRatio > 0 && vial?.firstUsedDate === null;

  return (
    <View accessible role="img" aria-label={`${Math.round(fillRatio * 100)}% full`}>
      <Svg
        width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Path d={GLASS_PATH} fill={glassColor} stroke={edgeColor} />
        {fillRatio > 0 && (
          <Rect
            x={5}
            y={LIQUID_BOTTOM - liquidHeight}
            width={38}
            height={liquidHeight}
            rx={Math.min(6, liquidHeight / 2)}
            fill={liquidColor}
          />
        )}
        <Rect
          x={11}
          y={1}
          width={26}
          height={10}
          rx={3}
          fill={isSealed ? liquidColor : capColor}
          opacity={isSealed ? 1 : 0.7}
        />
      </Svg>
    </View>
  );
}
