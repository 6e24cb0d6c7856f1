import { View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { buildLimitSymbolPath } from '@/lib/charts/buildLimitSymbolPath';

import { Text } from '../Text';
import { useColor, type ColorName } from '../useColor';

export interface LegendItem {
  label: string;
  symbol: 'line' | 'marker' | 'band' | 'limit';
  color: ColorName;
}

function LegendEntry({ label, symbol, color }: LegendItem) {
  const stroke = useColor(color);
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Svg aria-hidden width={symbol === 'marker' ? 4 : 14} height={14}>
        {symbol === 'line' && <Rect y={5.5} width={14} height={3} rx={1.5} fill={stroke} />}
        {symbol === 'band' && (
          <Rect y={2} width={14} height={10} rx={3} fill={stroke} opacity={0.25} />
        )}
        {symbol === 'marker' && (
          <Line
            x1={2}
            x2={2}
            y1={0}
            y2={14}
            stroke={stroke}
            strokeWidth={1.5}
            strokeDasharray="3 2.5"
          />
        )}
        {symbol === 'limit' && (
          <Path
            d={buildLimitSymbolPath(7, 6, '<')}
            fill="none"
            stroke={stroke}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        )}
      </Svg>
      <Text variant="caption" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing when no item applies. */
export function ChartLegend({ items }: { items: (LegendItem | false)[] }) {
  const visibleItems = items.filter((item) => item !== false);
  if (visibleItems.length === 0) return null;
  return (
    <View className="-mt-1 flex-row flex-wrap gap-x-4 gap-y-1">
      {visibleItems.map((item) => (
        <LegendEntry key={item.label} {...item} />
      ))}
    </View>
  );
}
