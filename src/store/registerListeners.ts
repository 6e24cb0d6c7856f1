import { registerAdvisorListeners } from './advisor.listeners';
import { api } from './api';
import type { StartAppListening } from './createAppStore';
import { appForegrounded, appLaunched } from './lifecycleActions';
import { registerBillingListeners } from './registerBillingListeners';
import { registerSyncListeners } from './registerSyncListeners';
import { registerReminderListeners } from './reminders.listeners';

/** Registers the work that follows launch, foreground and data changes. */
export function registerListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: (_action, { extra }) => extra.shareSheet.removeTemporaryFiles(),
  });
  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.invalidateTags(['Clock', 'Locale']));
    },
  });
  registerAdvisorListeners(startListening);
  registerBillingListeners(startListening);
  registerReminderListeners(startListening);
  registerSyncListeners(startListening);
}
