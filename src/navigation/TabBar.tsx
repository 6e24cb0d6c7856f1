import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Syringe from 'lucide-react-native/icons/syringe';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Today: Syringe,
  History: CalendarDays,
  Biometrics: Activity,
  Advisor: Sparkles,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View className="bg-background">
      <View
        role="tablist"
        className="flex-row rounded-t-3xl bg-surface px-1"
        style={{ paddingBottom: Math.max(insets.bottom - 8, 4) }}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              className="flex-1 items-center gap-0.5 pt-3 pb-1.5"
            >
              <Icon icon={TAB_ICONS[route.name as keyof TabRoutes]} color={tone} size={24} />
              <Text
                tone={tone}
                maxFontSizeMultiplier={1}
                className={`text-[11px] leading-4 ${isSelected ? 'font-semibold' : 'font-medium'}`}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
