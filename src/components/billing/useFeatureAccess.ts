import { useNavigation } from '@react-navigation/native';

import { findMissingFeature, type TierRequest } from '@/domain/entitlement/tierRules';
import { useEntitlement } from '@/store/useEntitlement';

/** Lets a screen offer the paywall ahead of the service's own check. */
export function useFeatureAccess() {
  const navigation = useNavigation();
  const { tier } = useEntitlement();

  return {
    isAllowed: (request: TierRequest) => findMissingFeature(tier, request) === null,

    /** Returns false after opening the paywall over the current screen, which keeps its state. */
    requireAccess(request: TierRequest): boolean {
      const feature = findMissingFeature(tier, request);
      if (feature) navigation.navigate('Paywall', { feature });
      return feature === null;
    },
  };
}
