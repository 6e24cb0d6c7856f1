import { Button as HeroButton } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './Icon';
import { useRaisedBackground } from './surfaceLevel';
import { Text } from './Text';
import { useColor } from './useColor';

const VARIANTS = {
  primary: { heroVariant: 'primary', tone: 'accent-foreground' },
  secondary: { heroVariant: 'tertiary', tone: 'foreground' },
  text: { heroVariant: 'tertiary', tone: 'accent' },
  danger: { heroVariant: 'danger', tone: 'danger-foreground' },
  dangerText: { heroVariant: 'tertiary', tone: 'danger' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  onLongPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const { heroVariant, tone } = VARIANTS[variant];
  const raisedBackground = useRaisedBackground();
  const spinnerColor = useColor(tone);
  return (
    <HeroButton
      variant={heroVariant}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      onLongPress={onLongPress && (() => onLongPress())}
      className={twMerge(
        'h-auto rounded-[26px] py-2',
        size === 'small' ? 'min-h-11 px-[18px]' : 'min-h-[52px] px-5',
        heroVariant === 'tertiary' &&
          (variant === 'secondary' ? raisedBackground : 'bg-transparent'),
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        icon && <Icon icon={icon} color={tone} size={18} />
      )}
      <Text
        variant={size === 'small' ? 'label' : 'strong'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </HeroButton>
  );
}
