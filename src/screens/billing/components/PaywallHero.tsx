import Gem from 'lucide-react-native/icons/gem';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FEATURE_OFFERS } from '@/components/billing/featureOffers';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { IsOnSurfaceContext } from '@/components/surfaceLevel';
import { Text } from '@/components/Text';
import type { PaidFeature } from '@/domain/entitlement/tierRules';

import { FeatureGrid } from './FeatureGrid';

const GENERAL_OFFER = {
  icon: Gem,
  headline: 'Everything in one log',
  summary: 'Your whole protocol, stock and bloodwork. Still private, with no account.',
};

/** Stays in place while the page scrolls, so that Close is always visible. */
export function PaywallBar({ action, onClose }: { action: ReactNode; onClose: () => void }) {
  const { top } = useSafeAreaInsets();
  return (
    <IsOnSurfaceContext value>
      <View
        className="flex-row items-center gap-3 bg-surface pr-2 pb-1 pl-5"
        style={{ paddingTop: top + 8 }}
      >
        <IconButton icon={X} label="Close" onPress={onClose} />
        <Text variant="headline" role="heading" className="flex-1">
          Vialnote Pro
        </Text>
        {action}
      </View>
    </IsOnSurfaceContext>
  );
}

export function PaywallHero({ feature }: { feature?: PaidFeature }) {
  const { icon, headline, summary } = feature ? FEATURE_OFFERS[feature] : GENERAL_OFFER;
  return (
    <View className="gap-4 rounded-b-3xl bg-surface px-5 pt-3 pb-5">
      <View className="flex-row items-center gap-4">
        <Text variant="title" role="heading" className="flex-1 text-[30px] leading-9">
          {headline}
        </Text>
        <IconBadge icon={icon} size={72} />
      </View>
      <Text tone="muted" className="-mt-2">
        {summary}
      </Text>
      <FeatureGrid />
    </View>
  );
}
