import { api } from './api';
import type { StartAppListening } from './createAppStore';
import { appForegrounded } from './lifecycleActions';

/** Registers the work that follows launch, foreground and data changes. */
export function registerListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.invalidateTags(['Clock']));
    },
  });
}
