import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/list/ListRow';
import { usePickers } from '@/components/overlays/usePickers';
import type { LocalDate } from '@/domain/time/localDate';
import { formatRelativeDate } from '@/lib/formatDate';
import { useTodayDate } from '@/store/hooks';

interface DateRowProps {
  label: string;
  description?: string;
  value: LocalDate | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  minDate?: LocalDate;
  errorMessage?: string;
  onChange: (date: LocalDate) => void;
  /** Makes the date optional. */
  clearAction?: { label: string; onPress: () => void };
}

export function DateRow({
  label,
  description,
  value,
  placeholder,
  minDate,
  errorMessage,
  onChange,
  clearAction,
}: DateRowProps) {
  const today = useTodayDate();
  const { pickDate } = usePickers();
  const text = value === null ? placeholder : formatRelativeDate(value, today);

  async function changeDate() {
    const shownDate = value ?? today;
    const initialDate = minDate !== undefined && minDate > shownDate ? minDate : shownDate;
    const date = await pickDate({ title: label, value: initialDate, minDate });
    if (date) onChange(date);
  }

  return (
    <View>
      <ListRow
        title={label}
        description={description}
        value={text}
        accessibilityLabel={`${label}, ${text}`}
        onPress={changeDate}
        control={value !== null && clearAction && <IconButton icon={X} {...clearAction} />}
      />
      {errorMessage && (
        <View className="px-2 pb-2">
          <FieldError message={errorMessage} />
        </View>
      )}
    </View>
  );
}
