import { useNavigation } from '@react-navigation/native';

import { toErrorDescription } from '@/store/errors';

/** The result opens the paywall and returns true when `error` is the free plan's refusal. */
export function useCompoundLimitPaywall(): (error: unknown) => boolean {
  const navigation = useNavigation();
  return (error) => {
    const needsUpgrade = toErrorDescription(error).code === 'upgradeRequired';
    if (needsUpgrade) navigation.navigate('Paywall', { feature: 'multipleCompounds' });
    return needsUpgrade;
  };
}
