import { View } from 'react-native';

import { FEATURE_OFFERS } from '@/components/billing/featureOffers';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { PAID_FEATURES } from '@/domain/entitlement/tierRules';

export function FeatureGrid() {
  return (
    <View className="flex-row flex-wrap gap-y-2.5">
      {PAID_FEATURES.map((feature) => (
        <View key={feature} className="min-w-1/2 flex-row items-center gap-2 pr-1">
          <Icon icon={FEATURE_OFFERS[feature].icon} color="accent" size={18} />
          <Text variant="label" maxFontSizeMultiplier={1.5} className="shrink">
            {FEATURE_OFFERS[feature].name}
          </Text>
        </View>
      ))}
    </View>
  );
}
