import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

/** A longer value is a text result, which would not fit in the figure's type size. */
const MAX_FIGURE_LENGTH = 12;

interface ChartHeadlineProps {
  caption: string;
  value: string;
  unit: string;
  badge?: ReactNode;
}

/** The figure at the top of a chart card. */
export function ChartHeadline({ caption, value, unit, badge }: ChartHeadlineProps) {
  return (
    <View accessible>
      <Text variant="secondary">{caption}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant={value.length > MAX_FIGURE_LENGTH ? 'strong' : 'figure'} className="shrink">
            {value}
          </Text>
          <Text tone="muted">{unit}</Text>
        </View>
        {badge}
      </View>
    </View>
  );
}
