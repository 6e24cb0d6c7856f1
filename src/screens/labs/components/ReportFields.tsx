import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { PickerField } from '@/components/form/PickerField';
import { usePickers } from '@/components/overlays/usePickers';
import { formatFullDate } from '@/lib/formatFullDate';
import { useFormatter, useTodayDate } from '@/store/hooks';

import type { LabFormControl } from './labFormControl';

const DEFAULT_DRAW_TIME = '08:00';

/** The collection date, the optional draw time and the lab's name. */
export function ReportFields({ control }: { control: LabFormControl }) {
  const today = useTodayDate();
  const { formatTime } = useFormatter();
  const { pickDate, pickTime } = usePickers();
  const { field: date, fieldState: dateState } = useController({ control, name: 'date' });
  const { field: time } = useController({ control, name: 'time' });

  async function chooseDate() {
    const pickedDate = await pickDate({
      title: 'Collection date',
      value: date.value ?? today,
      maxDate: today,
    });
    if (pickedDate) date.onChange(pickedDate);
  }

  async function chooseTime() {
    const pickedTime = await pickTime({
      title: 'Draw time',
      value: time.value ?? DEFAULT_DRAW_TIME,
    });
    if (pickedTime) time.onChange(pickedTime);
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <PickerField
          label="Collection date"
          value={date.value ? formatFullDate(date.value) : 'Choose'}
          errorMessage={dateState.error?.message}
          onPress={chooseDate}
          className="flex-1"
        />
        <PickerField
          label="Draw time"
          value={time.value ? formatTime(time.value) : 'Not set'}
          onPress={chooseTime}
          className="flex-1"
        />
      </View>
      {time.value && (
        <Button
          label="Clear draw time"
          variant="text"
          size="small"
          className="-my-1.5 self-end"
          onPress={() => time.onChange(null)}
        />
      )}
      <FormTextField
        control={control}
        name="labName"
        label="Lab name"
        placeholder="Optional"
        autoCapitalize="words"
      />
    </View>
  );
}
