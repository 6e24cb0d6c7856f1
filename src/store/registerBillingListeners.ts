import { refreshEntitlement } from '@/services/billing.service';
import { applyCompoundLocks } from '@/services/compoundLock.service';

import { api } from './api';
import type { AppThunk, StartAppListening } from './createAppStore';
import { ENTITLEMENT_CHANGE_TAGS } from './entitlement.api';
import { appForegrounded, appLaunched } from './lifecycleActions';

const checkEntitlement: AppThunk<Promise<void>> = async (dispatch, _getState, context) => {
  if (await refreshEntitlement(context)) {
    dispatch(api.util.invalidateTags([...ENTITLEMENT_CHANGE_TAGS]));
  }
};

export function registerBillingListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: async (_action, { dispatch, extra: context, unsubscribe }) => {
      unsubscribe();
      context.billing.addListener(() => void dispatch(checkEntitlement));
      // The entitlement and the locks are in separate stores, and a crash can fall between them.
      applyCompoundLocks(context);
      await dispatch(checkEntitlement);
    },
  });

  // Neither store sends an event when a subscription expires.
  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { dispatch }) => dispatch(checkEntitlement),
  });
}
