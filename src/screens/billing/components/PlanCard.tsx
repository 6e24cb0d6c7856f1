import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { SelectionMark } from '@/components/SelectionMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { BillingProduct } from '@/domain/entitlement/billingProduct';
import { formatTrialPeriod, PLAN_LABELS, PRICE_PERIODS } from '@/lib/describePlan';

interface PlanCardProps {
  product: BillingProduct;
  savingPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

function describePlanType({ planId, trialPeriod }: BillingProduct): string {
  if (planId === 'lifetime') return 'Yours to keep';
  return trialPeriod ? `First ${formatTrialPeriod(trialPeriod)} free` : 'Cancel any time';
}

export function PlanCard({
  product,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanCardProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
      className={`flex-row items-center gap-3 rounded-3xl border-2 bg-surface px-3.5 py-2.5 ${isSelected ? 'border-accent' : 'border-transparent'}`}
    >
      <SelectionMark shape="radio" isSelected={isSelected} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong">{PLAN_LABELS[product.planId]}</Text>
          {savingPercent !== null && <Badge label={`Save ${savingPercent}%`} />}
        </View>
        <Text variant="secondary">{describePlanType(product)}</Text>
      </View>
      <View className="max-w-1/2 items-end">
        <Text variant="headline" className="text-right tabular-nums">
          {product.displayPrice}
        </Text>
        <Text variant="caption">{PRICE_PERIODS[product.planId]}</Text>
      </View>
    </Touchable>
  );
}
