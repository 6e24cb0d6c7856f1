import { createElement } from 'react';

import { toLocalDate } from '@/domain/time/localDate';
import { toInstant, toWallClockTime } from '@/domain/time/wallClock';
import type { InlinePickerComponent } from '@/platform/dateTimePicker';

const HtmlPicker: InlinePickerComponent = (props) => {
  const { mode, title, value, minimumDate, maximumDate, onChange } = props;
  function changeValue({ target }: { target: { value: string } }) {
    const pickedValue =
      mode === 'date'
        ? toInstant(target.value, toWallClockTime(value))
        : toInstant(toLocalDate(value), target.value);
    // The native pickers cannot select an incomplete or out-of-range value.
    const isSelectable =
      pickedValue >= (minimumDate ?? pickedValue) && pickedValue <= (maximumDate ?? pickedValue);
    if (isSelectable) onChange(pickedValue);
  }
  return createElement('input', {
    type: mode,
    'aria-label': `${title} picker`,
    className: 'preview-picker',
    defaultValue: mode === 'date' ? toLocalDate(value) : toWallClockTime(value),
    min: minimumDate && toLocalDate(minimumDate),
    max: maximumDate && toLocalDate(maximumDate),
    onChange: changeValue,
  });
};

/** An HTML date or time input, which both the browser and the test renderer can host. */
export class FakeDateTimePicker {
  readonly presentation = 'inline';
  readonly Picker = HtmlPicker;
}
