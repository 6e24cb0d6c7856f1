import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from './Icon';
import { useRaisedBackground } from './surfaceLevel';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one choice of several, `checkbox` for many, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
  leading?: ReactNode;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon,
  leading,
  accessibilityLabel,
}: ChipProps) {
  const raisedBackground = useRaisedBackground();
  const tone = isSelected ? 'accent-foreground' : 'foreground';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={`min-h-11 max-w-72 flex-row items-center justify-center gap-1.5 rounded-3xl px-4 py-1 ${isSelected ? 'bg-accent' : raisedBackground}`}
    >
      {leading}
      {icon && <Icon icon={icon} color={tone} size={15} />}
      <Text variant="label" tone={tone} numberOfLines={2} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps {
  /** One line that scrolls to the page's edges, instead of wrapping. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function ChipGroup({ isScrollable = false, scrollRef, children }: ChipGroupProps) {
  if (!isScrollable) return <View className="flex-row flex-wrap gap-2">{children}</View>;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
