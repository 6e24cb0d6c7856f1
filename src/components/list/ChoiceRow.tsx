import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent';

interface ChoiceRowProps extends RowContentProps {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ChoiceRow({
  role,
  isSelected,
  onPress,
  isDisabled,
  ...contentProps
}: ChoiceRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={ROW_CLASSES}
    >
      <RowContent {...contentProps} />
      <View
        className={twMerge(
          'size-6 items-center justify-center',
          role === 'radio' ? 'rounded-full' : 'rounded-lg',
          isSelected ? 'bg-accent' : 'border-[1.5px] border-muted',
        )}
      >
        {isSelected && <Icon icon={Check} color="accent-foreground" size={16} strokeWidth={3} />}
      </View>
    </Touchable>
  );
}
