import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { SetFocusedFieldContext } from '../overlays/useFieldScroll';
import { useRaisedBackground } from '../surfaceLevel';
import { Text } from '../Text';
import { useColor } from '../useColor';
import { FieldError } from './FieldError';

export const FIELD_BOX_CLASSES = 'min-h-[60px] justify-center rounded-2xl border px-3.5 py-2';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** A unit shown after the text. */
  suffix?: string;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<{ focus(): void }>;
}

/** A text input with its label inside the box. Inside a sheet, it lifts the sheet above the keyboard. */
export function TextField({
  label,
  suffix,
  hint,
  errorMessage,
  className,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const fieldRef = useRef<View>(null);
  const setFocusedField = use(SetFocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  const Input = (setFocusedField ? BottomSheetTextInput : TextInput) as typeof TextInput;
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <View ref={fieldRef} collapsable={false} className={twMerge('gap-1', className)}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        className={twMerge(
          FIELD_BOX_CLASSES,
          useRaisedBackground(),
          isFocused ? 'border-accent' : 'border-transparent',
          errorMessage && 'border-danger',
        )}
      >
        <Text variant="secondary" aria-hidden>
          {label}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Input
            ref={inputRef}
            aria-label={label}
            accessibilityHint={suffix}
            maxFontSizeMultiplier={2}
            placeholderTextColor={useColor('muted')}
            selectionColor={useColor('accent')}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            className={twMerge(
              'min-h-[22px] min-w-0 flex-1 p-0 text-[16px] text-foreground',
              inputProps.value && !inputProps.multiline ? 'font-semibold' : 'font-normal',
              inputProps.multiline && 'max-h-40',
            )}
            onFocus={(event) => {
              setIsFocused(true);
              setFocusedField?.(fieldRef.current);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              setFocusedField?.(null);
              onBlur?.(event);
            }}
            {...inputProps}
          />
          {suffix && (
            <Text variant="strong" tone="muted">
              {suffix}
            </Text>
          )}
        </View>
      </Pressable>
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <Text variant="secondary" className="px-2">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
