import { View } from 'react-native';

import { FittedText } from './FittedText';
import type { TextTone } from './Text';

export interface Figure {
  value: string;
  label: string;
  tone?: TextTone;
}

/** Two to four figures side by side, each above its label. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <View className="flex-row self-stretch">
      {figures.map(({ value, label, tone }, index) => (
        <View
          key={label}
          accessible
          className={`flex-1 items-center gap-0.5 px-1 ${index > 0 ? 'border-l border-separator' : ''}`}
        >
          <FittedText tone={tone} className="text-center font-bold text-lg leading-6 tabular-nums">
            {value}
          </FittedText>
          <FittedText variant="overline" className="text-center">
            {label}
          </FittedText>
        </View>
      ))}
    </View>
  );
}
