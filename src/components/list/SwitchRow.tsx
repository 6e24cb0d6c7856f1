import { Switch } from 'heroui-native/switch';
import { View } from 'react-native';

import { useColor } from '../useColor';
import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...contentProps }: SwitchRowProps) {
  // The default track has the colour of a card inside a sheet.
  const trackColors: [string, string] = [useColor('separator'), useColor('accent')];
  return (
    <View className={ROW_CLASSES}>
      <RowContent {...contentProps} />
      <Switch
        aria-label={contentProps.title}
        animation={{ backgroundColor: { value: trackColors } }}
        hitSlop={12}
        isSelected={isOn}
        onSelectedChange={onChange}
        isDisabled={isDisabled}
      />
    </View>
  );
}
