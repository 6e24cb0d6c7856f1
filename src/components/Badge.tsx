import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { useRaisedBackground } from './surfaceLevel';
import { Text } from './Text';

export type StatusTone = 'accent' | 'warning' | 'danger' | 'muted';

export function useToneBackground(tone: StatusTone): string {
  return {
    accent: 'bg-accent-tint',
    warning: 'bg-warning-tint',
    danger: 'bg-danger-tint',
    muted: useRaisedBackground(),
  }[tone];
}

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: LucideIcon;
}

/** A small status pill, such as "Low stock". */
export function Badge({ label, tone = 'accent', icon }: BadgeProps) {
  const background = useToneBackground(tone);
  return (
    <View className={`shrink flex-row items-center gap-1 rounded-2xl px-2.5 py-1 ${background}`}>
      {icon && <Icon icon={icon} color={tone} size={14} strokeWidth={2.5} />}
      <Text variant="label" tone={tone} className="shrink text-[13px] leading-5">
        {label}
      </Text>
    </View>
  );
}
