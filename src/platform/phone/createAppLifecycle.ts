import { reloadAppAsync } from 'expo';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppLifecycleState } from '../appLifecycle';

function toLifecycleState(status: AppStateStatus): AppLifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createAppLifecycle(isSystemScreenOpen: () => boolean): AppLifecycle {
  return {
    getState: () => toLifecycleState(AppState.currentState),
    isSystemScreenOpen,
    addListener(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toLifecycleState(status)),
      );
      return () => subscription.remove();
    },
    reload: () => reloadAppAsync(),
  };
}
