import { useState } from 'react';

import { toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { toInstant, toWallClockTime, type WallClockTime } from '@/domain/time/wallClock';
import type { InlinePickerComponent, PickerRequest } from '@/platform/dateTimePicker';
import { useAdapters } from '@/store/hooks';

import { Button } from '../Button';
import { ChoiceRow } from '../list/ChoiceRow';
import { ListSection } from '../list/ListSection';
import type { RowContentProps } from '../list/RowContent';
import { Sheet } from './Sheet';
import { useOpenSheet, useSheet } from './SheetHost';

interface DateRequest {
  title: string;
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

interface OptionRequest<Value> {
  title: string;
  options: readonly (Omit<RowContentProps, 'title' | 'value'> & { value: Value; label: string })[];
  value?: Value;
}

interface InlinePickerSheetProps {
  Picker: InlinePickerComponent;
  request: PickerRequest;
  onPick: (value: Date) => void;
}

function InlinePickerSheet({ Picker, request, onPick }: InlinePickerSheetProps) {
  const { close } = useSheet();
  const [value, setValue] = useState(request.value);
  function confirmValue() {
    onPick(value);
    close();
  }
  return (
    <Sheet
      title={request.title}
      isContentDraggable={false}
      footer={<Button label="Done" onPress={confirmValue} />}
    >
      <Picker {...request} value={value} onChange={setValue} />
    </Sheet>
  );
}

function OptionSheet<Value>({
  request,
  onPick,
}: {
  request: OptionRequest<Value>;
  onPick: (value: Value) => void;
}) {
  const { close } = useSheet();
  return (
    <Sheet title={request.title}>
      <ListSection>
        {request.options.map(({ value, label, ...rowProps }, index) => (
          <ChoiceRow
            key={index}
            role="radio"
            title={label}
            isSelected={value === request.value}
            onPress={() => {
              onPick(value);
              close();
            }}
            {...rowProps}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}

/** Each picker resolves to undefined when the user cancels. */
export function usePickers() {
  const { clock, dateTimePicker } = useAdapters();
  const openSheet = useOpenSheet();

  function pickInstant(request: PickerRequest): Promise<Date | undefined> {
    if (dateTimePicker.presentation === 'dialog') return dateTimePicker.open(request);
    return new Promise((resolve) => {
      void openSheet(
        <InlinePickerSheet Picker={dateTimePicker.Picker} request={request} onPick={resolve} />,
      ).then(() => resolve(undefined));
    });
  }

  return {
    async pickDate({ title, value, minDate, maxDate }: DateRequest) {
      const instant = await pickInstant({
        mode: 'date',
        title,
        value: toInstant(value, '12:00'),
        minimumDate: minDate ? toInstant(minDate, '00:00') : undefined,
        maximumDate: maxDate ? toInstant(maxDate, '23:59') : undefined,
      });
      return instant && toLocalDate(instant);
    },

    async pickTime({ title, value }: { title: string; value: WallClockTime }) {
      // 10 January has no daylight-saving change, so every time of day exists. The year is not in the
      // past, because Hermes ignores former UTC offsets and the native pickers apply them.
      const date = `${clock.getNow().getFullYear() + 1}-01-10`;
      const instant = await pickInstant({
        mode: 'time',
        title,
        value: toInstant(date, value),
      });
      return instant && toWallClockTime(instant);
    },

    pickOption: <const Value,>(request: OptionRequest<Value>) =>
      new Promise<Value | undefined>((resolve) => {
        void openSheet(<OptionSheet request={request} onPick={resolve} />).then(() =>
          resolve(undefined),
        );
      }),
  };
}
