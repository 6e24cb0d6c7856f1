import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useToasts } from '@/components/overlays/ToastProvider';
import { useAdapters } from '@/store/hooks';
import { useEntitlement } from '@/store/useEntitlement';

/** Leaves the paywall once a new plan is granted: by a purchase, a restore or a late approval. */
export function useCloseOnUpgrade(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { haptics, billing } = useAdapters();
  const { showToast } = useToasts();
  const entitlement = useEntitlement();
  const planId = entitlement.tier === 'pro' ? entitlement.source : null;
  const [initialPlanId] = useState(planId);
  const hasUpgraded = planId !== null && planId !== initialPlanId;

  const closePaywall = useEffectEvent(() => {
    haptics.playSuccess();
    showToast({
      message: 'Vialnote Pro is unlocked',
      description: initialPlanId
        ? `Cancel your subscription in ${billing.storeName}, so that it does not renew.`
        : undefined,
    });
    navigation.goBack();
  });

  useEffect(() => {
    if (hasUpgraded && isFocused) closePaywall();
  }, [hasUpgraded, isFocused]);
}
