import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { PickerField } from '@/components/form/PickerField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { usePickers } from '@/components/overlays/usePickers';
import { SegmentedControl } from '@/components/SegmentedControl';
import { BIOMETRIC_TYPES, type Biometric, type BiometricType } from '@/domain/biometrics/biometric';
import { BIOMETRIC_LABELS } from '@/lib/formatBiometric';
import { formatRelativeDate } from '@/lib/formatDate';
import { useFormatter, useTodayDate } from '@/store/hooks';

import { BiometricFields } from './components/BiometricFields';
import { useBiometricEditor } from './useBiometricEditor';

const TYPE_OPTIONS = BIOMETRIC_TYPES.map((type) => ({
  value: type,
  label: type === 'bp' ? 'Pressure' : BIOMETRIC_LABELS[type],
}));

interface BiometricEditorSheetProps {
  /** The entry to edit. Without it, the sheet adds one. */
  biometric?: Biometric;
  initialType?: BiometricType;
}

export function BiometricEditorSheet({
  biometric,
  initialType = 'weight',
}: BiometricEditorSheetProps) {
  const { form, selectType, submitForm, deleteEntry } = useBiometricEditor(biometric, initialType);
  const { control, setValue, formState } = form;
  const [type, date, time] = useWatch({ control, name: ['type', 'date', 'time'] });
  const { pickDate, pickTime } = usePickers();
  const { formatTime } = useFormatter();
  const today = useTodayDate();

  async function chooseDate() {
    const pickedDate = await pickDate({ title: 'Date', value: date, maxDate: today });
    if (pickedDate) setValue('date', pickedDate, { shouldDirty: true });
  }

  async function chooseTime() {
    const pickedTime = await pickTime({ title: 'Time', value: time });
    if (pickedTime) setValue('time', pickedTime, { shouldDirty: true });
  }

  return (
    <Sheet
      title={biometric ? `Edit ${BIOMETRIC_LABELS[type].toLowerCase()}` : 'New entry'}
      isDirty={formState.isDirty}
      footer={<Button label="Save" isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      {!biometric && (
        <SegmentedControl
          label="Type of entry"
          options={TYPE_OPTIONS}
          value={type}
          onChange={selectType}
        />
      )}
      {formState.errors.root?.message && (
        <Notice tone="danger" message={formState.errors.root.message} />
      )}
      <BiometricFields control={control} type={type} />
      <View className="flex-row gap-2">
        <PickerField
          label="Date"
          value={formatRelativeDate(date, today)}
          onPress={chooseDate}
          className="flex-1"
        />
        <PickerField
          label="Time"
          value={formatTime(time)}
          onPress={chooseTime}
          className="flex-1"
        />
      </View>
      {type !== 'note' && (
        <FormTextField
          control={control}
          name="text"
          label="Comment"
          placeholder="Optional"
          multiline
        />
      )}
      {biometric && (
        <Button
          label="Delete entry"
          variant="dangerText"
          onPress={() => deleteEntry(biometric.id)}
        />
      )}
    </Sheet>
  );
}
