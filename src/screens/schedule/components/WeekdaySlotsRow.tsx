import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { Text } from '@/components/Text';
import { SLOTS, type Slot } from '@/domain/schedule/slot';
import type { Weekday } from '@/domain/time/localDate';
import { WEEKDAY_NAMES } from '@/lib/describeSchedule';
import { SLOT_LABELS } from '@/lib/formatText';

interface WeekdaySlotsRowProps {
  weekday: Weekday;
  slots: Slot[];
  onToggle: (slot: Slot) => void;
}

export function WeekdaySlotsRow({ weekday, slots, onToggle }: WeekdaySlotsRowProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-2">
      <Text variant="strong">{WEEKDAY_NAMES[weekday].slice(0, 3)}</Text>
      <View className="shrink">
        <ChipGroup>
          {SLOTS.map((slot) => (
            <Chip
              key={slot}
              role="checkbox"
              label={SLOT_LABELS[slot]}
              accessibilityLabel={`${WEEKDAY_NAMES[weekday]} ${slot}`}
              isSelected={slots.includes(slot)}
              onPress={() => onToggle(slot)}
            />
          ))}
        </ChipGroup>
      </View>
    </View>
  );
}
