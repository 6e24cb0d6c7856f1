import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { useColor, type ColorName } from './useColor';

interface IconBadgeProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** An icon on a disc tinted with its colour. */
export function IconBadge({ icon, color = 'accent', size = 40 }: IconBadgeProps) {
  const backgroundColor = useColor(color);
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute inset-0 rounded-full opacity-15" style={{ backgroundColor }} />
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}
