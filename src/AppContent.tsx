import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { PortalHost } from 'heroui-native/portal';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Uniwind, useUniwind } from 'uniwind';

import { DialogProvider } from '@/components/overlays/DialogProvider';
import { ToastProvider } from '@/components/overlays/ToastProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppLockGate } from '@/screens/appLock/AppLockGate';
import { DatabaseRecoveryScreen } from '@/screens/recovery/DatabaseRecovery.screen';
import { useCheckDatabaseQuery } from '@/store/app.api';
import { usePreferences } from '@/store/hooks';

/** Keeps the splash screen until the fonts and the database are ready. */
export function AppContent({ children }: { children?: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const { data: isDatabaseOpen, error: databaseError, refetch } = useCheckDatabaseQuery();
  const preferredTheme = usePreferences().theme;
  const { theme } = useUniwind();
  const isReady = Boolean((areFontsLoaded || fontError) && (isDatabaseOpen || databaseError));

  useLayoutEffect(() => Uniwind.setTheme(preferredTheme), [preferredTheme]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppLockGate>
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
      <ToastProvider>
        <DialogProvider>
          {databaseError ? (
            <DatabaseRecoveryScreen error={databaseError} onRetry={refetch} />
          ) : (
            <RootNavigator />
          )}
          {children}
        </DialogProvider>
      </ToastProvider>
      <PortalHost />
    </AppLockGate>
  );
}
