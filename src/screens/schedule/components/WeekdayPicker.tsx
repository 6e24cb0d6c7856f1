import { View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { WEEKDAYS } from '@/domain/schedule/scheduleRules';
import { listWeekdays } from '@/domain/time/calendarMonth';
import { toggleItem } from '@/domain/toggleItem';
import { WEEKDAY_NAMES } from '@/lib/describeSchedule';
import { useLocaleSettings } from '@/store/hooks';

import { useScheduleFields } from '../hooks/useScheduleForm';

export function WeekdayPicker() {
  const { firstWeekday } = useLocaleSettings();
  const { values, errors, changeValues } = useScheduleFields();
  return (
    <View className="gap-1 p-2">
      <View className="flex-row">
        {listWeekdays(firstWeekday).map((weekday) => {
          const isSelected = values.weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={WEEKDAY_NAMES[weekday]}
              aria-checked={isSelected}
              onPress={() =>
                changeValues({ weekdays: toggleItem(WEEKDAYS, values.weekdays, weekday) })
              }
              className="min-h-12 flex-1 items-center justify-center px-0.5"
            >
              <View
                className={`aspect-square w-full max-w-11 items-center justify-center rounded-full ${isSelected ? 'bg-accent' : 'bg-surface-secondary'}`}
              >
                <Text
                  variant="label"
                  tone={isSelected ? 'accent-foreground' : 'foreground'}
                  maxFontSizeMultiplier={1.3}
                >
                  {WEEKDAY_NAMES[weekday].slice(0, 2)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={errors.weekdays?.message} />
    </View>
  );
}
