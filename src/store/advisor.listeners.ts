import { clearKeychainAfterInstall } from '@/services/advisor/provider.service';

import type { StartAppListening } from './createAppStore';
import { appLaunched } from './lifecycleActions';

export function registerAdvisorListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: (_action, { extra }) => clearKeychainAfterInstall(extra),
  });
}
