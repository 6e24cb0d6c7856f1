import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SLOT_ICONS } from '@/components/slotIcons';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Slot } from '@/domain/schedule/slot';
import { SLOT_LABELS } from '@/lib/formatText';

interface SlotTileProps {
  slot: Slot;
  /** Null while the slot is off. */
  timeText: string | null;
  onToggle: () => void;
  onPressTime: () => void;
}

/** The upper part switches the slot, and the lower part sets its time. */
export function SlotTile({ slot, timeText, onToggle, onPressTime }: SlotTileProps) {
  const isOn = timeText !== null;
  const label = SLOT_LABELS[slot];
  return (
    <View
      className={`flex-1 rounded-3xl border-[1.5px] bg-surface ${isOn ? 'border-accent' : 'border-transparent'}`}
    >
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isOn}
        onPress={onToggle}
        className="grow items-center gap-1 px-1 pt-3"
      >
        <Icon icon={SLOT_ICONS[slot]} color={isOn ? 'accent' : 'muted'} />
        <Text variant="label" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        {!isOn && (
          <View className="min-h-10 justify-center pb-1">
            <Text variant="secondary" maxFontSizeMultiplier={1.4}>
              Off
            </Text>
          </View>
        )}
      </Touchable>
      {isOn && (
        <Touchable
          aria-label={`${label} time, ${timeText}`}
          onPress={onPressTime}
          className="min-h-11 items-center justify-center px-1"
        >
          <View className="rounded-2xl bg-accent-tint px-2.5 py-1">
            <Text variant="label" tone="accent" maxFontSizeMultiplier={1.4} className="text-center">
              {timeText}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}
