import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ROW_CLASSES, RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends RowContentProps {
  /** Non-interactive content at the end of the row. Replaces the chevron. */
  trailing?: ReactNode;
  /** A button beside the row, which screen readers reach separately. Replaces the chevron. */
  control?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  trailing,
  control,
  onPress,
  onLongPress,
  isDisabled,
  accessibilityLabel,
  ...contentProps
}: ListRowProps) {
  const content = (
    <>
      <RowContent {...contentProps} />
      {trailing}
      {onPress && !trailing && !control && <Icon icon={ChevronRight} color="muted" size={18} />}
    </>
  );
  const className = control ? `${ROW_CLASSES} flex-1 pr-2` : ROW_CLASSES;
  const row = onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress && (() => onLongPress())}
      className={className}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible className={className}>
      {content}
    </View>
  );
  if (!control) return row;
  return (
    <View className="flex-row items-center pr-3">
      {row}
      {control}
    </View>
  );
}
