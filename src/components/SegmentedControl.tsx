import { View } from 'react-native';

import { FittedText } from './FittedText';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-3xl bg-surface-secondary"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-1"
          >
            <View
              className={`grow items-center justify-center rounded-[20px] px-1 py-1 ${isSelected ? 'bg-segment' : ''}`}
            >
              <FittedText
                variant="label"
                tone={isSelected ? 'foreground' : 'muted'}
                className="text-center"
              >
                {option.label}
              </FittedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
