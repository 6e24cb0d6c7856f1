import { SelectionMark } from '../SelectionMark';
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
      <SelectionMark shape={role} isSelected={isSelected} />
    </Touchable>
  );
}
