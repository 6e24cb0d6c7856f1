import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SheetHost } from '@/components/overlays/SheetHost';
import { useColor } from '@/components/useColor';
import { usePreferences } from '@/store/hooks';
import { useAppLifecycle } from '@/store/useAppLifecycle';

import { navigationRef } from './navigationRef';
import { stackScreens, type RootRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const { hasCompletedOnboarding } = usePreferences();
  const background = useColor('background');
  useAppLifecycle();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
      >
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {Object.entries(stackScreens).map(([name, loadScreen]) => (
              <Stack.Screen key={name} name={name as keyof RootRoutes} getComponent={loadScreen} />
            ))}
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            getComponent={() => require('@/screens/onboarding/Onboarding.screen').OnboardingScreen}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
