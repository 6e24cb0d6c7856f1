import { useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { SectionTitle } from '@/components/SectionTitle';
import type { PlanId } from '@/domain/entitlement/entitlement';

import type { DevEnvironment } from '../DevEnvironment';
import { FAKE_BILLING_MODES, type FakeBillingMode } from '../fakes/FakeBilling';

export function BillingSection({ adapters: { billing } }: DevEnvironment) {
  const [mode, setMode] = useState(() => billing.getMode());
  const [hasPendingPurchase, setHasPendingPurchase] = useState(billing.pendingPlanId !== null);

  function selectMode(nextMode: FakeBillingMode) {
    billing.setMode(nextMode);
    setMode(nextMode);
  }

  function pushPlan(planId: PlanId | null) {
    billing.setOwnedPlan(planId);
    billing.notifyListeners();
  }

  function approvePurchase() {
    billing.approvePendingPurchase();
    setHasPendingPurchase(false);
  }

  return (
    <View className="gap-1.5">
      <SectionTitle title="Store answers" />
      <ChipGroup>
        {FAKE_BILLING_MODES.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === mode}
            onPress={() => selectMode(option)}
          />
        ))}
      </ChipGroup>
      <SectionTitle title="Store account" />
      <ChipGroup>
        <Chip role="button" label="Grant yearly" onPress={() => pushPlan('yearly')} />
        <Chip role="button" label="Lapse" onPress={() => pushPlan(null)} />
        {hasPendingPurchase && (
          <Chip role="button" label="Approve pending purchase" onPress={approvePurchase} />
        )}
      </ChipGroup>
    </View>
  );
}
