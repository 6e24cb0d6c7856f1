import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { IsOnSurfaceContext } from '../surfaceLevel';
import { Text } from '../Text';

/** Clears the tab bar and a footer with one button. */
const MIN_BOTTOM_OFFSET = 76;
const FOOTER_GAP = 8;

export interface ToastOptions {
  message: string;
  description?: string;
  tone?: 'accent' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
}

/** Replaces heroui-native's toast, which renders its content twice and so repeats Undo to screen readers. */
export function ToastCard({
  message,
  description,
  tone = 'accent',
  action,
  footerHeight,
  onDismiss,
}: ToastOptions & { footerHeight: number; onDismiss: () => void }) {
  const { bottom } = useSafeAreaInsets();
  const bottomOffset = Math.max(bottom + MIN_BOTTOM_OFFSET, footerHeight + FOOTER_GAP);
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={{ position: 'absolute', left: 12, right: 12, bottom: bottomOffset }}
    >
      <Animated.View entering={FadeInDown.duration(160)}>
        <View className="flex-row items-center rounded-3xl border border-separator bg-surface pr-2 shadow-lg">
          <Pressable
            role="status"
            onPress={onDismiss}
            className="min-h-[60px] flex-1 flex-row items-center gap-3 py-2 pr-2 pl-4"
          >
            <Icon icon={tone === 'accent' ? CircleCheck : CircleAlert} color={tone} size={22} />
            <View className="flex-1">
              <Text variant="label">{message}</Text>
              {description && <Text variant="secondary">{description}</Text>}
            </View>
          </Pressable>
          {action && (
            <IsOnSurfaceContext value>
              <Button
                label={action.label}
                variant="secondary"
                size="small"
                onPress={() => {
                  onDismiss();
                  action.onPress();
                }}
              />
            </IsOnSurfaceContext>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}
