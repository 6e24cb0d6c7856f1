import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import type { ColorName } from './useColor';

interface EmptyStateProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, color, title, message, children }: EmptyStateProps) {
  return (
    <Card className="items-center gap-2 px-6 py-8">
      <IconBadge icon={icon} color={color} size={72} />
      <Text variant="headline" role="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {children && <View className="mt-3 gap-2 self-stretch">{children}</View>}
    </Card>
  );
}
