import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useColor } from '@/components/useColor';
import type { ScheduleFormValues } from '@/domain/schedule/scheduleForm';

type NumberFieldName = 'dose' | 'everyN' | 'onDays' | 'offDays' | 'runDays';

interface NumberRowProps {
  name: NumberFieldName;
  label: string;
  /** Shown after the number. */
  unit?: string;
  /** Adds buttons that step the number from 1 to this value. */
  maxCount?: number;
}

/** A list row with a number that is typed or stepped. */
export function NumberRow({ name, label, unit, maxCount }: NumberRowProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<ScheduleFormValues, NumberFieldName>({ name });

  function renderStepButton(difference: 1 | -1) {
    if (maxCount === undefined) return null;
    const count = (Math.trunc(Number(value)) || 0) + difference;
    return (
      <IconButton
        icon={difference > 0 ? Plus : Minus}
        label={`${difference > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
        variant="plain"
        onPress={() => onChange(String(Math.min(maxCount, Math.max(1, count))))}
      />
    );
  }

  return (
    <View className="gap-1 px-2 py-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-2">
        <Text variant="strong" aria-hidden>
          {label}
        </Text>
        <View
          className={`flex-row items-center rounded-3xl border bg-surface-secondary ${error ? 'border-danger' : 'border-transparent'}`}
        >
          {renderStepButton(-1)}
          <TextInput
            ref={ref}
            aria-label={label}
            accessibilityHint={unit}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            keyboardType="decimal-pad"
            selectTextOnFocus
            maxFontSizeMultiplier={1.4}
            selectionColor={useColor('accent')}
            className={`min-h-11 p-0 font-semibold text-[16px] text-foreground ${unit ? 'w-24 text-right' : 'w-14 text-center'}`}
          />
          {unit && (
            <Text tone="muted" className="pl-1.5 pr-4">
              {unit}
            </Text>
          )}
          {renderStepButton(1)}
        </View>
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}
