import type { LucideIcon } from 'lucide-react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './Icon';
import { useRaisedBackground } from './surfaceLevel';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'plain' | 'primary';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  isDisabled,
}: IconButtonProps) {
  const backgrounds = { raised: useRaisedBackground(), plain: '', primary: 'bg-accent' };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={twMerge('size-11 items-center justify-center rounded-full', backgrounds[variant])}
    >
      <Icon
        icon={icon}
        size={22}
        color={variant === 'primary' ? 'accent-foreground' : 'foreground'}
      />
    </Touchable>
  );
}
