import type { ComponentType } from 'react';

export interface PickerRequest {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export type InlinePickerComponent = ComponentType<
  PickerRequest & { onChange: (value: Date) => void }
>;

/** iOS draws its picker inside the app's sheet; Android presents its own dialog. */
export type DateTimePicker =
  | { presentation: 'inline'; Picker: InlinePickerComponent }
  | { presentation: 'dialog'; open(request: PickerRequest): Promise<Date | undefined> };
