import { useNavigation } from '@react-navigation/native';
import Gem from 'lucide-react-native/icons/gem';
import Syringe from 'lucide-react-native/icons/syringe';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import type { Entitlement } from '@/domain/entitlement/entitlement';
import { toLocalDate, type LocalDate } from '@/domain/time/localDate';
import { PLAN_LABELS } from '@/lib/describePlan';
import { formatShortDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { useTodayDate } from '@/store/hooks';
import { useEntitlement } from '@/store/useEntitlement';

import { FeatureGrid } from './FeatureGrid';

function describeEntitlement(entitlement: Entitlement, today: LocalDate): string {
  if (entitlement.tier === 'free') {
    return 'One compound with reminders, logging and biometrics. History, import, export and backup are always free.';
  }
  const endDate = entitlement.expiresAt && toLocalDate(new Date(entitlement.expiresAt));
  return joinDetails(
    PLAN_LABELS[entitlement.source],
    endDate && endDate >= today && `renews or ends ${formatShortDate(endDate, today)}`,
  );
}

export function CurrentPlanCard() {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const today = useTodayDate();
  const isPaid = entitlement.tier === 'pro';
  return (
    <Card className="gap-4 p-5">
      <View className="flex-row items-center gap-3">
        <IconBadge icon={isPaid ? Gem : Syringe} size={52} />
        <View className="flex-1">
          <Text variant="secondary">Your plan</Text>
          <Text variant="headline">{isPaid ? 'Vialnote Pro' : 'Free'}</Text>
        </View>
      </View>
      <Text tone="muted">{describeEntitlement(entitlement, today)}</Text>
      <View className="gap-3 border-t border-separator pt-4">
        <Text variant="overline">{isPaid ? 'Included' : 'With Pro'}</Text>
        <FeatureGrid />
      </View>
      {!isPaid && <Button label="See plans" onPress={() => navigation.navigate('Paywall')} />}
    </Card>
  );
}
