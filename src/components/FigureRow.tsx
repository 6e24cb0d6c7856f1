import { View } from 'react-native';

import { Text, type TextTone } from './Text';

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
          <Text
            tone={tone}
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            adjustsFontSizeToFit
            className="text-center font-bold text-lg leading-6 tabular-nums"
          >
            {value}
          </Text>
          <Text variant="overline" maxFontSizeMultiplier={1.3} className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
