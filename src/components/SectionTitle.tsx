import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function SectionTitle({ title, icon }: { title: string; icon?: LucideIcon }) {
  return (
    <View className="flex-row items-center gap-1.5 px-2">
      {icon && <Icon icon={icon} color="muted" size={16} />}
      <Text variant="label" tone="muted" role="heading" className="shrink">
        {title}
      </Text>
    </View>
  );
}
