import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { FormTextField } from '@/components/form/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { GLUCOSE_UNITS, WEIGHT_UNITS, type BiometricType } from '@/domain/biometrics/biometric';
import type { BiometricFormValues, BiometricInput } from '@/domain/biometrics/biometricRules';
import { hasSideEffect, SIDE_EFFECTS, toggleSideEffect } from '@/domain/biometrics/sideEffects';
import { BIOMETRIC_LABELS } from '@/lib/formatBiometric';

interface BiometricFieldsProps {
  control: Control<BiometricFormValues, unknown, BiometricInput>;
  type: BiometricType;
}

function ValueFields({ control, type }: BiometricFieldsProps) {
  const { field } = useController({ control, name: 'unit' });
  const units = type === 'weight' ? WEIGHT_UNITS : GLUCOSE_UNITS;
  return (
    <View className="flex-row items-start gap-2">
      <FormTextField
        control={control}
        name="value"
        label={BIOMETRIC_LABELS[type]}
        keyboardType="decimal-pad"
        className="flex-1"
      />
      <View className="min-h-[60px] flex-1 justify-center">
        <SegmentedControl
          label="Unit"
          options={units.map((unit) => ({ value: unit, label: unit }))}
          value={field.value}
          onChange={field.onChange}
        />
      </View>
    </View>
  );
}

function PressureFields({ control }: BiometricFieldsProps) {
  const fieldProps = {
    control,
    suffix: 'mmHg',
    keyboardType: 'number-pad',
    className: 'flex-1',
  } as const;
  return (
    <View className="flex-row gap-2">
      <FormTextField name="systolic" label="Systolic" {...fieldProps} />
      <FormTextField name="diastolic" label="Diastolic" {...fieldProps} />
    </View>
  );
}

function NoteFields({ control }: BiometricFieldsProps) {
  const { field } = useController({ control, name: 'text' });
  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label="Note"
        placeholder="How do you feel?"
        multiline
      />
      <ChipGroup>
        {SIDE_EFFECTS.map((sideEffect) => (
          <Chip
            key={sideEffect}
            role="checkbox"
            label={sideEffect}
            isSelected={hasSideEffect(field.value, sideEffect)}
            onPress={() => field.onChange(toggleSideEffect(field.value, sideEffect))}
          />
        ))}
      </ChipGroup>
    </>
  );
}

const FIELDS_BY_TYPE = {
  weight: ValueFields,
  glucose: ValueFields,
  bp: PressureFields,
  note: NoteFields,
};

/** The fields that are specific to `type`. */
export function BiometricFields(props: BiometricFieldsProps) {
  const Fields = FIELDS_BY_TYPE[props.type];
  return <Fields {...props} />;
}
