import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';

import type { PaidFeature } from '@/domain/entitlement/tierRules';

import { Notice } from '../Notice';
import { FEATURE_OFFERS } from './featureOffers';

/** Stands above data that stays readable without the paid tier. */
export function LockedNotice({ feature }: { feature: PaidFeature }) {
  const navigation = useNavigation();
  return (
    <Notice
      icon={Lock}
      message={FEATURE_OFFERS[feature].lockedMessage}
      action={{
        label: 'Unlock with Pro',
        onPress: () => navigation.navigate('Paywall', { feature }),
      }}
    />
  );
}
