import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, type IconButtonProps } from '@/components/IconButton';
import { IsOnSurfaceContext } from '@/components/surfaceLevel';
import { Text } from '@/components/Text';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** The one round button at the end of the header. */
  action?: IconButtonProps;
  /** Present on pushed screens, which have a smaller title. */
  onBack?: () => void;
}

export function PageHeader({ title, subtitle, action, onBack }: PageHeaderProps) {
  const { top } = useSafeAreaInsets();
  const subtitleText = subtitle ? (
    <Text variant="secondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
      {subtitle}
    </Text>
  ) : null;
  return (
    <IsOnSurfaceContext value>
      <View
        className="flex-row items-center gap-3 rounded-b-3xl bg-surface px-5 pb-3.5"
        style={{ paddingTop: top + 8 }}
      >
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        <View
          className={onBack ? 'min-h-11 flex-1 justify-center' : 'min-h-[58px] flex-1 justify-end'}
        >
          {!onBack && subtitleText}
          <Text variant={onBack ? 'headline' : 'title'} role="heading" numberOfLines={2}>
            {title}
          </Text>
          {onBack && subtitleText}
        </View>
        {action && <IconButton {...action} />}
      </View>
    </IsOnSurfaceContext>
  );
}
