import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useRaisedBackground } from '../surfaceLevel';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldError } from './FieldError';
import { FIELD_BOX_CLASSES } from './TextField';

interface PickerFieldProps {
  label: string;
  value: string;
  onPress: () => void;
  errorMessage?: string;
  className?: string;
}

/** Looks like a `TextField`, and opens a picker. */
export function PickerField({ label, value, onPress, errorMessage, className }: PickerFieldProps) {
  return (
    <View className={twMerge('gap-1', className)}>
      <Touchable
        aria-label={`${label}, ${value}`}
        onPress={() => onPress()}
        className={twMerge(
          FIELD_BOX_CLASSES,
          useRaisedBackground(),
          errorMessage ? 'border-danger' : 'border-transparent',
        )}
      >
        <Text variant="secondary">{label}</Text>
        <Text variant="strong">{value}</Text>
      </Touchable>
      <FieldError message={errorMessage} />
    </View>
  );
}
