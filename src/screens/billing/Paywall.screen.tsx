import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import {
  computeYearlySavingPercent,
  listOfferedProducts,
} from '@/domain/entitlement/billingProduct';
import type { PlanId } from '@/domain/entitlement/entitlement';
import { describeCharge, describePurchaseTerms, getPurchaseLabel } from '@/lib/describePlan';
import type { ScreenProps } from '@/navigation/routes';
import { useListProductsQuery } from '@/store/billing.api';
import { getErrorMessage } from '@/store/errors';
import { useAdapters } from '@/store/hooks';
import { useEntitlement } from '@/store/useEntitlement';

import { PaywallBar, PaywallHero } from './components/PaywallHero';
import { PlanCard } from './components/PlanCard';
import { StoreNoticeCard } from './components/StoreNoticeCard';
import { StoreWait } from './components/StoreWait';
import { useCloseOnUpgrade } from './hooks/useCloseOnUpgrade';
import { useStoreRequests } from './hooks/useStoreRequests';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { bottom } = useSafeAreaInsets();
  const { storeName } = useAdapters().billing;
  // The initial tier, so that the plans do not change while the paywall closes.
  const [tier] = useState(useEntitlement().tier);
  const productsQuery = useListProductsQuery();
  const { isWaiting, isPurchasePending, notice, clearNotice, purchase, restore, stopWaiting } =
    useStoreRequests();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  useCloseOnUpgrade();

  const products = listOfferedProducts(productsQuery.data ?? [], tier);
  const selectedProduct = products.find(({ planId }) => planId === selectedPlanId) ?? products[0];
  const hasNoPlans = !productsQuery.isFetching && products.length === 0;
  // On Google Play, a second plan would be billed beside the pending one.
  const canPurchase = !isWaiting && !isPurchasePending;

  function selectPlan(planId: PlanId) {
    setSelectedPlanId(planId);
    // The notice's Retry would purchase the previously selected plan.
    clearNotice();
  }

  return (
    <View className="flex-1 bg-background">
      <PaywallBar
        onClose={navigation.goBack}
        action={
          <Button
            label="Restore"
            variant="text"
            size="small"
            isDisabled={!canPurchase}
            onPress={restore}
          />
        }
      />
      <ScrollView bounces={false}>
        <PaywallHero feature={route.params?.feature} />
        <View className="gap-2 px-4 pt-3">
          {productsQuery.isFetching && <StoreWait onCancel={navigation.goBack} />}
          {hasNoPlans && (
            <Notice
              tone="danger"
              title="Plans could not be loaded"
              message={
                productsQuery.error
                  ? getErrorMessage(productsQuery.error)
                  : 'No other plan is on sale right now.'
              }
              action={{ label: 'Retry', onPress: productsQuery.refetch }}
            />
          )}
          {products.length > 0 && (
            <View role="radiogroup" aria-label="Plan" className="gap-2">
              {products.map((product) => (
                <PlanCard
                  key={product.planId}
                  product={product}
                  savingPercent={
                    product.planId === 'yearly' ? computeYearlySavingPercent(products) : null
                  }
                  isSelected={product === selectedProduct}
                  isDisabled={!canPurchase}
                  onSelect={() => selectPlan(product.planId)}
                />
              ))}
            </View>
          )}
          {selectedProduct && (
            <Text variant="caption" className="px-2 pt-1">
              {describePurchaseTerms(selectedProduct.planId, storeName)}
            </Text>
          )}
          <View className="-mt-1 flex-row flex-wrap justify-center">
            <Button
              label="Terms of use"
              variant="text"
              size="small"
              onPress={() => navigation.navigate('Terms')}
            />
            <Button
              label="Privacy policy"
              variant="text"
              size="small"
              onPress={() => navigation.navigate('PrivacyPolicy')}
            />
          </View>
        </View>
      </ScrollView>
      <View className="gap-2 px-4 pt-2" style={{ paddingBottom: bottom + 8 }}>
        {notice && <StoreNoticeCard notice={notice} />}
        {isWaiting && <StoreWait onCancel={stopWaiting} />}
        {selectedProduct && canPurchase && (
          <>
            <Text
              variant="secondary"
              tone="foreground"
              maxFontSizeMultiplier={1.5}
              className="text-center"
            >
              {describeCharge(selectedProduct)}
            </Text>
            <Button
              label={getPurchaseLabel(selectedProduct)}
              onPress={() => purchase(selectedProduct.planId)}
            />
          </>
        )}
      </View>
    </View>
  );
}
