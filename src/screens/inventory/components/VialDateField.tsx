import X from 'lucide-react-native/icons/x';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { PickerField } from '@/components/form/PickerField';
import { IconButton } from '@/components/IconButton';
import { usePickers } from '@/components/overlays/usePickers';
import { formatShortDate } from '@/lib/formatDate';
import { useTodayDate } from '@/store/hooks';

import type { VialFormOutput, VialFormValues } from '../vialForm';

const FIELD_TEXTS = {
  openedDate: { label: 'Opened', emptyText: 'Not yet', clearLabel: 'Clear opened date' },
  expiryDate: { label: 'Expires', emptyText: 'No date', clearLabel: 'Clear expiry date' },
};

interface VialDateFieldProps {
  control: Control<VialFormValues, unknown, VialFormOutput>;
  name: keyof typeof FIELD_TEXTS;
  isClearable?: boolean;
  onClear?: () => void;
}

export function VialDateField({ control, name, isClearable = true, onClear }: VialDateFieldProps) {
  const { pickDate } = usePickers();
  const today = useTodayDate();
  const { value, onChange } = useController({ control, name }).field;
  const { label, emptyText, clearLabel } = FIELD_TEXTS[name];

  async function changeDate() {
    const maxDate = name === 'openedDate' ? today : undefined;
    const date = await pickDate({ title: label, value: value ?? today, maxDate });
    if (date) onChange(date);
  }

  function clearDate() {
    onChange(null);
    onClear?.();
  }

  return (
    <View className="min-w-40 flex-1">
      <PickerField
        label={label}
        value={value ? formatShortDate(value, today) : emptyText}
        onPress={changeDate}
      />
      {value && isClearable && (
        <View className="absolute top-2 right-0">
          <IconButton icon={X} variant="plain" label={clearLabel} onPress={clearDate} />
        </View>
      )}
    </View>
  );
}
