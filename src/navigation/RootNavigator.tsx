import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { SheetHost } from '@/components/overlays/SheetHost';
import { useToasts } from '@/components/overlays/ToastProvider';
import { useColor } from '@/components/useColor';
import { OnboardingScreen } from '@/screens/onboarding/Onboarding.screen';
import { usePreferences } from '@/store/hooks';
import { useAppLifecycle } from '@/store/useAppLifecycle';

import { navigationRef } from './navigationRef';
import { stackScreens, type RootRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const { hasCompletedOnboarding } = usePreferences();
  const [firstScreen, setFirstScreen] = useState<string>();
  const background = useColor('background');
  const { dismissSuccessToast } = useToasts();
  useAppLifecycle();

  if (!hasCompletedOnboarding) return <OnboardingScreen onChooseFirstScreen={setFirstScreen} />;
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={firstScreen ? { routes: [{ name: 'Tabs' }, { name: firstScreen }] } : undefined}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: route.name === 'Paywall' ? 'slide_from_bottom' : 'default',
        })}
        screenListeners={({ route }) =>
          route.name === 'Paywall' ? { focus: dismissSuccessToast } : {}
        }
        screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(stackScreens).map(([name, loadScreen]) => (
          <Stack.Screen key={name} name={name as keyof RootRoutes} getComponent={loadScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
