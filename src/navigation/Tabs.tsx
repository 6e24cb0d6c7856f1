import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ReminderEffects } from '@/screens/reminders/ReminderEffects';

import type { TabRoutes } from './routes';
import type { ScreenLoaders } from './screenLoaders';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabScreens: ScreenLoaders<TabRoutes> = {
  Today: () => require('@/screens/today/Today.screen').TodayScreen,
  History: () => require('@/screens/history/History.screen').HistoryScreen,
  Biometrics: () => require('@/screens/biometrics/Biometrics.screen').BiometricsScreen,
  Advisor: () => require('@/screens/advisor/Advisor.screen').AdvisorScreen,
  Settings: () => require('@/screens/settings/Settings.screen').SettingsScreen,
};

export function Tabs() {
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        {Object.entries(tabScreens).map(([name, loadScreen]) => (
          <Tab.Screen key={name} name={name as keyof TabRoutes} getComponent={loadScreen} />
        ))}
      </Tab.Navigator>
      <ReminderEffects />
    </>
  );
}
