import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { useCSSVariable } from 'uniwind';

import type { DateTimePicker, InlinePickerComponent } from '../dateTimePicker';
import type { Locale } from '../locale';

const IosPicker: InlinePickerComponent = ({ title, onChange, ...pickerProps }) => (
  <NativePicker
    {...pickerProps}
    accessibilityLabel={title}
    accentColor={String(useCSSVariable('--color-accent'))}
    display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
    onValueChange={(_event, value) => onChange(value)}
    style={{ alignSelf: 'center' }}
  />
);

export function createDateTimePicker(locale: Locale): DateTimePicker {
  if (Platform.OS === 'ios') return { presentation: 'inline', Picker: IosPicker };
  return {
    presentation: 'dialog',
    open: ({ mode, value, minimumDate, maximumDate }) =>
      new Promise((resolve, reject) => {
        const { uses24HourClock, firstWeekday } = locale.getSettings();
        DateTimePickerAndroid.open({
          mode,
          value,
          minimumDate,
          maximumDate,
          is24Hour: uses24HourClock,
          firstDayOfWeek: firstWeekday,
          onValueChange: (_event, pickedValue) => resolve(pickedValue),
          onDismiss: () => resolve(undefined),
          onError: reject,
        });
      }),
  };
}
