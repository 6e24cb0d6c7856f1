import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from '@/screens/recovery/ErrorBoundary';
import type { AppStore } from '@/store/createAppStore';

import { AppContent } from './AppContent';

const HERO_UI_CONFIG = {
  devInfo: { stylingPrinciples: false },
  textProps: { maxFontSizeMultiplier: 2 },
};

/** `children` is drawn above the screens, inside the providers. */
export function App({ store, children }: { store: AppStore; children?: ReactNode }) {
  return (
    <Provider store={store}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <HeroUINativeProviderRaw config={HERO_UI_CONFIG}>
              <ErrorBoundary>
                <AppContent>{children}</AppContent>
              </ErrorBoundary>
            </HeroUINativeProviderRaw>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
