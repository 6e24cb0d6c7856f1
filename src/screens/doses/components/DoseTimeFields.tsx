import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { PickerField } from '@/components/form/PickerField';
import { usePickers } from '@/components/overlays/usePickers';
import { formatRelativeDate } from '@/lib/formatDate';
import { useFormatter, useTodayDate } from '@/store/hooks';

import type { DoseFormOutput, DoseFormValues } from '../doseForm';

interface DoseTimeFieldsProps {
  form: UseFormReturn<DoseFormValues, unknown, DoseFormOutput>;
}

export function DoseTimeFields({ form }: DoseTimeFieldsProps) {
  const { control } = form;
  const { pickDate, pickTime } = usePickers();
  const { formatTime } = useFormatter();
  const today = useTodayDate();
  const [date, time] = useWatch({ control, name: ['date', 'time'] });
  const { errors } = useFormState({ control });

  function changeValue(name: 'date' | 'time', value: string | undefined) {
    if (value === undefined || value === form.getValues(name)) return;
    form.setValue(name, value, { shouldDirty: true });
    form.setValue('hasChosenTime', true);
    form.clearErrors('time');
  }

  return (
    <View className="flex-row gap-3">
      <PickerField
        label="Date"
        value={formatRelativeDate(date, today)}
        className="flex-1"
        onPress={async () =>
          changeValue('date', await pickDate({ title: 'Date', value: date, maxDate: today }))
        }
      />
      <PickerField
        label="Time"
        value={formatTime(time)}
        errorMessage={errors.time?.message}
        className="flex-1"
        onPress={async () => changeValue('time', await pickTime({ title: 'Time', value: time }))}
      />
    </View>
  );
}
