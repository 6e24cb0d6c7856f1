import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { useToneBackground, type StatusTone } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** An inline banner: a warning on Today, or the reason why a form was not saved. */
export function Notice({ message, title, tone = 'muted', icon, action }: NoticeProps) {
  const isProblem = tone === 'danger' || tone === 'warning';
  const background = useToneBackground(tone);
  return (
    <View className={`flex-row gap-3 rounded-3xl p-4 ${background}`}>
      <Icon icon={icon ?? (isProblem ? CircleAlert : Info)} color={tone} />
      <View className="flex-1 items-start gap-0.5">
        {title && <Text variant="label">{title}</Text>}
        <Text
          variant="secondary"
          tone="foreground"
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live={tone === 'danger' ? 'polite' : undefined}
        >
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} className="-mb-3 min-h-11 justify-center">
            <Text variant="label" tone={tone === 'muted' ? 'accent' : tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
