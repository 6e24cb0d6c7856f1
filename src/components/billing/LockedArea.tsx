import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { PaidFeature } from '@/domain/entitlement/tierRules';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { FEATURE_OFFERS } from './featureOffers';

/** Takes the place of a paid area that holds no data yet. */
export function LockedArea({ feature }: { feature: PaidFeature }) {
  const navigation = useNavigation();
  const { icon, headline, summary, benefits } = FEATURE_OFFERS[feature];
  return (
    <EmptyState icon={icon} title={headline} message={summary}>
      <View className="mb-4 gap-3 border-t border-separator pt-5">
        {benefits.map((benefit) => (
          <View key={benefit} className="flex-row gap-3">
            <Icon icon={Check} color="accent" strokeWidth={2.5} />
            <Text className="flex-1">{benefit}</Text>
          </View>
        ))}
      </View>
      <Button label="Unlock with Pro" onPress={() => navigation.navigate('Paywall', { feature })} />
    </EmptyState>
  );
}
