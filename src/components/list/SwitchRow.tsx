import { Switch } from 'heroui-native/switch';
import { View } from 'react-native';

import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...contentProps }: SwitchRowProps) {
  return (
    <View className={ROW_CLASSES}>
      <RowContent {...contentProps} />
      <Switch
        aria-label={contentProps.title}
        hitSlop={12}
        isSelected={isOn}
        onSelectedChange={onChange}
        isDisabled={isDisabled}
      />
    </View>
  );
}
